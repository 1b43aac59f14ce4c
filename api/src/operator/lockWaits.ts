import { sql } from 'kysely';
import type { Database } from '../database/connection';
import { OperatorError } from './operatorError';
import type { OnProgress, TaskContext } from './taskContext';

const SILENT_MS = 1000;
const PATIENCE_SECONDS = 10;
const LOCK_NOT_AVAILABLE = '55P03';

/** Says what a statement is waiting for, if that takes long enough to look like a hang. */
export function waitingFor<Result>(
  onProgress: OnProgress,
  what: string,
  statement: Promise<Result>,
): Promise<Result> {
  const timer = setTimeout(() => onProgress(`Waiting for ${what}`), SILENT_MS);
  return statement.finally(() => clearTimeout(timer));
}

/** A change to one row, which gives up if another connection keeps that row locked. */
export function changeRow<Result>(
  { database, onProgress }: TaskContext,
  row: string,
  change: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return database.transaction().execute(async (transaction) => {
    await sql`set local lock_timeout = ${sql.lit(`${PATIENCE_SECONDS}s`)}`.execute(transaction);
    const what = `${row}, which another connection has locked`;
    return waitingFor(onProgress, what, change(transaction)).catch((error) => {
      if (error.code !== LOCK_NOT_AVAILABLE) throw error;
      throw new OperatorError(
        `Another connection has kept ${row} locked for ${PATIENCE_SECONDS} s. Nothing was changed; run this again.`,
      );
    });
  });
}
