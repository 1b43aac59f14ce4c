import { cardObstacle, type CardStanding, type Refusal } from '@giftcards/rules';
import type { Burst } from '../reader/keyStream';
import type { ChangeControl } from '../writes/useChange';
import type { DeskAction } from './entry';
import type { OnCard } from './plans';

/** What an action's panel needs of the open card. */
export interface CardWork extends OnCard {
  stillDue: number | null;
  change: ChangeControl;
  onScan: (burst: Burst) => void;
}

export function actionObstacle(card: CardStanding, action: DeskAction): Refusal | null {
  return cardObstacle(card, action === 'loyalty' ? 'visit' : action);
}

/**
 * The order never varies with the balance, so habit cannot load a card that it meant to redeem.
 * A card that fits nothing gets Redeem, whose refusal says why.
 */
export function actionsThatFit(card: CardStanding): DeskAction[] {
  const fitting = (['sell', 'redeem', 'load', 'loyalty'] as const).filter(
    (action) => !actionObstacle(card, action),
  );
  return fitting.length > 0 ? fitting : ['redeem'];
}
