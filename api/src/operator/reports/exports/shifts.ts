import { totalShift, type TallyRow } from '@giftcards/rules';
import { sql } from 'kysely';
import { ofShiftsTablet } from '../../../services/auth/tabletNames';
import { TYPE_TALLY } from '../../../services/shifts/tallies';
import { isoTime } from '../../verify/findings';
import { money } from '../csv';
import { FIGURE_COLUMNS, figuresOf } from '../figures';
import { DATE_AND_TIME, isWithin } from '../period';
import type { Sheet } from './sheet';

interface Found {
  tallies: TallyRow[] | null;
  pos_gift_sales: number | null;
  pos_gift_redeems: number | null;
  variance: number | null;
}

const TALLIES = sql`coalesce(tallies, (
  select jsonb_agg(tally) from (
    select ${sql.raw(TYPE_TALLY)} from entries
    where merchant_id = shifts.merchant_id and shift_id = shifts.id group by 1, 2
  ) tally))`;

/** Each shift whole, under the day on which it opened. */
export const SHIFTS: Sheet<Found> = {
  columns: [
    ...'date time store store_name tablet state opened_by closed_by approver currency'.split(' '),
    ...FIGURE_COLUMNS,
    ...'net_sales net_redemptions pos_gift_sales pos_gift_redemptions variance note'.split(' '),
    ...'opened_at closed_at id'.split(' '),
  ],
  query: (period) => sql`
    select ${DATE_AND_TIME}, s.code as store, s.name as store_name, state, user_name as opened_by,
      coalesce(tablet_name, ${sql.raw(ofShiftsTablet('name'))}) as tablet, closed_by_name as closed_by,
      approved_by_name as approver, ${TALLIES} as tallies, pos_gift_sales, pos_gift_redeems, variance,
      note, ${sql.raw(isoTime('opened_at'))} as opened_at,
      ${sql.raw(isoTime('closed_at'))} as closed_at, shifts.id
    from shifts join stores s on s.merchant_id = shifts.merchant_id and s.id = store_id,
    lateral (select opened_at at time zone s.timezone) opened (local)
    where shifts.merchant_id = ${period.merchant.id} and ${isWithin(period)} order by seq`,
  cells(shift) {
    const totals = totalShift(shift.tallies ?? []);
    return {
      ...figuresOf(totals),
      net_sales: money(totals.netSales),
      net_redemptions: money(totals.netRedeems),
      pos_gift_sales: money(shift.pos_gift_sales),
      pos_gift_redemptions: money(shift.pos_gift_redeems),
      variance: money(shift.variance),
    };
  },
};
