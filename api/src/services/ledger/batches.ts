import { judgeOperation, type EntryDraft, type Facts, type Verdict } from '@giftcards/rules';
import type { Batch, BatchPreview, BatchPreviewRequest, BatchRequest } from '@giftcards/rules';
import type { CardResult, Subjects } from '@giftcards/rules';
import type { Row } from '../../database/tables';
import { judgeShift } from '../actor';
import type { Caller } from '../auth/caller';
import { requireActiveStore } from '../auth/lookupLimit';
import type { Context } from '../context';
import { referenceOf, timeOrderedId } from '../ids';
import { orRefuse, Refused } from '../refused';
import { factsFor, readView } from './facts';
import { postOverseen, type CounterContext } from './oversight';

interface Sorted {
  summary: BatchPreview;
  /** Of the cards that passed. */
  entries: EntryDraft[];
}

export function sortOut(
  verdicts: { cardNumber: string; verdict: Verdict<EntryDraft[]> }[],
  amountEach: number,
): Sorted {
  const results = verdicts.map(({ cardNumber, verdict }): CardResult => ({
    cardLast4: cardNumber.slice(-4),
    ok: verdict.ok,
    ...(!verdict.ok && verdict.refusal),
  }));
  const entries = verdicts.flatMap(({ verdict }) => (verdict.ok ? verdict.value : []));
  const cardCount = entries.length;
  return { summary: { cardCount, total: cardCount * amountEach, results }, entries };
}

/** Fewer cards than were shown make a partial batch, which its receipt explains. More were never agreed to. */
export function refuseIfGrown({ cardCount }: BatchPreview, shown: number | null | undefined): void {
  if (cardCount <= (shown ?? cardCount)) return;
  const message = `This would now take ${cardCount} cards, not ${shown}. Check them and confirm again.`;
  throw new Refused({ code: 'figures_changed', message });
}

function subjectsOf({ cardNumbers }: BatchPreviewRequest): Subjects {
  return { cardNumbers: [...new Set(cardNumbers)], originalIds: [] };
}

function judgeSales(request: BatchPreviewRequest, facts: Facts): Sorted {
  const amount = request.amountEach;
  const verdicts = subjectsOf(request).cardNumbers.map((cardNumber) => ({
    cardNumber,
    verdict: judgeOperation({ type: 'sell', cardNumber, amount }, facts),
  }));
  return sortOut(verdicts, amount);
}

export async function previewBatch(
  { database, clock }: Context,
  caller: Caller,
  request: BatchPreviewRequest,
): Promise<BatchPreview> {
  await requireActiveStore(database, caller);
  const view = await readView(database, caller.merchantId, subjectsOf(request));
  return judgeSales(request, factsFor(caller, view, clock())).summary;
}

export function toBatch(row: Row<'batches'>, voidedCount: number): Batch {
  return {
    id: row.id,
    reference: referenceOf(row.id),
    storeId: row.store_id,
    shiftId: row.shift_id,
    userName: row.user_name,
    approvedByName: row.approved_by_name,
    entry: row.entry_method,
    amountEach: row.amount_each,
    cardCount: row.card_count,
    total: row.card_count * row.amount_each,
    state: row.state,
    voidedCount,
    results: row.results,
    createdAt: row.created_at.toISOString(),
  };
}

/** One operation, over the cards that pass. */
export function sellBatch(
  context: CounterContext,
  caller: Caller,
  request: BatchRequest,
): Promise<Batch> {
  const { clientRef, shiftId, amountEach, entry = null } = request;
  const batchId = timeOrderedId(context.clock());
  return postOverseen<Batch>(context, caller, request, (approver) => ({
    type: 'sell',
    clientRef,
    shiftId,
    batchId,
    entry,
    inTransaction: true,
    subjects: subjectsOf(request),
    judge(facts) {
      const { summary, entries } = judgeSales(request, facts);
      refuseIfGrown(summary, request.cardCount);
      const batch: Row<'batches'> = {
        merchant_id: caller.merchantId,
        id: batchId,
        store_id: orRefuse(judgeShift(caller, shiftId)).storeId,
        shift_id: shiftId,
        user_id: caller.userId,
        user_name: caller.userName,
        approved_by: approver?.userId ?? null,
        approved_by_name: approver?.userName ?? null,
        entry_method: entry,
        amount_each: amountEach,
        card_count: summary.cardCount,
        state: summary.cardCount === summary.results.length ? 'done' : 'partial',
        results: summary.results,
        created_at: facts.now,
      };
      const row = { ...batch, results: JSON.stringify(batch.results) };
      return {
        entries,
        result: toBatch(batch, 0),
        alongside: (transaction) => transaction.insertInto('batches').values(row).execute(),
      };
    },
  }));
}
