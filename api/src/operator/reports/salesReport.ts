import { isCounterType, totalShift, type OperationType, type TallyRow } from '@giftcards/rules';
import { sql } from 'kysely';
import { merchantByCode, type TaskContext } from '../taskContext';
import { csvHeader, csvRows, money, type CsvRecord } from './csv';
import { FIGURE_COLUMNS, figuresOf } from './figures';
import { datedEntries } from './period';

/** `change` is the sum of its entries' signed changes of balance. */
type DayTally = Omit<TallyRow, 'type'> & { type: OperationType; change: number };

interface StoreDay {
  /** Null for everything before the first day. */
  date: string | null;
  /** Null for head office. */
  store: string | null;
  store_name: string | null;
  timezone: string;
  tallies: DayTally[];
}

/** Programs may read these by position, so every other column comes after them. */
const FIXED_COLUMNS =
  `row date store store_name timezone currency sales_count sales loads_count loads
  redemptions_count redemptions voids_count voided_sales voided_loads voided_redemptions
  liability_change outstanding_liability`.split(/\s+/);

function operatorFigures(tallies: DayTally[]): CsvRecord {
  const [opening, adjust] = ['opening', 'adjust'].map((type) =>
    tallies.find((tally) => tally.type === type),
  );
  return {
    openings_count: opening?.count ?? 0,
    openings: money(opening?.change ?? 0),
    adjustments_count: adjust?.count ?? 0,
    adjustments: money(adjust?.change ?? 0),
  };
}

const COLUMNS = [
  ...new Set([...FIXED_COLUMNS, ...FIGURE_COLUMNS, ...Object.keys(operatorFigures([]))]),
];

function changeIn(days: StoreDay[]): number {
  return days.flatMap((day) => day.tallies).reduce((sum, { change }) => sum + change, 0);
}

function rowOf(day: StoreDay): CsvRecord {
  const { tallies, ...place } = day;
  const atCounter = tallies.filter((tally): tally is DayTally & TallyRow =>
    isCounterType(tally.type),
  );
  return {
    row: 'day',
    ...place,
    store_name: place.store_name ?? 'Head office',
    ...figuresOf(totalShift(atCounter)),
    ...operatorFigures(tallies),
    liability_change: money(changeIn([day])),
  };
}

/** CSV: the liability before `from`, a row for each store and day, and the liability after `to`. */
export async function salesReport(
  { database, onProgress }: TaskContext,
  { merchantCode, from, to }: { merchantCode: string; from: string; to: string },
): Promise<string> {
  const merchant = await merchantByCode(database, merchantCode);
  onProgress('Adding up the ledger');
  const { rows } = await sql<StoreDay>`
    select to_char(date, 'YYYY-MM-DD') as date, store, store_name, timezone,
      json_agg(json_build_object('type', type, 'voidsType', voids_type, 'count', count,
        'amount', amount, 'change', change)) as tallies
    from (
      select case when local::date >= ${from}::date then local::date end as date, store, store_name,
        timezone, type, voids_type, count(*), sum(amount) as amount, sum(balance_delta) as change
      from ${datedEntries({ merchant })} e where local::date <= ${to}::date
      group by 1, 2, 3, 4, 5, 6
    ) by_type
    group by 1, 2, 3, 4
    order by 1, store collate "C" nulls first`.execute(database);

  const opening = changeIn(rows.filter((day) => day.date === null));
  const records = [
    { row: 'opening', date: from, outstanding_liability: money(opening) },
    ...rows.filter((day) => day.date !== null).map(rowOf),
    { row: 'closing', date: to, outstanding_liability: money(changeIn(rows)) },
  ].map((record) => ({ ...record, currency: merchant.currency }));
  return csvHeader(COLUMNS) + csvRows(COLUMNS, records);
}
