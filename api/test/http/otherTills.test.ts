import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { replacePassword } from '../../src/operator/provisioning/replacePassword';
import { ok } from '../support/tablet';
import { countCodes, times, useWorld } from '../support/world';

const world = useWorld();

test("a card's activity at another store names neither its tablet nor its request", async () => {
  const downtown = await world.onShift('clerk1');
  const harbor = await world.onShift('manager2');
  const sale = await ok(downtown.sell(world.card(0), 2500));

  const placed = { ...sale, storeName: 'Downtown', storeTimezone: 'America/Chicago' };
  expect((await downtown.card(world.card(0))).recent).toEqual([placed]);
  expect((await harbor.card(world.card(0))).recent).toEqual([
    { ...placed, deviceId: '', clientRef: '' },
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

test("a new password keeps the user's usual till, and few other tablets of the old one", async () => {
  const strangers = [];
  for (let n = 0; n < 5; n++) strangers.push(await world.signedIn('clerk1'));
  const usual = await world.onShift();
  const login = { ...world.merchant.login('clerk1'), password: 'a-new-password' };
  await replacePassword({ database: world.server.database, onProgress: () => {} }, login);

  const guesses = strangers.flatMap((tablet) =>
    times(5, () => tablet.signIn({ ...login, password: 'a guess' })),
  );
  // Two are still known, and the other three share the count of all unknown tablets.
  expect(countCodes(await Promise.all(guesses))).toEqual({
    invalid_credentials: 15,
    too_many_attempts: 10,
  });
  await ok(usual.signIn(login));
});
