// What guests ask for now and then, behind the open card's More.
import { cardObstacle, linkObstacle, replacedObstacle } from '@giftcards/rules';
import type { CardStanding, Refusal } from '@giftcards/rules';

export type Errand =
  | { kind: 'history' | 'cashOut' | 'phone' }
  /** A card that is presented meanwhile is `fresh`, the one to take the open card's place. */
  | { kind: 'replace'; fresh: string | null; reason: string | null };

export const ERRANDS: Errand[] = [
  { kind: 'history' },
  { kind: 'cashOut' },
  { kind: 'replace', fresh: null, reason: null },
  { kind: 'phone' },
];

export function errandObstacle(card: CardStanding, { kind }: Errand): Refusal | null {
  if (kind === 'cashOut') return cardObstacle(card, kind);
  if (kind === 'replace') return replacedObstacle(card);
  // A frozen card's number can still be removed.
  return kind === 'phone' && !card.accountId ? linkObstacle(card) : null;
}
