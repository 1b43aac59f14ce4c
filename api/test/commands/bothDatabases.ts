import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { afterAll, beforeAll, expect } from 'vitest';
import type { Database } from '../../src/database/connection';
import { openDatabase } from '../../src/operator/openDatabase';
import { uniqueMerchant } from '../support/merchants';
import { tabletOnShift } from '../support/tablet';
import { findPostgres, startTemporaryPostgres, type TemporaryPostgres } from '../temporaryPostgres';
import { useCommandLine } from './commandLine';

export const DATABASES = ['embedded', ...(findPostgres() ? ['PostgreSQL'] : [])];

/** `giftcards serve` running on one database, and the other commands aimed at the same one. */
export function useServedLedger(kind: string) {
  const commandLine = useCommandLine();
  const env: Record<string, string> = {};
  let cluster: TemporaryPostgres | undefined;
  let server: Awaited<ReturnType<typeof commandLine.startServer>>;

  beforeAll(async () => {
    if (kind === 'PostgreSQL') env.DATABASE_URL = (cluster = await startTemporaryPostgres()).url;
    server = await commandLine.startServer(['serve'], env);
  });
  afterAll(() => cluster?.close());

  const giftcards = (...args: string[]) => commandLine.run(args, env);
  const apply = (program: object) => giftcards('apply', commandLine.save(program));

  return {
    giftcards,
    apply,
    withInput: (input: string, ...args: string[]) => commandLine.run(args, env, input),
    /** Runs a command with a file of this content as its last argument. */
    withFile(content: string, ...args: string[]) {
      writeFileSync(join(commandLine.cwd, 'input'), content);
      return giftcards(...args, 'input');
    },
    url: () => server.url,

    async newMerchant() {
      const merchant = uniqueMerchant();
      expect(await apply(merchant.program)).toMatchObject({ status: 0 });
      return { ...merchant, tablet: await tabletOnShift(server.url, merchant.login('manager1')) };
    },

    /** Reaches into the database behind the commands' back, with the server stopped. */
    async directly(use: (database: Database) => Promise<unknown>) {
      await server.stop();
      const location = cluster
        ? { url: cluster.url }
        : { folder: join(commandLine.cwd, 'giftcards-data') };
      const { database, close } = await openDatabase(location, () => {});
      await use(database).finally(close);
      server = await commandLine.startServer(['serve'], env);
    },
  };
}
