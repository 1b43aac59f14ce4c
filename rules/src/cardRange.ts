import { stepCardNumber } from './cardNumber';

export const MAX_BATCH_CARDS = 500;

export type RangeProblem = 'reversed' | 'mixed_length' | 'too_many';
export type RangeReading = { numbers: string[] } | { problem: RangeProblem };

/** Every card from `first` to `last`, both included. */
export function expandCardRange(first: string, last: string): RangeReading {
  if (first.length !== last.length) return { problem: 'mixed_length' };
  const steps = BigInt(last.slice(0, -1)) - BigInt(first.slice(0, -1));
  if (steps < 0) return { problem: 'reversed' };
  if (steps >= MAX_BATCH_CARDS) return { problem: 'too_many' };
  return {
    numbers: Array.from({ length: Number(steps) + 1 }, (_, step) => stepCardNumber(first, step)),
  };
}
