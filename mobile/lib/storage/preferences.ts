import AsyncStorage from '@react-native-async-storage/async-storage';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** What the tablet remembers whoever is signed in. */
interface Preferences {
  merchantCode: string;
  storeId: string | null;
  cameraFirst: boolean;
  printer: { name: string; url: string } | null;
  /** Fingerprints of the slips printed last, newest first. */
  printed: string[];
}

export const usePreferences = create<Preferences>()(
  persist(
    (): Preferences => ({
      merchantCode: '',
      storeId: null,
      cameraFirst: false,
      printer: null,
      printed: [],
    }),
    {
      name: 'preferences',
      version: 1,
      storage: createJSONStorage(() => AsyncStorage),
      skipHydration: true,
    },
  ),
);
