import { maskCard, type CardKind, type CardState } from '@giftcards/rules';
import { OperatorError } from '../operatorError';
import { counted } from '../provisioning/applyEntries';

const MOST_LINES_LISTED = 200;

/** One card, as a balance file gives it. */
export interface Opening {
  number: string;
  balance: number;
  points: number;
  state: CardState;
  phone: string | null;
  /** For a card that no range has issued. */
  kind: CardKind;
  line: number;
}

type Packed = [string, number, number, CardState, string | null, CardKind, number];

/** As text, a million take a fraction of the memory of objects, and sort by number. */
export function pack({ number, balance, points, state, phone, kind, line }: Opening): string {
  return JSON.stringify([number, balance, points, state, phone, kind, line] satisfies Packed);
}

/** Some thousands of packed openings, parted by commas, in the order of their numbers. */
export type OpeningBatch = string;

export function unpack(batch: OpeningBatch): Opening[] {
  return (JSON.parse(`[${batch}]`) as Packed[]).map(
    ([number, balance, points, state, phone, kind, line]) =>
      ({ number, balance, points, state, phone, kind, line }) satisfies Opening,
  );
}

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
