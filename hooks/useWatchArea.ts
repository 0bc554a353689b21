import { useRuntime } from '@contexts/ServicesContext';
import type { WatchArea } from '@lib/storage/schemas';

import { useStoredValue } from './useStoredValue';

export function useWatchArea(): WatchArea | null {
  return useStoredValue(useRuntime().watchAreaStore);
}
