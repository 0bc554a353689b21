import type { FlashListRef } from '@shopify/flash-list';
import { useEffect, useEffectEvent, useRef } from 'react';

import { useSelection } from '@contexts/SelectionContext';
import type { Quake } from '@lib/quake/quake';
import type { ListedQuake } from '@lib/scope/scopeQuakes';

import type { ScopeResults } from '../useScopeResults';

/** Scrolls to the top for a new query or order, and to `selectedQuake` for a new selection. */
export function useListScroll(
  { items, queryId, isStrongestFirst }: ScopeResults,
  selectedQuake: Quake | null,
) {
  const listRef = useRef<FlashListRef<ListedQuake>>(null);
  const { selection } = useSelection();

  useEffect(() => {
    listRef.current?.scrollToTop({ animated: false });
  }, [queryId, isStrongestFirst]);

  const scrollToSelection = useEffectEvent(() => {
    const list = listRef.current;
    if (!list || !selectedQuake) return;
    const index = items.findIndex((item) => item.quake === selectedQuake);
    // `computeVisibleIndices` throws before the list's first layout.
    if (!list.getLayout(index)) return;
    const { startIndex, endIndex } = list.computeVisibleIndices();
    if (index < startIndex || index > endIndex)
      void list.scrollToIndex({ index, viewPosition: 0.5 });
  });
  useEffect(() => scrollToSelection(), [selection]);

  return listRef;
}
