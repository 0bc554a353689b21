import { act, screen } from '@testing-library/react-native';
import { AccessibilityInfo, RefreshControl } from 'react-native';

import { MINUTE_MS } from '@lib/time';

import { createFeatures } from '../support/quakes';
import {
  applyFilter,
  createServices,
  FEATURES,
  flushUpdates,
  getRowIds,
  pressControl,
  renderApp,
  returnToForeground,
} from '../support/renderApp';

test('lists events newest first', async () => {
  await renderApp();
  expect(getRowIds()).toEqual(['chile', 'japan', 'fiji']);
});

test('"Strongest first" reorders the list', async () => {
  await renderApp();
  await pressControl('Strongest first', 'switch');
  expect(getRowIds()).toEqual(['fiji', 'chile', 'japan']);
});

test('relative times keep ticking', async () => {
  const { clock } = await renderApp();
  clock.now += MINUTE_MS;
  await flushUpdates(MINUTE_MS);
  expect(screen.getByText('13 min ago')).toBeOnTheScreen();
});

test('the summary opens the strongest event', async () => {
  await renderApp();
  await pressControl(/^3 events. Strongest M6.2/);
  expect(screen.getByText('M 6.2 - Fiji region')).toBeOnTheScreen();
});

test('an event that is not an earthquake says so in its row', async () => {
  await renderApp(
    createServices({ features: createFeatures(1, () => ({ type: 'quarry blast' })) }),
  );
  expect(screen.getByTestId('quake-row-us0')).toHaveTextContent(/Quarry blast/);
});

test('a pull within 60 s answers "Already up to date" without a request', async () => {
  const { feed } = await renderApp();
  await act(screen.UNSAFE_getByType(RefreshControl).props.onRefresh);
  await flushUpdates();
  expect(screen.getByText('Already up to date')).toBeOnTheScreen();
  expect(feed.requestedKeys).toHaveLength(1);
});

test('a refresh result is announced', async () => {
  const { clock } = await renderApp();
  clock.now += MINUTE_MS;
  await pressControl('Refresh');
  expect(AccessibilityInfo.announceForAccessibility).toHaveBeenCalledWith('Events refreshed');
});

test('returning to the foreground refreshes', async () => {
  const { clock, feed } = await renderApp();
  clock.now += MINUTE_MS;
  feed.features = FEATURES.slice(1);
  await returnToForeground();
  expect(getRowIds()).toEqual(['japan', 'fiji']);
});

test('a failed fetch is not retried automatically', async () => {
  const services = createServices();
  services.feed.isFailing = true;
  await renderApp(services);
  await flushUpdates(MINUTE_MS);
  expect(services.feed.requestedKeys).toHaveLength(1);
});

test('the cache is shown before the network answers', async () => {
  const services = await renderApp();
  screen.unmount();
  services.clock.now += MINUTE_MS;
  services.feed.delayMs = 10_000;
  await renderApp({ ...services });
  expect(getRowIds()).toHaveLength(3);
});

test('a slow answer for the previous filter does not replace the list', async () => {
  const { feed } = await renderApp();
  feed.delayMs = 5000;
  await applyFilter('All');
  feed.delayMs = 0;
  await applyFilter('4.5+');
  await flushUpdates(5000);
  expect(getRowIds()).toEqual(['chile', 'fiji']);
});

test('a layout event for a row that has left the list is ignored', async () => {
  await renderApp();
  const findLayoutHandler = (node) => node.props.onLayout ?? findLayoutHandler(node.parent);
  const handleLayout = findLayoutHandler(screen.getByTestId('quake-row-fiji'));
  await applyFilter('Hour');
  expect(() => handleLayout({ nativeEvent: { layout: { width: 360, height: 90 } } })).not.toThrow();
});

test('"Widen filters" takes one step for each press', async () => {
  const { feed } = await renderApp(
    createServices({ features: [], settings: { timeframe: 'week' } }),
  );
  await pressControl('Widen filters');
  await pressControl('Widen filters');
  expect(feed.requestedKeys).toEqual(['2.5_week', '2.5_month', '1.0_month']);
});

test('a filter that cannot be saved still applies, and says so', async () => {
  const { storage } = await renderApp();
  storage.remainingWrites = 0;
  await applyFilter('4.5+');
  expect(getRowIds()).toEqual(['chile', 'fiji']);
  expect(screen.getByText(/^Couldn’t save/)).toBeOnTheScreen();
});
