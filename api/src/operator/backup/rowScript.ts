import { sql } from 'kysely';
import { counted } from '../provisioning/applyEntries';
import { schemaNames } from '../schema';
import { pagesOf } from '../snapshot';
import type { TaskContext } from '../taskContext';

interface Table {
  name: string;
  columns: string[];
  /** The columns that a sequence numbers. */
  counters: string[];
  dropKeys: string;
  addKeys: string;
}

/**
 * Statements that put all of a snapshot's rows in place of those of a schema of the same version.
 * Triggers and foreign keys are lifted while the rows go in, and the keys then check them all.
 */
export async function* rowScript({ database, onProgress }: TaskContext): AsyncGenerator<string> {
  const { rows: tables } = await sql<Table>`
    select relname as name, columns, coalesce(counters, '{}') as counters,
      coalesce(drops, '') as "dropKeys", coalesce(adds, '') as "addKeys"
    from pg_class t, lateral (
      select array_agg(attname::text order by attnum), array_agg(attname::text)
        filter (where pg_get_serial_sequence(t.oid::regclass::text, attname) is not null)
      from pg_attribute where attrelid = t.oid and attnum > 0 and not attisdropped and attgenerated = ''
    ) own (columns, counters), lateral (
      select string_agg(format(', drop constraint %I', conname), ''),
        string_agg(format(', add constraint %I %s', conname, pg_get_constraintdef(oid)), '')
      from pg_constraint where conrelid = t.oid and contype = 'f'
    ) keys (drops, adds)
    where relkind = 'r' and pg_table_is_visible(t.oid) and relname = any(${await schemaNames()})
      and relname not like 'kysely%'
    order by relname`.execute(database);
  const everyTable = tables.map(({ name }) => `"${name}"`).join(', ');

  for (const { name, dropKeys } of tables) {
    yield `alter table "${name}" disable trigger user${dropKeys};\n`;
  }
  yield `truncate ${everyTable};\n`;
  let copied = 0;
  for (const { name, columns } of tables) {
    const literals = sql.join(columns.map((column) => sql`quote_nullable(${sql.id(column)})`));
    const query = sql<{ values: string }>`
      select concat_ws(', ', ${literals}) as values from ${sql.table(name)}`;
    const insert = `insert into "${name}" ("${columns.join('", "')}") overriding system value values`;
    for await (const page of pagesOf(database, query)) {
      yield `${insert}\n${page.map((row) => `(${row.values})`).join(',\n')};\n`;
      onProgress(`Copying the ledger: ${counted((copied += page.length), 'row')}`);
    }
  }
  for (const { name, addKeys, counters } of tables) {
    yield `alter table "${name}" enable trigger user${addKeys};\n`;
    for (const column of counters) {
      yield `select setval(pg_get_serial_sequence('${name}', '${column}'), max("${column}")) from "${name}";\n`;
    }
  }
  yield `analyze ${everyTable};\n`;
}
