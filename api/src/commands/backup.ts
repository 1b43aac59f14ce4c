import { resolve } from 'node:path';
import { Command } from 'commander';
import { OperatorError } from '../operator/operatorError';
import { run } from './settings';
import { say } from './terminal';

async function backup(fileName: string, _options: object, command: Command): Promise<void> {
  if (process.env.DATABASE_URL) {
    throw new OperatorError(
      'DATABASE_URL is set. Back up PostgreSQL with its own pg_dump, or unset it to back up the embedded database.',
    );
  }
  const file = resolve(fileName);
  await run(command, 'writeBackup', { file });
  say(`Wrote ${file}. It holds card and phone numbers: keep it private.`);
}

export const backupCommand = new Command('backup')
  .description('write the embedded database as SQL that restores into PostgreSQL 15 or later')
  .argument('<file>', 'a new file to write')
  .action(backup);
