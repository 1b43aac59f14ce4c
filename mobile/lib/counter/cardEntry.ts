import { groupCardDigits, readPhone } from '@giftcards/rules';
import { couldBeOurs } from '../reader/codes';

export type EntryTab = 'number' | 'camera' | 'phone';

/** The search for a card. */
export interface CardEntry {
  /** Null until the clerk chooses one. */
  tab: EntryTab | null;
  /** Of a card number, or of a phone number on that tab. */
  digits: string;
  /** The phone number whose cards are listed. */
  phone: string | null;
}

export const NO_ENTRY: CardEntry = { tab: null, digits: '', phone: null };

export const LONGEST_PHONE = 11;

/** No area code starts with 1, so a leading 1 is the country's and ten more digits follow. */
export function isWholePhone(digits: string): boolean {
  return digits.length >= (digits.startsWith('1') ? LONGEST_PHONE : LONGEST_PHONE - 1);
}

export const canLookUp = (digits: string): boolean => readPhone(digits) !== null;

export function showPhoneDraft(digits: string): string {
  const national = digits.replace(/^1/, '');
  const groups = [national.slice(0, 3), national.slice(3, 6), national.slice(6)];
  return [digits.startsWith('1') ? '1' : '', ...groups].join(' ').trim();
}

/**
 * Shows the first digit that strays from the program's prefixes, so that a slip can be mended.
 * The rest may be a bank card's, and are never shown.
 */
export function showCardDraft(digits: string, prefixes: readonly string[]): string {
  const stray = [...digits].findIndex((_, at) => !couldBeOurs(digits.slice(0, at + 1), prefixes));
  return groupCardDigits(
    stray < 0 ? digits : digits.slice(0, stray + 1).padEnd(digits.length, '•'),
  );
}
