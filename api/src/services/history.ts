import { transactionTypeSchema, type TransactionType } from '@giftcards/rules';
import type {
  HistoryRow,
  TransactionPageQuery,
  TransactionPageReply,
  TransactionReply,
} from '@giftcards/rules';
import type { Database } from '../database/connection';
import { LEDGER_ROW, voidOf, type LedgerRow } from '../database/ledgerRows';
import { statement, type Statement } from '../database/statement';
import { judgeTill, requireOwnStore } from './access';
import type { Caller } from './caller';
import type { Context } from './context';
import { toTransaction } from './entries';
import { asId } from './ids';
import { ROWS_PER_PAGE, toPage, unknownCursor } from './paging';
import { notFound } from './refused';
import { describeShift } from './shiftReads';
import { judgeVoidOf, ORIGINAL, type Original } from './voids';

interface PageKey {
  merchantId: string;
  shiftId: string;
  types: TransactionType[];
  before: number;
}

type PageRow = LedgerRow & { whole_batch: HistoryRow['wholeBatch'] | null };

const OF_TYPE = `from transactions where merchant_id = $merchantId and shift_id = $shiftId
  and type = wanted::transaction_type and seq < $before`;

// One index serves the filtered list and the whole one: the newest of each type, then of those.
function pageOf(rows: string, wholeBatch: string): Statement<PageKey, PageRow> {
  return statement(`
    select ${LEDGER_ROW}, ${wholeBatch} as whole_batch from (
      select newest.* from unnest($types::text[]) wanted,
        lateral (${rows} order by seq desc limit ${ROWS_PER_PAGE + 1}) newest
      order by seq desc limit ${ROWS_PER_PAGE + 1}
    ) t order by t.seq desc`);
}

const readPage = pageOf(`select * ${OF_TYPE}`, 'null');

// One request's rows lie together in their shift, and the oldest stands for them all. Only a batch
// or a batch's void keeps its result as a body.
const readFoldedPage = pageOf(
  `select * from (select *, lead(client_ref) over (order by seq desc) as older ${OF_TYPE}) each_row
    where older is distinct from client_ref`,
  `(select json_build_object(
      'id', coalesce(t.batch_id::text, body ->> 'batchId'),
      'cardCount', body -> 'cardCount', 'total', body -> 'total',
      'voidedCount', (select count(${voidOf('sale')}) from transactions sale
        where sale.merchant_id = t.merchant_id and sale.batch_id = t.batch_id))
    from first_results
    where merchant_id = t.merchant_id and client_ref = t.client_ref and body is not null)`,
);

const readOne = statement<
  { merchantId: string; id: string | null },
  LedgerRow & { original: Original }
>(`
  select ${LEDGER_ROW}, ${ORIGINAL} as original from transactions t
  where t.merchant_id = $merchantId and t.id = $id`);

async function placeOf(
  database: Database,
  merchantId: string,
  shiftId: string,
  cursor: string,
): Promise<number> {
  const last = await database
    .selectFrom('transactions')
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
  const { merchantId, till } = caller;
  if (till?.shiftId === shiftId) await requireOwnStore(database, caller, till.storeId);
  else await describeShift(database, caller, shiftId);
  const before = cursor
    ? await placeOf(database, merchantId, shiftId, cursor)
    : Number.MAX_SAFE_INTEGER;
  const types = type ? [type] : transactionTypeSchema.options;
  const read = batches === 'folded' ? readFoldedPage : readPage;
  const rows = await read(database, { merchantId, shiftId, types, before });
  const { page, nextCursor } = toPage(rows);
  const transactions = page.map((row) => ({
    ...toTransaction(row),
    ...(row.whole_batch && { wholeBatch: row.whole_batch }),
  }));
  return { transactions, nextCursor };
}

export async function describeTransaction(
  { database, clock }: Context,
  caller: Caller,
  id: string,
): Promise<TransactionReply> {
  const [row] = await readOne(database, { merchantId: caller.merchantId, id: asId(id) });
  if (!row) throw notFound('transaction');
  await requireOwnStore(database, caller, row.store_id);
  const till = judgeTill(caller, caller.till?.shiftId);
  const verdict = till.ok
    ? judgeVoidOf(row.original, { caller, till: till.value, now: clock() })
    : till;
  return { ...toTransaction(row), voidRefusal: verdict.ok ? null : verdict.refusal };
}
