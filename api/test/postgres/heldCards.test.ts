// Another connection holds rows, as a long `apply` or a stray session in psql would.
import { setTimeout as sleep } from 'node:timers/promises';
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { ok, tabletOnShift } from '../support/tablet';
import { countCodes, times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

function whileHeld<Value>(numbers: string[], meanwhile: () => Promise<Value>) {
  return world.server.database.transaction().execute(async (holder) => {
    await sql`select from cards where number = any(${numbers}) for update`.execute(holder);
    return meanwhile();
  });
}

async function waitingConnections() {
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  return (await waiting.execute(world.server.database)).rows.length;
}

const untilWaiting = (count: number) =>
  vi.waitFor(async () => expect(await waitingConnections()).toBe(count), 3000);

test('in a rush only the held card waits, on one connection, and lands once it is free', async () => {
  const till = await world.onShift();
  await ok(till.batch(times(13, card), 1000));
  const { held } = await whileHeld([card(0)], async () => {
    const rush = times(26, (n) => till.redeem(card(n % 13), 100));
    const others = await Promise.all(rush.filter((_, n) => n % 13 > 0));
    expect(countCodes(others)).toEqual({ ok: 24 });
    const held = [rush[0]!, rush[13]!, ...times(3, () => till.redeem(card(0), 100))];
    await ok(till.redeem(card(1), 100));
    await untilWaiting(1);
    return { held };
  });
  expect(countCodes(await Promise.all(held))).toEqual({ ok: 5 });
  expect((await till.card(card(0))).balance).toBe(500);
});

test('with more cards held than there are connections, other cards and merchants trade on', async () => {
  const till = await world.onShift('manager1');
  const other = await world.server.addMerchant();
  const theirs = await tabletOnShift(world.server.url, other.login('manager1'));
  const numbers = times(40, card);
  await ok(till.batch(numbers, 1000));
  const { held } = await whileHeld(numbers, async () => {
    const held = numbers.map((number) => till.redeem(number, 100));
    await untilWaiting(4);
    await Promise.all([
      ok(till.sell(card(50), 1000)),
      ok(till.batch([card(51), card(52)], 1000)),
      ok(theirs.sell(other.card(0), 1000)),
      ok(theirs.batch([other.card(1), other.card(2)], 1000)),
    ]);
    expect(await waitingConnections()).toBe(4);
    return { held };
  });
  expect(countCodes(await Promise.all(held))).toEqual({ ok: 40 });
});

test('a card that is freed lands while others still hold every connection that may wait', async () => {
  const till = await world.onShift();
  await ok(till.batch(times(5, card), 1000));
  const { held } = await whileHeld(times(4, card), async () => {
    const held = times(4, (n) => till.redeem(card(n), 100));
    await untilWaiting(4);
    const { freed } = await whileHeld([card(4)], async () => {
      const freed = till.redeem(card(4), 100);
      await sleep(300);
      return { freed };
    });
    await ok(freed);
    expect(await waitingConnections()).toBe(4);
    return { held };
  });
  expect(countCodes(await Promise.all(held))).toEqual({ ok: 4 });
});

test('a write that has waited for a card lands before whoever came after it', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(0), 1000));
  const { redeem, later } = await whileHeld([card(0)], async () => {
    const redeem = till.redeem(card(0), 100);
    await untilWaiting(1);
    const rival = sql`select balance from cards where number = ${card(0)} for update`;
    const later = rival.execute(world.server.database);
    await untilWaiting(2);
    return { redeem, later };
  });
  expect((await later).rows).toEqual([{ balance: 900 }]);
  await ok(redeem);
});

test('a batch with one held card sells none until it can sell all', async () => {
  const till = await world.onShift();
  const { batch } = await whileHeld([card(1)], async () => {
    const batch = till.batch([card(0), card(1), card(2)], 1000);
    await untilWaiting(1);
    expect(await till.history()).toEqual([]);
    return { batch };
  });
  expect((await ok(batch)).cardCount).toBe(3);
});

test('writes that wait too long get a 503 and can be sent again', async () => {
  const till = await world.onShift();
  const numbers = times(8, card);
  await ok(till.batch(numbers, 1000));
  const refs = times(40, () => ({ clientRef: crypto.randomUUID() }));
  const redeemAll = () => refs.map((ref, n) => till.redeem(card(n % 8), 1, ref));
  const answers = await whileHeld(numbers, () => Promise.all(redeemAll()));
  expect(countCodes(answers)).toEqual({ unavailable: refs.length });
  expect(answers.map(({ status, headers }) => `${status} ${headers.get('retry-after')}`)).toEqual(
    refs.map(() => '503 1'),
  );
  await Promise.all(refs.slice(-16).map((ref, n) => ok(till.redeem(card(n % 8), 1, ref))));
  expect((await till.shift()).totals.redeem.count).toBe(16);
});

test('a write whose shift closes after its session was read is refused', async () => {
  const till = await world.onShift('manager1');
  const { sale } = await world.server.database.transaction().execute(async (holder) => {
    await sql`select from shifts where id = ${till.shiftId} for no key update`.execute(holder);
    const sale = till.sell(card(0), 1000);
    await untilWaiting(1);
    await sql`update shifts set state = 'closed', variance = 0, tallies = '[]'
      where id = ${till.shiftId}`.execute(holder);
    return { sale };
  });
  expect((await sale).code).toBe('no_open_shift');
  expect((await till.card(card(0))).state).toBe('inactive');
});
