/** Stripe sentinels and separators, and symbology marks. No common layout puts a digit on them. */
const FRAMING = /[%;?=^*\]]/;

/** A scan's shape without its content: digits, names and anything that might be one are hidden. */
export function maskScan(text: string): string {
  return [...text]
    .map((character) => {
      if (/\d/.test(character)) return '•';
      if (character < ' ')
        return `<${character.charCodeAt(0).toString(16).padStart(2, '0').toUpperCase()}>`;
      return FRAMING.test(character) ? character : 'x';
    })
    .join('');
}
