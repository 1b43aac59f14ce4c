import { scrubNumbers } from '@giftcards/rules';

/** A copy with no card or phone number in it, and none of the original's other fields. */
export function scrubbedError(thrown: unknown): Error {
  if (!(thrown instanceof Error)) {
    // An object's text could be anything that it holds, so only its type is told.
    return new Error(typeof thrown === 'string' ? scrubNumbers(thrown) : `Threw ${typeof thrown}`);
  }
  const copy = new Error(scrubNumbers(String(thrown.message)));
  copy.name = scrubNumbers(String(thrown.name));
  copy.stack = thrown.stack && scrubNumbers(thrown.stack);
  return copy;
}
