import type { Database } from './connection';
import { statement } from './statement';

const lock = statement<{ name: string }, object>(
  'select from pg_advisory_xact_lock(hashtextextended($name, 0))',
);

/** Waits until no other transaction, on any server, has the turn called `name`, and keeps it. */
export async function takeTurn(transaction: Database, name: string): Promise<void> {
  await lock(transaction, { name });
}
