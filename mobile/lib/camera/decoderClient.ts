import type { Numbering } from '@giftcards/rules';
import type { DecoderReply, DecoderRequest } from './worker';
import type { SeenCode } from '@giftcards/decoder';

/** Long enough to fetch the decoder over poor Wi-Fi. */
const PATIENCE_MS = 20_000;

/** One worker outlives the viewfinder, so that coming back to it costs nothing. */
let running: Promise<Worker> | null = null;
let latest: Worker | null = null;

/** Any failure discards the worker, so that the next start is a fresh one. */
function request(worker: Worker, message: DecoderRequest): Promise<SeenCode[]> {
  const { port1, port2 } = new MessageChannel();
  return new Promise((resolve, reject) => {
    const settle = (reply: DecoderReply): void => {
      clearTimeout(timer);
      port1.close();
      if ('codes' in reply) return resolve(reply.codes);
      worker.terminate();
      if (worker === latest) running = null;
      reject(new Error(reply.failure));
    };
    const timer = setTimeout(() => settle({ failure: 'The decoder did not answer' }), PATIENCE_MS);
    worker.onerror = () => settle({ failure: 'The decoder did not load' });
    port1.onmessage = ({ data }: MessageEvent<DecoderReply>) => settle(data);
    worker.postMessage(message, 'frame' in message ? [port2, message.frame] : [port2]);
  });
}

async function launch(): Promise<Worker> {
  // Metro bundles the worker and the WebAssembly apart from the app, under hashed names.
  const worker = new Worker(new URL('./worker', window.location.href));
  latest = worker;
  const wasmPath: string = require('zxing-wasm/reader/zxing_reader.wasm');
  await request(worker, { wasmUrl: new URL(wasmPath, window.location.href).href });
  return worker;
}

export function startDecoder(): Promise<Worker> {
  running ??= launch().catch((error: unknown) => {
    running = null;
    throw error;
  });
  return running;
}

export async function decodeInWorker(
  frame: VideoFrame,
  { cardPrefixes, earlierFormats }: Numbering,
): Promise<SeenCode[]> {
  // Not the whole program, whose products would be copied for every frame.
  return request(await startDecoder(), { frame, numbering: { cardPrefixes, earlierFormats } });
}
