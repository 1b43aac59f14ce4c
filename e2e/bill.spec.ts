/** A bill stays until it is settled. */
import { ok, type Tablet } from '../api/test/support/tablet';
import type { Counter } from './support/counter';
import { expect, test } from './support/fixtures';

/** A bill of $20, on the receipt of the $8 that its first card held. The second card holds $50. */
async function partPaid(counter: Counter, otherTill: Tablet) {
  const [first, second] = [counter.merchant.card(0), counter.merchant.card(1)];
  await ok(otherTill.sell(first, 800));
  await ok(otherTill.sell(second, 5000));
  await counter.start();
  await counter.openCard(first);
  await counter.keys('20');
  await counter.tap('Full balance $8.00');
  await counter.confirm('Redeem full balance of $8.00');
  await isLeft(counter, 12);
  return second;
}

const isLeft = (counter: Counter, dollars: number) =>
  expect(counter.bill).toContainText(
    `$${dollars}.00 remaining to collectBill $20.00, paid $${20 - dollars}.00`,
  );

test('the next card pays what is left with no tap first, and never more', async ({
  counter,
  otherTill,
}) => {
  const second = await partPaid(counter, otherTill);
  await counter.scan(second);
  await expect(counter.button(/^Confirm redeeming \$12.00/)).toBeEnabled();
  await expect(counter.button(/^Full balance/)).toBeHidden();
  await counter.keys('13');
  await counter.page.keyboard.press('Control+Enter');
  await counter.sees('Only $12.00 is left of this bill.');
  await expect(counter.button('Confirm')).toBeDisabled();
  await counter.tap('All that is left $12.00');
  await counter.confirm('Confirm redeeming $12.00');

  await expect(counter.bill).toBeHidden();
  expect((await otherTill.card(second)).balance).toBe(3800);
  await counter.voidIt();
  await isLeft(counter, 12);
});

test('Full balance never takes more than the bill that was typed', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(0), 5000));
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.keys('20');
  await expect(counter.button('Full balance $50.00')).toBeDisabled();
});

test('a part payment, a refused card, Back, a restart and a new user lose nothing', async ({
  counter,
  merchant,
  otherTill,
  server,
  page,
}) => {
  const second = await partPaid(counter, otherTill);
  await counter.scan(second);
  await counter.keys('5');
  await counter.confirm('Confirm redeeming $5.00');
  await isLeft(counter, 7);
  await expect(counter.slip).toContainText('Remaining to collect$7.00');

  await server.freeze(merchant.card(2));
  for (const [number, refusal] of [
    [merchant.card(2), 'Card frozen'],
    [merchant.card(5000), 'Card not in this program'],
  ] as const) {
    await counter.scan(number);
    await counter.sees(refusal);
    await isLeft(counter, 7);
  }
  await counter.tap('Back');
  await counter.isHome();
  await isLeft(counter, 7);
  await page.reload();
  await isLeft(counter, 7);
  await counter.switchTo('clerk2');
  await isLeft(counter, 7);
  expect(await counter.storage()).not.toMatch(new RegExp(`${merchant.prefix}\\d{10}`));

  await counter.openCard(second);
  await counter.confirm('Confirm redeeming $7.00');
  await counter.done();
  await page.reload();
  await counter.isHome();
  await expect(counter.bill).toBeHidden();
});

test('a payment whose reply a restart cut off counts once', async ({
  counter,
  otherTill,
  server,
  page,
}) => {
  await counter.scan(await partPaid(counter, otherTill));
  await counter.keys('5');
  const { struck } = server.fault(
    { method: 'POST', path: '/transactions' },
    { kind: 'hold', afterCommit: true },
  );
  await counter.tap(/^Confirm/);
  await struck;
  for (let restarts = 0; restarts < 2; restarts++) {
    await page.reload();
    await counter.sees('This earlier transaction went through');
    await isLeft(counter, 7);
  }
});

test('a void puts its payment back, from this tablet or another', async ({
  counter,
  otherTill,
}) => {
  await counter.scan(await partPaid(counter, otherTill));
  await counter.keys('5');
  await counter.confirm();
  await counter.voidIt();
  await isLeft(counter, 12);

  const rows = await (await counter.sameTill()).history();
  await ok(otherTill.void(rows.at(-1)!));
  await isLeft(counter, 20);
});

test('closing the shift clears the bill', async ({ counter, otherTill }) => {
  await partPaid(counter, otherTill);
  await counter.tap('Back');
  const figures = { posGiftSales: 0, posGiftRedeems: 800 };
  await ok(otherTill.close((await counter.sameTill()).shiftId, figures));
  await counter.tap('Open shift');
  await counter.isHome();
  await expect(counter.bill).toBeHidden();
  expect(await counter.storage()).not.toContain('payments');
});

test("one card's full balance is no bill for the next", async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(0), 5000));
  await ok(otherTill.sell(merchant.card(1), 800));
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.tap('Full balance $50.00');
  await counter.scan(merchant.card(1));
  await counter.confirm('Confirm redeeming $8.00');
  await expect(counter.page.getByRole('main')).not.toContainText(/remaining/i);
});

test('a receipt learns of a void made elsewhere, and so does its paid bill', async ({
  counter,
  otherTill,
}) => {
  await counter.scan(await partPaid(counter, otherTill));
  await counter.confirm('Confirm redeeming $12.00');
  for (const payment of await (await counter.sameTill()).history())
    await ok(otherTill.void(payment));
  await counter.sees('This has since been voided');
  await expect(counter.slip).toContainText('Voided byDemo Manager');
  await isLeft(counter, 20);
});
