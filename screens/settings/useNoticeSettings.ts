import { useRuntime, useServices } from '@contexts/ServicesContext';
import { reportRejection, showMessage } from '@hooks/messages';
import { useSettings, useUpdateSettings } from '@hooks/useSettings';
import { useStoredValue } from '@hooks/useStoredValue';
import {
  createEnablePatch,
  createMinMagPatch,
  getNotifyMinMag,
  PERMISSION_DENIED_PATCH,
} from '@lib/notices/noticeSettings';
import type { MinimumMagnitude } from '@lib/quake/magnitude';

export function useNoticeSettings() {
  const { notices, links, clock } = useServices();
  const { settingsStore, historyStore } = useRuntime();
  const settings = useSettings();
  const updateSettings = useUpdateSettings();
  const { lastCheckedAt } = useStoredValue(historyStore);

  async function enableNotices() {
    if (await notices.requestPermission()) {
      updateSettings(createEnablePatch(settingsStore.getValue(), clock.getTime()));
      showMessage('Notices are on');
    } else {
      updateSettings(PERMISSION_DENIED_PATCH);
    }
  }

  function setIsOn(isOn: boolean) {
    if (isOn) {
      reportRejection(enableNotices(), 'Couldn’t ask for permission. Try again.');
    } else {
      updateSettings({ notificationsOn: false });
      showMessage('Notices are off');
    }
  }

  return {
    isOn: settings.notificationsOn,
    isDenied: settings.notificationsDenied,
    minMag: getNotifyMinMag(settings),
    lastCheckedAt,
    setIsOn,
    setMinMag: (minMag: MinimumMagnitude) =>
      updateSettings(createMinMagPatch(settings, minMag, clock.getTime())),
    openSystemSettings: () =>
      reportRejection(links.openSystemSettings(), 'Couldn’t open system settings.'),
  };
}
