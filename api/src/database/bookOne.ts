import type { CardEffect } from '@giftcards/rules';
import type { Database } from './connection';
import { violates } from './errors';
import { ENTRY_COLUMNS, type BookedEntry, type LedgerEntry, type SeenCard } from './ledgerRows';
import { statement } from './statement';
import { talliesPlus, tallyKey } from './tallies';

/** A judged change to a card. */
export interface Booking {
  entry: LedgerEntry;
  card: SeenCard;
  effect: CardEffect;
}

/** What must still hold at the moment of writing, beside the card's kind and state. */
export interface Guard {
  /** The caller's open shift. A void may be booked on another, which must be open too. */
  tillShiftId: string;
  maxBalance?: number;
  /** For a verdict that rests on the card's history as well as on its balance. */
  cardUntouched?: boolean;
}

/** SQL for the card's activation time once it is in `state`. */
export function activationAfter(state: string, time: string): string {
  return `case when ${state} = 'active' then coalesce(activated_at, ${time}) end`;
}

// Each step reads the one before, which fixes the order of locks: shifts, card, clientRef.
const book = statement<object, Pick<BookedEntry, 'balance_after' | 'points_after'>>(`
  with held as (
    select id from shifts
    where merchant_id = $merchant_id and id in ($shift_id, $tillShiftId) and state = 'open'
    order by id for no key update
  ), card as (
    update cards set
      state = $stateAfter,
      balance = balance + $balanceDelta,
      points = points + $points_delta,
      revision = revision + 1,
      activated_at = ${activationAfter('$stateAfter::card_state', '$created_at')}
    where merchant_id = $merchant_id and number = $card_number
      and (select count(*) from held) = $shiftCount
      and kind = $kind and state = $stateBefore and not frozen
      and revision = coalesce($revision, revision)
      and balance + $balanceDelta between 0 and $maxBalance
      and points + $points_delta >= 0
    returning balance, points
  ), booked as (
    insert into transactions (${ENTRY_COLUMNS.join(', ')}, balance_after, points_after)
    select ${ENTRY_COLUMNS.map((column) => `$${column}`).join(', ')}, balance, points from card
    returning id, balance_after, points_after
  ), tallied as (
    update shifts set tallies = ${talliesPlus('$tallyKey', '1', '$amount')}
    where merchant_id = $merchant_id and id = $shift_id and exists (select from booked)
  ), kept as (
    insert into first_results (merchant_id, client_ref, status, transaction_id, created_at)
    select $merchant_id, $client_ref, 200, id, $created_at from booked
  )
  select balance_after, points_after from booked`);

/**
 * Moves the card, adds the ledger row, moves the shift's totals and keeps the result, all in one
 * statement. Returns null, having changed nothing, when the verdict is out of date.
 */
export async function bookOne(
  database: Database,
  { entry, card, effect }: Booking,
  guard: Guard,
): Promise<BookedEntry | null> {
  try {
    const [after] = await book(database, {
      ...entry,
      items: entry.items && JSON.stringify(entry.items),
      stateAfter: effect.stateAfter,
      balanceDelta: effect.balanceDelta,
      tallyKey: tallyKey(entry.type, entry.voids_type),
      tillShiftId: guard.tillShiftId,
      shiftCount: guard.tillShiftId === entry.shift_id ? 1 : 2,
      kind: card.kind,
      stateBefore: card.state,
      revision: guard.cardUntouched ? card.revision : null,
      maxBalance: guard.maxBalance ?? Number.MAX_SAFE_INTEGER,
    });
    return after ? { ...entry, ...after } : null;
  } catch (error) {
    if (violates(error, 'one_void_per_transaction')) return null;
    throw error;
  }
}
