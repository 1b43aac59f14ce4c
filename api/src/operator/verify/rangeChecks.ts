import { stepCardNumber } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { isCardOf } from '../provisioning/applyCardRanges';
import { agrees, brokenRules, type Finding } from './findings';

const CARDS_PER_READ = 25_000;

/** With every card of every range in place, equal counts leave no card outside them. */
export const CARD_COUNTS = brokenRules(
  ['merchant_id', 'null', 'null'],
  `(select merchant_id, count(*) from cards group by 1) cards
  full join (select merchant_id, sum(card_count) from card_ranges group by 1) ranges
    using (merchant_id)`,
  [agrees('the count of cards', 'coalesce(count, 0)', 'coalesce(sum, 0)', 'the sum of its ranges')],
);

export async function* missingCards(database: Database): AsyncGenerator<Finding[]> {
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
      const { rows } = await sql<{ numbers: string | null }>`
        select string_agg(number, ',') as numbers from cards
        where merchant_id = ${merchant_id} and kind = ${kind} and ${isCardOf(span)}`.execute(
        database,
      );
      const stored = new Set(rows[0]?.numbers?.split(','));
      const fault = `it is missing from its range of kind "${kind}"`;
      yield issued
        .filter((card) => !stored.has(card))
        .map((card) => ({ merchant_id, card, fault }));
    }
  }
}
