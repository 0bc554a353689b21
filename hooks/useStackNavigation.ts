import { useNavigation } from '@react-navigation/native';
import type { NativeStackNavigationProp } from '@react-navigation/native-stack';

import type { RouteParams } from '@lib/routes';

export function useStackNavigation() {
  return useNavigation<NativeStackNavigationProp<RouteParams>>();
}
