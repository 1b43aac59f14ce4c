import { reconcileShift, totalShift, type PosFigures, type TallyRow } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { PERSON_TALLY } from '../../services/shifts/tallies';
import { pagesOf } from '../snapshot';
import type { Finding } from './findings';

interface ClosedShift extends PosFigures {
  merchant_id: string;
  id: string;
  variance: number | null;
  tallies: TallyRow[] | null;
  booked: TallyRow[];
}

const CLOSED_SHIFTS = sql<ClosedShift>`
  select merchant_id, id, tallies, variance, coalesce(booked, '[]') as booked,
    pos_gift_sales as "posGiftSales", pos_gift_redeems as "posGiftRedeems"
  from shifts left join (
    select merchant_id, shift_id as id, json_agg(json_build_object(
      'type', type, 'voidsType', voids_type, 'count', count, 'amount', amount)) as booked
    from (
      select merchant_id, shift_id, type, voids_type, count(*), sum(amount) as amount
      from entries group by 1, 2, 3, 4
    ) by_type group by 1, 2
  ) ledger using (merchant_id, id)
  where state = 'closed'`;

function differencesIn(shift: ClosedShift): Finding[] {
  const keyed = (rows: TallyRow[]): Map<string, TallyRow> =>
    new Map(rows.map((row) => [[row.type, row.voidsType ?? []].flat().join('.'), row]));
  const [stored, booked] = [keyed(shift.tallies ?? []), keyed(shift.booked)];
  const figures = [...new Set([...stored.keys(), ...booked.keys()])].flatMap((key) =>
    (['count', 'amount'] as const).map((part) => [
      `${key} ${part}`,
      stored.get(key)?.[part] ?? 0,
      booked.get(key)?.[part] ?? 0,
    ]),
  );
  const reconciled = reconcileShift(totalShift(shift.booked), shift);
  return [
    ...figures,
    ['variance', shift.variance, reconciled.ok ? reconciled.value.variance : null],
  ]
    .filter(([, kept, ledger]) => kept !== ledger)
    .map(([figure, kept, ledger]) => ({
      merchant_id: shift.merchant_id,
      fault: `shift ${shift.id}: ${figure} is ${kept}; the ledger says ${ledger}`,
    }));
}

const WRONG_PERSON_TALLIES = sql.raw<Finding>(`
  select merchant_id, format('shift %s: its lines by person differ from the ledger', id) as fault
  from shifts left join (
    select merchant_id, shift_id as id, jsonb_agg(to_jsonb(tally) - '{merchant_id,shift_id}'::text[]) as booked
    from (
      select merchant_id, shift_id, ${PERSON_TALLY.columns} from entries
      group by merchant_id, shift_id, ${PERSON_TALLY.groups}
    ) tally group by 1, 2
  ) ledger using (merchant_id, id), coalesce(booked, '[]') as summed
  where not (person_tallies @> summed and summed @> person_tallies
    and jsonb_array_length(person_tallies) = jsonb_array_length(summed)) and person_tallies is not null`);

export async function* wrongTotals(snapshot: Database): AsyncGenerator<Finding[]> {
  yield* pagesOf(snapshot, WRONG_PERSON_TALLIES);
  for await (const page of pagesOf(snapshot, CLOSED_SHIFTS)) yield page.flatMap(differencesIn);
}
