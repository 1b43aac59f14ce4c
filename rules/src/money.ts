/** The largest single amount, $99,999.99. */
export const MAX_AMOUNT = 9_999_999;
/** The largest point-of-sale total for one shift, either way: $9,999,999,999.99. */
export const MAX_POS_TOTAL = 999_999_999_999;

export type AmountProblem = 'empty' | 'malformed' | 'decimals' | 'too_large';
export type AmountReading = { cents: number } | { problem: AmountProblem };

// A comma only ever groups thousands: "12,50" could mean two things, so it matches nothing.
const AMOUNT_PATTERN = /^([-−]?)\$?(\d*|[1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d*))?$/;

/** Reads an amount as a person types it: "25" is 2500 cents. */
export function readAmount(text: string, { signed = false } = {}): AmountReading {
  const match = AMOUNT_PATTERN.exec(text.trim());
  if (!match) return { problem: 'malformed' };
  const [, minus, whole = '', fraction = ''] = match;
  if (minus && !signed) return { problem: 'malformed' };
  if (whole === '' && fraction === '') return { problem: 'empty' };
  if (fraction.length > 2) return { problem: 'decimals' };
  const cents = Number(whole.replaceAll(',', '') + fraction.padEnd(2, '0'));
  if (cents > (signed ? MAX_POS_TOTAL : MAX_AMOUNT)) return { problem: 'too_large' };
  return { cents: minus && cents > 0 ? -cents : cents };
}

/** Cents as a plain decimal, such as "-5.00", which `readAmount` and spreadsheets read back. */
export function centsToDecimal(cents: number): string {
  const digits = String(Math.abs(cents)).padStart(3, '0');
  return `${cents < 0 ? '-' : ''}${digits.slice(0, -2)}.${digits.slice(-2)}`;
}

const symbols = new Map<string, string>();

export function currencySign(currency: string): string {
  let symbol = symbols.get(currency);
  if (symbol === undefined) {
    const zero = new Intl.NumberFormat('en-US', { style: 'currency', currency }).format(0);
    symbol = zero.replace(/[\d.]/g, '');
    symbols.set(currency, symbol);
  }
  return symbol;
}

export function groupThousands(digits: string): string {
  return digits.replace(/\B(?=(\d{3})+$)/g, ',');
}

/** "$1,234.50" or "−$5.00"; with `plus`, a positive amount shows its sign too. */
export function showMoney(cents: number, currency: string, { plus = false } = {}): string {
  const sign = cents < 0 ? '−' : plus && cents > 0 ? '+' : '';
  const decimal = centsToDecimal(Math.abs(cents));
  return sign + currencySign(currency) + groupThousands(decimal.slice(0, -3)) + decimal.slice(-3);
}
