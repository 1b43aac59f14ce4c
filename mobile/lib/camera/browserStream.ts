import type { CameraAbilities, CameraFault } from './feed';

/** A browser's default of 640 × 480 leaves a long barcode under two pixels a bar. */
const PICTURE_SIZE = { width: { ideal: 1280 }, height: { ideal: 720 } };

/**
 * Stands between expo-camera and the browser while one camera view is mounted. expo-camera asks
 * for no picture size, misses a camera that is unplugged, and leaves the camera on for good if
 * the view goes while it is still starting. Returns the function that lets go.
 */
export function superviseStream(onLost: () => void): () => void {
  const devices = navigator.mediaDevices;
  const open = devices.getUserMedia;
  const tracks: MediaStreamTrack[] = [];
  let released = false;
  const stopTracks = (): void => tracks.forEach((track) => track.stop());

  devices.getUserMedia = async (wanted) => {
    const video = { ...(typeof wanted?.video === 'object' && wanted.video), ...PICTURE_SIZE };
    const stream = await open.call(devices, { video });
    for (const track of stream.getTracks()) {
      tracks.push(track);
      track.addEventListener('ended', onLost);
    }
    if (released) stopTracks();
    return stream;
  };

  return () => {
    released = true;
    devices.getUserMedia = open;
    stopTracks();
  };
}

export async function abilitiesOf(video: HTMLVideoElement): Promise<CameraAbilities> {
  const track = video.srcObject instanceof MediaStream ? video.srcObject.getTracks()[0] : undefined;
  const capabilities = track?.getCapabilities?.() ?? {};
  const devices = await navigator.mediaDevices.enumerateDevices();
  return {
    hasTorch: 'torch' in capabilities && capabilities.torch !== false,
    canFlip: devices.filter(({ kind }) => kind === 'videoinput').length > 1,
  };
}

export function faultOf(error: object): CameraFault {
  return 'name' in error && error.name === 'NotFoundError' ? 'noCamera' : 'notStarted';
}
