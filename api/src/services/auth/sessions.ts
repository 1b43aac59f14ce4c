import type { Database } from '../../database/connection';
import { SESSION_HOURS, type Caller } from './caller';
import type { Context } from '../context';
import { recordEvent } from '../events';
import { keyOfToken, mintToken } from './tokens';

export type SessionOwner = Pick<Caller, 'merchantId' | 'userId' | 'deviceId'>;

/** Also ends the user's older session on this tablet, and remembers the tablet as theirs. */
export async function startSession(
  transaction: Database,
  { merchantId, userId, deviceId }: SessionOwner,
  now: Date,
): Promise<{ token: string; expiresAt: Date }> {
  const owner = { merchant_id: merchantId, user_id: userId, device_id: deviceId };
  const token = mintToken(merchantId);
  const { tokenHash } = keyOfToken(token);
  const expiresAt = new Date(now.getTime() + SESSION_HOURS * 3_600_000);
  await transaction
    .updateTable('sessions')
    .set({ ended_because: 'replaced' })
    .where((where) => where.and(owner))
    .where('ended_because', 'is', null)
    .execute();
  await transaction
    .insertInto('sessions')
    .values({
      ...owner,
      token_hash: tokenHash,
      created_at: now,
      seen_at: now,
      expires_at: expiresAt,
    })
    .execute();
  await transaction
    .insertInto('known_tablets')
    .values({ ...owner, signed_in_at: now })
    .onConflict((conflict) =>
      conflict.columns(['merchant_id', 'user_id', 'device_id']).doUpdateSet({ signed_in_at: now }),
    )
    .execute();
  return { token, expiresAt };
}

/** The key of the caller's row in `sessions`. */
export function ownSession(caller: Caller): { merchant_id: string; token_hash: string } {
  return { merchant_id: caller.merchantId, token_hash: caller.tokenHash };
}

export function endSession({ database, clock }: Context, caller: Caller): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    await transaction
      .updateTable('sessions')
      .set({ ended_because: 'signed_out' })
      .where((where) => where.and(ownSession(caller)))
      .execute();
    await recordEvent(transaction, caller, 'signed_out', clock());
  });
}
