import AsyncStorage from '@react-native-async-storage/async-storage';

export interface KeyValueStore {
  getAllKeys: () => Promise<readonly string[]>;
  getItem: (key: string) => Promise<string | null>;
  setItem: (key: string, value: string) => Promise<void>;
  removeItem: (key: string) => Promise<void>;
}

/** A write to this is on disk by the time it resolves. */
export const durable: KeyValueStore = AsyncStorage;
