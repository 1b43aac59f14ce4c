import { decodeInWorker, startDecoder } from './decoderClient';
import type { SeenCode } from './feed';

/** Between frames the decoder rests, which spares the battery of a tablet that watches all day. */
const REST_MS = 50;

interface Listener {
  prefixes: () => readonly string[];
  onStarted: () => void;
  onCodes: (codes: SeenCode[]) => void;
  onBroken: () => void;
}

function nextFrame(video: HTMLVideoElement): Promise<ImageBitmap | null> {
  return new Promise((resolve) => {
    // A camera that is changing size or shutting down has no picture for a moment.
    video.requestVideoFrameCallback(() =>
      createImageBitmap(video).then(resolve, () => resolve(null)),
    );
  });
}

/** Decodes the video's frames, one at a time, until the returned function is called. */
export function scanVideo(video: HTMLVideoElement, listener: Listener): () => void {
  const scanning = new AbortController();
  const stopped = (): boolean => scanning.signal.aborted;

  async function run(): Promise<void> {
    await startDecoder();
    for (let started = false; !stopped();) {
      const frame = await nextFrame(video);
      if (!frame) continue;
      if (!started && !stopped()) listener.onStarted();
      started = true;
      const codes = await decodeInWorker(frame, listener.prefixes());
      if (codes.length > 0 && !stopped()) listener.onCodes(codes);
      await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
  }

  run().catch(() => {
    if (!stopped()) listener.onBroken();
  });
  return () => scanning.abort();
}
