import { MAX_CARD_DIGITS, MIN_CARD_DIGITS } from './cardNumber';

/** Shorter runs of digits are dates, service codes or PINs, unless they are in an earlier format. */
export const SHORTEST_FIELD = 12;

/** A run of digits that stands where a card number can. */
export interface NumberField {
  digits: string;
  /** `bare` is a whole barcode or typed number; `embedded` is part of a track or other text. */
  place: 'bare' | 'embedded' | 'address';
}

type EarlierTest = (digits: string) => boolean;

// eslint-disable-next-line no-control-regex -- readers end and divide fields with control characters
const BREAKS = /[\u0000-\u001f\u007f\u2028\u2029]+/;
/** `]C1` and the like. The bracket changes with the layout, and `%B` starts track 1. */
const SYMBOLOGY_PREFIX = /^[^\w\s%;*][ac-z]\d/i;
const ADDRESS = /^([a-z][a-z\d+.-]*:\/\/|www\.)/i;
/** Code 39 and Codabar readers may send the start and stop characters. */
const BARE_NUMBER = /^[*a-d]?(\d+)[*a-d]?$/i;
/** The name and data of track 1, the data of track 2 (also when its start was lost), and track 3. */
const OTHER_TRACK_FIELDS = /\^[^?]*|(\d)=[\d=]*|=[\d=]*(?=\?)|\+[\d=]*(?=\?)/g;
/** A letter among the last digits is a slip of the finger, and does not end the number. */
const DIGIT_RUN = /\d+(?:[a-z]\d{1,3}(?!\d))?/gi;

/** Some layouts turn a track's separator into a dash. An expiry follows it, then a service code. */
const DASHED_TRACK = /^\d+-\d{4,}$/;
const BARE_DASHED_TRACK = /^\d+-\d{7,}$/;

/** Joins `6035 7192 …`, but not a whole number and whatever follows it. */
function joinGroups(line: string, isEarlier: EarlierTest): string {
  return line.replace(/\d+(?:[ .-]+\d+)*/g, (chain, at: number) => {
    const groups = chain.split(/\D+/);
    const isTrack = (at > 0 ? DASHED_TRACK : BARE_DASHED_TRACK).test(chain);
    if (isTrack && isEarlier(groups[0] ?? '')) return chain.replace('-', '=');
    const joined = groups.join('');
    const isOneNumber =
      joined.length <= MAX_CARD_DIGITS || groups.every((group) => group.length < MIN_CARD_DIGITS);
    return isOneNumber ? joined : chain;
  });
}

function addressFields(address: string, isEarlier: EarlierTest): NumberField[] {
  const unescaped = address.replace(/%([\da-f]{2})/gi, (_, hex: string) =>
    String.fromCharCode(parseInt(hex, 16)),
  );
  return joinGroups(unescaped.replace(/\+/g, ' '), isEarlier)
    .split(/[^\da-z]+/i)
    .filter((word) => /^\d+$/.test(word))
    .map((digits) => ({ digits, place: 'address' }));
}

function lineFields(line: string, isEarlier: EarlierTest): NumberField[] {
  if (ADDRESS.test(line)) return addressFields(line, isEarlier);
  const joined = joinGroups(line, isEarlier);
  const bare = BARE_NUMBER.exec(joined)?.[1];
  if (bare) return [{ digits: bare, place: 'bare' }];
  return (joined.replace(OTHER_TRACK_FIELDS, '$1').match(DIGIT_RUN) ?? []).map((digits) => ({
    digits,
    place: 'embedded',
  }));
}

/** The possible card numbers in the text, in order. */
export function numberFields(text: string, isEarlier: EarlierTest): NumberField[] {
  return text
    .split(BREAKS)
    .flatMap((line) => lineFields(line.trim().replace(SYMBOLOGY_PREFIX, ''), isEarlier))
    .filter(
      ({ digits, place }) =>
        place === 'bare' || digits.length >= SHORTEST_FIELD || isEarlier(digits),
    );
}
