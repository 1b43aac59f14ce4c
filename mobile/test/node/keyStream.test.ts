import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import cases from '../../../rules/test/fixtures/card-input.json';
import { applyCardBurst } from '../../lib/entry/cardDraft';
import { createKeyStream, SILENCE_MS } from '../../lib/reader/keyStream';
import { couldBeAmount } from '../../lib/reader/typedOrScanned';

const PREFIXES = ['603571'];

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

function burstsOf(keys, msPerKey) {
  const stream = createKeyStream();
  const bursts = [];
  stream.claim({ onBurst: (burst) => bursts.push(burst) });
  for (const key of keys) {
    stream.type(key);
    vi.advanceTimersByTime(msPerKey);
  }
  vi.advanceTimersByTime(SILENCE_MS);
  expect(stream.terminate('enter')).toBe(false);
  return bursts;
}

const readable = cases.filter((one) => one.expect.number);

test.each([0, 5, 30, 140])(
  'every readable input is one burst and one card at %i ms a key',
  (msPerKey) => {
    for (const { name, input, expect: card } of readable) {
      const steps = burstsOf(input, msPerKey).map((burst) => applyCardBurst('', burst, PREFIXES));
      expect(steps, name).toEqual([card]);
    }
  },
);

test('no scan or swipe could be taken for an amount', () => {
  for (const { name, input } of cases) {
    for (const { text } of burstsOf(input, 30))
      expect(couldBeAmount(text.trim(), 7), name).toBe(false);
  }
});

test('first tracks swiped back to back are separate cards', () => {
  const numbers = readable.slice(0, 3).map((one) => one.expect.number);
  const bursts = burstsOf(numbers.map((number) => `%B${number}^GIFT^49?\r`).join(''), 0);
  expect(bursts.map((burst) => applyCardBurst('', burst, PREFIXES).number)).toEqual(numbers);
});

test('a person typing in groups is not cut short at 16 digits that check', () => {
  let step = { digits: '' };
  for (const group of ['6035', '7174', '7283', '2992', '452']) {
    expect(step).toHaveProperty('digits');
    step = applyCardBurst(step.digits, burstsOf(group, 150)[0], PREFIXES);
  }
  expect(step).toEqual({ number: '6035717472832992452' });
});

test.each([
  ['a reader', 5, []],
  ['a person', 150, ['6', '60', '603']],
])('of the keys from %s, at %i ms each, the screen echoes %j', (_who, msPerKey, expected) => {
  const stream = createKeyStream();
  const echoes = [];
  stream.pending.subscribe(({ text }) => text && echoes.push(text));
  for (const key of '603\r') {
    stream.type(key);
    vi.advanceTimersByTime(msPerKey);
  }
  vi.runAllTimers();
  expect(echoes).toEqual(expected);
});
