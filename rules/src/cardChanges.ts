import { showMoney } from './money';
import { pointsEarned, showPoints } from './points';
import { allow, CARD_FROZEN, deny, type Refusal, type Verdict } from './refusals';
import type { Card, Program, Reward, TransactionType } from './wire/objects';

export type CardStanding = Pick<Card, 'kind' | 'state' | 'balance' | 'points'>;
export type ProgramTerms = Pick<
  Program,
  'currency' | 'minLoad' | 'maxLoad' | 'maxBalance' | 'pointsPerDollar'
>;
export type CardOperation = Exclude<TransactionType, 'void'>;

interface RewardChange {
  type: 'rewardRedeem';
  reward: Pick<Reward, 'pointCost' | 'active'> | null;
  /** The cost that the clerk saw, which must still hold. */
  shownCost?: number | null;
}

export type CardChange =
  { type: 'sell' | 'load' | 'redeem' | 'visit'; amount: number } | RewardChange;

/** What a transaction does to its card. */
export interface CardEffect {
  stateAfter: 'active' | 'inactive';
  balanceDelta: number;
  pointsDelta: number;
}

/** Which way each operation moves the balance. */
export const BALANCE_DIRECTION: Record<CardOperation, 1 | 0 | -1> = {
  sell: 1,
  load: 1,
  redeem: -1,
  visit: 0,
  rewardRedeem: 0,
};

/** Why this card cannot take this operation, whatever the amount; null if it can. */
export function cardObstacle(card: CardStanding, operation: CardOperation): Refusal | null {
  if (card.state === 'frozen') return CARD_FROZEN;
  const movesMoney = BALANCE_DIRECTION[operation] !== 0;
  if (movesMoney && card.kind === 'loyalty') {
    return { code: 'wrong_card_kind', message: 'This is a loyalty card. It cannot hold money.' };
  }
  if (!movesMoney && card.kind === 'gift') {
    return { code: 'wrong_card_kind', message: 'This is a gift card. It does not earn points.' };
  }
  if (operation === 'sell' && card.state === 'active') {
    return { code: 'card_already_active', message: 'This card is already active.' };
  }
  if (operation !== 'sell' && card.state === 'inactive') {
    return { code: 'card_not_active', message: 'This card has not been sold yet.' };
  }
  return null;
}

/** Why this amount cannot be sold or loaded on any card; null if it can. */
export function loadLimitObstacle(terms: ProgramTerms, amount: number): Refusal | null {
  if (amount >= terms.minLoad && amount <= terms.maxLoad) return null;
  const [min, max] = [terms.minLoad, terms.maxLoad].map((cents) =>
    showMoney(cents, terms.currency),
  );
  return { code: 'amount_out_of_range', message: `Enter an amount from ${min} to ${max}.` };
}

function amountObstacle(
  terms: ProgramTerms,
  card: CardStanding,
  change: CardChange,
): Refusal | null {
  const money = (cents: number): string => showMoney(cents, terms.currency);
  if (change.type === 'rewardRedeem') return rewardObstacle(card, change);
  if (change.type === 'sell' || change.type === 'load') {
    const outOfRange = loadLimitObstacle(terms, change.amount);
    if (outOfRange || card.balance + change.amount <= terms.maxBalance) return outOfRange;
    const room = Math.max(0, terms.maxBalance - card.balance);
    return {
      code: 'max_balance_exceeded',
      message: `A card holds at most ${money(terms.maxBalance)}. This one has room for ${money(room)}.`,
    };
  }
  if (change.amount <= 0) {
    return { code: 'amount_out_of_range', message: `Enter an amount above ${money(0)}.` };
  }
  if (change.type === 'redeem' && change.amount > card.balance) {
    const left = card.balance === 0 ? 'no money left' : `only ${money(card.balance)}`;
    return { code: 'insufficient_balance', message: `This card has ${left}.` };
  }
  return null;
}

function rewardObstacle(card: CardStanding, { reward, shownCost }: RewardChange): Refusal | null {
  if (!reward?.active) {
    return { code: 'reward_unavailable', message: 'This reward is no longer offered.' };
  }
  if (shownCost != null && shownCost !== reward.pointCost) {
    const message = `This reward now costs ${showPoints(reward.pointCost)}.`;
    return { code: 'figures_changed', message };
  }
  if (reward.pointCost <= card.points) return null;
  const missing = showPoints(reward.pointCost - card.points);
  return { code: 'insufficient_points', message: `This card is ${missing} short.` };
}

function effectOf(terms: ProgramTerms, change: CardChange): CardEffect {
  if (change.type === 'rewardRedeem') {
    return {
      stateAfter: 'active',
      balanceDelta: 0,
      pointsDelta: 0 - (change.reward?.pointCost ?? 0),
    };
  }
  return {
    stateAfter: 'active',
    balanceDelta: BALANCE_DIRECTION[change.type] * change.amount,
    pointsDelta: change.type === 'visit' ? pointsEarned(change.amount, terms.pointsPerDollar) : 0,
  };
}

/** The one judge of sells, loads, redeems, visits and rewards. */
export function judgeChange(
  terms: ProgramTerms,
  card: CardStanding,
  change: CardChange,
): Verdict<CardEffect> {
  const obstacle = cardObstacle(card, change.type) ?? amountObstacle(terms, card, change);
  return obstacle ? deny(obstacle) : allow(effectOf(terms, change));
}
