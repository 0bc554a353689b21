import { fireEvent, screen } from '@testing-library/react-native';

import { WATCH_AREA } from '../support/noticeFixture';
import {
  createServices,
  emitMapEvent,
  flushUpdates,
  getLastRegion,
  getRowIds,
  panMapTo,
  pressControl,
  renderApp,
  typeText,
} from '../support/renderApp';

const getCenterFields = () =>
  ['Latitude', 'Longitude'].map((label) => screen.getByLabelText(label).props.value);

describe('a new area', () => {
  beforeEach(async () => {
    await renderApp();
    await panMapTo(10, 20, 30);
    await pressControl('Watch area', 'radio');
    fireEvent(screen.getByTestId('embedded-map'), 'layout', {
      nativeEvent: { layout: { width: 358, height: 260 } },
    });
    await emitMapEvent('mapReady', {});
  });

  test('starts at the centre of the main map', () => {
    expect(getCenterFields()).toEqual(['10.0000', '20.0000']);
  });

  test('a tap on the map moves the centre', async () => {
    await emitMapEvent('press', { coordinate: { latitude: -33, longitude: -70 } });
    expect(getCenterFields()).toEqual(['-33.0000', '-70.0000']);
  });

  test('dragging the pin moves the centre', async () => {
    fireEvent(screen.getByTestId('area-pin'), 'dragEnd', {
      nativeEvent: { coordinate: { latitude: 1, longitude: 181 } },
    });
    await flushUpdates();
    expect(getCenterFields()).toEqual(['1.0000', '-179.0000']);
  });

  test('typed coordinates move the map and update the count', async () => {
    await typeText('Latitude', '17° S');
    await typeText('Longitude', '−179,5');
    expect(getLastRegion().longitude).toBeCloseTo(-179.5);
    expect(screen.getByText(/^1 of 3 loaded events inside/)).toBeOnTheScreen();
  });

  test('the plus button adds one step to the radius', async () => {
    await pressControl('Increase radius');
    expect(screen.getByText('310 km')).toBeOnTheScreen();
  });

  test('invalid fields show their errors and keep the text', async () => {
    await typeText('Latitude', '95');
    await pressControl('Save');
    expect(screen.getByText('Enter a name for this area.')).toBeOnTheScreen();
    expect(screen.getByText('Latitude must be between −90 and 90.')).toBeOnTheScreen();
    expect(getCenterFields()).toEqual(['95', '20.0000']);
  });

  test('closing leaves the scope as it was', async () => {
    await pressControl('Close');
    expect(screen.getByRole('radio', { name: 'World' })).toBeChecked();
  });

  test.each([
    ['Cancel', 1],
    ['Discard', 0],
  ])(
    'closing with typed text asks first, and %s leaves %d editors open',
    async (answer, expectedCount) => {
      await typeText('Name', 'Home');
      await pressControl('Close');
      await pressControl(answer);
      expect(screen.queryAllByDisplayValue('Home')).toHaveLength(expectedCount);
    },
  );

  test('an area without events explains the coverage of the catalogue', async () => {
    await typeText('Name', 'Sahel');
    await pressControl('Save');
    expect(screen.getByText('No events match these filters')).toBeOnTheScreen();
    expect(screen.getByText(/lists little under about M4/)).toBeOnTheScreen();
  });
});

describe('a saved area', () => {
  let services;

  beforeEach(async () => {
    services = await renderApp(createServices({ area: WATCH_AREA, settings: { scope: 'watch' } }));
  });

  test('lists only its events, with the distance from its centre', () => {
    expect(getRowIds()).toEqual(['chile']);
    expect(screen.getByText('60 km ENE')).toBeOnTheScreen();
  });

  test('is intact after a failed save, which keeps the editor open', async () => {
    await pressControl('Edit');
    await typeText('Name', 'Renamed');
    services.storage.remainingWrites = 0;
    await pressControl('Save');
    expect(screen.getByText(/^Couldn’t save the area/)).toBeOnTheScreen();
    await pressControl('Close');
    await pressControl('Discard');
    expect(screen.getByRole('heading', { name: 'Santiago' })).toBeOnTheScreen();
  });

  test('is kept when the deletion is cancelled', async () => {
    for (const name of ['Edit', 'Delete', 'Cancel', 'Close']) await pressControl(name);
    expect(screen.getByRole('heading', { name: 'Santiago' })).toBeOnTheScreen();
  });
});
