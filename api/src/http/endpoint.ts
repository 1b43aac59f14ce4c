import { clientRefField } from '@giftcards/rules';
import type { z } from 'zod';
import type { BookingQueue } from '../services/bookingQueue';
import { identifyCaller, type Caller } from '../services/caller';
import type { Context } from '../services/context';
import { answerOnce } from '../services/firstResults';
import { forbidden, orRefuse, Refused } from '../services/refused';
import type { SignInQueue } from '../services/signInQueue';
import { readInput, type Input, type InputSchemas, type RawInput } from './input';

export interface ServerContext extends Context {
  signInQueue: SignInQueue;
  bookingQueue: BookingQueue;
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

function clientRefIn(body: unknown): string | undefined {
  return clientRefField.safeParse((body as { clientRef?: unknown } | null)?.clientRef).data;
}

/** The guards answer in one order everywhere: session, first result, role, input. */
export function guardedEndpoint<Params, Query, Body, Reply>(
  outline: GuardedOutline<Params, Query, Body, Reply>,
  handle: (
    context: Context,
    caller: Caller,
    input: Input<Params, Query, Body>,
  ) => Promise<NoInfer<Reply>>,
): Endpoint {
  const respond: Endpoint['respond'] = async (context, token, raw) => {
    const caller = await identifyCaller(context, token);
    function run(): Promise<Reply> {
      if (outline.access === 'manager' && caller.role !== 'manager') {
        throw new Refused(forbidden('Only a manager can do this.'));
      }
      return handle(context, caller, orRefuse(readInput(outline, raw)));
    }
    const clientRef = outline.once && clientRefIn(raw.body);
    return clientRef
      ? answerOnce(context, { merchantId: caller.merchantId, clientRef }, run)
      : run();
  };
  return { ...outline, respond };
}

/** For a service that checks the session and the `clientRef` in its own read, to save a trip. */
export function selfGuardingEndpoint<Params, Query, Body, Reply>(
  outline: GuardedOutline<Params, Query, Body, Reply> & { access: 'staff' },
  handle: (
    context: ServerContext,
    token: string,
    input: Input<Params, Query, Body>,
  ) => Promise<unknown>,
): Endpoint {
  const forBadInput = guardedEndpoint(outline, () => Promise.reject(new Error('Input was valid')));
  const respond: Endpoint['respond'] = (context, token, raw) => {
    const input = readInput(outline, raw);
    return input.ok
      ? handle(context, token, input.value)
      : forBadInput.respond(context, token, raw);
  };
  return { ...outline, respond };
}
