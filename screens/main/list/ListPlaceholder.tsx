import { QuakeRowSkeletons } from '@components/quake/QuakeRowSkeletons';
import { StatusMessage } from '@components/ui/StatusMessage';
import { useFeed } from '@contexts/FeedContext';
import { useUpdateSettings } from '@hooks/useSettings';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { widenFilter } from '@lib/feed/filter';
import { FEED_FAILURE_LABELS } from '@lib/format/labels';

import type { ScopeResults } from '../useScopeResults';
import { useLocalActivity } from './useLocalActivity';
import { useManualRefresh } from './useManualRefresh';

/** The loading, error and empty states. */
export function ListPlaceholder({ results }: { results: ScopeResults }) {
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();
  const { filter, snapshot, failure, isFetching } = useFeed();
  const { startRefresh } = useManualRefresh();
  const { explanation } = useLocalActivity(results);

  if (results.isLoading) return <QuakeRowSkeletons />;
  if (failure && !snapshot) {
    return (
      <StatusMessage
        icon="cloud-off"
        title="Can't reach the data source. Try again."
        detail={FEED_FAILURE_LABELS[failure.kind]}
        action={{ label: 'Try again', onPress: startRefresh, isDisabled: isFetching }}
      />
    );
  }

  function getEmptyAction() {
    const widerFilter = widenFilter(filter);
    if (widerFilter) return { label: 'Widen filters', onPress: () => updateSettings(widerFilter) };
    return (
      results.area && {
        label: 'Change the area',
        onPress: () => navigation.navigate('WatchEditor'),
      }
    );
  }

  return (
    <StatusMessage
      icon="search-off"
      title="No events match these filters"
      detail={explanation}
      action={getEmptyAction()}
    />
  );
}
