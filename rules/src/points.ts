import { groupThousands } from './money';

/** `pointsPerDollar` has at most this many decimals. */
export const POINT_RATE_DECIMALS = 4;
export const MAX_POINT_RATE = 10_000;
/** The most that an import or an adjustment can give at once. */
export const MAX_POINTS = 1_000_000_000;

const RATE_SCALE = 10 ** POINT_RATE_DECIMALS;

/** floor(dollars × rate) in whole numbers: in floating point, $8.20 × 15 falls short of 123. */
export function pointsEarned(centsSpent: number, pointsPerDollar: number): number {
  const scaledRate = BigInt(Math.round(pointsPerDollar * RATE_SCALE));
  return Number((BigInt(centsSpent) * scaledRate) / BigInt(100 * RATE_SCALE));
}

export function showPoints(points: number): string {
  return `${groupThousands(String(points))} ${Math.abs(points) === 1 ? 'point' : 'points'}`;
}
