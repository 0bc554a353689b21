import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { useSafeAreaFrame } from 'react-native-safe-area-context';

import { AppText } from '@components/ui/AppText';
import { Icon } from '@components/ui/Icon';
import { IconButton } from '@components/ui/IconButton';
import { useAppearance } from '@contexts/AppearanceContext';
import { useFeed } from '@contexts/FeedContext';
import { useAnnouncement } from '@hooks/messages';
import { useClockTimeFormatter } from '@hooks/useClockTimeFormatter';

import type { ScopeResults } from '../useScopeResults';
import { ListOptions } from './ListOptions';
import { useListStyles } from './styles';
import { useManualRefresh } from './useManualRefresh';

const MIN_WIDTH_FOR_OPTIONS = 360;

/** When false, ListOptions scrolls with the list, so that the fixed header stays short. */
export function useHasRoomForOptions(): boolean {
  const { isLargeText } = useAppearance();
  return useSafeAreaFrame().width >= MIN_WIDTH_FOR_OPTIONS && !isLargeText;
}

export function ListHeader({ results, children }: PropsWithChildren<{ results: ScopeResults }>) {
  const styles = useListStyles();
  const { snapshot, failure, isFetching } = useFeed();
  const { startRefresh } = useManualRefresh();
  const formatTime = useClockTimeFormatter();
  const { isLargeText } = useAppearance();
  const hasRoomForOptions = useHasRoomForOptions();
  const offlineText =
    snapshot && failure && `Offline — showing data from ${formatTime(snapshot.fetchedAt)}`;
  useAnnouncement(offlineText);

  function getStatusText() {
    if (results.isLocating) return 'Finding your position…';
    if (failure) return null;
    return snapshot ? `Updated ${formatTime(snapshot.fetchedAt)}` : 'Loading…';
  }

  return (
    <View>
      <View style={styles.header}>
        <View style={styles.headerTexts}>
          {!isLargeText && (
            <AppText variant="heading" role="heading" numberOfLines={2}>
              {getListTitle(results)}
            </AppText>
          )}
          <AppText variant="caption" tone="muted">
            {getStatusText()}
          </AppText>
        </View>
        {hasRoomForOptions && <ListOptions results={results} />}
        <IconButton label="Refresh" icon="refresh" isBusy={isFetching} onPress={startRefresh} />
        {children}
      </View>
      {offlineText !== null && (
        <View role="alert" style={styles.offlineStrip}>
          <Icon name="cloud-off" size={16} />
          <AppText variant="captionStrong">{offlineText}</AppText>
        </View>
      )}
    </View>
  );
}

export function getListTitle({ area, scope, isStrongestFirst }: ScopeResults): string {
  if (area) return area.name;
  if (isStrongestFirst) return 'Strongest';
  return scope === 'near' ? 'Nearest' : 'Latest';
}
