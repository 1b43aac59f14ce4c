import type { TransactionRequest } from '@giftcards/rules';
import { bookGroup, type Waiting } from './bookingGroup';
import type { Context } from './context';
import { keyOfToken } from './tokens';

const LANES = 3;
/** One group that took the whole line would leave the other lanes idle. */
const LARGEST_GROUP = 12;
/** A group that takes longer, as when it waits on a lock, no longer keeps others out of its lane. */
const SLOW_GROUP_MS = 50;

/** Resolves with the transaction once it is committed, or with its `clientRef`'s first result. */
export type BookingQueue = (token: string, request: TransactionRequest) => Promise<unknown>;

function cardOf({ request }: Waiting): string[] {
  return request.type === 'void' ? [] : [request.cardNumber];
}

/**
 * A request goes at once when a lane is free. In a rush, those that arrive meanwhile go together,
 * sharing one read, one write and one flush to disk. It holds only requests not yet answered.
 */
export function createBookingQueue(context: Context): BookingQueue {
  let line: Waiting[] = [];
  const lanes = new Set<Waiting[]>();

  /** A request for a card that another lane is changing would only lose to it, so it stays. */
  function takeGroup(): Waiting[] {
    const busyCards = new Set([...lanes].flat().flatMap(cardOf));
    const free = line.filter((waiting) => !cardOf(waiting).some((card) => busyCards.has(card)));
    // One merchant to a group, so that a wait on its locks holds up no other merchant.
    const own = free.filter(({ key }) => key.merchantId === free[0]?.key.merchantId);
    const group = new Set(own.slice(0, LARGEST_GROUP));
    line = line.filter((waiting) => !group.has(waiting));
    return [...group];
  }

  function dispatch(): void {
    const group = lanes.size < LANES && line.length > 0 ? takeGroup() : [];
    if (group.length === 0) return;
    lanes.add(group);
    const laneIsFree = new Promise<void>((resolve) => {
      const slow = setTimeout(resolve, SLOW_GROUP_MS);
      void bookGroup(context, group)
        // Rejecting a request that has had its answer does nothing.
        .catch((error: unknown) => group.forEach((waiting) => waiting.reject(error)))
        .then(() => resolve(clearTimeout(slow)));
    });
    void laneIsFree.then(() => {
      lanes.delete(group);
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
