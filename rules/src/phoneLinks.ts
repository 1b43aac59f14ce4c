import { unmetDemand } from './operations/cardRules';
import type { CardStanding } from './operations/facts';
import type { Refusal } from './refusals';
import type { Role } from './wire/fields';

/** The most cards that one phone number may have when each of them links it. */
export const MOST_CARDS_A_PHONE: Record<Role, number> = { clerk: 10, manager: 100 };

/** Why this card can take no phone number; null if it can. */
export function linkObstacle(card: CardStanding): Refusal | null {
  return unmetDemand(card, { needs: 'active', balance: 0, points: 0 });
}

/** `others` is how many cards the new number has, or null if the link is to be removed. */
export function relinkObstacle(
  card: CardStanding,
  others: number | null,
  role: Role,
): Refusal | null {
  const obstacle = others === null ? null : linkObstacle(card);
  if (obstacle) return obstacle;
  const isFullFor = (who: Role): boolean => (others ?? 0) >= MOST_CARDS_A_PHONE[who];
  const full = `This phone number already has ${others} cards.`;
  if (isFullFor('manager')) return { code: 'too_many_cards', message: full };
  if (role === 'manager' || !(card.accountId || isFullFor('clerk'))) return null;
  const message = card.accountId
    ? "A manager must approve changing or removing a card's phone number."
    : `${full} A manager must approve another.`;
  return { code: 'approval_required', message };
}
