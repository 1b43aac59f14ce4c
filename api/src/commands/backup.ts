import { resolve } from 'node:path';
import { Command, Option } from 'commander';
import { readBackup, writeBackup } from '../operator/backup/backupFile';
import { fillDatabase } from '../operator/backup/fillDatabase';
import { moveLedger } from '../operator/backup/moveLedger';
import { nameOf } from '../operator/openDatabase';
import { OperatorError } from '../operator/operatorError';
import { withDatabaseAlone, withReader } from '../operator/relay/reachDatabase';
import type { Verification } from '../operator/verify/verifyLedger';
import { databaseLocation, databaseUrl, dataFolder, existingLedger } from './settings';
import { progress, say } from './terminal';
import { summaryOf } from './verify';

interface FillOptions {
  acceptDifferences?: true;
}

/** A ledger with one old fault may be all that the operator has left. */
function acceptOption(): Option {
  return new Option('--accept-differences', 'keep the ledger even if it does not verify');
}

function judge(found: Verification, { acceptDifferences }: FillOptions): void {
  say(...found.differences, summaryOf(found));
  if (found.differenceCount === 0 || acceptDifferences) return;
  throw new OperatorError('Nothing was changed. To take it as it is, add --accept-differences.');
}

async function backup(fileName: string, _options: object, command: Command): Promise<void> {
  const file = resolve(fileName);
  await withReader(existingLedger(command), (context) => writeBackup(context, file));
  say(`Wrote ${file}. It holds card and phone numbers: keep it private.`);
}

async function restore(file: string, options: FillOptions, command: Command): Promise<void> {
  const rows = await readBackup(file);
  const location = databaseLocation(command);
  await withDatabaseAlone({ location, onProgress: progress, unmigrated: true }, (context) =>
    fillDatabase(context, rows, (found) => judge(found, options)),
  );
  say(`Restored ${file} into ${nameOf(location)}.`);
}

async function move(options: FillOptions, command: Command): Promise<void> {
  const [folder, url] = [dataFolder(command), databaseUrl()];
  if (!url)
    throw new OperatorError('Set DATABASE_URL to the empty PostgreSQL database to move to.');
  const route = `from ${nameOf({ folder })} to ${nameOf({ url })}`;
  progress(`Moving ${route}`);
  const retired = await moveLedger({ folder, url, onProgress: progress }, (found) =>
    judge(found, options),
  );
  say(`Moved the ledger ${route}.`, `${retired} holds card numbers, and can be deleted.`);
}

export const backupCommand = new Command('backup')
  .description('write the whole ledger, as of one moment, to a new file')
  .argument('<file>', 'a new file to write')
  .action(backup);

export const restoreCommand = new Command('restore')
  .description('fill an empty database from a backup, all or nothing, and verify it')
  .argument('<file>', 'a file that giftcards backup wrote')
  .addOption(acceptOption())
  .action(restore);

export const moveCommand = new Command('move')
  .description("move the data folder's ledger to the empty database at DATABASE_URL")
  .addOption(acceptOption())
  .action(move);
