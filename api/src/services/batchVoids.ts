import type { BatchVoid, BatchVoidRequest } from '@giftcards/rules';
import { holdOpenShifts, seeCards } from '../database/locks';
import { statement } from '../database/statement';
import { judgeTill, NO_OPEN_SHIFT } from './access';
import { bookUnderLocks, summarize } from './batches';
import { findBatch, readSales, withPositions } from './batchReads';
import type { Caller } from './caller';
import type { Context } from './context';
import { toOtherShift } from './entries';
import { keepSuccess } from './firstResults';
import { referenceOf } from './ids';
import { orRefuse, Refused } from './refused';
import { planVoid, tidyReason } from './voids';

const readNumbers = statement<{ merchantId: string; batchId: string }, { card_number: string }>(
  'select card_number from transactions where merchant_id = $merchantId and batch_id = $batchId',
);

/** Voids each sale of the batch that the usual rules allow. Results cover the cards it sold. */
export async function voidBatch(
  { database, clock }: Context,
  caller: Caller,
  batchId: string,
  { clientRef, shiftId, reason: typedReason }: BatchVoidRequest,
): Promise<BatchVoid> {
  const { merchantId, userName } = caller;
  const till = orRefuse(judgeTill(caller, shiftId));
  const batch = await findBatch(database, caller, batchId);
  if (batch.store_id !== till.storeId) {
    const message = 'This batch can be voided only at the store that sold it.';
    throw new Refused({ code: 'void_not_allowed', message });
  }
  const reason = tidyReason(typedReason);
  const sold = await readNumbers(database, { merchantId, batchId });
  const numbers = sold.map((sale) => sale.card_number);

  return database.transaction().execute(async (transaction) => {
    const held = await holdOpenShifts(transaction, merchantId, [till.shiftId, batch.shift_id]);
    if (!held.includes(till.shiftId)) throw new Refused(NO_OPEN_SHIFT);
    await seeCards(transaction, merchantId, numbers, { lock: true });
    // Read after the locks, so that it sees every write that they waited for.
    const sales = await readSales(transaction, { merchantId, batchId });
    const now = clock();
    const verdicts = sales.map(({ sale }) => ({
      number: sale.cardNumber,
      verdict: planVoid(sale, { caller, till, clientRef, now }, reason),
    }));
    const bookings = verdicts.flatMap(({ verdict }) => (verdict.ok ? verdict.value : []));
    await bookUnderLocks(transaction, bookings);

    const summary = summarize(verdicts, batch.amount_each);
    const result: BatchVoid = {
      ...summary,
      results: withPositions(summary.results, batch.results),
      batchId,
      reference: referenceOf(batch.id),
      fromEarlierShift: bookings[0]?.entry.from_earlier_shift ?? false,
      otherShift: toOtherShift(bookings[0]?.otherShift ?? null),
      storeId: batch.store_id,
      userName,
      reason,
      createdAt: now.toISOString(),
    };
    return keepSuccess({ database: transaction, clock }, { merchantId, clientRef }, result);
  });
}
