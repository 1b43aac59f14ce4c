import { sql } from 'kysely';
import { counted, type Applying } from './applyEntries';
import { refuseIfAny } from './operatorError';
import type { ProgramFile } from './programFileSchema';

/** Gives each listed guest exactly the listed cards, set-wise, since guests come in thousands. */
export async function applyGuests(
  { database, merchantId, changes }: Applying,
  guests: ProgramFile['guests'],
): Promise<void> {
  const phones = guests.map((guest) => guest.phone);
  const links = guests.flatMap(({ phone, cardNumbers }, at) =>
    cardNumbers.map((number, nth) => ({ phone, number, path: ['guests', at, 'cardNumbers', nth] })),
  );
  const numbers = links.map((link) => link.number);

  const unknown = await sql<{ number: string }>`
    select listed.number from unnest(${numbers}::text[]) as listed (number)
    where not exists (
      select from cards where merchant_id = ${merchantId} and cards.number = listed.number
    )`.execute(database);
  const unknownNumbers = new Set(unknown.rows.map((row) => row.number));
  refuseIfAny(
    links
      .filter((link) => unknownNumbers.has(link.number))
      .map(({ path }) => ({ path, message: "is in none of this merchant's card ranges" })),
  );

  const added = await sql`
    insert into guest_accounts (merchant_id, phone)
    select ${merchantId}, unnest(${phones}::text[]) on conflict do nothing`.execute(database);

  // Cards are locked in the order that batches lock them, so the two cannot deadlock.
  const moved = await sql<{ linked: boolean }>`
    with guest as (
      select id, phone from guest_accounts
      where merchant_id = ${merchantId} and phone in (select unnest(${phones}::text[]))
    ), held as (
      select number from cards
      where merchant_id = ${merchantId} and account_id in (select id from guest)
    ), wanted as (
      select number, guest.id
      from unnest(${numbers}::text[], ${links.map((link) => link.phone)}::text[]) link (number, phone)
      join guest using (phone) full join held using (number)
    ), locked as (
      select cards.number, wanted.id from cards join wanted using (number)
      where merchant_id = ${merchantId} and account_id is distinct from wanted.id
      order by cards.number for no key update of cards
    )
    update cards set account_id = locked.id from locked
    where merchant_id = ${merchantId} and cards.number = locked.number
    returning account_id is not null as linked`.execute(database);
  const linked = moved.rows.filter((row) => row.linked).length;

  for (const [verb, count, noun] of [
    ['Added', Number(added.numAffectedRows), 'guest'],
    ['Linked', linked, 'guest card'],
    ['Unlinked', moved.rows.length - linked, 'guest card'],
  ] as const) {
    if (count > 0) changes.push(`${verb} ${counted(count, noun)}`);
  }
}
