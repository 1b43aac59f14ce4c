export interface Point {
  x: number;
  y: number;
}

/** Pixels as a canvas gives them: red, green, blue and alpha. */
export interface ColourPicture {
  width: number;
  height: number;
  data: Uint8ClampedArray;
}

/** One level for each pixel, row by row. */
export interface Picture<Levels = Float32Array> {
  width: number;
  height: number;
  levels: Levels;
}

/** A frame's brightness as the camera encoded it. */
export type Photo = Picture<Uint8Array>;

export function brightnessOf({ width, height, data }: ColourPicture): Photo {
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const levels = new Uint8Array(pixels.length);
  for (let at = 0; at < levels.length; at++) {
    const pixel = pixels[at] ?? 0;
    levels[at] =
      (77 * (pixel & 255) + 150 * ((pixel >> 8) & 255) + 29 * ((pixel >> 16) & 255)) >> 8;
  }
  return { width, height, levels };
}

export function colourOf({ width, height, levels }: Picture): ColourPicture {
  const pixels = new Uint32Array(levels.length);
  for (let at = 0; at < levels.length; at++) {
    pixels[at] = (clamp(levels[at] ?? 0, 0, 255) | 0) * 0x010101;
  }
  return { width, height, data: new Uint8ClampedArray(pixels.buffer) };
}

/** The photo at half its width and height. */
export function halved({ width, height, levels }: Photo): Picture {
  const half = { width: width >> 1, height: height >> 1 };
  const means = new Float32Array(half.width * half.height);
  for (let at = 0; at < means.length; at++) {
    const from = 2 * (((at / half.width) | 0) * width + (at % half.width));
    const above = (levels[from] ?? 0) + (levels[from + 1] ?? 0);
    means[at] = (above + (levels[from + width] ?? 0) + (levels[from + width + 1] ?? 0)) / 4;
  }
  return { ...half, levels: means };
}

export function negativeOf(levels: Float32Array): Float32Array {
  const negative = new Float32Array(levels.length);
  for (let at = 0; at < levels.length; at++) negative[at] = 255 - (levels[at] ?? 0);
  return negative;
}

export function heading(angle: number): Point {
  return { x: Math.cos(angle), y: Math.sin(angle) };
}

export function clamp(value: number, least: number, most: number): number {
  return value < least ? least : value > most ? most : value;
}

export const GAMMA = 2.2;
const LIGHT = Float32Array.from({ length: 256 }, (_, level) => 255 * (level / 255) ** GAMMA);

/** With the camera's gamma undone: a lens blurs light, so only in light can a blur be reversed. */
export function lightAt({ width, height, levels }: Photo, x: number, y: number): number {
  const insideX = clamp(x, 0, width - 2);
  const insideY = clamp(y, 0, height - 2);
  const column = insideX | 0;
  const row = insideY | 0;
  const at = row * width + column;
  const right = insideX - column;
  const above =
    (LIGHT[levels[at] ?? 0] ?? 0) * (1 - right) + (LIGHT[levels[at + 1] ?? 0] ?? 0) * right;
  const below =
    (LIGHT[levels[at + width] ?? 0] ?? 0) * (1 - right) +
    (LIGHT[levels[at + width + 1] ?? 0] ?? 0) * right;
  return above + (below - above) * (insideY - row);
}
