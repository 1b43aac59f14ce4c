import { clientRefField, deny, MANAGERS_ONLY } from '@giftcards/rules';
import type { z } from 'zod';
import type { Caller, IdentifyCaller } from '../services/auth/caller';
import type { SignInQueue } from '../services/auth/signInQueue';
import type { CounterContext } from '../services/ledger/oversight';
import { answerOnce } from '../services/ledger/storedResults';
import { orRefuse, Refused } from '../services/refused';
import { readInput, type Input, type InputSchemas, type RawInput } from './input';

export interface ServerContext extends CounterContext {
  signInQueue: SignInQueue;
  identifyCaller: IdentifyCaller;
}

interface Outline<Params, Query, Body, Reply> extends InputSchemas<Params, Query, Body> {
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  reply: z.ZodType<Reply>;
  /** The body has a `clientRef`, whose stored result answers every repeat. */
  once?: true;
}

/** Who may call, from the loosest: a locked session too; any user; a manager or an approval; a manager. */
type Access = 'locked' | 'staff' | 'approved' | 'manager';

/** A route as the server mounts it and as the OpenAPI file describes it. */
export interface Endpoint extends Outline<unknown, unknown, unknown, unknown> {
  access: 'anyone' | Access;
  respond: (context: ServerContext, token: string, raw: RawInput) => Promise<unknown>;
}

export function openEndpoint<Params, Query, Body, Reply>(
  outline: Outline<Params, Query, Body, Reply>,
  handle: (context: ServerContext, input: Input<Params, Query, Body>) => Promise<NoInfer<Reply>>,
): Endpoint {
  const respond: Endpoint['respond'] = (context, _token, raw) =>
    handle(context, orRefuse(readInput(outline, raw)));
  return { ...outline, access: 'anyone', respond };
}

type GuardedOutline<Params, Query, Body, Reply> = Outline<Params, Query, Body, Reply> & {
  access: Access;
};

function clientRefIn(body: unknown): string | undefined {
  return clientRefField.safeParse((body as { clientRef?: unknown } | null)?.clientRef).data;
}

/** The route's service proves the approval. */
function hasRights(access: Access, { role }: Caller, body: unknown): boolean {
  if (role === 'manager') return true;
  if (access === 'approved') return (body as { approval?: unknown } | null)?.approval != null;
  return access !== 'manager';
}

const LOCKED = new Refused({
  code: 'session_locked',
  message: 'This tablet is locked. Enter your PIN or password to continue.',
});

/** The guards answer in one order everywhere: session, lock, stored result, role, input. */
export function guardedEndpoint<Params, Query, Body, Reply>(
  outline: GuardedOutline<Params, Query, Body, Reply>,
  handle: (
    context: CounterContext,
    caller: Caller,
    input: Input<Params, Query, Body>,
  ) => Promise<NoInfer<Reply>>,
): Endpoint {
  const respond: Endpoint['respond'] = async (context, token, raw) => {
    const caller = await context.identifyCaller(token);
    if (caller.locked && outline.access !== 'locked') throw LOCKED;
    const isAllowed = hasRights(outline.access, caller, raw.body);
    const input = isAllowed ? readInput(outline, raw) : deny(MANAGERS_ONLY);
    if (input.ok) return handle(context, caller, input.value);
    const refuse = (): Promise<never> => Promise.reject(new Refused(input.refusal));
    const clientRef = outline.once && clientRefIn(raw.body);
    const { merchantId, userId } = caller;
    return clientRef ? answerOnce(context, { merchantId, userId, clientRef }, refuse) : refuse();
  };
  return { ...outline, respond };
}
