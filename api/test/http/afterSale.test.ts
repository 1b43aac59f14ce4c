import type { Transaction } from '@giftcards/rules';
import { afterEach, describe, expect, test } from 'vitest';
import { setFrozen } from '../../src/operator/provisioning/issuedCards';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { PASSWORD } from '../support/merchants';
import { ok } from '../support/tablet';
import { HOUR, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const approval = { userCode: 'manager1', password: PASSWORD };

/** A manager's till, and a card sold for 5000 that has paid 1800. */
async function afterRedeem() {
  const till = await world.onShift('manager1', 'downtown');
  const sale = await ok(till.sell(card(0), 5000));
  return { till, sale, redeem: await ok(till.redeem(card(0), 1800)) };
}

afterEach(async () => {
  const context = { database: world.server.database, onProgress() {} };
  expect((await verifyLedger(context)).differences).toEqual([]);
});

describe('a refund', () => {
  test('puts money back and takes from the net redemptions', async () => {
    const { till, redeem } = await afterRedeem();
    expect(await ok(till.refund(redeem, 600))).toMatchObject({
      type: 'refund',
      amount: 600,
      balanceAfter: 3800,
      refundsTxnId: redeem.id,
      refundsReference: redeem.reference,
    });
    expect((await till.shift()).totals).toMatchObject({
      refund: { count: 1, amount: 600 },
      netSales: 5000,
      netRedeems: 1200,
      liabilityChange: 3800,
    });
  });

  test('never passes what is unrefunded, and stands in the way of a void until it is voided', async () => {
    const { till, sale, redeem } = await afterRedeem();
    const refund = await ok(till.refund(redeem, 600));
    expect(await till.refund(redeem, 1201)).toMatchObject({
      code: 'refund_not_allowed',
      message: 'Only $12.00 is left to refund.',
    });
    expect((await till.refund(redeem, 0)).code).toBe('amount_out_of_range');
    expect((await till.refund(sale, 1)).code).toBe('refund_not_allowed');
    expect((await till.refund(refund, 1)).code).toBe('refund_not_allowed');
    expect((await till.void(redeem)).code).toBe('void_blocked_by_later_activity');
    await ok(till.void(refund));
    await ok(till.void(await ok(till.refund(redeem, 1800))));
    await ok(till.void(redeem));
    await ok(till.void(sale));
    await ok(till.sell(card(0), 500));
    expect((await till.refund(redeem, 1)).code).toBe('refund_not_allowed');
    expect((await till.shift()).totals).toMatchObject({ netRedeems: 0, liabilityChange: 500 });
  });

  test('is given at any age, at any store and above the maximum balance, but not to a frozen card', async () => {
    const { redeem } = await afterRedeem();
    await world.change(({ merchant }) =>
      Object.assign(merchant, { maxBalance: 3200, maxLoad: 3200 }),
    );
    world.server.advanceClock(400 * 24 * HOUR);
    const harbor = await world.onShift('manager2');
    expect(await ok(harbor.refund(redeem, 1000))).toMatchObject({ balanceAfter: 4200 });
    expect((await harbor.shift()).totals.netRedeems).toBe(-1000);
    await world.server.freeze(card(0));
    expect((await harbor.refund(redeem, 1)).code).toBe('card_frozen');
  });

  test('goes to the last of the cards that replaced its own', async () => {
    const { till, redeem } = await afterRedeem();
    const early = await ok(till.refund(redeem, 100));
    await ok(till.replace(card(0), card(1)));
    await ok(till.replace(card(1), card(2)));
    const refund = await ok(till.refund(redeem, 1700));
    expect(refund).toMatchObject({ cardLast4: card(2).slice(-4), balanceAfter: 5000 });
    expect((await till.refund(redeem, 1)).code).toBe('refund_not_allowed');
    expect((await till.void(early)).code).toBe('card_frozen');
    expect(await ok(till.void(refund))).toMatchObject({ balanceAfter: 3300 });
  });

  test('sent together to a replacement, each counts those before it', async () => {
    const { till, redeem } = await afterRedeem();
    const other = await ok(till.redeem(card(0), 100));
    await ok(till.replace(card(0), card(1)));
    await Promise.all(
      [redeem, other, redeem, other, redeem].map((of) => till.refund(of, of.amount)),
    );
    expect((await till.card(card(1))).balance).toBe(5000);
  });
});

describe('a cash-out', () => {
  test('empties the card, which stays active, and counts as tender', async () => {
    const { till } = await afterRedeem();
    await ok(till.redeem(card(0), 2750));
    const cashOut = await ok(till.cashOut(card(0), 450));
    expect(await till.card(card(0))).toMatchObject({ state: 'active', balance: 0 });
    expect((await till.shift()).totals).toMatchObject({
      cashOut: { count: 1, amount: 450 },
      netSales: 5000,
      netRedeems: 5000,
    });
    expect((await till.cashOut(card(0), 0)).code).toBe('insufficient_balance');
    expect((await till.refund(cashOut, 450)).code).toBe('refund_not_allowed');
    expect(await ok(till.void(cashOut))).toMatchObject({ balanceAfter: 450 });
    expect((await till.shift()).totals.netRedeems).toBe(4550);
  });

  test('pays only the balance that was shown, and a wrong guess counts as a lookup', async () => {
    const { till } = await afterRedeem();
    await ok(till.sell(card(1), 500));
    await world.change(({ merchant }) => (merchant.lookupLimit = 1));
    expect((await till.cashOut(card(0), 3199)).code).toBe('figures_changed');
    expect((await till.cashOut(card(0), 3201)).code).toBe('figures_changed');
    expect((await till.cashOut(card(1), 1)).code).toBe('too_many_attempts');
  });

  test("needs a manager above the store's limit, and above the limit for a card not scanned", async () => {
    const clerk = await world.onShift();
    await ok(clerk.batch([card(0), card(1)], 500));
    await ok(clerk.sell(card(2), 501));
    expect((await clerk.cashOut(card(0), 500)).code).toBe('approval_required');
    await world.change(({ stores }) => (stores[0]!.cashOutLimit = 500));
    await ok(clerk.cashOut(card(0), 500));
    expect((await clerk.cashOut(card(2), 501)).code).toBe('approval_required');
    await ok(clerk.cashOut(card(2), 501, { approval }));
    await world.change(({ merchant }) => (merchant.approvalWithoutCardAbove = 100));
    expect((await clerk.cashOut(card(1), 500, { entry: 'phone' })).code).toBe('approval_required');
    await ok(clerk.cashOut(card(1), 500, { entry: 'reader' }));
  });
});

describe('a replacement', () => {
  test('moves the balance and points, counts once and changes no total', async () => {
    const till = await world.onShift('manager1');
    await ok(till.sell(card(0), 2700));
    await ok(till.visit(card(0), 3500));
    const before = (await till.shift()).totals;
    const [oldLast4, newLast4] = [card(0).slice(-4), card(1).slice(-4)];
    const replacement = await ok(till.replace(card(0), card(1)));
    expect(await till.card(card(0))).toMatchObject({
      state: 'frozen',
      balance: 0,
      points: 0,
      replacedByLast4: newLast4,
    });
    expect(replacement).toMatchObject({
      amount: 2700,
      pointsDelta: -35,
      replacedByLast4: newLast4,
    });
    expect(await till.card(card(1))).toMatchObject({
      state: 'active',
      balance: 2700,
      points: 35,
      activatedAt: replacement.createdAt,
      recent: [{ type: 'replace', balanceDelta: 2700, replacesLast4: oldLast4 }],
    });
    expect((await till.shift()).totals).toEqual({ ...before, replace: { count: 1, amount: 2700 } });
    expect(await till.history(till.shiftId, '&type=replace&batches=folded')).toEqual([replacement]);
    await ok(till.close(till.shiftId, { posGiftSales: 2700 }));
  });

  test('is for good: nothing on the old card is used, voided or unfrozen', async () => {
    const { till, sale, redeem } = await afterRedeem();
    const replacement = await ok(till.replace(card(0), card(1)));
    const arrival = (await till.card(card(1))).recent[0] as Transaction;
    const message = `This card was replaced by the card ending ${card(1).slice(-4)}.`;
    const tries = [till.load(card(0), 500), till.replace(card(0), card(2))];
    for (const tried of [...tries, till.void(sale), till.void(redeem)]) {
      expect(await tried).toMatchObject({ code: 'card_frozen', message });
    }
    expect((await till.void(replacement)).code).toBe('void_not_allowed');
    expect((await till.void(arrival)).code).toBe('void_not_allowed');
    await expect(setFrozen(world.server, { number: card(0), frozen: false })).rejects.toThrow(
      'stays frozen for good',
    );
  });

  test('needs an active card, and an unused one that can hold what it has', async () => {
    const { till } = await afterRedeem();
    await ok(till.visit(card(0), 1000));
    await ok(till.sell(card(1), 500));
    await ok(till.visit(card(5, 'loyalty'), 1));
    await ok(till.sell(card(5), 500));
    await ok(till.redeem(card(5), 500));
    await world.server.freeze(card(2));
    const stranger = (await world.server.addMerchant()).card(0);
    const refusals = [
      [card(0), card(0), 'card_already_active'],
      [card(0), card(1), 'card_already_active'],
      [card(0), card(2), 'card_frozen'],
      [card(0), card(0, 'gift'), 'wrong_card_kind'],
      [card(0), card(6, 'loyalty'), 'wrong_card_kind'],
      [card(5), card(6, 'loyalty'), 'wrong_card_kind'],
      [card(0), stranger, 'card_not_in_program'],
      [card(2), card(3), 'card_frozen'],
      [card(3), card(4), 'card_not_active'],
      [card(6, 'loyalty'), card(6, 'loyalty'), 'card_already_active'],
      [card(6, 'loyalty'), card(5, 'loyalty'), 'card_already_active'],
      [card(6, 'loyalty'), card(0, 'loyalty'), 'card_already_active'],
    ] as const;
    for (const [old, fresh, code] of refusals) {
      expect([old, fresh, (await till.replace(old, fresh)).code]).toEqual([old, fresh, code]);
    }
  });

  test('takes the phone link along, and applying the program again leaves it there', async () => {
    const till = await world.onShift('manager1');
    const [old, kept, fresh] = [card(0, 'loyalty'), card(1, 'loyalty'), card(7, 'loyalty')];
    await ok(till.replace(old, fresh));
    expect(await world.server.apply(world.merchant.program)).toMatchObject({ changes: [] });
    expect(await ok(till.get('/accounts?phone=2025550143'))).toMatchObject({
      accounts: [{ cards: [{ number: kept }, { number: fresh }] }],
    });
  });
});

test("a clerk's refund or replacement asks for an approval, once the rules would allow it", async () => {
  const { redeem } = await afterRedeem();
  const clerk = await world.onShift();
  expect((await clerk.refund(redeem, 1801)).code).toBe('refund_not_allowed');
  expect((await clerk.refund(redeem, 600)).code).toBe('approval_required');
  expect((await clerk.replace(card(0), card(1))).code).toBe('approval_required');
  const both = { userName: clerk.identity.user.displayName, approvedByName: expect.any(String) };
  expect(await ok(clerk.refund(redeem, 600, { approval }))).toMatchObject(both);
  expect(await ok(clerk.replace(card(0), card(1), { approval }))).toMatchObject(both);
});

test("a store's address and limit and the receipt's footer reach the tablet; null removes a text", async () => {
  await world.change(({ merchant, stores }) => {
    merchant.receiptFooter = ' Thank you!\r\nCards never expire. ';
    Object.assign(stores[0]!, { address: '12 Main St', cashOutLimit: 999 });
  });
  const clerk = await world.signedIn('clerk1');
  expect(clerk.identity.stores).toMatchObject([{ address: '12 Main St', cashOutLimit: 999 }]);
  expect((await clerk.program()).receiptFooter).toBe('Thank you!\nCards never expire.');
  await world.change(({ merchant }) => (merchant.receiptFooter = null));
  expect((await clerk.program()).receiptFooter).toBeNull();
});
