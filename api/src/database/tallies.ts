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
