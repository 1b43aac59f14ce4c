// What a change to a program's prefixes or earlier formats must not do.
import { isProgramNumber, maskCard, type EarlierFormat } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { Row } from '../../database/tables';
import type { Problem } from '../operatorError';
import { pagesOf } from '../snapshot';
import { spansOverlap } from './programFileChecks';
import type { ProgramFile } from './programFileSchema';

const isAmong = (formats: EarlierFormat[], { prefix, digits }: EarlierFormat): boolean =>
  formats.some((format) => format.prefix === prefix && format.digits === digits);

/** Merchants who leave one processor share its format, so only issued ranges rule one out. */
export async function formatClashes(
  database: Database,
  stored: Row<'merchants'> | undefined,
  { earlierFormats = [] }: ProgramFile['merchant'],
): Promise<Problem[]> {
  const ranges = await database
    .selectFrom('card_ranges')
    .innerJoin('merchants', 'merchants.id', 'merchant_id')
    .select(['id', 'code', 'first_number as first', 'last_number as last'])
    .execute();
  return earlierFormats.flatMap(({ prefix, digits }, at) => {
    if (isAmong(stored?.earlier_formats ?? [], { prefix, digits })) return [];
    const span = { first: prefix.padEnd(digits, '0'), last: prefix.padEnd(digits, '9') };
    const other = ranges.find((range) => range.id !== stored?.id && spansOverlap(span, range));
    if (!other) return [];
    const message = `takes in ${other.code}'s range ${other.first} to ${other.last}; give a longer prefix`;
    return { path: ['merchant', 'earlierFormats', at], message };
  });
}

/** A tablet never sends a number that its program does not list, so that card's money would be lost. */
export async function strandedCards(
  transaction: Database,
  stored: Row<'merchants'>,
  { cardPrefixes, earlierFormats = stored.earlier_formats }: ProgramFile['merchant'],
): Promise<Problem[]> {
  const losesFormat = stored.earlier_formats.some((format) => !isAmong(earlierFormats, format));
  if (!losesFormat && stored.card_prefixes.every((prefix) => cardPrefixes.includes(prefix)))
    return [];
  const numbering = { cardPrefixes, earlierFormats };
  const imported = sql<{ number: string }>`
    select number from cards where merchant_id = ${stored.id} and imported_state is not null`;
  for await (const page of pagesOf(transaction, imported)) {
    const lost = page.find(({ number }) => !isProgramNumber(number, numbering));
    if (!lost) continue;
    const message = `no longer covers imported cards, such as ${maskCard(lost.number.slice(-4))}`;
    return [{ path: ['merchant', losesFormat ? 'earlierFormats' : 'cardPrefixes'], message }];
  }
  return [];
}
