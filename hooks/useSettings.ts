import { useCallback } from 'react';

import { useRuntime } from '@contexts/ServicesContext';
import type { Settings } from '@lib/storage/schemas';

import { reportRejection } from './messages';
import { useStoredValue } from './useStoredValue';

export function useSettings(): Settings {
  return useStoredValue(useRuntime().settingsStore);
}

export function useUpdateSettings(): (patch: Partial<Settings>) => void {
  const { settingsStore } = useRuntime();
  return useCallback(
    (patch) => {
      const write = settingsStore.saveValueOptimistically({
        ...settingsStore.getValue(),
        ...patch,
      });
      reportRejection(write, 'Couldn’t save that. It lasts until you close the app.');
    },
    [settingsStore],
  );
}
