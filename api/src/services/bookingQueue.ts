import type { TransactionRequest } from '@giftcards/rules';
import { bookGroup, type Waiting } from './bookingGroup';
import type { Context } from './context';
import { keyOfToken } from './tokens';

const LANES = 2;
const LARGEST_GROUP = 64;
/** A group that takes longer, as when it waits on a lock, no longer keeps others out of its lane. */
const SLOW_GROUP_MS = 50;

/** Resolves with the transaction once it is committed, or with its `clientRef`'s first result. */
export type BookingQueue = (token: string, request: TransactionRequest) => Promise<unknown>;

/**
 * A request goes at once when a lane is free. In a rush, those that arrive meanwhile go together,
 * sharing one read, one write and one flush to disk. It holds only requests not yet answered.
 */
export function createBookingQueue(context: Context): BookingQueue {
  const line: Waiting[] = [];
  let busyLanes = 0;

  function dispatch(): void {
    if (busyLanes === LANES || line.length === 0) return;
    busyLanes++;
    const group = line.splice(0, LARGEST_GROUP);
    const laneIsFree = new Promise<void>((resolve) => {
      const slow = setTimeout(resolve, SLOW_GROUP_MS);
      void bookGroup(context, group)
        // Rejecting a request that has had its answer does nothing.
        .catch((error: unknown) => group.forEach((waiting) => waiting.reject(error)))
        .then(() => resolve(clearTimeout(slow)));
    });
    void laneIsFree.then(() => {
      busyLanes--;
      setImmediate(dispatch);
    });
  }

  return (token, request) =>
    new Promise((resolve, reject) => {
      line.push({ key: keyOfToken(token), request, resolve, reject });
      // After this turn of the event loop, so that requests that arrived together go together.
      setImmediate(dispatch);
    });
}
