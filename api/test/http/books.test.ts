import { stepCardNumber, type Shift, type Transaction } from '@giftcards/rules';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { startStandIn } from '../standIn';
import { booksOf } from '../support/books';
import { ok, tabletOnShift, type Answer } from '../support/tablet';
import { AWKWARD } from '../support/tradingDay';
import { freshDatabase, HOUR, times, useWorld } from '../support/world';

const world = useWorld();
const books = () => booksOf(world.server, world.merchant.code);
const old = (index: number) => stepCardNumber(`${world.merchant.prefix}7700000000`, index);
const cents = (text = '') => Number(text.replace('.', ''));
const sum = (rows: Record<string, string>[], column: string) =>
  rows.reduce((total, row) => total + cents(row[column]), 0);

test("the events give away no clientRef, for which `settle` would tell a card's number", async () => {
  const clientRef = crypto.randomUUID();
  const approval = { userCode: 'manager1', password: world.merchant.password };
  const clerk = await world.onShift();
  await ok(clerk.link(world.card(0, 'loyalty'), '3125550199', { clientRef, approval }));
  expect(await books().csv('events')).toContain('phone_linked');
  expect(await books().csv('events')).not.toContain(clientRef);
});

test('a card that replaces a loyalty card is held by the store that issued it', async () => {
  await world.change((program) => (program.staff[1]!.displayName = '007'));
  const manager = await world.onShift('manager1');
  await ok(manager.replace(world.card(0, 'loyalty'), world.card(0)));
  await ok(manager.load(world.card(0), 5000));
  expect(await books().export('settlement')).toEqual([]);
  const sold = (await books().export('balances')).find(({ balance }) => balance === '50.00');
  expect(sold).toMatchObject({ selling_store: 'downtown' });
  expect((await books().export('transactions'))[0]).toMatchObject({ clerk: "'007" });
});

test('a void that an adjustment stands in the way of sends the clerk to head office', async () => {
  const till = await world.onShift();
  const sale = await ok(till.sell(world.card(0), 1000));
  const load = await ok(till.load(world.card(0), 1000));
  await books().adjust(world.card(0), -1500);
  for (const original of [load, sale]) {
    expect((await till.void(original)).body).toMatchObject({
      code: 'void_blocked_by_later_activity',
      message: expect.stringContaining('program administrator has since adjusted'),
    });
  }
});

test('stolen stock is among the balances, so that it stays frozen after a move', async () => {
  await world.server.freeze(world.card(7));
  expect(await books().export('balances')).toMatchObject([{ balance: '0.00', state: 'frozen' }]);
});

test('a row of each export says who did what, and no cell is a formula or a whole number', async () => {
  world.server.setClock('2027-03-10T07:30:00Z');
  await world.change((program) => (program.staff[0]!.displayName = '=Ann; "Lee"'));
  await books().import(`number,balance,phone\n${old(0)},25.00,312-555-0166`);
  const clerk = await world.onShift();
  const redeem = await ok(clerk.redeem(old(0), 1800, { entry: 'camera' }));
  const approval = { userCode: 'manager1', password: world.merchant.password };
  const reason = `-${AWKWARD}`;
  const refund = { type: 'refund', refundsTxnId: redeem.id, amount: 600, reason, approval };
  const { reference } = await ok(clerk.book(refund));
  await ok(clerk.close(clerk.shiftId, { posGiftRedeems: 1000, note: '@till 2', approval }));
  await books().adjust(old(0), -50);

  const [opening, ...rest] = await books().export('transactions');
  expect(opening).toMatchObject({
    type: 'opening',
    store: '',
    date: '2027-03-10',
    amount: '25.00',
  });
  expect(rest).toMatchObject([
    { type: 'redeem', balance_change: '-18.00', entry: 'camera', card: `•••• ${old(0).slice(-4)}` },
    {
      store: 'downtown',
      tablet: 'Till 1',
      clerk: `'=Ann; "Lee"`,
      approver: 'Demo Manager',
      reason: `'${reason}`,
      reference: expect.stringContaining(reference),
      refers_to: expect.stringContaining(redeem.reference),
    },
    { type: 'adjust', amount: '0.50', balance_change: '-0.50', reason: 'Goodwill' },
  ]);
  expect(await books().export('shifts')).toMatchObject([
    {
      net_redemptions: '12.00',
      pos_gift_redemptions: '10.00',
      variance: '-2.00',
      note: "'@till 2",
    },
  ]);
  expect(await books().export('balances')).toMatchObject([
    { balance: '12.50', phone: '(•••) •••-0166', selling_store: '', last_used: '2027-03-10' },
  ]);
  expect(await books().export('settlement')).toMatchObject([
    { from_store: '', to_store: 'downtown', amount: '12.00' },
  ]);
  const events = await books().export('events', { from: '2027-03-10', to: '2027-03-10' });
  expect(events.slice(-5).map(({ kind, user_code }) => `${kind} ${user_code}`.trim())).toEqual([
    'cards_imported',
    'signed_in clerk1',
    'approved clerk1',
    'approved clerk1',
    'card_adjusted',
  ]);
  for (const kind of ['transactions', 'shifts', 'balances', 'settlement', 'events'] as const) {
    const csv = await books().csv(kind);
    expect(csv[0]).toBe('\ufeff');
    expect(csv).not.toMatch(new RegExp(`${old(0)}|555-?0166`));
  }
  expect(await books().csv('balances', { fullNumbers: true })).toContain(
    `\n'${old(0)},12.50,0,312-555-0166,`,
  );
});

