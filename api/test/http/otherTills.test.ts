import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { ok, Tablet } from '../support/tablet';
import { times, useWorld } from '../support/world';

const world = useWorld();

test("a card's activity at another store names neither its tablet nor its request", async () => {
  const downtown = await world.onShift('clerk1');
  const harbor = await world.onShift('manager2');
  const sale = await ok(downtown.sell(world.card(0), 2500));

  expect((await downtown.card(world.card(0))).recent).toEqual([{ ...sale, storeName: 'Downtown' }]);
  expect((await harbor.card(world.card(0))).recent).toEqual([
    { ...sale, storeName: 'Downtown', deviceId: '', clientRef: '' },
  ]);
});

test("a clerk who repeats a manager's close gets its first result, and can make no new one", async () => {
  const manager = await world.onShift('manager1');
  const request = { clientRef: randomUUID() };
  const closed = await ok(manager.close(undefined, request));
  const clerk = await world.handOver(manager, 'clerk1');

  expect(await ok(clerk.close(undefined, request))).toEqual(closed);
  expect((await clerk.close()).code).toBe('forbidden');
});

test('after a new password, the tablets of the old one have no guesses of their own', async () => {
  const tablets = await Promise.all(times(3, () => world.signedIn('clerk1')));
  await world.server.database
    .updateTable('staff')
    .set((row) => ({
      password_hash: row
        .selectFrom('staff')
        .select('password_hash')
        .where('id', '!=', tablets[0].identity.user.id)
        .limit(1),
    }))
    .where('id', '=', tablets[0].identity.user.id)
    .execute();

  const codes = [];
  for (const { deviceId } of [...tablets, ...tablets]) {
    const guess = { ...world.merchant.login('clerk1'), password: 'a guess' };
    codes.push((await new Tablet(world.server.url, deviceId).signIn(guess)).code);
  }
  expect(codes.at(-1)).toBe('too_many_attempts');
});
