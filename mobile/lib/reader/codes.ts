/** Whether `digits` are the start of one of the program's cards, or all of one. */
export function couldBeOurs(digits: string, prefixes: readonly string[]): boolean {
  return prefixes.some((prefix) => digits.startsWith(prefix) || prefix.startsWith(digits));
}

/** A UPC, EAN or ITF-14, by its length and its check digit. */
export function isProductCode(text: string): boolean {
  const weighted = [...text].reverse().map((digit, at) => Number(digit) * (at % 2 === 1 ? 3 : 1));
  return /^(\d{8}|\d{12,14})$/.test(text) && weighted.reduce((a, b) => a + b) % 10 === 0;
}

/** Whether a stripe's track has begun in `text`, and not ended. */
export function endsInsideTrack(text: string): boolean {
  return /[%;][^?]*$/.test(text);
}
