import { randomUUID } from 'node:crypto';
import type { ShiftPageReply, TransactionPageReply } from '@giftcards/rules';
import { describe, expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { HOUR, times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

describe('a shift belongs to the tablet', () => {
  test('the next person of the store continues it, under their own name', async () => {
    const till = await world.onShift();
    const next = await world.handOver(till, 'clerk2');
    expect(await ok(next.get('/shifts/current'))).toMatchObject({
      shift: { id: till.shiftId, userName: 'Demo Clerk', state: 'open' },
    });
    expect((await ok(next.sell(card(0), 500))).userName).toBe('Second Clerk');
    expect((await next.open()).message).toBe('Till 1 already has a shift open at Downtown.');
  });

  test('someone of another store is told where it is open', async () => {
    const visitor = await world.handOver(await world.onShift(), 'manager2');
    for (const answer of [await visitor.get('/shifts/current'), await visitor.sell(card(0), 500)]) {
      expect(answer.code).toBe('forbidden');
      expect(answer.message).toContain('Downtown');
    }
    expect((await visitor.open('harbor')).code).toBe('shift_already_open');
  });

  test('no other tablet can book on it', async () => {
    const [till, other] = [await world.onShift(), await world.onShift()];
    const idle = await world.signedIn('clerk1');
    expect(await ok(idle.get('/shifts/current'))).toEqual({ shift: null });
    for (const shiftId of [till.shiftId, randomUUID(), 'nope']) {
      expect((await other.sell(card(0), 500, { shiftId })).code).toBe('no_open_shift');
      expect((await idle.batch([card(0)], 500, { shiftId })).code).toBe('no_open_shift');
    }
  });

  test('a device ID counts within its merchant', async () => {
    const till = await world.onShift();
    await ok(till.signIn((await world.server.addMerchant()).login('clerk1')));
    expect(await ok(till.get('/shifts/current'))).toEqual({ shift: null });
    await ok(till.open());
  });

  test('it outlives a sign-out and an expired session', async () => {
    const till = await world.onShift();
    await ok(till.post('/auth/sign-out'));
    world.server.advanceClock(30 * HOUR);
    await ok((await world.handOver(till, 'clerk1')).sell(card(0), 500));
  });
});

test('totals count each type as booked, the voids, and the nets', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(0), 2500));
  await ok(till.batch([card(1), card(2)], 1000));
  await ok(till.void(await ok(till.load(card(0), 1500))));
  await ok(till.redeem(card(0), 700));
  await ok(till.void(await ok(till.redeem(card(1), 200))));
  await ok(till.visit(card(0), 6000));
  await ok(till.reward(card(0), (await till.program()).rewards[0]!.id));
  const none = { count: 0, amount: 0 };
  const unused = { refund: none, cashOut: none, replace: none };
  expect((await till.shift()).totals).toEqual({
    ...unused,
    sell: { count: 3, amount: 4500 },
    load: { count: 1, amount: 1500 },
    redeem: { count: 2, amount: 900 },
    visit: { count: 1, amount: 6000 },
    rewardRedeem: { count: 1, amount: 0 },
    void: {
      ...unused,
      count: 2,
      sell: none,
      load: { count: 1, amount: 1500 },
      redeem: { count: 1, amount: 200 },
      visit: none,
      rewardRedeem: none,
    },
    netSales: 4500,
    netRedeems: 700,
    liabilityChange: 3800,
  });
});

describe('closing', () => {
  test('asks for a POS figure only where the net is not 0, and happens once', async () => {
    const till = await world.onShift();
    await ok(till.sell(card(0), 10_000));
    const manager = await world.signedIn('manager1');
    expect((await manager.close(till.shiftId, {})).code).toBe('pos_total_required');
    const figures = { posGiftSales: 9500, posGiftRedeems: null };
    expect(await ok(manager.close(till.shiftId, figures))).toMatchObject({
      state: 'closed',
      posGiftRedeems: 0,
      variance: -500,
      closedByName: 'Demo Manager',
    });
    expect((await manager.close(till.shiftId)).code).toBe('shift_closed');
    expect(await ok(till.get('/shifts/current'))).toEqual({ shift: null });
    await ok(till.open());
  });

  test('is the only write left at an inactive store', async () => {
    const till = await world.onShift('manager1', 'downtown');
    const sale = await ok(till.sell(card(0), 500));
    await world.change(({ stores }) => (stores[0]!.active = false));
    const other = await world.signedIn('manager1');
    expect(other.identity.stores).toMatchObject([{ active: false }, { active: true }]);
    for (const answer of [
      await till.load(card(0), 500),
      await till.void(sale),
      await till.batch([card(1)], 500),
      await other.open('downtown'),
    ]) {
      expect([answer.status, answer.message]).toEqual([
        403,
        'Downtown is not active. Contact the program administrator.',
      ]);
    }
    await ok(other.get(`/shifts?storeId=${other.storeId('downtown')}`));
    await ok(other.close(till.shiftId));
  });
});

test("a store's shifts come in pages, with a forgotten open one first", async () => {
  const forgotten = await world.onShift();
  const manager = await world.onShift('manager1', 'downtown');
  const closed: string[] = [];
  for (let n = 0; n < 52; n++) {
    if (n > 0) await ok(manager.open());
    closed.unshift((await ok(manager.close())).id);
  }
  const path = `/shifts?storeId=${manager.storeId('downtown')}`;
  const first = await ok(manager.get<ShiftPageReply>(path));
  const second = await ok(manager.get<ShiftPageReply>(`${path}&cursor=${first.nextCursor}`));
  expect([first.shifts.length, second.nextCursor]).toEqual([50, null]);
  const listed = [...first.shifts, ...second.shifts].map((shift) => shift.id);
  expect(listed).toEqual([forgotten.shiftId, ...closed]);
  expect((await manager.get(`${path}&cursor=nope`)).message).toMatch(/^cursor /);
});

test('history is newest first, filters by type, and pages steadily while sales go on', async () => {
  const till = await world.onShift();
  const numbers = times(99, (n) => card(n));
  await ok(till.batch(numbers, 500));
  const redeem = await ok(till.redeem(card(0), 100));
  const path = `/transactions?shiftId=${till.shiftId}`;
  const first = await ok(till.get<TransactionPageReply>(path));
  await ok(till.load(card(0), 500));
  const second = await ok(till.get<TransactionPageReply>(`${path}&cursor=${first.nextCursor}`));
  expect(second.nextCursor).toBeNull();
  expect([...first.transactions, ...second.transactions].map((row) => row.cardLast4)).toEqual(
    [...numbers, card(0)].reverse().map((number) => number.slice(-4)),
  );
  expect(await till.history(till.shiftId, '&type=redeem')).toEqual([redeem]);
  expect(await till.history(till.shiftId, '&type=sell')).toHaveLength(99);
  expect((await till.get(`${path}&cursor=${randomUUID()}`)).message).toMatch(/^cursor /);
});
