import { cardObstacle, type CardStanding, type Refusal } from '@giftcards/rules';
import type { DeskAction } from './state';

/** The order never varies with the balance, so habit cannot load a card that it meant to redeem. */
const IN_ORDER = ['sell', 'redeem', 'load', 'loyalty'] as const;

export function actionObstacle(card: CardStanding, action: DeskAction): Refusal | null {
  return cardObstacle(card, action === 'loyalty' ? 'visit' : action);
}

/** A card that fits nothing gets Redeem, whose refusal says why. */
export function usualAction(card: CardStanding): DeskAction {
  return IN_ORDER.find((action) => !actionObstacle(card, action)) ?? 'redeem';
}

/** What fits the card, and the action in hand even if it does not. */
export function actionsOffered(card: CardStanding, inHand: DeskAction): DeskAction[] {
  return IN_ORDER.filter((action) => action === inHand || !actionObstacle(card, action));
}
