import { act, screen } from '@testing-library/react-native';

import { getRuntime } from '@lib/runtime';
import { MINUTE_MS } from '@lib/time';

import { NOTICES_ON, WATCH_AREA } from '../support/noticeFixture';
import { createFeatures } from '../support/quakes';
import {
  applyFilter,
  createServices,
  FEATURES,
  flushUpdates,
  getLastRegion,
  pressControl,
  renderApp,
} from '../support/renderApp';

function createWatchingServices(eventCount, settings = {}) {
  return createServices({
    features: createFeatures(eventCount),
    settings: { ...NOTICES_ON, ...settings },
    area: WATCH_AREA,
  });
}

async function tapNewNotice(services) {
  await act(getRuntime(services).runNoticeCheck);
  await act(async () => services.notices.tapNotice(services.notices.recorded[0]));
}

test('a tap opens the event from a cold start while offline', async () => {
  const services = createWatchingServices(1);
  await tapNewNotice(services);
  services.feed.isFailing = true;
  await renderApp({ ...services });
  expect(screen.getByText('M 4.6 - 35 km S of Example, Chile')).toBeOnTheScreen();
});

test('a feed that arrives after "Show on map" leaves the camera on the event', async () => {
  const services = createWatchingServices(1);
  await tapNewNotice(services);
  Object.assign(services.feed, { delayMs: 5000, features: FEATURES });
  await renderApp({ ...services });
  await pressControl('Show on map');
  await flushUpdates(5000);
  expect(getLastRegion()).toMatchObject({ latitude: -33.2, longitude: -70.1 });
});

test('the revision in a notice wins over an older cached feed', async () => {
  const services = await renderApp(createWatchingServices(1));
  services.clock.now += MINUTE_MS / 2;
  services.feed.features = createFeatures(1, () => ({ mag: 5.5 }));
  await tapNewNotice(services);
  expect(screen.getByText(/^M 5.5 - /)).toBeOnTheScreen();
});

test('an event that the filter hides stays on the map until the filter changes', async () => {
  await tapNewNotice(await renderApp(createWatchingServices(1, { magFilter: 'significant' })));
  await pressControl('Show on map');
  expect(screen.getByTestId('quake-marker-us0')).toBeOnTheScreen();
  await applyFilter('Week');
  expect(screen.queryByTestId('quake-marker-us0')).toBeNull();
});

test('a tap on a summary opens the Watch area scope', async () => {
  const services = await renderApp(createWatchingServices(4));
  await pressControl('Settings');
  await tapNewNotice(services);
  expect(screen.getByRole('radio', { name: 'Watch area' })).toBeChecked();
});
