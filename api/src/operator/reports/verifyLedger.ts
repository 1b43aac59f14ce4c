import { maskCard, OPERATIONS, reconcileShift, totalShift } from '@giftcards/rules';
import type { PosFigures, TallyRow } from '@giftcards/rules';
import { sql, type RawBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import { inSnapshot, pagesOf } from '../snapshot';
import type { TaskContext } from '../taskContext';

const MAX_DIFFERENCES_NAMED = 200;

export interface Verification {
  checked: { cards: number; transactions: number; shifts: number };
  differenceCount: number;
  differences: string[];
}

/** A stored figure that the ledger does not bear out. */
interface Difference {
  merchant: string;
  card?: string;
  /** The figure, after the card's name if there is a card. */
  figure: string;
  stored: string | number | null;
  ledger: string | number | null;
}

const DIRECTIONS = Object.entries(OPERATIONS).map(
  ([type, { balance }]) => `when '${type}' then ${balance}`,
);
const BALANCE_CHANGE = sql.raw(`amount * (case type when 'void' then -1 else 1 end)
  * (case coalesce(voids_type, type) ${DIRECTIONS.join(' ')} end)`);

const CARDS = sql<Difference>`
  select m.code as merchant, c.number as card, f.*
  from cards c
  join merchants m on m.id = c.merchant_id
  left join (
    select merchant_id, card_number, sum(${BALANCE_CHANGE}) as balance, sum(points_delta) as points,
      count(*) filter (where type = 'sell') - count(*) filter (where voids_type = 'sell') as sales
    from entries group by merchant_id, card_number
  ) l on l.merchant_id = c.merchant_id and l.card_number = c.number
  cross join lateral (values
    ('balance in cents', c.balance::text, coalesce(l.balance, 0)::text),
    ('points', c.points::text, coalesce(l.points, 0)::text),
    ('state', c.state::text, case coalesce(l.sales, 0) + (c.kind = 'loyalty')::int
      when 0 then 'inactive' when 1 then 'active' else 'sold ' || l.sales || ' times' end)
  ) f (figure, stored, ledger)
  where f.stored <> f.ledger`;

const RECEIPTS = sql<Difference>`
  select m.code as merchant, t.card_number as card,
    f.figure || ' after transaction ' || t.id as figure, f.stored, f.ledger
  from (
    select merchant_id, id, card_number, balance_after, points_after,
      sum(${BALANCE_CHANGE}) over so_far as balance, sum(points_delta) over so_far as points
    from entries
    window so_far as (partition by merchant_id, card_number order by revision rows unbounded preceding)
  ) t
  join merchants m on m.id = t.merchant_id
  cross join lateral (values
    ('balance in cents', t.balance_after, t.balance), ('points', t.points_after, t.points)
  ) f (figure, stored, ledger)
  where (t.balance_after, t.points_after) <> (t.balance, t.points) and f.stored <> f.ledger`;

interface ShiftFigures extends PosFigures {
  merchant: string;
  id: string;
  variance: number | null;
  tallies: TallyRow[] | null;
  booked: TallyRow[];
}

const SHIFTS = sql<ShiftFigures>`
  select m.code as merchant, s.id, s.tallies, s.variance, coalesce(l.booked, '[]') as booked,
    s.pos_gift_sales as "posGiftSales", s.pos_gift_redeems as "posGiftRedeems"
  from shifts s
  join merchants m on m.id = s.merchant_id
  left join (
    select merchant_id, shift_id, json_agg(json_build_object(
      'type', type, 'voidsType', voids_type, 'count', count, 'amount', amount)) as booked
    from (
      select merchant_id, shift_id, type, voids_type, count(*), sum(amount) as amount
      from entries group by 1, 2, 3, 4
    ) by_type group by 1, 2
  ) l on l.merchant_id = s.merchant_id and l.shift_id = s.id`;

function shiftDifferences(shift: ShiftFigures): Difference[] {
  const keyed = (rows: TallyRow[]): Map<string, TallyRow> =>
    new Map(rows.map((row) => [[row.type, row.voidsType ?? []].flat().join('.'), row]));
  const [stored, booked] = [keyed(shift.tallies ?? shift.booked), keyed(shift.booked)];
  const figures = [...new Set([...stored.keys(), ...booked.keys()])].flatMap((key) =>
    (['count', 'amount'] as const).map((part) => ({
      figure: `${key} ${part}`,
      stored: stored.get(key)?.[part] ?? 0,
      ledger: booked.get(key)?.[part] ?? 0,
    })),
  );
  const reconciled = reconcileShift(totalShift(shift.booked), shift);
  const ledger = shift.variance !== null && reconciled.ok ? reconciled.value.variance : null;
  return [...figures, { figure: 'variance', stored: shift.variance, ledger }]
    .filter((each) => each.stored !== each.ledger)
    .map((each) => ({
      ...each,
      merchant: shift.merchant,
      figure: `shift ${shift.id}: ${each.figure}`,
    }));
}

async function countRows(snapshot: Database): Promise<Verification['checked']> {
  const counts = (['cards', 'entries', 'shifts'] as const).map((table) =>
    snapshot
      .selectFrom(table)
      .select(sql<number>`count(*)`.as('count'))
      .as(table === 'entries' ? 'transactions' : table),
  );
  return snapshot.selectNoFrom(counts).$castTo<Verification['checked']>().executeTakeFirstOrThrow();
}

/** Recomputes every card, receipt figure and shift from the ledger's amounts alone. */
export async function checkLedger(
  { database: snapshot, onProgress }: TaskContext,
  { fullNumbers = false }: { fullNumbers?: boolean } = {},
): Promise<Verification> {
  const result: Verification = {
    checked: await countRows(snapshot),
    differenceCount: 0,
    differences: [],
  };

  async function check<Row>(
    what: string,
    query: RawBuilder<Row>,
    differencesIn: (row: Row) => Difference[],
  ): Promise<void> {
    onProgress(`Checking ${what}`);
    for await (const page of pagesOf(snapshot, query)) {
      for (const { merchant, card, figure, stored, ledger } of page.flatMap(differencesIn)) {
        if (++result.differenceCount > MAX_DIFFERENCES_NAMED) continue;
        const name = card ? `card ${fullNumbers ? card : maskCard(card.slice(-4))}: ` : '';
        result.differences.push(
          `${merchant} ${name}${figure} is ${stored}; the ledger says ${ledger}`,
        );
      }
    }
  }

  await check('cards', CARDS, (row) => [row]);
  await check('transactions', RECEIPTS, (row) => [row]);
  await check('shifts', SHIFTS, shiftDifferences);
  return result;
}

export function verifyLedger(
  context: TaskContext,
  options?: { fullNumbers?: boolean },
): Promise<Verification> {
  return inSnapshot(context.database, (database) => checkLedger({ ...context, database }, options));
}
