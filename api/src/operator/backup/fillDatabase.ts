import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { migrate, migrateWithin } from '../../database/migrate';
import { holdsMerchants } from '../openDatabase';
import { OperatorError } from '../operatorError';
import { checkLedger, type Verification } from '../verify/verifyLedger';
import { schemaNames } from '../schema';
import type { TaskContext } from '../taskContext';
import type { LedgerRows } from './backupFile';

const OTHER_SERVERS = sql`select from pg_stat_activity
  where datname = current_database() and application_name = 'giftcards' and pid <> pg_backend_pid()`;

const OBJECTS = sql<{ kind: string; name: string }>`
  select kind, name from (
    select 'table', relname, relnamespace from pg_class where relkind in ('r', 'p')
    union all select 'function', proname, pronamespace from pg_proc
    union all select 'type', typname, typnamespace from pg_type where typtype = 'e'
  ) objects (kind, name, schema) where schema = to_regnamespace(quote_ident(current_schema()))`;

function refusal(fault: string): OperatorError {
  return new OperatorError(`This database ${fault}. Nothing was changed.`);
}

/** Holds to the end of the transaction, so that no merchant can be added meanwhile. */
async function refuseIfInUse(transaction: Database): Promise<void> {
  await sql`do $$ begin if to_regclass('merchants') is not null then
    lock table merchants in share mode; end if; end $$`.execute(transaction);
  if (await holdsMerchants(transaction)) throw refusal('already holds a ledger. Use an empty one');
}

/** A schema without a merchant is what a server leaves that was started too soon. */
function dropEmptySchema(database: Database): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await refuseIfInUse(transaction);
    const { rows: objects } = await OBJECTS.execute(transaction);
    // Another program's table can have one of our names, such as `products`.
    const isOurs = objects.some(({ name }) => name === 'card_ranges');
    const names = (await schemaNames()).filter((name) => isOurs || name.startsWith('kysely_'));
    for (const { kind, name } of objects) {
      if (names.includes(name)) {
        await sql`drop ${sql.raw(kind)} if exists ${sql.id(name)} cascade`.execute(transaction);
      } else if (kind === 'table') {
        throw refusal(`holds the table "${name}" of another program. Use an empty one`);
      }
    }
  });
}

/**
 * Fills an empty database, brings it up to date and verifies it, all or nothing. `beforeCommit`
 * hears what was found, and can still undo everything by throwing.
 */
export async function fillDatabase(
  { database, onProgress }: TaskContext,
  { migration, statements }: LedgerRows,
  beforeCommit: (verification: Verification) => void,
): Promise<void> {
  if (
    !(await holdsMerchants(database)) &&
    (await OTHER_SERVERS.execute(database)).rows.length > 0
  ) {
    throw refusal('is in use by a giftcards server or command. Stop that first');
  }
  await dropEmptySchema(database);
  await migrate(database, migration);
  try {
    await database.transaction().execute(async (transaction) => {
      await refuseIfInUse(transaction);
      onProgress('Writing the rows');
      for await (const statement of statements) await sql.raw(statement).execute(transaction);
      await migrateWithin(transaction, migration);
      beforeCommit(await checkLedger({ database: transaction, onProgress }));
    });
  } catch (error) {
    // An empty schema that stays behind does no harm, and the first failure is the one to tell.
    await dropEmptySchema(database).catch(() => {});
    throw error;
  }
}
