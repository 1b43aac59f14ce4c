import { readCardInput, readCardOf } from '@giftcards/rules';
import { isProductCode } from './codes';
import { keyStream } from './keyStream';

/** Whether `text` has the start of a magnetic stripe's track, good or failed. No password looks like one. */
function holdsStripe(text: string): boolean {
  return /(%B|;)\d{10}|[%;]E\?[;+]/i.test(text);
}

/** Whether `text` holds a card of any issuer. One without a check digit could be anything that people type. */
export function holdsCard(text: string, { fast }: Delivery): boolean {
  if (fast && 'number' in readCardOf(text, keyStream.state.getState().numbering)) return true;
  const reading = readCardInput(text, []);
  return holdsStripe(text) || ('refuse' in reading && reading.refuse === 'not_in_program');
}

/** How keys that arrived together in a text field came. */
export interface Delivery {
  /** Faster than anyone keeps up. A slow run can still be a reader's. */
  fast: boolean;
  /** Enter followed at once. */
  entered: boolean;
}

/** Whether keys in a password were a stripe or a barcode. A password of digits can still be typed. */
export function holdsScannedCard(text: string, delivery: Delivery): boolean {
  const { fast, entered } = delivery;
  const isBarcode = /^\d{10}/.test(text) && (fast || (entered && isProductCode(text)));
  return isBarcode || holdsCard(text, delivery);
}

/**
 * Whether keys that arrived together in a text field were a card or some other barcode. People type
 * order numbers too, so a code shorter than a UPC needs a reader's speed, or its check digit and Enter.
 */
export function holdsScan(text: string, delivery: Delivery): boolean {
  const { fast, entered } = delivery;
  if (/\d{12}|^[%;]E\?/i.test(text) || holdsCard(text, delivery)) return true;
  if (fast) return (entered ? /^\S*\d{4}/ : /^\S*\d{6}|^\S{20}/).test(text);
  return entered && isProductCode(text);
}
