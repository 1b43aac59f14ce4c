import { decodeInWorker, startDecoder } from './decoderClient';
import type { SeenCode } from './seenCode';

/** Between frames the decoder rests, which spares the battery of a tablet that watches all day. */
const REST_MS = 50;

interface Listener {
  prefixes: () => readonly string[];
  onStarted: () => void;
  onCodes: (codes: SeenCode[]) => void;
  onBroken: () => void;
}

function nextPicture(video: HTMLVideoElement): Promise<unknown> {
  return new Promise((resolve) => video.requestVideoFrameCallback(resolve));
}

/** Decodes the video's frames, one at a time, until the returned function is called. */
export function scanVideo(video: HTMLVideoElement, listener: Listener): () => void {
  const scanning = new AbortController();
  const stopped = (): boolean => scanning.signal.aborted;

  async function run(): Promise<void> {
    await startDecoder();
    await nextPicture(video);
    if (!stopped()) listener.onStarted();
    let previous: string | undefined;
    while (!stopped()) {
      // Unlike a bitmap, a VideoFrame is handed over without being converted on this thread.
      const codes = await decodeInWorker(new VideoFrame(video), listener.prefixes());
      if (codes.length > 0 && !stopped()) listener.onCodes(codes);
      // A code that has just appeared may be waiting for its second reading.
      const isNew = codes.length > 0 && codes[0]?.text !== previous;
      previous = codes[0]?.text;
      if (!isNew) await new Promise((resolve) => setTimeout(resolve, REST_MS));
      await nextPicture(video);
    }
  }

  run().catch(() => {
    if (!stopped()) listener.onBroken();
  });
  return () => scanning.abort();
}
