import { sql } from 'kysely';
import { expect, inject, onTestFinished, test } from 'vitest';
import { connectPostgres } from '../../src/database/connection';
import { migrate } from '../../src/database/migrate';
import { createDatabaseOn } from '../temporaryPostgres';

test('a lookup planned while the ledger is empty uses its index', async () => {
  const url = await createDatabaseOn(inject('clusterUrl')!);
  const database = connectPostgres(url, { serving: true });
  onTestFinished(() => database.destroy());
  await migrate(database);
  await sql`analyze`.execute(database);
  const { rows } = await sql`
    explain select status from stored_results
    where merchant_id = ${crypto.randomUUID()} and client_ref = ${crypto.randomUUID()}
  `.execute(database);
  expect(JSON.stringify(rows)).toContain('one_result_per_client_ref');
});
