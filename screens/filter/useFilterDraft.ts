import { useState } from 'react';

import { useFeed } from '@contexts/FeedContext';
import { useUpdateSettings } from '@hooks/useSettings';
import { useStackNavigation } from '@hooks/useStackNavigation';
import { getFeedKey } from '@lib/feed/filter';

export function useFilterDraft() {
  const navigation = useStackNavigation();
  const updateSettings = useUpdateSettings();
  const { filter, refreshFeed } = useFeed();
  const [draft, setDraft] = useState(filter);

  function applyDraft() {
    // A changed filter fetches through its new query key.
    if (getFeedKey(draft) === getFeedKey(filter)) void refreshFeed();
    else updateSettings(draft);
    navigation.goBack();
  }

  return { draft, setDraft, applyDraft };
}
