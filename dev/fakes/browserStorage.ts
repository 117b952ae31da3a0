import type { KeyValueStorage, SecretStorage } from 'drywake-mobile/types/platform';
import { createStore, delMany, get, getMany, keys, set, setMany } from 'idb-keyval';
import { readLikeAndroid } from './androidLimit.ts';

export function browserStorage(): KeyValueStorage {
  const store = createStore('drywake', 'values');
  return {
    read: async (names) => (await getMany<string>([...names], store)).map(readLikeAndroid),
    write: (entries) => setMany([...entries], store),
    remove: (names) => delMany([...names], store),
    keys: () => keys<string>(store),
  };
}

export function browserSecret(): SecretStorage {
  const store = createStore('drywake-secret', 'values');
  return {
    read: async () => (await get<string | null>('secret', store)) ?? null,
    write: (secret) => set('secret', secret, store),
  };
}
