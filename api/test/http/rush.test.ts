// Operations that are posted in one turn of the event loop form one group.
import { randomUUID } from 'node:crypto';
import type { Transaction, TransactionRequest } from '@giftcards/rules';
import { sql } from 'kysely';
import { afterEach, expect, test } from 'vitest';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { postTransaction } from '../../src/services/ledger/transactions';
import type { Refused } from '../../src/services/refused';
import { ledgerOn } from '../support/ledger';
import { ok, tabletOnShift, type Tablet } from '../support/tablet';
import { times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

/** Each request's balance after it, or its refusal's code. */
async function together(
  requests: [till: Pick<Tablet, 'token' | 'shiftId'>, fields: object][],
  beforePosting = async (): Promise<unknown> => null,
) {
  const ledger = ledgerOn(world.server);
  const callers = await Promise.all(requests.map(([{ token }]) => ledger.identifyCaller(token)));
  await beforePosting();
  return Promise.all(
    requests.map(([{ shiftId }, fields], at) =>
      postTransaction(ledger, callers[at]!, {
        clientRef: randomUUID(),
        shiftId,
        ...fields,
      } as TransactionRequest).then(
        (booked) => booked.balanceAfter,
        (error: Refused) => error.refusal.code,
      ),
    ),
  );
}

/** How many commits wrote these cards' entries. */
async function commitsOf(...numbers: string[]) {
  const commits = sql`select distinct xmin::text from entries where card_number = any(${numbers})`;
  return (await commits.execute(world.server.database)).rows.length;
}

const on = (cardNumber: string, type: string, amount: number) => ({ type, cardNumber, amount });
const voidOf = ({ id }: Transaction) => ({ type: 'void', voidsTxnId: id, reason: 'Error' });

afterEach(async () => {
  const { database } = world.server;
  expect((await verifyLedger({ database, onProgress: () => {} })).differences).toEqual([]);
});

test('changes to one card are judged in turn, each on what the last one left', async () => {
  const [one, two] = [await world.onShift(), await world.onShift()];
  expect(
    await together([
      [one, on(card(0), 'sell', 1000)],
      [two, on(card(0), 'redeem', 600)],
      [one, on(card(0), 'redeem', 600)],
      [two, on(card(0), 'sell', 1000)],
      [one, on(card(0), 'redeem', 400)],
    ]),
  ).toEqual([1000, 400, 'insufficient_balance', 'card_already_active', 0]);
  expect((await one.card(card(0))).recent.map((row) => row.balanceAfter)).toEqual([0, 400, 1000]);
  expect(await commitsOf(card(0))).toBe(1);
});

test('a card stays activated as of its sale, whatever follows in that commit or a later one', async () => {
  const till = await world.onShift();
  await together([
    [till, on(card(0), 'sell', 1000)],
    [till, on(card(0), 'redeem', 1)],
  ]);
  world.server.advanceClock(60_000);
  await ok(till.load(card(0), 500));
  const { activatedAt, recent } = await till.card(card(0));
  expect(activatedAt).toBe(recent[2]!.createdAt);
});

test('a void sees what its own group does to the card', async () => {
  const till = await world.onShift();
  const sales = [await ok(till.sell(card(0), 1000)), await ok(till.sell(card(1), 1000))];
  expect(
    await together([
      [till, on(card(0), 'load', 500)],
      [till, voidOf(sales[0]!)],
      [till, voidOf(sales[1]!)],
      [till, voidOf(sales[1]!)],
      [till, on(card(1), 'sell', 700)],
    ]),
  ).toEqual([1500, 'void_blocked_by_later_activity', 0, 'already_voided', 700]);
  const { activatedAt, recent } = await till.card(card(1));
  expect(activatedAt).toBe(recent[0]!.createdAt);
});

test('copies of one request in one group are booked once', async () => {
  const till = await world.onShift();
  const clientRef = randomUUID();
  expect(
    await together([
      [till, { ...on(card(0), 'sell', 1000), clientRef }],
      [till, { ...on(card(1), 'sell', 2000), clientRef: clientRef.toUpperCase() }],
    ]),
  ).toEqual([1000, 1000]);
  expect(await till.history()).toHaveLength(1);
});

test('a repeat in a group does not answer for the others, who still share a commit', async () => {
  const till = await world.onShift();
  const { clientRef } = await ok(till.sell(card(0), 1000));
  expect(
    await together([
      [till, on(card(1), 'sell', 600)],
      [till, { ...on(card(0), 'redeem', 100), clientRef }],
      [till, on(card(2), 'sell', 700)],
    ]),
  ).toEqual([600, 1000, 700]);
  expect(await commitsOf(card(1), card(2))).toBe(1);
});

test('a shift that closed after its session was read refuses only its own', async () => {
  const [closing, other] = [await world.onShift('manager1'), await world.onShift()];
  const requests: Parameters<typeof together>[0] = [
    [closing, on(card(0), 'sell', 600)],
    [other, on(card(0), 'sell', 700)],
    [other, on(card(1), 'sell', 800)],
  ];
  expect(await together(requests, () => ok(closing.close()))).toEqual(['no_open_shift', 700, 800]);
  expect(await commitsOf(card(0), card(1))).toBe(1);
});

test('merchants that share a commit do not touch each other', async () => {
  const till = await world.onShift();
  const other = await world.server.addMerchant();
  const theirs = await tabletOnShift(world.server.url, other.login('clerk1'));
  expect(
    await together([
      [till, on(card(0), 'sell', 1000)],
      [theirs, on(card(0), 'redeem', 100)],
      [{ token: theirs.token, shiftId: till.shiftId }, on(card(0), 'redeem', 100)],
      [theirs, on(other.card(0), 'sell', 2000)],
      [till, on(other.card(0), 'redeem', 100)],
    ]),
  ).toEqual([1000, 'card_not_in_program', 'no_open_shift', 2000, 'card_not_in_program']);
  expect(await commitsOf(card(0), other.card(0))).toBe(1);

  const [sale] = await till.history();
  const clientRef = randomUUID();
  expect(
    await together([
      [theirs, voidOf(sale!)],
      [till, { ...voidOf(sale!), clientRef }],
      [theirs, { ...on(other.card(0), 'redeem', 100), clientRef }],
    ]),
  ).toEqual(['not_found', 0, 1900]);
});

test('callers that share a read are each given their own session', async () => {
  const [clerk, gone] = [await world.onShift(), await world.signedIn('clerk2')];
  const manager = await world.signedIn('manager1');
  await ok(gone.post('/auth/sign-out'));
  const { identifyCaller } = ledgerOn(world.server);
  const tokens = [clerk.token, `${clerk.token}x`, gone.token, 'nonsense', manager.token];
  const found = tokens.map((token) =>
    identifyCaller(token).then(
      ({ role, shift }) => [role, shift?.id],
      (error: Refused) => error.message,
    ),
  );
  expect(await Promise.all(found)).toEqual([
    ['clerk', clerk.shiftId],
    'Sign in to continue.',
    'You signed out. Sign in to continue.',
    'Sign in to continue.',
    ['manager', undefined],
  ]);
});

test('more requests than one group holds are all booked', async () => {
  const till = await world.onShift();
  await ok(till.sell(card(0), 500));
  const balances = await together(times(200, () => [till, on(card(0), 'redeem', 1)]));
  expect(balances.sort()).toEqual(times(200, (n) => 300 + n));
});
