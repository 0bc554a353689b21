import { View } from 'react-native';

import { AppText } from '@components/ui/AppText';
import { useAppearance } from '@contexts/AppearanceContext';
import { useFeed } from '@contexts/FeedContext';

import { SummaryCard } from '../summary/SummaryCard';
import type { ScopeResults } from '../useScopeResults';
import { getListTitle, useHasRoomForOptions } from './ListHeader';
import { ListOptions } from './ListOptions';
import { useListStyles } from './styles';
import { useLocalActivity } from './useLocalActivity';

/** The content above the first row, which scrolls with the list. */
export function ListIntro({ results }: { results: ScopeResults }) {
  const styles = useListStyles();
  const { snapshot } = useFeed();
  const { isLargeText } = useAppearance();
  const hasRoomForOptions = useHasRoomForOptions();
  const { recentQuake, explanation } = useLocalActivity(results);
  const { quakes, position, isLoading } = results;
  return (
    <>
      {!hasRoomForOptions && (
        <View style={styles.item}>
          {isLargeText && (
            <AppText variant="heading" role="heading">
              {getListTitle(results)}
            </AppText>
          )}
          <ListOptions results={results} />
        </View>
      )}
      {snapshot && !isLoading && quakes.length > 0 && (
        <View style={styles.item}>
          <SummaryCard
            quakes={quakes}
            generatedAt={snapshot.generatedAt}
            position={position}
            recentQuake={recentQuake}
          />
          {explanation !== null && (
            <AppText variant="caption" tone="muted" style={styles.explanation}>
              {explanation}
            </AppText>
          )}
        </View>
      )}
    </>
  );
}
