// What Confirm does after the sale: a cash-out, a replacement, a phone link or a refund.
import { judgeChange, linkObstacle, readPhone, replacementObstacle } from '@giftcards/rules';
import { showMoney, showPoints, type CardStanding } from '@giftcards/rules';
import { changes } from '../api/calls';
import { i18n } from '../i18n';
import type { AmountDraft } from './amount';
import { last4Of, refused, withAmount, type OnCard, type OnShift, type Plan } from './plans';

const { t } = i18n;

const needsReason = (): Plan => ({ tone: 'caution', note: t('afterSale.needsReason') });

export function showHoldings({ kind, balance, points }: CardStanding, currency: string): string {
  const money = kind !== 'loyalty' && showMoney(balance, currency);
  return [money, kind !== 'gift' && showPoints(points)].filter(Boolean).join(' · ');
}

export function planCashOut(on: OnCard): Plan {
  const { program, shiftId, cardNumber, card, entry } = on;
  const cashOut = { type: 'cashOut', amount: card.balance } as const;
  const verdict = judgeChange(program, card, cashOut);
  if (!verdict.ok) return refused(verdict.refusal.message);
  return {
    tone: 'good',
    note: t('afterSale.cashOut.leaves', { zero: showMoney(0, program.currency) }),
    offer: {
      label: t('afterSale.cashOut.confirm', { amount: showMoney(card.balance, program.currency) }),
      detail: t('amount.fromCard', last4Of(on)),
      change: changes.transact({ ...cashOut, shiftId, cardNumber, entry }),
    },
  };
}

export function planReplace(
  on: OnCard,
  fresh: CardStanding & { number: string },
  reason: string | null,
): Plan {
  const { program, shiftId, cardNumber, card, entry } = on;
  const obstacle = replacementObstacle({ ...card, number: cardNumber }, fresh);
  if (obstacle) return refused(obstacle.message);
  if (reason === null) return needsReason();
  const newCardNumber = fresh.number;
  return {
    tone: 'good',
    note: t('afterSale.replace.moves', { holdings: showHoldings(card, program.currency) }),
    offer: {
      label: t('afterSale.replace.confirm', last4Of(on)),
      detail: t('afterSale.replace.with', { last4: newCardNumber.slice(-4) }),
      change: changes.transact({
        type: 'replace',
        shiftId,
        cardNumber,
        newCardNumber,
        entry,
        reason,
      }),
    },
  };
}

export function planLink(on: OnCard, digits: string): Plan {
  const obstacle = linkObstacle(on.card);
  if (obstacle) return refused(obstacle.message);
  const phone = readPhone(digits);
  if (!phone) return { tone: 'neutral', note: t('entry.advice.phone') };
  return {
    tone: 'good',
    note: t('afterSale.phone.finds'),
    offer: {
      label: t('afterSale.phone.confirm', { phone: phone.slice(-4) }),
      detail: t('amount.onCard', last4Of(on)),
      change: changes.linkPhone(on.cardNumber, { phone, entry: on.entry }),
    },
  };
}

/** A redeem, as the server last said that it could be refunded. */
export interface Refundable {
  id: string;
  left: number;
  /** Of the card that the money goes to. */
  last4: string;
}

export function planRefund(
  { program, shiftId }: Omit<OnShift, 'entry'>,
  { id, left, last4 }: Refundable,
  draft: AmountDraft,
  reason: string | null,
): Plan {
  const hint = t('afterSale.refund.hint', { amount: showMoney(left, program.currency) });
  return withAmount(draft, hint, (amount) => {
    if (amount === 0) return { tone: 'neutral', note: hint };
    if (amount > left) return refused(hint);
    if (reason === null) return needsReason();
    return {
      tone: 'good',
      note: t('afterSale.refund.goesTo', { last4 }),
      offer: {
        label: t('afterSale.refund.confirm', { amount: showMoney(amount, program.currency) }),
        detail: t('amount.onCard', { last4 }),
        change: changes.transact({ type: 'refund', shiftId, refundsTxnId: id, amount, reason }),
      },
    };
  });
}
