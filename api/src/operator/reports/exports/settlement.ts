import { sql } from 'kysely';
import { money } from '../csv';
import { datedEntries, isWithin } from '../period';
import { withSellingStore } from './sellingStores';
import type { Sheet } from './sheet';

/** One row for each two stores that are not even. Head office is the blank one. */
export const SETTLEMENT: Sheet<{ amount: number }> = {
  columns: ['from_store', 'to_store', 'amount', 'currency'],
  query: (period) => sql`
    with owed as (
      select coalesce(held.store, '') as debtor, e.store as creditor, -sum(balance_delta) as amount
      from ${datedEntries(period)} e ${withSellingStore(period)}
      where ${isWithin(period)} and e.store is not null and type <> 'replace' and balance_delta <> 0
      group by 1, 2
    )
    select from_store, to_store, sum(net) as amount
    from owed, lateral (values (debtor, creditor, amount), (creditor, debtor, -amount))
      both_ways (from_store, to_store, net)
    group by 1, 2 having sum(net) > 0
    order by from_store collate "C", to_store collate "C"`,
  cells: ({ amount }) => ({ amount: money(amount) }),
};
