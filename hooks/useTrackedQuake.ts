import { useMemo, useState } from 'react';

import { useFeed } from '@contexts/FeedContext';
import type { QuakeRecord } from '@lib/feed/types';
import { findQuake } from '@lib/quake/identity';

/** Follows an event through revisions and id changes, and keeps it after it leaves the feed. */
export function useTrackedQuake(record: QuakeRecord | null) {
  const { snapshot } = useFeed();
  const [tracked, setTracked] = useState({ record, quake: record?.quake ?? null });
  const lastKnown = tracked.record === record ? tracked.quake : (record?.quake ?? null);

  const feedQuake = useMemo(
    () => (snapshot && lastKnown ? findQuake(snapshot.quakes, lastKnown.ids) : null),
    [snapshot, lastKnown],
  );
  // A notice can carry a later revision than a cached feed.
  const isFeedCurrent = snapshot !== null && snapshot.fetchedAt >= (record?.fetchedAt ?? 0);
  const quake = isFeedCurrent && feedQuake ? feedQuake : lastKnown;
  if (tracked.record !== record || tracked.quake !== quake) setTracked({ record, quake });

  return { quake, isMissingFromFeed: isFeedCurrent && feedQuake === null };
}
