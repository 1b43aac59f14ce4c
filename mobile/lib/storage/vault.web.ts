import type { Lifetime, Vault } from './vault';

function vaultOver(storage: Storage): Vault {
  return {
    read: async (key) => storage.getItem(key),
    write: async (key, value) => storage.setItem(key, value),
    remove: async (key) => storage.removeItem(key),
  };
}

/**
 * A tab's sessions end with it. A tablet stops an app on its home screen whenever it likes, so
 * there they last as in the native app, and the browser is asked never to clear its storage.
 */
const isInstalled = matchMedia('(display-mode: standalone)').matches;
if (isInstalled && isSecureContext) void navigator.storage.persist();

export const vaults: Record<Lifetime, Vault> = {
  session: vaultOver(isInstalled ? localStorage : sessionStorage),
  device: vaultOver(localStorage),
};
