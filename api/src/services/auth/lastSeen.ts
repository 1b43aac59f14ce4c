import type { Context } from '../context';
import { statement } from '../../database/statement';
import type { TokenKey } from './tokens';

export const SEEN_EVERY_MS = 60_000;

// It waits for no row: one that is held is marked by a later request.
const mark = statement<{ keys: string; now: Date }, never>(`
  with seen as (
    update sessions set seen_at = $now where ctid = any(array(
      select held.ctid from json_to_recordset($keys) as wanted ("merchantId" uuid, "tokenHash" text),
      lateral (select ctid from sessions where merchant_id = "merchantId" and token_hash = "tokenHash"
        for no key update skip locked) held))
    returning merchant_id, device_id
  )
  update tablets set last_seen_at = $now where ctid = any(array(
    select held.ctid from seen,
    lateral (select ctid from tablets where merchant_id = seen.merchant_id and device_id = seen.device_id
      for no key update skip locked) held))`);

/** No request waits for this, or fails with it. */
export function markSeen({ database, clock }: Context, keys: TokenKey[]): void {
  if (keys.length === 0) return;
  mark(database, { keys: JSON.stringify(keys), now: clock() }).catch(() => {});
}
