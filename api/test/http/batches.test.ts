import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { MINUTE, times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const cards = (count: number) => times(count, (n) => card(n));
const codes = ({ results }: { results: { code?: string }[] }) =>
  results.map(({ code }) => code ?? 'ok');

test('each card succeeds or fails on its own, in the order sent, as the preview said', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(1), 500));
  await world.server.freeze(card(2));
  const cardNumbers = [card(9), card(1), card(2), card(0, 'loyalty'), card(5000), card(0), card(9)];
  const preview = await ok(till.post('/batches/preview', { cardNumbers, amountEach: 2000 }));
  expect((await till.card(card(9))).state).toBe('inactive');

  const batch = await ok(till.batch(cardNumbers, 2000));
  expect(batch).toMatchObject({ ...preview, state: 'partial', cardCount: 2, total: 4000 });
  expect(codes(batch)).toEqual([
    'ok',
    'card_already_active',
    'card_frozen',
    'wrong_card_kind',
    'card_not_in_program',
    'ok',
  ]);
  const [second, first] = await till.history();
  expect(await ok(till.get(`/batches/${batch.id}`))).toEqual({
    ...batch,
    sales: [
      { id: first!.id, position: 1, voided: false },
      { id: second!.id, position: 6, voided: false },
    ],
    voidable: { cardCount: 2, total: 4000 },
  });
  expect(await till.card(card(9))).toMatchObject({
    state: 'active',
    balance: 2000,
    activatedAt: batch.createdAt,
    recent: [{ type: 'sell', batchId: batch.id, balanceAfter: 2000 }],
  });
  expect((await till.card(card(1))).balance).toBe(500);
});

test('500 cards make one batch, even with one repeated, and 501 are refused', async () => {
  const till = await world.onShift();
  expect((await till.batch(cards(501), 500)).message).toBe(
    'cardNumbers must hold at most 500 cards.',
  );
  expect(await ok(till.batch([...cards(500), ...cards(1)], 500))).toMatchObject({
    state: 'done',
    total: 250_000,
  });
  expect((await till.shift()).totals.sell).toEqual({ count: 500, amount: 250_000 });
});

test('a batch that sells nothing is partial', async () => {
  const till = await world.onShift();
  const batch = await ok(till.batch(cards(2), 499));
  expect(batch).toMatchObject({ state: 'partial', cardCount: 0, total: 0 });
  expect(codes(batch)).toEqual(['amount_out_of_range', 'amount_out_of_range']);
  expect(await till.history()).toEqual([]);
});

test("a batch's void takes each card under the usual rules", async () => {
  const till = await world.onShift();
  const batch = await ok(till.batch(cards(5), 2000));
  await ok(till.void((await till.card(card(1))).recent[0]!));
  await ok(till.redeem(card(2), 100));
  await world.server.freeze(card(3));

  const manager = await world.onShift('manager1', 'downtown');
  const undone = await ok(manager.voidBatch(batch));
  expect(undone).toMatchObject({ cardCount: 2, total: 4000, reference: batch.reference });
  expect(codes(undone)).toEqual([
    'ok',
    'already_voided',
    'void_blocked_by_later_activity',
    'card_frozen',
    'ok',
  ]);
  expect(await till.card(card(4))).toMatchObject({
    state: 'inactive',
    balance: 0,
    activatedAt: null,
    recent: [{ voidsType: 'sell', reason: 'Order cancelled', shiftId: till.shiftId }, {}],
  });
  expect((await till.shift()).totals.void.sell).toEqual({ count: 3, amount: 6000 });

  await ok(till.sell(card(0), 700));
  expect((await ok(manager.voidBatch(batch))).cardCount).toBe(0);
  expect((await till.card(card(0))).balance).toBe(700);
});

test("a batch from a closed shift is voided on the voider's, at its own store, in time", async () => {
  const manager = await world.onShift('manager1', 'downtown');
  const batch = await ok(manager.batch([card(0)], 500));
  const late = await ok(manager.batch([card(1)], 500));
  await ok(manager.close());
  const elsewhere = await world.onShift('manager1', 'harbor');
  expect((await elsewhere.voidBatch(batch)).code).toBe('void_not_allowed');

  await ok(manager.open('downtown'));
  await ok(manager.voidBatch(batch));
  expect(await manager.history()).toMatchObject([{ type: 'void', fromEarlierShift: true }]);
  world.server.advanceClock(31 * MINUTE);
  expect(codes(await ok(manager.voidBatch(late)))).toEqual(['void_window_passed']);
});

test('a batch or its void takes no more cards than were shown, and may take fewer', async () => {
  const till = await world.onShift('manager1');
  expect((await till.batch(cards(3), 1000, { cardCount: 2 })).code).toBe('figures_changed');
  expect((await till.card(card(0))).state).toBe('inactive');
  await ok(till.sell(card(2), 500));
  const batch = await ok(till.batch(cards(3), 1000, { cardCount: 3 }));
  expect(batch.cardCount).toBe(2);

  expect((await till.voidBatch(batch, { cardCount: 1 })).code).toBe('figures_changed');
  expect((await ok(till.voidBatch(batch, { cardCount: 2 }))).total).toBe(2000);
});
