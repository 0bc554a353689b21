import * as Linking from 'expo-linking';
import { getCalendars } from 'expo-localization';
import { Platform, Share } from 'react-native';

import { deviceClock } from '../../adapters/deviceClock';
import { deviceLinks } from '../../adapters/deviceLinks';
import { deviceSharing } from '../../adapters/deviceSharing';

jest.mock('expo-linking');
jest.mock('expo-localization');

test('the share text, with its link, is passed as the message', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await deviceSharing.shareText('M4.6\nhttps://earthquake.usgs.gov/a');
  expect(share).toHaveBeenCalledWith({ message: 'M4.6\nhttps://earthquake.usgs.gov/a' });
});

test('a URL opens in the external browser', async () => {
  await deviceLinks.openUrl('https://earthquake.usgs.gov/a');
  expect(Linking.openURL).toHaveBeenCalledWith('https://earthquake.usgs.gov/a');
});

test('location services open through an intent on Android and the app settings on iOS', async () => {
  await deviceLinks.openLocationServices();
  expect(Platform.OS === 'android' ? Linking.sendIntent : Linking.openSettings).toHaveBeenCalled();
});

test.each([true, false])('the clock follows a 24-hour setting of %p', (uses24hourClock) => {
  getCalendars.mockReturnValue([{ uses24hourClock }]);
  expect(deviceClock.uses24HourFormat()).toBe(uses24hourClock);
});
