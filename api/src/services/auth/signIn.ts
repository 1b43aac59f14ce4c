import { createHmac } from 'node:crypto';
import { foldCode, type SignInReply, type SignInRequest } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Row } from '../../database/tables';
import { ACCOUNT_DISABLED, PROGRAM_NOT_ACTIVE } from './caller';
import type { Context } from '../context';
import { describeIdentity } from './identity';
import { passwordMatches } from './passwords';
import { Refused } from '../refused';
import { startSession, type SessionOwner } from './sessions';
import { countAttempt, secondsToWait, type ThrottleKey } from './throttle';

/** Whom the typed codes name, if anyone. */
interface Claim {
  secret: string;
  merchant_id: string | null;
  program_active: boolean | null;
  user_id: string | null;
  password_hash: string | null;
  tablet_known: boolean;
}

const readClaim = statement<{ merchantKey: string; userKey: string; deviceId: string }, Claim>(`
  select k.secret, m.id as merchant_id, m.status = 'active' as program_active,
    u.id as user_id, u.password_hash, t.device_id is not null as tablet_known
  from hash_keys k
  left join merchants m on m.code_key = $merchantKey
  left join staff u on u.merchant_id = m.id and u.code_key = $userKey
  left join known_tablets t on t.merchant_id = m.id and t.user_id = u.id and t.device_id = $deviceId
  where k.purpose = 'sign_in'`);

type Failure = Exclude<
  Row<'sign_in_events'>['outcome'],
  'signed_in' | 'signed_out' | 'too_many_attempts'
>;

type Decision =
  | { outcome: 'signed_in'; owner: SessionOwner; token: string; expiresAt: Date }
  | { outcome: 'too_many_attempts'; wait: number }
  | { outcome: Failure };

const FAILURES: Record<Failure, string> = {
  invalid_credentials: 'Invalid credentials',
  account_disabled: ACCOUNT_DISABLED,
  program_not_active: PROGRAM_NOT_ACTIVE,
};

function throttled(seconds: number): Refused {
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
  const message = `Too many wrong passwords. Try again in ${wait}.`;
  return new Refused({ code: 'too_many_attempts', message }, seconds);
}

/** Locks the user, so that a reset or a disabling during the hashing is not missed. */
function holdUser(
  transaction: Database,
  claim: Claim,
): Promise<{ merchant_id: string; id: string; disabled: boolean } | undefined> {
  return transaction
    .selectFrom('staff')
    .select(['merchant_id', 'id', 'disabled'])
    .where('merchant_id', '=', claim.merchant_id)
    .where('id', '=', claim.user_id)
    .where('password_hash', '=', claim.password_hash)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function decide(
  transaction: Database,
  attempt: { claim: Claim; key: ThrottleKey; matches: boolean; deviceId: string; now: Date },
): Promise<Decision> {
  const { claim, key, matches, deviceId, now } = attempt;
  const user = matches ? await holdUser(transaction, claim) : undefined;
  const counted = { userId: claim.user_id, passwordIsRight: user !== undefined, now };
  const wait = await countAttempt(transaction, key, counted);
  if (wait > 0) return { outcome: 'too_many_attempts', wait };
  if (!user) return { outcome: 'invalid_credentials' };
  if (user.disabled) return { outcome: 'account_disabled' };
  if (!claim.program_active) return { outcome: 'program_not_active' };
  const owner = { merchantId: user.merchant_id, userId: user.id, deviceId };
  return { outcome: 'signed_in', owner, ...(await startSession(transaction, owner, now)) };
}

/** Known or not, every claim takes the same steps until its password proves right. */
export async function signStaffIn(
  { database, clock }: Context,
  { merchantCode, userCode, password, deviceId }: SignInRequest,
): Promise<SignInReply> {
  const [merchantKey, userKey] = [foldCode(merchantCode), foldCode(userCode)];
  const [claim] = await readClaim(database, { merchantKey, userKey, deviceId });
  if (!claim) throw new Error('The key for sign-in hashes is missing from hash_keys');
  const key: ThrottleKey = {
    codes_hash: createHmac('sha256', claim.secret)
      .update(`${merchantKey} ${userKey}`)
      .digest('base64url'),
    known_device_id: claim.tablet_known ? deviceId : '',
  };

  const wait = await secondsToWait(database, key, clock());
  const matches = wait === 0 && (await passwordMatches(claim.password_hash, password));
  const decision = await database.transaction().execute(async (transaction) => {
    const now = clock();
    const decided: Decision =
      wait > 0
        ? { outcome: 'too_many_attempts', wait }
        : await decide(transaction, { claim, key, matches, deviceId, now });
    await transaction
      .insertInto('sign_in_events')
      .values({
        occurred_at: now,
        outcome: decided.outcome,
        merchant_id: claim.merchant_id,
        user_id: claim.user_id,
        unmatched_codes_hash: claim.user_id ? null : key.codes_hash,
        device_id: deviceId,
      })
      .execute();
    return decided;
  });

  if (decision.outcome === 'too_many_attempts') throw throttled(decision.wait);
  if (decision.outcome !== 'signed_in') {
    throw new Refused({ code: decision.outcome, message: FAILURES[decision.outcome] });
  }
  const { owner, token, expiresAt } = decision;
  return { token, ...(await describeIdentity(database, { ...owner, expiresAt })) };
}
