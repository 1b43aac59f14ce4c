import type { Photo } from './picture';

export const TILE = 16;

/** The texture of one square of the picture. */
export interface Tile {
  column: number;
  row: number;
  /** How much the brightness goes both up and down. A lone edge, such as the card's, scores 0. */
  busyness: number;
  /** The way the edges face, with angles doubled so that opposite faces add up; 1 long if all agree. */
  bars: [cos: number, sin: number];
  /** The same with angles times four, so that the two directions of a grid add up. */
  grid: [cos: number, sin: number];
}

function measureTile({ width, levels }: Photo, column: number, row: number): Tile {
  let [sumX, sumY, strength, energy, cos2, sin2, cos4, sin4] = [0, 0, 0, 0, 0, 0, 0, 0];
  for (let y = row * TILE + 1; y <= (row + 1) * TILE; y += 2) {
    const start = y * width + column * TILE + 1;
    for (let at = start; at < start + TILE; at++) {
      // Scharr's gradient, whose direction is true at any angle.
      const falling = (levels[at + width + 1] ?? 0) - (levels[at - width - 1] ?? 0);
      const rising = (levels[at - width + 1] ?? 0) - (levels[at + width - 1] ?? 0);
      const dx = 3 * (falling + rising) + 10 * ((levels[at + 1] ?? 0) - (levels[at - 1] ?? 0));
      const dy =
        3 * (falling - rising) + 10 * ((levels[at + width] ?? 0) - (levels[at - width] ?? 0));
      const squared = dx * dx + dy * dy + 1e-6;
      const cos = dx * dx - dy * dy;
      const sin = 2 * dx * dy;
      sumX += dx;
      sumY += dy;
      strength += Math.sqrt(squared);
      energy += squared;
      cos2 += cos;
      sin2 += sin;
      cos4 += (cos * cos - sin * sin) / squared;
      sin4 += (2 * cos * sin) / squared;
    }
  }
  const gain = 16 * TILE * (TILE / 2);
  return {
    column,
    row,
    busyness: (strength - Math.hypot(sumX, sumY)) / gain,
    bars: [cos2 / energy, sin2 / energy],
    grid: [cos4 / energy, sin4 / energy],
  };
}

export function measureTiles(photo: Photo): Tile[] {
  const columns = Math.floor((photo.width - 2) / TILE);
  const rows = Math.floor((photo.height - 2) / TILE);
  return Array.from({ length: columns * rows }, (_, at) =>
    measureTile(photo, at % columns, Math.floor(at / columns)),
  );
}
