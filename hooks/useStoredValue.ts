import { useSyncExternalStore } from 'react';

import type { RecordStore } from '@lib/storage/recordStore';

export function useStoredValue<Value>(store: RecordStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}
