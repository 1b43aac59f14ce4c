import { judgeClose } from '@giftcards/rules';
import type { CloseShiftRequest, OpenShiftRequest, Shift } from '@giftcards/rules';
import type { Database } from '../database/connection';
import { requireOwnStore, storeIsInactive } from './access';
import type { Caller } from './caller';
import type { Context } from './context';
import { keepSuccess } from './firstResults';
import { orRefuse, Refused } from './refused';
import { describeShift, toShift } from './shiftReads';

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
  const message = `This tablet already has a shift open${store ? ` at ${store.name}` : ''}.`;
  return new Refused({ code: 'shift_already_open', message });
}

export async function openShift(
  { database, clock }: Context,
  caller: Caller,
  { clientRef, storeId }: OpenShiftRequest,
): Promise<Shift> {
  const { merchantId } = caller;
  const store = await requireOwnStore(database, caller, storeId);
  if (!store.active) throw new Refused(storeIsInactive(store.name));

  return database.transaction().execute(async (transaction) => {
    const opened = await transaction
      .insertInto('shifts')
      .values({
        merchant_id: merchantId,
        store_id: storeId,
        user_id: caller.userId,
        user_name: caller.userName,
        device_id: caller.deviceId,
        opened_at: clock(),
      })
      .onConflict((conflict) => conflict.doNothing())
      .returningAll()
      .executeTakeFirst();
    if (!opened) throw await alreadyOpen(transaction, caller);
    const key = { merchantId, clientRef };
    return keepSuccess({ database: transaction, clock }, key, toShift(opened));
  });
}

/** Every booking holds this same row, so each is either in these totals or refused. */
export function closeShift(
  { database, clock }: Context,
  caller: Caller,
  id: string,
  request: CloseShiftRequest,
): Promise<Shift> {
  const { merchantId } = caller;
  return database.transaction().execute(async (transaction) => {
    const shift = await describeShift(transaction, caller, id, { lock: true });
    if (shift.state === 'closed') {
      throw new Refused({ code: 'shift_closed', message: 'This shift is already closed.' });
    }
    const figures = orRefuse(judgeClose(shift.totals, request));
    const closed = await transaction
      .updateTable('shifts')
      .set({
        state: 'closed',
        closed_at: clock(),
        closed_by: caller.userId,
        closed_by_name: caller.userName,
        pos_gift_sales: figures.posGiftSales,
        pos_gift_redeems: figures.posGiftRedeems,
        variance: figures.variance,
      })
      .where('merchant_id', '=', merchantId)
      .where('id', '=', id)
      .returningAll()
      .executeTakeFirstOrThrow();
    const key = { merchantId, clientRef: request.clientRef };
    return keepSuccess({ database: transaction, clock }, key, toShift(closed));
  });
}
