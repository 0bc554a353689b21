import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { TABLET_MIN_WIDTH } from '@lib/brand/metrics';

export function useIsTablet(): boolean {
  return useSafeAreaFrame().width >= TABLET_MIN_WIDTH;
}