const ZONES = {
  downtown: 'America/Chicago',
  harbor: 'America/Los_Angeles',
  pier: 'Pacific/Auckland',
};
const STORES = Object.keys(ZONES) as (keyof typeof ZONES)[];
const ACTS = [
  ...['sell', 'sell', 'load', 'redeem', 'redeem', 'redeem', 'visit', 'cashOut', 'batch'],
  ...['void', 'void', 'refund', 'refund', 'replace', 'adjust', 'import', 'close', 'wait'],
] as const;
const step = fc.record({
  act: fc.constantFrom(...ACTS),
  store: fc.constantFrom(...STORES),
  pick: fc.nat(1000),
  amount: fc.integer({ min: 500, max: 3000 }),
});
const day = fc.integer({ min: 12, max: 16 }).map((date) => `2027-03-${date}`);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

/** Plays the steps, and keeps its own books from what the tablets and the operator were told. */
async function trade(steps: Step[]) {
  const merchant = (world.merchant = await world.server.addMerchant({ voidWindowMinutes: 9999 }));
  await world.change((program) => {
    program.stores.push({ code: 'pier', name: 'Pier', timezone: ZONES.pier });
    program.staff[1]!.stores.push('pier');
  });
  // The clocks change in America on the 14th.
  world.server.setClock('2027-03-13T02:00:00Z');
  const login = merchant.login('manager1');
  const tills = await Promise.all(
    STORES.map((store) => tabletOnShift(world.server.url, login, store)),
  );
  const shiftIds = tills.map((till) => till.shiftId);
  const cards = times(3, (index) => world.card(index));
  const homes = new Map<string, string>();
  const booked: (Transaction & { card: string })[] = [];
  const moves: { date: string; store: string; home: string; change: number }[] = [];
  let nextCard = cards.length;

  function note(card: string, store: string, change: number, at: Date | string) {
    const timeZone = ZONES[(store || 'downtown') as Step['store']];
    const date = new Date(at).toLocaleDateString('en-CA', { timeZone });
    moves.push({ date, store, home: homes.get(card) ?? '', change });
  }

  for (const { act, store, pick, amount } of steps) {
    const till = tills[STORES.indexOf(store)]!;
    const card = cards[pick % cards.length]!;
    async function book(call: Promise<Answer<Transaction>>, onCard = card) {
      const { status, body } = await call;
      if (status !== 200) return expect(status).toBeLessThan(500);
      if (body.type === 'sell') homes.set(onCard, store);
      booked.push({ ...body, card: onCard });
      note(onCard, store, body.balanceDelta!, body.createdAt);
    }
    const recent = (fits: (each: Transaction) => boolean) =>
      booked.filter(fits).at(-1 - (pick % 2));

    if (act === 'wait') {
      world.server.advanceClock((12 + (pick % 12)) * HOUR);
      for (const each of tills) await ok(each.signIn(login));
    } else if (act === 'close') {
      await ok(till.close());
      shiftIds.push((await ok(till.open(store))).id);
    } else if (act === 'import') {
      const number = old(nextCard++);
      await books().import(`number,balance\n${number},${amount}`, { cents: true });
      cards.push(number);
      note(number, '', amount, world.server.now());
    } else if (act === 'adjust') {
      const done = await books()
        .adjust(card, amount - 1500, pick % 3)
        .catch(() => null);
      if (done) note(card, '', amount - 1500, done.booked.createdAt);
    } else if (act === 'batch') {
      const numbers = times(2, () => world.card(nextCard++));
      const { createdAt } = await ok(till.batch(numbers, amount));
      for (const number of numbers)
        note(number, homes.set(number, store) && store, amount, createdAt);
      cards.push(...numbers);
    } else if (act === 'replace') {
      const newCardNumber = world.card(nextCard++);
      const { status } = await till.book({
        type: act,
        cardNumber: card,
        newCardNumber,
        reason: 'Lost',
      });
      if (status === 200) homes.set(newCardNumber, homes.get(card) ?? '');
      cards.unshift(newCardNumber);
    } else if (act === 'void') {
      const original = recent((each) => each.storeId === till.storeId(store));
      if (original) await book(till.void(original), original.card);
    } else if (act === 'refund') {
      const redeem = recent((each) => each.type === 'redeem');
      const refund = { type: act, refundsTxnId: redeem?.id, amount: 100, reason: 'Cold' };
      if (redeem) await book(till.book(refund), redeem.card);
    } else {
      const whole = act === 'cashOut' ? (await till.card(card)).balance : amount;
      await book(
        till.book({ type: act, cardNumber: card, amount: act === 'redeem' ? amount >> 2 : whole }),
      );
    }
  }
  const shifts: Shift[] = await Promise.all(shiftIds.map((id) => tills[0]!.shift(id)));
  return { moves, homes, shifts, cards: await Promise.all(cards.map(tills[0]!.card)) };
}

