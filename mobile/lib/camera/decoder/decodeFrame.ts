import { readBarcodes } from 'zxing-wasm/reader';
import type { SeenCode } from '../feed';

export async function decodeFrame(
  frame: ImageData,
  prefixes: readonly string[],
): Promise<SeenCode[]> {
  if (prefixes.length === 0) return [];
  const results = await readBarcodes(frame, { textMode: 'Plain' });
  return results.map(({ text, format }) => ({ text, symbology: format }));
}
