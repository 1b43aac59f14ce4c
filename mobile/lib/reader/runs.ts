/** What a run of bursts, with pauses between them, amounts to. */
import { isProgramNumber, lengthsFrom, readCardOf, type Numbering } from '@giftcards/rules';
import type { Burst } from './bursts';
import { isProductCode } from './codes';

/** Nobody keeps this pace up over a whole card number. */
export const READER_MS_PER_KEY = 80;

export function joined(run: Burst[]): Burst {
  return {
    text: run.map((piece) => piece.text).join(''),
    ending: run.at(-1)?.ending ?? 'silence',
    msPerKey: Math.max(...run.map((piece) => piece.msPerKey)),
    gapMs: run[0]?.gapMs ?? Infinity,
  };
}

/** Whether most of it came too fast for anyone to have typed it. */
export function isByReader(run: Burst[]): boolean {
  const quick = joined(run.filter(({ msPerKey }) => msPerKey < READER_MS_PER_KEY));
  return 2 * quick.text.length > joined(run).text.length;
}

export function numberIn(run: Burst[], numbering: Numbering): string | null {
  const reading = readCardOf(joined(run).text, numbering);
  return 'number' in reading ? reading.number : null;
}

/**
 * A card that its check digit vouches for. A number without one may be any part of a longer code,
 * a bank card's too, so it counts only once its run has ended.
 */
export function checkedCardIn(run: Burst[], numbering: Numbering): string | null {
  const number = numberIn(run, numbering);
  if (!number || !isProgramNumber(number, { cardPrefixes: numbering.cardPrefixes })) return null;
  if (joined(run).ending !== 'silence') return number;
  const earlierLengths = lengthsFrom(number, { ...numbering, cardPrefixes: [] });
  return earlierLengths.some((length) => length > number.length) ? null : number;
}

export function isForeignCode(run: Burst[], numbering: Numbering): boolean {
  const { text } = joined(run);
  const reading = readCardOf(text, numbering);
  return 'refuse' in reading && (reading.refuse === 'not_in_program' || isProductCode(text));
}
