// Looking up cards is work at a till: it needs an active store, and only so many in ten minutes.
import { hash } from 'node:crypto';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Caller } from './caller';
import type { Context } from '../context';
import { recordEvent } from '../events';
import { forbidden, Refused } from '../refused';

export const LOOKUP_WINDOW_MS = 10 * 60_000;

const readActiveStore = statement<Pick<Caller, 'merchantId' | 'userId'>, object>(`
  select from staff_stores own
  join stores on stores.merchant_id = $merchantId and stores.id = own.store_id and active
  where own.merchant_id = $merchantId and own.user_id = $userId limit 1`);

export async function requireActiveStore(database: Database, caller: Caller): Promise<void> {
  if (caller.shift?.userIsOfStore && caller.shift.storeActive) return;
  if ((await readActiveStore(database, caller)).length > 0) return;
  throw new Refused(forbidden('You have no active store. Contact the program administrator.'));
}

interface Lookup {
  merchantId: string;
  userId: string;
  fingerprint: number;
  limit: number;
  now: Date;
}

const OWN = 'merchant_id = $merchantId and user_id = $userId';

// A number that holds a place keeps it, and a new one takes a place if the count has one. The count
// is not worth a flush to disk.
const takePlace = statement<Lookup, { placed: boolean }>(`
  with known as (
    select from lookups where ${OWN} and fingerprint = $fingerprint
  ), renewed as (
    update lookups set looked_at = $now
    where ${OWN} and fingerprint = $fingerprint and looked_at < $now::timestamptz - interval '30 s'
  ), counted as (
    insert into lookup_counts (merchant_id, user_id, held)
    select $merchantId, $userId, 1 where not exists (select from known)
    on conflict (merchant_id, user_id) do update set held = lookup_counts.held + 1
      where lookup_counts.held < $limit
    returning held
  ), added as (
    insert into lookups select $merchantId, $userId, $fingerprint, $now from counted
    on conflict do nothing
  )
  select exists (select from known) or exists (select from counted) as placed,
    set_config('synchronous_commit', 'off', true)`);

const holdCount = statement<Lookup, { passedAt: Date | null }>(
  `select passed_at as "passedAt" from lookup_counts where ${OWN} for update`,
);

const recount = statement<Lookup & { since: Date }, { oldest: Date | null }>(`
  with freed as (
    delete from lookups where ${OWN} and looked_at <= $since
  ), standing as (
    select count(*), min(looked_at) as oldest from lookups where ${OWN} and looked_at > $since
  )
  update lookup_counts set held = standing.count from standing where ${OWN} returning oldest`);

/** Frees the places that have lapsed and tries again. Returns the seconds to wait, or 0. */
async function makeRoom(transaction: Database, caller: Caller, lookup: Lookup): Promise<number> {
  const { now, limit } = lookup;
  const since = new Date(now.getTime() - LOOKUP_WINDOW_MS);
  const [count] = await holdCount(transaction, lookup);
  const [standing] = await recount(transaction, { ...lookup, since });
  if ((await takePlace(transaction, lookup))[0]?.placed) return 0;
  if (!count?.passedAt || count.passedAt <= since) {
    await transaction
      .updateTable('lookup_counts')
      .set({ passed_at: now })
      .where((where) => where.and({ merchant_id: caller.merchantId, user_id: caller.userId }))
      .execute();
    await recordEvent(transaction, caller, 'limit_passed', now, {
      limit: 'lookupLimit',
      of: limit,
    });
  }
  return Math.ceil(((standing?.oldest ?? now).getTime() - since.getTime()) / 1000);
}

/** Counts a card or phone number, found or not, once in ten minutes. Refuses one too many. */
export async function countLookup(
  { database, clock }: Context,
  caller: Caller,
  number: string,
): Promise<void> {
  await requireActiveStore(database, caller);
  const { merchantId, userId } = caller;
  // Too short to give back the number, which may be anyone's card.
  const fingerprint = hash('sha256', userId + number, 'buffer').readInt32BE();
  const lookup = { merchantId, userId, fingerprint, limit: caller.terms.lookupLimit, now: clock() };
  if ((await takePlace(database, lookup))[0]?.placed) return;
  const wait = await database.transaction().execute((held) => makeRoom(held, caller, lookup));
  if (wait === 0) return;
  const minutes = Math.ceil(wait / 60);
  const message = `You have looked up too many cards. Try again in ${minutes} minute${minutes > 1 ? 's' : ''}, or ask a colleague.`;
  throw new Refused({ code: 'too_many_attempts', message }, wait);
}
