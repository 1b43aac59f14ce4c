import { Camera, CameraView, type PermissionResponse } from 'expo-camera';
import type { CameraAccessStatus, CameraPermission } from './permission';

/** A browser that has refused does not ask again, whatever `canAskAgain` says. */
function statusOf({ granted, status }: PermissionResponse): CameraAccessStatus {
  if (granted) return 'granted';
  return status === 'denied' ? 'blocked' : 'notAsked';
}

export const cameraPermission: CameraPermission = {
  async read(known) {
    const status = statusOf(await Camera.getCameraPermissionsAsync());
    // Safari and Firefox keep an answer for the visit while still reporting "prompt".
    return status === 'notAsked' && known !== 'unknown' ? known : status;
  },
  request: async () => statusOf(await Camera.requestCameraPermissionsAsync()),
  async findObstacle() {
    if (!window.isSecureContext) return 'insecure';
    return (await CameraView.isAvailableAsync()) ? null : 'noCamera';
  },
  watch(onChange) {
    const watching = new AbortController();
    navigator.permissions?.query({ name: 'camera' }).then(
      (status) => status.addEventListener('change', onChange, { signal: watching.signal }),
      () => watching.abort(),
    );
    navigator.mediaDevices?.addEventListener('devicechange', onChange, { signal: watching.signal });
    return () => watching.abort();
  },
  openSettings: null,
};
