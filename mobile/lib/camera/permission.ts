import { Camera, type PermissionResponse } from 'expo-camera';
import { openSettings } from 'expo-linking';
import type { CameraFault } from './feed';

/** `denied` can be asked again; `blocked` can only be changed in Settings. */
export type CameraAccessStatus = 'unknown' | 'notAsked' | 'granted' | 'denied' | 'blocked';

export interface CameraPermission {
  read: (known: CameraAccessStatus) => Promise<CameraAccessStatus>;
  request: () => Promise<CameraAccessStatus>;
  /** Why no permission would help. */
  findObstacle: () => Promise<CameraFault | null>;
  /** Reports changes made while the app stays in front; returns the way to stop. */
  watch: ((onChange: () => void) => () => void) | null;
  openSettings: (() => void) | null;
}

function statusOf({ granted, status, canAskAgain }: PermissionResponse): CameraAccessStatus {
  if (granted) return 'granted';
  if (status === 'undetermined') return 'notAsked';
  return canAskAgain ? 'denied' : 'blocked';
}

export const cameraPermission: CameraPermission = {
  read: async () => statusOf(await Camera.getCameraPermissionsAsync()),
  request: async () => statusOf(await Camera.requestCameraPermissionsAsync()),
  findObstacle: async () => null,
  watch: null,
  openSettings: () => void openSettings(),
};
