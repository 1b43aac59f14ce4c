import { Command } from 'commander';
import { applyChecked } from '../operator/provisioning/applyProgram';
import { readProgramSource, withProgramSource } from '../operator/provisioning/programFile';
import type { Program } from '../operator/provisioning/programFileChecks';
import { withTasks } from '../operator/relay/reachDatabase';
import { databaseLocation } from './settings';
import { aligned, progress, say, sayForSure } from './terminal';

async function applyAndReport(program: Program, dryRun: boolean, command: Command): Promise<void> {
  const { code } = program.merchant;
  const heading = `New passwords for ${code}, shown only now. They work once the users are added:`;
  const { changes, staffLeftOut } = await withTasks(
    { location: databaseLocation(command), onProgress: progress },
    (run) =>
      applyChecked(run, { ...program, dryRun }, (logins) =>
        sayForSure([heading, ...aligned(logins), '']),
      ),
  );
  if (dryRun && changes.length > 0)
    say('Nothing was changed. Without --dry-run, this would be done:');
  say(changes.join('\n') || `${code} already matches the file. Nothing was changed.`);
  if (staffLeftOut.length > 0) {
    say(
      '',
      `Not in the file, but still able to sign in: ${staffLeftOut.join(', ')}`,
      'To stop a user, list them with "disabled": true.',
    );
  }
}

async function apply(
  fileName: string,
  { dryRun = false }: { dryRun?: boolean },
  command: Command,
): Promise<void> {
  const source = await readProgramSource(fileName);
  await withProgramSource(source, (program) => applyAndReport(program, dryRun, command));
}

export const applyCommand = new Command('apply')
  .description('create or update one merchant from a program file, all or nothing')
  .argument('<file>', 'the program file, in JSON')
  .option('--dry-run', 'say what would change, and change nothing')
  .action(apply);
