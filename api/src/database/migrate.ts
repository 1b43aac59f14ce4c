import { Migrator, sql, type Migration } from 'kysely';
import type { Database } from './connection';
import { PROGRAM_SCHEMA } from './migrations/0001-program';
import { LEDGER_SCHEMA } from './migrations/0002-ledger';
import { SIGN_IN_SCHEMA } from './migrations/0003-sign-in';
import { LOYALTY_SCHEMA } from './migrations/0004-loyalty';
import { ENTRIES_SCHEMA } from './migrations/0005-entries';
import { STAFF_SCHEMA } from './migrations/0006-staff';
import { AFTER_SALE_SCHEMA } from './migrations/0007-after-sale';
import { BOOKS_SCHEMA } from './migrations/0008-books';

function script(text: string): Migration {
  return { up: async (database) => void (await sql.raw(text).execute(database)) };
}

/** Run in name order. A released migration is never edited: add the next one. */
export const MIGRATIONS: Record<string, Migration> = {
  '0001-program': script(PROGRAM_SCHEMA),
  '0002-ledger': script(LEDGER_SCHEMA),
  '0003-sign-in': script(SIGN_IN_SCHEMA),
  '0004-loyalty': script(LOYALTY_SCHEMA),
  '0005-entries': script(ENTRIES_SCHEMA),
  '0006-staff': script(STAFF_SCHEMA),
  '0007-after-sale': script(AFTER_SALE_SCHEMA),
  '0008-books': script(BOOKS_SCHEMA),
};

export function latestMigration(): string {
  return Object.keys(MIGRATIONS).at(-1) ?? '';
}

/**
 * Brings the schema up to date in one transaction, under a lock that makes other processes wait.
 * Returns the names of the migrations that this call ran.
 */
export async function migrate(database: Database, upTo = latestMigration()): Promise<string[]> {
  const provider = { getMigrations: async () => MIGRATIONS };
  const { error, results = [] } = await new Migrator({ db: database, provider }).migrateTo(upTo);
  if (error) throw error;
  return results.map((result) => result.migrationName);
}

/** The same inside a transaction that has the database to itself, where Kysely's own cannot run. */
export async function migrateWithin(transaction: Database, from: string): Promise<void> {
  for (const [name, migration] of Object.entries(MIGRATIONS).filter(([each]) => each > from)) {
    await migration.up(transaction);
    const now = new Date().toISOString();
    await sql`insert into kysely_migration values (${name}, ${now})`.execute(transaction);
  }
}
