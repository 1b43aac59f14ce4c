import { maskCard, type CardKind, type CardState } from '@giftcards/rules';
import type { OpeningCard } from '../../services/ledger/openings';
import { OperatorError } from '../operatorError';
import { counted } from '../provisioning/applyEntries';

const MOST_LINES_LISTED = 200;

/** One card, as a balance file gives it. */
export interface Opening extends OpeningCard {
  line: number;
}

/** As text, a million take a fraction of the memory of objects, and sort by number. */
export function pack({
  number,
  balance,
  points,
  state,
  phone,
  kind,
  exists,
  line,
}: Opening): string {
  return [number, balance, points, state, phone, kind, exists ? 1 : null, line].join(' ');
}

/** Some thousands of packed openings, parted by commas, in the order of their numbers. */
export type OpeningBatch = string;

export function unpack(batch: OpeningBatch): Opening[] {
  // One split for the whole batch is several times faster than one for each card.
  const fields = batch === '' ? [] : batch.replaceAll(',', ' ').split(' ');
  let at = 0;
  const next = (): string => fields[at++] ?? '';
  const cards: Opening[] = [];
  while (at < fields.length) {
    cards.push({
      number: next(),
      balance: Number(next()),
      points: Number(next()),
      state: next() as CardState,
      phone: next() || null,
      kind: next() as CardKind,
      exists: next() !== '',
      line: Number(next()),
    });
  }
  return cards;
}

export const numberOfPacked = (packed: string): string => packed.slice(0, packed.indexOf(' '));

export const phonesIn = (batch: OpeningBatch): string[] => batch.match(/\+\d+/g) ?? [];

export interface BadLine {
  line: number;
  /** All that is ever shown of its number. */
  last4?: string;
  cause: string;
}

export function badCard({ line, number }: Opening, cause: string): BadLine {
  return { line, last4: number.slice(-4), cause };
}

/** Keeps the first of them, and counts them all. */
export class BadLines {
  count = 0;
  private first: BadLine[] = [];

  add(bad: BadLine): void {
    this.count++;
    if (this.first.push(bad) > 2 * MOST_LINES_LISTED) this.cut();
  }

  private cut(): void {
    this.first = this.first.sort((one, other) => one.line - other.line).slice(0, MOST_LINES_LISTED);
  }

  refuseIfAny(): void {
    if (this.count === 0) return;
    this.cut();
    const lines = this.first.map(
      ({ line, last4, cause }) =>
        `Line ${line}${last4 ? `, card ${maskCard(last4)}` : ''}: ${cause}.`,
    );
    const listed = this.count > lines.length ? `; the first ${lines.length} are listed` : '';
    const summary = `Found ${counted(this.count, 'bad line')}${listed}. Nothing was changed.`;
    throw new OperatorError([...lines, summary].join('\n'));
  }
}
