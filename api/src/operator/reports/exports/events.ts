import { sql } from 'kysely';
import { isoTime } from '../../verify/findings';
import { DATE_AND_TIME, headOfficeZone, isWithin } from '../period';
import type { Sheet } from './sheet';

/**
 * An event is of no store, so head office's zone dates it. Its `clientRef` is left out, because
 * `settle` would give that request's answer, which can hold a card's number.
 */
export const EVENTS: Sheet<object> = {
  columns: 'date time kind user user_code tablet details occurred_at'.split(' '),
  query: (period) => sql`
    select ${DATE_AND_TIME}, kind, display_name as user, user_code, tablets.name as tablet,
      (details - 'clientRef')::text as details, ${sql.raw(isoTime('occurred_at'))} as occurred_at
    from events e
    left join staff on staff.merchant_id = e.merchant_id and staff.id = e.user_id
    left join tablets on tablets.merchant_id = e.merchant_id and tablets.device_id = e.device_id,
    lateral (select occurred_at at time zone ${headOfficeZone(period)}::text) occurred (local)
    where e.merchant_id = ${period.merchant.id} and ${isWithin(period)} order by seq`,
  cells: () => ({}),
};
