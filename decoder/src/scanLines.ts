import { boxBlur } from './deblur';
import { clamp, GAMMA, heading, lightAt, type Photo } from './picture';
import type { Region } from './regions';
import { TILE } from './tiles';

/** Every region is stretched to this many samples, so the filters suit near and far alike. */
const SAMPLES = 1400;
/** Samples at each end for the quiet zone, and for bars that the region missed. */
const MARGIN = 300;
/** Where the lines run, as shares of the region's breadth from its middle. */
const PLACES = [0, -0.14, 0.14, -0.28, 0.28];
/** Averaging along the bars removes noise, which deblurring would otherwise amplify. */
const THICKNESS = 13;
const SKEWED_FROM_RADIANS = 0.05;

/** In pixels from the region's centre. */
const distanceAt = (at: number, { length }: Region): number =>
  ((at - MARGIN - SAMPLES / 2) * length) / SAMPLES;

function sampleLine(photo: Photo, region: Region, direction: number, place: number): Float32Array {
  const along = heading(direction);
  const bar = heading(region.angle + Math.PI / 2);
  const line = new Float32Array(SAMPLES + 2 * MARGIN);
  const first = place * region.breadth - (THICKNESS - 1) / 2;
  for (let at = 0; at < line.length; at++) {
    const distance = distanceAt(at, region);
    const x = region.centre.x + distance * along.x + first * bar.x;
    const y = region.centre.y + distance * along.y + first * bar.y;
    let sum = 0;
    for (let step = 0; step < THICKNESS; step++) {
      sum += lightAt(photo, x + step * bar.x, y + step * bar.y);
    }
    line[at] = sum;
  }
  return line;
}

/** Scales black to 0 and white to 1, allowing for light that falls off toward one end. */
function normalise(line: Float32Array): Float32Array {
  const start = 0.7 * MARGIN;
  const code = boxBlur(line, 5).subarray(start, -start);
  const third = Math.round(code.length / 3);
  const black = Math.min(...code);
  const first = Math.max(...code.subarray(0, third)) - black + 1e-3;
  const last = Math.max(...code.subarray(-third)) - black + 1e-3;
  return line.map(
    (level, at) =>
      (level - black) / (first + (last - first) * clamp((at - start) / code.length, 0, 1)),
  );
}

/** Whether an end of the region is so near the frame's edge that more bars may lie beyond it. */
function reachesEdge(
  { width, height }: Photo,
  { centre, angle, length, breadth }: Region,
): boolean {
  const { x, y } = heading(angle);
  const [along, across] = [length / 2 + 1.5 * TILE, 0.3 * breadth];
  const reachX = along * Math.abs(x) + across * Math.abs(y);
  const reachY = along * Math.abs(y) + across * Math.abs(x);
  return (
    Math.min(centre.x, width - centre.x) < reachX || Math.min(centre.y, height - centre.y) < reachY
  );
}

export interface ScanLines {
  lines: Float32Array[];
  mayBeCutOff: boolean;
}

/** The light along several lines across a region's bars, the middle one first. */
export function sampleLines(photo: Photo, region: Region): ScanLines {
  const square = PLACES.map((place) => sampleLine(photo, region, region.angle, place));
  // On a card seen from the side, a line square to the bars runs out of the barcode.
  const isSkewed = Math.abs(region.slant - region.angle) > SKEWED_FROM_RADIANS;
  const slanted = isSkewed ? PLACES.slice(0, 3) : [];
  const lines = [
    ...slanted.map((place) => sampleLine(photo, region, region.slant, place)),
    ...square,
  ].map(normalise);
  return { lines, mayBeCutOff: reachesEdge(photo, region) };
}

/**
 * The same across bars that are known to be sharp. Undoing the gamma would only fatten those, and
 * they may run to the frame's edge, so what lies beyond it is taken for blank paper.
 */
export function sampleSharpLines(photo: Photo, region: Region): ScanLines {
  const { x, y } = heading(region.angle);
  const isInFrame = (at: number): boolean => {
    const distance = distanceAt(at, region);
    const [column, row] = [region.centre.x + distance * x, region.centre.y + distance * y];
    return column >= 0 && row >= 0 && column < photo.width && row < photo.height;
  };
  const lines = PLACES.map((place) => {
    const line = sampleLine(photo, region, region.angle, place).map(
      (light) => light ** (1 / GAMMA),
    );
    return normalise(line).map((level, at) => (isInFrame(at) ? level : 1));
  });
  return { lines, mayBeCutOff: reachesEdge(photo, region) };
}
