import { judgeClose, totalShift } from '@giftcards/rules';
import type { CloseShiftRequest, OpenShiftRequest, Shift } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { storeIsInactive } from '../actor';
import { requireOwnStore } from '../auth/access';
import type { Caller } from '../auth/caller';
import type { Context } from '../context';
import { asId } from '../ids';
import { writeOnce } from '../ledger/storedResults';
import { orRefuse, Refused } from '../refused';
import { findShift, toShift } from './shiftReads';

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
      .returningAll()
      .executeTakeFirst();
    if (!opened) throw await alreadyOpen(transaction, caller);
    return toShift(opened);
  });
}

/** Every operation holds this same row, so each is either in these totals or refused. */
export function closeShift(
  context: Context,
  caller: Caller,
  id: string,
  request: CloseShiftRequest,
): Promise<Shift> {
  const { merchantId, userId } = caller;
  return writeOnce(
    context,
    { merchantId, userId, clientRef: request.clientRef },
    async (transaction) => {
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
        throw new Refused({ code: 'shift_closed', message: 'This shift is already closed.' });
      }
      const tallies = shift.tallies ?? [];
      const figures = orRefuse(judgeClose(totalShift(tallies), request));
      const closed = await transaction
        .updateTable('shifts')
        .set({
          state: 'closed',
          closed_at: context.clock(),
          closed_by: caller.userId,
          closed_by_name: caller.userName,
          pos_gift_sales: figures.posGiftSales,
          pos_gift_redeems: figures.posGiftRedeems,
          variance: figures.variance,
          tallies: JSON.stringify(tallies),
        })
        .where('merchant_id', '=', merchantId)
        .where('id', '=', id)
        .returningAll()
        .executeTakeFirstOrThrow();
      return toShift(closed);
    },
  );
}
