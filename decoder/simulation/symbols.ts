import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { prepareZXingModule, writeBarcode } from 'zxing-wasm/writer';

export function zxingBinary(part: 'reader' | 'writer'): ArrayBuffer {
  const path = createRequire(import.meta.url).resolve(`zxing-wasm/${part}/zxing_${part}.wasm`);
  return new Uint8Array(readFileSync(path)).buffer;
}

prepareZXingModule({ overrides: { wasmBinary: zxingBinary('writer') } });

export const SYMBOLOGIES = [
  'Code128',
  'Code39',
  'ITF',
  'Codabar',
  'QRCode',
  'PDF417',
  'DataMatrix',
  'Aztec',
] as const;
export type Symbology = (typeof SYMBOLOGIES)[number] | 'UPCA';

export interface DrawnSymbol {
  columns: number;
  rows: number;
  /** An SVG path of the dark modules, one unit each. */
  path: string;
}

export async function drawSymbol(text: string, format: Symbology): Promise<DrawnSymbol> {
  const encoded = format === 'Codabar' ? `A${text}B` : text;
  const options = format === 'DataMatrix' ? 'forceSquare' : '';
  const { symbol, error } = await writeBarcode(encoded, { format, options });
  if (error) throw new Error(error);
  const modules = [...symbol.data].map((level, at) =>
    level === 0 ? `M${at % symbol.width} ${Math.floor(at / symbol.width)}h1v1h-1z` : '',
  );
  return { columns: symbol.width, rows: symbol.height, path: modules.join('') };
}
