import { randomUUID } from 'node:crypto';
import type { BatchReply, TransactionReply } from '@giftcards/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { MINUTE, times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const FOLDED = '&batches=folded';

test('a void and its original name each other', async () => {
  const till = await world.onShift();
  const sale = await ok(till.sell(card(0), 1000));
  world.server.advanceClock(MINUTE);
  const manager = await world.handOver(till, 'manager1');
  const undoing = await ok(manager.void(sale, { reason: 'Wrong card' }));
  expect(undoing).toMatchObject({ voidsReference: sale.reference, otherShift: null, voided: null });
  const { reference, createdAt } = undoing;
  expect((await ok(manager.get<TransactionReply>(`/transactions/${sale.id}`))).voided).toEqual({
    reference,
    userName: 'Demo Manager',
    approvedByName: null,
    reason: 'Wrong card',
    createdAt,
  });
  expect((await manager.settle(sale.clientRef)).body.body).toEqual(sale);
});

test("a void on another tablet's shift names that shift, until the shift is closed", async () => {
  const till = await world.onShift();
  const { userName, openedAt, tabletName } = await till.shift();
  const [sale, late] = [await ok(till.sell(card(0), 1000)), await ok(till.sell(card(1), 1000))];
  const batch = await ok(till.batch([card(2)], 1000));
  const manager = await world.onShift('manager1', 'downtown');
  const undoing = await ok(manager.void(sale));
  expect(undoing.otherShift).toEqual({ userName, openedAt, tabletName });
  expect((await till.history())[0]).toEqual(undoing);
  expect((await ok(manager.voidBatch(batch))).otherShift).toEqual({
    userName,
    openedAt,
    tabletName,
  });
  await ok(manager.close(till.shiftId));
  expect(await ok(manager.void(late))).toMatchObject({ otherShift: null, fromEarlierShift: true });
});

test("a card's loyalty activity has rewards and voids, each with its store's name", async () => {
  const [downtown, harbor] = [await world.onShift(), await world.onShift('manager1', 'harbor')];
  await ok(downtown.sell(card(0), 1000));
  await ok(harbor.visit(card(0), 6000));
  await ok(
    downtown.void(await ok(downtown.reward(card(0), (await downtown.program()).rewards[0]!.id))),
  );
  await ok(downtown.void(await ok(downtown.load(card(0), 1000))));
  const { recentLoyalty, recentVisits } = await downtown.card(card(0));
  expect(recentLoyalty).toMatchObject([
    { voidsType: 'rewardRedeem', storeName: 'Downtown' },
    { type: 'rewardRedeem', storeName: 'Downtown' },
    { type: 'visit', amount: 6000, storeName: 'Harbor' },
  ]);
  expect(recentVisits).toMatchObject([{ type: 'visit' }]);
});

test('a withdrawn product is not offered, and earlier visits keep it', async () => {
  const till = await world.onShift();
  const items = [{ productId: (await till.program()).products[0]!.id, qty: 1 }];
  const visit = await ok(till.visit(card(0, 'loyalty'), 500, { items }));
  await world.change(({ products }) => Object.assign(products[0]!, { active: false }));
  expect((await till.program()).products).toEqual([]);
  expect(await till.history()).toEqual([visit]);
  await world.change(({ products }) => Object.assign(products[0]!, { active: true }));
  expect((await till.program()).products).toHaveLength(1);
});

test("folded, a batch is one row and so is its void, while one card's void stays itself", async () => {
  const till = await world.onShift('manager1', 'downtown');
  const sale = await ok(till.sell(card(900), 700));
  const batch = await ok(
    till.batch(
      times(120, (n) => card(n)),
      500,
    ),
  );
  const single = await ok(till.void((await till.card(card(0))).recent[0]!));
  const redeem = await ok(till.redeem(card(1), 100));
  await ok(till.voidBatch(batch));

  const rows = await till.history(till.shiftId, FOLDED);
  expect(rows.map(({ type, wholeBatch }) => [type, wholeBatch])).toEqual([
    ['void', { id: batch.id, cardCount: 118, total: 59_000, voidedCount: 0 }],
    ['redeem', undefined],
    ['void', undefined],
    ['sell', { id: batch.id, cardCount: 120, total: 60_000, voidedCount: 119 }],
    ['sell', undefined],
  ]);
  expect([rows[1], rows[2], rows[4]]).toEqual([redeem, single, sale]);
  expect(await till.history(till.shiftId, `${FOLDED}&type=sell`)).toEqual(rows.slice(3));
  expect(await till.history()).toHaveLength(241);
  expect((await till.get(`/batch-voids/${single.id}`)).code).toBe('not_found');
  expect((await till.get(`/batch-voids/${rows[3]!.id}`)).code).toBe('not_found');
});

test('folded pages neither repeat nor skip a batch', async () => {
  const till = await world.onShift();
  const ids = [];
  for (let n = 0; n < 53; n++)
    ids.unshift((await ok(till.batch([card(2 * n), card(2 * n + 1)], 500))).id);
  const rows = await till.history(till.shiftId, FOLDED);
  expect(rows.map((row) => row.wholeBatch?.id)).toEqual(ids);
});

test("a batch says what its void would take, and the void keeps each card's place", async () => {
  const till = await world.onShift('manager1', 'downtown');
  await ok(till.sell(card(0), 500));
  const batch = await ok(
    till.batch(
      times(6, (n) => card(n)),
      2000,
    ),
  );
  await ok(till.void((await till.card(card(1))).recent[0]!));
  await ok(till.redeem(card(2), 100));
  await world.server.freeze(card(3));
  const { voidable, sales } = await ok(till.get<BatchReply>(`/batches/${batch.id}`));
  expect(voidable).toEqual({ cardCount: 2, total: 4000 });
  expect(sales!.filter((sale) => sale.voided)).toMatchObject([{ position: 2 }]);

  await ok(till.close());
  await ok(till.open('downtown'));
  const undone = await ok(till.voidBatch(batch));
  expect(undone).toMatchObject({ ...voidable, fromEarlierShift: true });
  expect(undone.results.map(({ position }) => position)).toEqual([2, 3, 4, 5, 6]);
  for (const { id } of await till.history()) {
    expect(await ok(till.get(`/batch-voids/${id}`))).toEqual(undone);
  }
});

test("a batch's void that version 1.0.0 stored is repeated as it was, and read again in full", async () => {
  const till = await world.onShift('manager1', 'downtown');
  const batch = await ok(till.batch([card(5000), card(0)], 500));
  const clientRef = randomUUID();
  const undone = await ok(till.voidBatch(batch, { clientRef }));
  const stored = JSON.stringify(undone, (key, value) =>
    ['position', 'fromEarlierShift', 'otherShift'].includes(key) ? undefined : value,
  );
  await world.server.database.transaction().execute(async (database) => {
    await sql`set local session_replication_role = replica`.execute(database);
    await sql`update stored_results set body = ${stored} where client_ref = ${clientRef}`.execute(
      database,
    );
  });
  expect(await ok(till.voidBatch(batch, { clientRef }))).toEqual(JSON.parse(stored));
  expect(await ok(till.get(`/batch-voids/${(await till.history())[0]!.id}`))).toEqual(undone);
});
