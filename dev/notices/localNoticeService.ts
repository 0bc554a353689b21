import * as BackgroundTask from 'expo-background-task';
import * as Notifications from 'expo-notifications';
import * as TaskManager from 'expo-task-manager';
import { Platform } from 'react-native';

import type { CheckResult } from '@lib/notices/noticeChecker';
import { decodePayload, encodePayload } from '@lib/notices/noticePayload';
import type { NoticeService } from '@lib/notices/noticeService';

// This is production code: it is the only module in dev/ that the release entry imports.

const CHECK_TASK_NAME = 'faultlight-notice-check';
const CHANNEL_ID = 'watch-area';
// The shortest interval that the platforms accept. The default is 12 hours or more.
const CHECK_INTERVAL_MINUTES = 15;

// Without a handler, nothing is shown while the app is in the foreground.
Notifications.setNotificationHandler({
  handleNotification: async () => ({
    shouldShowBanner: true,
    shouldShowList: true,
    shouldPlaySound: false,
    shouldSetBadge: false,
  }),
});

export function defineCheckTask(runCheck: () => Promise<CheckResult>) {
  const { Failed, Success } = BackgroundTask.BackgroundTaskResult;
  TaskManager.defineTask(CHECK_TASK_NAME, () =>
    runCheck().then(
      ({ status }) => (status === 'failed' ? Failed : Success),
      () => Failed,
    ),
  );
}

export const localNoticeService: NoticeService = {
  async requestPermission() {
    // Android shows its permission prompt only once a channel exists.
    if (Platform.OS === 'android') {
      await Notifications.setNotificationChannelAsync(CHANNEL_ID, {
        name: 'Events in your watch area',
        importance: Notifications.AndroidImportance.DEFAULT,
      });
    }
    await Notifications.requestPermissionsAsync();
    return localNoticeService.hasPermission();
  },

  async hasPermission() {
    const { granted } = await Notifications.getPermissionsAsync();
    if (!granted || Platform.OS !== 'android') return granted;
    // Android also lets the user block a single channel.
    const channel = await Notifications.getNotificationChannelAsync(CHANNEL_ID);
    return channel?.importance !== Notifications.AndroidImportance.NONE;
  },

  async notify(title, body, payload) {
    await Notifications.scheduleNotificationAsync({
      content: { title, body, data: encodePayload(payload) },
      trigger: Platform.OS === 'android' ? { channelId: CHANNEL_ID } : null,
    });
  },

  scheduleCheck: () =>
    BackgroundTask.registerTaskAsync(CHECK_TASK_NAME, { minimumInterval: CHECK_INTERVAL_MINUTES }),

  cancelCheck: () => BackgroundTask.unregisterTaskAsync(CHECK_TASK_NAME),

  subscribeToTaps(listener) {
    function handleResponse(response: Notifications.NotificationResponse | null) {
      if (!response) return;
      Notifications.clearLastNotificationResponse();
      listener(decodePayload(response.notification.request.content.data));
    }
    const subscription = Notifications.addNotificationResponseReceivedListener(handleResponse);
    handleResponse(Notifications.getLastNotificationResponse());
    return () => subscription.remove();
  },
};
