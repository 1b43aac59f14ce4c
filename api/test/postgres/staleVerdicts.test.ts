// Each test stops a write between its read and its commit, and lets another overtake it.
import { sql } from 'kysely';
import { expect, test, vi } from 'vitest';
import { ok, type Tablet } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

/** Holds the till's shift, which is a write's first lock, until `overtake` is done. */
async function overtaken<Value>(
  till: Tablet,
  write: () => Promise<Value>,
  overtake: () => Promise<unknown>,
) {
  const { database } = world.server;
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  const { answer } = await database.transaction().execute(async (holder) => {
    await sql`select from shifts where id = ${till.shiftId} for no key update`.execute(holder);
    const answer = write();
    await vi.waitFor(
      async () => expect((await waiting.execute(database)).rows).toHaveLength(1),
      3000,
    );
    await overtake();
    return { answer };
  });
  return answer;
}

async function twoTills() {
  const [slow, fast] = [await world.onShift('manager1'), await world.onShift('manager1')];
  return { slow, fast, sale: await ok(slow.sell(card(0), 3000)) };
}

test('a redeem that still fits shows the balance that it really left', async () => {
  const { slow, fast } = await twoTills();
  const answer = await overtaken(
    slow,
    () => slow.redeem(card(0), 1000),
    () => ok(fast.redeem(card(0), 500)),
  );
  expect(answer.body.balanceAfter).toBe(1500);
});

test('a redeem that no longer fits is told the new balance', async () => {
  const { slow, fast } = await twoTills();
  const answer = await overtaken(
    slow,
    () => slow.redeem(card(0), 3000),
    () => ok(fast.redeem(card(0), 500)),
  );
  expect(answer.message).toBe('This card has only $25.00.');
});

test('a card frozen meanwhile is refused', async () => {
  const { slow } = await twoTills();
  const answer = await overtaken(
    slow,
    () => slow.redeem(card(0), 100),
    () => world.server.freeze(card(0)),
  );
  expect(answer.code).toBe('card_frozen');
});

test("a sale's void sees later activity that left the balance as it was", async () => {
  const { slow, fast, sale } = await twoTills();
  const answer = await overtaken(
    slow,
    () => slow.void(sale),
    async () => {
      await ok(fast.redeem(card(0), 500));
      await ok(fast.load(card(0), 500));
    },
  );
  expect(answer.code).toBe('void_blocked_by_later_activity');
});

test("a batch's void sees a redeem that came first", async () => {
  const { slow, fast } = await twoTills();
  const batch = await ok(slow.batch([card(1), card(2)], 1000));
  const answer = await overtaken(
    slow,
    () => slow.voidBatch(batch),
    () => ok(fast.redeem(card(2), 1)),
  );
  expect(answer.body.results.map((result) => result.ok)).toEqual([true, false]);
});

test('a write that is settled while it waits does not land', async () => {
  const { slow, fast } = await twoTills();
  const clientRef = crypto.randomUUID();
  const answer = await overtaken(
    slow,
    () => slow.redeem(card(0), 100, { clientRef }),
    () => ok(fast.settle(clientRef)),
  );
  expect(answer.code).toBe('request_cancelled');
  expect((await slow.card(card(0))).balance).toBe(3000);
});

test("a void moves to the voider's shift when the original's closes first", async () => {
  // Shifts are locked in id order, so the voider's is made the earlier of the two.
  const tills = [await world.onShift('manager1'), await world.onShift('manager1')];
  const [voider, seller] = tills.sort((a, b) => (a.shiftId < b.shiftId ? -1 : 1)) as [
    Tablet,
    Tablet,
  ];
  const sale = await ok(seller.sell(card(0), 3000));
  const answer = await overtaken(
    voider,
    () => voider.void(sale),
    () => ok(seller.close()),
  );
  expect(answer.body).toMatchObject({ shiftId: voider.shiftId, fromEarlierShift: true });
  expect((await seller.shift()).totals.netSales).toBe(3000);
});

test('a write that waits for its shift holds no card meanwhile', async () => {
  const { slow } = await twoTills();
  const grab = sql`select from cards where number = ${card(0)} for update nowait`;
  const answer = await overtaken(
    slow,
    () => slow.redeem(card(0), 100),
    () => grab.execute(world.server.database),
  );
  expect(answer.code).toBe('ok');
});
