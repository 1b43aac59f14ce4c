import { setTimeout as sleep } from 'node:timers/promises';
import type { FastifyInstance, FastifyReply, FastifyRequest } from 'fastify';

export interface FaultMatch {
  method?: 'GET' | 'POST';
  /** A string must equal the path, without its query. */
  path: string | RegExp;
  /** How many of the next matching calls it strikes; 1 by default, and `Infinity` is allowed. */
  times?: number;
}

/** Without `afterCommit` a fault strikes before the API sees the request. */
export type Fault =
  | { kind: 'dropRequest' | 'dropReply' }
  | { kind: 'delay'; ms: number; afterCommit?: boolean }
  /** Until `release()`. A held request still lands after its sender has given up. */
  | { kind: 'hold'; afterCommit?: boolean }
  /** A string body is sent as an HTML page, and anything else as JSON. */
  | { kind: 'answer'; status: number; body: unknown; afterCommit?: boolean };

export interface ArmedFault {
  /** Resolves when the fault first strikes. */
  struck: Promise<void>;
  /** Lets held calls go on, and resolves when the API has dealt with them. */
  release: () => Promise<void>;
}

export interface SeenRequest {
  method: string;
  path: string;
  /** The path with its query. */
  url: string;
  body: unknown;
  /** What the API itself answered; unset until then, or if it never saw the request. */
  status?: number;
}

interface Rule {
  match: FaultMatch;
  fault: Fault;
  left: number;
  struck: Signal;
  released: Signal;
  handled: Promise<void>[];
}

type Signal = ReturnType<typeof signal>;

function signal() {
  let fire = () => {};
  const fired = new Promise<void>((resolve) => (fire = resolve));
  return { fire, fired };
}

function matches({ method, path }: FaultMatch, seen: SeenRequest) {
  const samePath = typeof path === 'string' ? path === seen.path : path.test(seen.path);
  return samePath && (method ?? seen.method) === seen.method;
}

function strikesAfterCommit(fault: Fault) {
  return fault.kind === 'dropReply' || ('afterCommit' in fault && fault.afterCommit === true);
}

/** A browser silently re-sends after a bare reset, so the line dies in a way that it reports. */
function cutLine(reply: FastifyReply) {
  reply.raw.socket?.end('HTTP/1.1 200 OK\r\nContent-Length: 1\r\nContent-Length: 2\r\n\r\n');
}

/** Adds the stand-in's controls to a server that is not listening yet. */
export function installFaults(app: FastifyInstance) {
  const requests: SeenRequest[] = [];
  const calls = new WeakMap<FastifyRequest, { seen: SeenRequest; rule?: Rule; handled: Signal }>();
  let rules: Rule[] = [];
  let reachable = true;

  /** Returns the payload that replaces the API's, if any. */
  async function strike({ fault, struck, released }: Rule, reply: FastifyReply) {
    struck.fire();
    if (fault.kind === 'delay') {
      await Promise.race([sleep(fault.ms, undefined, { ref: false }), released.fired]);
    } else if (fault.kind === 'hold') await released.fired;
    else if (fault.kind === 'answer') {
      const isPage = typeof fault.body === 'string';
      reply.code(fault.status).header('content-type', isPage ? 'text/html' : 'application/json');
      return isPage ? fault.body : JSON.stringify(fault.body);
    } else {
      cutLine(reply);
      return '';
    }
  }

  app.addHook('preHandler', async (request, reply) => {
    const { method, url, body } = request;
    const seen = { method, url, body, path: url.split('?')[0]! };
    if (!/^\/(app\b|$)/.test(seen.path)) {
      if (!reachable) {
        cutLine(reply);
        return reply.hijack();
      }
      requests.push(seen);
    }
    const rule = rules.find(({ match, left }) => left > 0 && matches(match, seen));
    const handled = signal();
    if (rule) {
      rule.left--;
      rule.handled.push(handled.fired);
    }
    const early = rule && !strikesAfterCommit(rule.fault) ? await strike(rule, reply) : undefined;
    if (early === undefined) return void calls.set(request, { seen, rule, handled });
    handled.fire();
    return reply.send(early);
  });

  app.addHook('onSend', async (request, reply, payload) => {
    const call = calls.get(request);
    if (!call) return payload;
    call.seen.status = reply.statusCode;
    call.handled.fire();
    const late = call.rule && strikesAfterCommit(call.rule.fault) && call.rule;
    return (late ? await strike(late, reply) : undefined) ?? payload;
  });

  return {
    /** Every API call that arrived, oldest first. The web build's files are left out. */
    requests,

    /** Arms a fault. Where several match a call, the oldest strikes. */
    fault(match: FaultMatch, fault: Fault): ArmedFault {
      const left = match.times ?? 1;
      const rule: Rule = { match, fault, left, struck: signal(), released: signal(), handled: [] };
      rules.push(rule);
      async function release() {
        rule.left = 0;
        rule.released.fire();
        await Promise.all(rule.handled);
      }
      return { struck: rule.struck.fired, release };
    },

    /** While false, every API call fails as a lost connection. The web build still loads. */
    setReachable(value: boolean) {
      reachable = value;
    },

    /** Disarms every fault, lets held calls go on, and makes the API reachable. */
    clearFaults() {
      for (const rule of rules) rule.released.fire();
      rules = [];
      reachable = true;
    },
  };
}
