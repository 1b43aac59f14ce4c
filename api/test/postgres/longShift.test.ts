import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

test('a long shift’s totals take in each later entry, and one that landed out of order', async () => {
  const till = await world.onShift('manager1');
  const { database } = world.server;
  const next = sql<{ seq: number }>`select nextval('entries_seq_seq') as seq`;
  const skipped = (await next.execute(database)).rows[0]!.seq;
  await ok(till.batch(times(300, card), 1000));
  expect((await till.shift()).totals.netSales).toBe(300_000);

  await ok(till.load(card(0), 700));
  const longer = await till.shift();
  expect(longer.totals.netSales).toBe(300_700);
  expect(longer.byUser).toMatchObject([{ sales: { count: 301, amount: 300_700 } }]);

  await sql`select setval('entries_seq_seq', ${skipped}, false)`.execute(database);
  await ok(till.load(card(1), 900));
  expect((await till.shift()).totals.netSales).toBe(301_600);
  expect((await till.shift()).totals.netSales).toBe(301_600);
});
