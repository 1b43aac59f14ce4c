// The rules of the operations that change one card, named by its number.
import { showMoney } from '../money';
import { pointsEarned, showPoints } from '../points';
import { allow, deny, frozenRefusal, missing, type Refusal, type Verdict } from '../refusals';
import type { CardStanding, Catalog, EntryDetails, ProgramTerms } from './facts';

/** How much a rule allows. Its row of the table says which way each figure moves the card. */
export interface Figures {
  amount: number;
  points?: number;
  details?: EntryDetails;
}

export interface CardDemands {
  /** The state that the card must be in. Either way, it is active afterwards. */
  needs: 'inactive' | 'active';
  /** Which way the amount moves the balance. */
  balance: 1 | 0 | -1;
  /** Which way the points move. */
  points: 1 | 0 | -1;
}

export function unmetDemand(card: CardStanding, demands: CardDemands): Refusal | null {
  if (card.state === 'frozen') return frozenRefusal(card);
  if (demands.balance !== 0 && card.kind === 'loyalty') {
    return { code: 'wrong_card_kind', message: 'This is a loyalty card. It cannot hold money.' };
  }
  if (demands.points !== 0 && card.kind === 'gift') {
    return { code: 'wrong_card_kind', message: 'This is a gift card. It does not earn points.' };
  }
  if (card.state === demands.needs) return null;
  return card.state === 'active'
    ? { code: 'card_already_active', message: 'This card is already active.' }
    : { code: 'card_not_active', message: 'This card has not been sold yet.' };
}

/** Why this amount cannot be sold or loaded on any card; null if it can. */
export function loadLimitObstacle(terms: ProgramTerms, amount: number): Refusal | null {
  if (amount >= terms.minLoad && amount <= terms.maxLoad) return null;
  const [min, max] = [terms.minLoad, terms.maxLoad].map((cents) =>
    showMoney(cents, terms.currency),
  );
  return { code: 'amount_out_of_range', message: `Enter an amount from ${min} to ${max}.` };
}

export function denyZero({ currency }: ProgramTerms): Verdict<never> {
  const message = `Enter an amount above ${showMoney(0, currency)}.`;
  return deny({ code: 'amount_out_of_range', message });
}

export function judgeLoad(
  { amount }: { amount: number },
  card: CardStanding,
  terms: ProgramTerms,
): Verdict<Figures> {
  const outOfRange = loadLimitObstacle(terms, amount);
  if (outOfRange) return deny(outOfRange);
  const room = Math.max(0, terms.maxBalance - card.balance);
  if (amount <= room) return allow({ amount });
  const money = (cents: number): string => showMoney(cents, terms.currency);
  return deny({
    code: 'max_balance_exceeded',
    message: `A card holds at most ${money(terms.maxBalance)}. This one has room for ${money(room)}.`,
  });
}

export function judgeRedeem(
  { amount, amountDue }: { amount: number; amountDue?: number | null },
  { balance }: CardStanding,
  terms: ProgramTerms,
): Verdict<Figures> {
  if (amount <= 0) return denyZero(terms);
  if (amount <= balance)
    return allow({ amount, ...(amountDue != null && { details: { amountDue } }) });
  const left = balance === 0 ? 'no money left' : `only ${showMoney(balance, terms.currency)}`;
  return deny({ code: 'insufficient_balance', message: `This card has ${left}.` });
}

/** `amount` is the balance that the clerk saw, which must still hold. */
export function judgeCashOut(
  { amount }: { amount: number },
  { balance }: CardStanding,
  { currency }: ProgramTerms,
): Verdict<Figures> {
  if (amount !== balance) {
    const message = `This card now holds ${showMoney(balance, currency)}.`;
    return deny({ code: 'figures_changed', message });
  }
  if (balance > 0) return allow({ amount });
  return deny({ code: 'insufficient_balance', message: 'This card has no money left.' });
}

export function cashOutLimitObstacle(
  amount: number,
  { cashOutLimit = 0 }: Catalog,
  { currency }: ProgramTerms,
): Refusal | null {
  if (amount <= cashOutLimit) return null;
  const above = cashOutLimit > 0 ? ` above ${showMoney(cashOutLimit, currency)}` : '';
  return { code: 'approval_required', message: `A manager must approve a cash-out${above}.` };
}

export function judgeVisit(
  visit: { amount: number; items?: { productId: string; qty: number }[] } & Catalog,
  _card: CardStanding,
  terms: ProgramTerms,
): Verdict<Figures> {
  const { amount, productNames } = visit;
  if (amount <= 0) return denyZero(terms);
  const items: EntryDetails['items'] = [];
  for (const { productId, qty } of visit.items ?? []) {
    const name = productNames?.get(productId);
    if (name === undefined) return deny(missing('product'));
    items.push({ productId, name, qty });
  }
  return allow({ amount, points: pointsEarned(amount, terms.pointsPerDollar), details: { items } });
}

/** `pointCost` is the cost that the clerk saw, which must still hold. */
export function judgeReward(
  { reward, pointCost }: { pointCost?: number | null } & Catalog,
  card: CardStanding,
): Verdict<Figures> {
  if (!reward?.active) {
    return deny({ code: 'reward_unavailable', message: 'This reward is no longer offered.' });
  }
  const points = reward.pointCost;
  if ((pointCost ?? points) !== points) {
    const message = `This reward now costs ${showPoints(points)}.`;
    return deny({ code: 'figures_changed', message });
  }
  if (points > card.points) {
    const message = `This card is ${showPoints(points - card.points)} short.`;
    return deny({ code: 'insufficient_points', message });
  }
  return allow({ amount: 0, points, details: { rewardId: reward.id, rewardName: reward.name } });
}
