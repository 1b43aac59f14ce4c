import { stepCardNumber } from '@giftcards/rules';
import fc from 'fast-check';
import { vi } from 'vitest';
import { keyTargetsFor } from '../../lib/counter/keyTargets';
import { step } from '../../lib/counter/machine';
import { amountOf, NOBODY } from '../../lib/counter/state';
import { SILENCE_MS } from '../../lib/reader/bursts';
import { createKeyStream, PIECES_APART_MS } from '../../lib/reader/keyStream';

export const NUMBERING = { cardPrefixes: ['603571'] };
export const CARDS = [0, 1, 2, 3, 4].map((steps) => stepCardNumber('6035710000000018', steps));
export const UPC = '441943854983';
export const BANK_CARD = '4111111111111111';
export const swipe = (number) => `%B${number}^GIFT CARD/^4912101?;${number}=4912101?`;

/** The app's key stream and state machine, joined as the screens join them, on fake timers. */
export class Desk {
  counter = NOBODY;
  /** Every state so far, and what each scan was read as. */
  seen = [];
  scans = [];
  lastScan = null;
  stream = createKeyStream();

  constructor(readonly numbering = NUMBERING) {
    const targets = keyTargetsFor({
      send: this.send,
      current: () => this.counter,
      numbering: () => numbering,
    });
    const inFront = () => {
      const { card, stack, entry, result } = this.counter;
      if (result) return targets.scans;
      if (card || stack.pricing) return targets.amount;
      return entry.tab === 'phone' ? targets.phone : targets.number;
    };
    const onScan = (scan) => {
      this.scans.push(scan.reading);
      this.lastScan = scan;
      inFront().onScan(scan);
    };
    this.stream.state.setState({ numbering });
    this.stream.claim({
      get current() {
        return { ...inFront(), onScan };
      },
    });
  }

  send = (...events) => {
    for (const event of events)
      this.seen.push((this.counter = step(this.counter, event, this.numbering)));
  };

  get amount() {
    return amountOf(this.counter).text;
  }

  wait(ms) {
    vi.advanceTimersByTime(ms);
    return this;
  }

  keys(text, msPerKey) {
    for (const key of text) {
      this.stream.type(key);
      this.wait(msPerKey);
    }
    return this;
  }

  rest = () => this.wait(2 * PIECES_APART_MS);
}

export const SPEEDS = [0, 5, 30, 40, 140];

/** The text in up to four pieces, with a stall after each but the last. */
const inPieces = (text) =>
  fc.record({
    cuts: fc.uniqueArray(fc.integer({ min: 1, max: text.length - 1 }), { maxLength: 3 }),
    stallMs: fc.integer({ min: SILENCE_MS + 1, max: PIECES_APART_MS - 140 }),
    msPerKey: fc.constantFrom(...SPEEDS),
    end: fc.constantFrom('\r', '\t', ''),
    text: fc.constant(text),
  });

export function deliver(desk, { text, cuts, stallMs, msPerKey, end }) {
  const edges = [0, ...cuts.toSorted((a, b) => a - b), text.length];
  edges.slice(1).forEach((edge, at) => {
    if (at > 0) desk.wait(stallMs);
    desk.keys(text.slice(edges[at], edge), msPerKey);
  });
  return desk.keys(end, msPerKey).rest();
}

export const anyOf = (...texts) => fc.oneof(...texts.map(inPieces));
