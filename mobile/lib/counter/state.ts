import type { CardInputRefusal, EntryMethod } from '@giftcards/rules';
import type { Booked, PhoneLink } from '../api/calls';
import { chosenAmount, NO_AMOUNT, type AmountDraft } from './amount';
import { isOnBill, leftOf, unpaid, type Bill } from './bill';
import { NO_ENTRY, type CardEntry } from './cardEntry';
import type { Errand } from './errands';
import { cardsOf, NO_STACK, type Stack } from './stack';

export type DeskAction = 'sell' | 'load' | 'redeem' | 'loyalty';
/** A screen that takes cards: one action's, Bulk Sell, or Home, which offers whichever fit. */
export type Desk = DeskAction | 'bulk' | 'home';

/** By product id. */
export type Quantities = Record<string, number>;

export interface Result {
  written: Booked;
  /** It answers a request that the clerk has since moved on from, maybe before a restart. */
  earlier: boolean;
  /** The cards that it was made on, as far as the tablet still knows them. */
  cards: string[];
}

/** What the last event has to say to the clerk. The next one clears it. */
export type CounterNotice =
  | { kind: 'misread'; refuse: CardInputRefusal }
  | { kind: 'badPhone' }
  /** A typed number with no check digit is wanted once more. */
  | { kind: 'again'; differs: boolean }
  | { kind: 'linked'; link: PhoneLink }
  | { kind: 'refused'; message: string }
  /** A receipt stayed up in spite of this card. */
  | { kind: 'held'; number: string; why: 'sameCard' | 'unfinished' };

/** Everything about the guest in hand. */
export interface Counter {
  desk: Desk;
  entry: CardEntry;
  card: string | null;
  /** How the last card came. */
  via: EntryMethod;
  /** At Home: the action that the clerk picked, or else the one that the card last showed. */
  action: DeskAction | null;
  picked: boolean;
  /** Null until the clerk enters one. */
  amount: AmountDraft | null;
  /** The products of a visit that is being entered. */
  visit: Quantities | null;
  /** With its cost as the clerk saw it. */
  reward: { id: string; pointCost: number } | null;
  /** It stands in for the action, on this card only. */
  errand: Errand | null;
  stack: Stack;
  bill: Bill | null;
  result: Result | null;
  notice: CounterNotice | null;
}

export const NOBODY: Counter = {
  desk: 'home',
  entry: NO_ENTRY,
  card: null,
  via: 'typed',
  action: null,
  picked: false,
  amount: null,
  visit: null,
  reward: null,
  errand: null,
  stack: NO_STACK,
  bill: null,
  result: null,
  notice: null,
};

/** Whether the clerk has entered something that another card should inherit. */
export function hasEntered({ amount, visit, reward }: Counter): boolean {
  return Boolean(amount?.text) || visit !== null || reward !== null;
}

/** The action that holds whichever card comes; null where the card decides. */
export function fixedAction(counter: Counter): DeskAction | null {
  const { desk, action, picked, bill } = counter;
  if (desk !== 'home') return desk === 'bulk' ? null : desk;
  if (action && (picked || hasEntered(counter))) return action;
  return unpaid(bill) ? 'redeem' : null;
}

/** The action that waits for a card, in place of Home's tiles. */
export function awaitedAction(counter: Counter): DeskAction | null {
  return counter.desk !== 'home' || hasEntered(counter) ? fixedAction(counter) : null;
}

/** What has been entered, or else what is left of the bill. */
export function amountOf(counter: Counter): AmountDraft {
  const bill = fixedAction(counter) === 'redeem' && unpaid(counter.bill);
  return counter.amount ?? (bill ? chosenAmount(leftOf(bill)) : NO_AMOUNT);
}

export const hasStack = ({ stack }: Counter): boolean => cardsOf(stack).length > 0;

/** Whether anything of a guest is in hand: a card, a bill, a receipt, or the start of one. */
export function hasGuest(counter: Counter): boolean {
  const { card, entry, errand, bill, result } = counter;
  const held = card ?? entry.phone ?? errand ?? bill ?? result;
  return held !== null || entry.digits !== '' || hasEntered(counter) || hasStack(counter);
}

/** The clerk has left Bulk Sell with unsold cards, and has yet to say what becomes of them. */
export function isLeavingStack(counter: Counter): boolean {
  return counter.desk !== 'bulk' && counter.result === null && hasStack(counter);
}

/** Tells one result from any other. */
export function nameOf({ written }: Result): string {
  if (written.kind === 'batchVoid') return written.batchVoid.createdAt;
  return (written.kind === 'batch' ? written.batch : written.transaction).id;
}

/** Where another of the same kind is made. */
export function deskOf({ written }: Result): Desk {
  if (written.kind !== 'transaction') return 'bulk';
  const type = written.transaction.voidsType ?? written.transaction.type;
  if (type === 'sell' || type === 'load' || type === 'redeem') return type;
  return type === 'visit' || type === 'rewardRedeem' ? 'loyalty' : 'home';
}

/** The bill that the receipt on screen is about, if it is about one. */
export function billOfResult({ result, bill }: Counter): Bill | null {
  const written = result?.written;
  return written?.kind === 'transaction' && isOnBill(bill, written.transaction) ? bill : null;
}

/** The whole bill that the receipt on screen paid toward, unless it has earned its points already. */
export function billToEarnOn(counter: Counter): number | null {
  const { written, cards = [] } = counter.result ?? {};
  const paid = written?.kind === 'transaction' ? written.transaction : null;
  const bill = billOfResult(counter);
  if (paid?.type !== 'redeem' || cards.length === 0 || bill?.visitId) return null;
  return bill?.total ?? paid.amountDue ?? paid.amount;
}
