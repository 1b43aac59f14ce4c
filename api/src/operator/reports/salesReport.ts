import { CARD_OPERATIONS, centsToDecimal, OPERATIONS, totalShift } from '@giftcards/rules';
import type { ShiftTotals, TallyRow } from '@giftcards/rules';
import { stringify } from 'csv-stringify/sync';
import { sql } from 'kysely';
import { merchantByCode, type TaskContext } from '../taskContext';

interface StoreDay {
  /** Null for everything before the first day. */
  date: string | null;
  store: string;
  store_name: string;
  timezone: string;
  tallies: TallyRow[];
}

/** Marks an amount, so that its minus sign is not taken for the start of a formula. */
interface Money {
  cents: number;
}

const ON_REGISTER = CARD_OPERATIONS.flatMap((type) => {
  const { register } = OPERATIONS[type];
  return register ? { type, column: register.column } : [];
});

function figuresOf(totals: ShiftTotals): Record<string, number | Money> {
  return Object.fromEntries([
    ...ON_REGISTER.flatMap(({ type, column }) => [
      [`${column}_count`, totals[type].count],
      [column, { cents: totals[type].amount }],
    ]),
    ['voids_count', ON_REGISTER.reduce((sum, { type }) => sum + totals.void[type].count, 0)],
    ...ON_REGISTER.map(({ type, column }) => [
      `voided_${column}`,
      { cents: totals.void[type].amount },
    ]),
    ['liability_change', { cents: totals.liabilityChange }],
  ]);
}

/** Spreadsheets refer to these by their place, so the columns of any other type come after them. */
const FIRST_COLUMNS = `row date store store_name timezone currency
  sales_count sales loads_count loads redemptions_count redemptions
  voids_count voided_sales voided_loads voided_redemptions liability_change outstanding_liability`;

const COLUMNS = [
  ...new Set([...FIRST_COLUMNS.split(/\s+/), ...Object.keys(figuresOf(totalShift([])))]),
];

/** CSV: the liability before `from`, a row for each store and day, and the liability after `to`. */
export async function salesReport(
  { database, onProgress }: TaskContext,
  { merchantCode, from, to }: { merchantCode: string; from: string; to: string },
): Promise<string> {
  const { id, currency } = await merchantByCode(database, merchantCode);
  onProgress('Adding up the ledger');
  const { rows } = await sql<StoreDay>`
    select to_char(date, 'YYYY-MM-DD') as date, s.code as store, s.name as store_name, s.timezone,
      json_agg(json_build_object(
        'type', type, 'voidsType', voids_type, 'count', count, 'amount', amount)) as tallies
    from (
      select case when day >= ${from}::date then day end as date, store_id, type, voids_type,
        count(*), sum(amount) as amount
      from entries t
      join stores s on s.merchant_id = t.merchant_id and s.id = t.store_id
      cross join lateral (select (t.created_at at time zone s.timezone)::date) local (day)
      where t.merchant_id = ${id} and day <= ${to}::date
      group by 1, 2, 3, 4
    ) by_type
    join stores s on s.merchant_id = ${id} and s.id = store_id
    group by 1, 2, 3, 4
    order by 1, s.code collate "C"`.execute(database);

  const liabilityOf = (days: StoreDay[]): Money => ({
    cents: totalShift(days.flatMap((day) => day.tallies)).liabilityChange,
  });
  const days = rows
    .filter((day) => day.date !== null)
    .map((day) => ({ row: 'day', currency, ...day, ...figuresOf(totalShift(day.tallies)) }));
  const opening = liabilityOf(rows.filter((day) => day.date === null));
  return stringify(
    [
      { row: 'opening', date: from, currency, outstanding_liability: opening },
      ...days,
      { row: 'closing', date: to, currency, outstanding_liability: liabilityOf(rows) },
    ],
    {
      // Without it, Excel reads the file in the system's code page and garbles accents.
      bom: true,
      header: true,
      columns: COLUMNS,
      escape_formulas: true,
      // A spreadsheet set to split on semicolons would otherwise start a cell inside a name.
      quoted_match: ';',
      cast: {
        object: (money) => ({
          value: centsToDecimal(money.cents as number),
          escape_formulas: false,
        }),
      },
    },
  );
}
