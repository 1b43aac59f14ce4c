import { Command } from 'commander';
import { OperatorError } from '../operator/operatorError';
import { counted } from '../operator/provisioning/applyEntries';
import { withReader } from '../operator/relay/reachDatabase';
import { verifyLedger, type Verification } from '../operator/verify/verifyLedger';
import { existingLedger } from './settings';
import { say } from './terminal';

export function summaryOf({ checked, differences, differenceCount }: Verification): string {
  const scope = `Checked ${counted(checked.cards, 'card')}, ${counted(checked.transactions, 'transaction')} and ${counted(checked.shifts, 'shift')}.`;
  if (differenceCount === 0) return `${scope} Everything agrees with the ledger.`;
  const shown =
    differenceCount > differences.length ? `; the first ${differences.length} are listed` : '';
  return `${scope} Found ${counted(differenceCount, 'difference')}${shown}.`;
}

async function verify(options: { fullNumbers?: true }, command: Command): Promise<void> {
  const found = await withReader(existingLedger(command), (read) => verifyLedger(read, options));
  if (found.differenceCount === 0) return say(summaryOf(found));
  say(...found.differences);
  throw new OperatorError(summaryOf(found));
}

export const verifyCommand = new Command('verify')
  .description('check that the ledger is complete and that every figure agrees; exit 1 if not')
  .option('--full-numbers', 'name cards in full, not by their last four digits')
  .action(verify);
