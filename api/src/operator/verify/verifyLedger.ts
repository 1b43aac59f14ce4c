import { maskCard } from '@giftcards/rules';
import { sql } from 'kysely';
import { pagesOf } from '../snapshot';
import type { TaskContext } from '../taskContext';
import { REFUNDS, REPLACEMENTS } from './afterSaleRules';
import type { Finding } from './findings';
import { CARDS, ENTRIES, PLACES, VOIDS } from './ledgerRules';
import { wrongRanges } from './rangeChecks';
import { BATCHES, REQUESTS, SHIFTS } from './resultRules';
import { danglingReferences, expectedSchema, missingGuards } from './schemaChecks';
import { wrongTotals } from './shiftTotals';

const MAX_DIFFERENCES_NAMED = 200;

export interface Verification {
  checked: { cards: number; transactions: number; shifts: number };
  differenceCount: number;
  differences: string[];
}

interface VerifyOptions {
  fullNumbers?: boolean;
}

const COUNTS = sql<Verification['checked']>`select (select count(*) from cards) as cards,
  (select count(*) from entries) as transactions, (select count(*) from shifts) as shifts`;

/** Every check, inside a transaction of the caller's, which it leaves unchanged. */
export async function checkLedger(
  { database, onProgress }: TaskContext,
  { fullNumbers }: VerifyOptions = {},
): Promise<Verification> {
  const schema = await expectedSchema(database);
  // Each check reads all of its rows, and compiling its many rules would take longer than that.
  await sql`set local cursor_tuple_fraction = 1; set local jit = off;
    set local work_mem = '32MB'`.execute(database);
  const merchants = await database.selectFrom('merchants').select(['id', 'code']).execute();
  const codes = new Map<unknown, string>(merchants.map(({ id, code }) => [id, code]));
  const differences: string[] = [];
  let differenceCount = 0;

  function note({ merchant_id: id, card, fault }: Finding): void {
    if (++differenceCount > MAX_DIFFERENCES_NAMED) return;
    const merchant = id ? `${codes.get(id) ?? `Merchant ${id}`} ` : '';
    const onCard = card ? `card ${fullNumbers ? card : maskCard(card.slice(-4))}: ` : '';
    differences.push(merchant + onCard + fault);
  }

  (await missingGuards(database, schema)).forEach(note);
  const checks = {
    references: schema.references.map(danglingReferences),
    cards: [wrongRanges, CARDS],
    transactions: [ENTRIES, VOIDS, REFUNDS, REPLACEMENTS, PLACES],
    'stored results': [REQUESTS, BATCHES],
    shifts: [SHIFTS, wrongTotals],
  };
  for (const [subject, ofSubject] of Object.entries(checks)) {
    onProgress(`Checking ${subject}`);
    for (const check of ofSubject) {
      const pages =
        typeof check === 'string' ? pagesOf(database, sql.raw<Finding>(check)) : check(database);
      for await (const page of pages) page.forEach(note);
    }
  }
  const [checked] = (await COUNTS.execute(database)).rows as [Verification['checked']];
  return { checked, differenceCount, differences };
}

/** Checks that the ledger is complete and that every figure agrees with it, as of one moment. */
export function verifyLedger(context: TaskContext, options?: VerifyOptions): Promise<Verification> {
  return context.database
    .transaction()
    .setIsolationLevel('repeatable read')
    .execute((database) => checkLedger({ ...context, database }, options));
}
