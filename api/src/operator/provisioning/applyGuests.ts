import { sql, type RawBuilder } from 'kysely';
import type { TaskContext } from '../taskContext';
import { counted, type Applying } from './applyEntries';

/** Some thousands of guests as JSON, in a third of the memory that they take as objects. */
export type GuestBatch = string;

/** Each listed guest beside their stored account, if they have one. */
function listedAndStored(merchantId: string, batch: GuestBatch): RawBuilder<unknown> {
  // `limit` keeps the planner on the index, which it would leave in a table that is still filling.
  return sql`(
    select phone, "cardNumbers", id,
      array(select number from cards
        where merchant_id = ${merchantId} and account_id = id and not link_pinned) as held
    from json_to_recordset(${batch}::text::json) listed (phone text, "cardNumbers" text[] collate "C")
    left join lateral (
      select id from guest_accounts where merchant_id = ${merchantId} and phone = listed.phone limit 1
    ) account on true
  ) guest`;
}

/** Those of the batch who are not stored just as listed, or null. */
export async function changedGuests(
  { database }: TaskContext,
  { merchantId, batch }: { merchantId: string; batch: GuestBatch },
): Promise<GuestBatch | null> {
  const { rows } = await sql<{ changed: GuestBatch | null }>`
    select json_agg(json_build_object('phone', phone, 'cardNumbers', "cardNumbers"))::text as changed
    from ${listedAndStored(merchantId, batch)}
    where id is null or not (held @> "cardNumbers" and held <@ "cardNumbers")`.execute(database);
  return rows[0]?.changed ?? null;
}

/**
 * Adds the new guests. It locks no card, and leaves in `card_links` the changes that would give
 * each listed guest exactly the listed cards.
 */
export async function applyGuests(
  { database, merchantId, changes, onProgress }: Applying,
  batches: GuestBatch[],
): Promise<void> {
  await sql`create temporary table card_links (number text collate "C" primary key, account_id uuid)
    on commit drop`.execute(database);
  let added = 0;
  for (const batch of batches) {
    if (added > 0) onProgress(`Adding guests: ${counted(added, 'guest')}`);
    const inserted = await sql`
      insert into guest_accounts (merchant_id, phone)
      select ${merchantId}, phone from json_to_recordset(${batch}::text::json) listed (phone text)
      on conflict do nothing`.execute(database);
    added += Number(inserted.numAffectedRows);
    // A card that one guest gives up may be listed for another.
    await sql`
      insert into card_links
      select number, (array_agg(account_id order by account_id))[1]
      from ${listedAndStored(merchantId, batch)}, lateral (
        (select unnest("cardNumbers"), id except select unnest(held), id) union all
        (select unnest(held), null::uuid except select unnest("cardNumbers"), null)
      ) link (number, account_id) group by number
      on conflict (number) do update
        set account_id = coalesce(excluded.account_id, card_links.account_id)`.execute(database);
  }
  await sql`analyze card_links`.execute(database);
  if (added > 0) changes.push(`Added ${counted(added, 'guest')}`);
}

/** A link that was made, moved or removed anywhere but in the program file stays as it is. */
export async function linkCards({ database, merchantId, changes }: Applying): Promise<void> {
  const { rows } = await sql<{ verb: string; count: number }>`
    with linked as (
      update cards set account_id = link.account_id from card_links link
      where merchant_id = ${merchantId} and cards.number = link.number and not link_pinned
      returning link.account_id
    )
    select case when account_id is null then 'Unlinked' else 'Linked' end as verb, count(*)
    from linked group by 1 order by 1`.execute(database);
  changes.push(...rows.map(({ verb, count }) => `${verb} ${counted(count, 'guest card')}`));
}
