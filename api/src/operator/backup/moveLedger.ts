import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { readCopy } from '../../database/embeddedCopy';
import { beginMove, finishMove, holdsDatabase, movedTo } from '../../database/embeddedFolder';
import { lockFolder } from '../../database/embeddedLock';
import { latestMigration, migrate } from '../../database/migrate';
import { holdsMerchants, nameOf } from '../openDatabase';
import { describeFailure, OperatorError } from '../operatorError';
import { inTurn, withDatabaseAlone } from '../relay/reachDatabase';
import { verifyLedger, type Verification } from '../verify/verifyLedger';
import { inSnapshot } from '../snapshot';
import type { OnProgress } from '../taskContext';
import { fillDatabase } from './fillDatabase';
import { rowScript } from './rowScript';

export interface Move {
  folder: string;
  url: string;
  onProgress: OnProgress;
}

/** A merchant's id is random, and every copy of its ledger keeps it. */
async function areOneLedger(one: Database, other: Database): Promise<boolean> {
  if (!(await holdsMerchants(one)) || !(await holdsMerchants(other))) return false;
  const ids = (await one.selectFrom('merchants').select('id').execute()).map(({ id }) => id);
  const shared = await sql`select from merchants where id = any(${ids}::uuid[])`.execute(other);
  return shared.rows.length > 0;
}

/**
 * The folder stops trading just before PostgreSQL commits, so an interruption leaves one of them
 * trading or neither, and the same command finishes the move. Returns the retired database's path.
 */
export async function moveLedger(
  { folder, url, onProgress }: Move,
  judge: (verification: Verification) => void,
): Promise<string> {
  const movingTo = nameOf({ url });
  const from = { location: { folder }, onProgress, mustExist: true, onlyReads: true, movingTo };
  await withDatabaseAlone(from, (source) =>
    withDatabaseAlone({ location: { url }, onProgress, unmigrated: true }, async (target) => {
      if (movedTo(folder) && (await areOneLedger(source.database, target.database))) {
        await migrate(target.database);
        return judge(await verifyLedger(target));
      }
      await inSnapshot(source.database, (database) => {
        const rows = {
          migration: latestMigration(),
          statements: rowScript({ ...source, database }),
        };
        return fillDatabase(target, rows, (verification) => {
          judge(verification);
          beginMove(folder, movingTo);
        });
      });
    }),
  );
  return finishMove(folder);
}

/** Whether `other` lacks the last transaction that `one` booked. */
async function isAhead(one: Database, other: Database): Promise<boolean> {
  const last = await one
    .selectFrom('entries')
    .select(['merchant_id', 'id'])
    .orderBy('seq', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!last) return false;
  const same = other.selectFrom('entries').select('id');
  return !(await same.where((where) => where.and(last)).executeTakeFirst());
}

/**
 * For a ledger that reached PostgreSQL by a backup: its old folder could still spend the same money.
 * Returns what the operator should be told, and throws if PostgreSQL's is not the copy to serve.
 */
export async function retireEarlierCopy(
  { folder, url, onProgress }: Move,
  live: Database,
): Promise<string | null> {
  if (!holdsDatabase(folder) || movedTo(folder)) return null;
  const ahead = await inTurn(onProgress, () =>
    readCopy(folder, async (copy) => {
      if (!(await areOneLedger(copy, live))) return null;
      await migrate(copy);
      return { folder: await isAhead(copy, live), live: await isAhead(live, copy) };
    }),
  ).catch(
    (error: unknown) => `Could not look for this ledger in ${folder}: ${describeFailure(error)}`,
  );
  if (!ahead || typeof ahead === 'string') return ahead;

  const twice = `${folder} holds this same ledger, so a card could be spent in both.`;
  if (ahead.folder && !ahead.live) {
    throw new OperatorError(
      `${twice} It has later sales than PostgreSQL. Serve it instead, or bring it into an empty database with giftcards move.`,
    );
  }
  let unlock: () => void;
  try {
    unlock = lockFolder(folder);
  } catch (cause) {
    throw new OperatorError(`${twice} Stop the server that is using it.`, { cause });
  }
  try {
    if (movedTo(folder)) return null;
    beginMove(folder, nameOf({ url }));
    const lost = ahead.folder ? ' It has sales that never reached PostgreSQL.' : '';
    return `${twice} It is now retired, as ${finishMove(folder)}.${lost}`;
  } finally {
    unlock();
  }
}
