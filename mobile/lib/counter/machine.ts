import {
  inEarlierFormat,
  readCardOf,
  readPhone,
  type CardInputRefusal,
  type EntryMethod,
  type Numbering,
} from '@giftcards/rules';
import type { PhoneLink } from '../api/calls';
import { isProductCode } from '../reader/codes';
import { chosenAmount, editAmount, type AmountEdit } from './amount';
import { billAfter, unpaid, withPaymentUndone, type Bill, type Undoing } from './bill';
import {
  cannotGoOn,
  fitsACard,
  isWholePhone,
  LONGEST_PHONE,
  longestCard,
  NO_ENTRY,
  type EntryTab,
} from './cardEntry';
import type { Errand } from './errands';
import { cardsOf, editStack, NO_STACK, type StackEdit } from './stack';
import {
  amountOf,
  billOfResult,
  billToEarnOn,
  fixedAction,
  hasEntered,
  hasStack,
  isLeavingStack,
  NOBODY,
} from './state';
import type { Counter, Desk, DeskAction, Result } from './state';

export type CounterEvent =
  /** The router has come to this desk, by a tile, Back or Forward. */
  | { type: 'arrive'; desk: Desk }
  | { type: 'tab'; tab: EntryTab }
  /** From our keypad, where the last digit is itself the tap that sends the number. */
  | { type: 'digit'; digit: string }
  | { type: 'digits'; digits: string }
  | { type: 'find'; byKey: boolean }
  | { type: 'present'; number: string; via: EntryMethod }
  | { type: 'misread'; refuse: CardInputRefusal; text: string }
  | { type: 'anotherCard' | 'openAtHome' }
  | { type: 'pick' | 'shown'; action: DeskAction }
  | { type: 'amount'; edit: AmountEdit }
  /** Keys that passed for typing were the start of a scan. */
  | { type: 'takeBack'; to: Partial<Pick<Counter, 'entry' | 'amount'>> }
  | { type: 'visit'; visit: Counter['visit'] }
  | { type: 'reward'; reward: Counter['reward'] }
  | { type: 'errand'; errand: Errand | null }
  | { type: 'linked'; link: PhoneLink }
  /** From a redeem's receipt, to a visit for the same bill. */
  | { type: 'earn' }
  | { type: 'stack'; edit: StackEdit }
  | { type: 'discardStack' }
  | { type: 'refused'; message: string }
  | ({ type: 'booked' } & Omit<Result, 'cards'>)
  | { type: 'paymentUndone'; id: string; undoing: Undoing }
  /** `back` leaves the guest and keeps the bill; `done` ends the bill on screen too. */
  | { type: 'back' | 'done' }
  | { type: 'shiftChanged' | 'signedOut' }
  /** Someone has unlocked the tablet and finds their work. The bill is the tablet's, not theirs. */
  | { type: 'resumed'; counter: Counter }
  | { type: 'billRestored'; bill: Bill };

/** Lets the guest go. An unpaid bill and unsold cards end only when the clerk says so. */
function nextGuest(counter: Counter, desk = counter.desk): Counter {
  const next = { ...NOBODY, desk, bill: unpaid(counter.bill) };
  return hasStack(counter) ? { ...next, stack: counter.stack, amount: counter.amount } : next;
}

function isUnfinished({ written, earlier }: Result): boolean {
  if (written.kind === 'transaction') return earlier;
  const { results } = written.kind === 'batch' ? written.batch : written.batchVoid;
  return earlier || results.some(({ ok }) => !ok);
}

/** An errand has the keypad's digits to itself. */
function withErrand(counter: Counter, errand: Errand | null): Counter {
  if (errand?.kind === counter.errand?.kind) return { ...counter, errand };
  return {
    ...counter,
    errand,
    entry: { ...NO_ENTRY, tab: errand?.kind === 'phone' ? 'phone' : null },
  };
}

function earn(counter: Counter): Counter {
  const cents = billToEarnOn(counter);
  if (cents === null) return counter;
  const bill = billOfResult(counter);
  const visit = {
    action: 'loyalty',
    picked: true,
    visit: {},
    amount: chosenAmount(cents),
  } as const;
  return {
    ...nextGuest({ ...counter, bill: bill ? { ...bill, visitId: null } : counter.bill }, 'home'),
    ...visit,
    card: counter.result?.cards[0] ?? null,
    via: counter.via,
  };
}

