import { readCardInput } from '@giftcards/rules';
import type { Burst } from './keyStream';

/** Whether `text` could be a person typing an amount of at most `wholeDigits` digits. */
export function couldBeAmount(text: string, wholeDigits: number): boolean {
  return /^[-$]?[\d.,]{0,15}$/.test(text) && !new RegExp(`\\d{${wholeDigits + 1}}`).test(text);
}

/** Even a four-digit shelf code is a scan when it comes at a reader's speed with a terminator. */
export function isShortScan({ text, ending, machineFast }: Burst): boolean {
  return machineFast && (ending === 'silence' ? /^\d{6,}$/ : /^\d{4,}$/).test(text);
}

/** The digits in `text` if it holds only what a person types in a number; else null. */
export function typedDigits(text: string): string | null {
  return /^[\d\s().+-]*$/.test(text) ? text.replace(/\D/g, '') : null;
}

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
