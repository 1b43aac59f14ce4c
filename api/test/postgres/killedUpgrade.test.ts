import { readFileSync } from 'node:fs';
import { sql } from 'kysely';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { connectPostgres } from '../../src/database/connection';
import { migrate } from '../../src/database/migrate';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { createDatabaseOn } from '../temporaryPostgres';

const BACKUP = new URL('../fixtures/release-1.0.0/backup.sql', import.meta.url);

test('an upgrade that is killed at its last step leaves the old data, and can be run again', async () => {
  const database = connectPostgres(await createDatabaseOn(inject('clusterUrl')!));
  onTestFinished(() => database.destroy());
  await sql.raw(readFileSync(BACKUP, 'utf8')).execute(database);
  const oldData = async () =>
    (
      await sql`select (select json_agg(t order by seq) from transactions t) as ledger,
      (select json_agg(s order by seq) from shifts s) as shifts,
      (select count(*) from first_results) as results,
      (select count(*) from kysely_migration) as migrations`.execute(database)
    ).rows;
  const before = await oldData();

  await database.transaction().execute(async (holder) => {
    // The upgrade stops at this row, when it has rewritten the ledger and comes to note that.
    await sql`savepoint rival; insert into kysely_migration values ('0005-entries', '')`.execute(
      holder,
    );
    const upgrade = expect(migrate(database)).rejects.toThrow(/connection/);
    const kill = sql`select pg_terminate_backend(pid) from pg_stat_activity
      where datname = current_database() and wait_event_type = 'Lock'`;
    await vi.waitFor(
      async () => expect((await kill.execute(database)).rows).toHaveLength(1),
      20_000,
    );
    await upgrade;
    await sql`rollback to rival`.execute(holder);
  });
  expect(await oldData()).toEqual(before);

  expect(await migrate(database)).toContain('0005-entries');
  expect((await verifyLedger({ database, onProgress: () => {} })).differences).toEqual([]);
});
