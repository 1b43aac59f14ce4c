// One cell of a balance file. Nothing here guesses: what could mean two things is a `BadCell`.
import {
  cardKindSchema,
  hasProgramPrefix,
  inEarlierFormat,
  MAX_AMOUNT,
  MAX_CARD_DIGITS,
  MAX_POINTS,
  MIN_CARD_DIGITS,
  passesLuhn,
  readPhone,
  scrubNumbers,
  showMoney,
} from '@giftcards/rules';
import type { CardKind, CardState, EarlierFormat } from '@giftcards/rules';

/** What a merchant's file is read against. */
export interface ImportTerms {
  merchantId: string;
  merchantCode: string;
  currency: string;
  maxBalance: number;
  cardPrefixes: string[];
  earlierFormats: EarlierFormat[];
}

/** Not an `Error`: a file can hold a million of them, and a stack would help with none. */
export class BadCell {
  constructor(readonly cause: string) {}
}

/** A spreadsheet keeps this many digits of a number, and turns the rest to zeros. */
export const SPREADSHEET_DIGITS = 15;
export const EXPORT_AS_TEXT = 'export the file again, with the numbers as text';

/** Without the marks that keep it as text in a spreadsheet, or characters that do not show. */
export function plainText(cell = ''): string {
  if (cell === '' || /^[\w.-]*$/.test(cell)) return cell;
  const text = cell.normalize('NFKC').replace(/\p{Cf}/gu, '');
  return text.replace(/^\s*(?:=?"([^]*)"|'([^]*?)'?)\s*$/, '$1$2').trim();
}

export function quoted(text: string): string {
  const shown = scrubNumbers(text.replace(/[\p{Cc}\s]+/gu, ' '));
  return `"${shown.length > 40 ? `${shown.slice(0, 40)}…` : shown}"`;
}

/** Letters and digits alone, so that "NOT_ACTIVE" and "Not active" are one word. */
export function wordOf(text: string): string {
  return /^[a-z]*$/.test(text) ? text : text.toLowerCase().replace(/[^\p{L}\p{N}]/gu, '');
}

const digitsOf = (text: string): string => text.replace(/[\s\p{Pd}]/gu, '');

