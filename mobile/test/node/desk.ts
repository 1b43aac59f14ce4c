import { stepCardNumber } from '@giftcards/rules';
import { vi } from 'vitest';
import { keyTargetsFor } from '../../lib/counter/keyTargets';
import { step } from '../../lib/counter/machine';
import { amountOf, NOBODY } from '../../lib/counter/state';
import { createKeyStream, PIECES_APART_MS } from '../../lib/reader/keyStream';

export const PREFIXES = ['603571'];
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
  stream = createKeyStream();

  constructor() {
    const targets = keyTargetsFor({ send: this.send, current: () => this.counter });
    const inFront = () => {
      const { card, stack, entry, result } = this.counter;
      if (result) return targets.scans;
      if (card || stack.pricing) return targets.amount;
      return entry.tab === 'phone' ? targets.phone : targets.number;
    };
    const onScan = (scan) => {
      this.scans.push(scan.reading);
      inFront().onScan(scan);
    };
    this.stream.setPrefixes(PREFIXES);
    this.stream.claim({
      get current() {
        return { ...inFront(), onScan };
      },
    });
  }

  send = (...events) => {
    for (const event of events)
      this.seen.push((this.counter = step(this.counter, event, PREFIXES)));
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
