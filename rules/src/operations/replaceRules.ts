import { allow, CARD_NOT_IN_PROGRAM, deny, type Refusal, type Verdict } from '../refusals';
import { unmetDemand } from './cardRules';
import type { CardStanding, EntryDraft, Facts } from './facts';
import { tidyReason } from './voidRules';

type NumberedCard = CardStanding & { number: string };

/** Why this card cannot be replaced; null if it can. */
export function replacedObstacle(card: CardStanding): Refusal | null {
  return unmetDemand(card, { needs: 'active', balance: 0, points: 0 });
}

/** Why `fresh` cannot take the place of `old`; null if it can. */
export function replacementObstacle(old: NumberedCard, fresh: NumberedCard): Refusal | null {
  const taken = (message: string): Refusal => ({
    code: 'card_already_active',
    message: `${message} Use a new card.`,
  });
  if (fresh.number === old.number) return taken('This is the card being replaced.');
  // A loyalty card is issued active.
  const isUnused =
    fresh.kind === 'loyalty' ? !fresh.revision && !fresh.points : fresh.state !== 'active';
  if (!isUnused && fresh.state !== 'frozen') return taken('This card is already in use.');
  if (fresh.accountId && fresh.accountId !== old.accountId) {
    return taken("This card is under another guest's phone number.");
  }
  return unmetDemand(fresh, {
    needs: fresh.kind === 'loyalty' ? 'active' : 'inactive',
    // Even an emptied gift card may yet be refunded to.
    balance: old.kind === 'loyalty' ? 0 : 1,
    points: old.points > 0 ? 1 : 0,
  });
}

/** Two entries: the old card's, then the new card's. */
export function judgeReplace(
  request: { cardNumber: string; newCardNumber: string; reason: string },
  { cards }: Facts,
): Verdict<EntryDraft[]> {
  const { cardNumber, newCardNumber } = request;
  const [old, fresh] = [cards.get(cardNumber), cards.get(newCardNumber)];
  if (!old || !fresh) return deny(CARD_NOT_IN_PROGRAM);
  const obstacle =
    replacedObstacle(old) ??
    replacementObstacle({ ...old, number: cardNumber }, { ...fresh, number: newCardNumber });
  if (obstacle) return deny(obstacle);
  const { balance, points, accountId } = old;
  const both = {
    amount: balance,
    stateAfter: 'active',
    reason: tidyReason(request.reason),
  } as const;
  return allow([
    {
      ...both,
      cardNumber,
      balanceDelta: 0 - balance,
      pointsDelta: 0 - points,
      details: { replacedByLast4: newCardNumber.slice(-4) },
      replacedBy: newCardNumber,
      accountId: null,
    },
    {
      ...both,
      cardNumber: newCardNumber,
      balanceDelta: balance,
      pointsDelta: points,
      details: { replacesLast4: cardNumber.slice(-4) },
      ...(accountId && { accountId }),
    },
  ]);
}
