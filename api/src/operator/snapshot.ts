import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../database/connection';

const PAGE_ROWS = 2000;

/** Runs `read` against the database as of one moment, whatever is sold meanwhile. */
export function inSnapshot<Result>(
  database: Database,
  read: (snapshot: Database) => Promise<Result>,
): Promise<Result> {
  return database
    .transaction()
    .setIsolationLevel('repeatable read')
    .setAccessMode('read only')
    .execute(read);
}

/** A result too large to hold, a page at a time. One at once, inside `inSnapshot`. */
export async function* pagesOf<Row>(
  snapshot: Database,
  query: RawBuilder<Row>,
): AsyncGenerator<Row[]> {
  await sql`declare pages no scroll cursor for ${query}`.execute(snapshot);
  for (;;) {
    const { rows } = await sql<Row>`fetch ${sql.lit(PAGE_ROWS)} from pages`.execute(snapshot);
    if (rows.length === 0) break;
    yield rows;
  }
  await sql`close pages`.execute(snapshot);
}
