import * as SecureStore from 'expo-secure-store';

export interface TokenVault {
  /** Sent with every call, to tell the server where the refresh token is kept. */
  headers: Record<string, string>;
  read(): Promise<string | undefined>;
  write(refreshToken: string | undefined): Promise<void>;
}

const KEY = 'prumo.refreshToken';

// A send that began before the screen locked must still be able to refresh.
const options = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export const tokenVault: TokenVault = {
  headers: {},
  read: async () => (await SecureStore.getItemAsync(KEY, options)) ?? undefined,
  write: (token) =>
    token
      ? SecureStore.setItemAsync(KEY, token, options)
      : SecureStore.deleteItemAsync(KEY, options),
};
