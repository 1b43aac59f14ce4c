import type { Merchant, ProgramTerms, Role } from '@giftcards/rules';
import { statement } from '../database/statement';
import type { SessionEnd } from '../database/tables';
import type { Context } from './context';
import { Refused } from './refused';
import { keyOfToken, type TokenKey } from './tokens';

export const SESSION_HOURS = 12;
export const ACCOUNT_DISABLED = 'Account disabled';
export const PROGRAM_NOT_ACTIVE = 'Program not active';

/** The tablet's open shift. */
export interface Till {
  shiftId: string;
  storeId: string;
  storeName: string;
  storeActive: boolean;
  callerIsOfStore: boolean;
}

/** Who is asking, read afresh for each request so that any change bites at once. */
export interface Caller {
  merchantId: string;
  tokenHash: string;
  userId: string;
  userName: string;
  role: Role;
  deviceId: string;
  expiresAt: Date;
  terms: ProgramTerms & Pick<Merchant, 'voidWindowMinutes'>;
  till: Till | null;
}

export interface CallerRow extends Pick<
  Caller,
  'userId' | 'userName' | 'role' | 'deviceId' | 'till'
> {
  expiresAtMs: number;
  endedBecause: SessionEnd | 'program_not_active' | null;
  terms: Caller['terms'];
}

/** SQL for a `CallerRow`, or null. One JSON value is cheaper to send than seventeen columns. */
export function callerSql(merchantId: string, tokenHash: string): string {
  return `(
    select json_build_object(
      'userId', u.id, 'userName', u.display_name, 'role', u.role, 'deviceId', s.device_id,
      'expiresAtMs', round(date_part('epoch', s.expires_at) * 1000),
      'endedBecause', case when u.disabled then 'account_disabled'
        when m.status <> 'active' then 'program_not_active' else s.ended_because end,
      'terms', json_build_object(
        'currency', m.currency, 'minLoad', m.min_load, 'maxLoad', m.max_load,
        'maxBalance', m.max_balance, 'pointsPerDollar', m.points_per_dollar,
        'voidWindowMinutes', m.void_window_minutes),
      'till', (
        select json_build_object(
          'shiftId', shift.id, 'storeId', store.id, 'storeName', store.name,
          'storeActive', store.active,
          'callerIsOfStore', (select count(*) > 0 from staff_stores
            where merchant_id = m.id and user_id = u.id and store_id = store.id))
        from shifts shift
        join stores store on store.merchant_id = m.id and store.id = shift.store_id
        where shift.merchant_id = m.id and shift.device_id = s.device_id and shift.state = 'open'))
    from sessions s
    join staff u on u.merchant_id = s.merchant_id and u.id = s.user_id
    join merchants m on m.id = s.merchant_id
    where s.merchant_id = ${merchantId} and s.token_hash = ${tokenHash})`;
}

const ENDINGS: Record<NonNullable<CallerRow['endedBecause']>, string> = {
  account_disabled: ACCOUNT_DISABLED,
  program_not_active: PROGRAM_NOT_ACTIVE,
  password_changed: 'Your password was changed. Sign in with the new one.',
  signed_out: 'You signed out. Sign in to continue.',
  replaced: 'You signed in again on this tablet, which ended this session.',
};

function ended(message: string): Refused {
  return new Refused({ code: 'session_ended', message });
}

/** Refuses with `session_ended` unless `row` is a session that stands at `now`. */
export function admitCaller(row: CallerRow | null | undefined, key: TokenKey, now: Date): Caller {
  const { merchantId, tokenHash } = key;
  if (!row || !merchantId) throw ended('Sign in to continue.');
  const { endedBecause, expiresAtMs, userId, userName, role, deviceId, terms, till } = row;
  if (endedBecause) throw ended(ENDINGS[endedBecause]);
  const expiresAt = new Date(expiresAtMs);
  if (now >= expiresAt) {
    throw ended(`Your session expired after ${SESSION_HOURS} hours. Sign in again.`);
  }
  return { merchantId, tokenHash, userId, userName, role, deviceId, expiresAt, terms, till };
}

const readCaller = statement<TokenKey, { caller: CallerRow | null }>(
  `select ${callerSql('$merchantId', '$tokenHash')} as caller`,
);

export async function identifyCaller({ database, clock }: Context, token: string): Promise<Caller> {
  const key = keyOfToken(token);
  const [found] = key.merchantId ? await readCaller(database, key) : [];
  return admitCaller(found?.caller, key, clock());
}
