import { cardObstacle, type CardStanding, type Refusal } from '@giftcards/rules';
import type { Burst } from '../reader/keyStream';
import type { ChangeControl } from '../writes/useChange';
import type { CardAction } from './entry';
import type { OnCard } from './plans';

/** What an action's panel needs of the open card. */
export interface CardWork extends OnCard {
  stillDue: number | null;
  change: ChangeControl;
  onScan: (burst: Burst) => void;
}

export function actionObstacle(card: CardStanding, action: CardAction): Refusal | null {
  return cardObstacle(card, action === 'loyalty' ? 'visit' : action);
}

/** Likeliest first. A card that fits nothing gets Redeem, whose refusal says why. */
export function actionsThatFit(card: CardStanding): CardAction[] {
  const money: CardAction[] = card.balance > 0 ? ['redeem', 'load'] : ['load'];
  const fitting = (['sell', ...money, 'loyalty'] as const).filter(
    (action) => !actionObstacle(card, action),
  );
  return fitting.length > 0 ? fitting : ['redeem'];
}
