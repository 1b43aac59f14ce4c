// What the operator books outside any shift: a balance brought in, and a correction.
import { MAX_AMOUNT, showMoney } from '../money';
import { MAX_POINTS, showPoints } from '../points';
import { allow, CARD_NOT_IN_PROGRAM, deny, frozenRefusal } from '../refusals';
import type { Refusal, Verdict } from '../refusals';
import { amountField, cardNumberField, reasonField, wholeNumber } from '../wire/fields';
import { unmetDemand } from './cardRules';
import type { CardStanding, EntryDraft, Facts, Subjects } from './facts';
import { row } from './row';
import { tidyReason } from './voidRules';

interface Figures {
  cardNumber: string;
  amount: number;
  points: number;
}

/** A freeze stops the counter, and not the operator. */
function kindObstacle(card: CardStanding, { amount, points }: Figures): Refusal | null {
  const demands = { needs: 'active', balance: amount ? 1 : 0, points: points ? 1 : 0 } as const;
  return unmetDemand({ ...card, state: 'active' }, demands);
}

function entryOf({ cardNumber, amount, points }: Figures): EntryDraft {
  const deltas = { balanceDelta: amount, pointsDelta: points };
  return { cardNumber, stateAfter: 'active', amount: Math.abs(amount), ...deltas };
}

/** The program's limits do not apply: the money is already the guest's. */
export function judgeOpening(
  opening: Figures,
  card: CardStanding | undefined,
): Verdict<EntryDraft> {
  if (!card) return deny(CARD_NOT_IN_PROGRAM);
  if (card.revision) {
    return deny({ code: 'card_already_active', message: 'This card has already been used here.' });
  }
  const obstacle = kindObstacle(card, opening);
  return obstacle ? deny(obstacle) : allow(entryOf(opening));
}

function judgeAdjustment(
  change: Figures & { reason: string },
  { cards, terms }: Facts,
): Verdict<EntryDraft[]> {
  const card = cards.get(change.cardNumber);
  if (!card) return deny(CARD_NOT_IN_PROGRAM);
  if (card.replacedByLast4) return deny(frozenRefusal(card));
  const obstacle = kindObstacle(card, change);
  if (obstacle) return deny(obstacle);
  if (card.state === 'inactive' || card.unsold) {
    return deny({ code: 'card_not_active', message: 'This card has not been sold yet.' });
  }
  const money = (cents: number): string => showMoney(cents, terms.currency);
  if (card.balance + change.amount < 0) {
    const message = `This card has only ${money(card.balance)}.`;
    return deny({ code: 'insufficient_balance', message });
  }
  if (card.points + change.points < 0) {
    const message = `This card has only ${showPoints(card.points)}.`;
    return deny({ code: 'insufficient_points', message });
  }
  if (change.amount > 0 && card.balance + change.amount > MAX_AMOUNT) {
    const message = `No card can hold more than ${money(MAX_AMOUNT)}.`;
    return deny({ code: 'max_balance_exceeded', message });
  }
  return allow([{ ...entryOf(change), reason: tidyReason(change.reason) }]);
}

const OUTSIDE_ANY_SHIFT = {
  postedBy: 'operator',
  subjects: ({ cardNumber }: Figures): Subjects => ({ cardNumbers: [cardNumber], originalIds: [] }),
  balance: 1,
  points: 1,
  register: null,
  voiding: 'never',
} as const;

export const OPERATOR_OPERATIONS = {
  opening: row({
    ...OUTSIDE_ANY_SHIFT,
    fields: {
      cardNumber: cardNumberField,
      amount: amountField,
      points: wholeNumber(0, MAX_POINTS),
    },
    judge(request, { cards }) {
      const verdict = judgeOpening(request, cards.get(request.cardNumber));
      return verdict.ok ? allow([verdict.value]) : verdict;
    },
  }),
  adjust: row({
    ...OUTSIDE_ANY_SHIFT,
    fields: {
      cardNumber: cardNumberField,
      amount: wholeNumber(-MAX_AMOUNT, MAX_AMOUNT, ' of cents'),
      points: wholeNumber(-MAX_POINTS, MAX_POINTS),
      reason: reasonField,
    },
    judge: judgeAdjustment,
    signed: true,
  }),
};
