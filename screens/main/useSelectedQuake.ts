import { useMemo, useState } from 'react';

import { useSelection } from '@contexts/SelectionContext';
import { useChangeDuringRender } from '@hooks/useChangeDuringRender';
import { useTrackedQuake } from '@hooks/useTrackedQuake';
import { findQuakeIndex } from '@lib/quake/identity';
import type { Quake } from '@lib/quake/quake';

import type { ScopeResults } from './useScopeResults';

export type SelectedQuake = {
  quake: Quake;
  /** Index in `ScopeResults.quakes`, or -1 for an event outside the filter or the scope. */
  eventIndex: number;
};

export function useSelectedQuake({ quakes, queryId }: ScopeResults): SelectedQuake | null {
  const { selection } = useSelection();
  const { quake } = useTrackedQuake(selection);
  const eventIndex = useMemo(
    () => (quake ? findQuakeIndex(quakes, quake.ids) : -1),
    [quakes, quake],
  );

  // "Show on map" can select an unlisted event, which stays until the filter or the scope changes.
  const [unlistedQueryId, setUnlistedQueryId] = useState<string | null>(null);
  useChangeDuringRender(selection, () => setUnlistedQueryId(eventIndex < 0 ? queryId : null));

  const isVisible = eventIndex >= 0 || unlistedQueryId === queryId;
  return useMemo(
    () => (quake && isVisible ? { quake, eventIndex } : null),
    [quake, isVisible, eventIndex],
  );
}
