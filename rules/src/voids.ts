import { addMinutes } from 'date-fns/addMinutes';
import { BALANCE_DIRECTION, type CardEffect, type CardStanding } from './cardChanges';
import { allow, CARD_FROZEN, deny, type Refusal, type Verdict } from './refusals';
import type { Role, Transaction } from './wire/objects';

export type VoidTarget = Pick<
  Transaction,
  'type' | 'amount' | 'pointsDelta' | 'storeId' | 'shiftId' | 'voidedBy' | 'createdAt'
>;

/** Who asks for the void, from which open shift, and when by the server's clock. */
export interface Voider {
  role: Role;
  shiftId: string;
  storeId: string;
  voidWindowMinutes: number;
  now: Date;
}

/** The last moment at which a transaction can be voided. */
export function voidDeadline(createdAt: string, voidWindowMinutes: number): Date {
  return addMinutes(createdAt, voidWindowMinutes);
}

/** The reasons against a void that need no look at the card; null if there are none. */
export function voidObstacle(original: VoidTarget, voider: Voider): Refusal | null {
  const notAllowed = (message: string): Refusal => ({ code: 'void_not_allowed', message });
  if (original.type === 'void') return notAllowed('A void cannot be voided.');
  if (original.storeId !== voider.storeId) {
    return notAllowed('This transaction can be voided only at the store that made it.');
  }
  if (original.shiftId !== voider.shiftId && voider.role !== 'manager') {
    return notAllowed('Only a manager can void a transaction from another shift.');
  }
  if (original.voidedBy !== null) {
    return { code: 'already_voided', message: 'This transaction is already voided.' };
  }
  const minutes = voider.voidWindowMinutes;
  if (minutes === 0) {
    return { code: 'void_window_passed', message: 'Voids are turned off for this program.' };
  }
  if (voider.now > voidDeadline(original.createdAt, minutes)) {
    return { code: 'void_window_passed', message: `The ${minutes}-minute void window has passed.` };
  }
  return null;
}

/**
 * The one judge of voids. `laterActivityStands` is whether the card has a later transaction
 * that is neither a void nor voided.
 */
export function judgeVoid(
  original: VoidTarget,
  voider: Voider,
  card: CardStanding,
  laterActivityStands: boolean,
): Verdict<CardEffect> {
  const obstacle = voidObstacle(original, voider);
  return obstacle ? deny(obstacle) : judgeReversal(original, card, laterActivityStands);
}

/** The card's side of a void: whether it can give back what the original did to it. */
export function judgeReversal(
  original: VoidTarget,
  card: CardStanding,
  laterActivityStands: boolean,
): Verdict<CardEffect> {
  if (card.state === 'frozen') return deny(CARD_FROZEN);
  const blocked = (message: string): Verdict<never> =>
    deny({ code: 'void_blocked_by_later_activity', message });
  if (original.type === 'sell' && laterActivityStands) {
    return blocked('This card has been used since it was sold. Void the later transactions first.');
  }
  const balanceDelta = 0 - balanceChangeOf({ ...original, voidsType: null });
  const pointsDelta = 0 - original.pointsDelta;
  if (card.balance + balanceDelta < 0) {
    return blocked('Some of this money has been spent. Void the later redemptions first.');
  }
  if (card.points + pointsDelta < 0) {
    return blocked('Some of these points have been spent. Void the later rewards first.');
  }
  const stateAfter = original.type === 'sell' ? 'inactive' : 'active';
  return allow({ stateAfter, balanceDelta, pointsDelta });
}

/** The signed change that a booked transaction made to its card's balance. */
export function balanceChangeOf(
  transaction: Pick<Transaction, 'type' | 'voidsType' | 'amount'>,
): number {
  const { type, voidsType, amount } = transaction;
  if (type !== 'void') return BALANCE_DIRECTION[type] * amount;
  return voidsType ? 0 - BALANCE_DIRECTION[voidsType] * amount : 0;
}
