import { foldCode } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { applyCardRanges } from './applyCardRanges';
import { applyEntries, differences, type Applying } from './applyEntries';
import { applyGuests } from './applyGuests';
import { applyStaff, type StaffOutcome } from './applyStaff';
import { ProgramRefused } from './operatorError';
import { checkProgram } from './programFileChecks';
import type { ProgramFile } from './programFileSchema';

export interface AppliedProgram extends StaffOutcome {
  merchantId: string;
  merchantCode: string;
  changes: string[];
}

async function hasLedger(database: Database, merchantId: string): Promise<boolean> {
  const first = database
    .selectFrom('transactions')
    .select('id')
    .where('merchant_id', '=', merchantId)
    .limit(1);
  return (await first.executeTakeFirst()) !== undefined;
}

async function applyMerchant(
  database: Database,
  merchant: ProgramFile['merchant'],
  changes: string[],
): Promise<string> {
  const wanted = {
    code: merchant.code,
    code_key: foldCode(merchant.code),
    name: merchant.name,
    status: merchant.status,
    currency: merchant.currency,
    min_load: merchant.minLoad,
    max_load: merchant.maxLoad,
    max_balance: merchant.maxBalance,
    void_window_minutes: merchant.voidWindowMinutes,
    points_per_dollar: merchant.pointsPerDollar,
    card_prefixes: merchant.cardPrefixes,
  };
  const stored = await database
    .selectFrom('merchants')
    .selectAll()
    .where('code_key', '=', wanted.code_key)
    .executeTakeFirst();
  if (!stored) {
    const adding = database.insertInto('merchants').values(wanted).returning('id');
    changes.push(`Added merchant ${merchant.code}`);
    return (await adding.executeTakeFirstOrThrow()).id;
  }
  if (stored.currency !== wanted.currency && (await hasLedger(database, stored.id))) {
    const message = `cannot change from ${stored.currency}: cards have held money or points`;
    throw new ProgramRefused([{ path: ['merchant', 'currency'], message }]);
  }
  const changed = differences(stored, wanted);
  if (changed) {
    await database.updateTable('merchants').set(wanted).where('id', '=', stored.id).execute();
    changes.push(`Changed merchant ${merchant.code}: ${changed}`);
  }
  return stored.id;
}

/**
 * Creates or updates one merchant from the content of a program file, all or nothing. What the
 * file lists is made to match it; what it leaves out is left alone. Throws `ProgramRefused`.
 */
export async function applyProgram(
  outer: Database,
  draft: unknown,
  onProgress: Applying['onProgress'] = () => {},
): Promise<AppliedProgram> {
  const program = checkProgram(draft);
  return outer.transaction().execute(async (database) => {
    // One apply at a time, so that two merchants cannot both take a range.
    await sql`lock table card_ranges in exclusive mode`.execute(database);
    const changes: string[] = [];
    const merchantId = await applyMerchant(database, program.merchant, changes);
    const applying = { database, merchantId, changes, onProgress };

    const storeIds = await applyEntries(applying, 'stores', program.stores);
    const staff = await applyStaff(applying, program.staff, storeIds);
    const rewards = program.rewards.map(({ pointCost, ...rest }) => ({
      ...rest,
      point_cost: pointCost,
    }));
    await applyEntries(applying, 'rewards', rewards);
    await applyEntries(applying, 'products', program.products);
    await applyCardRanges(applying, program);
    await applyGuests(applying, program.guests);
    return { merchantId, merchantCode: program.merchant.code, changes, ...staff };
  });
}
