import {
  prepareZXingModule,
  readBarcodes,
  type Position,
  type ReaderOptions,
  type ZXingModuleOverrides,
} from 'zxing-wasm/reader';
import type { SeenCode } from './seenCode';
import type { ColourPicture } from './picture';

type Formats = NonNullable<ReaderOptions['formats']>;

export const LINEAR: Formats = ['Code128', 'Code39', 'ITF', 'Codabar'];
export const GRIDS: Formats = ['QRCode', 'PDF417', 'DataMatrix', 'Aztec'];

/** Must be told where its WebAssembly is; left alone, the library fetches it from a CDN. */
export async function loadZxing(source: ZXingModuleOverrides): Promise<void> {
  await prepareZXingModule({ overrides: source, fireImmediately: true });
}

export async function locateWithZxing(
  picture: ColourPicture,
  options: ReaderOptions,
): Promise<{ code: SeenCode; position: Position; isLinear: boolean }[]> {
  const results = await readBarcodes(picture as ImageData, { textMode: 'Plain', ...options });
  return results.map(({ text, format, symbology, position }) => ({
    code: { text, symbology: format },
    position,
    isLinear: LINEAR.includes(symbology),
  }));
}

export async function readWithZxing(
  picture: ColourPicture,
  options: ReaderOptions,
): Promise<SeenCode[]> {
  return (await locateWithZxing(picture, options)).map(({ code }) => code);
}
