import { Command } from 'commander';
import { counted } from '../operator/provisioning/applyEntries';
import { OperatorError } from '../operator/operatorError';
import { run } from './settings';
import { say } from './terminal';

async function verify(options: { fullNumbers?: true }, command: Command): Promise<void> {
  const { checked, differences, differenceCount } = await run(command, 'verifyLedger', options);
  const scope = `${counted(checked.cards, 'card')}, ${counted(checked.transactions, 'transaction')} and ${counted(checked.shifts, 'shift')}`;
  if (differenceCount === 0) return say(`Checked ${scope}. Everything agrees with the ledger.`);
  say(...differences);
  const shown =
    differenceCount > differences.length ? `; the first ${differences.length} are listed` : '';
  throw new OperatorError(
    `Checked ${scope}. Found ${counted(differenceCount, 'difference')}${shown}.`,
  );
}

export const verifyCommand = new Command('verify')
  .description('recompute every balance, points figure and shift total; exit 1 if any differs')
  .option('--full-numbers', 'name cards in full, not by their last four digits')
  .action(verify);
