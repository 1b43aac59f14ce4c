import AsyncStorage from '@react-native-async-storage/async-storage';
import type { CameraType } from 'expo-camera';
import { create } from 'zustand';
import { createJSONStorage, persist } from 'zustand/middleware';

/** A tablet on a stand always uses the same side, so the choice is kept. */
export const useFacing = create<{ facing: CameraType }>()(
  persist(() => ({ facing: 'back' as CameraType }), {
    name: 'camera',
    version: 1,
    storage: createJSONStorage(() => AsyncStorage),
  }),
);

export function flipCamera(): void {
  useFacing.setState(({ facing }) => ({ facing: facing === 'back' ? 'front' : 'back' }));
}
