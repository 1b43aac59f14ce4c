import type { SeenCode } from '../feed';
import { decodeFrame } from './decodeFrame';
import { loadZxing } from './zxing';

export type DecoderRequest =
  { wasmUrl: string } | { frame: ImageBitmap; prefixes: readonly string[] };
export type DecoderReply = { codes: SeenCode[] } | { failure: string };

const canvas = new OffscreenCanvas(1, 1);

function pixelsOf(frame: ImageBitmap): ImageData {
  const { width, height } = frame;
  if (canvas.width !== width || canvas.height !== height) Object.assign(canvas, { width, height });
  const context = canvas.getContext('2d', { willReadFrequently: true });
  if (!context) throw new Error('No canvas to draw on');
  context.drawImage(frame, 0, 0);
  frame.close();
  return context.getImageData(0, 0, width, height);
}

async function serve(request: DecoderRequest): Promise<SeenCode[]> {
  if ('frame' in request) return decodeFrame(pixelsOf(request.frame), request.prefixes);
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
