import type { Position, ReaderOptions } from 'zxing-wasm/reader';
import { colourOf, halved, type ColourPicture, type Photo } from './picture';
import type { Region } from './regions';
import type { SeenCode } from './seenCode';
import { TILE } from './tiles';
import { GRIDS, LINEAR, locateWithZxing } from './zxing';

/** ZXing's outline ends at the outer bars; a region has a little to spare. */
const SPARE = 1.04;
/** However little of the bars ZXing read, lines that bear each other out must run apart. */
const LEAST_BREADTH = 4 * TILE;

function regionAt({ topLeft, topRight, bottomLeft, bottomRight }: Position, scale: number): Region {
  const x = (topRight.x + bottomRight.x - topLeft.x - bottomLeft.x) / 2;
  const y = (topRight.y + bottomRight.y - topLeft.y - bottomLeft.y) / 2;
  const side = { x: bottomLeft.x - topLeft.x, y: bottomLeft.y - topLeft.y };
  return {
    centre: {
      x: ((topLeft.x + topRight.x + bottomLeft.x + bottomRight.x) * scale) / 4,
      y: ((topLeft.y + topRight.y + bottomLeft.y + bottomRight.y) * scale) / 4,
    },
    angle: Math.atan2(y, x),
    slant: Math.atan2(y, x),
    length: SPARE * scale * Math.hypot(x, y),
    breadth: Math.max(LEAST_BREADTH, scale * Math.hypot(side.x, side.y)),
    weight: 0,
  };
}

/** What ZXing finds unaided. It is quick to misread bars, so of those only the place is kept. */
export interface Findings {
  codes: SeenCode[];
  bars: Region[];
}

async function search(
  picture: ColourPicture,
  scale: number,
  options?: ReaderOptions,
): Promise<Findings> {
  const found = await locateWithZxing(picture, { formats: [...GRIDS, ...LINEAR], ...options });
  return {
    codes: found.filter(({ isLinear }) => !isLinear).map(({ code }) => code),
    bars: found.filter(({ isLinear }) => isLinear).map(({ position }) => regionAt(position, scale)),
  };
}

export const searchWholeFrame = (frame: ColourPicture): Promise<Findings> => search(frame, 1);

/** For a large code in pure black and white, as on a phone's screen, whose plain parts defeat a local threshold. */
export function searchStarkFrame(photo: Photo): Promise<Findings> {
  return search(colourOf(halved(photo)), 2, {
    binarizer: 'FixedThreshold',
    tryInvert: false,
    tryDownscale: false,
  });
}
