import { COUNTER_TYPES, type HistoryRow } from '@giftcards/rules';
import type { TransactionPageQuery, TransactionPageReply } from '@giftcards/rules';
import type { OperationType } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement, type Statement } from '../../database/statement';
import { requireOwnStore } from '../auth/access';
import type { Caller } from '../auth/caller';
import { asId } from '../ids';
import { ROWS_PER_PAGE, toPage, unknownCursor } from '../paging';
import { invalidField, notFound, Refused } from '../refused';
import { SHOWN_ENTRY, toTransaction, voidOf, type ShownEntry } from './entries';

interface PageKey {
  merchantId: string;
  shiftId: string;
  types: OperationType[];
  before: number;
}

type PageRow = ShownEntry & { whole_batch: HistoryRow['wholeBatch'] | null };

// One index serves the filtered list and the whole one: the newest of each type, then of those.
function pageOf(filter: string, wholeBatch: string): Statement<PageKey, PageRow> {
  return statement(`
    select ${SHOWN_ENTRY}, ${wholeBatch} as whole_batch from (
      select newest.* from unnest($types::text[]) wanted, lateral (
        select * from entries
        where merchant_id = $merchantId and shift_id = $shiftId
          and type = wanted::operation_type and seq < $before ${filter}
        order by seq desc limit ${ROWS_PER_PAGE + 1}
      ) newest order by seq desc limit ${ROWS_PER_PAGE + 1}
    ) e order by e.seq desc`);
}

const readPage = pageOf('', 'null');

// An operation's first line stands for it. Only a batch or a batch's void stores a body.
export const WHOLE_BATCH = `(select json_build_object(
      'id', coalesce(e.batch_id::text, body ->> 'batchId'),
      'cardCount', body -> 'cardCount', 'total', body -> 'total',
      'voidedCount', (select count(${voidOf('sale')}) from entries sale
        where sale.merchant_id = e.merchant_id and sale.batch_id = e.batch_id))
    from stored_results
    where merchant_id = e.merchant_id and client_ref = e.client_ref and body is not null)`;

const readFoldedPage = pageOf('and line = 1', WHOLE_BATCH);

async function storeOfShift(database: Database, caller: Caller, id: string): Promise<string> {
  if (caller.shift?.id === id) return caller.shift.storeId;
  const shift = await database
    .selectFrom('shifts')
    .select('store_id')
    .where('merchant_id', '=', caller.merchantId)
    .where('id', '=', asId(id))
    .executeTakeFirst();
  if (!shift) throw notFound('shift');
  return shift.store_id;
}

async function placeOf(
  database: Database,
  merchantId: string,
  shiftId: string,
  cursor: string,
): Promise<number> {
  const last = await database
    .selectFrom('entries')
    .select(['seq', 'shift_id'])
    .where('merchant_id', '=', merchantId)
    .where('id', '=', asId(cursor))
    .executeTakeFirst();
  if (last?.shift_id !== shiftId) throw unknownCursor();
  return last.seq;
}

export async function listTransactions(
  database: Database,
  caller: Caller,
  { shiftId, type, batches, cursor }: TransactionPageQuery,
): Promise<TransactionPageReply> {
  const { merchantId } = caller;
  if (!shiftId) throw new Refused(invalidField('shiftId', 'or reference must be given'));
  await requireOwnStore(database, caller, await storeOfShift(database, caller, shiftId));
  const before = cursor
    ? await placeOf(database, merchantId, shiftId, cursor)
    : Number.MAX_SAFE_INTEGER;
  const types = type ? [type] : COUNTER_TYPES;
  const read = batches === 'folded' ? readFoldedPage : readPage;
  const rows = await read(database, { merchantId, shiftId, types, before });
  const { page, nextCursor } = toPage(rows);
  const transactions = page.map((row) => ({
    ...toTransaction(row),
    ...(row.whole_batch && { wholeBatch: row.whole_batch }),
  }));
  return { transactions, nextCursor };
}
