import { isKeptStatus, type Refusal, type SettleReply } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { violates } from '../../database/errors';
import { statement } from '../../database/statement';
import type { Context } from '../context';
import { toTransaction, type Entry } from './entries';
import { mayStoreRefusal, TOO_MANY_REFUSALS } from './refusalLimit';
import { Refused } from '../refused';

export interface RequestKey {
  merchantId: string;
  userId: string | null;
  clientRef: string;
}

interface StoredResult {
  status: number;
  body: unknown;
}

const CANCELLED = new Refused({
  code: 'request_cancelled',
  message: 'This request was cancelled. Nothing was changed.',
});

const INSERT = `
  insert into stored_results (merchant_id, client_ref, status, body, created_at)
  values ($merchantId, $clientRef, $status, $body, $now)`;

type NewResult = RequestKey & { status: number; body: string; now: Date };
const insert = statement<NewResult, never>(INSERT);
const insertIfFirst = statement<NewResult, object>(
  `${INSERT} on conflict do nothing returning status`,
);

const select = statement<RequestKey, StoredResult & Entry>(`
  select r.status, r.body, e.* from stored_results r
  left join entries e on e.merchant_id = $merchantId and e.id = r.entry_id
  where r.merchant_id = $merchantId and r.client_ref = $clientRef`);

async function findStored({ database }: Context, key: RequestKey): Promise<StoredResult | null> {
  const [row] = await select(database, key);
  // As it was first answered, and so before any void.
  return row ? { status: row.status, body: row.body ?? toTransaction(row) } : null;
}

/** Stores the refusal unless another result came first, and returns whichever stands. */
async function storeRefusal(
  context: Context,
  key: RequestKey,
  { status, refusal }: Refused,
): Promise<StoredResult> {
  const row = { ...key, status, body: JSON.stringify(refusal), now: context.clock() };
  const inserted = mayStoreRefusal(key.userId) ? await insertIfFirst(context.database, row) : [];
  const stands = inserted.length > 0 ? { status, body: refusal } : await findStored(context, key);
  if (!stands) throw TOO_MANY_REFUSALS;
  return stands;
}

/** Thrown by a write that finds its `clientRef` taken. */
export class AlreadyAnswered extends Error {}

export function isRepeat(error: unknown): boolean {
  return error instanceof AlreadyAnswered || violates(error, 'one_result_per_client_ref');
}

/**
 * Gives a `clientRef` one result for good. `write` stores its own success in its own commit. A
 * repeat is not looked for beforehand: it runs, meets the stored result and gets that.
 */
export async function answerOnce<Result>(
  context: Context,
  key: RequestKey,
  write: () => Promise<Result>,
): Promise<Result> {
  try {
    return await write();
  } catch (error) {
    if (!(error instanceof Refused) && !isRepeat(error)) throw error;
    const stored =
      error instanceof Refused && isKeptStatus(error.status)
        ? await storeRefusal(context, key, error)
        : await findStored(context, key);
    if (!stored) throw error;
    if (stored.status !== 200) throw new Refused(stored.body as Refusal);
    return stored.body as Result;
  }
}

/** `answerOnce`, for a write that a repeat must not even begin: its approval could cost a try. */
export function answerOnceAhead<Result>(
  context: Context,
  key: RequestKey,
  write: () => Promise<Result>,
): Promise<Result> {
  return answerOnce(context, key, async () => {
    if (await findStored(context, key)) throw new AlreadyAnswered();
    return write();
  });
}

/** `answerOnce`, in a transaction, for a write that changes no card's balance or points. */
export function writeOnce<Result>(
  context: Context,
  key: RequestKey,
  write: (transaction: Database) => Promise<Result>,
): Promise<Result> {
  return answerOnce(context, key, () =>
    context.database.transaction().execute(async (transaction) => {
      const result = await write(transaction);
      const body = JSON.stringify(result);
      await insert(transaction, { ...key, status: 200, body, now: context.clock() });
      return result;
    }),
  );
}

/** Returns the stored result, or stores a cancellation in its place so no late copy can land. */
export async function settleRequest(context: Context, key: RequestKey): Promise<SettleReply> {
  const stored = await storeRefusal(context, key, CANCELLED);
  const cancelled = (stored.body as Partial<Refusal>).code === CANCELLED.refusal.code;
  return cancelled ? { outcome: 'cancelled' } : { outcome: 'done', ...stored };
}
