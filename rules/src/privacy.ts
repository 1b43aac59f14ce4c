export function maskCard(last4: string): string {
  return `•••• ${last4}`;
}

export function maskPhone(last4: string): string {
  return `(•••) •••-${last4}`;
}

// Ten digits or more, however spaced or punctuated, could be a phone or a card number.
const LONG_NUMBER =
  /[\d０-９](?:(?:[\s().+/\u200b-\u2015\u2212-]|%20|%2B|%2[89D]){0,3}[\d０-９]){9,}/gi;

/** Cuts every possible card or phone number in `text` down to its last four digits. */
export function scrubNumbers(text: string): string {
  return text.replace(LONG_NUMBER, (run) => `••••${run.replace(/%..|[^\d０-９]/g, '').slice(-4)}`);
}

const DATE_OR_AMOUNT =
  /(?<![\d./-])(\d{4}-\d\d-\d\d|\d\d?\/\d\d?\/\d{2,4}|\d{1,6}\.\d\d)(?![./-]?\d)/;

/** As `scrubNumbers`, for what a person wrote: dates and amounts that stand together are kept. */
export function scrubProse(text: string): string {
  const parts = text.split(DATE_OR_AMOUNT);
  return parts.map((part, at) => (at % 2 === 1 ? part : scrubNumbers(part))).join('');
}
