import { foldCode, inEarlierFormat, passesLuhn, stepCardNumber } from '@giftcards/rules';
import type { z } from 'zod';
import { refuseIfAny, type Problem } from '../operatorError';
import { inBatches } from './applyEntries';
import type { GuestBatch } from './applyGuests';
import { guestSchema, parseEntry, programFileSchema, type ProgramFile } from './programFileSchema';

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

function* shapeProblems(
  issues: z.core.$ZodIssue[],
  within: Readonly<Problem['path']> = [],
): Generator<Problem> {
  for (const issue of issues) {
    const path = [...within, ...issue.path] as Problem['path'];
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

/** Gives a problem for a code that it has been given before. */
function repeatFinder(): (code: string, path: [string, number, ...Problem['path']]) => Problem[] {
  const firstPlaces = new Map<string, number>();
  return (code, path) => {
    const earlier = firstPlaces.get(code);
    if (earlier === undefined) firstPlaces.set(code, path[1]);
    return earlier === undefined ? [] : [{ path, message: `is already in ${path[0]}[${earlier}]` }];
  };
}

function repeats<Field extends string>(
  part: string,
  entries: Record<Field, string>[],
  field: Field,
): Problem[] {
  const repeat = repeatFinder();
  return entries.flatMap((entry, at) => repeat(foldCode(entry[field]), [part, at, field]));
}

/** Adds the guests to `batches` as it goes, so that they are never all held twice. */
function* guestProblems(
  { merchant, guests }: ProgramFile,
  batches: GuestBatch[],
): Generator<Problem> {
  const repeat = repeatFinder();
  let at = 0;
  for (const batch of inBatches(guests)) {
    const checked = [];
    for (const guest of batch) {
      const { data, error } = parseEntry(guestSchema, guest);
      const place = ['guests', at++] as const;
      yield* shapeProblems(error?.issues ?? [], place);
      if (!data) continue;
      yield* repeat(data.phone, [...place, 'phone']);
      yield* data.cardNumbers.flatMap((card, nth) => repeat(card, [...place, 'cardNumbers', nth]));
      for (const [nth, card] of data.cardNumbers.entries()) {
        if (passesLuhn(card) || inEarlierFormat(card, merchant)) continue;
        yield { path: [...place, 'cardNumbers', nth], message: 'has a wrong check digit' };
      }
      checked.push(data);
    }
    batches.push(JSON.stringify(checked));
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
  const guests: GuestBatch[] = [];
  refuseIfAny(
    limitProblems(program.merchant),
    repeats('stores', program.stores, 'code'),
    repeats('staff', program.staff, 'userCode'),
    repeats('rewards', program.rewards, 'code'),
    repeats('products', program.products, 'sku'),
    rangeProblems(program),
    guestProblems(program, guests),
  );
  return { ...program, guests };
}
