import { Command } from 'commander';
import { z } from 'zod';
import { withReader } from '../operator/relay/reachDatabase';
import { salesReport } from '../operator/reports/salesReport';
import { checkedBy, existingLedger } from './settings';

const day = checkedBy(z.iso.date('must be a date written as YYYY-MM-DD'));

async function report(
  merchantCode: string,
  { from, to }: { from: string; to: string },
  command: Command,
): Promise<void> {
  if (from > to) command.error('error: --from is after --to');
  const csv = await withReader(existingLedger(command), (context) =>
    salesReport(context, { merchantCode, from, to }),
  );
  process.stdout.write(csv);
}

export const reportCommand = new Command('report')
  .description('write CSV of sales by store and day, and the outstanding liability')
  .argument('<merchant>', 'the merchant code')
  .requiredOption('--from <date>', "the first day, as YYYY-MM-DD in each store's time zone", day)
  .requiredOption('--to <date>', 'the last day', day)
  .action(report);
