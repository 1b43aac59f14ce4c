// What a manager sees of the store's tablets, and does to them.
import { scrubNumbers, type Tablet } from '@giftcards/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Row } from '../../database/tables';
import { requireOwnStore } from './access';
import type { Caller } from './caller';
import type { Context } from '../context';
import { recordEvent } from '../events';
import { asId } from '../ids';
import { forbidden, notFound, Refused } from '../refused';
import { isOfStores, namesTaken, storeIdsOf } from './tabletNames';

const byName = new Intl.Collator('en', { numeric: true }).compare;

async function describeTablets(
  { database, clock }: Context,
  merchantId: string,
  which: RawBuilder<boolean>,
): Promise<Tablet[]> {
  const signedIn = sql<Tablet['signedIn']>`(
    select coalesce(json_agg(
      json_build_object('userName', u.display_name, 'locked', s.locked) order by u.display_name), '[]')
    from sessions s join staff u on u.merchant_id = s.merchant_id and u.id = s.user_id
    where s.merchant_id = tablets.merchant_id and s.device_id = tablets.device_id
      and s.ended_because is null and s.expires_at > ${clock()})`;
  const rows = await database
    .selectFrom('tablets')
    .select(['id', 'name', 'last_seen_at as lastSeenAt', signedIn.as('signedIn')])
    .where('merchant_id', '=', merchantId)
    .where(which)
    .execute();
  return rows
    .map((row) => ({ ...row, lastSeenAt: row.lastSeenAt.toISOString() }))
    .sort((one, other) => byName(one.name, other.name));
}

export async function listTablets(
  context: Context,
  caller: Caller,
  storeId: string,
): Promise<Tablet[]> {
  await requireOwnStore(context.database, caller, storeId);
  return describeTablets(context, caller.merchantId, isOfStores([storeId]));
}

/** Refuses unless the tablet is of one of the caller's stores. */
async function requireOwnTablet(
  database: Database,
  caller: Caller,
  id: string,
): Promise<Row<'tablets'> & { storeIds: string[] }> {
  const ownStores = await storeIdsOf(database, caller);
  const tablet = await database
    .selectFrom('tablets')
    .selectAll()
    .select(isOfStores(ownStores).as('isOwn'))
    .where('merchant_id', '=', caller.merchantId)
    .where('id', '=', asId(id))
    .executeTakeFirst();
  if (!tablet) throw notFound('tablet');
  if (!tablet.isOwn) throw new Refused(forbidden(`${tablet.name} is not at one of your stores.`));
  return { ...tablet, storeIds: tablet.store_id ? [tablet.store_id] : ownStores };
}

export async function renameTablet(
  context: Context,
  caller: Caller,
  id: string,
  typed: string,
): Promise<Tablet> {
  const { merchantId } = caller;
  // A reader can type a whole card into the field.
  const name = scrubNumbers(typed.normalize().replace(/\s+/g, ' ').trim());
  await context.database.transaction().execute(async (transaction) => {
    const tablet = await requireOwnTablet(transaction, caller, id);
    const key = { merchantId, deviceId: tablet.device_id };
    if ((await namesTaken(transaction, key, tablet.storeIds))(name)) {
      const message = 'Another tablet of this store has that name. Choose another.';
      throw new Refused({ code: 'invalid_request', message });
    }
    await transaction
      .updateTable('tablets')
      .set({ name })
      .where((where) => where.and({ merchant_id: merchantId, id }))
      .execute();
    const details = { tabletId: id, from: tablet.name, to: name };
    await recordEvent(transaction, caller, 'tablet_renamed', context.clock(), details);
  });
  return (await describeTablets(context, merchantId, sql`id = ${id}`))[0] as Tablet;
}

/** Whoever has the tablet then needs a password. Its open shift stays, for a manager to close. */
export function signTabletOut(
  { database, clock }: Context,
  caller: Caller,
  id: string,
): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    const { merchant_id, device_id, name } = await requireOwnTablet(transaction, caller, id);
    await transaction
      .updateTable('sessions')
      .set({ ended_because: 'tablet_signed_out' })
      .where((where) => where.and({ merchant_id, device_id }))
      .where('ended_because', 'is', null)
      .execute();
    await transaction
      .deleteFrom('known_tablets')
      .where((where) => where.and({ merchant_id, device_id }))
      .execute();
    const details = { tabletId: id, tabletName: name };
    await recordEvent(transaction, caller, 'tablet_signed_out', clock(), details);
  });
}
