import { useEffect } from 'react';
import { create } from 'zustand';
import type { CameraFault } from './feed';
import { cameraPermission, type CameraAccessStatus } from './permission';
import { useIsForeground } from './useIsForeground';

interface Known {
  status: CameraAccessStatus;
  /** Why this device cannot scan, whatever the permission. */
  obstacle: CameraFault | null;
}

export interface CameraAccess extends Known {
  ask: () => void;
  /** Null in a browser, which has no link to its settings. */
  openSettings: (() => void) | null;
}

/** Kept between screens, so that a returning viewfinder starts at once. */
const useKnown = create<Known>(() => ({ status: 'unknown', obstacle: null }));

async function learn(finding: Promise<CameraAccessStatus>): Promise<void> {
  const [status, obstacle] = await Promise.all([
    // Where the permission cannot be looked up, asking for it still works.
    finding.catch((): CameraAccessStatus => 'notAsked'),
    cameraPermission.findObstacle(),
  ]);
  useKnown.setState({ status, obstacle });
}

export function recheckCameraAccess(): void {
  void learn(cameraPermission.read(useKnown.getState().status));
}

function ask(): void {
  void learn(cameraPermission.request());
}

export function useCameraAccess(): CameraAccess {
  const isForeground = useIsForeground();
  useEffect(() => {
    if (!isForeground) return;
    recheckCameraAccess();
    return cameraPermission.watch?.(recheckCameraAccess);
  }, [isForeground]);
  return { ...useKnown(), ask, openSettings: cameraPermission.openSettings };
}
