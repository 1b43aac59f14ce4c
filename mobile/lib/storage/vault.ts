import * as SecureStore from 'expo-secure-store';

/** `session` may end with the app's window; `device` lasts as long as the install. */
export type Lifetime = 'session' | 'device';

// A backup restored to another tablet must not bring this one's identity along.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

export interface Vault {
  read: (key: string) => Promise<string | null>;
  write: (key: string, value: string) => Promise<void>;
  remove: (key: string) => Promise<void>;
}

const keychain: Vault = {
  read: (key) => SecureStore.getItemAsync(key, OPTIONS),
  write: (key, value) => SecureStore.setItemAsync(key, value, OPTIONS),
  remove: (key) => SecureStore.deleteItemAsync(key, OPTIONS),
};

export const vaults: Record<Lifetime, Vault> = { session: keychain, device: keychain };
