import { CARD_NOT_IN_PROGRAM, judgeChange, type CardChange } from '@giftcards/rules';
import type { Transaction, TransactionRequest } from '@giftcards/rules';
import type { Booking } from '../database/book';
import type { LedgerEntry } from '../database/ledgerRows';
import type { Facts } from './bookingFacts';
import { newBooking, type Occasion } from './entries';
import { asId } from './ids';
import { notFound, orRefuse, Refused } from './refused';

type ChangeRequest = Exclude<TransactionRequest, { type: 'void' }>;

function nameItems(
  items: { productId: string; qty: number }[],
  names: Record<string, string>,
): Transaction['items'] {
  return items.map(({ productId, qty }) => {
    const name = asId(productId) && names[productId];
    if (!name) throw notFound('product');
    return { productId, name, qty };
  });
}

/** The columns that only one type of transaction fills. */
function particulars(request: ChangeRequest, facts: Facts): Partial<LedgerEntry> {
  switch (request.type) {
    case 'redeem':
      return { amount_due: request.amountDue ?? null };
    case 'visit':
      return { items: nameItems(request.items ?? [], facts.productNames ?? {}) };
    case 'rewardRedeem':
      return { reward_id: facts.reward?.id, reward_name: facts.reward?.name };
    default:
      return {};
  }
}

/** Judges a sell, load, redeem, visit or reward. */
export function planChange(request: ChangeRequest, facts: Facts, occasion: Occasion): Booking {
  const { card, reward } = facts;
  if (!card) throw new Refused(CARD_NOT_IN_PROGRAM);
  const change: CardChange =
    request.type === 'rewardRedeem'
      ? { type: request.type, reward, shownCost: request.pointCost }
      : request;
  const effect = orRefuse(judgeChange(occasion.caller.terms, card, change));
  return newBooking(
    occasion,
    { card, effect },
    {
      type: request.type,
      card_number: request.cardNumber,
      amount: request.type === 'rewardRedeem' ? 0 : request.amount,
      ...particulars(request, facts),
    },
  );
}
