// Many tablets at once, through two real server processes on one PostgreSQL.
import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, beforeEach, afterEach, expect, inject, test } from 'vitest';
import { connectPostgres, type Database } from '../../src/database/connection';
import { applyProgram } from '../../src/operator/provisioning/applyProgram';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { uniqueMerchant } from '../support/merchants';
import { startServerProcess, type ServerProcess } from '../support/serverProcess';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { countCodes, times } from '../support/world';
import { createDatabaseOn } from '../temporaryPostgres';

const ROUNDS = 20;
const merchant = uniqueMerchant();
let database: Database;
let servers: ServerProcess[];
let tills: Tablet[];
let cardsUsed = 0;

const nextCard = () => merchant.card(cardsUsed++);
const onEveryTill = <Value>(act: (till: Tablet, index: number) => Promise<Value>) =>
  Promise.all(tills.map(act));

/** The same session, through the other server. */
function twinOf(till: Tablet) {
  const other = servers.find((server) => server.url !== till.url)!;
  const { token, shiftId, identity } = till;
  return Object.assign(new Tablet(other.url, till.deviceId), { token, shiftId, identity });
}

beforeAll(async () => {
  const url = await createDatabaseOn(inject('clusterUrl')!);
  // Both find the database empty, and both set out to migrate it.
  servers = await Promise.all(times(2, () => startServerProcess({ location: { url } })));
  database = connectPostgres(url);
  await applyProgram(database, merchant.program);
});

beforeEach(async () => {
  const login = merchant.login('manager1');
  tills = await Promise.all(times(12, (n) => tabletOnShift(servers[n % 2]!.url, login)));
});

afterEach(async () => {
  expect((await verifyLedger({ database, onProgress: () => {} })).differences).toEqual([]);
});

afterAll(() => Promise.all([...servers.map((server) => server.stop()), database.destroy()]));

async function soldCard(amount: number) {
  const number = nextCard();
  return { number, sale: await ok(tills[0]!.sell(number, amount)) };
}

test('no overdraft, of money or of points', async () => {
  const { id: rewardId } = (await tills[0]!.program()).rewards[0]!;
  for (let round = 0; round < ROUNDS; round++) {
    const { number } = await soldCard(3500);
    await ok(tills[0]!.visit(number, 12_000));
    const redeems = await onEveryTill((till) => till.redeem(number, 1000));
    expect(countCodes(redeems)).toEqual({ ok: 3, insufficient_balance: 9 });
    expect(redeems.flatMap(({ body }) => body.balanceAfter ?? []).sort((a, b) => a - b)).toEqual([
      500, 1500, 2500,
    ]);
    const rewards = await onEveryTill((till) => till.reward(number, rewardId));
    expect(countCodes(rewards)).toEqual({ ok: 2, insufficient_points: 10 });
  }
});

test('no balance over the maximum', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { number } = await soldCard(30_000);
    const loads = await onEveryTill((till) => till.load(number, 30_000));
    expect(countCodes(loads)).toEqual({ ok: 2, max_balance_exceeded: 10 });
  }
});

test('no card sold twice, and no double void', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const number = nextCard();
    const sales = await onEveryTill((till) => till.sell(number, 1000));
    expect(countCodes(sales)).toEqual({ ok: 1, card_already_active: 11 });
    const redeem = await ok(tills[0]!.redeem(number, 400));
    const voids = await onEveryTill((till) => till.void(redeem));
    expect(countCodes(voids)).toEqual({ ok: 1, already_voided: 11 });
    expect((await tills[0]!.card(number)).balance).toBe(1000);
  }
});

test('no sale voided under a later load', async () => {
  for (let round = 0; round < 3 * ROUNDS; round++) {
    const { number, sale } = await soldCard(1000);
    const answers = await Promise.all([tills[1]!.void(sale), tills[2]!.load(number, 2000)]);
    expect([
      ['ok', 'card_not_active'],
      ['void_blocked_by_later_activity', 'ok'],
    ]).toContainEqual(answers.map((answer) => answer.code));
  }
});

test('overlapping batches, in any order, sell each card once and void it once', async () => {
  for (let round = 0; round < 5; round++) {
    const numbers = times(60, nextCard);
    const batches = await onEveryTill((till, n) =>
      ok(till.batch((n % 2 ? numbers : numbers.toReversed()).slice(n), 1000)),
    );
    expect(batches.reduce((sum, batch) => sum + batch.cardCount, 0)).toBe(60);
    const biggest = batches.reduce((one, other) => (other.total > one.total ? other : one));
    const voids = await onEveryTill((till) => ok(till.voidBatch(biggest)));
    expect(voids.reduce((sum, undone) => sum + undone.cardCount, 0)).toBe(biggest.cardCount);
  }
});

test("managers voiding on each other's shifts never deadlock", async () => {
  const { number } = await soldCard(50_000);
  for (let round = 0; round < ROUNDS; round++) {
    const redeems = await onEveryTill((till) => ok(till.redeem(number, 100)));
    await onEveryTill((till, n) => ok(till.void(redeems[n ^ 1]!)));
  }
  expect((await tills[0]!.card(number)).balance).toBe(50_000);
});

