import { sql } from 'kysely';
import { activationAfter, type Booking } from './bookOne';
import type { Database } from './connection';
import { ENTRY_COLUMNS, SEEN_CARD, type SeenCard } from './ledgerRows';
import { statement } from './statement';
import { talliesPlus, tallyKey } from './tallies';

/** Locks those of the shifts that are open, against a close, and returns their ids. */
export async function holdOpenShifts(
  transaction: Database,
  merchantId: string,
  shiftIds: string[],
): Promise<string[]> {
  const held = await transaction
    .selectFrom('shifts')
    .select('id')
    .where('merchant_id', '=', merchantId)
    .where('id', 'in', shiftIds)
    .where('state', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return held.map((shift) => shift.id);
}

/** The merchant's cards among `numbers`. Locks are taken in number order, so none can cross. */
export async function seeCards(
  database: Database,
  merchantId: string,
  numbers: string[],
  { lock }: { lock: boolean },
): Promise<Map<string, SeenCard>> {
  const { rows } = await sql<{ number: string; card: SeenCard }>`
    select c.number, ${sql.raw(SEEN_CARD)} as card from cards c
    where c.merchant_id = ${merchantId} and c.number = any(${numbers}::text[])
    ${sql.raw(lock ? 'order by c.number for no key update' : '')}`.execute(database);
  return new Map(rows.map(({ number, card }) => [number, card]));
}

const addToTallies = statement<object, never>(`
  update shifts set tallies = ${talliesPlus('$key', '$count', '$amount')}
  where merchant_id = $merchantId and id = $shiftId`);

/**
 * Books entries of one type on one shift, set-wise and in order. The transaction must already
 * hold the shift and have locked the cards before they were judged.
 */
export async function bookMany(transaction: Database, bookings: Booking[]): Promise<void> {
  const first = bookings[0]?.entry;
  if (!first) return;
  const rows = bookings.map(({ entry, card, effect }) => ({
    ...entry,
    balance_after: card.balance + effect.balanceDelta,
    points_after: card.points + effect.pointsDelta,
  }));
  const numbers = rows.map((row) => row.card_number);
  const states = bookings.map(({ effect }) => effect.stateAfter);
  const columns = sql.raw(`${ENTRY_COLUMNS.join(', ')}, balance_after, points_after`);

  await sql`
    with booked as (
      insert into transactions (${columns})
      select ${columns} from json_populate_recordset(null::transactions, ${JSON.stringify(rows)})
      returning card_number, balance_after, points_after, created_at
    )
    update cards set
      state = next.state::card_state,
      balance = balance_after,
      points = points_after,
      revision = revision + 1,
      activated_at = ${sql.raw(activationAfter('next.state', 'created_at'))}
    from booked join unnest(${numbers}::text[], ${states}::text[]) next (card_number, state)
      using (card_number)
    where merchant_id = ${first.merchant_id} and number = card_number
      and number = any(${numbers}::text[])`.execute(transaction);

  await addToTallies(transaction, {
    merchantId: first.merchant_id,
    shiftId: first.shift_id,
    key: tallyKey(first.type, first.voids_type),
    count: rows.length,
    amount: rows.reduce((sum, row) => sum + row.amount, 0),
  });
}
