import { isKeptStatus, type Refusal, type SettleReply } from '@giftcards/rules';
import { violates } from '../database/errors';
import { LEDGER_ROW, type LedgerRow } from '../database/ledgerRows';
import { statement } from '../database/statement';
import type { Context } from './context';
import { toTransaction } from './entries';
import { Refused } from './refused';

export interface RequestKey {
  merchantId: string;
  clientRef: string;
}

interface FirstResult {
  status: number;
  body: unknown;
}

const CANCELLED = new Refused({
  code: 'request_cancelled',
  message: 'This request was cancelled. Nothing was changed.',
});

const INSERT = `
  insert into first_results (merchant_id, client_ref, status, body, created_at)
  values ($merchantId, $clientRef, $status, $body, $now)`;

type Kept = RequestKey & { status: number; body: string; now: Date };
const insert = statement<Kept, never>(INSERT);
const insertIfFirst = statement<Kept, object>(`${INSERT} on conflict do nothing returning status`);

const select = statement<RequestKey, FirstResult & LedgerRow>(`
  select r.status, r.body, ${LEDGER_ROW} from first_results r
  left join transactions t on t.merchant_id = $merchantId and t.id = r.transaction_id
  where r.merchant_id = $merchantId and r.client_ref = $clientRef`);

async function findFirst({ database }: Context, key: RequestKey): Promise<FirstResult | null> {
  const [row] = await select(database, key);
  // As it was first answered, and so before any void.
  return row
    ? { status: row.status, body: row.body ?? toTransaction({ ...row, voided: null }) }
    : null;
}

/** Keeps the refusal unless another result came first, and returns whichever stands. */
async function keepRefusal(
  context: Context,
  key: RequestKey,
  { status, refusal }: Refused,
): Promise<FirstResult | null> {
  const kept = { ...key, status, body: JSON.stringify(refusal), now: context.clock() };
  const inserted = await insertIfFirst(context.database, kept);
  return inserted.length > 0 ? { status, body: refusal } : findFirst(context, key);
}

/** The last step of a write's transaction. It fails, undoing the write, if a result came first. */
export async function keepSuccess<Body>(
  { database, clock }: Context,
  key: RequestKey,
  body: Body,
): Promise<Body> {
  await insert(database, { ...key, status: 200, body: JSON.stringify(body), now: clock() });
  return body;
}

function answerWith({ status, body }: FirstResult): unknown {
  if (status !== 200) throw new Refused(body as Refusal);
  return body;
}

/** Answers a request whose `clientRef` is known to have a result. */
export async function repeatFirst(context: Context, key: RequestKey): Promise<unknown> {
  const first = await findFirst(context, key);
  if (!first) throw new Error('A first result was deleted');
  return answerWith(first);
}

/** Answers a refused write: with an earlier result if there is one, else with the refusal. */
export async function refuseOnce(
  context: Context,
  key: RequestKey,
  refused: Refused,
): Promise<unknown> {
  const first = isKeptStatus(refused.status)
    ? await keepRefusal(context, key, refused)
    : await findFirst(context, key);
  if (!first) throw refused;
  return answerWith(first);
}

export function isRepeat(error: unknown): boolean {
  return violates(error, 'one_result_per_client_ref');
}

/**
 * Gives a `clientRef` one result for good. `write` keeps its own success in its own commit. A
 * repeat is not looked for beforehand: it runs, collides with the first result and gets that.
 */
export async function answerOnce(
  context: Context,
  key: RequestKey,
  write: () => Promise<unknown>,
): Promise<unknown> {
  try {
    return await write();
  } catch (error) {
    if (error instanceof Refused) return refuseOnce(context, key, error);
    if (isRepeat(error)) return repeatFirst(context, key);
    throw error;
  }
}

/** Returns the first result, or makes a cancellation the first result so no late copy can land. */
export async function settleRequest(context: Context, key: RequestKey): Promise<SettleReply> {
  const first = await keepRefusal(context, key, CANCELLED);
  if (!first) throw new Error('A first result was deleted');
  const cancelled = first.status !== 200 && (first.body as Refusal).code === CANCELLED.refusal.code;
  return cancelled ? { outcome: 'cancelled' } : { outcome: 'done', ...first };
}
