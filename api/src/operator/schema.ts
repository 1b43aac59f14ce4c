import {
  DummyDriver,
  Kysely,
  PostgresAdapter,
  PostgresIntrospector,
  PostgresQueryCompiler,
} from 'kysely';
import { migrate } from '../database/migrate';
import type { Tables } from '../database/tables';

/** The migrator's own reads, lock and notes of what it ran. */
const BOOKKEEPING = /^select |^insert into "kysely_|pg_advisory_/;

/**
 * The SQL that migrating an empty database runs, which every supported PostgreSQL takes. A dump of
 * the catalogue would be in the embedded version's dialect, which older versions refuse.
 */
export async function schemaScript(): Promise<string> {
  const statements: string[] = [];
  const recorder = new Kysely<Tables>({
    dialect: {
      createAdapter: () => new PostgresAdapter(),
      createDriver: () => new DummyDriver(),
      createIntrospector: (database) => new PostgresIntrospector(database),
      createQueryCompiler: () => new PostgresQueryCompiler(),
    },
    log: ({ query }) => void statements.push(query.sql),
  });
  await migrate(recorder);
  return statements
    .filter((text) => !BOOKKEEPING.test(text))
    .map((text) => `${text.replace(/;\s*$/, '')};\n`)
    .join('');
}

/** The name of every table, type and function that any migration makes. */
export async function schemaNames(): Promise<string[]> {
  const naming =
    /(?:create[a-z ]*? (?:table|type|function)(?: if not exists)?|rename to)\s+"?(\w+)/gi;
  return [...(await schemaScript()).matchAll(naming)].map(([, name = '']) => name);
}
