// A user's changes to their own PIN and password. Each needs the present password.
import { foldCode, pinObstacle, type PasswordRequest, type PinRequest } from '@giftcards/rules';
import type { Context } from '../context';
import { recordEvent } from '../events';
import { Refused } from '../refused';
import type { Caller } from './caller';
import { claimOfUser, type Claim } from './claims';
import { hashPassword } from './passwords';
import { prove } from './proof';
import { ownSession } from './sessions';

function refuseIfWeak(message: string | null): void {
  if (message) throw new Refused({ code: 'invalid_request', message });
}

async function passwordObstacle(
  { password, newPassword }: PasswordRequest,
  { codes }: Claim,
): Promise<string | null> {
  if (newPassword === password) return 'The new password is the same as the present one.';
  const folded = foldCode(newPassword);
  // Loaded here, so that no server or command pays for the list until it is needed.
  const { dictionary } = await import('@zxcvbn-ts/language-common');
  if (dictionary['passwords-common'].includes(folded) || new Set(folded).size <= 2) {
    return 'The new password is too common, and so easy to guess. Choose another.';
  }
  const lettersOf = (text: string): string => text.replace(/\P{L}/gu, '');
  const ownWords = [codes.merchantKey, codes.userKey, 'giftcard', 'giftcards'].map(lettersOf);
  if (ownWords.filter(Boolean).includes(lettersOf(folded))) {
    return 'The new password is too like your user ID, the merchant code or "gift card". Choose another.';
  }
  return null;
}

export async function setPin(context: Context, caller: Caller, request: PinRequest): Promise<void> {
  refuseIfWeak(pinObstacle(request.pin));
  const pinHash = await hashPassword(request.pin);
  await prove(context, {
    claim: await claimOfUser(context.database, caller),
    secret: { password: request.password },
    code: 'invalid_credentials',
    details: { to: 'set a PIN' },
    async onProof(transaction, _user, now) {
      await transaction
        .updateTable('staff')
        .set({ pin_hash: pinHash })
        .where((where) => where.and({ merchant_id: caller.merchantId, id: caller.userId }))
        .execute();
      await recordEvent(transaction, caller, 'pin_set', now);
    },
  });
}

/** The database's trigger ends all of the user's sessions; this one is then given back. */
export async function setOwnPassword(
  context: Context,
  caller: Caller,
  request: PasswordRequest,
): Promise<void> {
  const claim = await claimOfUser(context.database, caller);
  refuseIfWeak(await passwordObstacle(request, claim));
  const passwordHash = await hashPassword(request.newPassword);
  await prove(context, {
    claim,
    secret: { password: request.password },
    code: 'invalid_credentials',
    details: { to: 'change the password' },
    async onProof(transaction, _user, now) {
      const before = await transaction
        .selectFrom('sessions')
        .select('ended_because')
        .where((where) => where.and(ownSession(caller)))
        .forUpdate()
        .executeTakeFirstOrThrow();
      await transaction
        .updateTable('staff')
        .set({ password_hash: passwordHash })
        .where((where) => where.and({ merchant_id: caller.merchantId, id: caller.userId }))
        .execute();
      await transaction
        .updateTable('sessions')
        .set(before)
        .where((where) => where.and(ownSession(caller)))
        .execute();
      await recordEvent(transaction, caller, 'password_changed', now);
    },
  });
}
