import { foldCode, type SignInReply, type SignInRequest } from '@giftcards/rules';
import type { Context } from '../context';
import { recordEvent } from '../events';
import { Refused } from '../refused';
import { enrolTablet } from './tabletNames';
import { ENDINGS } from './caller';
import { claimOfCodes } from './claims';
import { describeIdentity } from './identity';
import { prove } from './proof';
import { startSession } from './sessions';

export async function signStaffIn(
  context: Context,
  { merchantCode, userCode, password, deviceId }: SignInRequest,
): Promise<SignInReply> {
  const codes = { merchantKey: foldCode(merchantCode), userKey: foldCode(userCode) };
  const claim = await claimOfCodes(context.database, codes, deviceId);
  const { token, ...session } = await prove(context, {
    claim,
    secret: { password },
    code: 'invalid_credentials',
    wrongPassword: 'Invalid credentials',
    async onProof(transaction, { merchantId, userId, disabled }, now) {
      const owner = { merchantId, userId, deviceId };
      const code = disabled ? 'account_disabled' : !claim.programActive && 'program_not_active';
      await recordEvent(transaction, owner, code || 'signed_in', now);
      if (code) return new Refused({ code, message: ENDINGS[code] });
      await enrolTablet(transaction, owner, now);
      return { ...owner, ...(await startSession(transaction, owner, now)) };
    },
  });
  return { token, ...(await describeIdentity(context.database, session)) };
}
