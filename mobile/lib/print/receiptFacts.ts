import { showMoney, type Transaction } from '@giftcards/rules';
import type { Booking } from '../api/calls';
import { i18n } from '../i18n';
import type { Till } from '../session/till';
import { batchSlip, batchVoidSlip, stillSold } from './batchSlips';
import { movesPoints, otherRegister, showPointsChange, transactionSlip } from './receiptSlips';
import type { Slip } from './slip';

const { t } = i18n;

/** What the Receipt screen says of a booking. */
export interface ReceiptFacts {
  slip: Slip;
  /** The one large figure, and what to do with it on the register. */
  figure: string;
  register: string;
  /** How many of a batch's cards it failed on. */
  failures: number;
}

const REGISTER_STEPS = {
  sell: ['sale', 'refund'],
  load: ['sale', 'refund'],
  redeem: ['tender', 'untender'],
  visit: ['none', 'none'],
  rewardRedeem: ['reward', 'none'],
  void: ['none', 'none'],
} as const;

/** A void is corrected on the register that took the original, while its shift is open. */
function onRegister(
  till: Till,
  booked: Pick<Transaction, 'storeId' | 'otherShift'>,
  step: string,
): string {
  const shift = otherRegister(till, booked);
  return shift === null ? step : t('void.onOtherRegister', { step, shift });
}

export function receiptFacts(
  till: Till,
  booking: Exclude<Booking, { kind: 'shift' }>,
): ReceiptFacts {
  const money = (cents: number): string => showMoney(cents, till.program.currency);
  if (booking.kind === 'transaction') {
    const { transaction } = booking;
    const { type, voidsType, rewardName } = transaction;
    const step = REGISTER_STEPS[voidsType ?? type][voidsType ? 1 : 0];
    const register = t(`receipt.register.${step}`, { reward: rewardName });
    return {
      slip: transactionSlip(till, transaction),
      figure: movesPoints(transaction)
        ? showPointsChange(transaction.pointsDelta)
        : money(transaction.amount),
      register: step === 'none' ? register : onRegister(till, transaction, register),
      failures: 0,
    };
  }
  const sold = booking.kind === 'batch';
  const batch = sold ? booking.batch : booking.batchVoid;
  const { total, cardCount, results } = batch;
  const step = total === 0 ? 'none' : sold ? 'sale' : 'refund';
  return {
    slip: sold ? batchSlip(till, booking.batch) : batchVoidSlip(till, booking.batchVoid),
    figure: money(total),
    register: onRegister(till, batch, t(`receipt.register.${step}`)),
    failures: sold ? results.length - cardCount : stillSold(booking.batchVoid).length,
  };
}
