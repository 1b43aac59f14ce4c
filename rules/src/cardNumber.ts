export const MIN_CARD_DIGITS = 16;
export const MAX_CARD_DIGITS = 19;

/** The Luhn check digit that completes `payload`. */
export function checkDigitFor(payload: string): string {
  let sum = 0;
  for (let fromEnd = 0; fromEnd < payload.length; fromEnd++) {
    const digit = payload.charCodeAt(payload.length - 1 - fromEnd) - 48;
    sum += fromEnd % 2 === 1 ? digit : digit * 2 - (digit > 4 ? 9 : 0);
  }
  return String((10 - (sum % 10)) % 10);
}

export function passesLuhn(number: string): boolean {
  return checkDigitFor(number.slice(0, -1)) === number.slice(-1);
}

export function hasProgramPrefix(number: string, prefixes: readonly string[]): boolean {
  return prefixes.some((prefix) => number.startsWith(prefix));
}

/** The card `steps` places after `first` in its range. */
export function stepCardNumber(first: string, steps: number): string {
  const payload = String(BigInt(first.slice(0, -1)) + BigInt(steps)).padStart(
    first.length - 1,
    '0',
  );
  return payload + checkDigitFor(payload);
}

export function groupCardDigits(digits: string): string {
  return digits.replace(/(.{4})(?=.)/g, '$1 ');
}
