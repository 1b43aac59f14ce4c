import { CompiledQuery, type Kysely } from 'kysely';
import type { Tables } from './tables';

export type Statement<Values, Result> = (
  database: Kysely<Tables>,
  values: Values,
) => Promise<Result[]>;

const names = new Map<string, string>();

/** The name under which each PostgreSQL connection keeps this SQL parsed and planned, if any. */
export function preparedName(text: string): string | undefined {
  return names.get(text);
}

/** SQL for a busy path, prepared once a connection. `$name` in it binds `values.name`. */
export function statement<Values extends object, Result>(
  template: string,
): Statement<Values, Result> {
  const keys: (keyof Values)[] = [];
  const text = template.replace(/\$(\w+)/g, (_, key: keyof Values) => {
    if (!keys.includes(key)) keys.push(key);
    return `$${keys.indexOf(key) + 1}`;
  });
  if (!names.has(text)) names.set(text, `giftcards_${names.size}`);
  const { query, queryId } = CompiledQuery.raw(text);

  return async (database, values) => {
    const parameters = keys.map((key) => values[key]);
    return (await database.executeQuery<Result>({ sql: text, parameters, query, queryId })).rows;
  };
}
