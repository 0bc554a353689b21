import { fireEvent, screen } from '@testing-library/react-native';

import { NOTICES_ON, WATCH_AREA } from '../support/noticeFixture';
import {
  applyFilter,
  createServices,
  flushUpdates,
  pressControl,
  renderApp,
  returnToForeground,
  typeText,
} from '../support/renderApp';

const getToggle = () => screen.getByLabelText('Notices of new events');

async function turnNoticesOn() {
  await pressControl('Settings');
  fireEvent(getToggle(), 'valueChange', true);
  await flushUpdates();
}

test('miles apply to the place, the depth and the distance', async () => {
  await renderApp(createServices({ settings: { scope: 'near' } }));
  await pressControl('Settings');
  await pressControl('mi', 'radio');
  await pressControl('Close');
  expect(screen.getByTestId('quake-row-japan')).toHaveTextContent(
    /7 mi N of Example.*22 mi.*51 mi ESE/,
  );
  expect(screen.queryAllByText(/\bkm\b/)).toEqual([]);
});

test('shows the version', async () => {
  await renderApp();
  await pressControl('Settings');
  expect(screen.getByText(/Version 1\.2\.3/)).toBeOnTheScreen();
});

test('checks are scheduled only once an area exists', async () => {
  const { notices } = await renderApp();
  await turnNoticesOn();
  expect(notices.isScheduled).toBe(false);
  await pressControl('Create a watch area');
  await typeText('Name', 'Fiji');
  await pressControl('Save');
  expect(notices.isScheduled).toBe(true);
});

test('the minimum is copied from the filter once', async () => {
  await renderApp();
  await turnNoticesOn();
  await pressControl('Close');
  await applyFilter('4.5+');
  await pressControl('Settings');
  expect(screen.getByRole('radio', { name: '2.5+' })).toBeChecked();
});

test('a refused permission leaves the toggle off, with an explanation', async () => {
  const { notices } = await renderApp();
  notices.isPermitted = false;
  await turnNoticesOn();
  expect(getToggle().props.accessibilityState.checked).toBe(false);
  expect(screen.getByText(/doesn’t have permission/)).toBeOnTheScreen();
});

test('a permission withdrawn later stops the checks, with a way to system settings', async () => {
  const { notices, links } = await renderApp(
    createServices({ settings: NOTICES_ON, area: WATCH_AREA }),
  );
  notices.isPermitted = false;
  await returnToForeground();
  await pressControl('Settings');
  await pressControl('Open system settings');
  expect(notices.isScheduled).toBe(false);
  expect(links.openSystemSettings).toHaveBeenCalled();
});
