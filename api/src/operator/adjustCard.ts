import { judgeOperation, subjectsOf, type Transaction } from '@giftcards/rules';
import { recordEvent } from '../services/events';
import { createPost } from '../services/ledger/post';
import { Busy, orRefuse, Refused } from '../services/refused';
import { operatorOf } from './operatorActor';
import { OperatorError } from './operatorError';
import { neverIssued } from './provisioning/issuedCards';
import type { TaskContext } from './taskContext';

export interface Adjustment {
  cardNumber: string;
  /** Signed, as are the points. */
  amount: number;
  points: number;
  reason: string;
}

export async function adjustCard(
  { database, clock = () => new Date() }: TaskContext,
  adjustment: Adjustment,
): Promise<{ merchantCode: string; currency: string; booked: Transaction }> {
  const { cardNumber, amount, points } = adjustment;
  const merchant = await database
    .selectFrom('cards')
    .innerJoin('merchants', 'merchants.id', 'cards.merchant_id')
    .selectAll('merchants')
    .where('number', '=', cardNumber)
    .executeTakeFirst();
  if (!merchant) throw neverIssued(cardNumber);
  const operator = operatorOf(merchant);
  const request = { type: 'adjust', ...adjustment } as const;
  const details = { cardLast4: cardNumber.slice(-4), amount, points };
  try {
    const booked = await createPost({ database, clock })<Transaction>(operator, {
      type: request.type,
      clientRef: crypto.randomUUID(),
      inTransaction: true,
      subjects: subjectsOf(request),
      judge: (facts) => ({
        entries: orRefuse(judgeOperation(request, facts)),
        alongside: (within) => recordEvent(within, operator, 'card_adjusted', facts.now, details),
      }),
    });
    return { merchantCode: merchant.code, currency: merchant.currency, booked };
  } catch (error) {
    if (!(error instanceof Refused || error instanceof Busy)) throw error;
    throw new OperatorError(`${error.message} Nothing was changed.`);
  }
}
