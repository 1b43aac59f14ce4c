import { randomInt } from 'node:crypto';

/** Nothing that looks like another character, and no capitals: it is typed on a tablet. */
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';

/** Such as "k7mw-p3xe-9hdq": 59 random bits. */
export function generatePassword(): string {
  const group = (): string =>
    Array.from({ length: 4 }, () => ALPHABET[randomInt(ALPHABET.length)]).join('');
  return [group(), group(), group()].join('-');
}
