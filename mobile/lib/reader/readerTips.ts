import { readCardOf, type Numbering } from '@giftcards/rules';
import { couldBeOurs, endMarkOf } from './codes';
import type { Scan } from './keyTarget';

export type ReaderTip =
  'terminator' | 'prefix' | 'suffix' | 'layout' | 'slow' | 'dropped' | 'stalled';

/** How many characters a reader may add at one end. */
const ADDED = [1, 2, 3, 4];
/** A stripe's own start, an address, or the start character of Code 39 or Codabar. */
const OWN_START = /^(%|;|[a-z]+:\/\/|www\.|[*a-d]?\d)/i;

function tipOnText({ text, reading }: Scan, numbering: Numbering): ReaderTip | false {
  const hasForeignLetters = /[^\0-~]/.test(text);
  if ('number' in reading) {
    const endMark = endMarkOf(text) ?? '?';
    const isStripe = /\d{10}\D.*\d{4}/.test(text) && !text.includes('://');
    if (
      hasForeignLetters ||
      !text.includes(reading.number.slice(0, 4)) ||
      (isStripe && endMark !== '?')
    )
      return 'layout';
    return !OWN_START.test(text) && 'prefix';
  }
  const isCard = (part: string): boolean => 'number' in readCardOf(part, numbering);
  if (ADDED.some((count) => isCard(text.slice(count)))) return 'prefix';
  if (ADDED.some((count) => isCard(text.slice(0, -count)))) return 'suffix';
  if (hasForeignLetters || /^[!@#$%^&*()]{10}/.test(text)) return 'layout';
  return (
    reading.refuse !== 'not_in_program' &&
    /^\d+$/.test(text) &&
    couldBeOurs(text, numbering) &&
    'dropped'
  );
}

/** What to change on the reader that sent this scan, the gravest first. */
export function tipsFor(scan: Scan, numbering: Numbering): ReaderTip[] {
  if (scan.ending === 'paste') return [];
  return [
    tipOnText(scan, numbering),
    scan.ending !== 'enter' && ('terminator' as const),
    !scan.byReader && ('slow' as const),
    scan.stalled && ('stalled' as const),
  ].filter((tip) => tip !== false);
}
