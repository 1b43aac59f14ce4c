export function maskCard(last4: string): string {
  return `•••• ${last4}`;
}

export function maskPhone(last4: string): string {
  return `(•••) •••-${last4}`;
}

// Ten digits or more, however spaced or punctuated, could be a phone or a card number.
const LONG_NUMBER = /\d(?:(?:[ \u00a0().+-]|%20|%2B|%2[89D]){0,3}\d){9,}/gi;

/** Cuts every possible card or phone number in `text` down to its last four digits. */
export function scrubNumbers(text: string): string {
  return text.replace(LONG_NUMBER, (run) => `••••${run.replace(/%..|\D/g, '').slice(-4)}`);
}
