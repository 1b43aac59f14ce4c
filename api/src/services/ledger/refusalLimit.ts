// Refusals and cancellations are stored for good, so one user must not fill everyone's disk.
import { Refused } from '../refused';

export const REFUSALS_AT_ONCE = 1000;
const MS_TO_EARN_ONE = 500;

/** By user, when this process will have forgiven all of their refusals. */
const forgivenAt = new Map<string | null, number>();

export const TOO_MANY_REFUSALS = new Refused(
  { code: 'too_many_attempts', message: 'Too many requests have been refused. Wait a moment.' },
  1,
);

/** Counts one more refusal of this user, unless they have none left. */
export function mayStoreRefusal(userId: string | null): boolean {
  const now = performance.now();
  const next = Math.max(forgivenAt.get(userId) ?? 0, now) + MS_TO_EARN_ONE;
  if (next - now > REFUSALS_AT_ONCE * MS_TO_EARN_ONE) return false;
  forgivenAt.set(userId, next);
  return true;
}
