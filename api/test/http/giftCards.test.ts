import { describe, expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

describe('selling', () => {
  test('activates the card and records who, where and when', async () => {
    const till = await world.onShift();
    const sale = await ok(till.sell(card(0), 2500));
    expect(sale).toMatchObject({
      type: 'sell',
      amount: 2500,
      balanceAfter: 2500,
      cardLast4: card(0).slice(-4),
      shiftId: till.shiftId,
      storeId: till.storeId('downtown'),
      deviceId: till.deviceId,
      userId: till.identity.user.id,
      userName: 'Demo Clerk',
      voidedBy: null,
    });
    expect(await till.card(card(0))).toMatchObject({
      state: 'active',
      balance: 2500,
      activatedAt: sale.createdAt,
      recent: [sale],
    });
  });

  test('takes the limits as inclusive', async () => {
    const till = await world.onShift();
    const answers = [499, 500, 50_000, 50_001, 0].map((amount, n) => till.sell(card(n), amount));
    expect((await Promise.all(answers)).map((answer) => answer.code)).toEqual([
      'amount_out_of_range',
      'ok',
      'ok',
      'amount_out_of_range',
      'amount_out_of_range',
    ]);
    expect((await till.card(card(0))).state).toBe('inactive');
  });

  test('keeps every digit of a 19-digit number', async () => {
    const till = await world.onShift();
    await ok(till.sell(card(1, 'gift'), 1000));
    expect(await till.card(card(1, 'gift'))).toMatchObject({ balance: 1000 });
    expect(await till.card(card(2, 'gift'))).toMatchObject({ state: 'inactive' });
  });

  test('happens once, and before any load or redeem', async () => {
    const till = await world.onShift();
    expect((await till.load(card(0), 1000)).code).toBe('card_not_active');
    expect((await till.redeem(card(0), 1000)).code).toBe('card_not_active');
    await ok(till.sell(card(0), 1000));
    expect((await till.sell(card(0), 1000)).code).toBe('card_already_active');
  });
});

test('a load may reach the maximum balance and not pass it', async () => {
  const till = await world.onShift();
  const sale = await ok(till.sell(card(0), 50_000));
  await ok(till.load(card(0), 49_500));
  expect((await till.load(card(0), 501)).code).toBe('max_balance_exceeded');
  expect((await ok(till.load(card(0), 500))).balanceAfter).toBe(100_000);
  expect((await till.card(card(0))).activatedAt).toBe(sale.createdAt);
});

describe('redeeming', () => {
  test('takes from one cent to the whole balance, and leaves the card active', async () => {
    const till = await world.onShift();
    await ok(till.sell(card(0), 800));
    expect((await till.redeem(card(0), 0)).code).toBe('amount_out_of_range');
    expect((await till.redeem(card(0), 801)).message).toBe('This card has only $8.00.');
    await ok(till.redeem(card(0), 1));
    await ok(till.redeem(card(0), 799));
    expect(await till.card(card(0))).toMatchObject({ state: 'active', balance: 0 });
  });

  test('works on a balance above a maximum that was lowered since', async () => {
    const till = await world.onShift();
    await ok(till.sell(card(0), 50_000));
    await world.change(({ merchant }) =>
      Object.assign(merchant, { maxLoad: 900, maxBalance: 900 }),
    );
    expect((await ok(till.redeem(card(0), 1000))).balanceAfter).toBe(49_000);
    expect((await till.load(card(0), 500)).code).toBe('max_balance_exceeded');
  });
});

test('a frozen card shows as frozen, refuses everything and thaws as it was', async () => {
  const till = await world.onShift();
  const sale = await ok(till.sell(card(0), 1000));
  await Promise.all([card(0), card(1)].map(world.server.freeze));
  expect((await till.card(card(0))).state).toBe('frozen');
  for (const answer of await Promise.all([
    till.sell(card(1), 1000),
    till.load(card(0), 1000),
    till.redeem(card(0), 100),
    till.visit(card(0), 100),
    till.void(sale),
  ])) {
    expect(answer.message).toBe('Card frozen – contact program administrator');
  }
  await Promise.all([card(0), card(1)].map(world.server.unfreeze));
  expect(await till.card(card(0))).toMatchObject({ state: 'active', balance: 1000 });
  expect(await till.card(card(1))).toMatchObject({ state: 'inactive' });
});

test("another merchant's card and an unknown one get the same answer", async () => {
  const till = await world.onShift();
  const foreign = (await world.server.addMerchant()).card(0);
  for (const number of [foreign, card(5000)]) {
    for (const answer of [await till.get(`/cards/${number}`), await till.sell(number, 1000)]) {
      expect([answer.status, answer.body]).toEqual([
        404,
        { code: 'card_not_in_program', message: 'Card not in this program' },
      ]);
    }
  }
});

test('a lookup lists the five latest transactions, and the five latest visits', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(0), 1000));
  for (let n = 1; n <= 6; n++) await ok(till.visit(card(0), n * 100));
  for (let n = 1; n <= 6; n++) await ok(till.redeem(card(0), n));
  const { recent, recentVisits } = await till.card(card(0));
  expect(recent.map((row) => row.amount)).toEqual([6, 5, 4, 3, 2]);
  expect(recentVisits.map((row) => row.amount)).toEqual([600, 500, 400, 300, 200]);
});
