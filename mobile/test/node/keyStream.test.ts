import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import cases from '../../../rules/test/fixtures/card-input.json';
import { showPhoneDraft } from '../../lib/counter/cardEntry';
import { stampKey } from '../../lib/reader/keyClock';
import { tipsFor } from '../../lib/reader/readerTips';
import { anyOf, BANK_CARD, CARDS, deliver, Desk, NUMBERING, SPEEDS, swipe, UPC } from './desk';

const [A, B] = CARDS;
const LONG = '6035717472832992452';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

/** Card A is open on Redeem with $25 entered. */
function withAmount() {
  const desk = new Desk();
  desk.send({ type: 'arrive', desk: 'redeem' }, { type: 'present', number: A });
  desk.send({ type: 'amount', edit: { type: 'choose', cents: 2500 } });
  return desk;
}

const readable = cases.filter((one) => one.expect.number);

describe.each(SPEEDS)('at %i ms a key', (msPerKey) => {
  test('every readable input is one card', () => {
    for (const { name, input, expect: card } of readable) {
      const desk = new Desk().keys(input, msPerKey).rest();
      expect(desk.scans, name).toEqual([card]);
    }
  });

  test('no scan or swipe changes an amount', () => {
    for (const { name, input } of cases.filter(({ input }) => input.trim().length > 7)) {
      expect(withAmount().keys(input, msPerKey).rest().amount, name).toBe('25.00');
    }
  });
});

const SEEDED = { seed: 27, numRuns: 1500 };

test('a card in pieces is that card, and leaves the amount alone', () => {
  const scans = anyOf(B, `;${B}=4912101?`, swipe(B), `]C1${B}`);
  const property = fc.property(scans, (scan) => {
    const desk = deliver(withAmount(), scan);
    expect([desk.counter.card, desk.amount, desk.counter.notice]).toEqual([B, '25.00', null]);
  });
  fc.assert(property, SEEDED);
});

test('a product code or bank card in pieces is refused, and leaves the amount alone', () => {
  const property = fc.property(anyOf(UPC, BANK_CARD, swipe(BANK_CARD)), (scan) => {
    const desk = deliver(withAmount(), scan);
    expect([desk.counter.card, desk.amount]).toEqual([A, '25.00']);
    expect(desk.counter.notice).toMatchObject({ kind: 'misread' });
  });
  fc.assert(property, SEEDED);
});

test('a card in pieces is taken back from a phone number, and no lookup is made', () => {
  const property = fc.property(anyOf(B, BANK_CARD), (scan) => {
    const desk = new Desk();
    desk.send({ type: 'tab', tab: 'phone' });
    deliver(desk, scan);
    expect(desk.seen.filter(({ entry }) => entry.phone !== null)).toEqual([]);
    expect([desk.counter.entry.digits, desk.counter.card]).toEqual([
      '',
      scan.text === B ? B : null,
    ]);
  });
  fc.assert(property, SEEDED);
});

test('a card in pieces joins a stack once, and counts as no misread', () => {
  const property = fc.property(anyOf(B, `;${B}=4912101?`), (scan) => {
    fc.pre(scan.end !== '' || scan.msPerKey < 50);
    const desk = new Desk();
    desk.send({ type: 'arrive', desk: 'bulk' });
    expect(deliver(desk, scan).counter.stack).toMatchObject({
      rows: [{ number: B }],
      misreadsAfter: [],
    });
  });
  fc.assert(property, SEEDED);
});

test.each(['0042', '4011'])('the shelf code %s at 40 ms a key is no amount', (code) => {
  expect(withAmount().keys(`${code}\r`, 40).rest().amount).toBe('25.00');
});

test('an amount that a person typed stays when a stalled scan follows it', () => {
  const desk = withAmount().keys('12.5', 200).wait(600);
  desk
    .keys(B.slice(0, 3), 140)
    .wait(900)
    .keys(`${B.slice(3)}\r`, 140);
  expect([desk.counter.card, desk.amount]).toEqual([B, '12.5']);
});

test('an amount typed straight after a scan with no terminator is no part of it', () => {
  // With these two digits more, the number would pass its check too.
  for (const digits of ['00', '18', '26', '34', '42', '59', '67', '75', '83', '91']) {
    const desk = new Desk().keys(A, 5).wait(500).keys(digits, 150).rest();
    expect([desk.counter.card, Number(desk.amount)]).toEqual([A, Number(digits)]);
  }
});

