import { foldCode, type Approval, type Approver } from '@giftcards/rules';
import type { SelectQueryBuilder } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';
import { requireOwnStore } from './access';
import type { Caller } from './caller';
import { claimOfUser } from './claims';
import { HAS_PIN, prove } from './proof';
import type { SecretContext } from './signInQueue';
import { recordEvent } from '../events';
import { Refused } from '../refused';

/** A manager who has given their secret for one write. */
export interface ProvenApprover {
  userId: string;
  userName: string;
}

function managersOf(
  database: Database,
  merchantId: string,
  storeId: string,
): SelectQueryBuilder<Tables, 'staff', object> {
  const assigned = database
    .selectFrom('staff_stores')
    .select('user_id')
    .where((where) => where.and({ merchant_id: merchantId, store_id: storeId }));
  return database
    .selectFrom('staff')
    .where((where) => where.and({ merchant_id: merchantId, role: 'manager', disabled: false }))
    .where('id', 'in', assigned);
}

export async function listApprovers(
  database: Database,
  caller: Caller,
  storeId: string,
): Promise<Approver[]> {
  await requireOwnStore(database, caller, storeId);
  return managersOf(database, caller.merchantId, storeId)
    .select(['user_code as userCode', 'display_name as displayName', HAS_PIN.as('hasPin')])
    .orderBy('display_name')
    .orderBy('code_key')
    .execute();
}

const NOT_A_MANAGER = new Refused({
  code: 'approval_refused',
  message: 'Only a manager of this store can approve this.',
});

/** Refuses unless the approval names a manager of the store, with their right secret. */
export function proveApproval(
  context: SecretContext,
  caller: Caller,
  write: { clientRef: string; storeId: string; approval: Approval },
): Promise<ProvenApprover> {
  const { database, clock, secretQueue } = context;
  const { clientRef, storeId, approval } = write;
  const { merchantId, deviceId } = caller;
  return secretQueue(async () => {
    const manager = await managersOf(database, merchantId, storeId)
      .select(['id as userId', 'display_name as userName'])
      .where('code_key', '=', foldCode(approval.userCode))
      .executeTakeFirst();
    if (!manager) {
      await recordEvent(database, caller, 'approval_refused', clock(), { clientRef });
      throw NOT_A_MANAGER;
    }
    return prove(context, {
      claim: await claimOfUser(database, { merchantId, userId: manager.userId, deviceId }),
      secret: approval,
      code: 'approval_refused',
      details: { to: 'approve', askedBy: caller.userId, clientRef },
      onProof: async (_transaction, { disabled }) => (disabled ? NOT_A_MANAGER : manager),
    });
  });
}

/** In the commit of the write that was approved. */
export function recordApproval(
  transaction: Database,
  caller: Caller,
  approver: ProvenApprover,
  now: Date,
  what: { action: string; clientRef: string; amount?: number; shiftId?: string },
): Promise<void> {
  return recordEvent(transaction, caller, 'approved', now, {
    approvedBy: approver.userId,
    ...what,
  });
}
