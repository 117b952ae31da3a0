import type { AsyncStorageStatic } from '@react-native-async-storage/async-storage';
import type { KeyValueStorage } from '../types/platform';

export function asyncStorage(storage: AsyncStorageStatic): KeyValueStorage {
  return {
    async read(keys) {
      // `multiGet` joins the calls of one tick into one query, where a bad value would fail the others.
      if (keys.length === 1) return [await storage.getItem(keys[0]!)];
      return (await storage.multiGet(keys)).map(([, value]) => value ?? null);
    },
    write: (entries) => storage.multiSet(entries),
    remove: (keys) => storage.multiRemove(keys),
    keys: () => storage.getAllKeys(),
  };
}
