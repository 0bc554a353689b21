import { useCallback } from 'react';

import { useSelection } from '@contexts/SelectionContext';
import type { Quake } from '@lib/quake/quake';

import { useStackNavigation } from './useStackNavigation';

/** `fetchedAt` is needed only for an event that does not come from the loaded feed. */
export function useOpenQuake(): (quake: Quake, fetchedAt?: number) => void {
  const navigation = useStackNavigation();
  const { openedRecords } = useSelection();
  return useCallback(
    (quake, fetchedAt) => {
      openedRecords.set(quake.id, { quake, fetchedAt });
      navigation.navigate('QuakeDetail', { quakeId: quake.id }, { pop: true });
    },
    [navigation, openedRecords],
  );
}
