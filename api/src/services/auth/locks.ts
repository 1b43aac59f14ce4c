import type { IdentityReply, UnlockRequest } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import type { Context } from '../context';
import { recordEvent } from '../events';
import type { Caller } from './caller';
import { claimOfUser } from './claims';
import { describeIdentity } from './identity';
import { prove } from './proof';
import { ownSession } from './sessions';

/** Says whether that changed anything. */
async function setLocked(transaction: Database, caller: Caller, locked: boolean): Promise<boolean> {
  const { numUpdatedRows } = await transaction
    .updateTable('sessions')
    .set({ locked })
    .where((where) => where.and({ ...ownSession(caller), locked: !locked }))
    .executeTakeFirstOrThrow();
  return numUpdatedRows > 0;
}

export function lockSession({ database, clock }: Context, caller: Caller): Promise<void> {
  return database.transaction().execute(async (transaction) => {
    if (await setLocked(transaction, caller, true)) {
      await recordEvent(transaction, caller, 'locked', clock());
    }
  });
}

export async function unlockSession(
  context: Context,
  caller: Caller,
  secret: UnlockRequest,
): Promise<IdentityReply> {
  await prove(context, {
    claim: await claimOfUser(context.database, caller),
    secret,
    code: 'invalid_credentials',
    details: { to: 'unlock' },
    async onProof(transaction, _user, now) {
      await setLocked(transaction, caller, false);
      const by = secret.pin === undefined ? 'password' : 'pin';
      await recordEvent(transaction, caller, 'unlocked', now, { by });
    },
  });
  return describeIdentity(context.database, caller);
}
