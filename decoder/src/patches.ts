import { heading, lightAt, type Photo, type Picture } from './picture';
import type { Region } from './regions';
import { TILE } from './tiles';

/** A region is cut out at about this many pixels, so the filters suit near and far alike. */
const PATCH_AREA = 180 ** 2;
const BLOCK = 12;

/** The region, upright and with its quiet zone. */
export function cutPatch(photo: Photo, region: Region): Picture {
  const { length, breadth, centre } = region;
  const scale = Math.min(Math.sqrt(PATCH_AREA / (length * breadth)), 3);
  // PDF417 ends in wide bars, which are too plain to be part of its region.
  const ends = TILE + (length > 1.5 * breadth ? 0.35 : 0.15) * length;
  const width = Math.round((length + 2 * ends) * scale);
  const height = Math.round((breadth + 2 * (TILE + 0.15 * breadth)) * scale);
  const { x: cos, y: sin } = heading(region.angle);
  const levels = new Float32Array(width * height);
  for (let row = 0; row < height; row++) {
    const across = (row - height / 2) / scale;
    for (let column = 0; column < width; column++) {
      const along = (column - width / 2) / scale;
      const x = centre.x + along * cos - across * sin;
      levels[row * width + column] = lightAt(photo, x, centre.y + along * sin + across * cos);
    }
  }
  return { width, height, levels };
}

export type RowFilter = (row: Float32Array) => Float32Array;

export function filterRows({ width, height, levels }: Picture, filter: RowFilter): Picture {
  const filtered = new Float32Array(levels.length);
  for (let start = 0; start < levels.length; start += width) {
    filtered.set(filter(levels.subarray(start, start + width)), start);
  }
  return { width, height, levels: filtered };
}

function transpose({ width, height, levels }: Picture): Picture {
  const turned = new Float32Array(levels.length);
  for (let row = 0; row < height; row++) {
    for (let column = 0; column < width; column++) {
      turned[column * height + row] = levels[row * width + column] ?? 0;
    }
  }
  return { width: height, height: width, levels: turned };
}

export function filterBothWays(patch: Picture, filter: RowFilter): Picture {
  return transpose(filterRows(transpose(filterRows(patch, filter)), filter));
}

/** For each block, the extreme of that block and the eight around it. */
function spread(blocks: Picture, extreme: (...levels: number[]) => number): Float32Array {
  return filterBothWays(blocks, (row) =>
    row.map((level, at) => extreme(row[at - 1] ?? level, level, row[at + 1] ?? level)),
  ).levels;
}

/** Stretches each part of the patch to full contrast, against glare and dim light. */
export function evenOut({ width, height, levels }: Picture): Picture {
  const blocks = { width: Math.ceil(width / BLOCK), height: Math.ceil(height / BLOCK) };
  const lows = new Float32Array(blocks.width * blocks.height).fill(Infinity);
  const highs = new Float32Array(lows.length).fill(-Infinity);
  for (let row = 0; row < height; row++) {
    const firstBlock = ((row / BLOCK) | 0) * blocks.width;
    for (let column = 0; column < width; column++) {
      const block = firstBlock + ((column / BLOCK) | 0);
      const level = levels[row * width + column] ?? 0;
      if (level < (lows[block] ?? 0)) lows[block] = level;
      if (level > (highs[block] ?? 0)) highs[block] = level;
    }
  }
  const black = spread({ ...blocks, levels: lows }, Math.min);
  const white = spread({ ...blocks, levels: highs }, Math.max);
  const spans = white.map((level, block) => level - (black[block] ?? 0));
  const faintest = 0.2 * Math.max(...spans);
  const gains = spans.map((span) => 255 / Math.max(span, faintest));

  const even = new Float32Array(levels.length);
  for (let row = 0; row < height; row++) {
    const firstBlock = ((row / BLOCK) | 0) * blocks.width;
    for (let column = 0; column < width; column++) {
      const block = firstBlock + ((column / BLOCK) | 0);
      const depth = (white[block] ?? 0) - (levels[row * width + column] ?? 0);
      even[row * width + column] = 255 - depth * (gains[block] ?? 0);
    }
  }
  return { width, height, levels: even };
}
