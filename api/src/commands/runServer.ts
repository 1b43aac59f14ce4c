import { existsSync } from 'node:fs';
import type { AddressInfo } from 'node:net';
import { fileURLToPath } from 'node:url';
import type { FastifyInstance } from 'fastify';
import { connectPostgres, type Database } from '../database/connection';
import { keepEmbeddedTidy } from '../database/embeddedUpkeep';
import { serveWebApp } from '../http/webApp';
import { openDatabase, type DatabaseLocation, type OpenDatabase } from '../operator/openDatabase';
import { OperatorError } from '../operator/operatorError';
import { offerRelay } from '../operator/relay/taskRelay';
import { buildServer } from '../server';
import { stopAsked } from './stopAsked';
import { progress } from './terminal';

/** The build puts the web app beside the bundled command. */
const WEB_FOLDER = fileURLToPath(new URL('web', import.meta.url));
const DRAIN_MS = 25_000;

export interface ServerPlan {
  /** PostgreSQL must be migrated already, which can take longer than a server's statements may. */
  location: DatabaseLocation;
  host: string;
  port: number;
  logLevel: string;
  /** Runs before the first request is taken. */
  prepare?: (app: FastifyInstance, database: Database) => Promise<void>;
  announce: (port: number, database: Database) => Promise<void>;
}

async function openForServing(location: DatabaseLocation): Promise<OpenDatabase> {
  if ('folder' in location) return openDatabase(location, progress);
  const database = connectPostgres(location.url, { serving: true });
  return { database, close: () => database.destroy() };
}

async function listen(app: FastifyInstance, { host, port }: ServerPlan): Promise<number> {
  try {
    await app.listen({ host, port });
    return (app.server.address() as AddressInfo).port;
  } catch (error) {
    if ((error as NodeJS.ErrnoException).code !== 'EADDRINUSE') throw error;
    throw new OperatorError(`Port ${port} is in use. Choose another with --port.`);
  }
}

/** Serves until asked to stop, then finishes the requests in hand and closes the database. */
export async function runServer(plan: ServerPlan): Promise<void> {
  const { location } = plan;
  const { database, close } = await openForServing(location);
  const stopping = stopAsked();
  const app = buildServer({ database, logger: { level: plan.logLevel } });
  const closers: (() => Promise<void>)[] = [() => app.close()];
  try {
    if (existsSync(WEB_FOLDER)) await serveWebApp(app, WEB_FOLDER);
    else console.error('The web app is not built, so only the API is served.');
    await plan.prepare?.(app, database);
    if ('folder' in location) {
      closers.push(keepEmbeddedTidy(database, (err) => app.log.warn({ err }, 'not tidied')));
      closers.push(await offerRelay(location.folder, database));
    }
    await plan.announce(await listen(app, plan), database);
    await stopping;
  } finally {
    // A client that never finishes its request must not keep the database open for good.
    setTimeout(() => app.server.closeAllConnections(), DRAIN_MS).unref();
    await Promise.all(closers.map((each) => each()));
    await close();
  }
}
