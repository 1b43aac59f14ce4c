import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startStandIn } from '../../../api/test/standIn';
import { calls, changes } from '../../lib/api/calls';
import { LedgerModel, TERMS } from './ledgerModel';
import { MISHAPS, UnluckyTablet } from './unluckyTablet';

const USERS = ['manager1', 'clerk1', 'clerk2'];
const CARDS = 6;
const KINDS = [
  'sell',
  'load',
  'redeem',
  'redeem',
  'visit',
  'rewardRedeem',
  'void',
  'void',
  'batch',
  'voidBatch',
  'switchUser',
  'newShift',
];

const step = fc.record({
  kind: fc.constantFrom(...KINDS),
  tablet: fc.nat(USERS.length - 1),
  pick: fc.nat(59),
  amount: fc.integer({ min: 1, max: 6500 }),
  mishap: fc.constantFrom(...Object.keys(MISHAPS)),
});

let server;
const booked = new Set();
beforeAll(async () => void (server = await startStandIn({ program: null })));
afterAll(() => server.close());

/** Makes a change, and holds what the clerk is told to what should have happened. */
async function attempt(tablet, change, mishap, allowed) {
  const outcome = await tablet.make(change, mishap);
  expect(outcome.kind).toBe(!MISHAPS[mishap].lands ? 'cancelled' : allowed ? 'booked' : 'refused');
  expect(tablet.disk.size).toBe(0);
  if (outcome.written) booked.add(outcome.written.transaction?.type ?? outcome.written.kind);
  return outcome.written;
}

async function openShift({ model }, tablet, mishap = 'none') {
  const change = changes.openShift({
    storeId: tablet.identity.stores.find(({ code }) => code === 'downtown').id,
  });
  const { shift } =
    (await attempt(tablet, change, mishap, true)) ?? (await attempt(tablet, change, 'none', true));
  tablet.shiftId = shift.id;
  model.openShift(shift.id);
}

async function take(day, tablet, { kind, pick, amount, mishap }) {
  const { model, merchant, batches, rewardId } = day;
  const { shiftId } = tablet;
  const isManager = tablet.identity.role === 'manager';
  const cardNumber = merchant.card(pick % CARDS);
  const reason = 'Entered in error';

  if (kind === 'switchUser') return tablet.signIn(USERS[pick % USERS.length]);
  if (kind === 'newShift') {
    if (!isManager) return;
    const expected = model.shifts.get(shiftId);
    const figures = { posGiftSales: expected.netSales + pick, posGiftRedeems: expected.netRedeems };
    const closed = await attempt(tablet, changes.closeShift(shiftId, figures), mishap, true);
    if (!closed) return;
    expect(closed.shift.variance).toBe(pick);
    expected.open = false;
    return openShift(day, tablet, mishap);
  }
  if (kind === 'void') {
    const row = model.rows.at(-1 - (pick % Math.min(4, model.rows.length)));
    if (!row) return;
    const change = changes.transact({ type: 'void', shiftId, voidsTxnId: row.id, reason });
    if (await attempt(tablet, change, mishap, model.allowsVoid(row, shiftId, isManager)))
      model.void(row, shiftId);
    return;
  }
  if (kind === 'batch') {
    const cardNumbers = [cardNumber, merchant.card((pick + 1) % CARDS)];
    const amountEach = TERMS.minLoad + (amount % 5000);
    const sellable = cardNumbers.map((number) => model.allows('sell', number, amountEach));
    const made = await attempt(
      tablet,
      changes.sellBatch({ shiftId, cardNumbers, amountEach }),
      mishap,
      true,
    );
    if (!made) return;
    expect(made.batch.results.map(({ ok }) => ok)).toEqual(sellable);
    const rows = [];
    for (const number of cardNumbers.filter((_, at) => sellable[at])) {
      const [sale] = (await tablet.read(calls.card(number))).recent;
      rows.push(model.book(sale.id, shiftId, 'sell', number, amountEach));
    }
    if (rows.length > 0) batches.push({ id: made.batch.id, rows });
    return;
  }
  if (kind === 'voidBatch') {
    const batch = batches.at(-1);
    if (!batch || !isManager) return;
    const voidable = batch.rows.filter((row) => model.allowsVoid(row, shiftId, true));
    const made = await attempt(
      tablet,
      changes.voidBatch(batch.id, { shiftId, reason }),
      mishap,
      true,
    );
    if (!made) return;
    expect(made.batchVoid.cardCount).toBe(voidable.length);
    return voidable.forEach((row) => model.void(row, shiftId));
  }
  const change = changes.transact({ type: kind, shiftId, cardNumber, amount, rewardId });
  const made = await attempt(tablet, change, mishap, model.allows(kind, cardNumber, amount));
  if (!made) return;
  model.book(made.transaction.id, shiftId, kind, cardNumber, amount);
  expect(made.transaction.balanceAfter).toBe(model.card(cardNumber).balance);
}

async function playDay(steps) {
  server.reset();
  const merchant = await server.addMerchant(TERMS);
  const day = { merchant, model: new LedgerModel(), batches: [] };
  const tablets = USERS.map(() => new UnluckyTablet(server, merchant));
  for (const [at, tablet] of tablets.entries()) {
    await tablet.signIn(USERS[at]);
    await openShift(day, tablet);
  }
  const [auditor] = tablets;
  day.rewardId = (await auditor.read(calls.program())).rewards[0].id;

  for (const next of steps) await take(day, tablets[next.tablet], next);

  await auditor.signIn('manager1');
  for (const [number, expected] of day.model.cards) {
    expect(await auditor.read(calls.card(number))).toMatchObject(expected);
  }
  for (const [id, { netSales, netRedeems, voids }] of day.model.shifts) {
    const { totals } = await auditor.read(calls.shift(id));
    expect(totals).toMatchObject({ netSales, netRedeems, void: { count: voids } });
  }
}

test('random days with mishaps leave every balance and total where a simple model has it', async () => {
  const days = fc.asyncProperty(fc.array(step, { minLength: 60, maxLength: 90 }), playDay);
  await fc.assert(days, { seed: 20_270_106, numRuns: 10, endOnFailure: true });
  expect([...booked].sort()).toEqual([
    'batch',
    'batchVoid',
    'load',
    'redeem',
    'rewardRedeem',
    'sell',
    'shift',
    'visit',
    'void',
  ]);
});

test('a second tap is ignored, and a tablet that cannot store sends nothing', async () => {
  const tablet = new UnluckyTablet(server, await server.addMerchant());
  await tablet.signIn('clerk1');
  const change = changes.openShift({ storeId: tablet.identity.stores[0].id });
  server.reset();

  const save = tablet.disk.set;
  tablet.disk.set = () => {
    throw new Error('Disk full');
  };
  await expect(tablet.writer.submit(change)).rejects.toThrow('Disk full');
  expect(server.requests).toEqual([]);

  tablet.disk.set = save;
  const outcomes = await Promise.all([tablet.writer.submit(change), tablet.writer.submit(change)]);
  expect(outcomes.map((outcome) => outcome?.kind)).toEqual(['booked', undefined]);
  expect(server.requests).toHaveLength(1);
});
