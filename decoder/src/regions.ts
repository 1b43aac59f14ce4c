import { heading, type Point } from './picture';
import { TILE, type Tile } from './tiles';

/** A tilted rectangle of the picture that may hold a barcode. */
export interface Region {
  centre: Point;
  /** Across the bars, in radians. */
  angle: number;
  /** The way the region itself runs, which differs from `angle` on a card seen from the side. */
  slant: number;
  length: number;
  breadth: number;
  weight: number;
}

const FEWEST_TILES = 6;
/** Busyness above the picture's own noise, below which there is nothing to read. */
const FAINTEST = 2;

const keyOf = (column: number, row: number): number => row * 4096 + column;
const sumOf = (tiles: Tile[], part: (tile: Tile) => number): number =>
  tiles.reduce((sum, tile) => sum + part(tile), 0);

type Step = [columns: number, rows: number];
const AROUND = [-1, 0, 1].flatMap((columns) => [-1, 0, 1].map((rows): Step => [columns, rows]));

/** Groups the tiles that `steps` lead to from one another, and that `belong` with the busiest. */
function groupTiles(
  tiles: Tile[],
  steps: (seed: Tile) => Step[],
  belong: (seed: Tile, tile: Tile) => boolean,
): Tile[][] {
  const free = new Map(tiles.map((tile) => [keyOf(tile.column, tile.row), tile]));
  const groups: Tile[][] = [];
  for (const seed of [...tiles].sort((one, other) => other.busyness - one.busyness)) {
    if (!free.delete(keyOf(seed.column, seed.row))) continue;
    const group = [seed];
    const reach = steps(seed);
    for (const { column, row } of group) {
      for (const [columns, rows] of reach) {
        const key = keyOf(column + columns, row + rows);
        const next = free.get(key);
        if (next && belong(seed, next) && free.delete(key)) group.push(next);
      }
    }
    if (group.length >= FEWEST_TILES) groups.push(group);
  }
  return groups;
}

function meanAngle(tiles: Tile[], kind: 'bars' | 'grid'): number {
  const cos = sumOf(tiles, (tile) => tile[kind][0] * tile.busyness);
  const sin = sumOf(tiles, (tile) => tile[kind][1] * tile.busyness);
  return Math.atan2(sin, cos) / (kind === 'bars' ? 2 : 4);
}

function regionOf(tiles: Tile[], angle: number, weight: number): Region {
  const { x: cos, y: sin } = heading(angle);
  const along = tiles.map(({ column, row }) => column * cos + row * sin);
  const across = tiles.map(({ column, row }) => row * cos - column * sin);
  const middle = (values: number[]): number => (Math.min(...values) + Math.max(...values)) / 2;
  const extent = (values: number[]): number => Math.max(...values) - Math.min(...values) + 1;

  const meanAlong = along.reduce((sum, value) => sum + value) / tiles.length;
  let [spread, drift] = [1e-6, 0];
  along.forEach((value, at) => {
    spread += (value - meanAlong) ** 2;
    drift += (value - meanAlong) * (across[at] ?? 0);
  });
  return {
    centre: {
      x: (middle(along) * cos - middle(across) * sin + 0.5) * TILE,
      y: (middle(along) * sin + middle(across) * cos + 0.5) * TILE,
    },
    angle,
    slant: angle + Math.atan(drift / spread),
    length: extent(along) * TILE,
    breadth: extent(across) * TILE,
    weight,
  };
}

/** The tiles whose busyness, above the noise, is at least `share` of the busiest's. */
function busyTiles(tiles: Tile[], share: number): Tile[] {
  const ranked = Float32Array.from(tiles, (tile) => tile.busyness).sort();
  const noise = ranked[ranked.length >> 2] ?? 0;
  const busiest = ranked[ranked.length - FEWEST_TILES] ?? 0;
  const least = noise + Math.max(FAINTEST, share * (busiest - noise));
  return tiles.filter((tile) => tile.busyness >= least);
}

const heaviestFirst = (one: Region, other: Region): number => other.weight - one.weight;

/** Regions of parallel bars, the likeliest first. */
export function findBarRegions(tiles: Tile[]): Region[] {
  const striped = busyTiles(tiles, 0.08).filter((tile) => Math.hypot(...tile.bars) > 0.6);
  // Reaching further across the bars bridges a wide bar or a spot of glare.
  const steps = (seed: Tile): Step[] => {
    const { x, y } = heading(meanAngle([seed], 'bars'));
    const leaps = [-4, -3, -2, 2, 3, 4].map((n): Step => [Math.round(n * x), Math.round(n * y)]);
    return [...AROUND, ...leaps];
  };
  const parallel = ({ bars: one }: Tile, { bars: other }: Tile): boolean =>
    one[0] * other[0] + one[1] * other[1] > 0.7 * Math.hypot(...one) * Math.hypot(...other);
  return groupTiles(striped, steps, parallel)
    .map((group) =>
      regionOf(
        group,
        meanAngle(group, 'bars'),
        sumOf(group, (tile) => tile.busyness),
      ),
    )
    .filter(({ length, breadth }) => length > breadth && length >= 5 * TILE)
    .sort(heaviestFirst);
}

/** Regions with edges at right angles, the likeliest first. Small print is as busy, but round. */
export function findGridRegions(tiles: Tile[]): Region[] {
  return groupTiles(
    busyTiles(tiles, 0.22),
    () => AROUND,
    () => true,
  )
    .map((group) => {
      const angle = meanAngle(group, 'grid');
      const { x: cos, y: sin } = heading(4 * angle);
      const squareness = sumOf(
        group,
        ({ grid, busyness }) => busyness * (grid[0] * cos + grid[1] * sin),
      );
      const weight = squareness / Math.sqrt(group.length);
      const region = regionOf(group, angle, weight);
      return region.length >= region.breadth
        ? region
        : regionOf(group, angle + Math.PI / 2, weight);
    })
    .sort(heaviestFirst);
}
