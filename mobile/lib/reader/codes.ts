import { lengthsFrom, startsLikeBankCard, type Numbering } from '@giftcards/rules';

/** Whether `digits` are the start of one of the program's cards, or all of one. */
export function couldBeOurs(digits: string, numbering: Numbering): boolean {
  return lengthsFrom(digits, numbering).length > 0;
}

/** Fewer digits than four tell nothing of a card, and are what most amounts have. */
export function couldBeBankCard(text: string): boolean {
  return /^\d{4,}$/.test(text) && startsLikeBankCard(text);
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

/** The mark that ends a stripe's track, whichever the layout has made of it; none for a barcode. */
export function endMarkOf(text: string): string | undefined {
  return /(\?).?\p{Cc}*$|([^\p{L}\p{N}\p{Cc}*])\p{Cc}*$/u.exec(text)?.slice(1).find(Boolean);
}