function present(counter: Counter, number: string, warned: boolean): Counter {
  const { result, entry } = counter;
  if (result) {
    // A card left under a reader must not hide its receipt, nor the next guest's a warning.
    const isSame = result.cards.includes(number);
    if (isSame || (isUnfinished(result) && !warned))
      return {
        ...counter,
        notice: { kind: 'held', number, why: isSame ? 'sameCard' : 'unfinished' },
      };
    return present({ ...nextGuest(counter), via: counter.via }, number, warned);
  }
  if (isLeavingStack(counter)) return counter;
  // The list of a phone's cards stays, in case the wrong one was picked from it.
  const next = { ...counter, entry: { ...entry, digits: '', typedOnce: null } };
  if (counter.errand?.kind === 'replace')
    return { ...next, errand: { ...counter.errand, fresh: number } };
  // An action that the last card merely suggested is not this card's.
  const action = number === counter.card ? counter.action : fixedAction(counter);
  if (counter.desk !== 'bulk')
    return { ...(number === counter.card ? next : withErrand(next, null)), card: number, action };
  return { ...next, stack: editStack(counter.stack, { type: 'present', number }) };
}

/** With no check digit, a slip is someone else's card, so a typed number must come twice alike. */
function take(
  counter: Counter,
  { number, via }: { number: string; via: EntryMethod },
  warned: boolean,
  numbering: Numbering,
): Counter {
  const { entry } = counter;
  // A replacement joins the open card, and leaves it as it came.
  const joins = counter.errand?.kind === 'replace';
  if (via !== 'typed' || entry.typedOnce === number || !inEarlierFormat(number, numbering))
    return present(joins ? counter : { ...counter, via }, number, warned);
  return {
    ...counter,
    ...(!joins && { card: null, errand: null }),
    entry: { ...entry, digits: '', typedOnce: number },
    notice: { kind: 'again', differs: entry.typedOnce !== null },
  };
}

function refuse(counter: Counter, refusal: CardInputRefusal, scanned: boolean): Counter {
  const counts = scanned && counter.desk === 'bulk';
  const stack = counts ? editStack(counter.stack, { type: 'misread' }) : counter.stack;
  return { ...counter, stack, notice: { kind: 'misread', refuse: refusal } };
}

function find(counter: Counter, byKey: boolean, numbering: Numbering): Counter {
  const { entry } = counter;
  if (entry.digits === '' || counter.errand?.kind === 'phone') return counter;
  if (entry.tab === 'phone') {
    const phone = readPhone(entry.digits);
    if (phone) return { ...counter, entry: { ...entry, digits: '', phone } };
    return { ...counter, notice: { kind: 'badPhone' } };
  }
  const reading = readCardOf(entry.digits, numbering);
  if ('number' in reading)
    return take(counter, { number: reading.number, via: 'typed' }, false, numbering);
  // A slow reader passes for a typist, but what it sends of another kind of code is no slip to mend.
  const isForeign = reading.refuse === 'not_in_program' || isProductCode(entry.digits);
  const digits = byKey && isForeign && !fitsACard(entry.digits, numbering) ? '' : entry.digits;
  return refuse({ ...counter, entry: { ...entry, digits } }, reading.refuse, byKey);
}

function withDigits(counter: Counter, digits: string, numbering: Numbering): Counter {
  const byPhone = counter.entry.tab === 'phone';
  const entry = {
    ...counter.entry,
    tab: byPhone ? ('phone' as const) : ('number' as const),
    digits: digits.slice(0, byPhone ? LONGEST_PHONE : longestCard(numbering)),
    phone: null,
  };
  return { ...counter, entry };
}

function booked(counter: Counter, { written, earlier }: Omit<Result, 'cards'>): Counter {
  const stacked = cardsOf(counter.stack);
  const inBatch = written.kind === 'batch' ? written.batch.results : [];
  // A late answer may find more cards in the stack than it sold.
  const sold = stacked.filter((number, at) => inBatch[at]?.cardLast4 === number.slice(-4));
  const gone = new Set(sold);
  const rows = stacked.flatMap((number) => (gone.has(number) ? [] : { number, removed: false }));
  const stack = sold.length > 0 ? { ...NO_STACK, rows } : counter.stack;
  const bill =
    written.kind === 'transaction' ? billAfter(counter.bill, written.transaction) : counter.bill;
  const { card, errand, via } = counter;
  const fresh = errand?.kind === 'replace' && errand.fresh ? [errand.fresh] : [];
  const cards = earlier || card === null ? sold : [card, ...fresh];
  const result = { written, earlier, cards };
  return { ...nextGuest({ ...counter, stack }, 'home'), via, bill, result };
}

