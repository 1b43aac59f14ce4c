import { maskPhone } from '@giftcards/rules';
import { sql } from 'kysely';
import { money } from '../csv';
import { datedEntries, isWithin } from '../period';
import { withSellingStore } from './sellingStores';
import { cardCell, type Sheet } from './sheet';

interface Found {
  number: string;
  balance: number;
  phone: string | null;
  replaced_by: string | null;
}

function phoneCell(phone: string, fullNumbers = false): string {
  if (!fullNumbers) return maskPhone(phone.slice(-4));
  return phone.replace(/^\+1(\d{3})(\d{3})/, '$1-$2-');
}

/** Each card with an entry, a freeze or a link made at the counter, as of the end of the last day. `import` reads it back. */
export const BALANCES: Sheet<Found> = {
  columns: `number balance points phone state card_kind currency selling_store sold_on last_used
    replaced_by`.split(/\s+/),
  query: (period) => sql`
    select number, e.balance, e.points, phone, c.kind as card_kind, replaced_by,
      case when frozen then 'frozen' when e.balance <> 0 or e.points <> 0 then 'active'
        else c.state::text end as state,
      case when c.state = 'active' or e.balance <> 0 then held.store end as selling_store,
      to_char(held.since, 'YYYY-MM-DD') as sold_on, to_char(last_used, 'YYYY-MM-DD') as last_used
    from (
      select card_number, sum(balance_delta) as balance, sum(points_delta) as points,
        max(revision) as revision, max(local) filter (where store is not null) as last_used
      from ${datedEntries(period)} dated where ${isWithin({ ...period, from: undefined })} group by 1
      union all
      select number, 0, 0, 0, null from cards
      where merchant_id = ${period.merchant.id} and revision = 0
        and (frozen or link_pinned and account_id is not null)
    ) e
    join cards c on c.merchant_id = ${period.merchant.id} and c.number = e.card_number
    left join guest_accounts a on a.merchant_id = c.merchant_id and a.id = c.account_id
    ${withSellingStore(period)}
    order by number`,
  cells: (card, wishes) => ({
    number: cardCell(card.number, wishes),
    balance: money(card.balance),
    phone: card.phone && phoneCell(card.phone, wishes.fullNumbers),
    replaced_by: cardCell(card.replaced_by, wishes),
  }),
};
