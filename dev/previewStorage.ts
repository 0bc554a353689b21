import AsyncStorage from '@react-native-async-storage/async-storage';

import { STORAGE_KEYS } from '@lib/storage/keys';
import type { KeyValueStorage } from '@lib/storage/keyValueStorage';

const SHARED_KEYS: string[] = [STORAGE_KEYS.settings, STORAGE_KEYS.watchArea];

/** Gives a data source its own feed cache and notice history. Settings and the area are shared. */
export function createNamespacedStorage(namespace: string): KeyValueStorage {
  const prefix = `${namespace}:`;
  const mapKey = (key: string) => (SHARED_KEYS.includes(key) ? key : prefix + key);
  return {
    getItem: (key) => AsyncStorage.getItem(mapKey(key)),
    setItem: (key, value) => AsyncStorage.setItem(mapKey(key), value),
    removeItem: (key) => AsyncStorage.removeItem(mapKey(key)),
    getAllKeys: async () => getKeysInNamespace(namespace).map((key) => key.slice(prefix.length)),
  };
}

export function clearNamespace(namespace: string) {
  getKeysInNamespace(namespace).forEach((key) => window.localStorage.removeItem(key));
}

function getKeysInNamespace(namespace: string): string[] {
  return Object.keys(window.localStorage).filter((key) => key.startsWith(`${namespace}:`));
}
