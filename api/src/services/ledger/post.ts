// Decides who goes when, so that a held card stops only itself, and a merchant only its own.
import { setTimeout as sleep } from 'node:timers/promises';
import pLimit, { type LimitFunction } from 'p-limit';
import { DatabaseUnavailable } from '../../database/errors';
import { judgeShift, type Actor } from '../actor';
import type { Context } from '../context';
import { inGroups } from '../groups';
import { Busy, orRefuse, Refused } from '../refused';
import { attempt, type Queued } from './attempt';
import type { Operation, Post, Posting } from './operation';
import { answerOnce } from './storedResults';

const LANES = 2;
const LARGEST_GROUP = 16;
/** Of one merchant's operations, on one server. More are turned away at once. */
export const MOST_UNANSWERED = 500;
/** Of the pool's connections, how many may be waiting for a row. */
const MOST_WAITING = 4;
const SHORTEST_WAIT_MS = 20;
const PATIENCE_MS = 3000;

interface MerchantTurns {
  unanswered: number;
  /** Keeps its part of the shared line short, so that its rush puts no one far back. */
  shared: LimitFunction;
  apart: LimitFunction;
}

/** What a shared commit answers for an operation that it could not take. */
const GO_APART = Symbol();

/** Its one card or original. An operation on more, or with more to write, shares no commit. */
function soleSubject({ subjects, inTransaction }: Operation): string | undefined {
  const { cardNumbers, originalIds } = subjects;
  const isSmall = !inTransaction && cardNumbers.length + originalIds.length === 1;
  return isSmall ? (cardNumbers[0] ?? originalIds[0]) : undefined;
}

function subjectOf({ item: { actor, operation } }: Queued): string {
  return actor.merchantId + (soleSubject(operation) ?? operation.clientRef);
}

/** One for a subject that is being written would only lose to that write, so it stays in line. */
function free(line: Queued[], running: Queued[]): Queued[] {
  const busy = new Set(running.map(subjectOf));
  return line.filter((queued) => !busy.has(subjectOf(queued)));
}

/** The way into the ledger, for the counter and the operator alike. Only `openings.ts` has its own. */
export function createPost(context: Context): Post {
  const waiting = pLimit(MOST_WAITING);
  const merchants = new Map<string, MerchantTurns>();

  function turnsOf({ merchantId }: Actor): MerchantTurns {
    const known = merchants.get(merchantId);
    const turns = known ?? {
      unanswered: 0,
      shared: pLimit(LANES * LARGEST_GROUP),
      apart: pLimit(2),
    };
    merchants.set(merchantId, turns);
    return turns;
  }

  /** Operations of any merchants share one read, one write and one flush to disk. */
  const share = inGroups<Posting, unknown>({
    lanes: LANES,
    take: (line, running) => free(line, running).slice(0, LARGEST_GROUP),
    async run(group) {
      const blocked = await attempt(context, group).catch((error: unknown) => {
        if (error instanceof DatabaseUnavailable) throw error;
        // Apart, it will fail only the operation that caused it.
        return group;
      });
      for (const { resolve } of blocked) resolve(GO_APART);
    },
  });

  /** One subject's operations wait for its row if a connection can be spared, and else poll. */
  const goApart = inGroups<Posting, unknown>({
    lanes: Infinity,
    take(line, running) {
      const [first, ...rest] = free(line, running);
      return first ? [first, ...rest.filter((next) => subjectOf(next) === subjectOf(first))] : [];
    },
    async run(group) {
      const { apart } = turnsOf((group[0] as Queued).item.actor);
      let left = group;
      while (left.length > 0) {
        const blocked = await apart(attempt, context, left);
        const now = performance.now();
        left = blocked.filter(({ item }) => item.deadline > now);
        for (const { item, reject } of blocked) {
          if (item.deadline <= now) reject(new Busy('A card or the shift is in use elsewhere.'));
        }
        if (left.length === 0) return;
        const waitMs = Math.min(...left.map(({ item }) => item.deadline)) - now + SHORTEST_WAIT_MS;
        if (waiting.activeCount < MOST_WAITING)
          left = await waiting(attempt, context, left, waitMs);
        // The longer it has waited, the less often it asks.
        else await sleep(SHORTEST_WAIT_MS + Math.max(0, PATIENCE_MS - waitMs) / 3);
      }
    },
  });

  async function land(posting: Posting): Promise<unknown> {
    const { actor, operation } = posting;
    if (actor.role !== 'operator') orRefuse(judgeShift(actor, operation.shiftId));
    const turns = turnsOf(actor);
    if (turns.unanswered >= MOST_UNANSWERED) throw new Busy('The server has too much to do.');
    turns.unanswered++;
    try {
      const result = soleSubject(operation) ? await turns.shared(share, posting) : GO_APART;
      return result === GO_APART ? await goApart(posting) : result;
    } catch (error) {
      if (error instanceof Refused) await operation.beforeRefusing?.(error.refusal);
      throw error;
    } finally {
      turns.unanswered--;
    }
  }

  return <Result>(actor: Actor, operation: Operation<Result>) => {
    const clientRef = operation.clientRef.toLowerCase();
    const deadline = performance.now() + PATIENCE_MS;
    const posting = { actor, operation: { ...operation, clientRef }, deadline };
    const key = { merchantId: actor.merchantId, userId: actor.userId, clientRef };
    return answerOnce(context, key, () => land(posting) as Promise<Result>);
  };
}
