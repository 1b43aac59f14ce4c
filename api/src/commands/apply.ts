import { Command } from 'commander';
import { readProgramSource, withProgramSource } from '../operator/provisioning/programFile';
import { checkProgram } from '../operator/provisioning/programFileChecks';
import { run } from './settings';
import { aligned, say } from './terminal';

async function apply(fileName: string, _options: object, command: Command): Promise<void> {
  const source = await readProgramSource(fileName);
  // Most mistakes show without the database, which need not be opened or created for them.
  await withProgramSource(source, checkProgram);
  const { merchantCode, changes, generatedPasswords, staffLeftOut } = await run(
    command,
    'applySource',
    source,
  );

  say(changes.join('\n') || `${merchantCode} already matches the file. Nothing was changed.`);
  if (generatedPasswords.length > 0) {
    const logins = generatedPasswords.map(({ userCode, password }) => [userCode, password]);
    say('', `New passwords for ${merchantCode}, shown only now:`, ...aligned(logins));
  }
  if (staffLeftOut.length > 0) {
    say(
      '',
      `Not in the file, but still able to sign in: ${staffLeftOut.join(', ')}`,
      'To stop a user, list them with "disabled": true.',
    );
  }
}

export const applyCommand = new Command('apply')
  .description('create or update one merchant from a program file, all or nothing')
  .argument('<file>', 'the program file, in JSON')
  .action(apply);
