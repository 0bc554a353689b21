import { useMemo, useState } from 'react';

import { useFeed } from '@contexts/FeedContext';
import { usePosition } from '@contexts/PositionContext';
import { useSettings } from '@hooks/useSettings';
import { useWatchArea } from '@hooks/useWatchArea';
import { getFeedKey } from '@lib/feed/filter';
import type { Quake } from '@lib/quake/quake';
import {
  filterByCircle,
  listWithoutDistance,
  rankByDistance,
  sortStrongestFirst,
} from '@lib/scope/scopeQuakes';
import { getAreaCircle } from '@lib/watch/watchArea';

const NO_QUAKES: Quake[] = [];

export type ScopeResults = ReturnType<typeof useScopeResults>;

/** Applies the scope and the sort order to the loaded feed. */
export function useScopeResults() {
  const settings = useSettings();
  const savedArea = useWatchArea();
  const { filter, snapshot, failure } = useFeed();
  const lastPosition = usePosition().position;
  const [isStrongestFirst, setIsStrongestFirst] = useState(false);

  const scope = settings.scope === 'watch' && !savedArea ? 'world' : settings.scope;
  const area = scope === 'watch' ? savedArea : null;
  const position = scope === 'near' ? lastPosition : null;
  const circle = useMemo(() => area && getAreaCircle(area), [area]);
  const feedQuakes = snapshot?.quakes ?? NO_QUAKES;

  const { quakes, scopeItems } = useMemo(() => {
    if (position) return { quakes: feedQuakes, scopeItems: rankByDistance(feedQuakes, position) };
    if (!circle) return { quakes: feedQuakes, scopeItems: listWithoutDistance(feedQuakes) };
    const itemsInArea = filterByCircle(feedQuakes, circle);
    return { quakes: itemsInArea.map((item) => item.quake), scopeItems: itemsInArea };
  }, [feedQuakes, position, circle]);

  const items = useMemo(
    () => (isStrongestFirst ? sortStrongestFirst(scopeItems) : scopeItems),
    [scopeItems, isStrongestFirst],
  );
  const isLocating = scope === 'near' && !position;

  return {
    scope,
    area,
    circle,
    position,
    origin: position ?? circle?.center ?? null,
    /** Changes when the user asks for other events, but not on a refresh. */
    queryId: JSON.stringify([getFeedKey(filter), scope, circle]),
    /** The scope's events, newest first. */
    quakes,
    /** The same events in the scope's own order. */
    scopeItems,
    /** The same events in the order of the list. */
    items,
    isLocating,
    isLoading: isLocating || (!snapshot && !failure),
    isStrongestFirst,
    setIsStrongestFirst,
  };
}
