import { transactionTypeSchema, type TransactionType } from '@giftcards/rules';
import type { TransactionPageReply, TransactionReply } from '@giftcards/rules';
import type { Database } from '../database/connection';
import { LEDGER_ROW, type LedgerRow } from '../database/ledgerRows';
import { statement } from '../database/statement';
import { judgeTill, requireOwnStore } from './access';
import type { Caller } from './caller';
import type { Context } from './context';
import { toTransaction } from './entries';
import { asId } from './ids';
import { ROWS_PER_PAGE, toPage, unknownCursor } from './paging';
import { notFound } from './refused';
import { describeShift } from './shiftReads';
import { judgeVoidOf, ORIGINAL, type Original } from './voids';

// One index serves the filtered list and the whole one: the newest of each type, then of those.
const readPage = statement<
  { merchantId: string; shiftId: string; types: TransactionType[]; before: number },
  LedgerRow
>(`
  select ${LEDGER_ROW} from (
    select newest.* from unnest($types::text[]) wanted, lateral (
      select * from transactions
      where merchant_id = $merchantId and shift_id = $shiftId
        and type = wanted::transaction_type and seq < $before
      order by seq desc limit ${ROWS_PER_PAGE + 1}
    ) newest order by seq desc limit ${ROWS_PER_PAGE + 1}
  ) t order by t.seq desc`);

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
  { shiftId, type, cursor }: { shiftId: string; type?: TransactionType; cursor?: string },
): Promise<TransactionPageReply> {
  const { merchantId, till } = caller;
  if (till?.shiftId === shiftId) await requireOwnStore(database, caller, till.storeId);
  else await describeShift(database, caller, shiftId);
  const before = cursor
    ? await placeOf(database, merchantId, shiftId, cursor)
    : Number.MAX_SAFE_INTEGER;
  const types = type ? [type] : transactionTypeSchema.options;
  const rows = await readPage(database, { merchantId, shiftId, types, before });
  const { page, nextCursor } = toPage(rows);
  return { transactions: page.map((row) => toTransaction(row, row.voided_by)), nextCursor };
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
  return { ...toTransaction(row, row.voided_by), voidRefusal: verdict.ok ? null : verdict.refusal };
}
