import type { Database } from '../../database/connection';
import { NO_OPEN_SHIFT } from '../actor';
import type { Context } from '../context';
import type { Waiting } from '../groups';
import { Refused } from '../refused';
import { lock, write, type Obstacle } from './commit';
import { draftCommit, shiftsOf, type Draft, type Outcome } from './draft';
import type { Posting } from './operation';
import { AlreadyAnswered, isRepeat } from './storedResults';

export type Queued = Waiting<Posting, unknown>;

type Round = Pick<Draft, 'outcomes'> & { obstacles: Obstacle[] };

/** One read, the rules, and one write. With `wait`, it first waits for the rows that it needs. */
function runRound(
  { database, clock }: Context,
  postings: Posting[],
  wait: boolean,
): Promise<Round> {
  async function run(connection: Database): Promise<Round> {
    if (wait) await lock(connection, (await draftCommit(connection, clock, postings)).commit);
    const { commit, outcomes } = await draftCommit(connection, clock, postings);
    const obstacles = await write(connection, commit);
    for (const outcome of obstacles.length === 0 ? outcomes.values() : []) {
      if ('alongside' in outcome && outcome.alongside) await outcome.alongside(connection);
    }
    return { outcomes, obstacles };
  }
  const isOneWrite = !wait && !postings.some(({ operation }) => operation.inTransaction);
  return (isOneWrite ? run(database) : database.transaction().execute(run)).catch(
    (error: unknown) => {
      // A copy of one of them landed during the write. The next round will show which.
      if (isRepeat(error)) return { outcomes: new Map(), obstacles: [] };
      throw error;
    },
  );
}

function obstaclesOf(posting: Posting, outcome: Outcome, obstacles: Obstacle[]): Obstacle[] {
  if ('error' in outcome) return [];
  const keys = new Set([
    posting.operation.clientRef,
    ...shiftsOf(posting, outcome.entries),
    ...outcome.entries.map((entry) => entry.card_number),
  ]);
  return obstacles.filter(
    (one) => one.merchant_id === posting.actor.merchantId && keys.has(one.key),
  );
}

/**
 * Answers every operation but those whose own card or shift is held or has just changed, which it
 * returns. One obstacle stops a whole commit, so the others go again at once without that operation.
 */
export async function attempt(context: Context, group: Queued[], wait = false): Promise<Queued[]> {
  const blocked: Queued[] = [];
  for (let left = group; left.length > 0;) {
    const { outcomes, obstacles } = await runRound(
      context,
      left.map(({ item }) => item),
      wait,
    );
    const again: Queued[] = [];
    for (const queued of left) {
      const { item: posting, resolve, reject } = queued;
      const outcome = outcomes.get(posting);
      if (outcome && obstacles.length === 0) {
        if ('error' in outcome) reject(outcome.error);
        else resolve(outcome.result);
        continue;
      }
      const own = outcome ? obstaclesOf(posting, outcome, obstacles) : [];
      if (own.some(({ reason }) => reason === 'answered')) reject(new AlreadyAnswered());
      else if (
        own.some(({ reason, key }) => reason === 'closed' && key === posting.operation.shiftId)
      ) {
        reject(new Refused(NO_OPEN_SHIFT));
      } else (own.length > 0 ? blocked : again).push(queued);
    }
    left = again;
  }
  return blocked;
}
