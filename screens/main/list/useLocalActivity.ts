import { useMemo } from 'react';

import { useNow } from '@contexts/ClockContext';
import { useFeed } from '@contexts/FeedContext';
import { useClockTimeFormatter } from '@hooks/useClockTimeFormatter';
import {
  countRecent,
  explainCoverage,
  explainNoRecentEvent,
  getLocalQuakes,
} from '@lib/insights/localActivity';

import type { ScopeResults } from '../useScopeResults';

/** Returns Near me's latest local event of the past hour, and the one explanation to display. */
export function useLocalActivity({ scope, scopeItems, quakes }: ScopeResults) {
  const { snapshot } = useFeed();
  const now = useNow();
  const formatTime = useClockTimeFormatter();
  const localQuakes = useMemo(
    () => (scope === 'near' ? getLocalQuakes(scopeItems) : quakes),
    [scope, scopeItems, quakes],
  );
  const recentQuake = scope === 'near' && countRecent(localQuakes, now) > 0 ? localQuakes[0] : null;

  function getExplanation() {
    if (scope === 'world' || !snapshot) return null;
    if (scope === 'watch' || recentQuake) return explainCoverage(localQuakes.length);
    return explainNoRecentEvent(formatTime(snapshot.fetchedAt), localQuakes.length);
  }

  return { recentQuake, explanation: getExplanation() };
}
