import { sql } from 'kysely';
import { counted, type Applying } from './applyEntries';
import { refuseIfAny } from '../operatorError';
import type { ProgramFile } from './programFileSchema';

/** A card that is to join a guest's account, or to leave one. */
export interface CardLink {
  number: string;
  accountId: string | null;
}

/**
 * Adds the new guests, set-wise, since guests come in thousands. It locks no card, and returns the
 * links that would give each listed guest exactly the listed cards.
 */
export async function applyGuests(
  { database, merchantId, changes }: Applying,
  guests: ProgramFile['guests'],
): Promise<CardLink[]> {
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
  const addedCount = Number(added.numAffectedRows);
  if (addedCount > 0) changes.push(`Added ${counted(addedCount, 'guest')}`);

  const moving = await sql<CardLink>`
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
    )
    select number, wanted.id as "accountId" from cards join wanted using (number)
    where merchant_id = ${merchantId} and account_id is distinct from wanted.id`.execute(database);
  return moving.rows;
}

export async function linkCards(
  { database, merchantId, changes }: Applying,
  links: CardLink[],
): Promise<void> {
  const numbers = links.map((link) => link.number);
  const accountIds = links.map((link) => link.accountId);
  await sql`
    update cards set account_id = link.id
    from unnest(${numbers}::text[], ${accountIds}::uuid[]) link (number, id)
    where merchant_id = ${merchantId} and cards.number = link.number`.execute(database);

  const linked = accountIds.filter((id) => id !== null).length;
  const unlinked = links.length - linked;
  if (linked > 0) changes.push(`Linked ${counted(linked, 'guest card')}`);
  if (unlinked > 0) changes.push(`Unlinked ${counted(unlinked, 'guest card')}`);
}
