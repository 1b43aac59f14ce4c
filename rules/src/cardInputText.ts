/** Undoes what keyboards, layouts and clipboards do to the characters of a card. */

/** Direction marks, zero-width characters, soft hyphens and byte order marks. */
const INVISIBLE = /[\u00ad\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const WIDE_SPACES = /[\u00a0\u2000-\u200a\u202f\u205f\u3000]/g;
const DASHES = /[\u2010-\u2015\u2212\u30fc]/g;
const FULL_WIDTH = /[\uff01-\uff5e]/g;
const FULL_WIDTH_OFFSET = 0xfee0;

/** The zero of each script's digits: Arabic, Persian, the Indic scripts, Thai, Lao, Tibetan, Burmese, Khmer. */
const ZEROS = [
  0x660, 0x6f0, 0x966, 0x9e6, 0xa66, 0xae6, 0xb66, 0xbe6, 0xc66, 0xce6, 0xd66, 0xe50, 0xed0, 0xf20,
  0x1040, 0x17e0,
];

function latinDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((candidate) => code >= candidate && code <= candidate + 9);
  return zero === undefined ? character : String(code - zero);
}

export function plainCardText(text: string): string {
  return text
    .replace(INVISIBLE, '')
    .replace(WIDE_SPACES, ' ')
    .replace(DASHES, '-')
    .replace(FULL_WIDTH, (wide) => String.fromCharCode(wide.charCodeAt(0) - FULL_WIDTH_OFFSET))
    .replace(/[^ -~]/g, latinDigit);
}

/**
 * A reader presses the keys of a US keyboard. These are the keys 0 to 9 on the layouts whose
 * digits need Shift: French, Belgian and Apple French, Czech, Slovak.
 */
const DIGIT_ROWS = ['à&é"\'(-è_ç', 'à&é"\'(§è!ç', 'é+ěščřžýáí', 'é+ľščťžýáí'];
/** What the reader meant where such a layout shows the digits 0 to 9. */
const US_SHIFTED_ROW = ')!@#$%^&*(';

function asUsKeys(text: string, digitRow: string): string {
  return text.replace(/./g, (key) => {
    const digit = digitRow.indexOf(key.toLowerCase());
    if (digit >= 0) return String(digit);
    return /\d/.test(key) ? US_SHIFTED_ROW.charAt(Number(key)) : key;
  });
}

/** A ruled line of dashes is one key many times, and no number. */
function firstNumberAt(text: string, shortest: number): number {
  const runs = [...text.matchAll(/\d+/g)];
  const first = runs.find(([run]) => run.length >= shortest && !/^(\d)\1*$/.test(run));
  return first?.index ?? Infinity;
}

/**
 * The text as the reader meant it, under each layout that finds its first number. More than one
 * can, because a track's separator on one layout is a digit on its neighbour.
 */
export function layoutVersions(text: string, shortest: number): string[] {
  if (firstNumberAt(text, shortest) < Infinity) return [text];
  const versions = DIGIT_ROWS.map((row) => asUsKeys(text, row));
  const start = Math.min(...versions.map((version) => firstNumberAt(version, shortest)));
  if (start === Infinity) return [text];
  return versions.filter((version) => firstNumberAt(version, shortest) === start);
}
