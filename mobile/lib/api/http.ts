import { refusalSchema, type ShownRefusal } from '@giftcards/rules';
import type { ZodType } from 'zod';

export const REQUEST_TIMEOUT_MS = 5000;

export interface Call<Value> {
  path: string;
  /** A call with a body is a POST. */
  body?: object;
  schema: ZodType<Value>;
}

export type Failure =
  | { kind: 'refused'; status: number; refusal: ShownRefusal; retryAfterSeconds: number | null }
  /** No reply, a 5xx, or one that is not the API's. The server may or may not have acted. */
  | { kind: 'unknown'; status?: number; retryAfterSeconds?: number | null };

export type Answer<Value> = { kind: 'ok'; value: Value } | Failure;

export type Send = <Value>(call: Call<Value>) => Promise<Answer<Value>>;

export interface Endpoint {
  address: string;
  token?: string;
  timeoutMs?: number;
  onServerTime?: (time: number) => void;
}

/** What a status and body mean, whether they came directly or from `settle`. */
export function interpret<Value>(
  status: number,
  body: unknown,
  schema: ZodType<Value>,
  retryAfterSeconds: number | null = null,
): Answer<Value> {
  if (status === 200) {
    const { success, data } = schema.safeParse(body);
    return success ? { kind: 'ok', value: data } : { kind: 'unknown' };
  }
  const { data: refusal } = refusalSchema.safeParse(body);
  if (!refusal || status >= 500) return { kind: 'unknown', status, retryAfterSeconds };
  return { kind: 'refused', status, refusal, retryAfterSeconds };
}

async function fetchAnswer<Value>(
  endpoint: Endpoint,
  call: Call<Value>,
  signal: AbortSignal,
): Promise<Answer<Value>> {
  const response = await fetch(endpoint.address + call.path, {
    method: call.body ? 'POST' : 'GET',
    headers: {
      ...(call.body && { 'content-type': 'application/json' }),
      ...(endpoint.token && { authorization: `Bearer ${endpoint.token}` }),
    },
    body: call.body && JSON.stringify(call.body),
    signal,
  });
  const retryAfter = Number(response.headers.get('retry-after')) || null;
  // A proxy's own page is no JSON, but its status still says what happened.
  const body: unknown = await response.json().catch(() => null);
  const answer = interpret(response.status, body, call.schema, retryAfter);
  const serverTime = Date.parse(response.headers.get('date') ?? '');
  if (answer.kind !== 'unknown' && serverTime) endpoint.onServerTime?.(serverTime);
  return answer;
}

/** The app's one HTTP client. It never throws and never retries. */
export async function exchange<Value>(
  endpoint: Endpoint,
  call: Call<Value>,
): Promise<Answer<Value>> {
  const abort = new AbortController();
  const timer = setTimeout(() => abort.abort(), endpoint.timeoutMs ?? REQUEST_TIMEOUT_MS);
  // On Android, a body that is aborted just as it arrives neither resolves nor rejects.
  const timedOut = new Promise<never>((_, reject) =>
    abort.signal.addEventListener('abort', reject),
  );
  try {
    return await Promise.race([fetchAnswer(endpoint, call, abort.signal), timedOut]);
  } catch {
    return { kind: 'unknown' };
  } finally {
    clearTimeout(timer);
  }
}
