import { Refused } from './refused';

const AT_ONCE = 2;
const LONGEST_LINE = 250;

export type SignInQueue = <Value>(signIn: () => Promise<Value>) => Promise<Value>;

/** Runs sign-ins two at a time, so a burst leaves cores and database connections for sales. */
export function createSignInQueue(): SignInQueue {
  const line: (() => void)[] = [];
  let running = 0;

  return async (signIn) => {
    if (line.length >= LONGEST_LINE) {
      const message = 'Many people are signing in. Try again in a few seconds.';
      throw new Refused({ code: 'too_many_attempts', message }, 5);
    }
    if (running < AT_ONCE) running++;
    else await new Promise<void>((resolve) => line.push(resolve));
    try {
      return await signIn();
    } finally {
      const next = line.shift();
      if (next) next();
      else running--;
    }
  };
}
