import { foldCode, stepCardNumber } from '@giftcards/rules';
import type { z } from 'zod';
import { refuseIfAny, type Problem } from '../operatorError';
import { inBatches } from './applyEntries';
import type { GuestBatch } from './applyGuests';
import { programFileSchema, type ProgramFile } from './programFileSchema';

export type ProgramSettings = Omit<ProgramFile, 'guests'>;
export type Program = ProgramSettings & { guests: GuestBatch[] };

export interface CardSpan {
  first: string;
  last: string;
}

export function spanOf({ first, count }: { first: string; count: number }): CardSpan {
  return { first, last: stepCardNumber(first, count - 1) };
}

export function spansOverlap(one: CardSpan, other: CardSpan): boolean {
  return (
    one.first.length === other.first.length && one.first <= other.last && other.first <= one.last
  );
}

export function spanFitsPrefixes({ first, last }: CardSpan, prefixes: string[]): boolean {
  const covers = (prefix: string): boolean => first.startsWith(prefix) && last.startsWith(prefix);
  return first.length === last.length && prefixes.some(covers);
}

function* shapeProblems(issues: z.core.$ZodIssue[]): Generator<Problem> {
  for (const issue of issues) {
    const path = issue.path as Problem['path'];
    if (issue.code === 'unrecognized_keys') {
      for (const key of issue.keys) yield { path: [...path, key], message: issue.message };
    } else {
      yield { path, message: issue.input === undefined ? 'is missing' : issue.message };
    }
  }
}

function limitProblems({ minLoad, maxLoad, maxBalance }: ProgramFile['merchant']): Problem[] {
  if (minLoad > maxLoad) {
    return [{ path: ['merchant', 'minLoad'], message: `is above maxLoad, ${maxLoad}` }];
  }
  if (maxLoad > maxBalance) {
    return [{ path: ['merchant', 'maxLoad'], message: `is above maxBalance, ${maxBalance}` }];
  }
  return [];
}

/** The field holds a code, or a list of them. */
function* repeats<Field extends string>(
  part: string,
  entries: Record<Field, string | string[]>[],
  field: Field,
): Generator<Problem> {
  const firstPlaces = new Map<string, number>();
  for (const [at, { [field]: held }] of entries.entries()) {
    for (const [nth, code] of (Array.isArray(held) ? held : [held]).entries()) {
      const key = foldCode(code);
      const earlier = firstPlaces.get(key);
      if (earlier === undefined) {
        firstPlaces.set(key, at);
      } else {
        const path = Array.isArray(held) ? [part, at, field, nth] : [part, at, field];
        yield { path, message: `is already in ${part}[${earlier}]` };
      }
    }
  }
}

function rangeProblems({ merchant, cardRanges }: ProgramFile): Problem[] {
  const spans = cardRanges.map(spanOf);
  return spans.flatMap((span, at) => {
    const path = ['cardRanges', at];
    if (!spanFitsPrefixes(span, merchant.cardPrefixes)) {
      const message = `runs from ${span.first} to ${span.last}, which is not within one of merchant.cardPrefixes`;
      return [{ path, message }];
    }
    const earlier = spans.findIndex((other) => spansOverlap(span, other));
    return earlier < at ? [{ path, message: `overlaps cardRanges[${earlier}]` }] : [];
  });
}

/** Everything about a program that can be judged without the database. Throws `ProgramRefused`. */
export function checkProgram(draft: unknown): Program {
  const parsed = programFileSchema.safeParse(draft, { reportInput: true });
  refuseIfAny(shapeProblems(parsed.error?.issues ?? []));
  const program = parsed.data as ProgramFile;
  refuseIfAny(
    limitProblems(program.merchant),
    repeats('stores', program.stores, 'code'),
    repeats('staff', program.staff, 'userCode'),
    repeats('rewards', program.rewards, 'code'),
    repeats('products', program.products, 'sku'),
    repeats('guests', program.guests, 'phone'),
    repeats('guests', program.guests, 'cardNumbers'),
    rangeProblems(program),
  );
  return {
    ...program,
    guests: Array.from(inBatches(program.guests), (batch) => JSON.stringify(batch)),
  };
}
