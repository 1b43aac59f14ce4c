// A tablet is "Till 1" until a manager names it, and no two of one store have the same name.
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { takeTurn } from '../../database/turns';
import type { SessionOwner } from './sessions';

/**
 * SQL for whether the row of `tablets` is of one of the stores. Until its first shift, a tablet is
 * of the stores of those who have signed in on it.
 */
export function isOfStores(storeIds: string[]): RawBuilder<boolean> {
  return sql`(tablets.store_id = any(${storeIds}::uuid[]) or tablets.store_id is null and exists (
    select from sessions s join staff_stores own using (merchant_id, user_id)
    where s.merchant_id = tablets.merchant_id and s.device_id = tablets.device_id
      and own.store_id = any(${storeIds}::uuid[])))`;
}

export async function storeIdsOf(
  database: Database,
  { merchantId, userId }: SessionOwner,
): Promise<string[]> {
  const own = await database
    .selectFrom('staff_stores')
    .select('store_id')
    .where((where) => where.and({ merchant_id: merchantId, user_id: userId }))
    .execute();
  return own.map((row) => row.store_id);
}

/** Gives a test of whether another tablet of the stores has a name. It holds until the commit. */
export async function namesTaken(
  transaction: Database,
  { merchantId, deviceId }: Omit<SessionOwner, 'userId'>,
  storeIds: string[],
): Promise<(name: string) => boolean> {
  await takeTurn(transaction, `tablet names of ${merchantId}`);
  const others = await transaction
    .selectFrom('tablets')
    .select('name')
    .where('merchant_id', '=', merchantId)
    .where('device_id', '<>', deviceId)
    .where(isOfStores(storeIds))
    .execute();
  const names = new Set(others.map(({ name }) => name.toLowerCase()));
  return (name) => names.has(name.toLowerCase());
}

function firstFreeName(isTaken: (name: string) => boolean): string {
  let number = 1;
  while (isTaken(`Till ${number}`)) number++;
  return `Till ${number}`;
}

export function findTablet(
  database: Database,
  { merchantId, deviceId }: Omit<SessionOwner, 'userId'>,
): Promise<{ id: string; name: string; storeId: string | null } | undefined> {
  return database
    .selectFrom('tablets')
    .select(['id', 'name', 'store_id as storeId'])
    .where((where) => where.and({ merchant_id: merchantId, device_id: deviceId }))
    .executeTakeFirst();
}

/** Notes a sign-in on a tablet, and names the tablet if it is new. */
export async function enrolTablet(
  transaction: Database,
  owner: SessionOwner,
  now: Date,
): Promise<void> {
  const { numUpdatedRows } = await transaction
    .updateTable('tablets')
    .set({ last_seen_at: now })
    .where((where) => where.and({ merchant_id: owner.merchantId, device_id: owner.deviceId }))
    .executeTakeFirstOrThrow();
  if (numUpdatedRows > 0) return;
  const isTaken = await namesTaken(transaction, owner, await storeIdsOf(transaction, owner));
  await transaction
    .insertInto('tablets')
    .values({
      merchant_id: owner.merchantId,
      device_id: owner.deviceId,
      name: firstFreeName(isTaken),
      last_seen_at: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
}

/** Makes the tablet the store's, as it opens a shift there. It keeps its name if that is free. */
export async function placeTablet(
  transaction: Database,
  owner: SessionOwner,
  storeId: string,
): Promise<void> {
  const tablet = await findTablet(transaction, owner);
  if (!tablet || tablet.storeId === storeId) return;
  const isTaken = await namesTaken(transaction, owner, [storeId]);
  await transaction
    .updateTable('tablets')
    .set({ store_id: storeId, name: isTaken(tablet.name) ? firstFreeName(isTaken) : undefined })
    .where((where) => where.and({ merchant_id: owner.merchantId, id: tablet.id }))
    .execute();
}

/** SQL for the `column` of the tablet of the row of `shifts`. */
export function ofShiftsTablet(column: 'id' | 'name'): string {
  return `(select ${column} from tablets
    where merchant_id = shifts.merchant_id and device_id = shifts.device_id)`;
}
