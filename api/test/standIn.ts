import { mkdtemp, rm, writeFile } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { Database } from '../src/database/connection';
import { connectInMemory } from './support/inMemory';
import { migrate } from '../src/database/migrate';
import type { LogOptions } from '../src/http/logging';
import { serveWebApp } from '../src/http/webApp';
import { importBalances, type ImportRequest } from '../src/operator/import/importBalances';
import { applyProgram } from '../src/operator/provisioning/applyProgram';
import { setFrozen } from '../src/operator/provisioning/issuedCards';
import { tasksOn } from '../src/operator/relay/tasks';
import { buildServer } from '../src/server';
import { installFaults } from './support/faults';
import { sampleProgram, uniqueMerchant, type TestProgram } from './support/merchants';

export type { ArmedFault, Fault, FaultMatch, SeenRequest } from './support/faults';
export { PASSWORD, sampleProgram, uniqueMerchant } from './support/merchants';
export type { TestMerchant, TestProgram } from './support/merchants';

export interface StandInOptions {
  /** A program file's content; `sampleProgram()` by default, and null for none. */
  program?: unknown;
  /** The folder of a web export, to serve at /app. */
  webRoot?: string;
  port?: number;
  /** In place of a fresh in-memory one. `close` closes it. */
  database?: Database;
  logger?: LogOptions;
}

/** The real API on a loopback port, with controls that only tests have. */
export async function startStandIn(options: StandInOptions = {}) {
  const { program = sampleProgram(), port = 0, logger } = options;
  const database = options.database ?? (await connectInMemory());
  await migrate(database);
  if (program) await applyProgram(database, program);

  let clockAheadMs = 0;
  const now = () => new Date(Date.now() + clockAheadMs);
  const app = buildServer({ database, clock: now, logger });
  const faults = installFaults(app);
  if (options.webRoot) await serveWebApp(app, options.webRoot);
  const url = await app.listen({ host: '127.0.0.1', port });

  return {
    url,
    database,
    ...faults,
    apply: (draft: unknown) => applyProgram(database, draft),
    freeze: (number: string) => setFrozen({ database }, { number, frozen: true }),
    unfreeze: (number: string) => setFrozen({ database }, { number, frozen: false }),

    /** Runs `import` on the text of a balance file, and returns what it printed. */
    async importCards(
      merchantCode: string,
      csv: string,
      options: Partial<ImportRequest> = {},
      run = tasksOn({ database, clock: now, onProgress: () => {} }),
    ) {
      const folder = await mkdtemp(join(tmpdir(), 'giftcards-import-'));
      const request = {
        merchantCode,
        fileName: join(folder, 'cards.csv'),
        columns: {},
        states: [],
      };
      const said: string[] = [];
      const output = { say: (...lines: string[]) => said.push(...lines), onProgress: () => {} };
      await writeFile(request.fileName, csv);
      await importBalances(run, { ...request, ...options }, output).finally(() =>
        rm(folder, { recursive: true }),
      );
      return said.join('\n');
    },

    /** Applies a `uniqueMerchant`, so that a test shares no data with any other. */
    async addMerchant(terms?: Partial<TestProgram['merchant']>) {
      const merchant = uniqueMerchant(terms);
      await applyProgram(database, merchant.program);
      return merchant;
    },

    /** The server's time. It keeps running after it is moved. */
    now,
    advanceClock: (ms: number) => void (clockAheadMs += ms),
    setClock: (time: Date | string) => void (clockAheadMs = new Date(time).getTime() - Date.now()),

    /** For the next test: no faults, an empty request log and the true time. */
    reset() {
      faults.clearFaults();
      faults.requests.length = 0;
      clockAheadMs = 0;
    },

    async close() {
      faults.clearFaults();
      app.server.closeAllConnections();
      await app.close();
      await database.destroy();
    },
  };
}

export type StandIn = Awaited<ReturnType<typeof startStandIn>>;