/** A card that was waiting to pay must not meet a bill that someone else has paid or begun since. */
function resumed(now: Counter, parked: Counter): Counter {
  if (now.card !== null) return now;
  const next = { ...parked, bill: now.bill };
  const billMoved = JSON.stringify(unpaid(parked.bill)) !== JSON.stringify(unpaid(now.bill));
  return billMoved && (fixedAction(parked) ?? 'redeem') === 'redeem' ? nextGuest(next) : next;
}

/** The counter after an event. It is pure: whatever must be read, sent or stored happens outside. */
export function step(before: Counter, event: CounterEvent, numbering: Numbering): Counter {
  const counter = { ...before, notice: null };
  switch (event.type) {
    case 'arrive':
      return event.desk === before.desk ? before : nextGuest(counter, event.desk);
    case 'tab':
      return { ...counter, entry: { ...NO_ENTRY, tab: event.tab } };
    case 'digit': {
      const next = withDigits(counter, counter.entry.digits + event.digit, numbering);
      const { tab, digits } = next.entry;
      const isWhole = tab === 'phone' ? isWholePhone(digits) : cannotGoOn(digits, numbering);
      return isWhole ? find(next, false, numbering) : next;
    }
    case 'digits':
      return withDigits(counter, event.digits, numbering);
    case 'find':
      return find(counter, event.byKey, numbering);
    case 'present': {
      const warned = before.notice?.kind === 'held' && before.notice.number === event.number;
      return take(counter, event, warned, numbering);
    }
    case 'misread': {
      // A slip in a number of ours stays on screen to be mended.
      const digits = event.text.replace(/[\s.-]/g, '');
      const isSeeking = counter.card === null && !counter.result && counter.entry.tab !== 'phone';
      const isSlip = /^\d+$/.test(digits) && fitsACard(digits, numbering);
      const entry = isSeeking && isSlip ? { ...counter.entry, digits } : counter.entry;
      return refuse({ ...counter, entry }, event.refuse, true);
    }
    case 'openAtHome':
      return { ...nextGuest(counter, 'home'), card: counter.card, via: counter.via };
    case 'anotherCard':
      return {
        ...withErrand(counter, null),
        card: null,
        picked: counter.picked && hasEntered(counter),
      };
    case 'pick':
      if (event.action === counter.action) return { ...counter, picked: true };
      return {
        ...counter,
        action: event.action,
        picked: true,
        amount: null,
        visit: null,
        reward: null,
      };
    case 'shown':
      return event.action === before.action ? before : { ...before, action: event.action };
    case 'amount':
      return { ...counter, amount: editAmount(amountOf(counter), event.edit) };
    case 'takeBack':
      return { ...before, ...event.to };
    case 'visit':
      return {
        ...counter,
        visit: event.visit,
        reward: null,
        amount: event.visit && counter.amount,
      };
    case 'reward':
      return { ...counter, reward: event.reward };
    case 'errand':
      return counter.card === null ? counter : withErrand(counter, event.errand);
    case 'linked':
      return { ...withErrand(counter, null), notice: { kind: 'linked', link: event.link } };
    case 'earn':
      return earn(counter);
    case 'stack':
      return { ...counter, stack: editStack(counter.stack, event.edit) };
    case 'discardStack':
      return nextGuest({ ...counter, stack: NO_STACK });
    case 'refused':
      return { ...counter, notice: { kind: 'refused', message: event.message } };
    case 'booked':
      return booked(counter, event);
    case 'paymentUndone':
      return {
        ...before,
        bill: before.bill && withPaymentUndone(before.bill, event.id, event.undoing),
      };
    case 'back':
      return nextGuest(counter);
    case 'done':
      return nextGuest(
        counter.result && !billOfResult(counter) ? counter : { ...counter, bill: null },
      );
    case 'shiftChanged':
      return { ...NOBODY, desk: counter.desk, result: counter.result };
    case 'signedOut':
      return { ...NOBODY, desk: counter.desk };
    case 'resumed':
      return resumed(before, event.counter);
    case 'billRestored':
      return { ...before, bill: event.bill };
  }
}
