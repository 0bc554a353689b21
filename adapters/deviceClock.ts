import { getCalendars } from 'expo-localization';

import type { Clock } from '@lib/time';

export const deviceClock: Clock = {
  getTime: () => Date.now(),
  uses24HourFormat: () => getCalendars()[0].uses24hourClock ?? true,
};
