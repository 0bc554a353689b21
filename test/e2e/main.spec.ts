import { MINUTE_MS } from '@lib/time';

import {
  ANCHORAGE,
  getButton,
  getRadio,
  getRowIds,
  getRows,
  grantLocation,
  launchApp,
  loadFeedText,
  openStrongestEvent,
  VIEWPORTS,
  LIVE_URL,
} from './actions';
import { expect, test } from './fixtures';
import { createFeedText } from '../fakes/features';
import { createFeatures, NOW } from '../support/quakes';

const getSheetTop = async (page) => (await page.getByTestId('sheet-handle').boundingBox()).y;

async function dragSheetHeader(page, targetY) {
  await page.getByRole('heading', { name: 'Latest' }).hover();
  await page.mouse.down();
  await page.mouse.move(100, targetY, { steps: 10 });
  await page.mouse.up();
}

for (const reducedMotion of ['no-preference', 'reduce']) {
  test(`the sheet button reaches all three stops with motion ${reducedMotion}`, async ({
    page,
  }) => {
    await page.emulateMedia({ reducedMotion });
    await launchApp(page);
    for (const [buttonName, expectedTop] of [
      ['Expand list', 26],
      ['Collapse list', 717],
      ['Expand list', 422],
    ]) {
      await getButton(page, buttonName).click();
      await expect.poll(() => getSheetTop(page)).toBeCloseTo(expectedTop, 0);
    }
  });
}

test('the sheet can be dragged to its full stop', async ({ page }) => {
  await launchApp(page);
  await dragSheetHeader(page, 60);
  await expect(getButton(page, 'Collapse list')).toBeVisible();
});

test('the header drags the sheet down from its full stop', async ({ page }) => {
  await launchApp(page);
  await getButton(page, 'Expand list').click();
  await expect.poll(() => getSheetTop(page)).toBe(26);
  await dragSheetHeader(page, 430);
  await expect(getButton(page, 'Expand list')).toBeVisible();
});

test('the half stop shows two whole rows under the longest explanation', async ({ page, usgs }) => {
  usgs.features = createFeatures(2, () => ({
    time: Date.now(),
    place: '185 km SE of Petropavlovsk-Kamchatsky, Russia',
  }));
  await grantLocation(page);
  await launchApp(page, LIVE_URL);
  await getRadio(page, 'Near me').click();
  await expect(page.getByText(/under about M4/)).toBeVisible();
  await expect(page.getByTestId('quake-row-us1')).toBeInViewport({ ratio: 1 });
});

test('the summary is no taller than a row', async ({ page }) => {
  await launchApp(page, LIVE_URL);
  const rowBox = await getRows(page).first().boundingBox();
  const summaryBox = await page.getByTestId('feed-summary').boundingBox();
  expect(summaryBox.height).toBeLessThanOrEqual(rowBox.height);
});

test('each event of a group at one coordinate can be tapped', async ({ page, usgs }) => {
  usgs.features = createFeatures(7, (index) => ({ time: Date.now(), place: `Site ${index}` }));
  await launchApp(page, LIVE_URL);
  await page.getByTestId('quake-group').click();
  for (let index = 0; index < 7; index++) {
    await page.getByTestId(`quake-marker-us${index}`).click();
    await expect(page.getByRole('heading', { name: `M 4.6 - Site ${index}` })).toBeVisible();
    await getButton(page, 'Back').click();
  }
});

for (const device of ['phone', 'tablet']) {
  test(`a ${device} mounts at most 60 of 10,000 rows`, async ({ page, usgs }) => {
    usgs.features = createFeatures(10_000, (index) => ({
      time: Date.now() - index,
      lon: index / 100,
    }));
    await page.setViewportSize(VIEWPORTS[device]);
    await launchApp(page, LIVE_URL);
    await openStrongestEvent(page);
    await getButton(page, 'Show on map').click();
    await expect(getRows(page).first()).toBeVisible();
    expect(await getRows(page).count()).toBeLessThanOrEqual(60);
  });
}

test('a selected marker stays above the sheet when a tablet narrows to a phone', async ({
  page,
}) => {
  await page.setViewportSize(VIEWPORTS.tablet);
  await launchApp(page, LIVE_URL);
  await page.getByTestId('quake-row-tonga').click();
  await page.setViewportSize(VIEWPORTS.phone);
  await expect
    .poll(() => page.getByTestId('selection-ring').boundingBox())
    .toMatchObject({ x: 169, y: 251 });
});

test('the position appears in no request and no stored value', async ({ page }) => {
  const requestUrls = [];
  page.on('request', (request) => requestUrls.push(request.url()));
  await grantLocation(page);
  await launchApp(page, LIVE_URL);
  await getRadio(page, 'Near me').click();
  await expect(page.getByText('32 km N')).toBeVisible();
  expect(requestUrls.filter((url) => !url.includes('//127.0.0.1'))).toEqual([
    'https://earthquake.usgs.gov/earthquakes/feed/v1.0/summary/2.5_day.geojson',
  ]);
  expect(await page.evaluate('JSON.stringify([localStorage, sessionStorage])')).not.toContain(
    ANCHORAGE.latitude.toFixed(1),
  );
});

test('the cache of the sample does not appear under the live source', async ({ page, usgs }) => {
  usgs.isFailing = true;
  await launchApp(page);
  await expect(page.getByText('50 events')).toBeVisible();
  await getButton(page, 'Sample data').click();
  await getRadio(page, 'Live USGS').click();
  await expect(page.getByText("Can't reach the data source. Try again.")).toBeVisible();
});

test('each file loaded through the dev panel replaces the previous one', async ({ page }) => {
  await launchApp(page);
  for (const id of ['first', 'second']) {
    await loadFeedText(
      page,
      createFeedText(
        createFeatures(1, () => ({ id })),
        NOW + MINUTE_MS,
      ),
    );
    await expect.poll(() => getRowIds(page)).toEqual([id]);
  }
});