test('a stall after 16 digits that check still gives the 19', () => {
  const desk = new Desk()
    .keys(LONG.slice(0, 16), 5)
    .wait(900)
    .keys(`${LONG.slice(16)}\r`, 5);
  expect([desk.counter.card, desk.amount]).toEqual([LONG, '']);
});

test.each(['list', 'range'])(
  'in a %s, that stall adds the 19 digits and not the 16 too',
  (mode) => {
    const desk = new Desk();
    desk.send({ type: 'arrive', desk: 'bulk' }, { type: 'stack', edit: { type: 'mode', mode } });
    desk
      .keys(LONG.slice(0, 16), 5)
      .wait(900)
      .keys(`${LONG.slice(16)}\r`, 5);
    expect(desk.counter.stack).toMatchObject({
      rows: [{ number: LONG }],
      first: mode === 'range' ? LONG : null,
      problem: null,
    });
  },
);

test('a person typing in groups is not cut short at 16 digits that check', () => {
  const desk = new Desk();
  for (const group of LONG.match(/.{1,4}/g)) desk.keys(group, 150).wait(700);
  expect(desk.scans).toEqual([{ number: LONG }]);
});

test('a tap in the middle of a product code waits until it is refused', () => {
  const desk = withAmount().keys(UPC.slice(0, 2), 5).wait(100);
  const atTap = [];
  desk.stream.afterKeys(() => atTap.push([desk.amount, desk.counter.notice?.kind]));
  desk.keys(`${UPC.slice(2)}\r`, 5);
  expect(atTap).toEqual([['25.00', 'misread']]);
});

test('a tap straight after a scan with no terminator comes after that card', () => {
  const desk = new Desk().keys(A, 5);
  const atTap = [];
  desk.stream.afterKeys(() => atTap.push(desk.counter.card));
  desk.rest();
  expect(atTap).toEqual([A]);
});

test('19 slow digits with no terminator are not cut short where the first 16 check', () => {
  expect(new Desk().keys(LONG, 140).rest().scans).toEqual([{ number: LONG }]);
});

test('first tracks swiped back to back are separate cards', () => {
  const desk = new Desk().keys(CARDS.map((number) => `%B${number}^GIFT^49?\r`).join(''), 0).rest();
  expect(desk.scans).toEqual(CARDS.map((number) => ({ number })));
});

test.each([
  ['a reader', 5, []],
  ['a person', 150, ['6', '60', '603']],
])('of the keys from %s, at %i ms each, the screen echoes %j', (_who, msPerKey, expected) => {
  const { seen } = new Desk().keys('603', msPerKey);
  expect([...new Set(seen.map(({ entry }) => entry.digits).filter(Boolean))]).toEqual(expected);
});

test.each([1, 2, 12])('a tap in a stall after %i digits waits for the rest of the scan', (cut) => {
  const desk = withAmount().keys(B.slice(0, cut), 5).wait(500);
  const cardsAtTap = [];
  desk.stream.afterKeys(() => cardsAtTap.push(desk.counter.card));
  desk
    .wait(1000)
    .keys(`${B.slice(cut)}\r`, 5)
    .wait(1);
  expect(cardsAtTap).toEqual([B]);
});

test.each([
  [5, 'reader'],
  [40, 'reader'],
  [150, 'typed'],
])('a card at %i ms a key counts as entered by %s', (msPerKey, via) => {
  expect(new Desk().keys(`${A}\r`, msPerKey).counter.via).toBe(via);
});

test('Enter after an amount only points at the button', () => {
  const desk = withAmount().keys('12\r', 200).wait(1000);
  desk.stream.enterAlone();
  expect(desk.stream.untaken.getState().enters).toBe(2);
});

test('pace goes by when keys were pressed, however late a busy tablet handles them', () => {
  const desk = new Desk();
  [...`${A}\r`].forEach((key, at) => {
    stampKey(5 * at);
    desk.keys(key, 150);
  });
  stampKey(null);
  expect(desk.counter.via).toBe('reader');
});

