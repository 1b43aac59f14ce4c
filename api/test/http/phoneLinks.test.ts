import { randomUUID } from 'node:crypto';
import type { GuestAccount } from '@giftcards/rules';
import { expect, test } from 'vitest';
import { PASSWORD } from '../support/merchants';
import { ok, type Tablet } from '../support/tablet';
import { countCodes, times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const approval = { userCode: 'manager1', password: PASSWORD };
const [PHONE, OTHER] = ['2025550177', '2025550188'];

async function cardsOf(till: Tablet, phone: string) {
  const path = `/accounts?phone=${encodeURIComponent(phone)}`;
  const { accounts } = await ok(till.get<{ accounts: GuestAccount[] }>(path));
  return accounts.flatMap(({ cards }) => cards.map(({ number }) => number));
}

test('a clerk links a card that has no number, and a change or removal takes a manager', async () => {
  const clerk = await world.onShift();
  await ok(clerk.sell(card(0), 1000));
  const first = { clientRef: randomUUID() };
  const linked = await ok(clerk.link(card(0), '+1 (202) 555-0177', first));
  expect(linked).toMatchObject({ number: card(0), balance: 1000, phoneLast4: '0177' });
  expect(await cardsOf(clerk, PHONE)).toEqual([card(0)]);
  await ok(clerk.link(card(0), PHONE));
  expect((await clerk.link(card(0), OTHER)).code).toBe('approval_required');
  expect((await clerk.link(card(0), null)).code).toBe('approval_required');
  await ok(clerk.link(card(0), OTHER, { approval }));
  expect(await ok(clerk.link(card(0), PHONE, first))).toEqual(linked);
  expect([await cardsOf(clerk, PHONE), await cardsOf(clerk, OTHER)]).toEqual([[], [card(0)]]);
  expect(await ok(clerk.link(card(0), null, { approval }))).toMatchObject({ accountId: null });

  const events = await world.events('phone_linked', 'phone_unlinked', 'approved');
  expect(events).toMatchObject([
    { kind: 'phone_linked', details: { cardLast4: card(0).slice(-4), phoneLast4: '0177' } },
    { kind: 'phone_linked', details: { phoneLast4: '0188', formerPhoneLast4: '0177' } },
    { kind: 'approved' },
    { kind: 'phone_unlinked' },
    { kind: 'approved' },
  ]);
  const kept = JSON.stringify([events, world.logLines]);
  for (const number of [card(0), PHONE, OTHER]) expect(kept).not.toContain(number);
});

test('it takes an active card and a real number, and counts as a lookup', async () => {
  const clerk = await world.onShift();
  await ok(clerk.sell(card(1), 1000));
  await world.server.freeze(card(1));
  await world.change(({ merchant }) => (merchant.lookupLimit = 2));
  expect((await clerk.link(card(0), PHONE)).code).toBe('card_not_active');
  expect((await clerk.link(card(1), PHONE)).code).toBe('card_frozen');
  expect((await clerk.link(card(1), '555-0177')).code).toBe('invalid_request');
  expect((await clerk.link(card(5, 'loyalty'), PHONE)).code).toBe('too_many_attempts');
});

test("a clerk's eleventh card on one number takes a manager, however they are sent", async () => {
  const clerk = await world.onShift();
  const numbers = times(13, (n) => card(n + 5, 'loyalty'));
  const answers = await Promise.all(numbers.map((number) => clerk.link(number, PHONE)));
  expect(countCodes(answers)).toEqual({ ok: 10, approval_required: 3 });
  await ok(clerk.link(card(30, 'loyalty'), PHONE, { approval }));
});

test("a voided sale sheds its buyer's number, which would find the next buyer's money", async () => {
  const clerk = await world.onShift();
  const sale = await ok(clerk.sell(card(0), 1000));
  await ok(clerk.link(card(0), PHONE));
  await ok(clerk.void(await ok(clerk.redeem(card(0), 1))));
  expect(await cardsOf(clerk, PHONE)).toEqual([card(0)]);
  await ok(clerk.void(sale));
  expect(await cardsOf(clerk, PHONE)).toEqual([]);
});

test("apply does not give a removed link back to a card's next buyer", async () => {
  await world.change(({ guests }) => guests[0]!.cardNumbers.push(card(0)));
  const manager = await world.onShift('manager1');
  const sale = await ok(manager.sell(card(0), 1000));
  await ok(manager.link(card(0), null));
  await ok(manager.void(sale));
  await ok(manager.sell(card(0), 9000));
  await world.change(() => {});
  expect(await cardsOf(manager, world.merchant.phone)).not.toContain(card(0));
});

test('apply undoes its own links only', async () => {
  const manager = await world.onShift('manager1');
  const [removed, own, added, claimed] = [0, 1, 5, 6].map((n) => card(n, 'loyalty'));
  await ok(manager.link(removed!, null));
  await ok(manager.link(added!, world.merchant.phone));
  await ok(manager.link(claimed!, OTHER));
  await world.change(({ guests }) => (guests[0]!.cardNumbers = [removed!, claimed!]));
  expect(await cardsOf(manager, world.merchant.phone)).toEqual([added]);
  expect(await cardsOf(manager, OTHER)).toEqual([claimed]);
  expect((await manager.card(own!)).accountId).toBeNull();
});
