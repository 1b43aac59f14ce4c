import { judgeClose, tidyReason, totalShift } from '@giftcards/rules';
import type { CloseShiftRequest, OpenShiftRequest, Shift } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { storeIsInactive } from '../actor';
import { requireOwnStore } from '../auth/access';
import { proveApproval, recordApproval, type ProvenApprover } from '../auth/approvals';
import type { Caller } from '../auth/caller';
import type { SecretContext } from '../auth/signInQueue';
import { findTablet, placeTablet } from '../auth/tabletNames';
import type { Context } from '../context';
import { asId } from '../ids';
import { answerOnceAhead, writeOnce } from '../ledger/storedResults';
import { orRefuse, Refused } from '../refused';
import { describeShift, findShift } from './shiftReads';
import { sumShift } from './tallies';

async function alreadyOpen(database: Database, caller: Caller): Promise<Refused> {
  const store = await database
    .selectFrom('shifts')
    .innerJoin('stores', (join) =>
      join.on('stores.merchant_id', '=', caller.merchantId).onRef('stores.id', '=', 'store_id'),
    )
    .select('stores.name')
    .where('shifts.merchant_id', '=', caller.merchantId)
    .where('device_id', '=', caller.deviceId)
    .where('state', '=', 'open')
    .executeTakeFirst();
  const { name = 'This tablet' } = (await findTablet(database, caller)) ?? {};
  const message = `${name} already has a shift open${store ? ` at ${store.name}` : ''}.`;
  return new Refused({ code: 'shift_already_open', message });
}

export function openShift(
  context: Context,
  caller: Caller,
  { clientRef, storeId }: OpenShiftRequest,
): Promise<Shift> {
  const { merchantId, userId } = caller;
  return writeOnce(context, { merchantId, userId, clientRef }, async (transaction) => {
    const store = await requireOwnStore(transaction, caller, storeId);
    if (!store.active) throw new Refused(storeIsInactive(store.name));
    const opened = await transaction
      .insertInto('shifts')
      .values({
        merchant_id: merchantId,
        store_id: storeId,
        user_id: caller.userId,
        user_name: caller.userName,
        device_id: caller.deviceId,
        opened_at: context.clock(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returning('id')
      .executeTakeFirst();
    if (!opened) throw await alreadyOpen(transaction, caller);
    await placeTablet(transaction, caller, storeId);
    return describeShift(transaction, caller, opened.id);
  });
}

/** Every operation holds this same row, so each is either in these totals or refused. */
function close(
  context: Context,
  caller: Caller,
  id: string,
  request: CloseShiftRequest,
  approver?: ProvenApprover,
): Promise<Shift> {
  const { merchantId, userId } = caller;
  const { clientRef } = request;
  return writeOnce(context, { merchantId, userId, clientRef }, async (transaction) => {
    await transaction
      .selectFrom('shifts')
      .select('id')
      .where('merchant_id', '=', merchantId)
      .where('id', '=', asId(id))
      .forNoKeyUpdate()
      .execute();
    // Read after the lock, so that it sees every write that the lock waited for.
    const shift = await findShift(transaction, caller, id);
    if (shift.state === 'closed') {
      const message = `The shift on ${shift.tablet_name ?? 'that tablet'} is already closed.`;
      throw new Refused({ code: 'shift_closed', message });
    }
    const { tallies, person_tallies } = await sumShift(transaction, shift);
    const figures = orRefuse(judgeClose(totalShift(tallies), request));
    const now = context.clock();
    await transaction
      .updateTable('shifts')
      .set({
        state: 'closed',
        closed_at: now,
        closed_by: userId,
        closed_by_name: caller.userName,
        approved_by: approver?.userId,
        approved_by_name: approver?.userName,
        tablet_name: shift.tablet_name,
        pos_gift_sales: figures.posGiftSales,
        pos_gift_redeems: figures.posGiftRedeems,
        variance: figures.variance,
        note: request.note && tidyReason(request.note),
        tallies: JSON.stringify(tallies),
        person_tallies: JSON.stringify(person_tallies),
      })
      .where('merchant_id', '=', merchantId)
      .where('id', '=', id)
      .execute();
    if (approver) {
      const what = { action: 'close', clientRef, shiftId: id };
      await recordApproval(transaction, caller, approver, now, what);
    }
    return describeShift(transaction, caller, id);
  });
}

/** The approver, if there is one, must be a manager of the shift's store. */
export function closeShift(
  context: SecretContext,
  caller: Caller,
  id: string,
  request: CloseShiftRequest,
): Promise<Shift> {
  const { clientRef, approval } = request;
  if (!approval) return close(context, caller, id, request);
  const { merchantId, userId } = caller;
  return answerOnceAhead(context, { merchantId, userId, clientRef }, async () => {
    const { store_id: storeId } = await findShift(context.database, caller, id);
    const approver = await proveApproval(context, caller, { clientRef, storeId, approval });
    return close(context, caller, id, request, approver);
  });
}
