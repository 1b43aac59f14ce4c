import { foldCode, stepCardNumber } from '@giftcards/rules';
import type { z } from 'zod';
import { ProgramRefused, refuseIfAny, type Problem } from '../operatorError';
import { programFileSchema, type ProgramFile } from './programFileSchema';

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

function shapeProblems(issue: z.core.$ZodIssue): Problem[] {
  const path = issue.path as Problem['path'];
  if (issue.code === 'unrecognized_keys') {
    return issue.keys.map((key) => ({ path: [...path, key], message: issue.message }));
  }
  return [{ path, message: issue.input === undefined ? 'is missing' : issue.message }];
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

function repeats(places: [value: string, path: Problem['path']][]): Problem[] {
  const firstPlaces = new Map<string, Problem['path']>();
  return places.flatMap(([value, path]) => {
    const earlier = firstPlaces.get(foldCode(value));
    if (earlier) return [{ path, message: `is already in ${earlier[0]}[${earlier[1]}]` }];
    firstPlaces.set(foldCode(value), path);
    return [];
  });
}

function repeatProblems({ stores, staff, rewards, products, guests }: ProgramFile): Problem[] {
  return [
    repeats(stores.map(({ code }, at) => [code, ['stores', at, 'code']])),
    repeats(staff.map(({ userCode }, at) => [userCode, ['staff', at, 'userCode']])),
    repeats(rewards.map(({ code }, at) => [code, ['rewards', at, 'code']])),
    repeats(products.map(({ sku }, at) => [sku, ['products', at, 'sku']])),
    repeats(guests.map(({ phone }, at) => [phone, ['guests', at, 'phone']])),
    repeats(
      guests.flatMap(({ cardNumbers }, at) =>
        cardNumbers.map((number, nth): [string, Problem['path']] => [
          number,
          ['guests', at, 'cardNumbers', nth],
        ]),
      ),
    ),
  ].flat();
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
export function checkProgram(draft: unknown): ProgramFile {
  const parsed = programFileSchema.safeParse(draft, { reportInput: true });
  if (!parsed.success) throw new ProgramRefused(parsed.error.issues.flatMap(shapeProblems));
  const program = parsed.data;
  refuseIfAny([
    ...limitProblems(program.merchant),
    ...repeatProblems(program),
    ...rangeProblems(program),
  ]);
  return program;
}
