import { foldCode } from '@giftcards/rules';
import { sql } from 'kysely';
import { hashPassword } from '../services/passwords';
import { applyEntries, type Applying } from './applyEntries';
import { generatePassword } from './generatedPassword';
import { refuseIfAny } from './operatorError';
import type { ProgramFile } from './programFileSchema';

type StaffEntry = ProgramFile['staff'][number];

export interface StaffOutcome {
  /** Shown once; only their hashes are kept. */
  generatedPasswords: { userCode: string; password: string }[];
  /** Users who can still sign in although the file does not list them. */
  staffLeftOut: string[];
}

function refuseUnknownStores(staff: StaffEntry[], storeIds: Map<string, string>): void {
  refuseIfAny(
    staff.flatMap(({ stores }, at) =>
      stores.flatMap((store, nth) =>
        storeIds.has(foldCode(store))
          ? []
          : [{ path: ['staff', at, 'stores', nth], message: `names an unknown store, "${store}"` }],
      ),
    ),
  );
}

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

export async function applyStaff(
  applying: Applying,
  staff: StaffEntry[],
  storeIds: Map<string, string>,
): Promise<StaffOutcome> {
  refuseUnknownStores(staff, storeIds);
  const stored = await applying.database
    .selectFrom('staff')
    .select(['code_key', 'user_code', 'disabled', 'password_hash'])
    .where('merchant_id', '=', applying.merchantId)
    .orderBy('code_key')
    .execute();
  const storedHashes = new Map(stored.map((user) => [user.code_key, user.password_hash]));
  const generatedPasswords: StaffOutcome['generatedPasswords'] = [];

  function firstHash({ userCode, password }: StaffEntry): Promise<string> {
    if (password !== undefined) return hashPassword(password);
    const generated = generatePassword();
    generatedPasswords.push({ userCode, password: generated });
    return hashPassword(generated);
  }

  const rows = await Promise.all(
    staff.map(async (user) => ({
      user_code: user.userCode,
      code_key: foldCode(user.userCode),
      display_name: user.displayName,
      role: user.role,
      disabled: user.disabled,
      password_hash: storedHashes.get(foldCode(user.userCode)) ?? (await firstHash(user)),
    })),
  );
  const userIds = await applyEntries(applying, 'staff', rows);

  for (const { userCode, stores } of staff) {
    const key = foldCode(userCode);
    const ids = stores.flatMap((store) => storeIds.get(foldCode(store)) ?? []);
    const moved = await assignStores(applying, userIds.get(key) as string, ids);
    if (moved && storedHashes.has(key)) {
      applying.changes.push(`Changed user ${userCode}: stores → ${stores.join(', ') || 'none'}`);
    }
  }

  const listed = new Set(rows.map((user) => user.code_key));
  const leftOut = stored.filter((user) => !user.disabled && !listed.has(user.code_key));
  return { generatedPasswords, staffLeftOut: leftOut.map((user) => user.user_code) };
}
