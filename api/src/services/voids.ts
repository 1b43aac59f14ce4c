import { allow, judgeVoid, scrubProse } from '@giftcards/rules';
import type { CardEffect, CardOperation, Verdict, VoidTarget } from '@giftcards/rules';
import type { Booking } from '../database/book';
import { SEEN_CARD, voidOf, type SeenCard, type ShiftOpening } from '../database/ledgerRows';
import type { Till } from './caller';
import { newBooking, type Occasion } from './entries';

/** A booked transaction with all that its void depends on. */
export interface Original extends VoidTarget {
  id: string;
  cardNumber: string;
  rewardId: string | null;
  rewardName: string | null;
  card: SeenCard;
  /** Its shift, while that is open. */
  openShift: ShiftOpening | null;
  laterActivityStands: boolean;
}

/** SQL for an `Original`, from `transactions t`. */
export const ORIGINAL = `json_build_object(
  'id', t.id, 'type', t.type, 'amount', t.amount, 'pointsDelta', t.points_delta,
  'storeId', t.store_id, 'shiftId', t.shift_id, 'createdAt', t.created_at,
  'cardNumber', t.card_number, 'rewardId', t.reward_id, 'rewardName', t.reward_name,
  'voidedBy', ${voidOf('t')},
  'card', (select ${SEEN_CARD} from cards c
    where c.merchant_id = t.merchant_id and c.number = t.card_number),
  'openShift', (select case when state = 'open'
      then json_build_object('userName', user_name, 'openedAt', opened_at) end
    from shifts where merchant_id = t.merchant_id and id = t.shift_id),
  'laterActivityStands', t.type = 'sell' and exists (select from transactions later
    where later.merchant_id = t.merchant_id and later.card_number = t.card_number
      and later.seq > t.seq and later.type <> 'void' and ${voidOf('later')} is null))`;

export function judgeVoidOf(
  original: Original,
  { caller, till, now }: Omit<Occasion, 'clientRef'>,
): Verdict<CardEffect> {
  const { shiftId, storeId } = till;
  const { voidWindowMinutes } = caller.terms;
  const voider = { role: caller.role, shiftId, storeId, voidWindowMinutes, now };
  return judgeVoid(original, voider, original.card, original.laterActivityStands);
}

/** A reader can type a whole card into the reason field. */
export function tidyReason(reason: string): string {
  return scrubProse(reason.trim());
}

/** The reversal goes on the original's shift while that is open, so its till still reconciles. */
function placeVoid(
  { shiftId, openShift }: Original,
  till: Till,
): { shiftId: string; fromEarlierShift: boolean; otherShift: ShiftOpening | null } {
  if (!openShift) return { shiftId: till.shiftId, fromEarlierShift: true, otherShift: null };
  return {
    shiftId,
    fromEarlierShift: false,
    otherShift: shiftId === till.shiftId ? null : openShift,
  };
}

export function planVoid(original: Original, occasion: Occasion, reason: string): Verdict<Booking> {
  const verdict = judgeVoidOf(original, occasion);
  if (!verdict.ok) return verdict;
  const judged = { card: original.card, effect: verdict.value };
  const { shiftId, ...place } = placeVoid(original, occasion.till);
  const booking = newBooking(occasion, judged, {
    type: 'void',
    card_number: original.cardNumber,
    amount: original.amount,
    shift_id: shiftId,
    from_earlier_shift: place.fromEarlierShift,
    voids_txn_id: original.id,
    voids_type: original.type as CardOperation,
    reward_id: original.rewardId,
    reward_name: original.rewardName,
    reason,
  });
  return allow({ ...booking, otherShift: place.otherShift });
}
