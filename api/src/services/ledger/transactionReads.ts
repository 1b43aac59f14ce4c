// One transaction, found by its id or its reference, with what could be done about it here now.
import { judgeOperation, judgeRefundable, readReference } from '@giftcards/rules';
import type { HistoryRow, TransactionPageReply, TransactionReply } from '@giftcards/rules';
import { statement } from '../../database/statement';
import { judgeShift } from '../actor';
import { requireOwnStore } from '../auth/access';
import type { Caller } from '../auth/caller';
import { countLookup } from '../auth/lookupLimit';
import type { Context } from '../context';
import { asId } from '../ids';
import { ROWS_PER_PAGE } from '../paging';
import { invalidField, notFound, Refused } from '../refused';
import { ACTIVITY, toActivity, type PlacedEntry } from './activity';
import { SHOWN_ENTRY, toTransaction, type ShownEntry } from './entries';
import { factsFor, readView } from './facts';
import { WHOLE_BATCH } from './history';

const readOne = statement<{ merchantId: string; id: string | null }, ShownEntry>(
  `select ${SHOWN_ENTRY} from entries e where e.merchant_id = $merchantId and e.id = $id`,
);

const OWN = 'merchant_id = $merchantId';
const HAS_REFERENCE = 'right(id::text, 8) = $reference';

/** An id's first two bytes count periods of 50 days. Its third is the first of its reference. */
const period = (end: 'asc' | 'desc'): string =>
  `(select ('x' || left(id::text, 4))::bit(16)::int from entries where ${OWN} order by id ${end} limit 1)`;
const bound = (filler: string): string =>
  `rpad(lpad(to_hex(period), 4, '0') || left($reference, 2), 32, '${filler}')::uuid`;

const readByReference = statement<
  { merchantId: string; reference: string },
  PlacedEntry & { whole_batch: HistoryRow['wholeBatch'] | null }
>(`
  select ${ACTIVITY}, case when is_batch then ${WHOLE_BATCH} end as whole_batch from (
    select id, false as is_batch from generate_series(${period('asc')}, ${period('desc')}) period,
      lateral (select id from entries
        where ${OWN} and id between ${bound('0')} and ${bound('f')} and ${HAS_REFERENCE} offset 0) recent
    union select id, false from entries
      where ${OWN} and ${HAS_REFERENCE} and substr(id::text, 5, 2) <> substr(id::text, 29, 2)
    union select (select id from entries where ${OWN} and batch_id = batches.id and line = 1), true
      from batches where ${OWN} and ${HAS_REFERENCE}
  ) found, lateral (select * from entries where ${OWN} and id = found.id limit 1) e
  order by e.seq desc limit ${ROWS_PER_PAGE}`);

type Prospects = Pick<
  TransactionReply,
  'voidRefusal' | 'refundable' | 'refundRefusal' | 'refundCardLast4'
>;

async function prospectsOf(
  { database, clock }: Context,
  caller: Caller,
  id: string,
): Promise<Prospects> {
  const view = await readView(database, caller.merchantId, { cardNumbers: [], originalIds: [id] });
  const onShift = judgeShift(caller, caller.shift?.id);
  // Whatever a manager could do, a clerk can with an approval.
  const facts = factsFor({ ...caller, role: 'manager' }, view, clock());
  const voiding = onShift.ok
    ? judgeOperation({ type: 'void', voidsTxnId: id, reason: '' }, facts)
    : onShift;
  const voidRefusal = voiding.ok ? null : voiding.refusal;
  const original = view.originals.get(id);
  if (original?.type !== 'redeem' || original.voidedBy) return { voidRefusal };
  const refunding = onShift.ok ? judgeRefundable(original, view.cards) : onShift;
  return {
    voidRefusal,
    refundable: original.amount - original.refunded,
    refundRefusal: refunding.ok ? null : refunding.refusal,
    refundCardLast4: original.currentCardNumber.slice(-4),
  };
}

export async function describeTransaction(
  context: Context,
  caller: Caller,
  id: string,
): Promise<TransactionReply> {
  const [row] = await readOne(context.database, { merchantId: caller.merchantId, id: asId(id) });
  if (!row) throw notFound('transaction');
  if (row.store_id) await requireOwnStore(context.database, caller, row.store_id);
  return { ...toTransaction(row), ...(await prospectsOf(context, caller, id)) };
}

/** At any of the merchant's stores. A reference is short, so two transactions can share one. */
export async function findByReference(
  context: Context,
  caller: Caller,
  typed: string,
): Promise<TransactionPageReply> {
  const reference = readReference(typed)?.toLowerCase();
  if (!reference) {
    throw new Refused(invalidField('reference', 'must be the 8 letters and digits on a receipt'));
  }
  await countLookup(context, caller, reference);
  const rows = await readByReference(context.database, {
    merchantId: caller.merchantId,
    reference,
  });
  const transactions = rows.map(async (row) => ({
    ...toActivity(caller, row),
    ...(await prospectsOf(context, caller, row.id)),
    ...(row.whole_batch && { wholeBatch: row.whole_batch }),
  }));
  return { transactions: await Promise.all(transactions), nextCursor: null };
}
