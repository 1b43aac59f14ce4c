import type { ShiftTotals, StoreDayReply } from '@giftcards/rules';
import { expect, test } from 'vitest';
import { ok, type Tablet } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

async function dayOf(date: string) {
  const manager = await world.signedIn('manager1');
  const store = manager.identity.stores.find(({ name }) => name === 'Downtown')!;
  return manager.get<StoreDayReply>(`/stores/${store.id}/days/${date}`);
}

async function inZone(timezone: string) {
  await world.change((program) => program.stores.forEach((store) => (store.timezone = timezone)));
}

/** Sessions last 12 hours, so the clerk signs in again. */
function at(time: string, till: Tablet) {
  world.server.setClock(time);
  return world.handOver(till, 'manager1');
}

const nets = ({ netSales, netRedeems }: ShiftTotals) => [netSales, netRedeems];

test("adds up the store's tills, with each person and each shift's variance and note", async () => {
  await inZone('America/Chicago');
  world.server.setClock('2031-05-05T12:00-05:00');
  const [front, bar] = [await world.onShift(), await world.onShift('manager1', 'downtown')];
  await ok(front.sell(card(0), 2500));
  await ok(front.void(await ok(front.load(card(0), 500))));
  await ok(bar.redeem(card(0), 700));
  await ok((await world.handOver(bar, 'clerk1')).sell(card(1), 1000));
  await ok((await world.onShift('manager2')).sell(card(2), 9900));
  const note = ` Rang ${card(1)} as food `;
  await ok(bar.close(bar.shiftId, { posGiftSales: 0, posGiftRedeems: 700, note }));

  const day = await ok(dayOf('2031-05-05'));
  expect(day.totals).toMatchObject({ netSales: 3500, netRedeems: 700, void: { count: 1 } });
  expect(day.byUser).toMatchObject([
    { userName: 'Demo Clerk', sales: { count: 3, amount: 4000 }, voids: 1 },
    { userName: 'Demo Manager', redemptions: { count: 1, amount: 700 } },
  ]);
  expect(day.shifts).toMatchObject([
    { id: front.shiftId, variance: null, note: null },
    { id: bar.shiftId, variance: -1000, note: `Rang ••••${card(1).slice(-4)} as food` },
  ]);
  for (const other of ['2031-05-04', '2031-05-06'])
    expect(await ok(dayOf(other))).toMatchObject({ totals: { netSales: 0 }, shifts: [] });
});

test.each([
  ['24 hours', 'Asia/Kolkata', '2031-05-05T00:00+05:30', 24],
  ['23 hours', 'America/Chicago', '2031-03-09T00:00-06:00', 23],
  ['25 hours', 'America/Chicago', '2031-11-02T00:00-05:00', 25],
  ['two midnights', 'America/Havana', '2031-11-02T00:00-04:00', 25],
])('a shift that runs through a day of %s is split at its ends', async (_, zone, start, hours) => {
  await inZone(zone);
  const minute = (count: number) => new Date(Date.parse(start) + count * 60_000).toISOString();
  world.server.setClock(minute(-30));
  const till = await world.onShift('manager1', 'downtown');
  const sales = { 501: -1, 1002: 0, 2004: hours * 60 - 1, 4008: hours * 60 };
  for (const [index, [amount, when]] of Object.entries(sales).entries())
    await ok((await at(minute(when), till)).sell(card(index), Number(amount)));
  await ok((await at(minute(hours * 60 + 1), till)).close(till.shiftId, { posGiftSales: 7515 }));

  const date = (offset: number) =>
    new Date(Date.parse(start.slice(0, 10)) + offset * 86_400_000).toISOString().slice(0, 10);
  const days = [];
  for (const offset of [-1, 0, 1, 2]) days.push(await ok(dayOf(date(offset))));
  expect(days.map(({ totals }) => nets(totals)[0])).toEqual([501, 3006, 4008, 0]);
  expect(days.map(({ byUser }) => byUser[0]?.sales.amount)).toEqual([501, 3006, 4008, undefined]);
  expect(days.map(({ shifts }) => shifts.length)).toEqual([1, 1, 1, 0]);
});

test('a sale dated before its shift by a slower server counts on its own date', async () => {
  await inZone('UTC');
  world.server.setClock('2031-05-05T00:00:30Z');
  const till = await world.onShift();
  world.server.setClock('2031-05-04T23:59:00Z');
  await ok(till.sell(card(0), 2500));
  world.server.setClock('2031-05-05T09:00:00Z');
  expect(nets((await ok(dayOf('2031-05-04'))).totals)).toEqual([2500, 0]);
  expect(nets((await ok(dayOf('2031-05-05'))).totals)).toEqual([0, 0]);
});

test.each(['2031-02-29', '0000-01-01', '5-5-2031', 'today'])('%s is no date', async (date) => {
  expect(await dayOf(date)).toMatchObject({
    status: 400,
    message: expect.stringContaining('YYYY-MM-DD'),
  });
});
