import type { Transaction, TransactionRequest } from '@giftcards/rules';
import type { BookedEntry } from '../database/ledgerRows';
import type { Caller } from './caller';
import { attemptChange } from './cardChanges';
import type { Context } from './context';
import { toTransaction } from './entries';
import { attemptVoid } from './voids';

/** One read of the session and the facts, ready to be judged and written. */
export interface Attempt {
  caller: Caller;
  /** Null when another write made the facts stale. */
  book: () => Promise<BookedEntry | null>;
}

// A miss means that another write changed the verdict, so the next attempt nearly always ends it.
const MAX_ATTEMPTS = 50;

/** Two round trips: one read, which also checks the session, and one guarded write. */
export async function beginTransaction(
  context: Context,
  token: string,
  request: TransactionRequest,
): Promise<{ caller: Caller; finish: () => Promise<Transaction> }> {
  const attempt = (): Promise<Attempt> =>
    request.type === 'void'
      ? attemptVoid(context, token, request)
      : attemptChange(context, token, request);
  const first = await attempt();

  async function finish(): Promise<Transaction> {
    let booked = await first.book();
    for (let attempts = 1; !booked; attempts++) {
      if (attempts === MAX_ATTEMPTS) throw new Error('The guard keeps refusing what rules allow');
      booked = await (await attempt()).book();
    }
    return toTransaction(booked, null);
  }
  return { caller: first.caller, finish };
}
