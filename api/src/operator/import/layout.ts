// Which row of a balance file is its header, and which of its columns hold what.
import { OperatorError } from '../operatorError';
import { isCardLike, namesCurrency, plainText, quoted, wordOf, type ImportTerms } from './cells';
import type { CsvHead, CsvRow } from './csvRows';

const OF_CARD = '(?:gift)?(?:card)?';
const CURRENCIES = Intl.supportedValuesOf('currency');
const UNIT = `(?:in)?(?:cents|cts|dollars|${CURRENCIES.join('|').toLowerCase()})?`;

/** Each field's usual headings, surest first. The first pattern that matches anything decides. */
const HEADINGS = {
  number: [
    `${OF_CARD}(?:number|num|no|nr)|gan|pan`,
    `${OF_CARD}code|(?:gift)?card|account(?:number|no)|barcode`,
  ],
  balance: [
    `${OF_CARD}(?:current|remaining|available|outstanding|ending|closing)?balance(?:remaining|amount)?${UNIT}`,
    `${OF_CARD}(?:current|remaining)(?:amount|value)?${UNIT}|(?:amount|value)remaining`,
    `${OF_CARD}(?:amount|value)${UNIT}`,
  ],
  points: ['(?:current|loyalty|rewards?)?points?(?:balance)?'],
  phone: ['(?:customer|guest)?(?:phone|telephone|mobile|cell)(?:phone)?(?:number|no)?'],
  state: [`${OF_CARD}(?:state|status)`, '(?:is)?(?:active|enabled|disabled|frozen|blocked)'],
  currency: ['currency(?:code)?', '.*currency.*'],
  kind: ['cardkind'],
};

export type Field = keyof typeof HEADINGS;
export const FIELDS = Object.keys(HEADINGS) as Field[];

/** A heading, a position from 1, or "none". */
export type NamedColumns = Partial<Record<Field, string>>;

export interface Layout {
  delimiter: string;
  header: CsvRow | null;
  /** From 0. */
  columns: Partial<Record<Field, number>>;
  inCents: boolean;
}

const headingsOf = (row: CsvRow | null): string[] => row?.cells.map(plainText) ?? [];

function placesOf(field: Field, headings: string[], name: string | undefined): number[] {
  const where = (fits: (word: string) => boolean): number[] =>
    headings.flatMap((heading, at) => (fits(wordOf(heading)) ? at : []));
  if (name !== undefined) return where((word) => word !== '' && word === wordOf(name));
  const byPattern = HEADINGS[field].map((each) =>
    where((word) => RegExp(`^(?:${each})$`).test(word)),
  );
  return byPattern.find((places) => places.length > 0) ?? [];
}

interface Reading extends CsvHead {
  header: CsvRow | null;
  firstCard: CsvRow | undefined;
  /** How well this delimiter explains the file. */
  score: number;
}

function readingOf(head: CsvHead, named: NamedColumns, terms: ImportTerms): Reading {
  const wide = head.rows.filter((row) => headingsOf(row).filter(Boolean).length > 1);
  const firstCard = wide.find((row) => headingsOf(row).some((text) => isCardLike(text, terms)));
  const above = wide.filter((row) => row.line < (firstCard?.line ?? Infinity));
  const known = (row: CsvRow): number =>
    (['number', 'balance'] as const).filter((field) =>
      [named[field], undefined].some((name) => placesOf(field, headingsOf(row), name).length > 0),
    ).length;
  const header =
    above.find((row) => known(row) === 2) ??
    above.findLast((row) => known(row) === 1) ??
    above.findLast((row) => !/\d/.test(row.cells.join(''))) ??
    null;
  const score = (header ? 2 * known(header) + 1 : 0) + (firstCard ? 2 : 0);
  return { ...head, header, firstCard, score };
}

function columnOf(field: Field, { header }: Reading, name: string | undefined): number | undefined {
  if (name === 'none' && field !== 'number') return undefined;
  if (/^[1-9]\d*$/.test(name ?? '')) return Number(name) - 1;
  const headings = headingsOf(header);
  const places = placesOf(field, headings, name);
  const isNeeded = name !== undefined || field === 'number' || field === 'balance';
  if (places.length === 1 || (places.length === 0 && !isNeeded)) return places[0];
  if (!header) {
    throw new OperatorError(
      'The file has no header. Name its columns by position, as with --number-column 1 --balance-column 2.',
    );
  }
  const listed = (places.length > 0 ? places : [...headings.keys()])
    .map((at) => `${at + 1} ${quoted(headings[at] ?? '')}`)
    .join(', ');
  const fault =
    places.length > 0 ? 'More than one column could hold' : 'No column is known to hold';
  throw new OperatorError(
    `${fault} the ${field}: line ${header.line} has ${listed}. Name one with --${field}-column.`,
  );
}

