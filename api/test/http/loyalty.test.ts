import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();
const member = () => world.card(0, 'loyalty');

test.each([
  [1, 4270, 42],
  [15, 820, 123],
  [0.07, 10_000, 7],
  [10_000, 9_999_999, 999_999_900],
])('at %d points a dollar, %d cents earn %d', async (rate, cents, points) => {
  await world.change(({ merchant }) => (merchant.pointsPerDollar = rate));
  const till = await world.onShift();
  expect(await ok(till.visit(member(), cents))).toMatchObject({
    pointsDelta: points,
    pointsAfter: points,
    balanceAfter: 0,
  });
});

test('a visit keeps its products under the names that they had then', async () => {
  const till = await world.onShift();
  const productId = (await till.program()).products[0]!.id;
  const visit = await ok(till.visit(member(), 900, { items: [{ productId, qty: 2 }] }));
  expect(visit.items).toEqual([{ productId, name: 'Latte, 12 oz', qty: 2 }]);
  await world.change(({ products }) => (products[0]!.name = 'Flat white'));
  expect(await till.history()).toEqual([visit]);
});

test('a visit is refused for an unknown product or no amount', async () => {
  const till = await world.onShift();
  for (const productId of [randomUUID(), 'constructor']) {
    const answer = await till.visit(member(), 900, { items: [{ productId, qty: 1 }] });
    expect(answer.code).toBe('not_found');
  }
  expect((await till.visit(member(), 0)).code).toBe('amount_out_of_range');
  expect((await till.card(member())).points).toBe(0);
});

test('a reward needs its whole cost, and a void gives back what it cost then', async () => {
  const till = await world.onShift();
  const { id } = (await till.program()).rewards[0]!;
  await ok(till.visit(member(), 4900));
  expect((await till.reward(member(), id)).code).toBe('insufficient_points');
  await ok(till.visit(member(), 100));
  const reward = await ok(till.reward(member(), id));
  expect(reward).toMatchObject({ amount: 0, pointsAfter: 0, rewardName: 'Free coffee' });
  await world.change(({ rewards }) => (rewards[0]!.pointCost = 80));
  expect(await ok(till.void(reward))).toMatchObject({ pointsDelta: 50, pointsAfter: 50 });
});

test('a withdrawn or unknown reward is neither listed nor given', async () => {
  const till = await world.onShift();
  const { id } = (await till.program()).rewards[0]!;
  await ok(till.visit(member(), 10_000));
  await world.change(({ rewards }) => (rewards[0]!.active = false));
  expect((await till.program()).rewards).toEqual([]);
  for (const rewardId of [id, randomUUID(), 'coffee']) {
    expect((await till.reward(member(), rewardId)).code).toBe('reward_unavailable');
  }
});

test('gift-only cards refuse points, and loyalty-only cards refuse money', async () => {
  const till = await world.onShift();
  await ok(till.sell(world.card(0, 'gift'), 1000));
  expect((await till.visit(world.card(0, 'gift'), 1000)).code).toBe('wrong_card_kind');
  expect((await till.load(member(), 1000)).code).toBe('wrong_card_kind');
  expect((await till.visit(world.card(0), 1000)).code).toBe('card_not_active');
});

test.each(['2025550143', '(202) 555-0143', '+1 202.555.0143', '1-202-555-0143'])(
  "%s finds this merchant's two cards, and shows four digits of the phone",
  async (phone) => {
    const till = await world.signedIn('clerk1');
    expect(await ok(till.get(`/accounts?phone=${encodeURIComponent(phone)}`))).toMatchObject({
      accounts: [
        { phoneLast4: '0143', cards: [{ number: member() }, { number: world.card(1, 'loyalty') }] },
      ],
    });
  },
);

test('a phone with no account finds none, and a short one is refused', async () => {
  const till = await world.signedIn('clerk1');
  expect(await ok(till.get('/accounts?phone=2025550199'))).toEqual({ accounts: [] });
  expect((await till.get('/accounts?phone=5550143')).message).toMatch(/^phone must be ten/);
});
