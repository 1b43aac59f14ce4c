import { clientRefField } from '@giftcards/rules';
import type { z } from 'zod';
import { identifyCaller, type Caller } from '../services/caller';
import type { Context } from '../services/context';
import { answerOnce } from '../services/firstResults';
import { forbidden, orRefuse, Refused } from '../services/refused';
import type { SignInQueue } from '../services/signInQueue';
import { readInput, type Input, type InputSchemas, type RawInput } from './input';

export interface ServerContext extends Context {
  signInQueue: SignInQueue;
}

interface Outline<Params, Query, Body, Reply> extends InputSchemas<Params, Query, Body> {
  method: 'GET' | 'POST';
  path: string;
  summary: string;
  reply: z.ZodType<Reply>;
  /** The body has a `clientRef`, whose first result answers every repeat. */
  once?: true;
}

/** A route as the server mounts it and as the OpenAPI file describes it. */
export interface Endpoint extends Outline<unknown, unknown, unknown, unknown> {
  access: 'anyone' | 'staff' | 'manager';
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
  access: 'staff' | 'manager';
};

interface Begun<Reply> {
  caller: Caller;
  finish: () => Promise<Reply>;
}

function clientRefIn(body: unknown): string | undefined {
  return clientRefField.safeParse((body as { clientRef?: unknown } | null)?.clientRef).data;
}

/**
 * For a route whose first read also identifies the caller, to save a round trip. The guards
 * answer in one order everywhere: session, role, first result, input.
 */
export function readAheadEndpoint<Params, Query, Body, Reply>(
  outline: GuardedOutline<Params, Query, Body, Reply>,
  begin: (
    context: Context,
    token: string,
    input: Input<Params, Query, Body>,
  ) => Promise<Begun<NoInfer<Reply>>>,
): Endpoint {
  const respond: Endpoint['respond'] = async (context, token, raw) => {
    const input = readInput(outline, raw);
    const { caller, finish }: Begun<Reply> = input.ok
      ? await begin(context, token, input.value)
      : {
          caller: await identifyCaller(context, token),
          finish: () => Promise.reject(new Refused(input.refusal)),
        };
    if (outline.access === 'manager' && caller.role !== 'manager') {
      throw new Refused(forbidden('Only a manager can do this.'));
    }
    const clientRef = outline.once && clientRefIn(raw.body);
    if (!clientRef) return finish();
    return answerOnce(context, { merchantId: caller.merchantId, clientRef }, finish);
  };
  return { ...outline, respond };
}

export function guardedEndpoint<Params, Query, Body, Reply>(
  outline: GuardedOutline<Params, Query, Body, Reply>,
  handle: (
    context: Context,
    caller: Caller,
    input: Input<Params, Query, Body>,
  ) => Promise<NoInfer<Reply>>,
): Endpoint {
  return readAheadEndpoint(outline, async (context, token, input) => {
    const caller = await identifyCaller(context, token);
    return { caller, finish: () => handle(context, caller, input) };
  });
}
