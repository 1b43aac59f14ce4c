import { judgeReversal, type BatchReply, type BatchVoid, type CardResult } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Row } from '../../database/tables';
import { requireOwnStore } from '../auth/access';
import type { Caller } from '../auth/caller';
import { asId } from '../ids';
import { notFound } from '../refused';
import { toBatch } from './batches';
import { toTransaction, type Entry } from './entries';
import { readView } from './facts';

interface Key {
  merchantId: string;
  id: string | null;
}

type BatchWithSales = Row<'batches'> & { sales: { id: string; cardNumber: string }[] };

const readBatch = statement<Key, BatchWithSales>(`
  select *, (
    select coalesce(json_agg(json_build_object('id', id, 'cardNumber', card_number) order by line), '[]')
    from entries where merchant_id = $merchantId and batch_id = $id
  ) as sales
  from batches where merchant_id = $merchantId and id = $id`);

const readBatchVoid = statement<Key, Entry & { body: BatchVoid }>(`
  select e.*, r.body from entries e
  join stored_results r on r.merchant_id = $merchantId and r.client_ref = e.client_ref
  where e.merchant_id = $merchantId and e.id = $id and e.type = 'void' and r.body is not null`);

export async function findBatch(
  database: Database,
  { merchantId }: Caller,
  id: string,
): Promise<BatchWithSales | undefined> {
  return (await readBatch(database, { merchantId, id: asId(id) }))[0];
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
  if (!batch) throw notFound('batch');
  await requireOwnStore(database, caller, batch.store_id);
  const originalIds = batch.sales.map((sale) => sale.id);
  const { originals, cards } = await readView(database, caller.merchantId, {
    cardNumbers: [],
    originalIds,
  });
  const sales = originalIds.map((id) => ({ id, voided: originals.get(id)?.voidedBy !== null }));
  const cardCount = [...originals.values()].filter((sale) => {
    const card = cards.get(sale.cardNumber);
    return card && sale.voidedBy === null && judgeReversal(sale, card).ok;
  }).length;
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
  const batch = row && (await findBatch(database, caller, row.body.batchId));
  if (!row || !batch) throw notFound("batch's void");
  await requireOwnStore(database, caller, batch.store_id);
  const { fromEarlierShift, otherShift } = toTransaction(row);
  const results = withPositions(row.body.results, batch.results);
  return { ...row.body, results, fromEarlierShift, otherShift };
}
