import {
  groupCardDigits,
  MAX_CARD_DIGITS,
  MIN_CARD_DIGITS,
  readCardInput,
  type CardInputRefusal,
} from '@giftcards/rules';
import type { Burst } from '../reader/keyStream';
import { typedDigits } from '../reader/typedOrScanned';

/** What card entry does next: open a card, or show these digits and maybe a refusal. */
export type CardDraftStep = { number: string } | { digits: string; refuse?: CardInputRefusal };

/** The shortest product barcode. */
const SCAN_DIGITS = 8;

function couldBeOurs(digits: string, prefixes: readonly string[]): boolean {
  return prefixes.some((prefix) => digits.startsWith(prefix) || prefix.startsWith(digits));
}

/** Digits that stray from the program's prefixes may be a bank card's, and are never shown. */
export function showCardDraft(digits: string, prefixes: readonly string[]): string {
  return groupCardDigits(couldBeOurs(digits, prefixes) ? digits : '•'.repeat(digits.length));
}

/** Judges a whole entry. A slip in a number of ours stays on screen to be corrected. */
export function submitCardDraft(text: string, prefixes: readonly string[]): CardDraftStep {
  const reading = readCardInput(text, prefixes);
  if ('number' in reading) return reading;
  const digits = typedDigits(text) ?? '';
  const worthKeeping = digits.length <= MAX_CARD_DIGITS && couldBeOurs(digits, prefixes);
  return { digits: worthKeeping ? digits : '', refuse: reading.refuse };
}

/** Adds typed digits. Only the longest number opens by itself: 16 digits may be the start of 19. */
export function extendCardDraft(
  draft: string,
  keys: string,
  prefixes: readonly string[],
): CardDraftStep {
  const digits = draft + keys;
  if (digits.length >= MAX_CARD_DIGITS) return submitCardDraft(digits, prefixes);
  return couldBeOurs(digits, prefixes) ? { digits } : { digits, refuse: 'not_in_program' };
}

/** Takes keys from a reader, a keyboard or the clipboard. */
export function applyCardBurst(
  draft: string,
  burst: Burst,
  prefixes: readonly string[],
): CardDraftStep {
  const digits = typedDigits(burst.text);
  const standsAlone =
    digits === null ||
    burst.ending === 'paste' ||
    digits.length >= (burst.machineFast ? SCAN_DIGITS : MIN_CARD_DIGITS);
  if (standsAlone) return submitCardDraft(burst.text, prefixes);
  return burst.ending === 'silence'
    ? extendCardDraft(draft, digits, prefixes)
    : submitCardDraft(draft + digits, prefixes);
}
