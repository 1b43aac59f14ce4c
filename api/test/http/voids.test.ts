import { randomUUID } from 'node:crypto';
import type { TransactionReply } from '@giftcards/rules';
import { describe, expect, test } from 'vitest';
import { ok, type Tablet } from '../support/tablet';
import { MINUTE, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const detail = (till: Tablet, { id }: { id: string }) =>
  ok(till.get<TransactionReply>(`/transactions/${id}`));

test('a void reverses the original and marks it', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(0), 1000));
  const load = await ok(till.load(card(0), 2500));
  expect((await detail(till, load)).voidRefusal).toBeNull();
  const reversal = await ok(till.void(load, { reason: '  Wrong amount ' }));
  expect(reversal).toMatchObject({
    type: 'void',
    amount: 2500,
    balanceAfter: 1000,
    voidsTxnId: load.id,
    voidsType: 'load',
    reason: 'Wrong amount',
    fromEarlierShift: false,
  });
  expect(await detail(till, load)).toMatchObject({
    voidedBy: reversal.id,
    voidRefusal: { code: 'already_voided' },
  });
  expect((await till.void(load)).code).toBe('already_voided');
  expect((await till.void(reversal)).code).toBe('void_not_allowed');
});

test('an unknown transaction is not found', async () => {
  const till = await world.onShift();
  for (const id of [randomUUID(), 'nope']) expect((await till.void({ id })).code).toBe('not_found');
});

test("the window runs on the server's clock, and binds managers too", async () => {
  const till = await world.onShift('manager1');
  const [first, second] = [await ok(till.sell(card(0), 500)), await ok(till.sell(card(1), 500))];
  world.server.advanceClock(29 * MINUTE);
  await ok(till.void(first));
  world.server.advanceClock(MINUTE + 1);
  expect((await till.void(second)).code).toBe('void_window_passed');
});

test('a window of 0 turns voids off', async () => {
  await world.change(({ merchant }) => (merchant.voidWindowMinutes = 0));
  const till = await world.onShift();
  expect((await till.void(await ok(till.sell(card(0), 500)))).code).toBe('void_window_passed');
});

describe('later activity', () => {
  test('blocks the void of a sale until it is voided; then the card can be sold again', async () => {
    const till = await world.onShift();
    const sale = await ok(till.sell(card(0), 2500));
    const visit = await ok(till.visit(card(0), 50));
    const refused = await till.void(sale);
    expect(refused.code).toBe('void_blocked_by_later_activity');
    expect((await detail(till, sale)).voidRefusal).toEqual(refused.body);
    await ok(till.void(visit));
    await ok(till.void(sale));
    expect(await till.card(card(0))).toMatchObject({ state: 'inactive', activatedAt: null });
    await ok(till.void(await ok(till.sell(card(0), 700))));
  });

  test('blocks the void of a load or a visit only when it would go below zero', async () => {
    const till = await world.onShift();
    await ok(till.sell(card(0), 1000));
    const load = await ok(till.load(card(0), 2000));
    const visit = await ok(till.visit(card(0), 5000));
    await ok(till.reward(card(0), (await till.program()).rewards[0]!.id));
    await ok(till.redeem(card(0), 1000));
    const lastCent = await ok(till.redeem(card(0), 1));
    expect((await till.void(visit)).code).toBe('void_blocked_by_later_activity');
    expect((await till.void(load)).code).toBe('void_blocked_by_later_activity');
    await ok(till.void(lastCent));
    expect((await ok(till.void(load))).balanceAfter).toBe(0);
  });

  test('never stops a redeem from being given back, even above the maximum', async () => {
    const till = await world.onShift();
    await ok(till.sell(card(0), 50_000));
    const redeem = await ok(till.redeem(card(0), 1000));
    await ok(till.load(card(0), 50_000));
    await ok(till.load(card(0), 1000));
    expect((await ok(till.void(redeem))).balanceAfter).toBe(101_000);
  });
});

describe('across shifts', () => {
  test("a clerk voids a colleague's entry on this shift, and none on another", async () => {
    const till = await world.onShift();
    const sale = await ok(till.sell(card(0), 500));
    expect((await (await world.onShift('clerk2')).void(sale)).code).toBe('void_not_allowed');
    const colleague = await world.handOver(till, 'clerk2');
    expect((await ok(colleague.void(sale))).userName).toBe('Second Clerk');
  });

  test('a manager needs an open shift at the same store', async () => {
    const sale = await ok((await world.onShift()).sell(card(0), 500));
    const manager = await world.signedIn('manager1');
    expect((await detail(manager, sale)).voidRefusal?.code).toBe('no_open_shift');
    expect((await manager.void(sale, { shiftId: sale.shiftId })).code).toBe('no_open_shift');
    await ok(manager.open('harbor'));
    expect((await manager.void(sale)).code).toBe('void_not_allowed');
  });

  test("the reversal goes on the original's shift while that is open", async () => {
    const [till, manager] = [await world.onShift(), await world.onShift('manager1', 'downtown')];
    const reversal = await ok(manager.void(await ok(till.sell(card(0), 500))));
    expect(reversal).toMatchObject({ shiftId: till.shiftId, deviceId: manager.deviceId });
    expect((await till.shift()).totals).toMatchObject({ netSales: 0, void: { count: 1 } });
    expect((await manager.shift()).totals.void.count).toBe(0);
  });

  test("after a close it goes on the voider's, and the closed report stays", async () => {
    const [till, manager] = [await world.onShift(), await world.onShift('manager1', 'downtown')];
    const sale = await ok(till.sell(card(0), 500));
    const report = await ok(manager.close(till.shiftId, { posGiftSales: 500 }));
    const reversal = await ok(manager.void(sale));
    expect(reversal).toMatchObject({ shiftId: manager.shiftId, fromEarlierShift: true });
    expect(await manager.shift(till.shiftId)).toEqual(report);
    expect(await ok(manager.close(manager.shiftId, { posGiftSales: -500 }))).toMatchObject({
      variance: 0,
      totals: { netSales: -500 },
    });
  });
});
