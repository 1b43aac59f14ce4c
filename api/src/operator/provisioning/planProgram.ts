import { foldCode } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { refuseIfAny, type Problem } from '../operatorError';
import type { TaskContext } from '../taskContext';
import { checkCardRanges } from './applyCardRanges';
import { formatClashes } from './importedCards';
import type { ProgramSettings } from './programFileChecks';
import { refuseIfCurrencyUsed } from './writeProgram';

/** Stands in for a merchant that is not stored yet, and so finds nothing. */
const NO_MERCHANT = '00000000-0000-0000-0000-000000000000';

export interface ProgramPlan {
  merchantId: string;
  /** Folded codes. */
  storedUsers: string[];
  /** Users who can still sign in although the file does not list them. */
  staffLeftOut: string[];
}

function* unknownStores(
  { stores, staff }: ProgramSettings,
  stored: { code: string }[],
): Generator<Problem> {
  const known = new Set([...stores, ...stored].map(({ code }) => foldCode(code)));
  for (const [at, user] of staff.entries()) {
    for (const [nth, store] of user.stores.entries()) {
      if (known.has(foldCode(store))) continue;
      yield { path: ['staff', at, 'stores', nth], message: `names an unknown store, "${store}"` };
    }
  }
}

/** Tablets know more names than the database does, which works out the days of a report. */
async function unknownZones(
  database: Database,
  { merchant, stores }: ProgramSettings,
): Promise<Problem[]> {
  const problems: Problem[] = [];
  for (const zone of new Set([merchant, ...stores].flatMap(({ timezone }) => timezone ?? []))) {
    await sql`select now() at time zone ${zone}::text`.execute(database).catch((error) => {
      if (error.code !== '22023') throw error;
      const at = stores.findIndex((store) => store.timezone === zone);
      const path = [...(at < 0 ? ['merchant'] : ['stores', at]), 'timezone'];
      problems.push({ path, message: 'is not a time zone that the database knows' });
    });
  }
  return problems;
}

/** Those of the numbers that are not this merchant's cards. */
export async function unknownCards(
  { database }: TaskContext,
  { merchantId, numbers }: { merchantId: string; numbers: string[] },
): Promise<string[]> {
  const { rows } = await sql<{ number: string }>`
    select number from unnest(${numbers}::text[]) listed (number)
    where (select merchant_id from cards where number = listed.number) is distinct from ${merchantId}
  `.execute(database);
  return rows.map((row) => row.number);
}

/**
 * Checks a program against the database before anything is written. Its statements are short and
 * outside any transaction, so sales go on between them. Throws `ProgramRefused`.
 */
export async function planProgram(
  { database }: TaskContext,
  program: ProgramSettings,
): Promise<ProgramPlan> {
  const stored = await database
    .selectFrom('merchants')
    .selectAll()
    .where('code_key', '=', foldCode(program.merchant.code))
    .executeTakeFirst();
  const merchantId = stored?.id ?? NO_MERCHANT;
  if (stored && stored.currency !== program.merchant.currency) {
    await refuseIfCurrencyUsed(database, stored);
  }
  await checkCardRanges({ database, merchantId }, program);
  const stores = database.selectFrom('stores').select('code').where('merchant_id', '=', merchantId);
  refuseIfAny(
    unknownStores(program, await stores.execute()),
    await unknownZones(database, program),
    await formatClashes(database, stored, program.merchant),
  );

  const users = await database
    .selectFrom('staff')
    .select(['code_key', 'user_code', 'disabled'])
    .where('merchant_id', '=', merchantId)
    .orderBy('code_key')
    .execute();
  const listed = new Set(program.staff.map((user) => foldCode(user.userCode)));
  const leftOut = users.filter((user) => !user.disabled && !listed.has(user.code_key));
  return {
    storedUsers: users.map((user) => user.code_key),
    staffLeftOut: leftOut.map((user) => user.user_code),
    merchantId,
  };
}
