import { foldCode } from '@giftcards/rules';
import { hashPassword } from '../../services/auth/passwords';
import { OperatorError } from '../operatorError';
import { merchantByCode, type TaskContext } from '../taskContext';

/** The database's trigger ends the user's sessions and clears their count of wrong passwords. */
export async function replacePassword(
  { database }: TaskContext,
  input: { merchantCode: string; userCode: string; password: string },
): Promise<{ merchantCode: string; userCode: string; disabled: boolean }> {
  const merchant = await merchantByCode(database, input.merchantCode);
  const user = await database
    .updateTable('staff')
    .set({ password_hash: await hashPassword(input.password) })
    .where('merchant_id', '=', merchant.id)
    .where('code_key', '=', foldCode(input.userCode))
    .returning(['user_code as userCode', 'disabled'])
    .executeTakeFirst();
  if (!user) throw new OperatorError(`${merchant.code} has no user "${input.userCode}".`);
  return { merchantCode: merchant.code, ...user };
}
