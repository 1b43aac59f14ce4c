import { execFileSync } from 'node:child_process';
import { readdirSync, realpathSync, statSync } from 'node:fs';
import { dirname, join } from 'node:path';
import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { openDatabase, type DatabaseLocation } from '../../src/operator/openDatabase';
import { useCommandLine } from '../commands/commandLine';
import { uniqueMerchant } from '../support/merchants';
import { ok, tabletOnShift } from '../support/tablet';
import { startTemporaryPostgres } from '../temporaryPostgres';

const AWKWARD = String.raw`O'Neil \N \. "é🎁" $$ :x; --`;
const { cwd, run, save, startServer } = useCommandLine();

async function everyRowAndKey(location: DatabaseLocation) {
  const { database, close } = await openDatabase(location, () => {});
  const keys = sql`select conname from pg_constraint where contype = 'f' order by 1`;
  const all: Record<string, string[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database);
    all[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  return { ...all, keys: (await keys.execute(database).finally(close)).rows };
}

test('a backup taken while serving restores into PostgreSQL, where the shift goes on', async () => {
  const { program, card, login } = uniqueMerchant({ name: AWKWARD, pointsPerDollar: 1.25 });
  program.cardRanges[0]!.count = 4500;
  const embedded = await startServer(['serve']);
  await run(['apply', save(program)]);
  const tablet = await tabletOnShift(embedded.url, login('manager1'));
  const firstSale = { clientRef: crypto.randomUUID() };
  const sale = await ok(tablet.sell(card(0), 2500, firstSale));
  await ok(tablet.void(await ok(tablet.redeem(card(0), 700)), { reason: AWKWARD }));
  await ok(
    tablet.visit(card(0), 4270, {
      items: [{ productId: (await tablet.program()).products[0]!.id, qty: 2 }],
    }),
  );
  await ok(tablet.batch([card(0), card(1)], 1000));
  await tablet.redeem(card(1), 9999);

  expect((await run(['backup', 'night.sql'])).status).toBe(0);
  expect(await run(['backup', 'night.sql'])).toMatchObject({
    status: 1,
    err: expect.stringContaining('never replaces'),
  });
  expect(await run(['backup', 'absent/night.sql'])).toMatchObject({
    status: 1,
    err: expect.stringMatching(/^There is no folder .*absent\.\n$/),
  });
  expect(statSync(join(cwd, 'night.sql')).mode & 0o077).toBe(0);
  expect(readdirSync(cwd).filter((name) => name.startsWith('night'))).toHaveLength(1);
  const verified = (await run(['verify'])).out;
  await embedded.stop();

  const cluster = await startTemporaryPostgres();
  onTestFinished(cluster.close);
  const env = { DATABASE_URL: cluster.url };
  const psql = join(dirname(realpathSync(cluster.program('initdb'))), 'psql');
  const restore = () =>
    execFileSync(psql, [cluster.url, '-X', '-v', 'ON_ERROR_STOP=1', '-qf', 'night.sql'], {
      cwd,
      stdio: 'pipe',
    });
  restore();
  expect(restore).toThrow('already exists');
  expect(await run(['verify'], env)).toMatchObject({ status: 0, out: verified });
  expect(await everyRowAndKey({ url: cluster.url })).toEqual(
    await everyRowAndKey({ folder: join(cwd, 'giftcards-data') }),
  );
  expect((await run(['backup', 'other.sql'], env)).err).toContain('pg_dump');

  tablet.url = (await startServer(['serve'], env)).url;
  expect((await ok(tablet.sell(card(0), 2500, firstSale))).id).toBe(sale.id);
  const redeem = await ok(tablet.redeem(card(0), 100));
  expect((await tablet.history())[0]).toMatchObject({ id: redeem.id, balanceAfter: 2400 });
  expect((await run(['verify'], env)).status).toBe(0);
}, 180_000);
