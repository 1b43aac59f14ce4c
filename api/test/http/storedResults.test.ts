import { randomUUID } from 'node:crypto';
import { describe, expect, test } from 'vitest';
import { ok, tabletOnShift, type Answer, type Tablet } from '../support/tablet';
import { times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

type Send = (ref: { clientRef: string }) => Promise<Answer<unknown>>;

const WRITES: Record<string, (till: Tablet) => Promise<Send>> = {
  'a sale': async (till) => (ref) => till.sell(card(0), 1000, ref),
  'a load': async (till) => {
    await ok(till.sell(card(0), 1000));
    return (ref) => till.load(card(0), 1000, ref);
  },
  'a visit': async (till) => {
    const items = [{ productId: (await till.program()).products[0]!.id, qty: 1 }];
    return (ref) => till.visit(card(0, 'loyalty'), 1000, { ...ref, items });
  },
  'a void': async (till) => {
    const sale = await ok(till.sell(card(0), 1000));
    return (ref) => till.void(sale, ref);
  },
  'a batch': async (till) => (ref) => till.batch([card(0), card(1)], 1000, ref),
  "a batch's void": async (till) => {
    const batch = await ok(till.batch([card(0), card(1)], 1000));
    return (ref) => till.voidBatch(batch, ref);
  },
  'a close': async (till) => (ref) => till.close(till.shiftId, ref),
  'an open': async (till) => {
    await ok(till.close());
    return (ref) => till.open('downtown', ref);
  },
};

/** Entries, batches, shifts and closed shifts. */
const ROWS_ADDED: Record<string, number[]> = {
  'a sale': [1, 0, 0, 0],
  'a load': [1, 0, 0, 0],
  'a visit': [1, 0, 0, 0],
  'a void': [1, 0, 0, 0],
  'a batch': [2, 1, 0, 0],
  "a batch's void": [2, 0, 0, 0],
  'a close': [0, 0, 0, 1],
  'an open': [0, 0, 1, 0],
};

async function rowCounts({ identity }: Tablet) {
  const rowsOf = (table: 'entries' | 'batches' | 'shifts') =>
    world.server.database
      .selectFrom(table)
      .selectAll()
      .where('merchant_id', '=', identity.merchant.id)
      .execute();
  const shifts = await rowsOf('shifts');
  const closed = shifts.filter((shift) => shift.state === 'closed');
  return [await rowsOf('entries'), await rowsOf('batches'), shifts, closed].map(
    (rows) => rows.length,
  );
}

describe.each(Object.entries(WRITES))('%s', (name, prepare) => {
  test('sent six times at once is booked once, with one answer', async () => {
    const till = await world.onShift('manager1', 'downtown');
    const send = await prepare(till);
    const ref = { clientRef: randomUUID() };
    const before = await rowCounts(till);
    const bodies = await Promise.all(times(6, () => ok(send(ref))));
    expect(bodies).toEqual(times(6, () => bodies[0]));
    const after = await rowCounts(till);
    expect(after.map((count, at) => count - before[at]!)).toEqual(ROWS_ADDED[name]);
    expect(await ok(till.settle(ref.clientRef))).toEqual({
      outcome: 'done',
      status: 200,
      body: bodies[0],
    });
  });

  test('cannot land once it has been settled', async () => {
    const till = await world.onShift('manager1', 'downtown');
    const send = await prepare(till);
    const state = async () => [await ok(till.get('/shifts/current')), await till.card(card(0))];
    const before = await state();
    const clientRef = randomUUID();
    expect(await ok(till.settle(clientRef))).toEqual({ outcome: 'cancelled' });
    expect((await send({ clientRef })).code).toBe('request_cancelled');
    expect(await ok(till.settle(clientRef))).toEqual({ outcome: 'cancelled' });
    expect(await state()).toEqual(before);
  });
});

test('a repeat gets the first result whatever its body, and whatever has happened since', async () => {
  const till = await world.onShift('manager1', 'downtown');
  const sale = await ok(till.sell(card(0), 1000));
  const { clientRef } = sale;
  expect(await ok(till.sell(card(1), 2000, { clientRef }))).toEqual(sale);
  expect(await ok(till.sell(card(1), 2000, { clientRef: clientRef.toUpperCase() }))).toEqual(sale);
  expect(await ok(till.book({ clientRef, type: 'nonsense' }))).toEqual(sale);
  expect((await till.card(card(1))).state).toBe('inactive');

  await ok(till.void(sale));
  await world.change(({ stores }) => (stores[0]!.active = false));
  expect(await ok(till.sell(card(0), 1000, { clientRef }))).toEqual(sale);
  await ok(till.close());
  const next = await world.handOver(till, 'clerk2');
  expect(await ok(next.sell(card(0), 1000, { clientRef }))).toEqual(sale);
});

test('a business refusal is kept, even once the request could pass', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(0), 1000));
  const ref = { clientRef: randomUUID() };
  const refused = await till.redeem(card(0), 1500, ref);
  await ok(till.load(card(0), 1000));
  expect(await till.redeem(card(0), 1500, ref)).toMatchObject({ status: 409, body: refused.body });
  expect(await ok(till.settle(ref.clientRef))).toEqual({
    outcome: 'done',
    status: 409,
    body: refused.body,
  });
  expect((await till.card(card(0))).balance).toBe(2000);
});

test('a 400, 401, 403 or 413 is not a result', async () => {
  const till = await world.onShift();
  const ref = { clientRef: randomUUID() };
  expect((await till.sell(card(0), 10.5, ref)).status).toBe(400);
  expect((await till.close(till.shiftId, ref)).status).toBe(403);
  expect((await till.sell(card(0), 1000, { ...ref, pad: 'x'.repeat(2e5) })).status).toBe(413);
  await ok(till.post('/auth/sign-out'));
  expect((await till.sell(card(0), 1000, ref)).status).toBe(401);
  await ok((await world.handOver(till, 'clerk1')).sell(card(0), 1000, ref));
});

test('a first result is shown to nobody outside its merchant', async () => {
  const till = await world.onShift();
  const { clientRef } = await ok(till.sell(card(0), 1000));
  const other = await world.server.addMerchant();
  const theirs = await tabletOnShift(world.server.url, other.login('clerk1'));
  expect((await ok(theirs.sell(other.card(0), 700, { clientRef }))).amount).toBe(700);
  await ok(till.post('/auth/sign-out'));
  expect((await till.sell(card(0), 1000, { clientRef })).status).toBe(401);
});
