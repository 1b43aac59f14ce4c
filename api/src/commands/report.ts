import { Argument, Command, Option } from 'commander';
import { z } from 'zod';
import { withReader } from '../operator/relay/reachDatabase';
import { EXPORT_KINDS, exportCsv, type ExportKind } from '../operator/reports/exports/exportCsv';
import { salesReport } from '../operator/reports/salesReport';
import { checkedBy, existingLedger } from './settings';
import { pour } from './terminal';

const A_DATE = 'must be a date written as YYYY-MM-DD';
const day = checkedBy(z.iso.date(A_DATE).regex(/^[^0]/, A_DATE));
const fromOption = (): Option =>
  new Option('--from <date>', "the first day, as YYYY-MM-DD in each store's time zone").argParser(
    day,
  );
const toOption = (): Option => new Option('--to <date>', 'the last day').argParser(day);

function checkDays({ from, to }: { from?: string; to?: string }, command: Command): void {
  if (from && to && from > to) command.error('error: --from is after --to');
}

async function report(
  merchantCode: string,
  days: { from: string; to: string },
  command: Command,
): Promise<void> {
  checkDays(days, command);
  const csv = await withReader(existingLedger(command), (context) =>
    salesReport(context, { merchantCode, ...days }),
  );
  process.stdout.write(csv);
}

async function exportKind(
  merchantCode: string,
  kind: ExportKind,
  options: { from?: string; to?: string; fullNumbers?: true },
  command: Command,
): Promise<void> {
  checkDays(options, command);
  await withReader(existingLedger(command), (context) =>
    exportCsv(context, { merchantCode, kind, ...options }, pour),
  );
}

export const reportCommand = new Command('report')
  .description('write CSV of sales by store and day, and the outstanding liability')
  .argument('<merchant>', 'the merchant code')
  .addOption(fromOption().makeOptionMandatory())
  .addOption(toOption().makeOptionMandatory())
  .action(report);

export const exportCommand = new Command('export')
  .description("write a merchant's records as CSV; balances are as of the end of the last day")
  .argument('<merchant>', 'the merchant code')
  .addArgument(new Argument('<kind>', 'what to write').choices(EXPORT_KINDS))
  .addOption(fromOption())
  .addOption(toOption())
  .option('--full-numbers', 'write card and phone numbers in full')
  .action(exportKind);
