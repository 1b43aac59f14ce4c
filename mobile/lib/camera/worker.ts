import type { Numbering } from '@giftcards/rules';
import { decodeFrame, loadZxing, type SeenCode } from '@giftcards/decoder';

export type DecoderRequest = { wasmUrl: string } | { frame: VideoFrame; numbering: Numbering };
export type DecoderReply = { codes: SeenCode[] } | { failure: string };

/** Most frames hold no card, and a thorough search of each would drain the battery. */
const THOROUGH_EVERY = 3;
let frames = 0;

const canvas = new OffscreenCanvas(1, 1);

function pixelsOf(frame: VideoFrame): ImageData {
  const { displayWidth: width, displayHeight: height } = frame;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on');
  context.drawImage(frame, 0, 0);
  frame.close();
  return context.getImageData(0, 0, width, height);
}

async function serve(request: DecoderRequest): Promise<SeenCode[]> {
  if ('frame' in request) {
    const effort = ++frames % THOROUGH_EVERY === 0 ? 'thorough' : 'quick';
    return decodeFrame(pixelsOf(request.frame), request.numbering, effort);
  }
  await loadZxing({ locateFile: () => request.wasmUrl });
  return [];
}

self.onmessage = ({ data, ports: [port] }: MessageEvent<DecoderRequest>) => {
  const reply = (message: DecoderReply): void => port?.postMessage(message);
  serve(data).then(
    (codes) => reply({ codes }),
    (error: unknown) => reply({ failure: String(error) }),
  );
};
