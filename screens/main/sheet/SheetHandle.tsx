import { type LayoutChangeEvent, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { IconButton } from '@components/ui/IconButton';
import { createRequiredContext } from '@contexts/createRequiredContext';

import { ListHeader } from '../list/ListHeader';
import { useMainStyles } from '../styles';
import type { ScopeResults } from '../useScopeResults';
import { SHEET_STOPS, type SheetState } from '../useSheetState';

type HandleProps = {
  results: ScopeResults;
  sheet: SheetState;
  onLayout(event: LayoutChangeEvent): void;
};

/** The library takes a component type for its handle, so the props arrive through a context. */
const [SheetHandleContext, useHandleProps] =
  createRequiredContext<HandleProps>('SheetHandleContext');
export { SheetHandleContext };

/** Includes the list header: at the full stop only the handle drags, since a pull refreshes. */
export function SheetHandle() {
  const styles = useMainStyles();
  const { left, right } = useSafeAreaInsets();
  const { results, sheet, onLayout } = useHandleProps();
  const isFull = sheet.stopIndex === SHEET_STOPS.full;
  return (
    <View
      testID="sheet-handle"
      onLayout={onLayout}
      style={{ paddingLeft: left, paddingRight: right }}
    >
      <View style={styles.sheetIndicator} />
      <ListHeader results={results}>
        <IconButton
          label={isFull ? 'Collapse list' : 'Expand list'}
          icon={isFull ? 'expand-more' : 'expand-less'}
          onPress={() => sheet.setStopIndex(isFull ? SHEET_STOPS.peek : sheet.stopIndex + 1)}
        />
      </ListHeader>
    </View>
  );
}
