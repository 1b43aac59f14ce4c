import type { Transaction } from '@giftcards/rules';
import type { Row } from '../../database/tables';
import { referenceOf } from '../ids';

export type Entry = Omit<Row<'entries'>, 'seq'>;

export interface ShownEntry extends Entry {
  /** Its void. Inside JSON, a time is text in the database's own zone. */
  voided?: {
    id: string;
    userName: string;
    approvedByName: string | null;
    reason: string;
    createdAt: string;
  } | null;
}

/** SQL for `what` of the void of the entry called `alias`, or null. */
export function voidOf(alias: string, what = 'v.id'): string {
  return `(select ${what} from entries v
    where v.merchant_id = ${alias}.merchant_id and v.voids_txn_id = ${alias}.id)`;
}

const VOIDED = `json_build_object(
  'id', v.id, 'userName', v.user_name, 'approvedByName', v.approved_by_name,
  'reason', v.reason, 'createdAt', v.created_at)`;

/** SQL for a `ShownEntry`, from `entries e`. */
export const SHOWN_ENTRY = `e.*, ${voidOf('e', VOIDED)} as voided`;

/** An entry as the API shows it. The operator's have an empty store, shift, user and tablet. */
export function toTransaction(entry: ShownEntry): Transaction {
  const { voided = null } = entry;
  return {
    id: entry.id,
    reference: referenceOf(entry.id),
    merchantId: entry.merchant_id,
    storeId: entry.store_id ?? '',
    shiftId: entry.shift_id ?? '',
    userId: entry.user_id ?? '',
    userName: entry.user_name,
    approvedByName: entry.approved_by_name,
    deviceId: entry.device_id ?? '',
    type: entry.type,
    cardLast4: entry.card_number.slice(-4),
    entry: entry.entry_method,
    amount: entry.amount,
    balanceDelta: entry.balance_delta,
    pointsDelta: entry.points_delta,
    balanceAfter: entry.balance_after,
    pointsAfter: entry.points_after,
    batchId: entry.batch_id,
    voidsTxnId: entry.voids_txn_id,
    voidsType: entry.voids_type,
    voidsReference: entry.voids_txn_id && referenceOf(entry.voids_txn_id),
    voidedBy: voided?.id ?? null,
    voided: voided && {
      reference: referenceOf(voided.id),
      userName: voided.userName,
      approvedByName: voided.approvedByName,
      reason: voided.reason,
      createdAt: new Date(voided.createdAt).toISOString(),
    },
    refundsTxnId: entry.refunds_txn_id,
    refundsReference: entry.refunds_txn_id && referenceOf(entry.refunds_txn_id),
    reason: entry.reason,
    createdAt: entry.created_at.toISOString(),
    clientRef: entry.client_ref,
    amountDue: null,
    items: [],
    rewardId: null,
    rewardName: null,
    fromEarlierShift: false,
    otherShift: null,
    ...entry.details,
  };
}
