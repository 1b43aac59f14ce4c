import { allow, CARD_NOT_IN_PROGRAM, deny, judgeChange } from '@giftcards/rules';
import type { Batch, BatchPreview, BatchPreviewRequest, BatchRequest } from '@giftcards/rules';
import type { CardResult, Verdict } from '@giftcards/rules';
import { book, type Booking } from '../database/book';
import type { Database } from '../database/connection';
import { holdOpenShifts, seeCards } from '../database/locks';
import type { Row } from '../database/tables';
import { judgeTill, NO_OPEN_SHIFT } from './access';
import type { Caller } from './caller';
import type { Context } from './context';
import { newBooking } from './entries';
import { keepSuccess } from './firstResults';
import { referenceOf, timeOrderedId } from './ids';
import { orRefuse, Refused } from './refused';

export interface CardVerdict<Value> {
  number: string;
  verdict: Verdict<Value>;
}

export function summarize(verdicts: CardVerdict<unknown>[], amountEach: number): BatchPreview {
  const results = verdicts.map(({ number, verdict }): CardResult => ({
    cardLast4: number.slice(-4),
    ok: verdict.ok,
    ...(!verdict.ok && verdict.refusal),
  }));
  const cardCount = results.filter((result) => result.ok).length;
  return { cardCount, total: cardCount * amountEach, results };
}

/** For bookings whose shifts and cards were locked before they were judged, so all must land. */
export async function bookUnderLocks(transaction: Database, bookings: Booking[]): Promise<void> {
  const landed = await book(transaction, bookings, { keepEach: false });
  if (landed.size !== bookings.length) throw new Error('A card changed while it was locked');
}

async function judgeSales(
  database: Database,
  caller: Caller,
  { cardNumbers, amountEach }: BatchPreviewRequest,
  options: { lock: boolean },
): Promise<CardVerdict<Pick<Booking, 'card' | 'effect'>>[]> {
  const numbers = [...new Set(cardNumbers)];
  const cards = await seeCards(database, caller.merchantId, numbers, options);
  return numbers.map((number) => {
    const card = cards.get(number);
    if (!card) return { number, verdict: deny(CARD_NOT_IN_PROGRAM) };
    const sale = judgeChange(caller.terms, card, { type: 'sell', amount: amountEach });
    return { number, verdict: sale.ok ? allow({ card, effect: sale.value }) : sale };
  });
}

export async function previewBatch(
  database: Database,
  caller: Caller,
  request: BatchPreviewRequest,
): Promise<BatchPreview> {
  const verdicts = await judgeSales(database, caller, request, { lock: false });
  return summarize(verdicts, request.amountEach);
}

export function toBatch(row: Row<'batches'>, voidedCount: number): Batch {
  return {
    id: row.id,
    reference: referenceOf(row.id),
    storeId: row.store_id,
    shiftId: row.shift_id,
    userName: row.user_name,
    amountEach: row.amount_each,
    cardCount: row.card_count,
    total: row.card_count * row.amount_each,
    state: row.state,
    voidedCount,
    results: row.results,
    createdAt: row.created_at.toISOString(),
  };
}

export function sellBatch(
  { database, clock }: Context,
  caller: Caller,
  request: BatchRequest,
): Promise<Batch> {
  const { merchantId } = caller;
  const { clientRef, amountEach } = request;
  const till = orRefuse(judgeTill(caller, request.shiftId));

  return database.transaction().execute(async (transaction) => {
    const held = await holdOpenShifts(transaction, merchantId, [till.shiftId]);
    if (held.length === 0) throw new Refused(NO_OPEN_SHIFT);
    const verdicts = await judgeSales(transaction, caller, request, { lock: true });
    const { cardCount, results } = summarize(verdicts, amountEach);
    const now = clock();
    const batch: Row<'batches'> = {
      merchant_id: merchantId,
      id: timeOrderedId(now),
      store_id: till.storeId,
      shift_id: till.shiftId,
      user_id: caller.userId,
      user_name: caller.userName,
      amount_each: amountEach,
      card_count: cardCount,
      state: cardCount === results.length ? 'done' : 'partial',
      results,
      created_at: now,
    };
    const occasion = { caller, till, clientRef, now };
    const sale = { type: 'sell', amount: amountEach, batch_id: batch.id } as const;
    const bookings = verdicts.flatMap(({ number, verdict }) =>
      verdict.ok ? newBooking(occasion, verdict.value, { ...sale, card_number: number }) : [],
    );

    await transaction
      .insertInto('batches')
      .values({ ...batch, results: JSON.stringify(results) })
      .execute();
    await bookUnderLocks(transaction, bookings);
    return keepSuccess(
      { database: transaction, clock },
      { merchantId, clientRef },
      toBatch(batch, 0),
    );
  });
}
