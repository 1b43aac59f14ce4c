import { totalShift, type Shift, type ShiftPageReply } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import type { Row } from '../database/tables';
import { tallyRows } from '../database/tallies';
import { requireOwnStore, shiftIsElsewhere } from './access';
import type { Caller } from './caller';
import { asId } from './ids';
import { ROWS_PER_PAGE, toPage, unknownCursor } from './paging';
import { notFound, Refused } from './refused';

export function toShift(row: Row<'shifts'>): Shift {
  return {
    id: row.id,
    storeId: row.store_id,
    userId: row.user_id,
    userName: row.user_name,
    deviceId: row.device_id,
    openedAt: row.opened_at.toISOString(),
    closedAt: row.closed_at?.toISOString() ?? null,
    closedByName: row.closed_by_name,
    state: row.state,
    posGiftSales: row.pos_gift_sales,
    posGiftRedeems: row.pos_gift_redeems,
    variance: row.variance,
    totals: totalShift(tallyRows(row.tallies)),
  };
}

function findShift(
  database: Database,
  merchantId: string,
  id: string,
  lock = false,
): Promise<Row<'shifts'> | undefined> {
  return database
    .selectFrom('shifts')
    .selectAll()
    .where('merchant_id', '=', merchantId)
    .where('id', '=', asId(id))
    .$if(lock, (query) => query.forNoKeyUpdate())
    .executeTakeFirst();
}

/** Refuses unless the shift is of one of the caller's stores. */
export async function describeShift(
  database: Database,
  caller: Caller,
  id: string,
  { lock = false } = {},
): Promise<Shift> {
  const row = await findShift(database, caller.merchantId, id, lock);
  if (!row) throw notFound('shift');
  await requireOwnStore(database, caller, row.store_id);
  return toShift(row);
}

export async function describeCurrentShift(
  database: Database,
  caller: Caller,
): Promise<Shift | null> {
  if (!caller.till) return null;
  if (!caller.till.callerIsOfStore) throw new Refused(shiftIsElsewhere(caller.till));
  const shift = await describeShift(database, caller, caller.till.shiftId);
  return shift.state === 'open' ? shift : null;
}

/** Open shifts come first, so one left on a lost tablet is never pages down; then newest first. */
export async function listShifts(
  database: Database,
  caller: Caller,
  { storeId, cursor }: { storeId: string; cursor?: string },
): Promise<ShiftPageReply> {
  await requireOwnStore(database, caller, storeId);
  let query = database
    .selectFrom('shifts')
    .selectAll()
    .where('merchant_id', '=', caller.merchantId)
    .where('store_id', '=', storeId)
    .orderBy('state', 'desc')
    .orderBy('seq', 'desc')
    .limit(ROWS_PER_PAGE + 1);
  if (cursor !== undefined) {
    const last = await findShift(database, caller.merchantId, cursor);
    if (last?.store_id !== storeId) throw unknownCursor();
    query = query.where(sql<boolean>`(state, seq) < (${last.state}, ${last.seq})`);
  }
  const { page, nextCursor } = toPage(await query.execute());
  return { shifts: page.map(toShift), nextCursor };
}
