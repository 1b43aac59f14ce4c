import { judgeChange, showMoney } from '@giftcards/rules';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { usualAction } from '../../lib/counter/actions';
import { fittedTo } from '../../lib/counter/amount';
import { leftOf, paidOf, unpaid } from '../../lib/counter/bill';
import { step } from '../../lib/counter/machine';
import { loadPresets, planLoad, planRedeem, redeemPreset } from '../../lib/counter/plans';
import { cardsOf } from '../../lib/counter/stack';
import { amountOf, fixedAction, hasStack, isLeavingStack, NOBODY } from '../../lib/counter/state';
import { BANK_CARD, CARDS, Desk, swipe, UPC } from './desk';

vi.mock('expo-localization', () => ({ getLocales: () => [{ languageCode: 'en' }] }));

beforeEach(() => vi.useFakeTimers());
afterEach(() => vi.useRealTimers());

const program = { currency: 'USD', minLoad: 500, maxLoad: 50_000, maxBalance: 100_000 };
const money = (cents) => showMoney(cents, 'USD');

/** The counter with a ledger behind it, and an account of the bill kept apart from the machine's. */
class Shop extends Desk {
  cards = new Map(
    [800, 1250, 5000, 0, null].map((balance, at) => [
      CARDS[at],
      { kind: 'gift', state: balance === null ? 'inactive' : 'active', balance: balance ?? 0 },
    ]),
  );
  rows = [];
  owed = null;
  lastPresented = null;

  /** What the open card's pane would draw. */
  get pane() {
    const { counter } = this;
    if (!counter.card || counter.result || hasStack(counter)) return null;
    const card = { ...this.cards.get(counter.card) };
    const on = { program, shiftId: 's', cardNumber: counter.card, card };
    const action = fixedAction(counter) ?? usualAction(card);
    const [draft, bill] = [fittedTo(card.balance, amountOf(counter)), unpaid(counter.bill)];
    if (action === 'loyalty') return null;
    return action === 'redeem'
      ? { action, presets: [redeemPreset(on, draft, bill)], plan: planRedeem(on, draft, bill) }
      : { action, presets: loadPresets(program), plan: planLoad(on, action, draft) };
  }

  /** A tap, which comes after any keys, on what is then drawn. */
  tap(...events) {
    this.stream.afterKeys(() => this.send(...events));
  }

  draw() {
    if (this.pane) this.send({ type: 'shown', action: this.pane.action });
  }

  book(row, earlier) {
    const transaction = { id: `t${this.rows.length}`, amountDue: null, voidsTxnId: null, ...row };
    this.rows.push(transaction);
    const booked = { type: 'booked', written: { kind: 'transaction', transaction }, earlier };
    if (earlier) this.restart();
    this.send(booked);
    return transaction;
  }

  restart() {
    const { bill, result } = this.counter;
    this.counter = NOBODY;
    if (bill) this.send({ type: 'billRestored', bill: JSON.parse(JSON.stringify(bill)) });
    if (result) this.send({ type: 'booked', written: result.written, earlier: true });
  }

  confirm(replyIsLost) {
    const offer = this.pane?.plan.offer;
    if (!offer) return;
    const { type, cardNumber, amount, amountDue = null } = offer.change.body;
    expect(cardNumber).toBe(this.lastPresented);
    expect(offer.label.endsWith(money(amount))).toBe(true);
    expect(offer.detail.endsWith(cardNumber.slice(-4))).toBe(true);
    const card = this.cards.get(cardNumber);
    const chosen = Math.round(Number(this.amount) * 100);
    // Full balance names no bill, so nothing is left over from it.
    const entered = this.counter.amount?.isBalance ? Math.min(chosen, card.balance) : chosen;
    expect(amount).toBe(type === 'redeem' ? Math.min(entered, card.balance) : entered);
    card.balance += judgeChange(program, card, { type, amount }).value.balanceDelta;
    card.state = 'active';
    const left = this.owed?.left ?? 0;
    const row = this.book(
      { type, amount, amountDue, cardLast4: cardNumber.slice(-4) },
      replyIsLost,
    );
    if (type !== 'redeem') return;
    if (left === 0)
      this.owed = amount < entered ? { total: entered, left: entered, ids: [] } : null;
    if (!this.owed) return;
    expect(amount).toBeLessThanOrEqual(this.owed.left);
    this.owed.left -= amount;
    this.owed.ids.push(row.id);
  }

