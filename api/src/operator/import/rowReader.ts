// What one row under the header is: a card, a total, something else to skip, or a fault.
import type { CardState } from '@giftcards/rules';
import { BadCell, centsIn, isCardLike, isNothing, kindIn, namesCurrency } from './cells';
import { numberIn, phoneIn, plainText, pointsIn, quoted, stateIn, wordOf } from './cells';
import type { ImportTerms } from './cells';
import type { CsvRow } from './csvRows';
import type { Field, Layout } from './layout';
import type { BadLine, Opening } from './openings';

export type RowReading =
  | { card: Opening; stateWord: string }
  | { bad: BadLine }
  /** `total` is the balance that a row of totals states. */
  | { skipped: true; total?: number };

const TOTALS = /^(grand|sub)?[ -]?(totals?|sum)\b/i;

function sound<Value>(reading: Value | BadCell): Value {
  if (reading instanceof BadCell) throw reading;
  return reading;
}

export function rowReader(
  { delimiter, header, columns, inCents }: Layout,
  terms: ImportTerms,
  givenStates: ReadonlyMap<string, CardState>,
): (row: CsvRow) => RowReading {
  const { currency } = terms;
  function textIn(cells: string[], field: Field): string {
    const at = columns[field];
    return at === undefined ? '' : plainText(cells[at]);
  }
  const isHeaderAgain = (cells: string[]): boolean =>
    header !== null && cells.every((cell, at) => wordOf(cell) === wordOf(header.cells[at] ?? ''));
  let usualWidth: number | undefined;

  /** A stray delimiter or quotation mark would move an amount, or hide whole cards. */
  function checkShape(cells: string[]): void {
    usualWidth ??= cells.length;
    const width = header?.cells.length ?? usualWidth;
    const isPadded = cells.length === usualWidth && cells.slice(width).join('').trim() === '';
    if (cells.length > width && !isPadded) {
      throw new BadCell(`it has ${cells.length} cells, not ${width}; is a comma outside quotes?`);
    }
    const fromBalance = cells.slice(columns.balance ?? cells.length).join(delimiter);
    if (cells.length > usualWidth && /^\D*\d{1,3},\d{2,3}(\.\d\d)?(,|$)/.test(fromBalance)) {
      throw new BadCell('its balance runs on into the next cell; is a comma outside quotes?');
    }
    if (cells.length <= (columns.state ?? -1) && cells.length < usualWidth) {
      throw new BadCell('it ends before its state; is the file cut short?');
    }
    for (const cell of cells) {
      const runs = /[\r\n]/.test(cell) ? cell.match(/(?<=[\r\n].*?)\d[\d -]{8,}\d/g) : null;
      if (runs?.some((run) => isCardLike(run, terms)))
        throw new BadCell('a quotation mark in it runs on over the next cards');
    }
  }

  function withoutCard(cells: string[]): RowReading | null {
    const balance = textIn(cells, 'balance');
    const cents = centsIn(balance, currency, inCents);
    const texts = cells.map(plainText);
    if (texts.some((text) => isCardLike(text, terms))) return null;
    if (texts.some((text) => TOTALS.test(text))) {
      return { skipped: true, ...(typeof cents === 'number' && { total: cents }) };
    }
    const holdsNothing = ![balance, textIn(cells, 'points')].some((text) => /[1-9]/.test(text));
    return holdsNothing || isHeaderAgain(cells) ? { skipped: true } : null;
  }

  function readCard({ line, cells }: CsvRow, numberText: string): RowReading {
    const number = sound(numberIn(numberText, terms));
    checkShape(cells);
    const named = textIn(cells, 'currency');
    if (named !== '' && !namesCurrency(named, currency))
      throw new BadCell(`the currency ${quoted(named)} is not ${currency}`);
    const [amount, pointsText] = [textIn(cells, 'balance'), textIn(cells, 'points')];
    const balance = isNothing(amount) ? 0 : sound(centsIn(amount, currency, inCents));
    const points = isNothing(pointsText) ? 0 : sound(pointsIn(pointsText));
    const stateWord = textIn(cells, 'state');
    const state = sound(stateIn(stateWord, givenStates, { balance, points }));
    if (isNothing(amount) && columns.balance !== undefined && state !== 'inactive')
      throw new BadCell('the balance is blank; write 0 if the card is empty');
    const phone = sound(phoneIn(textIn(cells, 'phone')));
    const kind = columns.kind === undefined ? 'both' : sound(kindIn(textIn(cells, 'kind')));
    return {
      card: { number, balance, points, state, phone, kind, exists: false, line },
      stateWord,
    };
  }

  return (row) => {
    const numberText = textIn(row.cells, 'number');
    const isWords =
      !/\d/.test(numberText) || /\p{L}{3}.*\s/u.test(numberText) || TOTALS.test(row.cells[0] ?? '');
    try {
      return (isWords && withoutCard(row.cells)) || readCard(row, numberText);
    } catch (error) {
      if (!(error instanceof BadCell)) throw error;
      const last4 = /\d{4}$/.exec(numberText.replace(/[\s-]/g, ''))?.[0];
      return { bad: { line: row.line, last4, cause: error.cause } };
    }
  };
}