test('a write is in the closing report, or is refused', async () => {
  const { number } = await soldCard(50_000);
  for (const till of tills.slice(1)) {
    const both = [till, twinOf(till)];
    const first = times(6, (n) => both[n % 2]!.redeem(number, 10));
    const closing = Promise.race(first).then(() => ok(tills[0]!.close(till.shiftId)));
    const second = first.map((sent, n) => sent.then(() => both[n % 2]!.redeem(number, 10)));
    const { ok: landed, no_open_shift: refused = 0 } = countCodes(
      await Promise.all([...first, ...second]),
    );
    expect(landed! + refused).toBe(12);
    expect((await closing).totals.redeem.count).toBe(landed);
    expect(await till.history()).toHaveLength(landed!);
  }
});

test('one clientRef has one result, against its copies and against settle', async () => {
  const { number } = await soldCard(50_000);
  let balance = 50_000;
  for (let round = 0; round < 2 * ROUNDS; round++) {
    const clientRef = randomUUID();
    const copies = onEveryTill((till, n) => till.redeem(number, n + 1, { clientRef }));
    const settled = await ok(tills[round % 2]!.settle(clientRef));
    const answers = await copies;
    for (const { body } of answers) expect(body).toEqual(settled.body ?? answers[0]!.body);
    if (settled.outcome === 'done') balance -= answers[0]!.body.amount;
    else expect(answers[0]!.code).toBe('request_cancelled');
    expect((await tills[0]!.card(number)).balance).toBe(balance);
  }
});

test('one shift is opened, and closed once', async () => {
  const both = [tills[0]!, twinOf(tills[0]!)];
  let shiftId = tills[0]!.shiftId;
  for (let round = 0; round < ROUNDS; round++) {
    const closes = await Promise.all(times(4, (n) => both[n % 2]!.close(shiftId)));
    expect(countCodes(closes)).toEqual({ ok: 1, shift_closed: 3 });
    const opens = await Promise.all(times(4, (n) => both[n % 2]!.open()));
    expect(countCodes(opens)).toEqual({ ok: 1, shift_already_open: 3 });
    shiftId = opens.find((answer) => answer.code === 'ok')!.body.id;
  }
});

test('both servers share one count of wrong passwords', async () => {
  const login = { ...merchant.login('clerk2'), password: 'a-guess' };
  const guesses = times(30, (n) => new Tablet(servers[n % 2]!.url).signIn(login));
  expect(countCodes(await Promise.all(guesses))).toEqual({
    invalid_credentials: 5,
    too_many_attempts: 25,
  });
});

test('a disabled user is stopped on both servers at once', async () => {
  const clerk = await tabletOnShift(servers[0]!.url, merchant.login('clerk1'));
  const both = [clerk, twinOf(clerk)];
  for (const till of both) await ok(till.get('/stores'));
  merchant.program.staff[0]!.disabled = true;
  await applyProgram(database, merchant.program);
  for (const till of both) expect((await till.get('/stores')).message).toBe('Account disabled');
});

test('refunds never pass their redeem, and it is voided or refunded, not both', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const { number } = await soldCard(5000);
    const first = await ok(tills[0]!.redeem(number, 1800));
    const refunds = await onEveryTill((till) => till.refund(first, 500));
    expect(countCodes(refunds)).toEqual({ ok: 3, refund_not_allowed: 9 });
    const second = await ok(tills[0]!.redeem(number, 700));
    const undoings = await onEveryTill((till, n) =>
      (n + round) % 3 === 0 ? till.void(second) : till.refund(second, 700),
    );
    expect(countCodes(undoings).ok).toBe(1);
    expect((await tills[0]!.card(number)).balance).toBe(4700);
  }
});

test('a card is replaced once, replaces once, and loses nothing to what races with that', async () => {
  for (let round = 0; round < ROUNDS; round++) {
    const [{ number }, rival] = [await soldCard(5000), await soldCard(500)];
    const redeem = await ok(tills[0]!.redeem(number, 1000));
    const fresh = times(3, nextCard);
    const moves = [
      (till: Tablet, n: number) => till.replace(number, fresh[n % 3]!),
      (till: Tablet) => till.refund(redeem, 300),
      (till: Tablet) => till.redeem(number, 100),
    ];
    const [answers] = await Promise.all([
      onEveryTill((till, n) => moves[(Math.floor(n / 4) + round) % 3]!(till, n)),
      tills[1]!.replace(rival.number, fresh[0]!),
    ]);
    const booked = (type: string) => answers.filter(({ body }) => body.type === type).length;
    expect([booked('replace'), booked('refund')]).toEqual([1, 3]);
    const cards = await Promise.all([rival.number, ...fresh].map(tills[0]!.card));
    const held = cards.flatMap(({ balance }) => balance || []).sort((a, b) => a - b);
    expect(held).toEqual([500, 4900 - 100 * booked('redeem')]);
  }
});
