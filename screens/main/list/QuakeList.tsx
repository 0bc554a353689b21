import { FlashList, type FlashListProps, type ListRenderItem } from '@shopify/flash-list';
import { useCallback } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { QuakeRow } from '@components/quake/QuakeRow';
import { AppButton } from '@components/ui/AppButton';
import { useSelection } from '@contexts/SelectionContext';
import { useOpenQuake } from '@hooks/useOpenQuake';
import { useSettings } from '@hooks/useSettings';
import { SPACING } from '@lib/brand/metrics';
import { formatOffset } from '@lib/format/distance';
import type { Quake } from '@lib/quake/quake';
import type { ListedQuake } from '@lib/scope/scopeQuakes';

import type { ScopeResults } from '../useScopeResults';
import type { SelectedQuake } from '../useSelectedQuake';
import { ListCell } from './ListCell';
import { ListIntro } from './ListIntro';
import { ListPlaceholder } from './ListPlaceholder';
import { useListStyles } from './styles';
import { useListScroll } from './useListScroll';
import { useManualRefresh } from './useManualRefresh';

type Props = Pick<FlashListProps<ListedQuake>, 'renderScrollComponent'> & {
  results: ScopeResults;
  selected: SelectedQuake | null;
  /** When true, the first press selects a row and the second opens its detail. */
  selectsOnPress?: boolean;
};

const getItemKey = (item: ListedQuake) => item.quake.id;

export function QuakeList({
  results,
  selected,
  selectsOnPress = false,
  renderScrollComponent,
}: Props) {
  const styles = useListStyles();
  const { bottom } = useSafeAreaInsets();
  const { isRefreshing, startRefresh } = useManualRefresh();
  const selectedQuake = results.quakes[selected?.eventIndex ?? -1] ?? null;
  const listRef = useListScroll(results, selectsOnPress ? selectedQuake : null);
  const renderItem = useRowRenderer(results, selectedQuake, selectsOnPress);

  return (
    <View style={styles.list}>
      <FlashList
        ref={listRef}
        testID="quake-list"
        data={results.isLoading ? null : results.items}
        keyExtractor={getItemKey}
        renderItem={renderItem}
        CellRendererComponent={ListCell}
        renderScrollComponent={renderScrollComponent}
        ListHeaderComponent={<ListIntro results={results} />}
        ListEmptyComponent={<ListPlaceholder results={results} />}
        refreshing={isRefreshing}
        onRefresh={startRefresh}
        // Anchoring to a row would scroll new events out of view, and jump on a change of order.
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: SPACING.md, paddingBottom: bottom }}
      />
    </View>
  );
}

function useRowRenderer(
  { origin }: ScopeResults,
  selectedQuake: Quake | null,
  selectsOnPress: boolean,
) {
  const styles = useListStyles();
  const { units } = useSettings();
  const { setSelection } = useSelection();
  const openQuake = useOpenQuake();
  const selectQuake = useCallback((quake: Quake) => setSelection({ quake }), [setSelection]);

  return useCallback<ListRenderItem<ListedQuake>>(
    ({ item: { quake, distanceKm } }) => {
      const isSelected = quake === selectedQuake;
      return (
        <View style={styles.item}>
          <QuakeRow
            quake={quake}
            offset={
              origin && distanceKm !== null ? formatOffset(origin, quake, units, distanceKm) : null
            }
            units={units}
            isSelected={isSelected}
            onPress={selectsOnPress && !isSelected ? selectQuake : openQuake}
          />
          {selectsOnPress && isSelected && (
            <AppButton label="View details" onPress={() => openQuake(quake)} />
          )}
        </View>
      );
    },
    [styles, origin, units, selectedQuake, selectsOnPress, selectQuake, openQuake],
  );
}
