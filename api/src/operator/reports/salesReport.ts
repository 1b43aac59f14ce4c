import { centsToDecimal, totalShift, type ShiftTotals, type TallyRow } from '@giftcards/rules';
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

const FIGURES: Record<string, (totals: ShiftTotals) => number | Money> = {
  sales_count: ({ sell }) => sell.count,
  sales: ({ sell }) => ({ cents: sell.amount }),
  loads_count: ({ load }) => load.count,
  loads: ({ load }) => ({ cents: load.amount }),
  redemptions_count: ({ redeem }) => redeem.count,
  redemptions: ({ redeem }) => ({ cents: redeem.amount }),
  voids_count: ({ void: undone }) => undone.sell.count + undone.load.count + undone.redeem.count,
  voided_sales: ({ void: undone }) => ({ cents: undone.sell.amount }),
  voided_loads: ({ void: undone }) => ({ cents: undone.load.amount }),
  voided_redemptions: ({ void: undone }) => ({ cents: undone.redeem.amount }),
  liability_change: ({ liabilityChange }) => ({ cents: liabilityChange }),
};

const COLUMNS = [
  'row',
  'date',
  'store',
  'store_name',
  'timezone',
  'currency',
  ...Object.keys(FIGURES),
  'outstanding_liability',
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
      from transactions t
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
    .map((day) => {
      const totals = totalShift(day.tallies);
      const figures = Object.entries(FIGURES).map(([column, of]) => [column, of(totals)]);
      return { row: 'day', currency, ...day, ...Object.fromEntries(figures) };
    });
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
