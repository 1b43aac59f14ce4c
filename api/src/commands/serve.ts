import { isIPv6 } from 'node:net';
import { Command, Option } from 'commander';
import { runServer } from './runServer';
import { databaseLocation, portOption } from './settings';
import { say } from './terminal';

interface ServeOptions {
  port: number;
  host: string;
  logLevel: string;
}

async function serve(options: ServeOptions, command: Command): Promise<void> {
  const location = databaseLocation(command);
  await runServer({
    ...options,
    location,
    announce: async (port, database) => {
      const merchant = await database
        .selectFrom('merchants')
        .select('id')
        .limit(1)
        .executeTakeFirst();
      const host = isIPv6(options.host) ? `[${options.host}]` : options.host;
      say(
        `Serving http://${host}:${port}/app`,
        'url' in location ? 'The data is on PostgreSQL.' : `The data is in ${location.folder}.`,
        ...(merchant ? [] : ['There is no merchant yet. Add one with: giftcards apply FILE']),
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
