import type { Slip, SlipLine, SlipSection } from './slip';

/** In points. A longer page would be shrunk past reading by a printer that holds sheets. */
const PAGE = { width: 227, longest: 1200, sheet: 792 };

// The rest is in ems of the slip's type, as `slipHtml` sets it. iOS draws that larger than Android.
const POINTS_PER_EM = 10.7;
const WIDTH = 19;
const LEADING = 1.35;

/** No narrower than in bold Helvetica or Roboto. */
const LETTER_WIDTHS: [RegExp, number][] = [
  [/[fijlt.,:'() -]/, 0.34],
  [/[\da-ln-vx-z$•+−]/, 0.61],
  [/[A-LN-VX-Z]/, 0.78],
];

function widthOf(text: string): number {
  const ofLetter = (letter: string): number =>
    LETTER_WIDTHS.find(([letters]) => letters.test(letter))?.[1] ?? 1.1;
  return [...text].reduce((sum, letter) => sum + ofLetter(letter), 0);
}

function rowsOf(text: string, room: number): number {
  let rows = 0;
  for (const paragraph of text.split('\n')) {
    let used = Infinity;
    for (const word of paragraph.split(' ').map(widthOf)) {
      used += widthOf(' ') + word;
      if (used <= room) continue;
      rows += Math.max(1, Math.ceil(word / room));
      used = word % room;
    }
  }
  return rows;
}

/** The value takes what the label leaves it. Beside a long label, that is its longest word. */
function lineHeight({ label, value, flagged }: SlipLine): number {
  const room = WIDTH - (flagged ? 2 : 1);
  const widest = 0.7 * room;
  const words = value.split(/\s/);
  const least = Math.min(widest, Math.max(3, ...words.map(widthOf)));
  const left = room - widthOf(label);
  const rows =
    left >= least
      ? rowsOf(value, Math.min(widest, left))
      : Math.max(rowsOf(label, room - least), rowsOf(words.join('\n'), widest));
  return rows * LEADING + (flagged ? 1 : 0);
}

function textHeight(text: string | null | undefined): number {
  return text ? rowsOf(text, WIDTH) * LEADING : 0;
}

function sectionHeight({ title, lines, text }: SlipSection): number {
  const frame = 1.3 + textHeight(title) + textHeight(text);
  return lines.reduce((sum, line) => sum + lineHeight(line), frame);
}

function headerHeight({ heading, subheading, title, marks }: Slip): number {
  const atSize = (text: string, size: number): number =>
    rowsOf(text, WIDTH / size) * size * LEADING;
  return (
    atSize(heading, 1.4) + atSize(subheading, 1) + atSize(title, 1.2) + 2.3 * marks.length + 1.4
  );
}

/** A roll has no length of its own, so a slip gets one page that is a little longer than it. */
export function pageFor(slip: Slip): { width: number; height: number } {
  const marginsAndSpare = 4;
  const frame = headerHeight(slip) + textHeight(slip.address) + textHeight(slip.footer);
  const ems = slip.sections.reduce((sum, one) => sum + sectionHeight(one), frame);
  // Printers turn a page that is wider than it is long.
  const height = Math.max(PAGE.width + 1, Math.ceil((ems + marginsAndSpare) * POINTS_PER_EM));
  return { width: PAGE.width, height: height > PAGE.longest ? PAGE.sheet : height };
}
