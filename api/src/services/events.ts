import type { Database } from '../database/connection';
import type { EventKind } from '../database/eventKinds';

/** Whom an event is about, and on which tablet. The operator's have no tablet. */
export interface EventSubject {
  merchantId: string | null;
  userId?: string | null;
  deviceId?: string | null;
  /** For a sign-in whose codes name nobody. */
  unmatchedCodesHash?: string;
}

/** Pass the transaction of what happened. `details` hold no secret, card number or phone number. */
export async function recordEvent(
  database: Database,
  subject: EventSubject,
  kind: EventKind,
  now: Date,
  details?: object,
): Promise<void> {
  await database
    .insertInto('events')
    .values({
      occurred_at: now,
      kind,
      merchant_id: subject.merchantId,
      user_id: subject.userId,
      device_id: subject.deviceId,
      unmatched_codes_hash: subject.unmatchedCodesHash,
      details: details && JSON.stringify(details),
    })
    .execute();
}
