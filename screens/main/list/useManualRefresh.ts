import { useState } from 'react';

import { useFeed } from '@contexts/FeedContext';
import { showMessage } from '@hooks/messages';
import { FEED_FAILURE_LABELS } from '@lib/format/labels';

/** A refresh that the user asked for, which reports its result. */
export function useManualRefresh() {
  const { refreshFeed } = useFeed();
  const [isRefreshing, setIsRefreshing] = useState(false);

  async function startRefresh() {
    setIsRefreshing(true);
    const result = await refreshFeed();
    setIsRefreshing(false);
    if (result?.status === 'fetched') showMessage('Events refreshed');
    if (result?.status === 'throttled') showMessage('Already up to date');
    if (result?.status === 'failed') {
      showMessage(`Couldn’t refresh. ${FEED_FAILURE_LABELS[result.failure.kind]}`, 'error');
    }
  }

  return { isRefreshing, startRefresh };
}
