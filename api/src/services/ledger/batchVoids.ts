import { judgeOperation, tidyReason } from '@giftcards/rules';
import type { BatchVoid, BatchVoidRequest } from '@giftcards/rules';
import type { Caller } from '../auth/caller';
import { referenceOf } from '../ids';
import { notFound, Refused } from '../refused';
import { refuseIfGrown, sortOut } from './batches';
import { findBatch, withPositions } from './batchReads';
import { postOverseen, type CounterContext } from './oversight';

/** Voids each sale of the batch that the usual rules allow. Results cover the cards it sold. */
export async function voidBatch(
  context: CounterContext,
  caller: Caller,
  batchId: string,
  request: BatchVoidRequest,
): Promise<BatchVoid> {
  const { clientRef, shiftId, reason, cardCount } = request;
  const batch = await findBatch(context.database, caller, batchId);
  return postOverseen<BatchVoid>(context, caller, request, (approver) => ({
    type: 'void',
    clientRef,
    shiftId,
    subjects: { cardNumbers: [], originalIds: batch?.sales.map((sale) => sale.id) ?? [] },
    judge(facts) {
      if (!batch) throw notFound('batch');
      if (batch.store_id !== facts.shift?.storeId) {
        const message = 'This batch can be voided only at the store that sold it.';
        throw new Refused({ code: 'void_not_allowed', message });
      }
      const verdicts = batch.sales.map(({ id, cardNumber }) => ({
        cardNumber,
        verdict: judgeOperation({ type: 'void', voidsTxnId: id, reason }, facts),
      }));
      const { summary, entries } = sortOut(verdicts, batch.amount_each);
      refuseIfGrown(summary, cardCount);
      const result: BatchVoid = {
        ...summary,
        results: withPositions(summary.results, batch.results),
        batchId,
        reference: referenceOf(batchId),
        fromEarlierShift: entries[0]?.details?.fromEarlierShift ?? false,
        otherShift: entries[0]?.details?.otherShift ?? null,
        storeId: batch.store_id,
        userName: caller.userName,
        approvedByName: approver?.userName ?? null,
        reason: tidyReason(reason),
        createdAt: facts.now.toISOString(),
      };
      return { entries, result };
    },
  }));
}
