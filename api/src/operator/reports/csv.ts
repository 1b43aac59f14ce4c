// CSV that a spreadsheet opens as it was meant.
import { centsToDecimal } from '@giftcards/rules';
import { stringify, type Options } from 'csv-stringify/sync';

/** Marks an amount, to be written with its decimals. */
export interface Money {
  cents: number;
}

export type CsvRecord = Record<string, string | number | Money | null | undefined>;

export function money(cents: number | null): Money | null {
  return cents === null ? null : { cents };
}

/** A spreadsheet would round a long number, drop a leading zero or take an E for an exponent. */
export function keptAsText(code: string): string {
  return /^(0\d+|\d{10,}|\d+E\d+)$/.test(code) ? `'${code}` : code;
}

/** Our own minus sign starts no formula. */
function figure(value: string): string | { value: string; escape_formulas: false } {
  return value.startsWith('-') ? { value, escape_formulas: false } : value;
}

const OPTIONS: Options = {
  escape_formulas: true,
  // A spreadsheet set to split on these would otherwise start a cell inside a name.
  quoted_match: /[;\t\r]/,
  cast: {
    number: (value) => figure(String(value)),
    object: ({ cents }) => figure(centsToDecimal(cents as number)),
  },
};

/** Without its byte order mark, Excel reads a file in the system's code page and garbles accents. */
export function csvHeader(columns: string[]): string {
  return stringify([columns], { bom: true });
}

export function csvRows(
  columns: string[],
  records: CsvRecord[],
  asCell = (text: string): string => text,
): string {
  return stringify(
    records.map((record) => columns.map((column) => record[column])),
    { ...OPTIONS, cast: { ...OPTIONS.cast, string: asCell } },
  );
}
