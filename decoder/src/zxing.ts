import {
  prepareZXingModule,
  readBarcodes,
  type ReaderOptions,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';
import type { SeenCode } from './seenCode';
import type { ColourPicture } from './picture';

export const LINEAR: ReaderOptions['formats'] = ['Code128', 'Code39', 'ITF', 'Codabar'];
export const GRIDS: ReaderOptions['formats'] = ['QRCode', 'PDF417', 'DataMatrix', 'Aztec'];

/** Must be told where its WebAssembly is; left alone, the library fetches it from a CDN. */
export async function loadZxing(source: ZXingModuleOverrides): Promise<void> {
  await prepareZXingModule({ overrides: source, fireImmediately: true });
}

export async function readWithZxing(
  picture: ColourPicture,
  options: ReaderOptions,
): Promise<SeenCode[]> {
  const results = await readBarcodes(picture as ImageData, { textMode: 'Plain', ...options });
  return results.map(({ text, format }) => ({ text, symbology: format }));
}
