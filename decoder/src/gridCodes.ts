import type { ReaderOptions } from 'zxing-wasm/reader';
import type { SeenCode } from './seenCode';
import { boxBlur, sharpen } from './deblur';
import { filterBothWays, filterRows } from './patches';
import { colourOf, negativeOf, type Picture } from './picture';
import { GRIDS, readWithZxing } from './zxing';

type Treatment = (patch: Picture) => Picture;

const UPRIGHT: ReaderOptions = { formats: GRIDS, tryDownscale: false, tryInvert: false };

export const AS_IT_IS: Treatment[] = [(patch) => patch];
/** Light on dark; mirrored, which only PDF417 minds; grainy; soft. */
export const RETOUCHED: Treatment[] = [
  (patch) => ({ ...patch, levels: negativeOf(patch.levels) }),
  (patch) => filterRows(patch, (row) => row.slice().reverse()),
  (patch) => filterBothWays(patch, (row) => boxBlur(row, 3)),
  (patch) => filterBothWays(patch, (row) => sharpen(boxBlur(row, 2), 5, 2)),
];

/** These symbologies correct their own errors, so one reading is enough. */
export async function readPatch(patch: Picture, treatments: Treatment[]): Promise<SeenCode[]> {
  for (const treat of treatments) {
    const codes = await readWithZxing(colourOf(treat(patch)), UPRIGHT);
    if (codes.length > 0) return codes;
  }
  return [];
}
