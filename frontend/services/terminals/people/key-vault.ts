import * as SecureStore from 'expo-secure-store';
import type { KeyVault } from './badge-key';
import { hasherFor } from './hasher';

const NAME = 'badge-key';

export const keyVault: KeyVault = {
  async load() {
    const key = await SecureStore.getItemAsync(NAME);
    return key ? hasherFor(key) : null;
  },
  async save(key) {
    await SecureStore.setItemAsync(NAME, key, {
      keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY,
    });
    return hasherFor(key);
  },
  clear: () => SecureStore.deleteItemAsync(NAME),
};
