import type { CardEffect } from '@giftcards/rules';
import type { Database } from './connection';
import {
  CARD_STATE,
  ENTRY_COLUMNS,
  type LedgerEntry,
  type SeenCard,
  type ShiftOpening,
} from './ledgerRows';
import { statement } from './statement';

/** A judged change to a card. */
export interface Booking {
  entry: LedgerEntry;
  /** The card as it was judged: as read, or as the booking before this one leaves it. */
  card: SeenCard;
  effect: CardEffect;
  /** The caller's shift. A void may be booked on another, and then both must be open. */
  tillShiftId: string;
  /** That other shift. */
  otherShift: ShiftOpening | null;
}

export function cardAfter({ entry, card, effect }: Booking): SeenCard {
  return {
    kind: card.kind,
    state: effect.stateAfter,
    balance: entry.balance_after,
    points: entry.points_after,
    revision: card.revision + 1,
  };
}

/** One card, as all of its bookings leave it. */
interface CardMove extends SeenCard {
  merchant_id: string;
  number: string;
  /** Its mark when the first of them was judged. */
  seen: string;
  sold_at: Date | null;
  shift_ids: string[];
}

/** A card's standing as one text, which `MARK` makes again in SQL, from `cards c`. */
function markOf({ kind, state, balance, points, revision }: SeenCard): string {
  return `${kind} ${state} ${balance} ${points} ${revision}`;
}
const MARK = `concat_ws(' ', c.kind, ${CARD_STATE}, c.balance, c.points, c.revision)`;

function movesOf(bookings: Booking[]): CardMove[] {
  const moves = new Map<string, CardMove>();
  for (const booking of bookings) {
    const { merchant_id, card_number: number, type, created_at, shift_id } = booking.entry;
    const earlier = moves.get(number);
    moves.set(number, {
      merchant_id,
      number,
      seen: earlier?.seen ?? markOf(booking.card),
      ...cardAfter(booking),
      sold_at: type === 'sell' ? created_at : (earlier?.sold_at ?? null),
      shift_ids: [...new Set(earlier?.shift_ids).add(shift_id).add(booking.tillShiftId)],
    });
  }
  return [...moves.values()];
}

const COLUMNS = ENTRY_COLUMNS.join(', ');

// Each step reads the one before, which fixes the order of locks: shifts, cards, clientRefs.
// "Not closed" keeps the planner on a shift's key, where "open" tempts it to scan every open shift.
const LOCKING = `
  moves as (
    select * from json_to_recordset($moves) as move (merchant_id uuid, number text collate "C",
      seen text, state card_state, balance bigint, points bigint, revision bigint,
      sold_at timestamptz, shift_ids uuid[])
  ), held as (
    select shift.id
    from (select distinct unnest(shift_ids) as id, merchant_id from moves order by id) wanted,
    lateral (
      select id from shifts where merchant_id = wanted.merchant_id and id = wanted.id
        and state <> 'closed' for no key update
    ) shift
  ), locked as (
    select move.*, shifts_open and latest.mark = move.seen as unchanged
    from (
      select *, shift_ids <@ array(select id from held) as shifts_open from moves order by number
    ) move,
    lateral (
      select ${MARK} as mark from cards c
      where c.merchant_id = move.merchant_id and c.number = move.number for no key update
    ) latest
  )`;

const lock = statement<{ moves: string }, object>(`with ${LOCKING} select from locked`);

const write = statement<object, { number: string }>(`
  with ${LOCKING}, moved as (
    update cards set
      state = move.state, balance = move.balance, points = move.points, revision = move.revision,
      activated_at = case when move.state = 'active' then coalesce(sold_at, activated_at) end
    from locked move
    where unchanged and cards.merchant_id = move.merchant_id and cards.number = move.number
    returning cards.number
  ), booked as (
    insert into transactions (${COLUMNS})
    select ${COLUMNS} from json_populate_recordset(null::transactions, $entries) with ordinality
    where card_number = any(array(select number from moved))
    order by ordinality
    returning merchant_id, id, shift_id, client_ref, created_at, type, voids_type, amount
  ), tallied as (
    update shifts set tallies = tallies || (
      select jsonb_object_agg(key, jsonb_build_object(
        'count', coalesce((tallies -> key -> 'count')::bigint, 0) + count,
        'amount', coalesce((tallies -> key -> 'amount')::bigint, 0) + amount))
      from unnest(keys, counts, amounts) as more (key, count, amount))
    from (
      select merchant_id, shift_id, array_agg(key) as keys, array_agg(count) as counts,
        array_agg(amount) as amounts
      from (
        select merchant_id, shift_id, concat_ws('.', type, voids_type) as key, count(*),
          sum(amount)::bigint as amount
        from booked group by 1, 2, 3
      ) by_key group by 1, 2
    ) added
    where shifts.merchant_id = added.merchant_id and shifts.id = added.shift_id
  ), kept as (
    insert into first_results (merchant_id, client_ref, status, transaction_id, created_at)
    select merchant_id, client_ref, 200, id, created_at from booked where $keepEach
    order by merchant_id, client_ref
  )
  select number from moved`);

/** Locks what these bookings touch, so that judged again in this transaction they will land. */
export async function lockFor(transaction: Database, bookings: Booking[]): Promise<void> {
  await lock(transaction, { moves: JSON.stringify(movesOf(bookings)) });
}

/**
 * The only way into the ledger. One statement moves the cards, adds the rows in order, and moves
 * the shifts' totals. A card's bookings land only if it is still exactly as it was judged and their
 * shifts are still open. Returns the numbers of the cards whose bookings landed.
 *
 * With `keepEach`, every row also becomes the first result of its `clientRef`.
 */
export async function book(
  database: Database,
  bookings: Booking[],
  { keepEach }: { keepEach: boolean },
): Promise<Set<string>> {
  if (bookings.length === 0) return new Set();
  const moves = JSON.stringify(movesOf(bookings));
  const entries = JSON.stringify(bookings.map((booking) => booking.entry));
  const moved = await write(database, { moves, entries, keepEach });
  return new Set(moved.map((card) => card.number));
}