const ROUNDED = /^\d(?:[.,]\d+)?e\+?\d+$/i;
const MASKED = /^\d*[•●·*x#.…\ufffd]{2,}\d+$/i;

/** A card's number, though perhaps spoiled. */
export function isCardLike(text: string, terms: ImportTerms): boolean {
  const digits = digitsOf(text);
  return ROUNDED.test(digits) || MASKED.test(digits) || typeof numberIn(text, terms) === 'string';
}

export function numberIn(text: string, terms: ImportTerms): string | BadCell {
  const number = digitsOf(text);
  if (!/^\d+$/.test(number)) {
    if (number === '') return new BadCell('there is a balance but no card number');
    if (ROUNDED.test(number))
      return new BadCell(`a spreadsheet has rounded the number; ${EXPORT_AS_TEXT}`);
    if (/^[\d.,]{10,}$/.test(number))
      return new BadCell(
        `the number is written as an amount, so may be rounded; ${EXPORT_AS_TEXT}`,
      );
    if (MASKED.test(number))
      return new BadCell('the number is masked; ask the processor for full numbers');
    return new BadCell('the card number must be digits alone');
  }
  const { cardPrefixes, earlierFormats } = terms;
  if (inEarlierFormat(number, terms)) return number;
  const isOwn = hasProgramPrefix(number, cardPrefixes);
  if (isOwn && number.length >= MIN_CARD_DIGITS && number.length <= MAX_CARD_DIGITS) {
    if (passesLuhn(number)) return number;
    return new BadCell(
      /^0+$/.test(number.slice(SPREADSHEET_DIGITS))
        ? `a spreadsheet has rounded the number, turning its end to 0; ${EXPORT_AS_TEXT}`
        : 'the check digit is wrong; if these cards have none, list them in earlierFormats',
    );
  }
  if (earlierFormats.some(({ digits }) => inEarlierFormat(number.padStart(digits, '0'), terms)))
    return new BadCell(`a spreadsheet has dropped the number's leading zeros; ${EXPORT_AS_TEXT}`);
  return new BadCell(
    `the number, of ${number.length} digits, fits none of the program's cardPrefixes or earlierFormats`,
  );
}

const currencyMarks = new Map<string, string[]>();

/** For Canadian dollars: CAD, $, CA$ and C$. */
export function namesCurrency(mark: string, currency: string): boolean {
  let marks = currencyMarks.get(currency);
  if (!marks) {
    const style = { style: 'currency', currency, currencyDisplay: 'narrowSymbol' } as const;
    const parts = new Intl.NumberFormat('en-US', style).formatToParts(0);
    const sign = parts.find((part) => part.type === 'currency')?.value.toUpperCase();
    marks = [currency, ...[0, 1, 2, 3].map((letters) => currency.slice(0, letters) + sign)];
    currencyMarks.set(currency, marks);
  }
  return marks.includes(mark.replace(/\s/g, '').toUpperCase());
}

const MARKED = /^([\p{L}\p{Sc}\s]*)([\d.,'’\s]*?)\s*([\p{L}\p{Sc}]*)$/u;
const NEGATIVE = /^[^\d]*[\p{Pd}−(].*[1-9]|[1-9].*[\p{Pd}−]$/u;
/** The whole part, perhaps in thousands, then the other mark and the decimals. */
const FIGURE = /^(\d*|[1-9]\d{0,2}([.,'’\s])\d{3}(?:\2\d{3})*)(?:(?!\2\d)[.,](\d*))?$/;

/** A figure in units of its last allowed decimal. `what` starts each complaint. */
function scaled(figure: string, decimals: 0 | 2, what: () => string): number | BadCell {
  const plain = /^(\d*)[.,]?(\d*)$/.exec(figure);
  const [whole, fraction = ''] = plain
    ? [plain[1], plain[2]]
    : [1, 3].map((part) => FIGURE.exec(figure)?.[part]?.replace(/\D/g, ''));
  if (whole === undefined || whole + fraction === '')
    return new BadCell(`${what()} is not a number`);
  if (plain && fraction.length === 3 && /^[1-9]\d{0,2}$/.test(whole)) {
    if (decimals === 0 && figure.includes(',')) return Number(whole + fraction);
    return new BadCell(
      `${what()} has a third decimal or marks thousands; write it without doubt, as ${decimals ? '1234.00' : '1234'}`,
    );
  }
  if (/[1-9]/.test(fraction.slice(decimals))) {
    return new BadCell(`${what()} ${decimals ? 'has a third decimal' : 'is not a whole number'}`);
  }
  return Number(whole + fraction.slice(0, decimals).padEnd(decimals, '0'));
}

export function centsIn(text: string, currency: string, inCents: boolean): number | BadCell {
  if (!inCents && /^\d{1,5}\.\d\d$/.test(text)) return Number(text.replace('.', ''));
  const what = (): string => `the balance ${quoted(text)}`;
  if (NEGATIVE.test(text)) return new BadCell(`${what()} is negative`);
  // A dash after the currency's sign is how the accounting format writes 0.
  const unsigned = text.replace(/(?<=\p{Sc}\s*)-$/u, '0').replace(/^[+-]/, '');
  const [, before = '', figure = '', after = ''] = MARKED.exec(unsigned) ?? [];
  const cents = scaled(figure, inCents ? 0 : 2, what);
  if (cents instanceof BadCell) return cents;
  if ([before, after].some((mark) => mark !== '' && !namesCurrency(mark, currency)))
    return new BadCell(`${what()} is not in ${currency}`);
  if (inCents && (before !== '' || after !== '' || /[.,]\d\d?$/.test(figure)))
    return new BadCell(`${what()} is not written in cents, as its column should be`);
  if (cents <= MAX_AMOUNT) return cents;
  return new BadCell(`${what()} is above ${showMoney(MAX_AMOUNT, currency)}`);
}

export function pointsIn(text: string): number | BadCell {
  if (/^\d{0,9}$/.test(text)) return Number(text);
  const what = (): string => `the points figure ${quoted(text)}`;
  if (NEGATIVE.test(text)) return new BadCell(`${what()} is negative`);
  const points = scaled(text, 0, what);
  if (points instanceof BadCell || points <= MAX_POINTS) return points;
  return new BadCell(`${what()} is too large`);
}

/** How databases and spreadsheets write a cell that holds nothing. */
export function isNothing(text: string): boolean {
  return text === '' || /^(-+|null|none|#?n\/?a|\\N)$/i.test(text);
}

export function phoneIn(text: string): string | null | BadCell {
  if (isNothing(text)) return null;
  const phone = readPhone(text);
  if (phone) return phone;
  if (/[•*]/.test(text)) return new BadCell('the phone number is masked');
  return new BadCell('the phone number is not ten North American digits');
}

export function kindIn(text: string): CardKind | BadCell {
  const { data } = cardKindSchema.safeParse(text.toLowerCase() || 'both');
  return data ?? new BadCell(`the kind ${quoted(text)} is not gift, loyalty or both`);
}

const SPENT_WORDS = ['empty', 'depleted', 'redeemed', 'fullyredeemed'];

/** An expired card's money is kept, and frozen: whether it is still owed is a matter of law. */
const STATE_WORDS: Record<CardState, string[]> = {
  active: ['', 'active', 'activated', 'enabled', ...SPENT_WORDS],
  inactive: ['inactive', 'notactive', 'notactivated', 'pending', 'unsold'],
  frozen: ['frozen', 'deactivated', 'disabled', 'blocked', 'suspended', 'locked', 'expired'],
};

const STATES = new Map(
  Object.entries(STATE_WORDS).flatMap(([state, words]) =>
    words.map((word) => [word, state as CardState]),
  ),
);

/** `given` holds what the operator says that words mean. */
export function stateIn(
  text: string,
  given: ReadonlyMap<string, CardState>,
  holds: { balance: number; points: number },
): CardState | BadCell {
  const word = wordOf(text);
  const state = given.get(word) ?? (word === '' && text !== '' ? undefined : STATES.get(word));
  const advice = (): string => `say what it means, as with --state ${quoted(`${text}=frozen`)}`;
  if (!state) return new BadCell(`the state ${quoted(text)} is unknown; ${advice()}`);
  const isSpent = !given.has(word) && SPENT_WORDS.includes(word);
  if ((isSpent && holds.balance > 0) || (state === 'inactive' && holds.balance + holds.points > 0))
    return new BadCell(`the state is ${quoted(text)}, yet the card is not empty; ${advice()}`);
  return state;
}
