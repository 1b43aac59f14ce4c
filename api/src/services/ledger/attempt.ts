import type { Database } from '../../database/connection';
import { isLockTimeout } from '../../database/errors';
import { NO_OPEN_SHIFT } from '../actor';
import type { Context } from '../context';
import type { Waiting } from '../groups';
import { Refused } from '../refused';
import { lock, write, type Obstacle } from './commit';
import { draftCommit, shiftsOf, type Outcome } from './draft';
import type { Posting } from './operation';
import { AlreadyAnswered, isRepeat } from './storedResults';

export type Queued = Waiting<Posting, unknown>;

interface Round {
  outcomes: Map<Posting, Outcome>;
  /** If there are none, the outcomes stand. */
  obstacles: Obstacle[];
}

/** One read, the rules, and one write. With `waitMs`, it first locks the rows that it needs. */
function runRound({ database, clock }: Context, group: Queued[], waitMs: number): Promise<Round> {
  const postings = group.map(({ item }) => item);
  async function run(connection: Database): Promise<Round> {
    const draft = (): ReturnType<typeof draftCommit> => draftCommit(connection, clock, postings);
    if (waitMs > 0) await lock(connection, (await draft()).commit, waitMs);
    const { commit, outcomes } = await draft();
    const obstacles = await write(connection, commit);
    for (const outcome of obstacles.length === 0 ? outcomes.values() : []) {
      if ('result' in outcome) await outcome.alongside?.(connection);
    }
    return { outcomes, obstacles };
  }
  const needsTransaction = waitMs > 0 || postings.some(({ operation }) => operation.inTransaction);
  return needsTransaction ? database.transaction().execute(run) : run(database);
}

function obstaclesTo(posting: Posting, outcome: Outcome | undefined, all: Obstacle[]): Obstacle[] {
  if (!outcome || 'error' in outcome) return [];
  const keys = new Set([
    posting.operation.clientRef,
    ...shiftsOf(posting, outcome.entries),
    ...outcome.entries.map((entry) => entry.card_number),
  ]);
  return all.filter(
    ({ merchant_id, key }) => merchant_id === posting.actor.merchantId && keys.has(key),
  );
}

/** Answers the operation if the round has decided it, and says what is to become of it. */
function conclude(
  { item: posting, resolve, reject }: Queued,
  { outcomes, obstacles }: Round,
): 'answered' | 'blocked' | 'again' {
  const outcome = outcomes.get(posting);
  const own = obstaclesTo(posting, outcome, obstacles);
  if (outcome && obstacles.length === 0) {
    if ('error' in outcome) reject(outcome.error);
    else resolve(outcome.result);
  } else if (own.some(({ reason }) => reason === 'answered')) {
    reject(new AlreadyAnswered());
  } else if (
    own.some(({ reason, key }) => reason === 'closed' && key === posting.operation.shiftId)
  ) {
    reject(new Refused(NO_OPEN_SHIFT));
  } else {
    return own.length > 0 ? 'blocked' : 'again';
  }
  return 'answered';
}

/**
 * Answers every operation but those whose own card or shift is held or has just changed, which it
 * returns. One obstacle stops a whole commit, so the others go again at once without that operation.
 */
export async function attempt(context: Context, group: Queued[], waitMs = 0): Promise<Queued[]> {
  const blocked: Queued[] = [];
  let left = group;
  while (left.length > 0) {
    try {
      const round = await runRound(context, left, waitMs);
      const fates = left.map((queued) => conclude(queued, round));
      blocked.push(...left.filter((_, at) => fates[at] === 'blocked'));
      left = left.filter((_, at) => fates[at] === 'again');
    } catch (error) {
      // A copy that landed during the write will be an obstacle to the next.
      if (isLockTimeout(error) || isRepeat(error)) return [...blocked, ...left];
      throw error;
    }
  }
  return blocked;
}
