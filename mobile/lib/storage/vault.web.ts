import type { Lifetime, Vault } from './vault';

function vaultOver(storage: Storage): Vault {
  return {
    read: async (key) => storage.getItem(key),
    write: async (key, value) => storage.setItem(key, value),
    remove: async (key) => storage.removeItem(key),
  };
}

export const vaults: Record<Lifetime, Vault> = {
  session: vaultOver(sessionStorage),
  device: vaultOver(localStorage),
};
