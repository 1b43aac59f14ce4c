import type { ClerkLimits, Role } from '@giftcards/rules';
import { statement } from '../../database/statement';
import type { Row } from '../../database/tables';
import type { Actor } from '../actor';
import type { Context } from '../context';
import { inGroups } from '../groups';
import { Refused } from '../refused';
import { markSeen, SEEN_EVERY_MS } from './lastSeen';
import { keyOfToken, type TokenKey } from './tokens';

export const SESSION_HOURS = 12;

/** Who is asking, read afresh for each request so that any change bites at once. */
export interface Caller extends Actor {
  userId: string;
  role: Role;
  deviceId: string;
  tokenHash: string;
  expiresAt: Date;
  /** A locked session serves only to unlock or sign out. */
  locked: boolean;
  terms: Actor['terms'] & Required<ClerkLimits> & { lookupLimit: number };
}

interface Session extends Omit<Caller, 'merchantId' | 'tokenHash' | 'expiresAt'> {
  expiresAtMs: number;
  seenAtMs: number | null;
  endedBecause: Row<'sessions'>['ended_because'] | 'program_not_active';
}

// A row for each key, in order. One JSON value is cheaper to send than twenty columns.
const readSessions = statement<{ keys: string }, { session: Session | null }>(`
  select (
    select json_build_object(
      'userId', u.id, 'userName', u.display_name, 'role', u.role, 'deviceId', s.device_id,
      'expiresAtMs', round(date_part('epoch', s.expires_at) * 1000),
      'seenAtMs', round(date_part('epoch', s.seen_at) * 1000), 'locked', s.locked,
      'endedBecause', case when u.disabled then 'account_disabled'
        when m.status <> 'active' then 'program_not_active' else s.ended_because end,
      'terms', json_build_object(
        'currency', m.currency, 'minLoad', m.min_load, 'maxLoad', m.max_load,
        'maxBalance', m.max_balance, 'pointsPerDollar', m.points_per_dollar,
        'voidWindowMinutes', m.void_window_minutes, 'lookupLimit', m.lookup_limit,
        'clerkDailyLimit', m.clerk_daily_limit,
        'approvalWithoutCardAbove', m.approval_without_card_above),
      'shift', (
        select json_build_object(
          'id', shift.id, 'storeId', store.id, 'storeName', store.name, 'storeActive', store.active,
          'userIsOfStore', (select count(*) > 0 from staff_stores
            where merchant_id = m.id and user_id = u.id and store_id = store.id))
        from shifts shift
        join stores store on store.merchant_id = m.id and store.id = shift.store_id
        where shift.merchant_id = m.id and shift.device_id = s.device_id and shift.state = 'open'))
    from sessions s
    join staff u on u.merchant_id = s.merchant_id and u.id = s.user_id
    join merchants m on m.id = s.merchant_id
    where s.merchant_id = "merchantId" and s.token_hash = "tokenHash"
  ) as session
  from rows from (json_to_recordset($keys) as ("merchantId" uuid, "tokenHash" text)) with ordinality
  order by ordinality`);

export const ENDINGS: Record<NonNullable<Session['endedBecause']>, string> = {
  account_disabled: 'Account disabled',
  program_not_active: 'Program not active',
  password_changed: 'Your password was changed. Sign in with the new one.',
  signed_out: 'You signed out. Sign in to continue.',
  tablet_signed_out: 'A manager signed this tablet out. Sign in to continue.',
  replaced: 'You signed in again on this tablet, which ended this session.',
};

function ended(message: string): Refused {
  return new Refused({ code: 'session_ended', message });
}

/** Gives a token's caller, or refuses with `session_ended`. */
export type IdentifyCaller = (token: string) => Promise<Caller>;

/** Requests share a read, but only one that starts after they arrive: a sign-out is never missed. */
export function createCallerLookup(context: Context): IdentifyCaller {
  const { database, clock } = context;
  const findSession = inGroups<TokenKey, Session | null>({
    lanes: 1,
    take: (line) => line,
    async run(group) {
      const keys = JSON.stringify(group.map(({ item }) => item));
      const rows = await readSessions(database, { keys });
      group.forEach(({ resolve }, index) => resolve(rows[index]?.session ?? null));
      const due = clock().getTime() - SEEN_EVERY_MS;
      const unseen = group.filter((_, index) => {
        const session = rows[index]?.session;
        return session && (session.seenAtMs ?? 0) < due;
      });
      markSeen(
        context,
        unseen.map(({ item }) => item),
      );
    },
  });

  return async (token) => {
    const { merchantId, tokenHash } = keyOfToken(token);
    const session = merchantId && (await findSession({ merchantId, tokenHash }));
    if (!session) throw ended('Sign in to continue.');
    const { endedBecause, expiresAtMs, userId, userName, role, deviceId, locked, terms, shift } =
      session;
    if (endedBecause) throw ended(ENDINGS[endedBecause]);
    const expiresAt = new Date(expiresAtMs);
    if (clock() >= expiresAt) {
      throw ended(`Your session expired after ${SESSION_HOURS} hours. Sign in again.`);
    }
    return {
      merchantId,
      tokenHash,
      userId,
      userName,
      role,
      deviceId,
      expiresAt,
      locked,
      terms,
      shift,
    };
  };
}
