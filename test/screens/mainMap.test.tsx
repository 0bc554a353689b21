import { screen, within } from '@testing-library/react-native';

import { MINUTE_MS } from '@lib/time';

import { createFeature } from '../fakes/features';
import { createFeatures, NOW } from '../support/quakes';
import {
  animateToRegion,
  applyFilter,
  createServices,
  FEATURES,
  getLastRegion,
  panMapTo,
  PHONE,
  pressControl,
  pressTestId,
  renderApp,
  resizeApp,
  TABLET,
} from '../support/renderApp';

const queryInMarker = (quakeId, testId) =>
  within(screen.getByTestId(`quake-marker-${quakeId}`)).queryByTestId(testId);

test('the first view centres on the strongest event', async () => {
  await renderApp();
  expect(getLastRegion()).toMatchObject({ latitude: -17, longitude: 179 });
});

test('a tap on a marker opens the detail', async () => {
  await renderApp();
  await pressTestId('quake-marker-fiji');
  expect(screen.getByText('M 6.2 - Fiji region')).toBeOnTheScreen();
});

test.each([
  ['a refresh', () => pressControl('Refresh')],
  ['a change of filter', () => applyFilter('Week')],
])('%s does not move the camera', async (_, performAction) => {
  const { clock, feed } = await renderApp();
  animateToRegion.mockClear();
  clock.now += MINUTE_MS;
  feed.features = FEATURES.slice(0, 2);
  await performAction();
  expect(screen.getByText('2 events')).toBeOnTheScreen();
  expect(animateToRegion).not.toHaveBeenCalled();
});

test('a pan keeps the markers that stay in view mounted', async () => {
  await renderApp();
  const marker = screen.getByTestId('quake-marker-fiji');
  await panMapTo(-15, -175, getLastRegion().longitudeDelta);
  expect(screen.getByTestId('quake-marker-fiji') === marker).toBe(true);
});

test.each([
  ['a pan', () => panMapTo(0, 0, 50)],
  ['a move of the sheet', () => pressControl('Expand list')],
])('%s does not re-render the rows', async (_, performAction) => {
  await renderApp();
  // Every render creates a new props object.
  const { props } = screen.getByTestId('quake-row-chile');
  await performAction();
  expect(screen.getByTestId('quake-row-chile').props === props).toBe(true);
});

test('only events of the past hour have a halo', async () => {
  await renderApp();
  await panMapTo(-25, -125, 130);
  expect(queryInMarker('chile', 'recent-halo')).not.toBeNull();
  expect(queryInMarker('fiji', 'recent-halo')).toBeNull();
});

test('the legend explains bands, sizes, rings and halos', async () => {
  await renderApp();
  await pressControl('Map legend');
  for (const text of ['4.5–5.9', /larger the disc/, /ring and tag/, /halo/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('a crowded view says how many events it leaves out', async () => {
  await renderApp(
    createServices({ features: createFeatures(1458, (index) => ({ lat: 0, lon: index / 1e5 })) }),
  );
  await panMapTo(0, 0, 0.4);
  expect(screen.getByText('Strongest 300 of 1,458 here. Zoom in for more.')).toBeOnTheScreen();
  expect(screen.getAllByTestId(/^quake-marker-/).length).toBe(300);
});

test('a marker is remounted when its magnitude changes, so that Android redraws it', async () => {
  const { clock, feed } = await renderApp();
  const marker = screen.getByTestId('quake-marker-fiji');
  clock.now += MINUTE_MS;
  feed.features = [
    createFeature({ id: 'fiji', time: NOW - 180 * MINUTE_MS, mag: 6.3, lat: -17, lon: 179 }),
  ];
  await pressControl('Refresh');
  expect(screen.getByTestId('quake-marker-fiji') === marker).toBe(false);
});

describe('a selected row on a tablet', () => {
  let services;

  beforeEach(async () => {
    const neighbor = createFeature({ id: 'neighbor', time: NOW, mag: 5, lat: -34 });
    services = await renderApp(createServices({ features: [neighbor, ...FEATURES] }), TABLET);
    await pressTestId('quake-row-chile');
  });

  test('has its marker centred, highlighted and out of its group', () => {
    expect(getLastRegion()).toMatchObject({ latitude: -33.2, longitude: -70.1 });
    expect(queryInMarker('chile', 'selection-ring')).not.toBeNull();
  });

  test('does not impose its close zoom on a distant row selected next', async () => {
    const closeDelta = getLastRegion().longitudeDelta;
    await pressTestId('quake-row-fiji');
    expect(getLastRegion().longitudeDelta).toBeGreaterThan(closeDelta);
  });

  test('offers its detail', async () => {
    await pressControl('View details');
    expect(screen.getByTestId('quake-detail')).toBeOnTheScreen();
  });

  test('keeps its camera and selection through a resize', async () => {
    const degreesPerPoint = getLastRegion().longitudeDelta / (TABLET.width - 360);
    await resizeApp(services, PHONE);
    expect(getLastRegion()).toMatchObject({
      latitude: -33.2,
      longitudeDelta: expect.closeTo(degreesPerPoint * PHONE.width),
    });
    expect(screen.getByTestId('quake-row-chile')).toBeSelected();
  });

  test('stays selected through a change of id', async () => {
    services.clock.now += MINUTE_MS;
    services.feed.features = [createFeature({ id: 'renamed', ids: ',chile,renamed,', time: NOW })];
    await pressControl('Refresh');
    expect(screen.getByTestId('quake-row-renamed')).toBeSelected();
  });

  test('leaves the map when USGS withdraws it', async () => {
    services.clock.now += MINUTE_MS;
    services.feed.features = FEATURES.slice(1);
    await pressControl('Refresh');
    expect(screen.queryByTestId('quake-marker-chile')).toBeNull();
  });
});