  voidRow(index, elsewhere) {
    const standing = this.rows.filter((row) => row.type === 'redeem' && !row.voided);
    const row = standing.at(-1 - index);
    const isOnBill = this.owed?.ids.includes(row?.id);
    if (!row || (elsewhere && !(isOnBill && this.owed.left > 0))) return;
    row.voided = true;
    if (isOnBill) this.owed.left += row.amount;
    if (elsewhere) this.send({ type: 'paymentUndone', id: row.id, undoing: { voided: true } });
    else this.book({ type: 'void', amount: row.amount, voidsTxnId: row.id }, false);
  }

  scan({ text, cut, stallMs, msPerKey, end }) {
    const before = this.counter;
    const at = cut % text.length;
    this.keys(text.slice(0, at), msPerKey).wait(at > 0 ? stallMs : 0);
    this.keys(text.slice(at) + end, msPerKey).rest();
    const number = CARDS.find((card) => text.includes(card));
    const { counter } = this;
    if (isLeavingStack(before)) return expect(counter.stack).toEqual(before.stack);
    if (before.result && !counter.result) this.expectNextGuest();
    else expect(this.amount).toBe(amountOf(before).text);
    if (!number)
      return expect([counter.card, counter.notice?.kind]).toEqual([before.card, 'misread']);
    if (counter.result) return expect(counter.notice).toMatchObject({ kind: 'held', number });
    if (counter.desk === 'bulk') return expect(cardsOf(counter.stack)).toContain(number);
    if (hasStack(counter)) return;
    expect(counter.card).toBe((this.lastPresented = number));
    if (!before.result && amountOf(before).text)
      expect(fixedAction(counter)).toBe(fixedAction(before));
  }

  leave(event) {
    const { result, desk } = this.counter;
    if (event.desk === desk) return;
    const shown = result?.written.transaction;
    const isAboutBill = !shown || this.owed?.ids.includes(shown.voidsTxnId ?? shown.id);
    if (event.type === 'done' && isAboutBill) this.owed = null;
    this.tap(event);
    expect([this.counter.card, this.counter.result]).toEqual([null, null]);
    this.expectNextGuest();
  }

  expectNextGuest() {
    const { counter } = this;
    expect(counter).toMatchObject({ visit: null, reward: null, picked: false });
    if (!hasStack(counter)) expect(counter.amount).toBeNull();
  }

  checkBill() {
    // A paid bill can be reopened by a void only until its guest has left.
    if (this.owed?.left === 0 && !this.counter.bill) this.owed = null;
    const bill = unpaid(this.counter.bill);
    const { total, left = 0 } = this.owed ?? {};
    const expected = left > 0 ? [total, total - left, left] : null;
    expect(bill && [bill.total, paidOf(bill), leftOf(bill)]).toEqual(expected);
    expect(JSON.stringify(this.counter.bill)).not.toMatch(/\d{10}/);
  }
}

const scans = fc.record({
  text: fc.constantFrom(
    ...CARDS,
    ...CARDS,
    ...CARDS.map((card) => `;${card}=49?`),
    UPC,
    swipe(BANK_CARD),
  ),
  cut: fc.oneof(fc.constant(0), fc.nat(40)),
  stallMs: fc.integer({ min: 401, max: 2800 }),
  msPerKey: fc.constantFrom(0, 40, 140),
  end: fc.constantFrom('\r', '\t'),
});

const move = (weight, name, argument) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), argument),
});
const desks = fc.constantFrom('home', 'home', 'redeem', 'redeem', 'sell', 'load', 'bulk');

const moves = fc.oneof(
  move(6, 'scan', scans),
  move(
    8,
    'serve',
    fc.tuple(fc.constantFrom(...CARDS), fc.option(fc.integer({ min: 1, max: 70 }), { freq: 2 })),
  ),
  move(6, 'keypad', fc.integer({ min: 1, max: 70 })),
  move(2, 'keyboard', fc.integer({ min: 1, max: 70 })),
  move(3, 'preset', fc.nat(3)),
  move(1, 'pick', fc.constantFrom('sell', 'load', 'redeem')),
  move(5, 'confirm', fc.constantFrom(false, false, false, true)),
  move(2, 'void', fc.tuple(fc.nat(2), fc.boolean())),
  move(2, 'leave', fc.constantFrom({ type: 'back' }, { type: 'done' })),
  move(2, 'leave', fc.record({ type: fc.constant('arrive'), desk: desks })),
  move(2, 'tap', fc.constantFrom({ type: 'anotherCard' }, { type: 'discardStack' })),
  move(1, 'restart', fc.constant(null)),
  move(1, 'topUp', fc.constantFrom(...CARDS.slice(0, 4))),
);

