import { foldCode } from '@giftcards/rules';
import { hashPassword } from '../../services/auth/passwords';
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
  const user = await changeRow(context, 'the user', (transaction) =>
    transaction
      .updateTable('staff')
      .set({ password_hash: hash })
      .where('merchant_id', '=', merchant.id)
      .where('code_key', '=', foldCode(input.userCode))
      .returning(['user_code as userCode', 'disabled'])
      .executeTakeFirst(),
  );
  if (!user) throw new OperatorError(`${merchant.code} has no user "${input.userCode}".`);
  return { merchantCode: merchant.code, ...user };
}
