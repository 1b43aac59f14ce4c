// No write keeps running totals: an open shift's are summed when read, and stored when it closes.
import type { PersonTallyRow, TallyRow } from '@giftcards/rules';
import { LRUCache } from 'lru-cache';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';

export interface Tallies {
  tallies: TallyRow[];
  person_tallies: PersonTallyRow[];
}

interface ShiftKey {
  merchant_id: string;
  id: string;
}

/** Of `count` entries, the last of which has `seq`. */
interface Sums extends Tallies {
  count: number;
  seq: number;
}

/** SQL to select a `TallyRow` from entries, grouped by its first two columns. */
export const TYPE_TALLY = 'type, voids_type as "voidsType", count(*), sum(amount) as amount';

/** SQL to select a `PersonTallyRow` from entries, and what to group them by. */
export const PERSON_TALLY = {
  columns: `type, user_id as "userId", user_name as "userName", approved_by as "approverId",
    approved_by_name as "approverName", count(*), sum(amount) as amount,
    count(*) filter (where line = 1) as operations`,
  groups: 'type, user_id, user_name, approved_by, approved_by_name',
};

const OF_SHIFT = 'entries where merchant_id = $merchant_id and shift_id = $id';

const sumAfter = statement<ShiftKey & { seq: number }, Sums & { skipped: number }>(`
  with later as (
    select seq, line, type, voids_type, amount, user_id, user_name, approved_by, approved_by_name
    from ${OF_SHIFT} and seq > $seq
  )
  select count(*), coalesce(max(seq), $seq) as seq,
    (select count(*) from ${OF_SHIFT} and seq <= $seq) as skipped,
    (select coalesce(json_agg(tally), '[]') from (
      select ${TYPE_TALLY} from later group by 1, 2
    ) tally) as tallies,
    (select coalesce(json_agg(tally), '[]') from (
      select ${PERSON_TALLY.columns} from later group by ${PERSON_TALLY.groups}
    ) tally) as person_tallies
  from later`);

/** One row for each type, and for each type and person. */
export async function sumShift(database: Database, shift: ShiftKey): Promise<Tallies> {
  return (await sumAfter(database, { ...shift, seq: 0 }))[0] as Sums;
}

const NOTHING: Sums = { tallies: [], person_tallies: [], count: 0, seq: 0 };
const WORTH_KEEPING = 200;
const kept = new LRUCache<string, Sums>({ max: 10_000 });

/** The same totals, without summing again the start of a long shift: its entries never change. */
export async function tallyOpenShift(database: Database, shift: ShiftKey): Promise<Tallies> {
  const start = kept.get(shift.id) ?? NOTHING;
  const [row] = await sumAfter(database, { ...shift, seq: start.seq });
  const rest = row as NonNullable<typeof row>;
  // Commits can land out of `seq` order, and one that came late belongs to the start.
  if (rest.skipped !== start.count) {
    kept.delete(shift.id);
    return sumShift(database, shift);
  }
  const whole = {
    tallies: [...start.tallies, ...rest.tallies],
    person_tallies: [...start.person_tallies, ...rest.person_tallies],
    count: start.count + rest.count,
    seq: rest.seq,
  };
  if (rest.count >= WORTH_KEEPING) kept.set(shift.id, whole);
  return whole;
}
