import AsyncStorage from '@react-native-async-storage/async-storage';

/**
 * An iPad's keychain outlives the app, and ordinary storage does not. Every release has put
 * something there by its first sign-in, so an upgrade is never taken for a new install.
 */
export async function onNewInstall(clearSecrets: () => Promise<unknown>): Promise<void> {
  if ((await AsyncStorage.getAllKeys()).length > 0) return;
  await clearSecrets();
  await AsyncStorage.setItem('installed', '1');
}
