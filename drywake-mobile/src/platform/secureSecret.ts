import type * as SecureStore from 'expo-secure-store';
import type { SecretStorage } from '../types/platform';

const KEY = 'token';

export function secureSecret(store: typeof SecureStore): SecretStorage {
  return {
    read: () => store.getItemAsync(KEY),
    write: (secret) =>
      secret === null ? store.deleteItemAsync(KEY) : store.setItemAsync(KEY, secret),
  };
}
