import {
  groupCardDigits,
  inEarlierFormat,
  ISSUER_DIGITS,
  lengthsFrom,
  MAX_CARD_DIGITS,
  MIN_CARD_DIGITS,
  readPhone,
  type Numbering,
} from '@giftcards/rules';

export type EntryTab = 'number' | 'camera' | 'phone';

/** The search for a card. */
export interface CardEntry {
  /** Null until the clerk chooses one. */
  tab: EntryTab | null;
  /** Of a card number, or of a phone number on that tab. */
  digits: string;
  /** The phone number whose cards are listed. */
  phone: string | null;
  /** A number with no check digit that has been typed once, and counts when it is typed again. */
  typedOnce: string | null;
}

export const NO_ENTRY: CardEntry = { tab: null, digits: '', phone: null, typedOnce: null };

export const LONGEST_PHONE = 11;

/** No area code starts with 1, so a leading 1 is the country's and ten more digits follow. */
export function isWholePhone(digits: string): boolean {
  return digits.length >= (digits.startsWith('1') ? LONGEST_PHONE : LONGEST_PHONE - 1);
}

export const canLookUp = (digits: string): boolean => readPhone(digits) !== null;

/** With `masked`, only the area code shows. */
export function showPhoneDraft(digits: string, masked: boolean): string {
  const keyed = digits.replace(/^1/, '');
  const national = masked ? keyed.slice(0, 3).padEnd(keyed.length, '•') : keyed;
  const groups = [national.slice(0, 3), national.slice(3, 6), national.slice(6)];
  return [digits.startsWith('1') ? '1' : '', ...groups].join(' ').trim();
}

export function longestCard({ earlierFormats = [] }: Numbering): number {
  return Math.max(MAX_CARD_DIGITS, ...earlierFormats.map(({ digits }) => digits));
}

/** Whether any card of the program starts with `digits`, and is no shorter. */
export function fitsACard(digits: string, numbering: Numbering): boolean {
  return lengthsFrom(digits, numbering).some((length) => length >= digits.length);
}

export function isLongEnough(digits: string, numbering: Numbering): boolean {
  return digits.length >= MIN_CARD_DIGITS || inEarlierFormat(digits, numbering);
}

/** Only a number that cannot go on opens by itself: 16 digits may be the start of 19. */
export function cannotGoOn(digits: string, numbering: Numbering): boolean {
  const lengths = lengthsFrom(digits, numbering);
  return digits.length === (lengths.length > 0 ? Math.max(...lengths) : MAX_CARD_DIGITS);
}

/**
 * Shows the first digit that strays from the program's prefixes, so that a slip can be mended.
 * The rest may be a bank card's, and are never shown.
 */
export function showCardDraft(digits: string, numbering: Numbering): string {
  const stray = [...digits].findIndex((_, at) => !fitsACard(digits.slice(0, at + 1), numbering));
  const isTooLong = lengthsFrom(digits, numbering).length > 0;
  const shown = stray < 0 ? digits : digits.slice(0, isTooLong ? ISSUER_DIGITS : stray + 1);
  return groupCardDigits(shown.padEnd(digits.length, '•'));
}
