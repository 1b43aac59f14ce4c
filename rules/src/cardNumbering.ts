import { hasProgramPrefix, MAX_CARD_DIGITS, MIN_CARD_DIGITS, passesLuhn } from './cardNumber';

export const MIN_EARLIER_DIGITS = 10;
export const MAX_EARLIER_DIGITS = 24;

/** Cards from an earlier processor, which may have no check digit. */
export interface EarlierFormat {
  prefix: string;
  digits: number;
}

/** Which numbers are a program's. A `Program` is one. */
export interface Numbering {
  cardPrefixes: readonly string[];
  earlierFormats?: readonly EarlierFormat[];
}

/** No check digit guards such a number, so the counter takes it twice. */
export function inEarlierFormat(number: string, { earlierFormats = [] }: Numbering): boolean {
  return earlierFormats.some(
    ({ prefix, digits }) => number.length === digits && number.startsWith(prefix),
  );
}

export function isProgramNumber(number: string, numbering: Numbering): boolean {
  if (/\D/.test(number)) return false;
  if (inEarlierFormat(number, numbering)) return true;
  const fits = number.length >= MIN_CARD_DIGITS && number.length <= MAX_CARD_DIGITS;
  return fits && hasProgramPrefix(number, numbering.cardPrefixes) && passesLuhn(number);
}

const agrees = (digits: string, prefix: string): boolean =>
  digits.startsWith(prefix) || prefix.startsWith(digits);

/** The lengths of the program's numbers that start as `digits` do; none if no number does. */
export function lengthsFrom(digits: string, numbering: Numbering): number[] {
  const earlier = (numbering.earlierFormats ?? []).filter(({ prefix }) => agrees(digits, prefix));
  const isCurrent = numbering.cardPrefixes.some((prefix) => agrees(digits, prefix));
  return [
    ...earlier.map((format) => format.digits),
    ...(isCurrent ? [MIN_CARD_DIGITS, 17, 18, MAX_CARD_DIGITS] : []),
  ];
}

/** Mastercard, Diners Club, American Express, JCB, Visa, Discover and UnionPay. */
const BANK_PREFIXES = '22 23 24 25 26 27 30 34 35 36 37 38 4 51 52 53 54 55 6011 62 64 65'.split(
  ' ',
);
const SHORTEST_BANK_CARD = 14;
/** So many digits name one issuer. */
export const ISSUER_DIGITS = 6;

export function startsLikeBankCard(digits: string): boolean {
  return BANK_PREFIXES.some((prefix) => agrees(digits, prefix));
}

/** Whether a format is so wide that it would take in guests' bank cards. */
export function overlapsBankCards({ prefix, digits }: EarlierFormat): boolean {
  const hasBankLength = digits >= SHORTEST_BANK_CARD && digits <= MAX_CARD_DIGITS;
  return hasBankLength && prefix.length < ISSUER_DIGITS && startsLikeBankCard(prefix);
}
