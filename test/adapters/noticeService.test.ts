import { Platform } from 'react-native';

import { createFakeNotices } from '../fakes/fakeNotices';
import { mockSystem } from '../support/expoNoticeMocks';
import { createQuake, NOW } from '../support/quakes';

// Required after the Expo mocks are registered.
const { localNoticeService } = require('../../dev/notices/localNoticeService');

const PAYLOAD = { kind: 'quake', quake: createQuake({ mag: null }), fetchedAt: NOW };

function createLocalDriver() {
  return {
    service: localNoticeService,
    setPermitted: (isPermitted) => (mockSystem.isPermitted = isPermitted),
    isScheduled: () => mockSystem.taskOptions !== null,
    getShown: () => mockSystem.requests.map((request) => request.content),
    tapNotice() {
      mockSystem.lastResponse = { notification: { request: mockSystem.requests[0] } };
      mockSystem.responseListener?.(mockSystem.lastResponse);
    },
  };
}

function createFakeDriver() {
  const service = createFakeNotices();
  return {
    service,
    setPermitted: (isPermitted) => (service.isPermitted = isPermitted),
    isScheduled: () => service.isScheduled,
    getShown: () => service.recorded,
    tapNotice: () => service.tapNotice(service.recorded[0]),
  };
}

describe.each([
  ['local', createLocalDriver],
  ['fake', createFakeDriver],
])('NoticeService contract: %s', (_, createDriver) => {
  test.each([true, false])('reports a permission of %p', async (isPermitted) => {
    const { service, setPermitted } = createDriver();
    setPermitted(isPermitted);
    expect([await service.requestPermission(), await service.hasPermission()]).toEqual([
      isPermitted,
      isPermitted,
    ]);
  });

  test('shows a notice', async () => {
    const { service, getShown } = createDriver();
    await service.notify('Title', 'Body', PAYLOAD);
    expect(getShown()).toMatchObject([{ title: 'Title', body: 'Body' }]);
  });

  test('schedules and cancels the check', async () => {
    const { service, isScheduled } = createDriver();
    await service.scheduleCheck();
    expect(isScheduled()).toBe(true);
    await service.cancelCheck();
    expect(isScheduled()).toBe(false);
  });

  test.each([PAYLOAD, { kind: 'summary' }])(
    'delivers the payload of a tapped $kind notice',
    async (payload) => {
      const { service, tapNotice } = createDriver();
      const listener = jest.fn();
      const unsubscribe = service.subscribeToTaps(listener);
      await service.notify('Title', 'Body', payload);
      tapNotice();
      unsubscribe();
      expect(listener.mock.calls).toEqual([[payload]]);
    },
  );

  test('delivers the tap that launched the app to the first subscriber only', async () => {
    const { service, tapNotice } = createDriver();
    const listener = jest.fn();
    await service.notify('Title', 'Body', PAYLOAD);
    tapNotice();
    service.subscribeToTaps(listener)();
    service.subscribeToTaps(listener)();
    expect(listener.mock.calls).toEqual([[PAYLOAD]]);
  });
});

test('the Android channel is created before the permission prompt', async () => {
  await localNoticeService.requestPermission();
  expect(mockSystem.calls).toEqual(Platform.OS === 'android' ? ['channel', 'prompt'] : ['prompt']);
});

test('a blocked Android channel counts as no permission', async () => {
  mockSystem.channel = { importance: 2 };
  expect(await localNoticeService.hasPermission()).toBe(Platform.OS !== 'android');
});

test('the check is registered at the shortest interval', async () => {
  await localNoticeService.scheduleCheck();
  expect(mockSystem.taskOptions).toEqual({ minimumInterval: 15 });
});
