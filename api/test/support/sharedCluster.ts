import type { TestProject } from 'vitest/node';
import { startTemporaryPostgres } from '../temporaryPostgres';

declare module 'vitest' {
  interface ProvidedContext {
    /** Set only in the `postgres` project. */
    clusterUrl?: string;
  }
}

/** One cluster for the run, on which each test file makes a database of its own. */
export default async function setUp(project: TestProject) {
  const cluster = await startTemporaryPostgres({ fsync: 'off' });
  project.provide('clusterUrl', cluster.url);
  return cluster.close;
}
