import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { PASSWORD } from '../support/merchants';
import { ok } from '../support/tablet';
import { HOUR, MINUTE, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const approval = { userCode: 'manager1', password: PASSWORD };
const setTerms = (terms: object) => world.change(({ merchant }) => Object.assign(merchant, terms));

test('limits are off at first, keep their value when left out, and go with null', async () => {
  const till = await world.signedIn('clerk1');
  const none = { idleLockMinutes: 15, clerkDailyLimit: null, approvalWithoutCardAbove: null };
  const set = { idleLockMinutes: 0, clerkDailyLimit: 0, approvalWithoutCardAbove: 500 };
  const { program } = world.merchant;
  expect(await till.program()).toMatchObject(none);
  await world.server.apply({ ...program, merchant: { ...program.merchant, ...set } });
  await world.server.apply(program);
  expect(await till.program()).toMatchObject(set);
  await setTerms(none);
  expect(await till.program()).toMatchObject(none);
});

describe('the daily limit', () => {
  test('counts across tablets and closed shifts, net of voids, from before it was set', async () => {
    const [earlier, till] = [await world.onShift(), await world.onShift()];
    await ok(earlier.sell(card(0), 6000));
    await ok(earlier.close(undefined, { posGiftSales: 6000, approval }));
    await setTerms({ clerkDailyLimit: 10_000 });
    const load = await ok(till.load(card(0), 4000));
    await ok(till.redeem(card(0), 5000));
    expect(await till.sell(card(1), 500)).toMatchObject({
      status: 403,
      code: 'approval_required',
      message: expect.stringContaining('daily limit of $100.00'),
    });
    expect((await till.card(card(1))).state).toBe('inactive');
    expect(await ok(till.load(card(0), 4000, { clientRef: load.clientRef }))).toEqual(load);
    expect((await till.sell(card(0), 500)).code).toBe('card_already_active');
    await ok(till.void(load));
    await ok(till.sell(card(1), 4000));
    await ok((await world.handOver(till, 'clerk2')).sell(card(2), 10_000));
    await ok((await world.handOver(till, 'manager1')).sell(card(3), 50_000));
  });

  test('takes a batch whole, lets the same request through with an approval, and records both', async () => {
    await setTerms({ clerkDailyLimit: 2500 });
    const till = await world.onShift();
    const clientRef = randomUUID();
    const sell = (fields = {}) =>
      till.batch([card(0), card(1), card(2)], 1000, { clientRef, ...fields });
    expect((await sell()).code).toBe('approval_required');
    expect(await till.history()).toEqual([]);
    const batch = await ok(sell({ approval }));
    expect(batch).toMatchObject({ cardCount: 3, approvedByName: 'Demo Manager' });
    expect(await ok(till.get(`/batches/${batch.id}`))).toMatchObject(batch);
    expect((await till.sell(card(3), 500)).code).toBe('approval_required');
    const details = { limit: 'clerkDailyLimit', amount: 3000, clientRef };
    expect(await world.events('approval_required', 'limit_passed')).toMatchObject([
      { kind: 'approval_required', details },
      { kind: 'limit_passed', details },
      { kind: 'approval_required', details: { amount: 500 } },
    ]);
  });

  test('looks back 24 hours, past the end of a session', async () => {
    await setTerms({ clerkDailyLimit: 1000 });
    await ok((await world.onShift()).sell(card(0), 1000));
    world.server.advanceClock(24 * HOUR - MINUTE);
    const till = await world.onShift();
    expect((await till.sell(card(1), 1000)).code).toBe('approval_required');
    world.server.advanceClock(MINUTE);
    await ok(till.sell(card(1), 1000));
  });
});

test('a clerk needs approval to take much from a card that was not scanned', async () => {
  await setTerms({ approvalWithoutCardAbove: 1000 });
  const till = await world.onShift();
  await ok(till.sell(card(0), 50_000, { entry: 'typed' }));
  const codes = [];
  for (const entry of ['camera', 'reader', 'typed', 'phone', undefined, 'swiped']) {
    codes.push((await till.redeem(card(0), 1001, { entry })).code);
  }
  const asked = 'approval_required';
  expect(codes).toEqual(['ok', 'ok', asked, asked, asked, 'invalid_request']);
  await ok(till.redeem(card(0), 1000, { entry: 'typed' }));
  expect(await ok(till.redeem(card(0), 1001, { entry: 'phone', approval }))).toMatchObject({
    entry: 'phone',
    approvedByName: 'Demo Manager',
  });
  await ok((await world.handOver(till, 'manager1')).redeem(card(0), 1001));
});

describe('lookups', () => {
  test('need an active store, as previews do', async () => {
    const till = await world.onShift();
    const read = async () => {
      const answers = await Promise.all([
        till.get(`/cards/${card(0)}`),
        till.get('/accounts?phone=2025550143'),
        till.post('/batches/preview', { cardNumbers: [card(0)], amountEach: 500 }),
      ]);
      return [...new Set(answers.map(({ code }) => code))];
    };
    await world.change(({ stores }) => (stores[0]!.active = false));
    expect(await read()).toEqual(['forbidden']);
    await world.change(({ staff }) => (staff[0]!.stores = ['harbor']));
    expect(await read()).toEqual(['ok']);
    await world.change(({ staff }) => (staff[0]!.stores = []));
    expect(await read()).toEqual(['forbidden']);
  });

  test('are limited to so many different numbers in ten minutes, found or not', async () => {
    await setTerms({ lookupLimit: 3 });
    const [till, other] = [await world.signedIn('clerk1'), await world.signedIn('clerk1')];
    const read = async (index: number) => (await till.get(`/cards/${card(index)}`)).code;
    expect([await read(0), await read(0), await read(5000)]).toEqual([
      'ok',
      'ok',
      'card_not_in_program',
    ]);
    await ok(other.get('/accounts?phone=2025550199'));
    await ok(till.get('/accounts?phone=(202)555-0199'));
    world.server.advanceClock(4 * MINUTE);
    const refused = await other.get(`/cards/${card(1)}`);
    expect([refused.status, refused.message]).toEqual([429, expect.stringMatching('6 minutes')]);
    expect(Number(refused.headers.get('retry-after')) / 60).toBeCloseTo(6, 0);
    expect([await read(2), await read(0)]).toEqual(['too_many_attempts', 'ok']);
    await (await world.signedIn('clerk2')).card(card(1));
    expect(await world.events('limit_passed')).toMatchObject([
      { userId: till.identity.user.id, details: { limit: 'lookupLimit' } },
    ]);

    // The card that was read again still holds its place.
    world.server.advanceClock(6 * MINUTE);
    expect([await read(1), await read(2), await read(3)]).toEqual([
      'ok',
      'ok',
      'too_many_attempts',
    ]);
  });

  test('include a refusal that tells a balance', async () => {
    await setTerms({ lookupLimit: 1 });
    const till = await world.onShift();
    await ok(till.batch([card(0), card(1)], 1000));
    expect((await till.redeem(card(0), 9999)).code).toBe('insufficient_balance');
    const clientRef = randomUUID();
    expect((await till.redeem(card(1), 9999, { clientRef })).code).toBe('too_many_attempts');
    expect((await till.settle(clientRef)).body).toEqual({ outcome: 'cancelled' });
    await ok(till.redeem(card(1), 1000));
  });
});
