import { MINUTE_MS } from '@lib/time';

import {
  applyFilter,
  createArea,
  getButton,
  getRadio,
  getRowIds,
  getRows,
  grantLocation,
  launchApp,
  openStrongestEvent,
  turnNoticesOn,
  LIVE_URL,
} from './actions';
import { expect, test } from './fixtures';

test('acceptance check 1: the first-run notice shows once', async ({ page }) => {
  await page.goto('/');
  await expect(page.getByText('Not a warning service')).toBeVisible();
  await getButton(page, 'I understand').click();
  await page.reload();
  await expect(page.getByTestId('filter-chip')).toBeVisible();
  await expect(getButton(page, 'I understand')).toBeHidden();
});

test('acceptance check 2: M2.5+ Day lists matching events, newest first', async ({ page }) => {
  await launchApp(page, LIVE_URL);
  await expect.poll(() => getRowIds(page)).toEqual(['fairbanks', 'tonga', 'fiji', 'anchorage']);
});

test('acceptance check 3: the filter is remembered', async ({ page }) => {
  await launchApp(page);
  await applyFilter(page, '4.5+', 'Week');
  await page.reload();
  await expect(page.getByTestId('filter-chip')).toContainText('M4.5+ · Week');
});

test('acceptance check 4: zooming out merges markers into a group with a red ring', async ({
  page,
}) => {
  await launchApp(page, LIVE_URL);
  const group = page.getByTestId('quake-group').filter({ hasText: 'M6.2' });
  await group.click();
  await expect(page.getByTestId('quake-marker-fiji')).toBeInViewport();
  await expect(page.getByTestId('quake-marker-tonga')).toBeInViewport();
  for (let count = 0; count < 4; count++) await getButton(page, 'Zoom out').click();
  await expect(group.getByTestId('group-ring')).toHaveCSS('border-color', 'rgb(185, 28, 28)');
});

test('acceptance check 5: denied location shows the banner and World', async ({
  page,
  context,
}) => {
  await context.grantPermissions([]);
  await launchApp(page);
  await getRadio(page, 'Near me').click();
  await expect(page.getByText('Location off — showing world')).toBeVisible();
  await expect(getRadio(page, 'World')).toBeChecked();
});

test('acceptance check 6: Near me sorts rows by distance', async ({ page }) => {
  await grantLocation(page);
  await launchApp(page, LIVE_URL);
  await getRadio(page, 'Near me').click();
  await expect.poll(() => getRowIds(page)).toEqual(['anchorage', 'fairbanks', 'fiji', 'tonga']);
  await expect(page.getByTestId('quake-row-anchorage')).toContainText('32 km N');
});

test('acceptance check 7: a 300 km watch area lists only its events', async ({ page }) => {
  await launchApp(page, LIVE_URL);
  await createArea(page, 'Pacific', '17.5° S', '179,9');
  await expect.poll(() => getRowIds(page)).toEqual(['tonga', 'fiji']);
});

test('acceptance check 9: offline after a load shows the cached events', async ({ page, usgs }) => {
  await launchApp(page, LIVE_URL);
  await expect(getRows(page)).toHaveCount(4);
  usgs.isFailing = true;
  await page.clock.setSystemTime(Date.now() + 2 * MINUTE_MS);
  await page.reload();
  await expect(page.getByText(/^Offline — showing data from .*\d\d:\d\d$/)).toBeVisible();
  await expect(getRows(page)).toHaveCount(4);
});

test('acceptance check 10: offline on a fresh install shows an error with a retry', async ({
  page,
  usgs,
}) => {
  usgs.isFailing = true;
  await launchApp(page, LIVE_URL);
  await expect(page.getByText("Can't reach the data source. Try again.")).toBeVisible();
  usgs.isFailing = false;
  await getButton(page, 'Try again').click();
  await expect(getRows(page)).toHaveCount(4);
});

test('acceptance check 11: the detail shows every field and shares a summary', async ({ page }) => {
  await page.addInitScript('delete Navigator.prototype.share');
  await launchApp(page, LIVE_URL);
  await openStrongestEvent(page);
  for (const expectedText of [
    'M 6.2 - 12 km N of Example, Fiji',
    'Strong',
    'Magnitude6.2 mb',
    /Local time\d+ \w+ \d{4}, \d/,
    /UTC time[\d :-]+ UTC/,
    'Depth35.0 km',
    'Latitude-17.0000',
    'Longitude179.5000',
    'Significance326',
    'StatusReviewed',
    /Last updated\d/,
  ]) {
    await expect(page.getByTestId('quake-detail')).toContainText(expectedText);
  }
  await getButton(page, 'Share').click();
  await expect(page.getByRole('dialog')).toContainText(
    /M6\.2 earthquake, 12 km N of Example, Fiji\s.* UTC\shttps:.*\/fiji/,
  );
});

test.describe('with a watch area and notices on', () => {
  test.beforeEach(async ({ page }) => {
    await launchApp(page);
    await createArea(page, 'Lisbon', '38.72', '-9.14');
    await turnNoticesOn(page);
    await getButton(page, 'Close').click();
  });

  test('acceptance check 8: deleting the area returns to World and stops checks', async ({
    page,
  }) => {
    await getButton(page, 'Edit').click();
    await getButton(page, 'Delete').click();
    await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
    await expect(getRadio(page, 'World')).toBeChecked();
    await getButton(page, 'Sample data').click();
    await getButton(page, 'Run check').click();
    await expect(page.getByRole('status')).toContainText('No check is scheduled');
  });

  test('acceptance check 12: a new event gives one notice, and a second run none', async ({
    page,
  }) => {
    await getButton(page, 'Sample data').click();
    await getButton(page, 'Add event in area').click();
    await getButton(page, 'Run check').click();
    await expect(page.getByRole('status')).toHaveText('Check completed: 1 notice.');
    await getButton(page, 'Run check').click();
    await expect(page.getByRole('status')).toHaveText('Check completed: 0 notices.');
    await expect(page.getByTestId('dev-notice')).toHaveText([/Past event, not a warning\.$/]);
  });
});
