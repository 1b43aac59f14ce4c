import type { Actor } from '../actor';
import type { Context } from '../context';
import { write } from './commit';
import { draftCommit } from './draft';
import type { Operation } from './operation';

/**
 * `post`, for an operation that is one part of the caller's transaction, in which its cards are
 * already locked. A refusal is thrown, and not stored.
 */
export async function postWithin(
  { database: transaction, clock }: Context,
  actor: Actor,
  operation: Operation,
): Promise<void> {
  const posting = { actor, operation, deadline: Infinity };
  const { commit, outcomes } = await draftCommit(transaction, clock, [posting]);
  const outcome = outcomes.get(posting);
  if (outcome && 'error' in outcome) throw outcome.error;
  const [obstacle] = await write(transaction, commit);
  if (obstacle) throw new Error(`A locked card was ${obstacle.reason}`);
}
