// In the server's order, so that the two cannot deadlock: shifts by id, then cards by number.
import { sql } from 'kysely';
import { isCardOf, type KindChange } from './applyCardRanges';
import type { Applying } from './applyEntries';
import type { CardLink } from './applyGuests';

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
  links: CardLink[],
): Promise<void> {
  const changing = [
    sql`number = any(${links.map((link) => link.number)}::text[])`,
    ...kindChanges.map((change) => isCardOf(change.stored)),
  ];
  await sql`
    select count(*) from (
      select from cards where merchant_id = ${merchantId} and (${sql.join(changing, sql` or `)})
      order by number for no key update
    ) locked`.execute(database);
}
