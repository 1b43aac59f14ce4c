import { book, cardAfter, lockFor, type Booking } from '../database/book';
import type { Database } from '../database/connection';
import type { SeenCard } from '../database/ledgerRows';
import { judgeTill } from './access';
import { readFacts, type Asked, type Facts } from './bookingFacts';
import { admitCaller, type Caller } from './caller';
import { planChange } from './cardChanges';
import type { Context } from './context';
import { toTransaction } from './entries';
import { isRepeat, refuseOnce, repeatFirst } from './firstResults';
import { notFound, orRefuse, Refused } from './refused';
import { planVoid, tidyReason } from './voids';

export interface Waiting extends Asked {
  resolve: (answer: unknown) => void;
  reject: (error: unknown) => void;
}

/** What the round has judged so far and has yet to write. */
interface Draft {
  bookings: Map<Waiting, Booking>;
  /** By number, as the bookings leave them. */
  cards: Map<string, SeenCard>;
  clientRefs: Set<string>;
  postponed: Waiting[];
}

/** Throws the refusal, if there is one. */
function plan({ request }: Asked, facts: Facts, caller: Caller, now: Date): Booking {
  const till = orRefuse(judgeTill(caller, request.shiftId));
  const occasion = { caller, till, clientRef: request.clientRef, now };
  if (request.type !== 'void') return planChange(request, facts, occasion);
  if (!facts.original) throw notFound('transaction');
  return orRefuse(planVoid(facts.original, occasion, tidyReason(request.reason)));
}

/** Answers the request, or adds it to the draft's bookings, or postpones it. */
function judge(context: Context, draft: Draft, waiting: Waiting, facts: Facts): void {
  const { request, resolve } = waiting;
  const now = context.clock();
  const caller = admitCaller(facts.caller, waiting.key, now);
  const key = { merchantId: caller.merchantId, clientRef: request.clientRef.toLowerCase() };
  if (facts.answered) return resolve(repeatFirst(context, key));

  // A card that the draft has changed can take more changes, which then land together. A void
  // needs its history read again, and a refusal must not rest on what may yet fail to land.
  const number =
    request.type === 'void' ? facts.original?.cardNumber : facts.card && request.cardNumber;
  const changed = number ? draft.cards.get(number) : undefined;
  if (draft.clientRefs.has(key.clientRef) || (changed && request.type === 'void')) {
    draft.postponed.push(waiting);
    return;
  }
  try {
    const booking = plan(waiting, changed ? { ...facts, card: changed } : facts, caller, now);
    draft.bookings.set(waiting, booking);
    draft.cards.set(booking.entry.card_number, cardAfter(booking));
    draft.clientRefs.add(key.clientRef);
  } catch (error) {
    if (!(error instanceof Refused)) throw error;
    if (changed) draft.postponed.push(waiting);
    else resolve(refuseOnce(context, key, error));
  }
}

/** One read, the rules, and one write. Returns the numbers of the cards whose bookings landed. */
async function readJudgeWrite(
  context: Context,
  database: Database,
  group: Waiting[],
  draft: Draft,
): Promise<Set<string>> {
  const allFacts = await readFacts(database, group);
  group.forEach((waiting, index) => {
    try {
      judge(context, draft, waiting, allFacts[index] as Facts);
    } catch (error) {
      waiting.reject(error);
    }
  });
  return book(database, [...draft.bookings.values()], { keepEach: true });
}

/**
 * Answers every request of the group, each by its own verdict. The first try takes no lock before
 * it writes. Requests that another write overtakes try again under locks, so none can starve.
 */
export async function bookGroup(
  context: Context,
  group: Waiting[],
  overtaken: Booking[] = [],
): Promise<void> {
  const { database } = context;
  const draft: Draft = {
    bookings: new Map(),
    cards: new Map(),
    clientRefs: new Set(),
    postponed: [],
  };
  const round =
    overtaken.length === 0
      ? readJudgeWrite(context, database, group, draft)
      : database.transaction().execute(async (transaction) => {
          await lockFor(transaction, overtaken);
          return readJudgeWrite(context, transaction, group, draft);
        });
  const landed = await round.catch((error: unknown) => {
    // A copy of one request got in after the read. The next read will show which.
    if (isRepeat(error)) return new Set<string>();
    throw error;
  });

  const lost = draft.bookings;
  for (const [waiting, { entry, otherShift }] of draft.bookings) {
    if (!landed.has(entry.card_number)) continue;
    waiting.resolve(toTransaction({ ...entry, voided: null, other_shift: otherShift }));
    lost.delete(waiting);
  }
  if (lost.size > 0) await bookGroup(context, [...lost.keys()], [...lost.values()]);
  if (draft.postponed.length > 0) await bookGroup(context, draft.postponed);
}
