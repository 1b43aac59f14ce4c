// Another processor's file of balances, with everything that can be judged without the database.
import { inEarlierFormat, maskPhone, showMoney, type CardState } from '@giftcards/rules';
import { OperatorError } from '../operatorError';
import { counted } from '../provisioning/applyEntries';
import { MAX_GUEST_CARDS } from '../provisioning/programFileSchema';
import type { OnProgress } from '../taskContext';
import { EXPORT_AS_TEXT, SPREADSHEET_DIGITS, wordOf, type ImportTerms } from './cells';
import { openCsv } from './csvRows';
import { findLayout, type Layout, type NamedColumns } from './layout';
import { badCard, BadLines, numberOfPacked, pack, phonesIn, unpack } from './openings';
import type { Opening, OpeningBatch } from './openings';
import { rowReader } from './rowReader';

const MAX_IMPORT_ROWS = 2_000_000;
const CARDS_PER_BATCH = 2000;
/** Real numbers end in this many zeros, and no other digit, once in ten thousand files. */
const TELLING_ZEROS = 4;

export interface ReadingOptions {
  columns: NamedColumns;
  cents?: boolean;
  /** What the file's own words for states mean. */
  states: [word: string, state: CardState][];
}

export interface StateTotal {
  cards: number;
  balance: number;
  points: number;
  /** As the file spells this state. */
  words: Set<string>;
}

export interface BalanceFile {
  layout: Layout;
  batches: OpeningBatch[];
  byState: Record<CardState, StateTotal>;
  counts: { skipped: number; repeated: number; aboveLimit: number; phones: number };
  bad: BadLines;
}

/** Where no check digit can tell, rounding shows only in that every long number ends in zeros. */
function roundingWatch(terms: ImportTerms): {
  see(card: Opening): void;
  suspect(): Opening | undefined;
} {
  let [zeros, cleared] = [0, false];
  let first: Opening | undefined;
  return {
    see(card) {
      const end = card.number.slice(SPREADSHEET_DIGITS);
      if (cleared || end === '') return;
      cleared = /[1-9]/.test(end);
      zeros += end.length - (inEarlierFormat(card.number, terms) ? 0 : 1);
      first ??= card;
    },
    suspect: () => (!cleared && zeros >= TELLING_ZEROS ? first : undefined),
  };
}

/** A number that stands for "none given" would let anyone who types it spend all of those cards. */
function checkPhones({ batches, bad }: BalanceFile): void {
  const sorted = Float64Array.from(batches.flatMap((batch) => phonesIn(batch).map(Number))).sort();
  const common = sorted.find((digits, at) => sorted[at + MAX_GUEST_CARDS] === digits);
  if (common === undefined) return;
  const phone = `+${common}`;
  const cards = unpack(batches.find((batch) => batch.includes(phone)) ?? '');
  const cause = `the phone number ${maskPhone(phone.slice(-4))} is on over ${MAX_GUEST_CARDS} cards; clear it from them`;
  bad.add(badCard(cards.find((card) => card.phone === phone) as Opening, cause));
}

/** With a `sign` of -1, takes the card out again. */
function addUp(
  { byState, counts }: BalanceFile,
  card: Opening,
  sign: 1 | -1,
  terms: ImportTerms,
): void {
  const total = byState[card.state];
  total.cards += sign;
  total.balance += sign * card.balance;
  total.points += sign * card.points;
  if (card.balance > terms.maxBalance) counts.aboveLimit += sign;
  if (card.phone && card.state !== 'inactive') counts.phones += sign;
}

/** Sorts the cards into batches, and leaves out any row whose card is in another. */
function gather(packed: string[], file: BalanceFile, terms: ImportTerms): void {
  let last = '';
  function isFirstOfItsCard(text: string): boolean {
    if (numberOfPacked(text) !== numberOfPacked(last)) {
      last = text;
      return true;
    }
    const [kept, card] = unpack(`${last},${text}`) as [Opening, Opening];
    const [earlier, later] = card.line < kept.line ? [card, kept] : [kept, card];
    const what = card.balance === kept.balance ? 'other details' : 'another balance';
    if (pack({ ...card, line: kept.line }) === last) file.counts.repeated++;
    else file.bad.add(badCard(later, `line ${earlier.line} has this card too, with ${what}`));
    addUp(file, card, -1, terms);
    return false;
  }
  packed.sort();
  for (let from = 0; from < packed.length; from += CARDS_PER_BATCH) {
    file.batches.push(
      packed
        .slice(from, from + CARDS_PER_BATCH)
        .filter(isFirstOfItsCard)
        .join(),
    );
    packed.fill('', from, from + CARDS_PER_BATCH);
  }
}

export function totalOf({ byState }: BalanceFile, figure: 'cards' | 'balance' | 'points'): number {
  return Object.values(byState).reduce((sum, total) => sum + total[figure], 0);
}

export async function readBalanceFile(
  fileName: string,
  terms: ImportTerms,
  options: ReadingOptions,
  onProgress: OnProgress,
): Promise<BalanceFile> {
  const csv = await openCsv(fileName);
  const layout = findLayout(csv.heads, options, terms);
  const states = new Map(options.states.map(([word, state]) => [wordOf(word), state]));
  const read = rowReader(layout, terms, states);
  const none = (): StateTotal => ({ cards: 0, balance: 0, points: 0, words: new Set() });
  const file: BalanceFile = {
    layout,
    batches: [],
    byState: { active: none(), frozen: none(), inactive: none() },
    counts: { skipped: 0, repeated: 0, aboveLimit: 0, phones: 0 },
    bad: new BadLines(),
  };
  const packed: string[] = [];
  const rounding = roundingWatch(terms);
  let stated: { line: number; total: number } | undefined;
  let rows = 0;

  await csv.eachRow(layout.delimiter, layout.header, (row) => {
    if (row.cells.length === 1 && row.cells[0]?.trim() === '') return;
    if (++rows > MAX_IMPORT_ROWS) {
      throw new OperatorError(`The file has over ${counted(MAX_IMPORT_ROWS, 'row')}. Split it.`);
    }
    if (rows % 50_000 === 0) onProgress(`Reading the file: ${counted(rows, 'row')}`);
    const reading = read(row);
    if ('card' in reading) {
      packed.push(pack(reading.card));
      addUp(file, reading.card, 1, terms);
      file.byState[reading.card.state].words.add(reading.stateWord);
      rounding.see(reading.card);
    } else if ('bad' in reading) {
      file.bad.add(reading.bad);
    } else {
      file.counts.skipped++;
      if (reading.total !== undefined) stated = { line: row.line, total: reading.total };
    }
  });
  gather(packed, file, terms);
  checkPhones(file);

  const rounded = file.bad.count === 0 && rounding.suspect();
  if (rounded) {
    const cause = `every long number ends in zeros, so a spreadsheet has rounded them; ${EXPORT_AS_TEXT}`;
    file.bad.add(badCard(rounded, cause));
  }
  const sum = totalOf(file, 'balance');
  if (stated && stated.total !== sum && file.bad.count === 0) {
    const [says, has] = [stated.total, sum].map((cents) => showMoney(cents, terms.currency));
    const cause = `it gives a total of ${says}, but the cards add up to ${has}; if it is not their total, delete it`;
    file.bad.add({ line: stated.line, cause });
  }
  if (packed.length + file.bad.count === 0) throw new OperatorError('The file lists no cards.');
  return file;
}
