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

// People put anything between a number's groups, so a card's length or a phone's shape decides.
const WRITTEN_CARD = /\p{Nd}(?:(?:\P{Nd}{0,3}|[^\p{L}\p{Nd}]{4,8})\p{Nd}){14,}/gu;
const WRITTEN_PHONE = /(?:\d{3}[^\p{L}\d]{1,3}){2}\d{4}(?!\d)/gu;

function scrubWritten(text: string): string {
  const cut = (run: string): string => `••••${run.replace(/\P{Nd}/gu, '').slice(-4)}`;
  // An unbroken number goes first, so that a track's expiry is not taken for its last digits.
  const withoutCards = text.replace(/\d{15,}/g, cut).replace(WRITTEN_CARD, cut);
  return scrubNumbers(withoutCards).replace(WRITTEN_PHONE, cut);
}

/** As `scrubNumbers`, for what a person wrote: dates and amounts that stand together are kept. */
export function scrubProse(text: string): string {
  const parts = text.split(DATE_OR_AMOUNT);
  return parts.map((part, at) => (at % 2 === 1 ? part : scrubWritten(part))).join('');
}
