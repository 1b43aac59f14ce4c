import { createReadStream } from 'node:fs';
import { pipeline } from 'node:stream/promises';
import { getBOMEncoding, TextDecoder } from '@exodus/bytes/encoding-lite.js';
import { CsvError, parse } from 'csv-parse';
import { parse as parseAll } from 'csv-parse/sync';
import { OperatorError } from '../operatorError';

const DELIMITERS = [',', ';', '\t', '|'];
const HEAD_CHARACTERS = 65_536;
const HEAD_ROWS = 100;
const LONGEST_ROW = 100_000;
const LINE_END = /\r\n?|\n/g;

const OPTIONS = {
  record_delimiter: ['\r\n', '\n', '\r'],
  // For the ="123" that keeps a number as text.
  relax_quotes: true,
  relax_column_count: true,
  max_record_size: LONGEST_ROW,
};

export interface CsvRow {
  /** Where it starts, as an editor counts. */
  line: number;
  cells: string[];
}

/** A file's first rows, if this is what parts its cells. */
export interface CsvHead {
  delimiter: string;
  rows: CsvRow[];
}

export interface CsvFile {
  heads: CsvHead[];
  /** The rows under the header. Once only, so that the file can be a pipe. */
  eachRow(delimiter: string, header: CsvRow | null, take: (row: CsvRow) => void): Promise<void>;
}

async function* textOf(fileName: string): AsyncGenerator<string> {
  let decoder: InstanceType<typeof TextDecoder> | undefined;
  for await (const bytes of createReadStream(fileName)) {
    decoder ??= new TextDecoder(getBOMEncoding(bytes) ?? 'utf-8');
    yield decoder.decode(bytes, { stream: true });
  }
}

/** The library counts a quoted CRLF as two lines. */
function lineCounter(first = 1): { next: number; number(cells: string[]): CsvRow } {
  return {
    next: first,
    number(cells) {
      const line = this.next++;
      for (const cell of cells) this.next += cell.match(LINE_END)?.length ?? 0;
      return { line, cells };
    },
  };
}

function headOf(text: string, delimiter: string): CsvHead {
  const lines = lineCounter();
  const options = { ...OPTIONS, delimiter, to: HEAD_ROWS, skip_records_with_error: true };
  return { delimiter, rows: parseAll(text, options).map((cells) => lines.number(cells)) };
}

export async function openCsv(fileName: string): Promise<CsvFile> {
  const text = textOf(fileName);
  let head = '';
  while (head.length < HEAD_CHARACTERS) {
    const { done, value } = await text.next();
    if (done) break;
    head += value;
  }
  if (head.includes('\0')) {
    throw new OperatorError(`${fileName} is not text. Save it from the spreadsheet as CSV.`);
  }

  /** Past any title: the library is slow on rows that are not as wide as its first. */
  async function* fromLine(line: number): AsyncGenerator<string> {
    const end = [...head.matchAll(LINE_END)][line - 2];
    yield head.slice(end ? end.index + end[0].length : 0);
    yield* text;
  }

  const eachRow: CsvFile['eachRow'] = async (delimiter, header, take) => {
    const lines = lineCounter(header?.line);
    const parser = parse({ ...OPTIONS, delimiter });
    parser.on('data', (cells: string[]) => {
      try {
        const row = lines.number(cells);
        if (row.line !== header?.line) take(row);
      } catch (error) {
        parser.destroy(error as Error);
      }
    });
    await pipeline(fromLine(lines.next), parser).catch((error: unknown) => {
      if (!(error instanceof CsvError)) throw error;
      // The library's own message can quote a card number.
      const fault = 'a quotation mark is never closed, or the row is far too long';
      throw new OperatorError(`${fileName}, line ${lines.next}: ${fault}.`);
    });
  };
  return { heads: DELIMITERS.map((delimiter) => headOf(head, delimiter)), eachRow };
}
