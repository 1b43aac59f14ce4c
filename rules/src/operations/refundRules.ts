import { showMoney } from '../money';
import { allow, deny, missing, type Verdict } from '../refusals';
import { denyZero, unmetDemand } from './cardRules';
import type { EntryDraft, Facts, Original } from './facts';
import { tidyReason } from './voidRules';

const notAllowed = (message: string): Verdict<never> =>
  deny({ code: 'refund_not_allowed', message });

/** The most that a refund could put back now, or why there can be none. */
export function judgeRefundable(original: Original, cards: Facts['cards']): Verdict<number> {
  const card = cards.get(original.currentCardNumber);
  if (!card) return deny(missing('transaction'));
  if (original.type !== 'redeem') return notAllowed('Only a redemption can be refunded.');
  if (original.voidedBy) return notAllowed('This redemption was voided.');
  const left = original.amount - original.refunded;
  if (left === 0) return notAllowed('This redemption has been refunded in full.');
  const obstacle = unmetDemand(card, { needs: 'active', balance: 1, points: 0 });
  return obstacle ? deny(obstacle) : allow(left);
}

export function judgeRefund(
  { refundsTxnId, amount, reason }: { refundsTxnId: string; amount: number; reason: string },
  { originals, cards, terms }: Facts,
): Verdict<EntryDraft[]> {
  const original = originals.get(refundsTxnId);
  if (!original) return deny(missing('transaction'));
  const left = judgeRefundable(original, cards);
  if (!left.ok) return left;
  if (amount <= 0) return denyZero(terms);
  if (amount > left.value) {
    return notAllowed(`Only ${showMoney(left.value, terms.currency)} is left to refund.`);
  }
  const effect = { stateAfter: 'active', balanceDelta: amount, pointsDelta: 0 } as const;
  const why = { refundsId: original.id, reason: tidyReason(reason) };
  return allow([{ cardNumber: original.currentCardNumber, amount, ...effect, ...why }]);
}
