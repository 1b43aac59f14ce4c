// The database's own guards, held against those that the migrations make in a scratch schema. So
// a later migration's are checked too, and in the words of whichever PostgreSQL this is.
import { randomUUID } from 'node:crypto';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { schemaScript } from '../schema';
import type { Finding } from './findings';

export interface Reference {
  from: string;
  columns: string[];
  to: string;
  keys: string[];
}

export interface Schema {
  guards: string[];
  references: Reference[];
}

const HERE = sql`to_regnamespace(quote_ident(current_schema()))`;

const GUARDS = sql<{ guard: string }>`
  select replace(guard, quote_ident(current_schema()) || '.', '') as guard from (
    select format('%s on %s', pg_get_constraintdef(c.oid), conrelid::regclass), connamespace
    from pg_constraint c where contype <> 'n'
      and not exists (select from pg_trigger where tgconstraint = c.oid and tgenabled <> 'O')
    union all
    select format('NOT NULL on %s.%s', relname, attname), relnamespace
    from pg_attribute join pg_class t on t.oid = attrelid
    where relkind = 'r' and attnum > 0 and attnotnull
    union all
    select pg_get_indexdef(indexrelid), relnamespace
    from pg_index join pg_class t on t.oid = indrelid where indisunique and indisvalid
      and not exists (select from pg_constraint where conindid = indexrelid and contype <> 'f')
    union all
    select pg_get_triggerdef(g.oid), relnamespace
    from pg_trigger g join pg_class t on t.oid = tgrelid where not tgisinternal and tgenabled = 'O'
    union all
    select format('FUNCTION %s (%s)', proname, md5(prosrc)), pronamespace from pg_proc
  ) guards (guard, schema) where schema = ${HERE}`;

const REFERENCES = sql<Reference>`
  select conrelid::regclass::text as from, array_agg(own.attname::text) as columns,
    confrelid::regclass::text as to, array_agg(other.attname::text) as keys
  from pg_constraint c, unnest(conkey, confkey) pair (own, other), pg_attribute own, pg_attribute other
  where contype = 'f' and connamespace = ${HERE}
    and (own.attrelid, own.attnum) = (conrelid, pair.own)
    and (other.attrelid, other.attnum) = (confrelid, pair.other)
  group by c.oid, 1, 3`;

/** References that no foreign key guards. */
const UNGUARDED = [
  ['entries', 'user_id', 'staff'],
  ['entries', 'approved_by', 'staff'],
  ['entries', 'batch_id', 'batches'],
].map(([from = '', column = '', to = '']): Reference => ({
  from,
  columns: ['merchant_id', column],
  to,
  keys: ['merchant_id', 'id'],
}));

async function guardsOf(database: Database): Promise<string[]> {
  return (await GUARDS.execute(database)).rows.map((row) => row.guard);
}

export async function expectedSchema(transaction: Database): Promise<Schema> {
  const scratch = sql.id(randomUUID());
  await sql`savepoint scratch; create schema ${scratch}; set local search_path = ${scratch};
    ${sql.raw(await schemaScript())}`.execute(transaction);
  const [guards, { rows }] = [await guardsOf(transaction), await REFERENCES.execute(transaction)];
  await sql`rollback to scratch`.execute(transaction);
  return { guards, references: [...rows, ...UNGUARDED] };
}

export async function missingGuards(database: Database, { guards }: Schema): Promise<Finding[]> {
  const standing = await guardsOf(database);
  return guards
    .filter((guard) => !standing.includes(guard))
    .map((guard) => ({
      fault: `The database has lost, changed or turned off its guard: ${guard}`,
    }));
}

export function danglingReferences({ from, columns, to, keys }: Reference): string {
  const own = columns.map((column) => `own.${column}`);
  const named = own.find((column) => column !== 'own.merchant_id') ?? 'own.merchant_id';
  const [card, row] = to === 'cards' ? [named, "'it'"] : ['null', named];
  return `
    select own.merchant_id, ${card} as card,
      format('%s is missing from ${to}, yet named in ${from}', ${row}) as fault
    from ${from} own where (${own}) is not null and not exists (
      select from ${to} other where (${keys.map((key) => `other.${key}`)}) = (${own})
    ) group by 1, 2, 3`;
}
