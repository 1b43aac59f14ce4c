import fc from 'fast-check';
import { expect, test } from 'vitest';
import { centsToDecimal, MAX_POS_TOTAL, pointsEarned, readAmount, showMoney } from '../src';

test.each([
  ['25', 2500],
  ['19.99', 1999],
  ['0.5', 50],
  ['.07', 7],
  ['8.', 800],
  [' $1,234.50 ', 123_450],
  ['007', 700],
  ['99999.99', 9_999_999],
])('"%s" is %i cents', (text, cents) => {
  expect(readAmount(text)).toEqual({ cents });
});

test.each([
  ['', 'empty'],
  ['.', 'empty'],
  ['7.000', 'decimals'],
  ['12,50', 'malformed'],
  ['0,500', 'malformed'],
  ['1.2.3', 'malformed'],
  ['-5', 'malformed'],
  ['1e3', 'malformed'],
  ['100000', 'too_large'],
  ['9'.repeat(400), 'too_large'],
])('"%s" is refused as %s', (text, problem) => {
  expect(readAmount(text)).toEqual({ problem });
});

test('whatever is shown or exported reads back to the cent', () => {
  fc.assert(
    fc.property(fc.integer({ min: -MAX_POS_TOTAL, max: MAX_POS_TOTAL }), (cents) => {
      expect(readAmount(showMoney(cents, 'USD'), { signed: true })).toEqual({ cents });
      expect(readAmount(centsToDecimal(cents), { signed: true })).toEqual({ cents });
    }),
    { seed: 1, numRuns: 500 },
  );
});

test('money shows its sign and currency', () => {
  expect(showMoney(-500, 'USD')).toBe('−$5.00');
  expect(showMoney(123_456_789, 'EUR', { plus: true })).toBe('+€1,234,567.89');
  expect(showMoney(0, 'USD', { plus: true })).toBe('$0.00');
});

test.each([
  [4270, 1, 42],
  [820, 15, 123],
  [99, 1, 0],
  [10_000, 0.29, 29],
  [1000, 1.15, 11],
  [9_999_999, 10_000, 999_999_900],
  [500, 0, 0],
])('%i cents at %d a dollar earn %i points', (cents, rate, points) => {
  expect(pointsEarned(cents, rate)).toBe(points);
});