/** With no header, only a card beside one amount that shows its cents leaves no doubt. */
function evidentColumns({ header, firstCard }: Reading, terms: ImportTerms): NamedColumns {
  const cells = header ? [] : headingsOf(firstCard ?? null);
  const card = cells.findIndex((text) => isCardLike(text, terms));
  if (cells.length !== 2 || !/[.,]\d\d\D*$/.test(cells[1 - card] ?? '')) return {};
  return { number: String(card + 1), balance: String(2 - card) };
}

const ANOTHER_FIGURE = /initial|original|opening|start|previous|points|date|updated/;

/** A column that would go unread, and whose heading says that it matters, is the operator's to decide. */
function refuseDoubt(headings: string[], columns: Layout['columns'], named: NamedColumns): void {
  const words = headings.map(wordOf);
  function refuse(field: Field, pattern: RegExp, doubt: string, advice: string): void {
    const at = words.findIndex(
      (word, place) =>
        pattern.test(word) && !ANOTHER_FIGURE.test(word) && !Object.values(columns).includes(place),
    );
    if (at < 0 || named[field] !== undefined) return;
    throw new OperatorError(
      `Column ${at + 1} ${quoted(headings[at] ?? '')} ${doubt}. Name ${advice} with --${field}-column.`,
    );
  }
  const whatIsLeft = /balance|remaining|unredeemed|left|outstanding|current(amount|value|$)/;
  const rightOne = 'the column that holds what is left on the card';
  refuse('balance', whatIsLeft, 'may hold the balance', rightOne);
  if (!whatIsLeft.test(words[columns.balance ?? -1] ?? ''))
    refuse('balance', /redeemed|spent|amountused/, 'may change what the balance is', rightOne);
  if (columns.state === undefined)
    refuse(
      'state',
      /status|frozen|blocked|disabled|deactivated|stolen/,
      'may hold the state',
      'it, or "none",',
    );
}

/** "Balance (EUR)" and "Balance €" say what the amounts are in. */
function refuseOtherCurrency(heading: string, currency: string): void {
  const codes = (heading.toUpperCase().match(/[A-Z]+/g) ?? []).filter((it) =>
    CURRENCIES.includes(it),
  );
  const marks = [...codes, ...(heading.match(/\p{Sc}/gu) ?? [])];
  if (marks.every((mark) => namesCurrency(mark, currency))) return;
  throw new OperatorError(`The column ${quoted(heading)} is not in ${currency}.`);
}

export function findLayout(
  heads: CsvHead[],
  { columns: named, cents }: { columns: NamedColumns; cents?: boolean },
  terms: ImportTerms,
): Layout {
  const reading = heads
    .map((head) => readingOf(head, named, terms))
    .reduce((best, each) => (each.score > best.score ? each : best));
  const { delimiter, header, rows } = reading;
  if (rows.every(({ cells }) => cells.join('').trim() === ''))
    throw new OperatorError('The file is empty.');
  const evident = evidentColumns(reading, terms);
  const columns: Layout['columns'] = {};
  for (const field of FIELDS) {
    const at = columnOf(field, reading, named[field] ?? evident[field]);
    if (at === undefined) continue;
    if (rows.every(({ cells }) => cells.length <= at))
      throw new OperatorError(`The file has no column ${at + 1} to hold the ${field}.`);
    const other = FIELDS.find((each) => columns[each] === at);
    if (other)
      throw new OperatorError(`Column ${at + 1} cannot hold the ${other} and the ${field}.`);
    columns[field] = at;
  }
  refuseDoubt(headingsOf(header), columns, named);
  const balanceHeading = headingsOf(header)[columns.balance ?? -1] ?? '';
  refuseOtherCurrency(balanceHeading, terms.currency);
  return { delimiter, header, columns, inCents: cents ?? /c(en)?ts$/.test(wordOf(balanceHeading)) };
}

/** For the operator to check: what was read from where, and what was not read. */
export function describeLayout({ header, columns, inCents }: Layout): string[] {
  const headings = headingsOf(header);
  const nameAt = (at: number): string => (headings[at] ? quoted(headings[at]) : `column ${at + 1}`);
  const used = Object.entries(columns).map(
    ([field, at]) =>
      `${field} from ${nameAt(at)}${field === 'balance' && inCents ? ', in cents' : ''}`,
  );
  const unused = [...headings.keys()].filter(
    (at) => headings[at] && !Object.values(columns).includes(at),
  );
  return [
    `Columns used: ${used.join('; ')}`,
    ...(unused.length > 0 ? [`Columns not used: ${unused.map(nameAt).join(', ')}`] : []),
  ];
}
