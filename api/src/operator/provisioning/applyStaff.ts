import { foldCode } from '@giftcards/rules';
import { sql } from 'kysely';
import { refuseIfAny } from '../operatorError';
import { applyEntries, type Applying } from './applyEntries';
import type { ProgramFile } from './programFileSchema';

/** `firstHash` is for a new user only: a stored hash may be replaced while `apply` runs. */
export type StaffEntry = ProgramFile['staff'][number] & { firstHash?: string };

/** Makes `storeIds` the user's stores, and says whether they were anything else. */
async function assignStores(
  { database, merchantId }: Applying,
  userId: string,
  storeIds: string[],
): Promise<boolean> {
  const { rows } = await sql`
    with removed as (
      delete from staff_stores
      where merchant_id = ${merchantId} and user_id = ${userId}
        and store_id <> all(${storeIds}::uuid[])
      returning 1
    ), added as (
      insert into staff_stores (merchant_id, user_id, store_id)
      select ${merchantId}, ${userId}, unnest(${storeIds}::uuid[])
      on conflict do nothing returning 1
    )
    select from removed union all select from added`.execute(database);
  return rows.length > 0;
}

/** The passwords of new users have been shown by now, and must not be dropped in silence. */
async function refuseIfAddedMeanwhile(
  { database, merchantId }: Applying,
  staff: StaffEntry[],
): Promise<void> {
  const stored = database
    .selectFrom('staff')
    .select('code_key')
    .where('merchant_id', '=', merchantId);
  const keys = new Set((await stored.execute()).map((user) => user.code_key));
  const message = 'has just been added by another apply. Run this one again';
  refuseIfAny(
    staff.flatMap(({ userCode, firstHash }, at) =>
      firstHash && keys.has(foldCode(userCode)) ? [{ path: ['staff', at], message }] : [],
    ),
  );
}

export async function applyStaff(
  applying: Applying,
  staff: StaffEntry[],
  storeIds: Map<string, string>,
): Promise<void> {
  await refuseIfAddedMeanwhile(applying, staff);
  const rows = staff.map((user) => ({
    user_code: user.userCode,
    code_key: foldCode(user.userCode),
    display_name: user.displayName,
    role: user.role,
    disabled: user.disabled,
    password_hash: user.firstHash,
  }));
  const userIds = await applyEntries(applying, 'staff', rows);

  for (const { userCode, stores, firstHash } of staff) {
    const key = foldCode(userCode);
    const ids = stores.flatMap((store) => storeIds.get(foldCode(store)) ?? []);
    const moved = await assignStores(applying, userIds.get(key) as string, ids);
    if (moved && !firstHash) {
      applying.changes.push(`Changed user ${userCode}: stores → ${stores.join(', ') || 'none'}`);
    }
  }
}
