import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import type { ScrollViewProps } from 'react-native';

/**
 * FlashList passes only `refreshControl`. The sheet needs `onRefresh` itself to yield the pull
 * gesture, and on Android it discards `refreshControl` and builds its own.
 */
export function SheetScrollView({ children, ...scrollViewProps }: ScrollViewProps) {
  const { refreshing, onRefresh } = scrollViewProps.refreshControl?.props ?? {};
  const props = { ...scrollViewProps, refreshing, onRefresh };
  return <BottomSheetScrollView {...props}>{children}</BottomSheetScrollView>;
}
