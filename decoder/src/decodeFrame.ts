// By file, which keeps the rest of the rules and zod out of the worker's bundle.
import { readCardOf } from '@giftcards/rules/cardInput';
import type { Numbering } from '@giftcards/rules';
import type { SeenCode } from './seenCode';
import { AS_IT_IS, readPatch, RETOUCHED } from './gridCodes';
import { QUICK_FILTERS, readBlurredLines, readLines, SHARP_FILTERS } from './linearCodes';
import { cutPatch, evenOut } from './patches';
import { brightnessOf, type ColourPicture } from './picture';
import { findBarRegions, findGridRegions } from './regions';
import { sampleLines, sampleSharpLines, type ScanLines } from './scanLines';
import { measureTiles } from './tiles';
import { searchStarkFrame, searchWholeFrame, type Findings } from './wholeFrame';

export type Effort = 'quick' | 'thorough';

const MOST_BAR_REGIONS = 3;
const MOST_GRID_REGIONS = 2;

/** Ways to read the frame, from the quickest to the slowest. Each starts only when asked for. */
async function* attempts(
  frame: ColourPicture,
  isCard: (code: SeenCode) => boolean,
  effort: Effort,
): AsyncGenerator<SeenCode[]> {
  const photo = brightnessOf(frame);
  const tiles = measureTiles(photo);
  const readBars = async (all: ScanLines[], filters = QUICK_FILTERS): Promise<SeenCode[]> =>
    (await Promise.all(all.map((lines) => readLines(lines, filters, isCard)))).flat();
  const confirm = async ({ codes, bars }: Findings): Promise<SeenCode[]> => [
    ...codes,
    ...(await readBars(
      bars.slice(0, MOST_BAR_REGIONS).map((region) => sampleSharpLines(photo, region)),
      SHARP_FILTERS,
    )),
  ];

  const bars = findBarRegions(tiles)
    .slice(0, MOST_BAR_REGIONS)
    .map((region) => sampleLines(photo, region));
  yield await readBars(bars);

  const grids = findGridRegions(tiles)
    .slice(0, MOST_GRID_REGIONS)
    .map((region) => evenOut(cutPatch(photo, region)));
  yield (await Promise.all(grids.map((patch) => readPatch(patch, AS_IT_IS)))).flat();
  if (effort === 'quick') return;

  // A small code among busier things is in none of the likeliest regions, nor is one that fills the frame.
  yield await confirm(await searchWholeFrame(frame));
  if (bars[0]) yield await readBlurredLines(bars[0], isCard);
  if (grids[0]) yield await readPatch(grids[0], RETOUCHED);
  yield await confirm(await searchStarkFrame(photo));
}

/**
 * The barcodes in a camera frame. ZXing reads only what is level, sharp and dark on light, so
 * each likely region is first straightened and cleaned. The search ends at a card of the program.
 */
export async function decodeFrame(
  frame: ColourPicture,
  numbering: Numbering,
  effort: Effort,
): Promise<SeenCode[]> {
  const isCard = ({ text }: SeenCode): boolean => 'number' in readCardOf(text, numbering);
  const found = new Map<string, SeenCode>();
  for await (const codes of attempts(frame, isCard, effort)) {
    for (const code of codes) found.set(code.text, code);
    if (codes.some(isCard)) break;
  }
  return [...found.values()];
}
