// PINs, approvals and limits under a rush, through two real server processes on one PostgreSQL.
import { randomUUID } from 'node:crypto';
import { afterAll, afterEach, beforeAll, expect, inject, test } from 'vitest';
import { connectPostgres, type Database } from '../../src/database/connection';
import { applyProgram } from '../../src/operator/provisioning/applyProgram';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { PIN, uniqueMerchant } from '../support/merchants';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { countCodes, times } from '../support/world';
import { createDatabaseOn } from '../temporaryPostgres';

const approval = { userCode: 'manager1', pin: PIN };
let database: Database;
let servers: ServerProcess[];

beforeAll(async () => {
  const url = await createDatabaseOn(inject('clusterUrl')!);
  servers = await Promise.all(times(2, () => startServerProcess({ location: { url } })));
  database = connectPostgres(url);
});
afterEach(async () => {
  expect((await verifyLedger({ database, onProgress: () => {} })).differences).toEqual([]);
});
afterAll(() => Promise.all([...servers.map((server) => server.stop()), database.destroy()]));

/** One clerk on four tablets, two to a server, and a manager with a PIN. */
async function setScene(terms: Parameters<typeof uniqueMerchant>[0] = {}) {
  const merchant = uniqueMerchant(terms);
  await applyProgram(database, merchant.program);
  const onShift = (userCode: string, n: number) =>
    tabletOnShift(servers[n % 2]!.url, merchant.login(userCode));
  const tills = await Promise.all(times(4, (n) => onShift('clerk1', n)));
  const manager = await onShift('manager1', 0);
  await ok(manager.setPin(PIN));
  const rush = <Value>(count: number, act: (till: Tablet, n: number) => Promise<Value>) =>
    Promise.all(times(count, (n) => act(tills[n % 4]!, n)));
  return { card: merchant.card, tills, manager, rush };
}

test('a rush of sales and batches stops exactly at the daily limit', async () => {
  const { card, tills, rush } = await setScene({ clerkDailyLimit: 5000 });
  for (let round = 0; round < 8; round++) {
    const answers = await rush<{ code: string }>(12, (till, n) => {
      const numbers = times(2, (nth) => card(round * 24 + n * 2 + nth));
      return n % 3 === 0 ? till.batch(numbers, 500) : till.sell(numbers[0]!, 1000);
    });
    expect(countCodes(answers)).toEqual({ ok: 5, approval_required: 7 });
    for (const till of tills) {
      const standing = (await till.history(undefined, '&type=sell')).filter((row) => !row.voidedBy);
      for (const sale of standing) await ok(till.void(sale));
    }
  }
});

test('a rush of lookups reads exactly the limit, and copies of one count once', async () => {
  const { card, rush } = await setScene({ lookupLimit: 20 });
  const same = await rush(30, (till) => till.get(`/cards/${card(0)}`));
  expect(countCodes(same)).toEqual({ ok: 30 });
  const different = await rush(60, (till, n) => till.get(`/cards/${card(n + 1)}`));
  expect(countCodes(different)).toEqual({ ok: 19, too_many_attempts: 41 });
});

test('of twenty parallel guesses at a PIN, five are judged', async () => {
  const { card, tills, rush } = await setScene();
  const guesses = await rush(20, (till, n) =>
    till.sell(card(n), 500, { approval: { ...approval, pin: String(905_100 + n) } }),
  );
  expect(countCodes(guesses)).toEqual({ approval_refused: 20 });
  const told = guesses.flatMap(({ message }) => /(\d) tr\w+ left/.exec(message!)?.[1] ?? []);
  expect(told.sort()).toEqual(['1', '2', '3', '4']);
  expect((await tills[0]!.sell(card(0), 500, { approval })).message).toMatch('turned off');
});

test('copies of an approved write, on both servers, are booked and recorded once', async () => {
  const { card, tills, manager } = await setScene();
  const sale = await ok(manager.sell(card(0), 500));
  const { token, shiftId, identity } = tills[0]!;
  const clientRef = randomUUID();
  const copies = await Promise.all(
    times(8, (n) => {
      const twin = Object.assign(new Tablet(servers[n % 2]!.url), { token, shiftId });
      return ok(twin.void(sale, { clientRef, approval }));
    }),
  );
  expect(new Set(copies.map(({ id }) => id)).size).toBe(1);
  const approvals = database
    .selectFrom('events')
    .select('seq')
    .where((where) => where.and({ merchant_id: identity.merchant.id, kind: 'approved' }));
  expect(await approvals.execute()).toHaveLength(1);
});

test('tablets that start at once get different names, and a lock or sign-out binds both servers', async () => {
  const { tills, manager } = await setScene();
  const names = tills.map((till) => till.identity.tablet!.name);
  expect(names.sort()).toEqual(['Till 1', 'Till 2', 'Till 3', 'Till 4']);
  const { token, identity } = tills[0]!;
  const twin = Object.assign(new Tablet(servers[1]!.url), { token });
  await ok(tills[0]!.lock());
  expect((await twin.get('/stores')).code).toBe('session_locked');
  await ok(manager.post(`/tablets/${identity.tablet!.id}/sign-out`));
  expect((await twin.get('/stores')).code).toBe('session_ended');
});
