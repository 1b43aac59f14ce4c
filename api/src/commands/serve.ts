import { isIPv6 } from 'node:net';
import { Command, Option } from 'commander';
import { retireEarlierCopy } from '../operator/backup/moveLedger';
import { holdsMerchants, openDatabase } from '../operator/openDatabase';
import { runServer } from './runServer';
import { databaseLocation, dataFolder, portOption } from './settings';
import { progress, say } from './terminal';

interface ServeOptions {
  port: number;
  host: string;
  logLevel: string;
}

async function serve(options: ServeOptions, command: Command): Promise<void> {
  const location = databaseLocation(command);
  if ('url' in location) {
    const { database, close } = await openDatabase(location, progress);
    const move = { ...location, folder: dataFolder(command), onProgress: progress };
    const note = await retireEarlierCopy(move, database).finally(close);
    if (note) console.error(note);
  }
  await runServer({
    ...options,
    location,
    announce: async (port, database) => {
      const merchant = await holdsMerchants(database);
      const host = isIPv6(options.host) ? `[${options.host}]` : options.host;
      say(
        `Serving http://${host}:${port}/app`,
        ...(merchant
          ? []
          : [
              'There is no merchant yet. Add one with giftcards apply, or stop the server and restore a backup.',
            ]),
      );
    },
  });
}

export const serveCommand = new Command('serve')
  .description('serve the API and the web app')
  .addOption(portOption())
  .option('--host <address>', 'the address to listen on', '127.0.0.1')
  .addOption(
    new Option('--log-level <level>', 'info logs refusals; debug logs every request')
      .choices(['error', 'warn', 'info', 'debug'])
      .default('info'),
  )
  .action(serve);
