import { balanceChangeOf, isOperationType, movesPoints, OPERATIONS } from '@giftcards/rules';
import { maskCard, maskPhone, showMoney, type Transaction } from '@giftcards/rules';
import type { Booked, PhoneLink } from '../api/calls';
import { i18n } from '../i18n';
import type { Workplace } from '../session/workplace';
import { batchSlip, batchVoidSlip, stillSold } from './batchSlips';
import { otherRegister, showPointsOf, transactionSlip } from './receiptSlips';
import type { Slip } from './slip';

const { t } = i18n;

/** What the Receipt screen says of a record. */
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

function registerAdvice(transaction: Transaction, step: RegisterStep): string {
  const { type, voidsType, rewardName, replacedByLast4 } = transaction;
  if (voidsType === 'refund') return t('afterSale.register.voidOfRefund');
  if (voidsType === 'cashOut') return t('afterSale.register.voidOfCashOut');
  return type === 'refund' || type === 'cashOut' || type === 'replace'
    ? t(`afterSale.register.${type}`, { last4: replacedByLast4 })
    : t(`receipt.register.${step}`, { reward: rewardName });
}

export function describeLink({ cardLast4, phoneLast4 }: PhoneLink): string {
  const card = maskCard(cardLast4);
  return phoneLast4
    ? t('afterSale.phone.linked', { card, phone: maskPhone(phoneLast4) })
    : t('afterSale.phone.unlinked', { card });
}

/** A void is corrected on the register that took the original, while its shift is open. */
function onRegister(
  workplace: Workplace,
  booked: Pick<Transaction, 'storeId' | 'otherShift'>,
  step: string,
): string {
  const shift = otherRegister(workplace, booked);
  return shift === null ? step : t('void.onOtherRegister', { step, shift });
}

export function receiptFacts(workplace: Workplace, written: Booked): ReceiptFacts {
  const money = (cents: number): string => showMoney(cents, workplace.program.currency);
  if (written.kind === 'transaction') {
    const { transaction } = written;
    const step = registerStep(transaction);
    const register = registerAdvice(transaction, step);
    return {
      slip: transactionSlip(workplace, transaction),
      figure: movesPoints(transaction) ? showPointsOf(transaction) : money(transaction.amount),
      register: step === 'none' ? register : onRegister(workplace, transaction, register),
      failures: 0,
    };
  }
  const sold = written.kind === 'batch';
  const batch = sold ? written.batch : written.batchVoid;
  const { total, cardCount, results } = batch;
  const step = total === 0 ? 'none' : sold ? 'sale' : 'refund';
  return {
    slip: sold ? batchSlip(workplace, written.batch) : batchVoidSlip(workplace, written.batchVoid),
    figure: money(total),
    register: onRegister(workplace, batch, t(`receipt.register.${step}`)),
    failures: sold ? results.length - cardCount : stillSold(written.batchVoid).length,
  };
}
