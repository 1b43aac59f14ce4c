import { setTimeout as sleep } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { useWorld } from './support/world';

const world = useWorld();
const WRITE = { method: 'POST', path: '/transactions' } as const;

test('a dropped request changes nothing, for as many calls as were asked', async () => {
  const till = await world.onShift();
  world.server.fault({ ...WRITE, times: 2 }, { kind: 'dropRequest' });
  await expect(till.sell(world.card(0), 500)).rejects.toThrow('fetch failed');
  await expect(till.sell(world.card(0), 500)).rejects.toThrow('fetch failed');
  expect((await till.sell(world.card(0), 500)).code).toBe('ok');
  const writes = world.server.requests.filter((seen) => seen.path === WRITE.path);
  expect(writes.map((seen) => seen.status)).toEqual([undefined, undefined, 200]);
});

test('a held request lands after its sender has hung up', async () => {
  const till = await world.onShift();
  const held = world.server.fault(WRITE, { kind: 'hold' });
  const hangUp = new AbortController();
  const sale = { type: 'sell', cardNumber: world.card(0), amount: 500, shiftId: till.shiftId };
  const sent = fetch(till.url + WRITE.path, {
    method: 'POST',
    headers: { authorization: `Bearer ${till.token}`, 'content-type': 'application/json' },
    body: JSON.stringify({ ...sale, clientRef: crypto.randomUUID() }),
    signal: hangUp.signal,
  });
  await held.struck;
  hangUp.abort();
  await expect(sent).rejects.toThrow('aborted');
  await sleep(50);
  expect((await till.card(world.card(0))).balance).toBe(0);
  await held.release();
  expect((await till.card(world.card(0))).balance).toBe(500);
});

test('a delayed reply comes after its commit', async () => {
  const till = await world.onShift();
  const delayed = world.server.fault(WRITE, { kind: 'delay', ms: 600_000, afterCommit: true });
  const sale = till.sell(world.card(0), 500);
  await delayed.struck;
  expect((await till.card(world.card(0))).balance).toBe(500);
  await delayed.release();
  expect((await sale).code).toBe('ok');
});

test("a proxy's page can answer in the API's place", async () => {
  world.server.fault({ path: /^\/heal/ }, { kind: 'answer', status: 502, body: '<h1>Down</h1>' });
  const response = await fetch(`${world.server.url}/health`);
  expect([response.status, await response.text()]).toEqual([502, '<h1>Down</h1>']);
});

test('it is unreachable until told otherwise', async () => {
  world.server.setReachable(false);
  await expect(fetch(`${world.server.url}/health`)).rejects.toThrow('fetch failed');
  world.server.setReachable(true);
  expect((await fetch(`${world.server.url}/health`)).status).toBe(200);
});
