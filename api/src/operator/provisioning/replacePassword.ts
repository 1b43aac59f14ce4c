import { foldCode } from '@giftcards/rules';
import { hashPassword } from '../../services/auth/passwords';
import { recordEvent } from '../../services/events';
import { changeRow } from '../lockWaits';
import { OperatorError } from '../operatorError';
import { merchantByCode, type TaskContext } from '../taskContext';

/** The database's trigger ends the user's sessions and clears their count of wrong passwords. */
export async function replacePassword(
  context: TaskContext,
  input: { merchantCode: string; userCode: string; password: string },
): Promise<{ merchantCode: string; userCode: string; disabled: boolean }> {
  const merchant = await merchantByCode(context.database, input.merchantCode);
  const hash = await hashPassword(input.password);
  const user = await changeRow(context, 'the user', async (transaction) => {
    const changed = await transaction
      .updateTable('staff')
      .set({ password_hash: hash, pin_hash: null, wrong_pins: 0 })
      .where('merchant_id', '=', merchant.id)
      .where('code_key', '=', foldCode(input.userCode))
      .returning(['id', 'user_code as userCode', 'disabled'])
      .executeTakeFirst();
    const subject = { merchantId: merchant.id, userId: changed?.id };
    if (changed) await recordEvent(transaction, subject, 'password_reset', new Date());
    return changed;
  });
  if (!user) throw new OperatorError(`${merchant.code} has no user "${input.userCode}".`);
  return { merchantCode: merchant.code, userCode: user.userCode, disabled: user.disabled };
}
