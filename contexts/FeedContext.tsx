import { useQuery } from '@tanstack/react-query';
import { type PropsWithChildren, useMemo } from 'react';

import { useSettings } from '@hooks/useSettings';
import type { RefreshResult } from '@lib/feed/feedRepository';
import type { FeedFilter } from '@lib/feed/filter';
import type { FeedFailure, FeedSnapshot } from '@lib/feed/types';

import { createRequiredContext } from './createRequiredContext';
import { useRuntime } from './ServicesContext';

type QueryData = RefreshResult | { status: 'restored'; snapshot: FeedSnapshot };

type Feed = {
  filter: FeedFilter;
  snapshot: FeedSnapshot | null;
  /** Why the latest fetch failed. `snapshot` is then the cached one, if any. */
  failure: FeedFailure | null;
  isFetching: boolean;
  refreshFeed(): Promise<QueryData | undefined>;
};

const [FeedContext, useFeed] = createRequiredContext<Feed>('FeedContext');
export { useFeed };

export function FeedProvider({ children }: PropsWithChildren) {
  const { feeds } = useRuntime();
  const { magFilter, timeframe, disclaimerAccepted } = useSettings();
  const filter = useMemo(() => ({ magFilter, timeframe }), [magFilter, timeframe]);

  const { data, isFetching, refetch } = useQuery<QueryData>({
    queryKey: ['feed', filter],
    enabled: disclaimerAccepted,
    throwOnError: true,
    async queryFn({ client, queryKey }) {
      if (!client.getQueryData(queryKey)) {
        const snapshot = await feeds.readSnapshot(filter);
        if (snapshot) client.setQueryData<QueryData>(queryKey, { status: 'restored', snapshot });
      }
      return feeds.refreshFeed(filter);
    },
  });

  const snapshot = data?.snapshot ?? null;
  const failure = data?.status === 'failed' ? data.failure : null;
  const feed = useMemo<Feed>(
    () => ({
      filter,
      snapshot,
      failure,
      isFetching,
      refreshFeed: async () => (await refetch({ cancelRefetch: false })).data,
    }),
    [filter, snapshot, failure, isFetching, refetch],
  );

  return <FeedContext value={feed}>{children}</FeedContext>;
}
