import * as Linking from 'expo-linking';
import { Platform } from 'react-native';

import type { LinkService } from '@lib/services';

export const deviceLinks: LinkService = {
  async openUrl(url) {
    await Linking.openURL(url);
  },
  openSystemSettings: () => Linking.openSettings(),
  // iOS has no public link to its Location Services page.
  openLocationServices: () =>
    Platform.OS === 'android'
      ? Linking.sendIntent('android.settings.LOCATION_SOURCE_SETTINGS')
      : Linking.openSettings(),
};
