import { numberFields, SHORTEST_FIELD, type NumberField } from './cardInputFields';
import { layoutVersions, plainCardText } from './cardInputText';
import { hasProgramPrefix, MAX_CARD_DIGITS, MIN_CARD_DIGITS, passesLuhn } from './cardNumber';
import {
  inEarlierFormat,
  isProgramNumber,
  lengthsFrom,
  type EarlierFormat,
  type Numbering,
} from './cardNumbering';

/** Three full stripe tracks take 226 characters; a long address in a QR code a few hundred. */
export const MAX_CARD_INPUT_LENGTH = 1024;

export type CardInputRefusal =
  'check_digit' | 'length' | 'not_in_program' | 'unreadable' | 'ambiguous';
export type CardInputReading = { number: string } | { refuse: CardInputRefusal };

/** American Express and Diners Club: too short for a gift card, but bank cards all the same. */
const SHORT_BANK_CARD = /^(3[47]\d{13}|3[068]\d{12})$/;
/** 11 or 13 digits of product code, then the card. */
const RETAIL_BARCODE = /^(?:\d{11}|\d{13})(\d{19})$/;
/** ITF holds digits in pairs, so it pads an odd count with a zero. */
const PADDED_ITF = /^0(\d(?:\d\d)+)$/;
const LONGEST_PRODUCT_CODE = 14;
const MOST_TELLING_FIRST = ['ambiguous', 'not_in_program', 'check_digit', 'length'] as const;

function judgeDigits(digits: string, numbering: Numbering): CardInputReading {
  if (/\D/.test(digits)) return { refuse: 'unreadable' };
  if (isProgramNumber(digits, numbering)) return { number: digits };
  const isOurs = hasProgramPrefix(digits, numbering.cardPrefixes);
  if (digits.length < MIN_CARD_DIGITS || digits.length > MAX_CARD_DIGITS) {
    const isBankCard = !isOurs && SHORT_BANK_CARD.test(digits) && passesLuhn(digits);
    return { refuse: isBankCard ? 'not_in_program' : 'length' };
  }
  if (passesLuhn(digits)) return { refuse: 'not_in_program' };
  const startsAsEarlier = !isOurs && lengthsFrom(digits, numbering).length > 0;
  return { refuse: startsAsEarlier ? 'length' : 'check_digit' };
}

function judgeField({ digits, place }: NumberField, numbering: Numbering): CardInputReading {
  const whole = judgeDigits(digits, numbering);
  const inner = (RETAIL_BARCODE.exec(digits) ?? PADDED_ITF.exec(digits))?.[1];
  if (place !== 'bare' || !inner) return whole;
  const unwrapped = judgeDigits(inner, numbering);
  if ('number' in whole) return 'number' in unwrapped ? { refuse: 'ambiguous' } : whole;
  return 'refuse' in unwrapped && unwrapped.refuse === 'length' ? whole : unwrapped;
}

/** A product code or an address's other values may stand beside a card without speaking for it. */
function isBystander({ digits, place }: NumberField): boolean {
  return place === 'address' || (place === 'bare' && digits.length <= LONGEST_PRODUCT_CODE);
}

/**
 * The first number decides, and later ones can only contradict it. That is what keeps a bank
 * card's other fields from passing for a gift card, on any keyboard layout.
 */
function judgeFields(fields: NumberField[], numbering: Numbering): CardInputReading {
  let number: string | undefined;
  let fallback: CardInputRefusal = 'unreadable';
  for (const field of fields) {
    const reading = judgeField(field, numbering);
    if ('number' in reading) {
      if (number && number !== reading.number) return { refuse: 'ambiguous' };
      number = reading.number;
    } else if (!number) {
      if (!isBystander(field)) return reading;
      if (field.place === 'bare' || reading.refuse !== 'length') fallback = reading.refuse;
    }
  }
  return number ? { number } : { refuse: fallback };
}

/** The one card number in whatever a camera, a reader or a person delivered. */
export function readCardInput(
  text: string,
  prefixes: readonly string[],
  earlierFormats: readonly EarlierFormat[] = [],
): CardInputReading {
  if (text.length > MAX_CARD_INPUT_LENGTH) return { refuse: 'length' };
  const numbering = { cardPrefixes: prefixes, earlierFormats };
  const shortest = Math.min(SHORTEST_FIELD, ...earlierFormats.map(({ digits }) => digits));
  const readings = layoutVersions(plainCardText(text), shortest).map((version) =>
    judgeFields(
      numberFields(version, (digits) => inEarlierFormat(digits, numbering)),
      numbering,
    ),
  );
  const [number, ...others] = readings.flatMap((one) => ('number' in one ? [one.number] : []));
  if (number)
    return others.every((other) => other === number) ? { number } : { refuse: 'ambiguous' };
  const refusals = readings.flatMap((one) => ('refuse' in one ? [one.refuse] : []));
  return {
    refuse: MOST_TELLING_FIRST.find((refusal) => refusals.includes(refusal)) ?? 'unreadable',
  };
}

export function readCardOf(text: string, numbering: Numbering): CardInputReading {
  return readCardInput(text, numbering.cardPrefixes, numbering.earlierFormats);
}
