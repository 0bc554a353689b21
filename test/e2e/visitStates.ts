import {
  applyFilter,
  fillAreaForm,
  getButton,
  getRadio,
  grantLocation,
  openStrongestEvent,
  turnNoticesOn,
} from './actions';

/** Takes the app through every screen and state, and calls `inspectState` in each. */
export async function visitStates(page, usgs, url, inspectState) {
  async function inspectWhenVisible(text) {
    await page.getByText(text).filter({ visible: true }).first().waitFor();
    await inspectState(String(text));
  }

  await page.emulateMedia({ reducedMotion: 'reduce' });
  await page.context().grantPermissions([]);
  await page.goto(url);
  await inspectWhenVisible('I understand');
  for (const visitGroup of [visitFeedStates, visitDetail, visitNearMe, visitWatchArea]) {
    await visitGroup({ page, usgs, inspectWhenVisible });
  }
}

async function visitFeedStates({ page, usgs, inspectWhenVisible }) {
  Object.assign(usgs, { isFailing: true, delayMs: 4000 });
  await getButton(page, 'I understand').click();
  await inspectWhenVisible('Loading…');
  await inspectWhenVisible("Can't reach the data source");
  Object.assign(usgs, { isFailing: false, delayMs: 0 });
  await applyFilter(page, 'Significant only', 'Month');
  await inspectWhenVisible('No events match');
  await page.getByTestId('filter-chip').click();
  await inspectWhenVisible('Timeframe');
  await getButton(page, 'Close').click();
  await applyFilter(page, '2.5+', 'Week');
  await inspectWhenVisible('5 events');

  usgs.isFailing = true;
  await getButton(page, 'Live data').click();
  await getButton(page, 'Move the clock past the 60 s rule').click();
  await getButton(page, 'Close').click();
  await getButton(page, 'Refresh').click();
  await inspectWhenVisible('Offline — showing');
}

async function visitDetail({ page, inspectWhenVisible }) {
  await getButton(page, 'Map legend').click();
  await inspectWhenVisible('Reading the map');
  await getButton(page, 'Close').click();
  if (await getButton(page, 'Expand list').isVisible())
    await getButton(page, 'Expand list').click();
  await openStrongestEvent(page);
  await inspectWhenVisible('Nearby activity');
  await getButton(page, 'Show on map').click();
  await inspectWhenVisible('5 events');
}

async function visitNearMe({ page, inspectWhenVisible }) {
  await grantLocation(page);
  await getRadio(page, 'Near me').click();
  await inspectWhenVisible('None in past hour');
}

async function visitWatchArea({ page, inspectWhenVisible }) {
  await getRadio(page, 'Watch area').click();
  await fillAreaForm(page, '', '95', 'east');
  await getButton(page, 'Save').click();
  await inspectWhenVisible('Enter a name');
  await fillAreaForm(page, 'Family in the south-western Pacific', '-17', '179');
  await getButton(page, 'Close').click();
  await inspectWhenVisible('Discard your changes?');
  await getButton(page, 'Cancel').click();
  await getButton(page, 'Save').click();
  await inspectWhenVisible('under about M4');
  await turnNoticesOn(page);
  await inspectWhenVisible('Minimum magnitude');
  await getButton(page, 'Close').click();

  await page.context().clearPermissions();
  await page.context().grantPermissions([]);
  await getRadio(page, 'Near me').click();
  await inspectWhenVisible('Location off');
}
