import { showMoney, type Transaction } from '@giftcards/rules';
import { DESK_ROUTES } from '../entry/entry';
import { i18n } from '../i18n';
import type { Till } from '../session/till';
import type { Receipt } from '../writes/writeState';
import {
  batchSlip,
  batchVoidSlip,
  movesPoints,
  remainderOf,
  showPointsChange,
  transactionSlip,
} from './receiptSlips';
import type { Slip } from './slip';

const { t } = i18n;

/** What the Receipt screen says of a booking. */
export interface ReceiptFacts {
  slip: Slip;
  /** The one large figure, and what to do with it on the register. */
  figure: string;
  register: string;
  remainder: number;
  /** Where "New transaction" leads. */
  again: string;
}

const REGISTER_STEPS = {
  sell: ['sale', 'refund'],
  load: ['sale', 'refund'],
  redeem: ['tender', 'untender'],
  visit: ['none', 'none'],
  rewardRedeem: ['reward', 'none'],
  void: ['none', 'none'],
} as const;

const AGAIN: Record<Transaction['type'], string> = {
  sell: DESK_ROUTES.sell,
  load: DESK_ROUTES.load,
  redeem: DESK_ROUTES.redeem,
  visit: DESK_ROUTES.loyalty,
  rewardRedeem: DESK_ROUTES.loyalty,
  void: DESK_ROUTES.home,
};

export function receiptFacts(till: Till, booking: Receipt['booking']): ReceiptFacts {
  const money = (cents: number): string => showMoney(cents, till.program.currency);
  if (booking.kind === 'transaction') {
    const { transaction } = booking;
    const { type, voidsType, rewardName } = transaction;
    const step = REGISTER_STEPS[voidsType ?? type][voidsType ? 1 : 0];
    return {
      slip: transactionSlip(till, transaction),
      figure: movesPoints(transaction)
        ? showPointsChange(transaction.pointsDelta)
        : money(transaction.amount),
      register: t(`receipt.register.${step}`, { reward: rewardName }),
      remainder: remainderOf(transaction),
      again: AGAIN[voidsType ?? type],
    };
  }
  const sold = booking.kind === 'batch';
  const { total } = sold ? booking.batch : booking.batchVoid;
  return {
    slip: sold ? batchSlip(till, booking.batch) : batchVoidSlip(till, booking.batchVoid),
    figure: money(total),
    register: t(`receipt.register.${total === 0 ? 'none' : sold ? 'sale' : 'refund'}`),
    remainder: 0,
    again: '/bulk-sell',
  };
}
