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

  const linked = await sql`
    update cards set account_id = guest.id
    from unnest(${numbers}::text[], ${links.map((link) => link.phone)}::text[]) as link (number, phone)
    join guest_accounts guest on guest.merchant_id = ${merchantId} and guest.phone = link.phone
    where cards.merchant_id = ${merchantId} and cards.number = link.number
      and cards.account_id is distinct from guest.id`.execute(database);

  const unlinked = await sql`
    update cards set account_id = null
    where merchant_id = ${merchantId} and number in (
      select held.number from unnest(${phones}::text[]) as listed (phone)
      join guest_accounts guest on guest.merchant_id = ${merchantId} and guest.phone = listed.phone
      join cards held on held.merchant_id = ${merchantId} and held.account_id = guest.id
      except select unnest(${numbers}::text[])
    )`.execute(database);

  for (const [verb, { numAffectedRows }, noun] of [
    ['Added', added, 'guest'],
    ['Linked', linked, 'guest card'],
    ['Unlinked', unlinked, 'guest card'],
  ] as const) {
    if (numAffectedRows) changes.push(`${verb} ${counted(Number(numAffectedRows), noun)}`);
  }
}
