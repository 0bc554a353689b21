import { Mutex } from 'async-mutex';
import * as v from 'valibot';

import { type KeyValueStorage, readJson } from './keyValueStorage';

/** One JSON value in storage, mirrored in memory. */
export type RecordStore<Value> = {
  /** Reads storage once. Rejects on a failed read, so that defaults never overwrite stored data. */
  loadValue(): Promise<Value>;
  /** Returns the schema's defaults until `loadValue` has resolved. */
  getValue(): Value;
  /** Writes, then publishes. A failed write rejects and changes nothing. */
  saveValue(value: Value): Promise<void>;
  /** Publishes, then writes. A failed write rejects, and the value stays in memory. */
  saveValueOptimistically(value: Value): Promise<void>;
  subscribe(listener: () => void): () => void;
};

/** `schema` must accept any input, by falling back to defaults. */
export function createRecordStore<Value>(
  storage: KeyValueStorage,
  key: string,
  schema: v.GenericSchema<unknown, Value>,
): RecordStore<Value> {
  const mutex = new Mutex();
  const listeners = new Set<() => void>();
  let currentValue = v.parse(schema, undefined);
  let isLoaded = false;

  function publishValue(value: Value) {
    currentValue = value;
    listeners.forEach((listener) => listener());
  }

  const writeValue = (value: Value) => storage.setItem(key, JSON.stringify(value));

  return {
    loadValue: () =>
      mutex.runExclusive(async () => {
        if (!isLoaded) publishValue(v.parse(schema, await readJson(storage, key)));
        isLoaded = true;
        return currentValue;
      }),
    getValue: () => currentValue,
    saveValue: (value) =>
      mutex.runExclusive(async () => {
        await writeValue(value);
        publishValue(value);
      }),
    saveValueOptimistically(value) {
      publishValue(value);
      return mutex.runExclusive(() => writeValue(value));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => listeners.delete(listener);
    },
  };
}
