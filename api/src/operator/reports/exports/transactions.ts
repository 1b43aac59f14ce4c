import { sql } from 'kysely';
import { referenceOf } from '../../../services/ids';
import { isoTime } from '../../verify/findings';
import { money } from '../csv';
import { DATE_AND_TIME, datedEntries, isWithin } from '../period';
import { cardCell, type Sheet } from './sheet';

interface Found {
  id: string;
  card_number: string;
  amount: number;
  balance_delta: number;
  balance_after: number;
  original_id: string | null;
  batch_id: string | null;
}

const referenceCell = (id: string | null): string | null => id && referenceOf(id);

export const TRANSACTIONS: Sheet<Found> = {
  columns: `date time store store_name type voids_type card amount balance_change balance_after
    points_change points_after currency tablet clerk clerk_code approver entry reference refers_to
    batch reason reward created_at id shift_id`.split(/\s+/),
  query: (period) => sql`
    select ${DATE_AND_TIME}, store, store_name, type, voids_type, card_number, amount, balance_delta,
      balance_after, points_delta as points_change, points_after, tablets.name as tablet,
      user_name as clerk, user_code as clerk_code, approved_by_name as approver,
      entry_method as entry, coalesce(voids_txn_id, refunds_txn_id) as original_id, batch_id, reason,
      details ->> 'rewardName' as reward, ${sql.raw(isoTime('created_at'))} as created_at, e.id, shift_id
    from ${datedEntries(period)} e
    left join tablets on tablets.merchant_id = e.merchant_id and tablets.device_id = e.device_id
    left join staff on staff.merchant_id = e.merchant_id and staff.id = e.user_id
    where ${isWithin(period)} order by e.seq`,
  cells: (entry, wishes) => ({
    card: cardCell(entry.card_number, wishes),
    amount: money(entry.amount),
    balance_change: money(entry.balance_delta),
    balance_after: money(entry.balance_after),
    reference: referenceCell(entry.id),
    refers_to: referenceCell(entry.original_id),
    batch: referenceCell(entry.batch_id),
  }),
};
