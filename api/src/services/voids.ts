import { allow, judgeVoid, scrubNumbers } from '@giftcards/rules';
import type { CardEffect, CardOperation, TransactionRequest, Verdict } from '@giftcards/rules';
import { bookOne, type Booking } from '../database/bookOne';
import { LEDGER_ROW, SEEN_CARD, voidOf } from '../database/ledgerRows';
import type { LedgerRow, SeenCard } from '../database/ledgerRows';
import { judgeTill } from './access';
import { callerWith } from './caller';
import type { Context } from './context';
import { newEntry, toTransaction, type Occasion } from './entries';
import { asId } from './ids';
import { notFound, orRefuse } from './refused';
import type { Attempt } from './transactions';

/** A booked transaction with all that its void depends on. */
export interface Original extends LedgerRow {
  card: SeenCard;
  shift_is_open: boolean;
  later_activity_stands: boolean;
}

/** SQL for an `Original`, from `transactions t`. */
export const ORIGINAL = `${LEDGER_ROW},
  (select ${SEEN_CARD} from cards c
    where c.merchant_id = t.merchant_id and c.number = t.card_number) as card,
  (select state = 'open' from shifts
    where merchant_id = t.merchant_id and id = t.shift_id) as shift_is_open,
  t.type = 'sell' and exists (select from transactions later
    where later.merchant_id = t.merchant_id and later.card_number = t.card_number
      and later.seq > t.seq and later.type <> 'void' and ${voidOf('later')} is null
  ) as later_activity_stands`;

export function judgeVoidOf(
  original: Original,
  { caller, till, now }: Omit<Occasion, 'clientRef'>,
): Verdict<CardEffect> {
  const { shiftId, storeId } = till;
  const { voidWindowMinutes } = caller.terms;
  return judgeVoid(
    toTransaction(original, original.voided_by),
    { role: caller.role, shiftId, storeId, voidWindowMinutes, now },
    original.card,
    original.later_activity_stands,
  );
}

/** A reader can type a whole card into the reason field. */
export function tidyReason(reason: string): string {
  return scrubNumbers(reason.trim());
}

/** The reversal goes on the original's shift while that is open, so its till still reconciles. */
export function planVoid(original: Original, occasion: Occasion, reason: string): Verdict<Booking> {
  const verdict = judgeVoidOf(original, occasion);
  if (!verdict.ok) return verdict;
  const entry = newEntry(occasion, {
    type: 'void',
    card_number: original.card_number,
    amount: original.amount,
    points_delta: verdict.value.pointsDelta,
    shift_id: original.shift_is_open ? original.shift_id : occasion.till.shiftId,
    from_earlier_shift: !original.shift_is_open,
    voids_txn_id: original.id,
    voids_type: original.type as CardOperation,
    reward_id: original.reward_id,
    reward_name: original.reward_name,
    reason,
  });
  return allow({ entry, card: original.card, effect: verdict.value });
}

const readForVoid = callerWith<{ id: string | null }, Original | { id: null }>(
  [ORIGINAL],
  'left join transactions t on t.merchant_id = $merchantId and t.id = $id',
);

export async function attemptVoid(
  context: Context,
  token: string,
  request: Extract<TransactionRequest, { type: 'void' }>,
): Promise<Attempt> {
  const { caller, facts } = await readForVoid(context, token, { id: asId(request.voidsTxnId) });

  const book: Attempt['book'] = () => {
    const till = orRefuse(judgeTill(caller, request.shiftId));
    if (facts.id === null) throw notFound('transaction');
    const occasion = { caller, till, clientRef: request.clientRef, now: context.clock() };
    const booking = orRefuse(planVoid(facts, occasion, tidyReason(request.reason)));
    const guard = { tillShiftId: till.shiftId, cardUntouched: facts.type === 'sell' };
    return bookOne(context.database, booking, guard);
  };
  return { caller, book };
}
