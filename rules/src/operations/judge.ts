// The ways into the table: the server judges whole operations, and the app asks ahead of a tap.
import type { z } from 'zod';
import { deny, NEEDS_APPROVAL, type Refusal, type Verdict } from '../refusals';
import { unmetDemand } from './cardRules';
import type { CardEffect, CardStanding, Catalog, EntryDraft, Facts } from './facts';
import type { Original, ProgramTerms, Subjects } from './facts';
import type { CardRow, OperationRow } from './row';
import { isCounterType, isOperationType, OPERATIONS, voidingOf } from './table';
import type { OperationRequest, OperationType } from './table';
import { reverse, voiderObstacle, type Voider, type VoidTarget } from './voidRules';

// The compiler cannot see that a request's `type` picks the row that takes that request.
function rowOf(type: OperationType): OperationRow<z.ZodRawShape> {
  return OPERATIONS[type] as unknown as OperationRow<z.ZodRawShape>;
}

export function subjectsOf(request: OperationRequest): Subjects {
  return rowOf(request.type).subjects(request);
}

/** The one judge of every operation. */
export function judgeOperation(
  request: OperationRequest & Catalog,
  facts: Facts,
): Verdict<EntryDraft[]> {
  const { postedBy, clerkObstacle, judge } = rowOf(request.type);
  const isOperators = postedBy === 'operator';
  if (isOperators !== (facts.role === 'operator')) {
    const place = isOperators ? 'by the program administrator' : 'at a counter';
    return deny({ code: 'forbidden', message: `This can be done only ${place}.` });
  }
  // The rule answers first, so that no manager is fetched for what would be refused.
  const verdict = judge({ ...request }, facts);
  if (!verdict.ok || facts.role !== 'clerk') return verdict;
  const amount = verdict.value[0]?.amount ?? 0;
  const obstacle =
    postedBy === 'manager' ? NEEDS_APPROVAL : clerkObstacle?.(amount, request, facts.terms);
  return obstacle ? deny(obstacle) : verdict;
}

/** An operation on a card in hand, with what its rule reads. */
export type CardChange = {
  [Type in OperationType]: (typeof OPERATIONS)[Type] extends {
    judgeCard: (input: infer Input, ...rest: never[]) => unknown;
  }
    ? { type: Type } & Input
    : never;
}[OperationType];

/** Why this card cannot take this operation, whatever the amount; null if it can. */
export function cardObstacle(card: CardStanding, type: CardChange['type']): Refusal | null {
  return unmetDemand(card, OPERATIONS[type]);
}

export function judgeChange(
  terms: ProgramTerms,
  card: CardStanding,
  change: CardChange,
): Verdict<CardEffect> {
  const { judgeCard } = OPERATIONS[change.type] as Pick<CardRow<never, CardChange>, 'judgeCard'>;
  return judgeCard(change, card, terms);
}

/** The reasons against a void that need no look at the card; null if there are none. */
export function voidObstacle(original: VoidTarget, voider: Voider): Refusal | null {
  return voiderObstacle(original, voidingOf(original.type), voider);
}

/** The card's side of a void, whoever asks. */
export function judgeReversal(original: Original, card: CardStanding): Verdict<CardEffect> {
  return reverse(original, voidingOf(original.type), card);
}

/** The signed change to the balance. Tallies, and transactions from version 1.0.0, do not state it. */
export function balanceChangeOf(transaction: {
  type: string;
  voidsType: string | null;
  amount: number;
  balanceDelta?: number;
}): number {
  const { voidsType, amount, balanceDelta } = transaction;
  const type = voidsType ?? transaction.type;
  const direction = isOperationType(type) ? OPERATIONS[type].balance : 0;
  return balanceDelta ?? (voidsType ? -direction : direction) * amount + 0;
}

/** Whether a transaction is told in points, and not in money. */
export function movesPoints(transaction: {
  type: string;
  voidsType: string | null;
  pointsDelta: number;
  balanceDelta?: number;
}): boolean {
  const type = transaction.voidsType ?? transaction.type;
  if (!isCounterType(type) || OPERATIONS[type].transfers) {
    return transaction.pointsDelta !== 0 && !transaction.balanceDelta;
  }
  return OPERATIONS[type].points !== 0;
}
