// The one check of a password or PIN. The slow hashing holds no lock; the answer is then decided
// under the count's lock, so that parallel guesses, on any servers, are answered in turn.
import { MAX_WRONG_PINS, type RefusalCode, type UnlockRequest } from '@giftcards/rules';
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import type { EventKind } from '../../database/eventKinds';
import type { Context } from '../context';
import { recordEvent } from '../events';
import { Refused } from '../refused';
import { subjectOf, type Claim } from './claims';
import { passwordMatches } from './passwords';
import { countAttempt, secondsToWait } from './throttle';

/** SQL for whether the row of `staff` has a PIN that is not turned off. */
export const HAS_PIN = sql<boolean>`pin_hash is not null and wrong_pins < ${MAX_WRONG_PINS}`;

export interface Challenge<Value> {
  claim: Claim;
  secret: UnlockRequest;
  /** The answer to a wrong secret. */
  code: RefusalCode;
  wrongPassword?: string;
  /** What the record of a wrong secret adds, such as what it was for. */
  details?: object;
  /** Runs with the user's row locked. A refusal that it returns keeps what it has written. */
  onProof: (transaction: Database, user: ProvenUser, now: Date) => Promise<Value | Refused>;
}

interface ProvenUser {
  merchantId: string;
  userId: string;
  disabled: boolean;
  wrongPins: number;
}

interface Failure {
  events: EventKind[];
  refused: Refused;
}

type Decide = (transaction: Database, now: Date) => Promise<ProvenUser | Failure>;

function tryAgainIn(seconds: number): string {
  const wait = seconds > 90 ? `${Math.ceil(seconds / 60)} minutes` : `${seconds} s`;
  return `Too many wrong passwords. Try again in ${wait}.`;
}

function mustWait(seconds: number): Failure {
  const refused = new Refused({ code: 'too_many_attempts', message: tryAgainIn(seconds) }, seconds);
  return { events: ['too_many_attempts'], refused };
}

/** Finds nobody if the hash that was checked has been replaced since. */
function holdUser(
  transaction: Database,
  claim: Claim,
  checked: 'password_hash' | 'pin_hash',
): Promise<ProvenUser | undefined> {
  return transaction
    .selectFrom('staff')
    .select(['merchant_id as merchantId', 'id as userId', 'disabled', 'wrong_pins as wrongPins'])
    .where('merchant_id', '=', claim.merchantId)
    .where('id', '=', claim.userId)
    .where(checked, '=', checked === 'pin_hash' ? claim.pinHash : claim.passwordHash)
    .forNoKeyUpdate()
    .executeTakeFirst();
}

async function setWrongPins(transaction: Database, user: ProvenUser, count: number): Promise<void> {
  if (count === user.wrongPins) return;
  await transaction
    .updateTable('staff')
    .set({ wrong_pins: count })
    .where('merchant_id', '=', user.merchantId)
    .where('id', '=', user.userId)
    .execute();
}

/** Known or not, every claim takes the same steps until its password proves right. */
async function checkPassword(
  { database, clock }: Context,
  { claim, code, wrongPassword = 'Wrong password' }: Challenge<unknown>,
  password: string,
): Promise<Decide> {
  const waiting = await secondsToWait(database, claim.throttleKey, clock());
  if (waiting > 0) return async () => mustWait(waiting);
  const matches = await passwordMatches(claim.passwordHash, password);
  return async (transaction, now) => {
    const user = matches ? await holdUser(transaction, claim, 'password_hash') : undefined;
    const attempt = { userId: claim.userId, passwordIsRight: user !== undefined, now };
    const { answered, wait } = await countAttempt(transaction, claim.throttleKey, attempt);
    if (!answered) return mustWait(wait);
    if (user) return user;
    const message = wait > 0 ? `${wrongPassword}. ${tryAgainIn(wait)}` : wrongPassword;
    return { events: ['invalid_credentials'], refused: new Refused({ code, message }, wait) };
  };
}

async function checkPin({ claim, code }: Challenge<unknown>, pin: string): Promise<Decide> {
  const matches = claim.pinHash !== null && (await passwordMatches(claim.pinHash, pin));
  const fail = (message: string, ...more: EventKind[]): Failure => ({
    events: ['wrong_pin', ...more],
    refused: new Refused({ code, message }),
  });
  const turnedOff = `This PIN is turned off after ${MAX_WRONG_PINS} wrong tries. Use the password.`;
  return async (transaction) => {
    const user = await holdUser(transaction, claim, 'pin_hash');
    if (!user) return fail('No PIN is set. Use the password.');
    if (user.wrongPins >= MAX_WRONG_PINS) return fail(turnedOff);
    if (matches) return user;
    await setWrongPins(transaction, user, user.wrongPins + 1);
    const left = MAX_WRONG_PINS - user.wrongPins - 1;
    if (left === 0) return fail(turnedOff, 'pin_turned_off');
    return fail(`Wrong PIN. ${left} ${left === 1 ? 'try' : 'tries'} left.`);
  };
}

/** Counts and records a wrong secret, and refuses. Either right one clears the count of wrong PINs. */
export async function prove<Value>(context: Context, challenge: Challenge<Value>): Promise<Value> {
  const { claim, secret, details, onProof } = challenge;
  const decide =
    secret.pin === undefined
      ? await checkPassword(context, challenge, secret.password ?? '')
      : await checkPin(challenge, secret.pin);
  const outcome = await context.database.transaction().execute(async (transaction) => {
    const now = context.clock();
    const decided = await decide(transaction, now);
    if (!('refused' in decided)) {
      await setWrongPins(transaction, decided, 0);
      return onProof(transaction, decided, now);
    }
    for (const kind of decided.events) {
      await recordEvent(transaction, subjectOf(claim), kind, now, details);
    }
    return decided.refused;
  });
  if (outcome instanceof Refused) throw outcome;
  return outcome;
}
