import type { CardEffect, Transaction } from '@giftcards/rules';
import type { Booking } from '../database/book';
import type { LedgerEntry, LedgerRow, SeenCard, ShiftOpening } from '../database/ledgerRows';
import type { Caller, Till } from './caller';
import { referenceOf, timeOrderedId } from './ids';

/** Who books, on which till, for which request and when. */
export interface Occasion {
  caller: Caller;
  till: Till;
  clientRef: string;
  now: Date;
}

type Essentials = Pick<LedgerEntry, 'type' | 'card_number' | 'amount'>;

export function newBooking(
  { caller, till, clientRef, now }: Occasion,
  { card, effect }: { card: SeenCard; effect: CardEffect },
  details: Essentials & Partial<LedgerEntry>,
): Booking {
  const entry: LedgerEntry = {
    merchant_id: caller.merchantId,
    id: timeOrderedId(now),
    store_id: till.storeId,
    shift_id: till.shiftId,
    user_id: caller.userId,
    user_name: caller.userName,
    device_id: caller.deviceId,
    client_ref: clientRef.toLowerCase(),
    created_at: now,
    points_delta: effect.pointsDelta,
    balance_after: card.balance + effect.balanceDelta,
    points_after: card.points + effect.pointsDelta,
    amount_due: null,
    batch_id: null,
    voids_txn_id: null,
    voids_type: null,
    from_earlier_shift: false,
    reason: null,
    reward_id: null,
    reward_name: null,
    items: null,
    ...details,
  };
  return { entry, card, effect, tillShiftId: till.shiftId, otherShift: null };
}

const inUtc = (time: string): string => new Date(time).toISOString();

export function toOtherShift(shift: ShiftOpening | null): Transaction['otherShift'] {
  return shift && { userName: shift.userName, openedAt: inUtc(shift.openedAt) };
}

export function toTransaction(row: LedgerRow): Transaction {
  const { voided } = row;
  return {
    id: row.id,
    reference: referenceOf(row.id),
    merchantId: row.merchant_id,
    storeId: row.store_id,
    shiftId: row.shift_id,
    userId: row.user_id,
    userName: row.user_name,
    deviceId: row.device_id,
    type: row.type,
    cardLast4: row.card_number.slice(-4),
    amount: row.amount,
    amountDue: row.amount_due,
    pointsDelta: row.points_delta,
    balanceAfter: row.balance_after,
    pointsAfter: row.points_after,
    batchId: row.batch_id,
    voidsTxnId: row.voids_txn_id,
    voidsType: row.voids_type,
    fromEarlierShift: row.from_earlier_shift,
    voidsReference: row.voids_txn_id && referenceOf(row.voids_txn_id),
    otherShift: toOtherShift(row.other_shift),
    voidedBy: voided?.id ?? null,
    voided: voided && {
      reference: referenceOf(voided.id),
      userName: voided.userName,
      reason: voided.reason,
      createdAt: inUtc(voided.createdAt),
    },
    reason: row.reason,
    rewardName: row.reward_name,
    items: row.items ?? [],
    createdAt: row.created_at.toISOString(),
    clientRef: row.client_ref,
  };
}
