import { foldCode } from '@giftcards/rules';
import { sql } from 'kysely';
import { hashPassword } from '../../services/auth/passwords';
import { applyEntries, type Applying } from './applyEntries';
import { generatePassword } from './generatedPassword';
import { refuseIfAny } from '../operatorError';
import type { ProgramFile } from './programFileSchema';

type StaffEntry = ProgramFile['staff'][number];

export interface StaffOutcome {
  /** Shown once; only their hashes are kept. */
  generatedPasswords: { userCode: string; password: string }[];
  /** Users who can still sign in although the file does not list them. */
  staffLeftOut: string[];
}

export interface StaffPlan extends StaffOutcome {
  /** For new users only, by folded code: a stored hash may be replaced while `apply` runs. */
  firstHashes: Map<string, string>;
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

/** Does the slow hashing, and locks nothing. */
export async function planStaff(
  { database, merchantId }: Applying,
  staff: StaffEntry[],
): Promise<StaffPlan> {
  const stored = await database
    .selectFrom('staff')
    .select(['code_key', 'user_code', 'disabled'])
    .where('merchant_id', '=', merchantId)
    .orderBy('code_key')
    .execute();
  const generatedPasswords: StaffOutcome['generatedPasswords'] = [];

  function firstHash({ userCode, password }: StaffEntry): Promise<string> {
    if (password !== undefined) return hashPassword(password);
    const generated = generatePassword();
    generatedPasswords.push({ userCode, password: generated });
    return hashPassword(generated);
  }

  const known = new Set(stored.map((user) => user.code_key));
  const hashing = staff
    .filter((user) => !known.has(foldCode(user.userCode)))
    .map(async (user) => [foldCode(user.userCode), await firstHash(user)] as const);
  const firstHashes = new Map(await Promise.all(hashing));

  const listed = new Set(staff.map((user) => foldCode(user.userCode)));
  const leftOut = stored.filter((user) => !user.disabled && !listed.has(user.code_key));
  return { firstHashes, generatedPasswords, staffLeftOut: leftOut.map((user) => user.user_code) };
}

export async function applyStaff(
  applying: Applying,
  staff: StaffEntry[],
  firstHashes: StaffPlan['firstHashes'],
  storeIds: Map<string, string>,
): Promise<void> {
  refuseUnknownStores(staff, storeIds);
  const rows = staff.map((user) => ({
    user_code: user.userCode,
    code_key: foldCode(user.userCode),
    display_name: user.displayName,
    role: user.role,
    disabled: user.disabled,
    password_hash: firstHashes.get(foldCode(user.userCode)),
  }));
  const userIds = await applyEntries(applying, 'staff', rows);

  for (const { userCode, stores } of staff) {
    const key = foldCode(userCode);
    const ids = stores.flatMap((store) => storeIds.get(foldCode(store)) ?? []);
    const moved = await assignStores(applying, userIds.get(key) as string, ids);
    if (moved && !firstHashes.has(key)) {
      applying.changes.push(`Changed user ${userCode}: stores → ${stores.join(', ') || 'none'}`);
    }
  }
}
