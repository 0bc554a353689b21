import type { KeyValueStorage } from '@lib/storage/keyValueStorage';

const ANDROID_MAX_TOTAL_BYTES = 24 * 1024 * 1024;
const ANDROID_MAX_READABLE_BYTES = 2 * 1024 * 1024;

export type FakeStorage = KeyValueStorage & {
  items: Map<string, string>;
  /** Writes and deletions reject once this reaches 0, as they would stop after a power loss. */
  remainingWrites: number;
  getTotalBytes(): number;
};

/** In-memory storage with the limits of AsyncStorage on Android. */
export function createFakeStorage(initialItems: Iterable<[string, string]> = []): FakeStorage {
  const items = new Map(initialItems);

  function consumeWrite(key: string) {
    if (storage.remainingWrites <= 0) throw new Error(`Simulated write failure for key ${key}`);
    storage.remainingWrites--;
  }

  const storage: FakeStorage = {
    items,
    remainingWrites: Infinity,
    getTotalBytes: () =>
      [...items.values()].reduce((sum, text) => sum + Buffer.byteLength(text), 0),
    getAllKeys: async () => [...items.keys()],
    async getItem(key) {
      const value = items.get(key) ?? null;
      if (value !== null && Buffer.byteLength(value) > ANDROID_MAX_READABLE_BYTES) {
        throw new Error(`Value of key ${key} exceeds ${ANDROID_MAX_READABLE_BYTES} bytes`);
      }
      return value;
    },
    async setItem(key, value) {
      consumeWrite(key);
      if (storage.getTotalBytes() + Buffer.byteLength(value) > ANDROID_MAX_TOTAL_BYTES) {
        throw new Error(`Writing key ${key} exceeds ${ANDROID_MAX_TOTAL_BYTES} bytes in total`);
      }
      // The round trip through UTF-8 replaces unpaired surrogates, as native storage does.
      items.set(key, Buffer.from(value).toString());
    },
    async removeItem(key) {
      consumeWrite(key);
      items.delete(key);
    },
  };
  return storage;
}
