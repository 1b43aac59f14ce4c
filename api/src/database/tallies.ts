import type { CardOperation, Tally, TallyRow, TransactionType } from '@giftcards/rules';

/** A shift's running totals, keyed by type ("sell") or by the type undone ("void.sell"). */
export type StoredTallies = Record<string, Tally>;

export function tallyKey(type: TransactionType, voidsType: CardOperation | null): string {
  return voidsType ? `${type}.${voidsType}` : type;
}

/** The stored totals as `totalShift` takes them. */
export function tallyRows(tallies: StoredTallies): TallyRow[] {
  return Object.entries(tallies).map(([key, tally]) => {
    const [type, voidsType = null] = key.split('.') as [TransactionType, CardOperation?];
    return { type, voidsType, ...tally };
  });
}

/** SQL for the `tallies` column with `count` more transactions of `amount` in all under `key`. */
export function talliesPlus(key: string, count: string, amount: string): string {
  return `tallies || jsonb_build_object(${key}::text, jsonb_build_object(
    'count', coalesce((tallies -> ${key}::text -> 'count')::bigint, 0) + ${count}::bigint,
    'amount', coalesce((tallies -> ${key}::text -> 'amount')::bigint, 0) + ${amount}::bigint))`;
}
