import type { BatchVoid, BatchVoidRequest } from '@giftcards/rules';
import { holdOpenShifts, seeCards } from '../database/locks';
import { statement } from '../database/statement';
import { judgeTill, NO_OPEN_SHIFT } from './access';
import { bookUnderLocks, findBatch, summarize } from './batches';
import type { Caller } from './caller';
import type { Context } from './context';
import { keepSuccess } from './firstResults';
import { orRefuse, Refused } from './refused';
import { ORIGINAL, planVoid, tidyReason, type Original } from './voids';

interface BatchKey {
  merchantId: string;
  batchId: string;
}

const OF_BATCH = 'from transactions t where t.merchant_id = $merchantId and t.batch_id = $batchId';
const readNumbers = statement<BatchKey, { card_number: string }>(`select card_number ${OF_BATCH}`);
const readSales = statement<BatchKey, { sale: Original }>(
  `select ${ORIGINAL} as sale ${OF_BATCH} order by t.seq`,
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
  if (batch.storeId !== till.storeId) {
    const message = 'This batch can be voided only at the store that sold it.';
    throw new Refused({ code: 'void_not_allowed', message });
  }
  const reason = tidyReason(typedReason);
  const sold = await readNumbers(database, { merchantId, batchId });
  const numbers = sold.map((sale) => sale.card_number);

  return database.transaction().execute(async (transaction) => {
    const held = await holdOpenShifts(transaction, merchantId, [till.shiftId, batch.shiftId]);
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

    const result: BatchVoid = {
      ...summarize(verdicts, batch.amountEach),
      batchId,
      reference: batch.reference,
      storeId: batch.storeId,
      userName,
      reason,
      createdAt: now.toISOString(),
    };
    return keepSuccess({ database: transaction, clock }, { merchantId, clientRef }, result);
  });
}
