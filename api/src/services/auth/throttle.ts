import type { Database } from '../../database/connection';
import type { Row } from '../../database/tables';

const FREE_FAILURES = 5;
const FIRST_WAIT_MS = 30_000;
const LONGEST_WAIT_MS = 15 * 60_000;

export type ThrottleKey = Pick<Row<'sign_in_throttles'>, 'codes_hash' | 'known_device_id'>;

function secondsUntil(blockedUntil: Date | null | undefined, now: Date): number {
  return blockedUntil ? Math.max(0, Math.ceil((blockedUntil.getTime() - now.getTime()) / 1000)) : 0;
}

function blockAfter(failures: number, now: Date): Date | null {
  if (failures < FREE_FAILURES) return null;
  const wait = Math.min(FIRST_WAIT_MS * 2 ** (failures - FREE_FAILURES), LONGEST_WAIT_MS);
  return new Date(now.getTime() + wait);
}

/** How long this key must still wait, in seconds. It spares the hashing; `countAttempt` decides. */
export async function secondsToWait(
  database: Database,
  key: ThrottleKey,
  now: Date,
): Promise<number> {
  const count = await database
    .selectFrom('sign_in_throttles')
    .select('blocked_until')
    .where((where) => where.and(key))
    .executeTakeFirst();
  return secondsUntil(count?.blocked_until, now);
}

/**
 * Counts a checked password under the key's row lock, so parallel guesses are counted in turn.
 * If a wait began meanwhile it is not `answered`: the caller must withhold the answer, right or
 * wrong. `wait` is in seconds, and can also be one that this attempt begins.
 */
export async function countAttempt(
  transaction: Database,
  key: ThrottleKey,
  attempt: { userId: string | null; passwordIsRight: boolean; now: Date },
): Promise<{ answered: boolean; wait: number }> {
  const { userId, passwordIsRight, now } = attempt;
  const count = await transaction
    .insertInto('sign_in_throttles')
    .values({ ...key, user_id: userId, failures: 0, updated_at: now })
    .onConflict((conflict) =>
      conflict.columns(['codes_hash', 'known_device_id']).doUpdateSet({ updated_at: now }),
    )
    .returning(['failures', 'blocked_until'])
    .executeTakeFirstOrThrow();
  const wait = secondsUntil(count.blocked_until, now);
  if (wait > 0) return { answered: false, wait };

  const failures = passwordIsRight ? 0 : count.failures + 1;
  const blockedUntil = blockAfter(failures, now);
  await transaction
    .updateTable('sign_in_throttles')
    .set({ failures, blocked_until: blockedUntil, user_id: userId })
    .where((where) => where.and(key))
    .execute();
  return { answered: true, wait: secondsUntil(blockedUntil, now) };
}
