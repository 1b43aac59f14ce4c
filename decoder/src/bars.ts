import { clamp } from './picture';

const BLOCK = 16;
const BLOCKS_AROUND = 6;

interface Envelope {
  middle: Float32Array;
  /** The local difference between black and white, never so low that noise could pass for bars. */
  contrast: Float32Array;
}

function stretch(blocks: number[], length: number): Float32Array {
  const values = new Float32Array(length);
  for (let at = 0; at < length; at++) {
    const place = clamp(at / BLOCK - 0.5, 0, blocks.length - 1);
    const before = blocks[place | 0] ?? 0;
    values[at] = before + ((blocks[(place | 0) + 1] ?? before) - before) * (place % 1);
  }
  return values;
}

function envelopeOf(line: Float32Array): Envelope {
  const count = Math.ceil(line.length / BLOCK);
  const lows = new Array<number>(count).fill(Infinity);
  const highs = new Array<number>(count).fill(-Infinity);
  for (let at = 0; at < line.length; at++) {
    const block = (at / BLOCK) | 0;
    lows[block] = Math.min(lows[block] ?? 0, line[at] ?? 0);
    highs[block] = Math.max(highs[block] ?? 0, line[at] ?? 0);
  }
  const around = (values: number[], block: number): number[] =>
    values.slice(Math.max(0, block - BLOCKS_AROUND), block + BLOCKS_AROUND + 1);
  const low = lows.map((_, block) => Math.min(...around(lows, block)));
  const spans = low.map((level, block) => Math.max(...around(highs, block)) - level);
  const faintest = 0.25 * ([...spans].sort((one, other) => one - other)[(count * 0.7) | 0] ?? 0);
  return {
    middle: stretch(
      low.map((level, block) => level + (spans[block] ?? 0) / 2),
      line.length,
    ),
    contrast: stretch(
      spans.map((span) => Math.max(span, faintest)),
      line.length,
    ),
  };
}

/** Cuts at the local middle gray, which keeps widths true while every bar still reaches it. */
function cutAtMiddle(line: Float32Array, { middle, contrast }: Envelope): Float32Array {
  const cut = new Float32Array(line.length);
  let isWhite = (line[0] ?? 0) > (middle[0] ?? 0);
  let [from, lastOnThisSide] = [0, 0];
  for (let at = 0; at < line.length; at++) {
    const beyond = ((line[at] ?? 0) - (middle[at] ?? 0)) * (isWhite ? -1 : 1);
    if (beyond <= 0) lastOnThisSide = at;
    if (beyond <= 0.06 * (contrast[at] ?? 0)) continue;
    cut.fill(isWhite ? 255 : 0, from, lastOnThisSide + 1);
    from = lastOnThisSide + 1;
    lastOnThisSide = at;
    isWhite = !isWhite;
  }
  return cut.fill(isWhite ? 255 : 0, from);
}

/** Cuts halfway between each peak and trough, which finds thin bars that blur has made pale. */
function cutBetweenPeaks(line: Float32Array, { contrast }: Envelope): Float32Array {
  const cut = new Float32Array(line.length);
  let [from, previous, peak, sign] = [0, 0, 0, 1];
  for (let at = 1; at <= line.length; at++) {
    const fall = at < line.length ? sign * ((line[peak] ?? 0) - (line[at] ?? 0)) : Infinity;
    if (fall < 0) peak = at;
    if (fall <= 0.2 * (contrast[at] ?? 0)) continue;
    const half = ((line[previous] ?? 0) + (line[peak] ?? 0)) / 2;
    let edge = previous;
    while (edge < peak && sign * ((line[edge] ?? 0) - half) < 0) edge++;
    cut.fill(sign > 0 ? 0 : 255, from, edge);
    [from, previous, peak, sign] = [edge, peak, at, -sign];
  }
  return cut.fill(sign > 0 ? 0 : 255, from);
}

/** The line as black (0) and white (255), whatever the lighting, cut in two ways. */
export function blackAndWhiteVersions(line: Float32Array): Float32Array[] {
  const envelope = envelopeOf(line);
  return [cutAtMiddle(line, envelope), cutBetweenPeaks(line, envelope)];
}
