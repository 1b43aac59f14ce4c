import { stepCardNumber } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { isCardOf } from '../provisioning/applyCardRanges';
import type { Finding } from './findings';

const CARDS_PER_READ = 25_000;

/** With every card of every range in place, equal counts leave none outside them but imported ones. */
async function wrongCounts(
  database: Database,
  importedInRanges: Map<string, number>,
): Promise<Finding[]> {
  const { rows } = await sql<{ merchant_id: string; issued: number; listed: number }>`
    select merchant_id, coalesce(count, 0) as issued, coalesce(sum, 0) as listed
    from (select merchant_id, count(*) from cards where imported_state is null group by 1) cards
    full join (select merchant_id, sum(card_count) from card_ranges group by 1) ranges
      using (merchant_id)`.execute(database);
  return rows.flatMap(({ merchant_id, issued, listed }) => {
    const count = issued + (importedInRanges.get(merchant_id) ?? 0);
    const fault = `the count of cards is ${count}; the sum of its ranges says ${listed}`;
    return count === listed ? [] : { merchant_id, fault };
  });
}

export async function* wrongRanges(database: Database): AsyncGenerator<Finding[]> {
  const importedInRanges = new Map<string, number>();
  for (const range of await database.selectFrom('card_ranges').selectAll().execute()) {
    const { merchant_id, first_number: first, card_count: count, kind } = range;
    if (!/^\d{2,}$/.test(first) || stepCardNumber(first, count - 1) !== range.last_number) {
      yield [{ merchant_id, card: first, fault: 'its range does not end where its count says' }];
      continue;
    }
    for (let done = 0; done < count; done += CARDS_PER_READ) {
      const length = Math.min(CARDS_PER_READ, count - done);
      const issued = Array.from({ length }, (_, step) => stepCardNumber(first, done + step));
      const span = { first: issued[0] ?? '', last: issued.at(-1) ?? '' };
      // A card that was imported before its range was issued keeps its own kind.
      const { rows } = await sql<{ own: string | null; imported: string | null }>`
        select string_agg(number, ',') filter (where imported_state is null and kind = ${kind}) as own,
          string_agg(number, ',') filter (where imported_state is not null) as imported
        from cards where merchant_id = ${merchant_id} and ${isCardOf(span)}`.execute(database);
      const own = new Set(rows[0]?.own?.split(','));
      const imported = new Set(rows[0]?.imported?.split(','));
      const adopted = issued.filter((card) => imported.has(card)).length;
      importedInRanges.set(merchant_id, (importedInRanges.get(merchant_id) ?? 0) + adopted);
      const fault = `it is missing from its range of kind "${kind}"`;
      yield issued
        .filter((card) => !own.has(card) && !imported.has(card))
        .map((card) => ({ merchant_id, card, fault }));
    }
  }
  yield await wrongCounts(database, importedInRanges);
}
