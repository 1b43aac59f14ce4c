import { maskCard } from '@giftcards/rules';
import type { RawBuilder } from 'kysely';
import type { CsvRecord } from '../csv';
import type { Period } from '../period';

export interface Wishes extends Period {
  fullNumbers?: boolean;
}

/** One kind of export. A column that `cells` does not give is written as the query has it. */
export interface Sheet<Found> {
  columns: string[];
  query(period: Period): RawBuilder<Found>;
  cells(found: Found, wishes: Wishes): CsvRecord;
}

export function cardCell(number: string | null, { fullNumbers }: Wishes): string | null {
  return number && (fullNumbers ? number : maskCard(number.slice(-4)));
}
