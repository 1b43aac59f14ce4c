import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { connect, createServer, type AddressInfo, type Socket } from 'node:net';
import pg from 'pg';
import { expect, inject, onTestFinished, test, vi } from 'vitest';
import { connectPostgres } from '../../src/database/connection';
import { migrate } from '../../src/database/migrate';
import { startStandIn } from '../standIn';
import { ok, tabletOnShift } from '../support/tablet';
import { countCodes, times } from '../support/world';
import { createDatabaseOn, startTemporaryPostgres } from '../temporaryPostgres';

async function serveOn(url: string) {
  const database = connectPostgres(url, { serving: true });
  const server = await startStandIn({ database, program: null });
  onTestFinished(server.close);
  const merchant = await server.addMerchant();
  const till = await tabletOnShift(server.url, merchant.login('clerk1'));
  await ok(till.sell(merchant.card(0), 5000));
  return { till, merchant };
}

test('while PostgreSQL is down every request gets a 503, and then the server recovers', async () => {
  const cluster = await startTemporaryPostgres();
  onTestFinished(cluster.close);
  const { till, merchant } = await serveOn(cluster.url);
  const refs = times(40, () => ({ clientRef: randomUUID() }));
  const redeemAll = () => refs.map((ref) => till.redeem(merchant.card(0), 100, ref));

  const inFlight = redeemAll();
  await Promise.race(inFlight);
  await cluster.crash();
  for (const { status } of await Promise.all(inFlight)) expect([200, 503]).toContain(status);
  for (const answer of [
    await till.get('/health'),
    await till.signIn(merchant.login('clerk1')),
    await till.batch([merchant.card(1)], 500),
  ]) {
    expect([answer.status, answer.message]).toEqual([503, 'The server cannot reach its database.']);
  }

  await cluster.restart();
  await Promise.all(redeemAll().map(ok));
  expect((await till.card(merchant.card(0))).balance).toBe(1000);
});

async function administer(url: string, statement: string) {
  const client = new pg.Client(url);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/** A database whose owner is no superuser, and so is held to limits. */
async function ownedDatabase(roleOptions = '') {
  const adminUrl = await createDatabaseOn(inject('clusterUrl')!);
  const url = new URL(adminUrl);
  const name = (url.username = url.pathname.slice(1));
  await administer(
    adminUrl,
    `create role ${name} login password '${url.password}' ${roleOptions};
    alter database ${name} owner to ${name}`,
  );
  return { url: url.href, name, adminUrl };
}

test('requests queue when PostgreSQL has fewer connections to give than the pool wants', async () => {
  const { till, merchant } = await serveOn((await ownedDatabase('connection limit 2')).url);
  const answers = await Promise.all(
    times(40, (n) =>
      n % 2 ? till.get(`/cards/${merchant.card(n)}`) : till.batch([merchant.card(n)], 500),
    ),
  );
  expect(countCodes(answers)).toEqual({ ok: 40 });
});

test.each([
  ['has no room for a file', 'temp_file_limit = 0'],
  ['is read-only', 'default_transaction_read_only = on'],
])('/health fails while PostgreSQL %s', async (_, setting) => {
  const { url, name, adminUrl } = await ownedDatabase();
  const { till } = await serveOn(url);
  async function healthAfter(change: string) {
    await administer(adminUrl, `alter role ${name} ${change}`);
    await administer(
      adminUrl,
      `select pg_terminate_backend(pid, 9000) from pg_stat_activity where usename = '${name}'`,
    );
    await vi.waitFor(() => ok(till.get('/stores')), 9000);
    return (await till.get('/health')).status;
  }
  expect(await healthAfter(`set ${setting}`)).toBe(503);
  expect(await healthAfter('reset all')).toBe(200);
});

test('a database that goes silent gets a 503 too, and its connections are replaced', async () => {
  const url = new URL(await createDatabaseOn(inject('clusterUrl')!));
  const databasePort = Number(url.port);
  const pairs: [Socket, Socket][] = [];
  const relay = createServer((near) => {
    const far = connect(databasePort, '127.0.0.1');
    for (const socket of [near, far]) socket.on('error', () => {});
    near.pipe(far).pipe(near);
    pairs.push([near, far]);
  });
  await once(relay.listen(0, '127.0.0.1'), 'listening');
  onTestFinished(() => void relay.close());
  url.port = String((relay.address() as AddressInfo).port);
  const { till, merchant } = await serveOn(url.href);

  for (const [near, far] of pairs) near.unpipe(far).resume();
  const lost = await Promise.all(pairs.map(() => till.redeem(merchant.card(0), 100)));
  expect(new Set(lost.map((answer) => answer.status))).toEqual(new Set([503]));
  await vi.waitFor(() => ok(till.get('/health')), 30_000);
  expect((await till.card(merchant.card(0))).balance).toBe(5000);
});

test('servers that start together on an empty database migrate it once', async () => {
  const url = await createDatabaseOn(inject('clusterUrl')!);
  const handles = times(6, () => connectPostgres(url));
  const ran = await Promise.all(handles.map((each) => migrate(each)));
  await Promise.all(handles.map((handle) => handle.destroy()));
  expect(ran.filter((names) => names.length > 0)).toEqual([
    expect.arrayContaining(['0001-program']),
  ]);
});
