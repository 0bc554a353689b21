import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@lib/time';

import { createFeature } from '../fakes/features';
import { createFeatures, NOW } from '../support/quakes';
import {
  createServices,
  getLastRegion,
  pressControl,
  pressTestId,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

test('"Open official report" opens the USGS page', async () => {
  const { links } = await renderApp();
  await pressTestId('quake-row-chile');
  await pressControl('Open official report');
  expect(links.openUrl).toHaveBeenCalledWith(
    'https://earthquake.usgs.gov/earthquakes/eventpage/chile',
  );
});

test('"Show on map" returns to Main with the event selected and centred', async () => {
  await renderApp();
  await pressTestId('quake-row-chile');
  await pressControl('Show on map');
  expect(screen.getByTestId('quake-row-chile')).toBeSelected();
  expect(getLastRegion()).toMatchObject({ latitude: -33.2, longitude: -70.1 });
});

test('the screen stays inside the safe area', async () => {
  await renderApp();
  await pressTestId('quake-row-chile');
  expect(screen.getByTestId('quake-detail')).toHaveStyle({ paddingTop: 47, paddingBottom: 34 });
});

test('a failed share is reported', async () => {
  const { sharing } = await renderApp();
  sharing.shareText.mockRejectedValue(new Error('No activity found'));
  await pressTestId('quake-row-chile');
  await pressControl('Share');
  expect(screen.getByText('Couldn’t open the share sheet.')).toBeOnTheScreen();
});

test.each([
  [
    'follows its event through a change of id',
    [createFeature({ id: 'new', ids: ',chile,new,', time: NOW, mag: 5.1 })],
    /M 5.1 - /,
  ],
  ['says when its event has left the feed', [], /M 4.6 - .*last known details/],
])('an open detail %s', async (_, features, expectedText) => {
  const { clock, feed } = await renderApp();
  await pressTestId('quake-row-chile');
  clock.now += MINUTE_MS;
  feed.features = features;
  await returnToForeground();
  expect(screen.getByTestId('quake-detail')).toHaveTextContent(expectedText);
});

test('an event with only an id, a time and a position shows no placeholder value', async () => {
  const features = [{ id: 'bare', properties: { time: NOW }, geometry: { coordinates: [0, 0] } }];
  await renderApp(createServices({ features, settings: { magFilter: 'all' } }));
  await pressTestId('quake-row-bare');
  expect(screen.getByText('M ? - Unnamed location')).toBeOnTheScreen();
  expect(screen.queryAllByText(/null|NaN|undefined/, { includeHiddenElements: true })).toEqual([]);
});

describe('nearby activity', () => {
  beforeEach(async () => {
    await renderApp(
      createServices({ features: createFeatures(3, (index) => ({ mag: 3 + index })) }),
    );
    await pressTestId('quake-row-us1');
  });

  test('counts the other events and names the filter', () => {
    expect(screen.getByTestId('nearby-activity')).toHaveTextContent(
      /1 before this one, 1 after.*M2.5\+ · Day/,
    );
  });

  test('links to the strongest other event', async () => {
    await pressControl(/^Strongest other event/);
    expect(screen.getByRole('heading', { name: /^M 5.0 - / })).toBeOnTheScreen();
  });
});
