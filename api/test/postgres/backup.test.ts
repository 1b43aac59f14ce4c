import { execFileSync } from 'node:child_process';
import { existsSync, readdirSync, readFileSync, statSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { beforeAll, describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { connectPostgres } from '../../src/database/connection';
import { connectInMemory } from '../support/inMemory';
import { migrate, MIGRATIONS } from '../../src/database/migrate';
import { readBackup, writeBackup } from '../../src/operator/backup/backupFile';
import { fillDatabase } from '../../src/operator/backup/fillDatabase';
import { applyProgram } from '../../src/operator/provisioning/applyProgram';
import { PATIENCE, useCommandLine } from '../commands/commandLine';
import { sampleProgram, uniqueMerchant } from '../support/merchants';
import { ok } from '../support/tablet';
import { AWKWARD, everyRow, tradeADay } from '../support/tradingDay';
import { createDatabaseOn, findPostgres } from '../temporaryPostgres';

const FIRST_RELEASE = join(import.meta.dirname, '../fixtures/release-1.0.0/backup.sql');
const { cwd, run, launch, save, startServer } = useCommandLine();
const emptyPostgres = async () => ({ DATABASE_URL: await createDatabaseOn(inject('clusterUrl')!) });

function psql(url: string, ...args: string[]) {
  const program = join(findPostgres()!, 'psql');
  const options = { cwd, stdio: 'pipe', encoding: 'utf8' } as const;
  return execFileSync(program, [url, '-XqAt', '-v', 'ON_ERROR_STOP=1', ...args], options);
}

describe('a backup taken beside a server', { timeout: 180_000 }, () => {
  const merchant = uniqueMerchant({ name: AWKWARD, pointsPerDollar: 1.25 });
  let day: Awaited<ReturnType<typeof tradeADay>>;
  let original: Awaited<ReturnType<typeof everyRow>>;
  let text: string;

  beforeAll(async () => {
    merchant.program.cardRanges[0]!.count = 4500;
    const server = await startServer(['serve']);
    await run(['apply', save(merchant.program)]);
    day = await tradeADay(server.url, merchant);
    expect((await run(['backup', 'night.sql'])).status).toBe(0);
    await server.stop();
    original = await everyRow({ folder: join(cwd, 'giftcards-data') });
    text = readFileSync(join(cwd, 'night.sql'), 'utf8');
  }, 180_000);

  test('is private, leaves nothing else behind, and replaces no file', async () => {
    expect(statSync(join(cwd, 'night.sql')).mode & 0o077).toBe(0);
    expect(readdirSync(cwd).filter((name) => name.startsWith('night'))).toHaveLength(1);
    expect(readdirSync(join(cwd, 'giftcards-data'))).toEqual(['database', 'lock', 'reading.lock']);
    expect((await run(['backup', 'night.sql'])).err).toContain('never replaces');
    expect((await run(['backup', 'absent/night.sql'])).err).toMatch(/^There is no folder .*absent/);
  });

  test('restores into PostgreSQL and from there into a folder, where the shift goes on', async () => {
    const env = await emptyPostgres();
    // As a service manager would have it: a server has already run on the empty database.
    const early = await startServer(['serve', '--data', 'none'], env);
    expect((await run(['restore', 'night.sql'], env)).err).toContain('Stop that first');
    await early.stop();
    expect(await run(['restore', 'night.sql'], env)).toMatchObject({
      status: 0,
      out: expect.stringMatching(/Everything agrees.*\nRestored night.sql into the PostgreSQL/),
    });
    expect((await run(['restore', 'night.sql'], env)).err).toContain('already holds a ledger');
    expect(await everyRow({ url: env.DATABASE_URL })).toEqual(original);

    await run(['backup', 'postgres.sql'], env);
    expect((await run(['restore', 'postgres.sql', '--data', 'new-disk'])).status).toBe(0);
    expect(await everyRow({ folder: join(cwd, 'new-disk') })).toEqual(original);

    const { tablet, sale, sellAgain } = day;
    tablet.url = (await startServer(['serve', '--data', 'new-disk'])).url;
    expect((await ok(sellAgain())).id).toBe(sale.id);
    const redeem = await ok(tablet.redeem(merchant.card(0), 100));
    expect((await tablet.history())[0]).toMatchObject({ id: redeem.id, balanceAfter: 2400 });
    expect((await run(['verify', '--data', 'new-disk'])).status).toBe(0);
    expect((await run(['restore', 'night.sql', '--data', 'new-disk'])).err).toContain('Stop it');
  });

  test('restores through psql too', async () => {
    const env = await emptyPostgres();
    psql(env.DATABASE_URL, '-f', 'night.sql');
    expect((await run(['verify'], env)).out).toContain('Everything agrees');
    expect(await everyRow({ url: env.DATABASE_URL })).toEqual(original);
  });

  test('is refused, before any database is made, when it is cut or changed', async () => {
    const whole = readFileSync(FIRST_RELEASE, 'utf8');
    const cuts = [text, whole].flatMap((content) =>
      [...content.matchAll(/;\n/g)].slice(0, -1).map(({ index }) => content.slice(0, index + 2)),
    );
    const changed = [text.replace("'2500'", "'2501'"), text + text, text.replaceAll('\n', '\r\n')];
    for (const content of [...cuts, ...changed, text.slice(0, -3), '', '{}']) {
      writeFileSync(join(cwd, 'bad.sql'), content);
      await expect(readBackup(join(cwd, 'bad.sql'))).rejects.toThrow(
        /cut short|changed|not a file/,
      );
    }
    writeFileSync(join(cwd, 'bad.sql'), whole.replace("('0003-sign-in'", "('9999-later'"));
    expect((await run(['restore', 'bad.sql', '--data', 'unmade'])).err).toContain('newer release');
    expect(existsSync(join(cwd, 'unmade'))).toBe(false);
  });

  test("is refused by a database with another program's table", async () => {
    const env = await emptyPostgres();
    psql(env.DATABASE_URL, '-c', 'create table products as select 1');
    expect((await run(['restore', 'night.sql'], env)).err).toContain('holds the table "products"');
    expect(psql(env.DATABASE_URL, '-c', '\\dt')).toMatch(/^public\|products\|.*\n$/);
  });
});

test('a backup of release 1.0.0 restores into both databases', { timeout: 120_000 }, async () => {
  const env = await emptyPostgres();
  expect((await run(['restore', FIRST_RELEASE], env)).out).toContain('Everything agrees');
  expect((await run(['restore', FIRST_RELEASE, '--data', 'first'])).status).toBe(0);
  const byHand = (await emptyPostgres()).DATABASE_URL;
  psql(byHand, '-f', FIRST_RELEASE);
  const expected = await everyRow({ url: byHand });
  expect(await everyRow({ url: env.DATABASE_URL })).toEqual(expected);
  expect(await everyRow({ folder: join(cwd, 'first') })).toEqual(expected);
});

test('a backup that does not verify leaves nothing, unless it is taken as it is', async () => {
  const env = await emptyPostgres();
  const robbed = 'update cards set balance = balance + 1 where balance > 0;\ncommit;\n';
  writeFileSync(
    join(cwd, 'off.sql'),
    readFileSync(FIRST_RELEASE, 'utf8').replace(/commit;\n$/, robbed),
  );
  expect(await run(['restore', 'off.sql'], env)).toMatchObject({
    status: 1,
    out: expect.stringContaining('balance in cents is'),
  });
  expect(psql(env.DATABASE_URL, '-c', "select from pg_tables where schemaname = 'public'")).toBe(
    '',
  );
  expect((await run(['restore', 'off.sql', '--accept-differences'], env)).status).toBe(0);
});

test('a later migration, with a new table and a new value of an enum, is backed up too', async () => {
  const later = `alter type card_kind add value 'voucher';
    create table notes (id int generated always as identity, kind card_kind, text text);
    insert into notes (text) values ('seeded')`;
  MIGRATIONS['9000-later'] = {
    up: async (database) => void (await sql.raw(later).execute(database)),
  };
  onTestFinished(() => void delete MIGRATIONS['9000-later']);
  const context = { database: await connectInMemory(), onProgress: () => {} };
  await migrate(context.database);
  await applyProgram(context.database, sampleProgram());
  const text = "it's;\ncommit;\n\r\u2028";
  await sql`insert into notes (kind, text) values ('voucher', ${text})`.execute(context.database);
  await writeBackup(context, join(cwd, 'later.sql'));
  await context.database.destroy();

  const [restored, byHand] = [await emptyPostgres(), await emptyPostgres()];
  psql(byHand.DATABASE_URL, '-f', 'later.sql');
  const database = connectPostgres(restored.DATABASE_URL);
  onTestFinished(() => database.destroy());
  await fillDatabase({ ...context, database }, await readBackup(join(cwd, 'later.sql')), () => {});
  await sql`insert into notes default values`.execute(database);
  expect((await sql`select * from notes order by id`.execute(database)).rows).toEqual([
    { id: 1, kind: null, text: 'seeded' },
    { id: 2, kind: 'voucher', text },
    { id: 3, kind: null, text: null },
  ]);
});

test('a backup that is interrupted or killed leaves nothing', { timeout: 120_000 }, async () => {
  const { program } = uniqueMerchant();
  program.cardRanges[0]!.count = 60_000;
  await startServer(['serve', '--data', 'large']);
  await run(['apply', save(program), '--data', 'large']);
  const traces = () =>
    [...readdirSync(cwd), ...readdirSync(join(cwd, 'large'))].filter((name) =>
      /^cut\.|^reading-/.test(name),
    );
  for (const signal of ['SIGINT', 'SIGKILL'] as const) {
    const backup = launch(['backup', 'cut.sql', '--data', 'large']);
    await vi.waitFor(() => expect(traces()).toHaveLength(2), PATIENCE);
    expect((await backup.stop(signal)).status).toBeNull();
    expect(traces()).toEqual([]);
  }
});
