import { checkDigitFor } from '@giftcards/rules';
import fc from 'fast-check';
import { afterEach, beforeEach, describe, expect, test, vi } from 'vitest';
import { showCardDraft } from '../../lib/counter/cardEntry';
import { cardsOf } from '../../lib/counter/stack';
import { anyOf, BANK_CARD, CARDS, deliver, Desk, swipe, UPC } from './desk';

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const [A] = CARDS;
/** As short as a phone number, and the bank card's first ten digits fit its format. */
const SHORT = '4155550143';
/** Each starts with the whole of another card. */
const [HEAD_OF_A, LONG] = [A.slice(0, 12), `${A}12345678`];
const NUMBERING = {
  cardPrefixes: ['603571'],
  earlierFormats: [
    { prefix: '4', digits: 10 },
    { prefix: '11', digits: 11 },
    { prefix: '603571', digits: 12 },
    { prefix: '603571', digits: 24 },
  ],
};
const SEEDED = { seed: 43, numRuns: 600 };

function deskAfter(...events) {
  const desk = new Desk(NUMBERING);
  desk.send(...events);
  return desk;
}
const OTHER = `603571999999999${checkDigitFor('603571999999999')}`;
const PLACES = {
  'the card search': [],
  'a phone lookup': [{ type: 'tab', tab: 'phone' }],
  'an amount': [
    { type: 'arrive', desk: 'redeem' },
    { type: 'present', number: OTHER, via: 'reader' },
    { type: 'amount', edit: { type: 'choose', cents: 2500 } },
  ],
};
const opened = ({ seen }) =>
  [...new Set(seen.map(({ card }) => card))].filter((card) => card && card !== OTHER);
const tapOut = (desk, number) =>
  desk.send(...[...number].map((digit) => ({ type: 'digit', digit })));

describe.each(Object.entries(PLACES))('during %s', (_, events) => {
  test('a scan in pieces opens its own card, and none that is a part of it', () => {
    const scans = anyOf(SHORT, HEAD_OF_A, A, LONG, `;${SHORT}=4912101?`, swipe(SHORT));
    const property = fc.property(scans, (scan) => {
      const desk = deskAfter(...events);
      const { amount } = desk;
      deliver(desk, { ...scan, msPerKey: scan.msPerKey % 50 });
      expect(opened(desk)).toEqual([/\d{10,}/.exec(scan.text)[0]]);
      expect([desk.amount, desk.counter.entry.digits, desk.counter.notice]).toEqual([
        amount,
        '',
        null,
      ]);
    });
    fc.assert(property, SEEDED);
  });

  test('no part of a bank card or product code is opened or looked up', () => {
    const property = fc.property(anyOf(BANK_CARD, swipe(BANK_CARD), UPC), (scan) => {
      const desk = deliver(deskAfter(...events), scan);
      expect(opened(desk)).toEqual([]);
      expect(desk.seen.filter(({ entry }) => entry.phone ?? entry.typedOnce)).toEqual([]);
    });
    fc.assert(property, SEEDED);
  });
});

test('a phone number that a person types is looked up, though it fits a format', () => {
  const desk = deskAfter(...PLACES['a phone lookup']).keys(`${SHORT}\r`, 150);
  expect([desk.counter.entry.phone, desk.counter.card]).toEqual([`+1${SHORT}`, null]);
});

test('cards with no terminator, one after another, each join a stack', () => {
  const desk = deskAfter({ type: 'arrive', desk: 'bulk' });
  const cards = [SHORT, '4000000001', HEAD_OF_A, '4000000002'];
  for (const number of cards) desk.keys(number, 5).wait(1500);
  expect(cardsOf(desk.rest().counter.stack)).toEqual(cards);
});

test.each([
  ['the keypad', tapOut],
  ['a keyboard', (desk, number) => desk.keys(`${number}\r`, 150)],
  ['the clipboard', (desk, number) => desk.stream.paste(number)],
])('from %s, a card opens once two entries in a row agree', (_, enter) => {
  for (const number of [SHORT, LONG]) {
    const desk = deskAfter();
    enter(desk, `${number.slice(0, -1)}0`);
    expect(desk.counter.notice).toEqual({ kind: 'again', differs: false });
    enter(desk, number);
    expect(desk.counter.notice).toEqual({ kind: 'again', differs: true });
    enter(desk, number);
    expect([opened(desk), desk.counter.via]).toEqual([[number], 'typed']);

    desk.send({ type: 'anotherCard' });
    enter(desk, number);
    expect(desk.counter.card).toBeNull();
  }
});

test('the keypad does not stop at a card that may be the start of another, and a current one is typed once', () => {
  const desk = deskAfter();
  tapOut(desk, A);
  desk.send({ type: 'find', byKey: false });
  expect(opened(desk)).toEqual([A]);
});

test('a card that was typed twice is not asked for again on its way to Home', () => {
  const desk = deskAfter({ type: 'arrive', desk: 'sell' });
  tapOut(desk, SHORT + SHORT);
  desk.send({ type: 'openAtHome' });
  expect(desk.counter).toMatchObject({ desk: 'home', card: SHORT, via: 'typed' });
});

test('a first entry closes the open card, so that the wrong one is not charged', () => {
  const desk = deskAfter(...PLACES['an amount']).keys(`${SHORT}\r`, 140);
  expect([desk.counter.card, desk.amount]).toEqual([null, '25.00']);
  expect([desk.keys(`${SHORT}\r`, 140).counter.card, desk.amount]).toEqual([SHORT, '25.00']);
});

test('a number shows in full while it can be a card, and is masked once it is too long for one', () => {
  expect(showCardDraft(SHORT, NUMBERING)).toBe('4155 5501 43');
  expect(showCardDraft(BANK_CARD, NUMBERING)).toBe('4111 11•• •••• ••••');
});

test('a card with no check digit starts no range', () => {
  const desk = deskAfter(
    { type: 'arrive', desk: 'bulk' },
    { type: 'stack', edit: { type: 'mode', mode: 'range' } },
  );
  expect(desk.keys(`${SHORT}\r`, 5).counter.stack).toMatchObject({
    rows: [],
    problem: 'no_check_digit',
  });
});
