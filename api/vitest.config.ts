import { defineConfig } from 'vitest/config';
import { findPostgres, sayPostgresIsMissing } from './test/temporaryPostgres.ts';

// Each file has a database of its own, so files can share a worker's loaded modules.
const shared = {
  root: import.meta.dirname,
  isolate: false,
  testTimeout: 120_000,
  hookTimeout: 120_000,
};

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
