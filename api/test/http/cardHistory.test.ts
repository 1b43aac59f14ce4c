import type { ActivityPageReply, TransactionPageReply } from '@giftcards/rules';
import { expect, test } from 'vitest';
import { ok, tabletOnShift, type Tablet } from '../support/tablet';
import { HOUR, times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

const search = (till: Tablet, reference: string) =>
  till.get<TransactionPageReply>(`/transactions?reference=${encodeURIComponent(reference)}`);
const found = async (till: Tablet, reference: string) =>
  (await ok(search(till, reference))).transactions;

test("a card's history pages through every store, with the running balance", async () => {
  const [clerk, harbor] = [await world.onShift(), await world.onShift('manager2')];
  await ok(harbor.sell(card(0), 1000));
  const elsewhere = await ok(clerk.sell(card(1), 1000));
  await Promise.all(times(51, () => ok(clerk.redeem(card(0), 10))));
  const page = (query = '') =>
    clerk.get<ActivityPageReply>(`/cards/${card(0)}/transactions${query}`);
  const first = await ok(page());
  await ok(clerk.redeem(card(0), 10));
  const second = await ok(page(`?cursor=${first.nextCursor}`));
  const all = [...first.transactions, ...second.transactions];
  expect(all.map((row) => row.balanceAfter)).toEqual(times(52, (n) => 490 + n * 10));
  expect(second.nextCursor).toBeNull();
  const hidden = { deviceId: '', clientRef: '' };
  expect(all.at(-1)).toMatchObject({ storeName: 'Harbor', userName: 'Harbor Manager', ...hidden });
  expect((await page(`?cursor=${elsewhere.id}`)).code).toBe('invalid_request');
});

test('a reference finds its transaction at any store and any age, with what is refundable', async () => {
  const harbor = await world.onShift('manager2');
  const sale = await ok(harbor.sell(card(0), 5000));
  const redeem = await ok(harbor.redeem(card(0), 1800));
  await ok(harbor.refund(redeem, 600));
  await ok(harbor.replace(card(0), card(1)));
  world.server.advanceClock(400 * 24 * HOUR);
  const clerk = await world.onShift();
  const batch = await ok(clerk.batch([card(0), card(2), card(3)], 1000));

  const copied = `#${redeem.reference.toLowerCase().replaceAll('0', 'o').replace(/^..../, '$& ')}`;
  expect(await found(clerk, copied)).toMatchObject([
    {
      id: redeem.id,
      storeName: 'Harbor',
      storeTimezone: 'America/Los_Angeles',
      clientRef: '',
      refundable: 1200,
      refundRefusal: null,
      refundCardLast4: card(1).slice(-4),
      voidRefusal: { code: 'void_not_allowed' },
    },
  ]);
  expect(await found(clerk, batch.reference)).toMatchObject([
    { wholeBatch: { id: batch.id, cardCount: 2 } },
  ]);
  expect((await search(clerk, 'ABC')).code).toBe('invalid_request');
  const stranger = (await world.server.addMerchant()).login('manager1');
  expect(await found(await tabletOnShift(world.server.url, stranger), sale.reference)).toEqual([]);
});

test('histories and references count as lookups', async () => {
  await world.change(({ merchant }) => (merchant.lookupLimit = 2));
  const clerk = await world.onShift();
  await ok(search(clerk, '0000AAAA'));
  await ok(clerk.get(`/cards/${card(0)}/transactions`));
  expect((await search(clerk, '0000AAAB')).code).toBe('too_many_attempts');
  expect((await clerk.get(`/cards/${card(1)}/transactions`)).code).toBe('too_many_attempts');
});