test('for any history and dates, every export, the report, the shifts and the cards agree', async () => {
  const elsewhere = await startStandIn({ database: await freshDatabase(), program: null });
  const history = fc.array(step, { minLength: 45, maxLength: 45 });
  const periods = fc.array(
    fc.tuple(day, day).map((days) => days.sort()),
    { minLength: 3, maxLength: 3 },
  );
  const seen = new Set<string>();

  const agree = fc.asyncProperty(history, periods, async (steps, spans) => {
    const { moves, homes, shifts, cards } = await trade(steps);
    const changeOf = (some: typeof moves) => some.reduce((total, move) => total + move.change, 0);
    for (const [from, to] of [...spans, ['2027-01-01', '2028-01-01'] as const]) {
      const within = moves.filter(({ date }) => date >= from && date <= to);
      const closing = changeOf(moves.filter(({ date }) => date <= to));
      const report = await books().report(from, to);
      const entries = await books().export('transactions', { from, to });
      expect(cents(report.at(-1)!.outstanding_liability)).toBe(closing);
      expect(cents(report[0]!.outstanding_liability) + sum(report, 'liability_change')).toBe(
        closing,
      );
      expect(sum(await books().export('balances', { to }), 'balance')).toBe(closing);
      expect(sum(entries, 'balance_change')).toBe(changeOf(within));
      for (const row of report.slice(1, -1)) {
        const isOfRow = (each: { date?: string; store?: string }) =>
          each.date === row.date && each.store === row.store;
        const total = (columns: string) =>
          columns.split(' ').reduce((all, each) => all + cents(row[each]), 0);
        const added = total(
          'sales loads refunds openings adjustments voided_redemptions voided_cash_outs',
        );
        const taken = total('redemptions cash_outs voided_sales voided_loads voided_refunds');
        expect([
          cents(row.liability_change),
          added - taken,
          sum(entries.filter(isOfRow), 'balance_change'),
        ]).toEqual(times(3, () => changeOf(within.filter(isOfRow))));
      }

      const owes = (home: string, store: string) =>
        store === ''
          ? 0
          : -changeOf(within.filter((move) => move.home === home && move.store === store));
      const debts = ['', ...STORES]
        .flatMap((one, _, all) =>
          all.map((other) => [one, other, owes(one, other) - owes(other, one)] as const),
        )
        .filter(([, , amount]) => amount > 0);
      const settlement = await books().export('settlement', { from, to });
      expect(settlement.map((row) => [row.from_store, row.to_store, cents(row.amount)])).toEqual(
        debts,
      );
    }

    const entries = await books().export('transactions');
    for (const { type, voids_type } of entries) seen.add(voids_type ? 'void' : type!);
    const exported = await books().export('shifts');
    expect(exported).toHaveLength(shifts.length);
    for (const { id, totals } of shifts) {
      const row = exported.find((each) => each.id === id)!;
      const ofShift = entries.filter((each) => each.shift_id === id);
      expect([
        cents(row.net_sales),
        cents(row.net_redemptions),
        sum(ofShift, 'balance_change'),
      ]).toEqual([totals.netSales, totals.netRedeems, totals.liabilityChange]);
    }

    const balances = await books().export('balances', { fullNumbers: true });
    for (const { number, balance, points, state } of cards.filter(
      (card) => card.recent.length > 0,
    )) {
      const row = balances.find((each) => each.number === `'${number}`)!;
      const home = state === 'inactive' ? '' : (homes.get(number) ?? '');
      expect([cents(row.balance), Number(row.points), row.state, row.selling_store]).toEqual([
        balance,
        points,
        state,
        home,
      ]);
    }
    await elsewhere.apply(world.merchant.program);
    const moved = booksOf(elsewhere, world.merchant.code);
    await moved.import(await books().csv('balances', { fullNumbers: true }));
    const holdings = (rows: typeof balances) =>
      rows.filter((row) => row.state !== 'inactive').map((row) => Object.values(row).slice(0, 7));
    expect(holdings(await moved.export('balances', { fullNumbers: true }))).toEqual(
      holdings(balances),
    );
  });
  await fc.assert(agree, { seed: 17, numRuns: 3, endOnFailure: true }).finally(elsewhere.close);
  expect([...seen].sort().join(' ')).toBe(
    'adjust cashOut load opening redeem refund replace sell visit void',
  );
  expect(await books().differences()).toEqual([]);
}, 120_000);