const PLAY = {
  scan: (shop, scan) => shop.scan(scan),
  serve(shop, [card, dollars]) {
    shop.scan({ text: card, cut: 0, msPerKey: 0, end: '\r' });
    shop.draw();
    if (dollars) PLAY.keypad(shop, dollars);
    shop.confirm(false);
  },
  keypad: (shop, dollars) =>
    shop.pane && shop.tap({ type: 'amount', edit: { type: 'keys', keys: String(dollars) } }),
  keyboard: (shop, dollars) => shop.pane && shop.keys(`${dollars}\r`, 120).rest(),
  preset(shop, at) {
    const { presets = [], action } = shop.pane ?? {};
    const preset = presets[at % presets.length];
    if (!preset || preset.disabled) return;
    const typedBill =
      action === 'redeem' &&
      !unpaid(shop.counter.bill) &&
      !shop.counter.amount?.isBalance &&
      Number(shop.amount);
    shop.tap({
      type: 'amount',
      edit: { type: 'choose', cents: preset.cents, isBalance: preset.isBalance },
    });
    if (typedBill && typedBill < 100_000) expect(Number(shop.amount)).toBe(typedBill);
  },
  pick: (shop, action) =>
    shop.pane && shop.counter.desk === 'home' && shop.tap({ type: 'pick', action }),
  confirm: (shop, replyIsLost) => shop.confirm(replyIsLost),
  void: (shop, [index, elsewhere]) => shop.voidRow(index, elsewhere),
  leave: (shop, event) => shop.leave(event),
  tap: (shop, event) => shop.counter.result || shop.tap(event),
  restart: (shop) => shop.restart(),
  topUp: (shop, number) => (shop.cards.get(number).balance += 900),
};

test('whatever a clerk does, the card, the amount and the bill are the ones that were meant', () => {
  const reached = { bookings: 0, splitBills: 0 };
  const property = fc.property(fc.array(moves, { maxLength: 80, size: 'max' }), (script) => {
    const shop = new Shop();
    for (const [name, argument] of script) {
      PLAY[name](shop, argument);
      shop.draw();
      shop.checkBill();
      reached.splitBills += Number(shop.counter.bill?.payments.length > 1);
    }
    reached.bookings += shop.rows.length;
  });
  fc.assert(property, { seed: 29, numRuns: 1000 });
  expect(reached.bookings).toBeGreaterThan(2000);
  expect(reached.splitBills).toBeGreaterThan(1000);
});

test('a parked card does not meet a bill that has changed, and a parked sale is kept', () => {
  const billOf = (total) => ({
    total,
    payments: [{ id: 't', last4: '0018', amount: 1000, voided: false, refunded: 0 }],
  });
  function cardOnResuming(parked, bill) {
    const desk = new Desk();
    desk.send(
      { type: 'billRestored', bill },
      { type: 'resumed', counter: { ...NOBODY, card: CARDS[1], ...parked } },
    );
    return desk.counter.card;
  }
  expect(cardOnResuming({ bill: billOf(4000) }, billOf(4000))).toBe(CARDS[1]);
  expect(cardOnResuming({ bill: billOf(4000) }, billOf(15_000))).toBeNull();
  expect(cardOnResuming({ desk: 'sell' }, billOf(15_000))).toBe(CARDS[1]);
});

test('a replacement joins the open card, also one typed twice, and leaves how that card came', () => {
  const numbering = { cardPrefixes: [], earlierFormats: [{ prefix: '7700', digits: 12 }] };
  const typed = { type: 'present', number: '770012345678', via: 'typed' };
  const errand = { kind: 'replace', fresh: null, reason: null };
  const open = { ...NOBODY, card: CARDS[0], via: 'phone', errand };
  const once = step(open, typed, numbering);
  expect(once).toMatchObject({ card: CARDS[0], errand, notice: { kind: 'again' } });
  expect(step(once, typed, numbering)).toMatchObject({ ...open, errand: { fresh: typed.number } });
  const cashingOut = { ...open, errand: { kind: 'cashOut' } };
  expect(step(cashingOut, typed, numbering)).toMatchObject({ card: null, errand: null });
});
