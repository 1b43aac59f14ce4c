import { randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';
import { dirname } from 'node:path';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { syncPath } from '../../database/embeddedSync';
import { counted } from '../provisioning/applyEntries';
import { OperatorError } from '../operatorError';
import { schemaScript } from './schemaScript';
import { inSnapshot, pagesOf } from '../snapshot';
import type { TaskContext } from '../taskContext';

const OPENING = `-- Gift Card Processing backup. Restore it into an empty PostgreSQL 15 or later:
--   psql "$DATABASE_URL" -v ON_ERROR_STOP=1 -q -f THIS_FILE
set client_encoding = 'UTF8';
set standard_conforming_strings = on;
begin;
`;

/** Rows that the migrations make give way to the backup's own. */
const CLEAR_SEEDED_ROWS = 'delete from hash_keys;\n';

/** Foreign keys are lifted while the rows go in, and then check them all. */
const FOREIGN_KEYS = sql<{ drop: string; add: string }>`
  select format(E'alter table %s drop constraint %I;\n', conrelid::regclass, conname) as drop,
    format(E'alter table %s add constraint %I %s;\n',
      conrelid::regclass, conname, pg_get_constraintdef(oid)) as add
  from pg_constraint where contype = 'f' order by oid`;

const SEQUENCES = sql<{ restart: string }>`
  select format(E'alter sequence %I restart with %s;\n', sequencename, last_value + 1) as restart
  from pg_sequences where last_value is not null`;

async function* script(
  snapshot: Database,
  onProgress: TaskContext['onProgress'],
): AsyncGenerator<string> {
  const foreignKeys = (await FOREIGN_KEYS.execute(snapshot)).rows;
  yield OPENING;
  yield await schemaScript();
  yield CLEAR_SEEDED_ROWS;
  yield* foreignKeys.map((key) => key.drop);

  let written = 0;
  const tables = await snapshot.introspection.getTables({ withInternalKyselyTables: true });
  for (const table of tables) {
    const columns = table.columns.map((column) => column.name);
    const literals = sql.join(columns.map((column) => sql`quote_nullable(${sql.id(column)})`));
    const query = sql<{ values: string }>`
      select concat_ws(', ', ${literals}) as values from ${sql.table(table.name)}`;
    for await (const page of pagesOf(snapshot, query)) {
      const rows = page.map((row) => `(${row.values})`).join(',\n');
      yield `insert into "${table.name}" ("${columns.join('", "')}") values\n${rows};\n`;
      onProgress(`Writing the backup: ${counted((written += page.length), 'row')}`);
    }
  }

  yield* foreignKeys.map((key) => key.add);
  yield* (await SEQUENCES.execute(snapshot)).rows.map((sequence) => sequence.restart);
  yield `analyze "${tables.map((table) => table.name).join('", "')}";\ncommit;\n`;
}

/** `file` is an absolute path. It appears only when the backup is whole and on disk. */
export async function writeBackup(
  { database, onProgress }: TaskContext,
  { file }: { file: string },
): Promise<void> {
  if (existsSync(file)) throw new OperatorError(`${file} exists. A backup never replaces a file.`);
  if (!existsSync(dirname(file))) throw new OperatorError(`There is no folder ${dirname(file)}.`);
  const draft = `${file}.${randomUUID()}.partial`;
  try {
    await inSnapshot(database, (snapshot) =>
      writeFile(draft, script(snapshot, onProgress), { mode: 0o600 }),
    );
    syncPath(draft);
    await rename(draft, file);
    syncPath(dirname(file));
  } finally {
    await rm(draft, { force: true });
  }
}
