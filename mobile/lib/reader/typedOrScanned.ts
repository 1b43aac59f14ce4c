import { readCardInput } from '@giftcards/rules';

/** Whether `text` starts a magnetic stripe's track, good or failed. No password looks like one. */
export function holdsStripe(text: string): boolean {
  return /^(%B|;)\d{12}|^[%;]E\?[;+]/i.test(text);
}

/** Whether `text` holds a card of any issuer. */
export function holdsCard(text: string): boolean {
  const reading = readCardInput(text, []);
  return holdsStripe(text) || ('refuse' in reading && reading.refuse === 'not_in_program');
}

/** Whether keys that arrived together in a text field were a card, or a product's code. */
export function holdsScan(text: string): boolean {
  return /\d{8}|^[%;]E\?/i.test(text) || holdsCard(text);
}
