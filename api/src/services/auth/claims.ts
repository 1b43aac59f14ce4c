import { createHmac } from 'node:crypto';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { EventSubject } from '../events';
import type { SessionOwner } from './sessions';
import type { ThrottleKey } from './throttle';

interface ClaimRow {
  merchantId: string | null;
  programActive: boolean | null;
  userId: string | null;
  passwordHash: string | null;
  pinHash: string | null;
}

/** Who someone at a tablet says they are. The codes need not name anyone. */
export interface Claim extends ClaimRow {
  deviceId: string;
  /** Folded. */
  codes: Codes;
  throttleKey: ThrottleKey;
}

interface Codes {
  merchantKey: string;
  userKey: string;
}

const readClaim = statement<
  Codes & { deviceId: string },
  ClaimRow & { secret: string; tabletKnown: boolean }
>(`
  select k.secret, m.id as "merchantId", m.status = 'active' as "programActive", u.id as "userId",
    u.password_hash as "passwordHash", u.pin_hash as "pinHash",
    t.device_id is not null as "tabletKnown"
  from hash_keys k
  left join merchants m on m.code_key = $merchantKey
  left join staff u on u.merchant_id = m.id and u.code_key = $userKey
  left join known_tablets t on t.merchant_id = m.id and t.user_id = u.id and t.device_id = $deviceId
  where k.purpose = 'sign_in'`);

export async function claimOfCodes(
  database: Database,
  codes: Codes,
  deviceId: string,
): Promise<Claim> {
  const [row] = await readClaim(database, { ...codes, deviceId });
  if (!row) throw new Error('The key for sign-in hashes is missing from hash_keys');
  const { secret, tabletKnown, ...named } = row;
  const throttleKey: ThrottleKey = {
    codes_hash: createHmac('sha256', secret)
      .update(`${codes.merchantKey} ${codes.userKey}`)
      .digest('base64url'),
    known_device_id: tabletKnown ? deviceId : '',
  };
  return { ...named, deviceId, codes, throttleKey };
}

/** It shares its count of wrong passwords with that user's sign-ins on that tablet. */
export async function claimOfUser(
  database: Database,
  { merchantId, userId, deviceId }: SessionOwner,
): Promise<Claim> {
  const codes = await database
    .selectFrom('staff')
    .innerJoin('merchants', 'merchants.id', 'staff.merchant_id')
    .select(['merchants.code_key as merchantKey', 'staff.code_key as userKey'])
    .where('staff.merchant_id', '=', merchantId)
    .where('staff.id', '=', userId)
    .executeTakeFirstOrThrow();
  return claimOfCodes(database, codes, deviceId);
}

export function subjectOf({ merchantId, userId, deviceId, throttleKey }: Claim): EventSubject {
  const unmatchedCodesHash = userId ? undefined : throttleKey.codes_hash;
  return { merchantId, userId, deviceId, unmatchedCodesHash };
}
