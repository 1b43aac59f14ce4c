import { totalByPerson, totalShift, type Shift, type ShiftPageReply } from '@giftcards/rules';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Row, Tables } from '../../database/tables';
import { shiftIsElsewhere } from '../actor';
import { requireOwnStore } from '../auth/access';
import type { Caller } from '../auth/caller';
import { ofShiftsTablet } from '../auth/tabletNames';
import { asId } from '../ids';
import { ROWS_PER_PAGE, toPage, unknownCursor } from '../paging';
import { notFound, Refused } from '../refused';
import { tallyOpenShift, type Tallies } from './tallies';

type ShiftRow = Row<'shifts'> & { tablet_id: string | null };

export async function withTallies<Own extends ShiftRow>(
  database: Database,
  row: Own,
): Promise<Own & Tallies> {
  const stored = { tallies: row.tallies ?? [], person_tallies: row.person_tallies ?? [] };
  return { ...row, ...(row.state === 'open' ? await tallyOpenShift(database, row) : stored) };
}

export function toShift(row: ShiftRow & Tallies): Shift {
  return {
    id: row.id,
    storeId: row.store_id,
    userId: row.user_id,
    userName: row.user_name,
    deviceId: row.device_id,
    tabletId: row.tablet_id ?? undefined,
    tabletName: row.tablet_name ?? undefined,
    openedAt: row.opened_at.toISOString(),
    closedAt: row.closed_at?.toISOString() ?? null,
    closedByName: row.closed_by_name,
    approvedByName: row.approved_by_name,
    state: row.state,
    posGiftSales: row.pos_gift_sales,
    posGiftRedeems: row.pos_gift_redeems,
    variance: row.variance,
    note: row.note,
    totals: totalShift(row.tallies),
    byUser: totalByPerson(row.person_tallies),
  };
}

const TABLET_ID = sql.raw<string | null>(ofShiftsTablet('id'));
const TABLET_NAME = sql.raw<string | null>(`coalesce(tablet_name, ${ofShiftsTablet('name')})`);

export function shiftsOf(
  database: Database,
  merchantId: string,
): SelectQueryBuilder<Tables, 'shifts', ShiftRow> {
  // The later of two columns with one name is the one that is read.
  return database
    .selectFrom('shifts')
    .selectAll()
    .select([TABLET_ID.as('tablet_id'), TABLET_NAME.as('tablet_name')])
    .where('merchant_id', '=', merchantId);
}

/** Refuses unless the shift is of one of the caller's stores. */
export async function findShift(database: Database, caller: Caller, id: string): Promise<ShiftRow> {
  const row = await shiftsOf(database, caller.merchantId)
    .where('id', '=', asId(id))
    .executeTakeFirst();
  if (!row) throw notFound('shift');
  await requireOwnStore(database, caller, row.store_id);
  return row;
}

export async function describeShift(
  database: Database,
  caller: Caller,
  id: string,
): Promise<Shift> {
  return toShift(await withTallies(database, await findShift(database, caller, id)));
}

export async function describeCurrentShift(
  database: Database,
  caller: Caller,
): Promise<Shift | null> {
  if (!caller.shift) return null;
  if (!caller.shift.userIsOfStore) throw new Refused(shiftIsElsewhere(caller.shift));
  const shift = await describeShift(database, caller, caller.shift.id);
  return shift.state === 'open' ? shift : null;
}

/** Open shifts come first, so one left on a lost tablet is never pages down; then newest first. */
export async function listShifts(
  database: Database,
  caller: Caller,
  { storeId, cursor }: { storeId: string; cursor?: string },
): Promise<ShiftPageReply> {
  await requireOwnStore(database, caller, storeId);
  let query = shiftsOf(database, caller.merchantId)
    .where('store_id', '=', storeId)
    .orderBy('state', 'desc')
    .orderBy('seq', 'desc')
    .limit(ROWS_PER_PAGE + 1);
  if (cursor !== undefined) {
    const last = await shiftsOf(database, caller.merchantId)
      .where('id', '=', asId(cursor))
      .executeTakeFirst();
    if (last?.store_id !== storeId) throw unknownCursor();
    query = query.where(sql<boolean>`(state, seq) < (${last.state}, ${last.seq})`);
  }
  const { page, nextCursor } = toPage(await query.execute());
  const rows = await Promise.all(page.map((row) => withTallies(database, row)));
  return { shifts: rows.map(toShift), nextCursor };
}
