// The fixture is a backup that release 1.0.0 wrote, and the answers that its server gave.
import { readFileSync } from 'node:fs';
import type { IdentityReply, ShiftPageReply } from '@giftcards/rules';
import { sql } from 'kysely';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { startStandIn, type StandIn } from '../standIn';
import { endpointOf, ok, Tablet } from '../support/tablet';
import { freshDatabase } from '../support/world';

const fixture = (name: string) =>
  readFileSync(new URL(`../fixtures/release-1.0.0/${name}`, import.meta.url), 'utf8');
const released = JSON.parse(fixture('answers.json'));
let server: StandIn;

beforeAll(async () => {
  const database = await freshDatabase();
  await sql.raw(fixture('backup.sql')).execute(database);
  server = await startStandIn({ database, program: null });
  server.setClock(released.writtenAt);
});
afterAll(() => server.close());

/** Under the session from before the upgrade. A success must suit today's tablet. */
async function ask(path: string, request?: object) {
  const method = request ? 'POST' : 'GET';
  const reply = await fetch(server.url + path, {
    method,
    headers: { 'content-type': 'application/json', authorization: `Bearer ${released.token}` },
    body: JSON.stringify(request),
  });
  const body = await reply.json();
  if (reply.ok) endpointOf(method, path)!.reply.parse(body);
  return { status: reply.status, body };
}

const differences = async () =>
  (await verifyLedger({ database: server.database, onProgress: () => {} })).differences;

test('cards, shifts, batches, history and the session read as they did', async () => {
  expect(released.reads).toHaveLength(15);
  for (const { path, body } of released.reads) {
    expect(await ask(path), path).toMatchObject({ status: 200, body });
  }
  expect(await differences()).toEqual([]);
});

test('the tablets get names, the shifts their lines by person, and the sign-ins are events', async () => {
  const till = Object.assign(new Tablet(server.url), { token: released.token });
  const { tablet, stores, hasPin } = await ok(till.get<IdentityReply>('/auth/session'));
  const open = await till.shift(released.shiftId);
  expect([hasPin, open.tabletId, open.tabletName]).toEqual([false, tablet!.id, tablet!.name]);
  const pages = stores.map(({ id }) => ok(till.get<ShiftPageReply>(`/shifts?storeId=${id}`)));
  const shifts = (await Promise.all(pages)).flatMap((page) => page.shifts);
  expect(new Set(shifts.map(({ state }) => state)).size).toBe(2);
  for (const { tabletName, byUser, totals } of shifts) {
    expect(tabletName).toMatch(/^Till \d$/);
    const sold = byUser!.reduce((sum, { sales }) => sum + sales.amount, 0);
    expect(sold).toBe(totals.sell.amount + totals.load.amount);
  }
  const events = await server.database.selectFrom('events').select('kind').execute();
  expect(events).toContainEqual({ kind: 'signed_in' });
});

test('a repeat from before the upgrade gets its first answer', async () => {
  expect(released.writes).toHaveLength(24);
  for (const { path, request, status, body } of released.writes) {
    expect(await ask(path, request), request.clientRef).toMatchObject({ status, body });
  }
});

test('a receipt from before the upgrade is found by its reference', async () => {
  for (const id of [released.redeemId, released.batchId]) {
    const { body } = await ask(`/transactions?reference=${id.slice(-8)}`);
    expect(JSON.stringify(body)).toContain(`"id":"${id}"`);
  }
});

test('a batch and its void each fold into one row', async () => {
  const { body } = await ask(`/transactions?shiftId=${released.shiftId}&batches=folded`);
  const folded = (body as { transactions: { type: string; wholeBatch?: object }[] }).transactions;
  expect(folded.filter((row) => row.wholeBatch)).toMatchObject([
    { type: 'sell', wholeBatch: { cardCount: 2 } },
    { type: 'void', wholeBatch: { cardCount: 2 }, fromEarlierShift: true },
  ]);
});

test('the open shift trades on, voids what was booked before, and closes on the right totals', async () => {
  const { token, shiftId, cardNumber } = released;
  const till = Object.assign(new Tablet(server.url), { token, shiftId });
  const redeem = await ok(till.redeem(cardNumber, 800));
  expect(redeem.balanceAfter).toBe(3000);
  expect((await till.history())[0]).toEqual(redeem);
  expect(await ok(till.void({ id: released.redeemId }))).toMatchObject({ balanceAfter: 2500 });
  expect((await ok(till.voidBatch({ id: released.batchId }))).cardCount).toBe(2);
  const closed = await ok(till.close(shiftId, { posGiftSales: -4000, posGiftRedeems: 700 }));
  expect(closed.variance).toBe(0);
  await ok(new Tablet(server.url).signIn(released.login));
  expect(await differences()).toEqual([]);
});
