import { screen } from '@testing-library/react-native';

import { MINUTE_MS } from '@lib/time';

import { createFeature } from '../fakes/features';
import { NOW } from '../support/quakes';
import {
  createServices,
  FEATURES,
  flushUpdates,
  getLastRegion,
  getRowIds,
  pressControl,
  pressTestId,
  renderApp,
  returnToForeground,
  typeText,
  USER_POSITION,
} from '../support/renderApp';

const BANNER_TEXT = 'Location off — showing world';
const getScope = (name) => screen.getByRole('radio', { name });

test('location is not requested before the first tap', async () => {
  const { location } = await renderApp();
  await returnToForeground();
  expect(location.getPosition).not.toHaveBeenCalled();
});

describe('with permission', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp();
    await pressControl('Near me', 'radio');
  });

  test('rows are nearest first, with distance and direction', () => {
    expect(getRowIds()).toEqual(['japan', 'fiji', 'chile']);
    expect(screen.getByTestId('quake-row-japan')).toHaveTextContent(/82 km ESE/);
  });

  test('the map centres on the user', () => {
    expect(getLastRegion()).toMatchObject({
      latitude: USER_POSITION.lat,
      longitude: USER_POSITION.lon,
    });
  });

  test('the detail shows the distance', async () => {
    await pressTestId('quake-row-japan');
    expect(screen.getByTestId('quake-detail')).toHaveTextContent(/Distance from you82 km ESE/);
  });

  test('an hour-old position is not used for the distance in another scope', async () => {
    await pressControl('World', 'radio');
    services.clock.now += 60 * MINUTE_MS;
    await returnToForeground();
    await pressTestId('quake-row-japan');
    expect(screen.getByTestId('quake-detail')).not.toHaveTextContent(/Distance from you/);
  });

  test('with nothing recent nearby, one explanation covers the delay and the coverage', () => {
    expect(
      screen.getByText(/published as of 21:00.*20 or more elsewhere.*under about M4/),
    ).toBeOnTheScreen();
  });

  test('the position reaches neither storage nor share text, even through a new watch area', async () => {
    await pressTestId('quake-row-japan');
    await pressControl('Share');
    await pressControl('Back');
    await pressControl('Watch area', 'radio');
    await typeText('Name', 'Home');
    await pressControl('Save');
    const output = JSON.stringify([
      ...services.storage.items,
      services.sharing.shareText.mock.calls,
    ]);
    expect(output).toContain('Home');
    expect(output).not.toMatch(/35\.68|139\.7|82 km/);
  });
});

test('the summary leads with the latest event of the past hour within 300 km', async () => {
  const recent = createFeature({
    id: 'recent',
    time: NOW - 20 * MINUTE_MS,
    mag: 4,
    lat: 37,
    lon: 139.7671,
  });
  await renderApp(createServices({ features: [recent, ...FEATURES], settings: { scope: 'near' } }));
  expect(screen.getByTestId('feed-summary')).toHaveTextContent(/^M4.0 · 20 min ago147 km N/);
});

test.each([
  ['denied', /no location permission/, 'openSystemSettings'],
  ['services-off', /services are off/, 'openLocationServices'],
  ['timeout', /15 seconds/, 'openSystemSettings'],
])(
  'failure %p returns to World with its cause and a way to settings',
  async (failure, cause, linkName) => {
    const { location, links } = await renderApp();
    location.getPosition.mockResolvedValue({ ok: false, failure });
    await pressControl('Near me', 'radio');
    await pressControl('Open settings');
    expect(getScope('World')).toBeChecked();
    expect(screen.getByText(cause)).toBeOnTheScreen();
    expect(links[linkName]).toHaveBeenCalled();
  },
);

test('returning from system settings with permission opens Near me', async () => {
  const { location } = await renderApp();
  location.getPosition.mockResolvedValueOnce({ ok: false, failure: 'denied' });
  await pressControl('Near me', 'radio');
  await returnToForeground();
  expect(getScope('Near me')).toBeChecked();
  expect(screen.queryByText(BANNER_TEXT)).toBeNull();
});

test('a remembered Near me without permission shows the banner and no prompt', async () => {
  const services = createServices({ settings: { scope: 'near' } });
  services.location.getPosition.mockResolvedValue({ ok: false, failure: 'denied' });
  await renderApp(services);
  expect(screen.getByText(BANNER_TEXT)).toBeOnTheScreen();
  expect(services.location.getPosition.mock.calls).toEqual([[{ canPrompt: false }]]);
});

test('a fix that arrives after leaving Near me changes nothing', async () => {
  const { location } = await renderApp();
  const lateFix = new Promise((resolve) =>
    setTimeout(resolve, 5000, { ok: true, position: USER_POSITION }),
  );
  location.getPosition.mockReturnValue(lateFix);
  await pressControl('Near me', 'radio');
  await pressControl('World', 'radio');
  await flushUpdates(5000);
  expect(getScope('World')).toBeChecked();
  expect(getLastRegion().latitude).toBe(-17);
});
