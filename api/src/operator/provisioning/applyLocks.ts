// In the server's order, so that the two cannot deadlock: shifts by id, then cards by number.
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { waitingFor } from '../lockWaits';
import type { OnProgress } from '../taskContext';
import { isCardOf, type KindChange } from './applyCardRanges';
import type { Applying } from './applyEntries';

/** One `apply` or `import` at a time, so that two merchants cannot both take a number. */
export async function holdCardNumbers(
  transaction: Database,
  onProgress: OnProgress,
): Promise<void> {
  const turn = sql`lock table card_ranges in exclusive mode`.execute(transaction);
  await waitingFor(onProgress, 'another apply or import to finish', turn);
}

/** Waits for the merchant's bookings in hand, and holds off any other: each needs an open shift. */
export async function holdOffBookings({ database, merchantId }: Applying): Promise<void> {
  // A new shift refers to its store, so this lock keeps one from opening.
  await sql`select from stores where merchant_id = ${merchantId} for update`.execute(database);
  await sql`
    select from shifts where merchant_id = ${merchantId} and state = 'open'
    order by id for no key update`.execute(database);
}

/** Locks every card that is to change, in one pass. */
export async function lockChangingCards(
  { database, merchantId }: Applying,
  kindChanges: KindChange[],
): Promise<void> {
  const changing = [
    sql`select number from card_links`,
    ...kindChanges.map(({ stored }) => sql`select number from cards where ${isCardOf(stored)}`),
  ];
  await sql`
    select count(*) from (
      select from cards
      where merchant_id = ${merchantId} and number in (${sql.join(changing, sql` union all `)})
      order by number for no key update
    ) locked`.execute(database);
}
