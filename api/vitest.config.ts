import { defineConfig } from 'vitest/config';
import { findPostgres, sayPostgresIsMissing } from './test/temporaryPostgres.ts';

const shared = { root: import.meta.dirname, testTimeout: 60_000, hookTimeout: 60_000 };

const hasPostgres = findPostgres() !== null;
if (!hasPostgres) sayPostgresIsMissing();

// test/http runs on both databases. test/postgres holds what one connection cannot show.
const postgres = {
  ...shared,
  name: 'postgres',
  include: ['test/{http,postgres}/**/*.test.ts'],
  globalSetup: 'test/support/sharedCluster.ts',
};

export default defineConfig({
  test: {
    maxWorkers: 2,
    projects: [
      {
        test: {
          ...shared,
          name: 'embedded',
          include: ['test/**/*.test.ts'],
          exclude: ['test/postgres/**'],
        },
      },
      ...(hasPostgres ? [{ test: postgres }] : []),
    ],
  },
});
