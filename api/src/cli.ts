#!/usr/bin/env node
import { scrubNumbers } from '@giftcards/rules';
import { Command, CommanderError } from 'commander';
import { version } from '../../package.json';
import { adjustCommand } from './commands/adjust';
import { applyCommand } from './commands/apply';
import { backupCommand, moveCommand, restoreCommand } from './commands/backup';
import { cardsCommand } from './commands/cards';
import { demoCommand } from './commands/demo';
import { freezeCommand, unfreezeCommand } from './commands/freeze';
import { importCommand } from './commands/import';
import { passwordCommand } from './commands/password';
import { exportCommand, reportCommand } from './commands/report';
import { serveCommand } from './commands/serve';
import { dataOption } from './commands/settings';
import { onLostOutput, outputWritten } from './commands/terminal';
import { verifyCommand } from './commands/verify';
import { describeFailure } from './operator/operatorError';

const EXIT = { failed: 1, wrongUsage: 2 };

const program = new Command('giftcards')
  .description('Gift and loyalty cards for merchants with many locations.')
  .version(version)
  .addOption(dataOption())
  .configureHelp({ showGlobalOptions: true })
  .showHelpAfterError('Add --help to see how it is used.')
  // Commander repeats a refused argument, which may be a card number in the wrong place.
  .configureOutput({ outputError: (text, write) => write(scrubNumbers(text)) })
  .exitOverride();

for (const command of [
  demoCommand,
  serveCommand,
  applyCommand,
  importCommand,
  passwordCommand,
  freezeCommand,
  unfreezeCommand,
  adjustCommand,
  verifyCommand,
  cardsCommand,
  reportCommand,
  exportCommand,
  backupCommand,
  restoreCommand,
  moveCommand,
]) {
  program.addCommand(command.copyInheritedSettings(program));
}

function fail(error: unknown): void {
  console.error(describeFailure(error));
  process.exitCode = EXIT.failed;
}

onLostOutput(fail);
try {
  await program.parseAsync();
} catch (error) {
  if (error instanceof CommanderError) {
    process.exitCode = error.exitCode && EXIT.wrongUsage;
  } else {
    fail(error);
    // pg leaves its socket open after a sign-in that it gave up on, which would hold us for a minute.
    await outputWritten();
    process.exit();
  }
}
