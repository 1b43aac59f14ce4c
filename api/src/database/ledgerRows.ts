import type { CardStanding } from '@giftcards/rules';
import type { Row } from './tables';

export type LedgerEntry = Omit<Row<'transactions'>, 'seq'>;

/** Who opened a shift, and when. Inside JSON, a time is text in the database's own zone. */
export interface ShiftOpening {
  userName: string;
  openedAt: string;
}

export interface LedgerRow extends LedgerEntry {
  /** The row's void. */
  voided: { id: string; userName: string; reason: string; createdAt: string } | null;
  /** The row's shift, if the row is a void that another tablet made. */
  other_shift: ShiftOpening | null;
}

export const ENTRY_COLUMNS = [
  'merchant_id',
  'id',
  'store_id',
  'shift_id',
  'user_id',
  'user_name',
  'device_id',
  'client_ref',
  'created_at',
  'type',
  'card_number',
  'amount',
  'amount_due',
  'points_delta',
  'balance_after',
  'points_after',
  'batch_id',
  'voids_txn_id',
  'voids_type',
  'from_earlier_shift',
  'reason',
  'reward_id',
  'reward_name',
  'items',
] as const satisfies (keyof LedgerEntry)[];

/** SQL for the id of the void of the transaction called `alias`, or null. */
export function voidOf(alias: string): string {
  return `(select v.id from transactions v
    where v.merchant_id = ${alias}.merchant_id and v.voids_txn_id = ${alias}.id)`;
}

/** SQL for a `LedgerRow`, from `transactions t`. */
export const LEDGER_ROW = `${ENTRY_COLUMNS.map((column) => `t.${column}`).join(', ')},
  (select json_build_object('id', v.id, 'userName', v.user_name, 'reason', v.reason,
      'createdAt', v.created_at)
    from transactions v where v.merchant_id = t.merchant_id and v.voids_txn_id = t.id) as voided,
  case when t.type = 'void' then (
    select json_build_object('userName', s.user_name, 'openedAt', s.opened_at) from shifts s
    where s.merchant_id = t.merchant_id and s.id = t.shift_id and s.device_id <> t.device_id
  ) end as other_shift`;

/** SQL for the state that the rules and the tablet see, from `cards c`. */
export const CARD_STATE = `case when c.frozen then 'frozen' else c.state::text end`;

export type SeenCard = CardStanding & { revision: number };

/** SQL for a `SeenCard`, from `cards c`. */
export const SEEN_CARD = `json_build_object('kind', c.kind, 'state', ${CARD_STATE},
  'balance', c.balance, 'points', c.points, 'revision', c.revision)`;
