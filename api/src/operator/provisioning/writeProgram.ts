import { foldCode, scrubNumbers } from '@giftcards/rules';
import { sql, type Insertable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Row, Tables } from '../../database/tables';
import { recordEvent } from '../../services/events';
import { applyCardRanges, changeKind } from './applyCardRanges';
import { applyEntries, differences, type Applying } from './applyEntries';
import { applyGuests, linkCards } from './applyGuests';
import { holdCardNumbers, holdOffBookings, lockChangingCards } from './applyLocks';
import { applyStaff, type StaffEntry } from './applyStaff';
import { strandedCards } from './importedCards';
import { waitingFor } from '../lockWaits';
import { ProgramRefused, refuseIfAny } from '../operatorError';
import type { TaskContext } from '../taskContext';
import type { Program } from './programFileChecks';
import type { ProgramFile } from './programFileSchema';

const MOST_CHANGES_RECORDED = 1000;

type MerchantColumns = Insertable<Tables['merchants']>;

function columnsOf(merchant: ProgramFile['merchant']): MerchantColumns {
  return {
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
    earlier_formats: JSON.stringify(merchant.earlierFormats),
    timezone: merchant.timezone,
    idle_lock_minutes: merchant.idleLockMinutes,
    lookup_limit: merchant.lookupLimit,
    clerk_daily_limit: merchant.clerkDailyLimit,
    approval_without_card_above: merchant.approvalWithoutCardAbove,
    receipt_footer: merchant.receiptFooter,
  };
}

async function findOrAddMerchant(
  database: Database,
  wanted: MerchantColumns,
  changes: string[],
): Promise<Row<'merchants'>> {
  const stored = await database
    .selectFrom('merchants')
    .selectAll()
    .where('code_key', '=', wanted.code_key)
    .executeTakeFirst();
  if (stored) return stored;
  changes.push(`Added merchant ${wanted.code}`);
  return database.insertInto('merchants').values(wanted).returningAll().executeTakeFirstOrThrow();
}

async function updateMerchant(
  { database, changes }: Applying,
  stored: Row<'merchants'>,
  wanted: MerchantColumns,
): Promise<void> {
  // As the file would give them, since the database keeps a format's fields in its own order.
  const formats = stored.earlier_formats.map(({ prefix, digits }) => ({ prefix, digits }));
  const listed: unknown = wanted.earlier_formats && JSON.parse(wanted.earlier_formats);
  const changed = differences(
    { ...stored, earlier_formats: formats },
    { ...wanted, earlier_formats: listed },
  );
  if (!changed) return;
  await database.updateTable('merchants').set(wanted).where('id', '=', stored.id).execute();
  changes.push(`Changed merchant ${wanted.code}: ${changed}`);
}

export async function refuseIfCurrencyUsed(
  database: Database,
  stored: Row<'merchants'>,
): Promise<void> {
  const booked = await database
    .selectFrom('entries')
    .select('id')
    .where('merchant_id', '=', stored.id)
    .limit(1)
    .executeTakeFirst();
  if (!booked) return;
  const message = `cannot change from ${stored.currency}: cards have held money or points`;
  throw new ProgramRefused([{ path: ['merchant', 'currency'], message }]);
}

function recordChanges({ database, merchantId }: Applying, changes: string[]): Promise<void> {
  const details = {
    count: changes.length,
    changes: changes.slice(0, MOST_CHANGES_RECORDED).map(scrubNumbers),
  };
  return recordEvent(database, { merchantId }, 'program_applied', new Date(), details);
}

/**
 * Writes a planned program, all or nothing, and returns a sentence for each change. What it lists is
 * made to match; what it leaves out is left alone. It checks again only what can have changed.
 */
export function writeProgram(
  { database: outer, onProgress }: TaskContext,
  program: Omit<Program, 'staff'> & { staff: StaffEntry[]; dryRun?: boolean },
): Promise<string[]> {
  return outer.transaction().execute(async (database) => {
    // A dry run does the very same and takes it back, so it cannot say anything else.
    if (program.dryRun) await sql`savepoint unchanged`.execute(database);
    await holdCardNumbers(database, onProgress);
    const changes: string[] = [];
    const wanted = columnsOf(program.merchant);
    const firstZone = program.stores[0]?.timezone;
    const atFirst = { ...wanted, timezone: wanted.timezone ?? firstZone };
    const stored = await findOrAddMerchant(database, atFirst, changes);
    wanted.timezone ??= stored.timezone ?? firstZone;
    const applying = { database, merchantId: stored.id, changes, onProgress };
    const onCards: Applying = { ...applying, changes: [] };
    const currencyChanges = stored.currency !== wanted.currency;

    // The long work comes first, and locks nothing that a tablet needs.
    const kindChanges = await applyCardRanges(onCards, program);
    refuseIfAny(await strandedCards(database, stored, program.merchant));
    await applyGuests(onCards, program.guests);

    if (currencyChanges) {
      await waitingFor(onProgress, 'the sales in hand', holdOffBookings(applying));
      await refuseIfCurrencyUsed(database, stored);
    }
    await waitingFor(onProgress, 'the cards to change', lockChangingCards(onCards, kindChanges));
    for (const change of kindChanges) await changeKind(onCards, change);
    await linkCards(onCards);

    await updateMerchant(applying, stored, wanted);
    const stores = program.stores.map(({ cashOutLimit, ...rest }) => ({
      ...rest,
      cash_out_limit: cashOutLimit,
    }));
    const storeIds = await applyEntries(applying, 'stores', stores);
    await applyStaff(applying, program.staff, storeIds);
    const rewards = program.rewards.map(({ pointCost, ...rest }) => ({
      ...rest,
      point_cost: pointCost,
    }));
    await applyEntries(applying, 'rewards', rewards);
    await applyEntries(applying, 'products', program.products);
    const all = [...changes, ...onCards.changes];
    if (all.length > 0) await recordChanges(applying, all);
    if (program.dryRun) await sql`rollback to unchanged`.execute(database);
    return all;
  });
}