describe('a bank card, slow or in pieces,', () => {
  test('shows at most three digits in the phone field', () => {
    const property = fc.property(anyOf(BANK_CARD), (scan) => {
      const desk = new Desk();
      desk.send({ type: 'tab', tab: 'phone' });
      const shown = [];
      const wait = desk.wait.bind(desk);
      desk.wait = (ms) => {
        wait(ms);
        shown.push(showPhoneDraft(desk.counter.entry.digits, desk.stream.state.getState().doubted));
        return desk;
      };
      deliver(desk, scan);
      expect(shown.filter((text) => /\d.*\d.*\d.*\d/.test(text))).toEqual([]);
    });
    fc.assert(property, { ...SEEDED, numRuns: 300 });
  });

  test.each([
    ['at a person’s pace', 140, 16],
    ['stalled after five digits', 5, 5],
  ])('shows at most three digits as an amount, %s', (_, msPerKey, cut) => {
    const desk = deliver(withAmount(), {
      text: BANK_CARD,
      cuts: [cut],
      stallMs: 900,
      msPerKey,
      end: '',
    });
    expect(desk.seen.filter(({ amount }) => /\d{4}/.test(amount?.text ?? ''))).toEqual([]);
  });
});

test('what a person types is shown in full, though it starts like a bank card', () => {
  expect(withAmount().keys('4100', 150).wait(400).amount).toBe('4100');
  const desk = new Desk();
  desk.send({ type: 'tab', tab: 'phone' });
  desk.keys('4155550143', 150).rest();
  expect([desk.counter.entry.digits, desk.stream.state.getState().doubted]).toEqual([
    '4155550143',
    false,
  ]);
});

describe.each([0, 30, 140])('with Enter after each track, at %i ms a key', (msPerKey) => {
  const scansOf = (text) => new Desk().keys(text, msPerKey).rest().scans;

  test.each([
    ['three tracks', `%B${A}^GIFT^49?\r;${A}=49?\r+0128269604150567?\r`],
    [
      'a third track that starts as the second does',
      `%B${A}^GIFT^49?\r\n;${A}=49?\r\n;0128269604=150567?\r\n`,
    ],
    ['a blank third track', `;${A}=49?\r+E?\r`],
    ['three tracks on a German tablet', `%B${A}&GIFT&49_\rö${A}´49_\r\`0128269604150567_\r`],
  ])('%s: one card', (_, text) => {
    expect(scansOf(text)).toEqual([{ number: A }]);
  });

  test('a bank card is refused once, by name', () => {
    const text = `%B${BANK_CARD}^DOE^49?\r;${BANK_CARD}=49?\r+0128269604150567?\r`;
    expect(scansOf(text)).toEqual([{ refuse: 'not_in_program' }]);
  });

  test('a failed swipe a second later is still answered', () => {
    const desk = new Desk().keys(`;${A}=49?\r`, msPerKey).wait(1000).keys(';E?\r', msPerKey);
    expect(desk.rest().scans).toEqual([{ number: A }, { refuse: 'unreadable' }]);
  });
});

test.each([
  ['a barcode', `${A}\r`, 5, []],
  ['a swipe', `${swipe(A)}\r`, 5, []],
  ['an address', `https://example.com/c/${A}?v=2024&\r`, 5, []],
  ['a bank card', `${BANK_CARD}\r`, 5, []],
  ['no terminator', A, 5, ['terminator']],
  ['a symbology prefix and Tab', `]C0${A}\t`, 5, ['prefix', 'terminator']],
  ['a prefix of digits', `99${A}\r`, 5, ['prefix']],
  ['a check character', `${A}7\r`, 5, ['suffix']],
  ['a French tablet', `-à"(è&ç&à('-à(çè\r`, 5, ['layout']],
  ['a swipe on a German tablet', `%B${A}&GIFT&4912_\r`, 5, ['layout']],
  ['a French reader', `^)#%&!()!)%$^)%(&\r`, 5, ['layout']],
  ['a slow reader', `;${A}=49?\r`, 140, ['slow']],
  ['a lost key', `${A.slice(0, 9)}${A.slice(10)}\r`, 0, ['dropped']],
])('the reader test knows what to change, given %s', (_, text, msPerKey, tips) => {
  const { lastScan } = withAmount().keys(text, msPerKey).rest();
  expect(tipsFor(lastScan, NUMBERING)).toEqual(tips);
});
