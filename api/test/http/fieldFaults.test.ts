// Kinds of fault reported of other tills, as far as the server decides them.
import { randomUUID } from 'node:crypto';
import type { SettleReply } from '@giftcards/rules';
import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { countCodes, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const WRITE = { method: 'POST', path: '/transactions' } as const;

async function tillWithCard(balance: number) {
  const till = await world.onShift();
  const sale = await ok(till.sell(card(0), balance));
  return { till, sale, balance: async () => (await till.card(card(0))).balance };
}

test('one balance spent twice', async () => {
  const { till, balance } = await tillWithCard(3000);
  const tills = [till, await world.onShift()];
  const answers = await Promise.all(tills.map((each) => each.redeem(card(0), 2200)));
  expect(countCodes(answers)).toEqual({ ok: 1, insufficient_balance: 1 });
  expect(await balance()).toBe(800);
});

test('split payment empties both cards', async () => {
  const { till } = await tillWithCard(1800);
  await ok(till.sell(card(1), 5000));
  expect((await ok(till.redeem(card(0), 1800, { amountDue: 4700 }))).balanceAfter).toBe(0);
  expect((await ok(till.redeem(card(1), 2900))).balanceAfter).toBe(2100);
});

test("a spent card's sale is refunded", async () => {
  const { till, sale } = await tillWithCard(4000);
  await ok(till.redeem(card(0), 1500));
  await ok(till.load(card(0), 3000));
  expect((await till.void(sale)).code).toBe('void_blocked_by_later_activity');
  expect(await till.card(card(0))).toMatchObject({ balance: 5500, state: 'active' });
});

test('double tap', async () => {
  const { till, balance } = await tillWithCard(1000);
  const ref = { clientRef: randomUUID() };
  await Promise.all([ok(till.load(card(0), 1500, ref)), ok(till.load(card(0), 1500, ref))]);
  expect(await till.history(till.shiftId, '&type=load')).toHaveLength(1);
  expect(await balance()).toBe(2500);
});

test('duplicate after reconnecting', async () => {
  const { till, balance } = await tillWithCard(5000);
  const clientRef = randomUUID();
  world.server.fault(WRITE, { kind: 'dropReply' });
  await expect(till.redeem(card(0), 1200, { clientRef })).rejects.toThrow('fetch failed');
  expect(await ok(till.settle(clientRef))).toMatchObject({ body: { balanceAfter: 3800 } });
  expect(await till.history(till.shiftId, '&type=redeem')).toHaveLength(1);
  expect(await balance()).toBe(3800);
});

test('credited despite an error', async () => {
  const { till, balance } = await tillWithCard(700);
  const ref = { clientRef: randomUUID() };
  world.server.fault(WRITE, { kind: 'answer', status: 500, body: {}, afterCommit: true });
  expect((await till.load(card(0), 2000, ref)).status).toBe(500);
  expect((await ok(till.load(card(0), 2000, ref))).balanceAfter).toBe(2700);
  expect(await balance()).toBe(2700);
});

test('a request that arrives after the tablet gave up', async () => {
  const { till, balance } = await tillWithCard(5000);
  const clientRef = randomUUID();
  const held = world.server.fault(WRITE, { kind: 'hold' });
  const late = till.redeem(card(0), 1200, { clientRef });
  await held.struck;
  expect(await ok(till.settle(clientRef))).toEqual({ outcome: 'cancelled' } satisfies SettleReply);
  await held.release();
  expect((await late).code).toBe('request_cancelled');
  expect(await balance()).toBe(5000);
});

test("reprint shows today's balance", async () => {
  const { till } = await tillWithCard(5000);
  const first = await ok(till.redeem(card(0), 1100));
  await ok(till.redeem(card(0), 900));
  expect(await ok(till.get(`/transactions/${first.id}`))).toMatchObject({ balanceAfter: 3900 });
});

test('wrong sign on a void receipt', async () => {
  const { till } = await tillWithCard(4500);
  const reversal = await ok(till.void(await ok(till.redeem(card(0), 1300))));
  expect(reversal).toMatchObject({ amount: 1300, balanceAfter: 4500 });
});

test('selling after close', async () => {
  const { till } = await tillWithCard(9000);
  await ok((await world.signedIn('manager1')).close(till.shiftId, { posGiftSales: 9000 }));
  expect((await till.sell(card(1), 2000)).code).toBe('no_open_shift');
  expect((await till.card(card(1))).state).toBe('inactive');
  expect((await till.shift()).totals.netSales).toBe(9000);
});

test('two shifts opened', async () => {
  const till = await world.signedIn('clerk1');
  const answers = await Promise.all([till.open(), till.open()]);
  expect(countCodes(answers)).toEqual({ ok: 1, shift_already_open: 1 });
});

test('evening booked to tomorrow', async () => {
  world.server.setClock('2027-03-10T03:30:00Z');
  const till = await world.onShift('manager2');
  expect((await till.shift()).openedAt).toMatch(/^2027-03-10T03:30:\d\d\.\d{3}Z$/);
  expect(till.identity.stores).toMatchObject([{ timezone: 'America/Los_Angeles' }]);
});

test('tendered amount counted', async () => {
  const { till } = await tillWithCard(1850);
  await ok(till.redeem(card(0), 1850, { amountDue: 3100 }));
  expect((await till.shift()).totals.netRedeems).toBe(1850);
  expect((await till.history())[0]).toMatchObject({ amount: 1850, amountDue: 3100 });
});

test('misread amount', async () => {
  const { till } = await tillWithCard(1999);
  for (const amount of [19.99, '7.000']) {
    expect((await till.redeem(card(0), 0, { amount })).message).toMatch(/^amount .* of cents/);
  }
});

test('points survive a void', async () => {
  const { till } = await tillWithCard(500);
  await ok(till.visit(card(0), 1000));
  const visit = await ok(till.visit(card(0), 6390));
  expect([visit.pointsAfter, (await ok(till.void(visit))).pointsAfter]).toEqual([73, 10]);
});

test('a price that changes under the clerk is asked again, whichever way it moves', async () => {
  const till = await world.onShift();
  const cardNumber = world.card(0, 'loyalty');
  const rewardId = (await till.program()).rewards[0]!.id;
  const take = (pointCost: number) =>
    till.book({ type: 'rewardRedeem', cardNumber, rewardId, pointCost });
  await ok(till.visit(cardNumber, 20_000));
  for (const cost of [20, 900, 120]) {
    await world.change(({ rewards }) => (rewards[0]!.pointCost = cost));
    expect(await take(50)).toMatchObject({
      code: 'figures_changed',
      message: `This reward now costs ${cost} points.`,
    });
  }
  expect(await ok(take(120))).toMatchObject({ pointsDelta: -120, pointsAfter: 80 });
});

test('a shift closes only on the nets that the manager saw', async () => {
  const till = await world.onShift();
  const manager = await world.signedIn('manager1');
  const close = (netSales: number, netRedeems: number) =>
    manager.close(till.shiftId, {
      posGiftSales: netSales || null,
      posGiftRedeems: netRedeems || null,
      netSales,
      netRedeems,
    });
  await ok(till.sell(world.card(0), 5000));
  expect((await close(0, 0)).code).toBe('figures_changed');
  await ok(till.redeem(world.card(0), 700));
  expect((await close(5000, 0)).code).toBe('figures_changed');
  expect((await till.shift()).state).toBe('open');
  expect(await ok(close(5000, 700))).toMatchObject({ state: 'closed', variance: 0 });
});
