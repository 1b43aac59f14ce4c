import type { Numbering } from '@giftcards/rules';
import { decodeInWorker, startDecoder } from './decoderClient';
import { noteFrameTook } from './inView';
import type { SeenCode } from '@giftcards/decoder';

/** Between frames the decoder rests, which spares the battery of a tablet that watches all day. */
const REST_MS = 50;

interface Listener {
  numbering: () => Numbering;
  onStarted: () => void;
  onCodes: (codes: SeenCode[]) => void;
  onBroken: () => void;
}

/** Unlike a bitmap, a VideoFrame goes to the worker without being converted on this thread. */
async function nextFrame(video: HTMLVideoElement): Promise<VideoFrame> {
  await new Promise((resolve) => video.requestVideoFrameCallback(resolve));
  try {
    return new VideoFrame(video);
  } catch (error) {
    // A camera that is starting announces a frame or two that it cannot give yet.
    if (error instanceof DOMException && error.name === 'InvalidStateError')
      return nextFrame(video);
    throw error;
  }
}

/** Decodes the video's frames, one at a time, until the returned function is called. */
export function scanVideo(video: HTMLVideoElement, listener: Listener): () => void {
  const scanning = new AbortController();
  const stopped = (): boolean => scanning.signal.aborted;

  async function run(): Promise<void> {
    await startDecoder();
    let previous: string | undefined;
    let lastLookAt = performance.now();
    for (let isFirst = true; !stopped(); isFirst = false) {
      const frame = await nextFrame(video);
      if (isFirst && !stopped()) listener.onStarted();
      const codes = await decodeInWorker(frame, listener.numbering());
      if (stopped()) return;
      noteFrameTook(performance.now() - lastLookAt);
      lastLookAt = performance.now();
      if (codes.length > 0) listener.onCodes(codes);
      // A code that has just appeared may be waiting for its second reading.
      const isNew = codes.length > 0 && codes[0]?.text !== previous;
      previous = codes[0]?.text;
      if (!isNew) await new Promise((resolve) => setTimeout(resolve, REST_MS));
    }
  }

  run().catch(() => {
    if (!stopped()) listener.onBroken();
  });
  return () => scanning.abort();
}
