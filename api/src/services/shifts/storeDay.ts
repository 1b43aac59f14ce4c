import { totalByPerson, totalShift } from '@giftcards/rules';
import type { PersonTallyRow, StoreDayReply, TallyRow } from '@giftcards/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { requireOwnStore } from '../auth/access';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { shiftsOf, toShift, withTallies } from './shiftReads';
import { PERSON_TALLY } from './tallies';

interface Day {
  merchantId: string;
  date: string;
  timezone: string;
}

/** Servers' clocks may differ, so a shift's entries may be dated this far outside it. */
const SLACK = sql`interval '5 minutes'`;

/** Days before (−) or after (+) this one. Local dates are compared, so its length never matters. */
function daysFrom({ date, timezone }: Day, time: RawBuilder<unknown>): RawBuilder<number> {
  return sql`(((${time}) at time zone ${timezone})::date - ${date}::date)`;
}

/** The part of these shifts that was booked on the day. */
async function tallyParts(
  database: Database,
  day: Day,
  shiftIds: string[],
): Promise<(TallyRow & PersonTallyRow)[]> {
  if (shiftIds.length === 0) return [];
  const { rows } = await sql<{ tally: TallyRow & PersonTallyRow }>`
    select to_jsonb(tally) as tally from (
      select voids_type as "voidsType", ${sql.raw(PERSON_TALLY.columns)} from entries
      where merchant_id = ${day.merchantId} and shift_id = any(${shiftIds}::uuid[])
        and ${daysFrom(day, sql`created_at`)} = 0
      group by voids_type, ${sql.raw(PERSON_TALLY.groups)}
    ) tally`.execute(database);
  return rows.map(({ tally }) => tally);
}

/** A shift inside the day brings its own totals; only one that crosses midnight is summed again. */
export async function describeStoreDay(
  { database, clock }: Context,
  caller: Caller,
  { id: storeId, date }: { id: string; date: string },
): Promise<StoreDayReply> {
  const { merchantId } = caller;
  await requireOwnStore(database, caller, storeId);
  const { timezone } = await database
    .selectFrom('stores')
    .select('timezone')
    .where('merchant_id', '=', merchantId)
    .where('id', '=', storeId)
    .executeTakeFirstOrThrow();
  const day = { merchantId, date, timezone };
  const midnight = sql`(${date}::date::timestamp at time zone ${timezone})`;
  const end = sql`coalesce(closed_at, ${clock()})`;
  const firstBooking = daysFrom(day, sql`opened_at - ${SLACK}`);
  const lastBooking = daysFrom(day, sql`${end} + ${SLACK}`);

  const rows = await shiftsOf(database, merchantId)
    .select([
      sql<boolean>`${firstBooking} = 0 and ${lastBooking} = 0`.as('inside'),
      sql<boolean>`0 between ${daysFrom(day, sql`opened_at`)} and ${daysFrom(day, end)}`.as('ran'),
    ])
    .where('store_id', '=', storeId)
    // Rough bounds, which the index can use.
    .where(sql<boolean>`coalesce(closed_at, 'infinity') > ${midnight} - interval '3 hours'`)
    .where(sql<boolean>`opened_at < ${midnight} + interval '28 hours'`)
    .where(sql<boolean>`0 between ${firstBooking} and ${lastBooking}`)
    .orderBy('opened_at')
    .orderBy('seq')
    .execute();

  const near = await Promise.all(rows.map((row) => withTallies(database, row)));
  const whole = near.filter((shift) => shift.inside);
  const crossing = near.flatMap((shift) => (shift.inside ? [] : shift.id));
  const parts = await tallyParts(database, day, crossing);
  return {
    storeId,
    date,
    totals: totalShift([...parts, ...whole.flatMap((shift) => shift.tallies)]),
    byUser: totalByPerson([...parts, ...whole.flatMap((shift) => shift.person_tallies)]),
    shifts: near.filter((shift) => shift.ran).map(toShift),
  };
}
