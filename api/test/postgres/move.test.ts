import { cpSync, existsSync } from 'node:fs';
import { join } from 'node:path';
import pg from 'pg';
import { beforeAll, describe, expect, inject, onTestFinished, test, vi } from 'vitest';
import { PATIENCE, useCommandLine } from '../commands/commandLine';
import { uniqueMerchant } from '../support/merchants';
import { ok } from '../support/tablet';
import { everyRow, tradeADay } from '../support/tradingDay';
import { createDatabaseOn } from '../temporaryPostgres';

const { cwd, run, launch, save, startServer } = useCommandLine();
const merchant = uniqueMerchant();
const card = merchant.card(0);
let day: Awaited<ReturnType<typeof tradeADay>>;

beforeAll(async () => {
  const server = await startServer(['serve', '--data', 'original']);
  await run(['apply', save(merchant.program), '--data', 'original']);
  day = await tradeADay(server.url, merchant);
  await server.stop();
  await run(['backup', 'original.sql', '--data', 'original']);
}, 180_000);

/** The settings of a shell with a copy of the folder, without and with an empty PostgreSQL. */
async function newSite() {
  const folder = join(cwd, crypto.randomUUID());
  cpSync(join(cwd, 'original'), folder, { recursive: true });
  const url = await createDatabaseOn(inject('clusterUrl')!);
  const forgetful = { GIFTCARDS_DATA: folder };
  return { folder, url, forgetful, env: { ...forgetful, DATABASE_URL: url } };
}

async function expectRefused(env: Record<string, string>, saying: string) {
  for (const args of [
    ['freeze', card],
    ['serve', '--port', '0'],
    ['apply', 'program.json'],
  ]) {
    expect(await run(args, env)).toMatchObject({ status: 1, err: expect.stringContaining(saying) });
  }
}

async function connectTo(url: string) {
  const client = new pg.Client(url);
  await client.connect();
  onTestFinished(() => client.end());
  return client;
}

describe('giftcards move', { timeout: 180_000 }, () => {
  test('takes everything, and the folder then says where it went', async () => {
    const { folder, url, forgetful, env } = await newSite();
    expect((await run(['move'], forgetful)).err).toContain('Set DATABASE_URL');
    const embedded = await startServer(['serve'], forgetful);
    expect((await run(['move'], env)).err).toContain('Stop it first');
    await embedded.stop();

    const rows = await everyRow({ folder });
    const moved = await run(['move'], env);
    expect(moved).toMatchObject({ status: 0, out: expect.stringContaining('Everything agrees') });
    expect(await everyRow({ url })).toEqual(rows);
    const { pathname, host, password } = new URL(url);
    const where = `has moved to the PostgreSQL database "${pathname.slice(1)}" at ${host}.`;
    await expectRefused(forgetful, where);
    expect((await run(['move'], env)).err).toContain(where);
    expect(JSON.stringify(moved)).not.toContain(password);

    day.tablet.url = (await startServer(['serve'], env)).url;
    expect((await ok(day.sellAgain())).id).toBe(day.sale.id);
    expect((await ok(day.tablet.redeem(card, 2500))).balanceAfter).toBe(0);
  });

  test('refused by a database in use, leaves the folder trading', async () => {
    const { forgetful, env } = await newSite();
    await run(['restore', 'original.sql'], env);
    expect((await run(['move'], env)).err).toContain('already holds a ledger');
    expect((await run(['freeze', card], forgetful)).status).toBe(0);
  });

  test.each(['rolls back', 'lands'])(
    'killed in a commit that %s, leaves no two copies, and finishes when run again',
    async (fate) => {
      const { folder, url, forgetful, env } = await newSite();
      const rows = await everyRow({ folder });
      // A deferred trigger on a table of the test's own makes the commit wait for the test.
      const holder = await connectTo(url);
      await holder.query(`
        create schema test;
        create table test.commits ();
        create function test.hold() returns trigger language plpgsql as
          $$ begin perform pg_advisory_xact_lock(7); return null; end $$;
        create constraint trigger hold after insert on test.commits initially deferred
          for each row execute function test.hold();
        create function test.note() returns event_trigger language plpgsql as
          $$ begin insert into test.commits select where current_query() ~ '^alter.*enable trigger'; end $$;
        create event trigger note on ddl_command_end when tag in ('ALTER TABLE')
          execute function test.note();
        select pg_advisory_lock(7)`);
      const mover =
        "pg_stat_activity where datname = current_database() and application_name = 'giftcards'";
      const count = async (where = '') =>
        (await holder.query(`select from ${mover} ${where}`)).rowCount;

      const move = launch(['move'], env);
      await vi.waitFor(
        async () => expect(await count("and wait_event = 'advisory'")).toBe(1),
        PATIENCE,
      );
      await move.stop('SIGKILL');
      if (fate === 'rolls back')
        await holder.query(`select pg_terminate_backend(pid, 9000) from ${mover}`);
      await holder.query('select pg_advisory_unlock(7)');
      await vi.waitFor(async () => expect(await count()).toBe(0), PATIENCE);
      await holder.query('drop schema test cascade');

      await expectRefused(forgetful, 'run giftcards move again');
      expect((await run(['verify'], env)).status).toBe(fate === 'lands' ? 0 : 1);
      const elsewhere = { ...env, DATABASE_URL: await createDatabaseOn(url) };
      expect((await run(['move'], elsewhere)).err).toContain('was being moved to');
      expect((await run(['move'], env)).status).toBe(0);
      expect(await everyRow({ url })).toEqual(rows);
      expect((await run(['verify'], forgetful)).err).toContain('has moved to');
    },
  );
});

describe('a server on PostgreSQL, with a data folder beside it', { timeout: 180_000 }, () => {
  test('retires the folder that its ledger was restored from, once no server uses that', async () => {
    const { forgetful, env } = await newSite();
    await run(['restore', 'original.sql'], env);
    const embedded = await startServer(['serve'], forgetful);
    await expect(startServer(['serve'], env)).rejects.toThrow('Stop the server that is using it');
    await embedded.stop();
    expect((await startServer(['serve'], env)).seen.err).toContain('It is now retired');
    await expectRefused(forgetful, 'has moved to');
  });

  test('does not start on a copy that the folder has outgrown', async () => {
    const { forgetful, env } = await newSite();
    await run(['restore', 'original.sql'], env);
    const embedded = await startServer(['serve'], forgetful);
    day.tablet.url = embedded.url;
    await ok(day.tablet.redeem(card, 2500));
    await embedded.stop();
    await expect(startServer(['serve'], env)).rejects.toThrow('later sales than PostgreSQL');
    expect((await run(['freeze', card], forgetful)).status).toBe(0);
  });

  test('leaves another ledger alone', async () => {
    const { folder, env } = await newSite();
    await run(['apply', save(uniqueMerchant().program, 'other.json')], env);
    expect((await startServer(['serve'], env)).seen.err).not.toContain(folder);
    expect(existsSync(join(folder, 'database'))).toBe(true);
  });
});

test('freeze says that it waits for a locked card, and gives up in words', async () => {
  const { url, env } = await newSite();
  await run(['restore', 'original.sql'], env);
  const holder = await connectTo(url);
  await holder.query(`begin; select from cards where number = '${card}' for update`);

  expect(await run(['freeze', card], env)).toMatchObject({
    status: 1,
    err: expect.stringMatching(
      /^Waiting for the card.*\nAnother connection .* Nothing was changed/,
    ),
  });
});
