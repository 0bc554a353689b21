/** The operating system's state behind the three mocked Expo modules. */
export const mockSystem = {
  isPermitted: true,
  channel: null,
  calls: [],
  requests: [],
  lastResponse: null,
  responseListener: null,
  taskOptions: null,
  runTask: null,
};

beforeEach(() => {
  Object.assign(mockSystem, {
    isPermitted: true,
    channel: null,
    calls: [],
    requests: [],
    lastResponse: null,
  });
});

jest.mock('expo-task-manager', () => ({
  defineTask: (_, runTask) => (mockSystem.runTask = runTask),
}));

jest.mock('expo-background-task', () => ({
  BackgroundTaskResult: { Success: 1, Failed: 2 },
  registerTaskAsync: async (_, options) => (mockSystem.taskOptions = options),
  unregisterTaskAsync: async () => (mockSystem.taskOptions = null),
}));

jest.mock('expo-notifications', () => ({
  AndroidImportance: { NONE: 2, DEFAULT: 5 },
  setNotificationHandler: jest.fn(),
  async setNotificationChannelAsync(_, channel) {
    mockSystem.calls.push('channel');
    mockSystem.channel = channel;
  },
  getNotificationChannelAsync: async () => mockSystem.channel,
  requestPermissionsAsync: async () => mockSystem.calls.push('prompt'),
  getPermissionsAsync: async () => ({ granted: mockSystem.isPermitted }),
  scheduleNotificationAsync: async (request) => mockSystem.requests.push(request),
  getLastNotificationResponse: () => mockSystem.lastResponse,
  clearLastNotificationResponse: () => (mockSystem.lastResponse = null),
  addNotificationResponseReceivedListener(listener) {
    mockSystem.responseListener = listener;
    return { remove: () => (mockSystem.responseListener = null) };
  },
}));
