import { balanceChangeOf, isOperationType, movesPoints, OPERATIONS } from '@giftcards/rules';
import { showMoney, type Transaction } from '@giftcards/rules';
import type { Booking } from '../api/calls';
import { i18n } from '../i18n';
import type { Till } from '../session/till';
import { batchSlip, batchVoidSlip, stillSold } from './batchSlips';
import { otherRegister, showPointsChange, transactionSlip } from './receiptSlips';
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

type RegisterStep = 'sale' | 'refund' | 'tender' | 'untender' | 'reward' | 'none' | 'unknown';

function registerStep(transaction: Transaction): RegisterStep {
  const { voidsType, rewardName } = transaction;
  const type = voidsType ?? transaction.type;
  if (!isOperationType(type)) return 'unknown';
  const net = OPERATIONS[type].register?.net;
  const addsValue = balanceChangeOf(transaction) > 0;
  if (net === 'netSales') return addsValue ? 'sale' : 'refund';
  if (net === 'netRedeems') return addsValue ? 'untender' : 'tender';
  return rewardName !== null && !voidsType ? 'reward' : 'none';
}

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
    const step = registerStep(transaction);
    const register = t(`receipt.register.${step}`, { reward: transaction.rewardName });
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
