import { isKeptStatus, type ShownRefusal } from '@giftcards/rules';
import { backoff } from '../api/backoff';
import { writeResultSchema, calls, type WriteResult, type Change } from '../api/calls';
import { interpret, type Answer, type Send } from '../api/http';
import type { Journal } from './journal';

/** `checking` still repeats the request; `settling` only asks what became of it. */
export type WritePhase = 'idle' | 'sending' | 'checking' | 'settling';

type Result =
  | { kind: 'booked'; written: WriteResult }
  | { kind: 'refused'; refusal: ShownRefusal }
  /** The server has promised that the request will never land. */
  | { kind: 'cancelled' };

export type Outcome =
  /** `earlier` marks the result of an interrupted request, not of the one just submitted. */
  | (Result & { earlier: boolean })
  /** The session ended first. The journal keeps the doubt for the next one. */
  | { kind: 'interrupted' };

export interface WriterParts {
  send: Send;
  journal: Journal;
  mintRef: () => string;
  onPhase: (phase: WritePhase) => void;
  /** Aborted when the session ends. */
  signal: AbortSignal;
  resendForMs?: number;
  pauseMs?: number;
}

export interface Writer {
  /** Null if another write is in hand, as with a double tap. Throws only before sending. */
  submit: (change: Change<WriteResult>) => Promise<Outcome | null>;
  /** Settles one request left by an earlier run; null if there is none. */
  recover: () => Promise<Outcome | null>;
  /** Says that the last outcome has been seen. Until then, a restart finds it again. */
  acknowledge: () => Promise<void>;
}

function resultOf(answer: Answer<WriteResult>): Result | null {
  if (answer.kind === 'unknown') return null;
  if (answer.kind === 'ok') return { kind: 'booked', written: answer.value };
  const { refusal } = answer;
  return refusal.code === 'request_cancelled'
    ? { kind: 'cancelled' }
    : { kind: 'refused', refusal };
}

/** The one path for every change: store the reference, send, repeat, settle. */
export function createWriter(parts: WriterParts): Writer {
  const { send, journal, onPhase, signal, resendForMs = 30_000, pauseMs = 500 } = parts;
  let busy = false;
  let unacknowledged: string | null = null;
  let attempts = 0;

  const pause = (): Promise<void> =>
    new Promise((resolve) => setTimeout(resolve, backoff(attempts++, pauseMs, 8 * pauseMs)));

  async function settle(clientRef: string): Promise<Result | null> {
    onPhase('settling');
    while (!signal.aborted) {
      const answer = await send(calls.settle(clientRef));
      if (answer.kind === 'ok') {
        const settled = answer.value;
        if (settled.outcome === 'cancelled') return { kind: 'cancelled' };
        const result = resultOf(interpret(settled.status, settled.body, writeResultSchema));
        if (result) return result;
      }
      await pause();
    }
    return null;
  }

  async function deliver(change: Change<WriteResult>, clientRef: string): Promise<Result | null> {
    const call = { ...change, body: { ...change.body, clientRef } };
    const giveUpAt = performance.now() + resendForMs;
    const first = resultOf(await send(call));
    if (first) return first;
    // Each copy of a wrong PIN would spend another of the manager's tries.
    if ('approval' in change.body) return settle(clientRef);

    onPhase('checking');
    for (await pause(); !signal.aborted && performance.now() < giveUpAt; await pause()) {
      const answer = await send(call);
      // A 401, 403 or 429 speaks of this attempt only: the first one may still have landed.
      if (answer.kind === 'refused' && !isKeptStatus(answer.status)) break;
      if (answer.kind !== 'unknown') return resultOf(answer);
    }
    return settle(clientRef);
  }

  function conclude(clientRef: string, result: Result | null, earlier: boolean): Outcome {
    if (!result) return { kind: 'interrupted' };
    unacknowledged = clientRef;
    return { ...result, earlier };
  }

  async function acknowledge(): Promise<void> {
    const clientRef = unacknowledged;
    if (clientRef === null) return;
    await journal.remove(clientRef);
    if (unacknowledged === clientRef) unacknowledged = null;
  }

  async function settleLeftover(): Promise<Outcome | null> {
    await acknowledge();
    const [clientRef] = await journal.list();
    return clientRef ? conclude(clientRef, await settle(clientRef), true) : null;
  }

  async function alone(work: () => Promise<Outcome | null>): Promise<Outcome | null> {
    if (busy) return null;
    busy = true;
    attempts = 0;
    try {
      return await work();
    } finally {
      busy = false;
      onPhase('idle');
    }
  }

  return {
    acknowledge,
    recover: () => alone(settleLeftover),
    submit: (change) =>
      alone(async () => {
        onPhase('sending');
        const leftover = await settleLeftover();
        if (leftover) return leftover;
        const clientRef = parts.mintRef();
        await journal.add(clientRef);
        return conclude(clientRef, await deliver(change, clientRef), false);
      }),
  };
}
