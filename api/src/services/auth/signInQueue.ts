import pLimit from 'p-limit';
import type { Context } from '../context';
import { Refused } from '../refused';

const AT_ONCE = 2;
const LONGEST_LINE = 250;

export type SignInQueue = <Value>(signIn: () => Promise<Value>) => Promise<Value>;

export interface SecretContext extends Context {
  /** For those who are signed in, so that strangers' sign-ins hold up no unlock or approval. */
  secretQueue: SignInQueue;
}

/** Runs sign-ins two at a time, so a burst leaves cores and database connections for sales. */
export function createSignInQueue(): SignInQueue {
  const limit = pLimit(AT_ONCE);
  return async (signIn) => {
    if (limit.pendingCount < LONGEST_LINE) return limit(signIn);
    const message = 'Many people are signing in. Try again in a few seconds.';
    throw new Refused({ code: 'too_many_attempts', message }, 5);
  };
}
