import { text } from 'node:stream/consumers';
import { newPasswordField } from '@giftcards/rules';
import { Command } from 'commander';
import { generatePassword } from '../operator/provisioning/generatedPassword';
import { OperatorError } from '../operator/operatorError';
import { run } from './settings';
import { say } from './terminal';

/** Never an argument, which the shell's history and the process list would show. */
async function passwordFromInput(): Promise<string> {
  const line = (await text(process.stdin)).replace(/\r?\n$/, '');
  const { error } = newPasswordField.regex(/^[^\r\n]*$/, 'must be one line').safeParse(line);
  if (error) throw new OperatorError(`The password ${error.issues[0]?.message}.`);
  return line;
}

async function resetStaffPassword(
  merchantCode: string,
  userCode: string,
  { stdin }: { stdin?: true },
  command: Command,
): Promise<void> {
  const password = stdin ? await passwordFromInput() : generatePassword();
  const user = await run(command, 'replacePassword', { merchantCode, userCode, password });
  say(`Reset the password of ${user.userCode} at ${user.merchantCode}, and ended their sessions.`);
  if (!stdin) say(`New password, shown only now: ${password}`);
  if (user.disabled) say('This user is disabled, and still cannot sign in.');
}

export const passwordCommand = new Command('password')
  .description("reset a user's password, clear their PIN and end their sessions")
  .argument('<merchant>', 'the merchant code')
  .argument('<user>', 'the user ID')
  .option('--stdin', 'read the new password from standard input instead of generating one')
  .action(resetStaffPassword);
