import { judgeReversal, type BatchReply, type BatchVoid, type CardResult } from '@giftcards/rules';
import type { Database } from '../database/connection';
import { LEDGER_ROW, type LedgerRow } from '../database/ledgerRows';
import { statement } from '../database/statement';
import type { Row } from '../database/tables';
import { requireOwnStore } from './access';
import { toBatch } from './batches';
import type { Caller } from './caller';
import { toOtherShift } from './entries';
import { asId } from './ids';
import { notFound } from './refused';
import { ORIGINAL, type Original } from './voids';

export const readSales = statement<{ merchantId: string; batchId: string }, { sale: Original }>(`
  select ${ORIGINAL} as sale from transactions t
  where t.merchant_id = $merchantId and t.batch_id = $batchId order by t.seq`);

const readBatchVoid = statement<
  { merchantId: string; id: string | null },
  LedgerRow & { body: BatchVoid }
>(`
  select ${LEDGER_ROW}, r.body from transactions t
  join first_results r on r.merchant_id = $merchantId and r.client_ref = t.client_ref
  where t.merchant_id = $merchantId and t.id = $id and t.type = 'void' and r.body is not null`);

export async function findBatch(
  database: Database,
  { merchantId }: Caller,
  id: string,
): Promise<Row<'batches'>> {
  const batch = await database
    .selectFrom('batches')
    .selectAll()
    .where('merchant_id', '=', merchantId)
    .where('id', '=', asId(id))
    .executeTakeFirst();
  if (!batch) throw notFound('batch');
  return batch;
}

/** Gives one item for each sold card, in order, that card's place among all that were sent. */
export function withPositions<Item>(
  ofSoldCards: Item[],
  sent: CardResult[],
): (Item & { position: number })[] {
  const positions = sent.flatMap(({ ok }, index) => (ok ? index + 1 : []));
  return ofSoldCards.map((item, index) => ({ ...item, position: positions[index] as number }));
}

export async function describeBatch(
  database: Database,
  caller: Caller,
  id: string,
): Promise<BatchReply> {
  const batch = await findBatch(database, caller, id);
  await requireOwnStore(database, caller, batch.store_id);
  const rows = await readSales(database, { merchantId: caller.merchantId, batchId: batch.id });
  const sales = rows.map(({ sale }) => ({ id: sale.id, voided: sale.voidedBy !== null }));
  const cardCount = rows.filter(
    ({ sale }) =>
      sale.voidedBy === null && judgeReversal(sale, sale.card, sale.laterActivityStands).ok,
  ).length;
  return {
    ...toBatch(batch, sales.filter((sale) => sale.voided).length),
    sales: withPositions(sales, batch.results),
    voidable: { cardCount, total: cardCount * batch.amount_each },
  };
}

/** A batch's void as first answered, with the fields that version 1.0.0 did not store. */
export async function describeBatchVoid(
  database: Database,
  caller: Caller,
  id: string,
): Promise<BatchVoid> {
  const [row] = await readBatchVoid(database, { merchantId: caller.merchantId, id: asId(id) });
  if (!row) throw notFound("batch's void");
  await requireOwnStore(database, caller, row.store_id);
  const batch = await findBatch(database, caller, row.body.batchId);
  return {
    ...row.body,
    results: withPositions(row.body.results, batch.results),
    fromEarlierShift: row.from_earlier_shift,
    otherShift: toOtherShift(row.other_shift),
  };
}
