import { ok } from '../api/test/support/tablet';
import { expect, MINUTE, test } from './support/fixtures';

test('a sale is two taps after the card, and its void three', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.button('$25').tap();
  await counter.button(`Confirm sale of $25.00 on card ${merchant.card(0).slice(-4)}`).tap();
  await counter.sees('Ring up on the register as a gift card sale');

  await counter.voidIt();
  await counter.sees('Take this gift card sale off the register');
  expect(await otherTill.card(merchant.card(0))).toMatchObject({ state: 'inactive', balance: 0 });
});

test('nothing of one guest stays for the next', async ({ counter, merchant, page }) => {
  const last4 = merchant.card(0).slice(-4);
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '37');
  await counter.tap('New transaction');
  await counter.isOn('Sell Card');
  await expect(page.locator('body')).not.toContainText(last4);

  await counter.openCard(merchant.card(1));
  await expect(counter.readout('Amount to sell')).toHaveText('$0.00');
  await page.goBack();
  await counter.isHome();
  await page.goForward();
  await counter.isOn('Sell Card');
  await counter.sees('Present the new card');
});

test('a split payment takes only the remainder from the second card', async ({
  counter,
  merchant,
  otherTill,
}) => {
  const [first, second] = [merchant.card(0), merchant.card(1)];
  await ok(otherTill.sell(first, 1800));
  await ok(otherTill.sell(second, 5000));
  await counter.start();
  await counter.openCard(first);
  await counter.keys('47');
  await counter.confirm('Redeem full balance of $18.00');
  await counter.tap('Pay the rest with another card');
  await counter.isOn('Redeem');
  await expect(counter.bill).toContainText('$29.00 remaining to collect');
  await counter.openCard(second);
  await counter.confirm('Confirm redeeming $29.00');

  expect((await otherTill.card(first)).balance).toBe(0);
  expect((await otherTill.card(second)).balance).toBe(2100);
  expect((await (await counter.sameTill()).shift()).totals.netRedeems).toBe(4700);
});

test('a double tap on Confirm books once and leaves the receipt showing', async ({
  counter,
  merchant,
  otherTill,
  page,
}) => {
  await ok(otherTill.sell(merchant.card(0), 1000));
  await counter.start();
  for (const [round, gap] of [40, 120, 300].entries()) {
    await counter.openCard(merchant.card(0));
    await counter.tab('Add Value');
    await counter.keys('15');
    await counter.doubleTap(counter.button(/^Confirm/), gap);
    await counter.isOn('Receipt');
    await expect(page.getByRole('dialog')).toBeHidden();
    await counter.done();
    expect((await otherTill.card(merchant.card(0))).balance).toBe(2500 + round * 1500);
  }
});

test('"19.99" is 1999 cents and "7.000" is not accepted', async ({
  counter,
  merchant,
  otherTill,
  page,
}) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.scan('7.000', { delay: 60 });
  await counter.sees('An amount has at most two decimal places.');
  await expect(counter.button('Confirm')).toBeDisabled();

  for (let erased = 0; erased < 5; erased++) await page.keyboard.press('Backspace');
  await counter.scan('19.99', { delay: 60 });
  await counter.confirm('Confirm sale of $19.99');
  expect((await otherTill.card(merchant.card(0))).balance).toBe(1999);
});

test('a card spent at another till shows its new balance and asks again', async ({
  counter,
  server,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(0), 3000));
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.keys('40');
  const slow = server.fault({ method: 'POST', path: '/transactions' }, { kind: 'hold' });
  await counter.tap(/^Redeem full balance of \$30.00/);
  await slow.struck;
  await ok(otherTill.redeem(merchant.card(0), 2200));
  await slow.release();

  await counter.sees('This card has only $8.00.');
  await expect(counter.face).toContainText('$8.00');
  await counter.confirm('Redeem full balance of $8.00');
  await counter.sees('$32.00 remaining to collect');
});

test('a card frozen meanwhile is refused, and the screen catches up', async ({
  counter,
  merchant,
  server,
}) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.tap('$25');
  const slow = server.fault({ method: 'POST', path: '/transactions' }, { kind: 'hold' });
  await counter.tap(/^Confirm/);
  await slow.struck;
  await server.freeze(merchant.card(0));
  await slow.release();

  await expect(counter.face).toContainText('Frozen');
  await counter.sees('Card frozen – contact program administrator');
});

test('a card that does not fit the action says so, and offers what does', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  await counter.tap('Redeem');
  await counter.isOn('Redeem');
  await counter.scan(merchant.card(5000));
  await counter.sees('Card not in this program');
  await counter.scan(merchant.card(0));
  await counter.sees('This card has not been sold yet.');
  await counter.tap('See what this card can do');
  await expect(counter.readout('Amount to sell')).toBeVisible();
});

test("the server's clock closes the void window", async ({ counter, merchant, server }) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.done();
  server.advanceClock(31 * MINUTE);
  await counter.tap('History');
  await counter.press(counter.rows);

  await counter.sees('The 30-minute void window has passed.');
  await expect(counter.button('Void')).toBeDisabled();
});

test('a visit can be voided, and takes its points back', async ({
  counter,
  merchant,
  otherTill,
}) => {
  const number = merchant.card(0, 'loyalty');
  await ok(otherTill.visit(number, 1000));
  await counter.start();
  await counter.openCard(number);
  await counter.tap('Record visit');
  await counter.keys('63.90');
  await counter.confirm();
  await expect(counter.slip).toContainText('Points balance73 points');
  await counter.voidIt();
  await expect(counter.slip).toContainText('Points−63 pointsPoints balance10 points');
});

test('a phone number is found however it is typed, and an unknown one says so', async ({
  counter,
}) => {
  await counter.start();
  await counter.tab('Phone lookup');
  for (const typed of ['(202) 555-0143', '+1 202.555.0143', '12025550143']) {
    await counter.scan(typed);
    await counter.sees('Cards for (•••) •••-0143');
    await counter.tap('Another number');
  }
  await counter.scan('202555');
  await counter.sees('Enter the 10-digit phone number.');
  await counter.keys('0199');
  await counter.sees('No account for (•••) •••-0199');
});

test('Bulk Sell refuses bad ranges, drops cards, and a manager voids the batch', async ({
  counter,
  merchant,
  otherTill,
}) => {
  const { card } = merchant;
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.tab('First and last');
  await counter.scan(card(10));
  for (const [last, problem] of [
    [card(9), 'comes before the first'],
    [card(0, 'gift'), 'differ in length'],
    [card(510), 'at most 500 cards'],
  ] as const) {
    await counter.scan(last);
    await counter.sees(problem);
  }
  await counter.scan(card(13));
  await counter.tap('Remove card 2');
  await counter.tap('Back');
  await counter.tap('Keep them');
  await counter.tap('Enter amount');
  await counter.tap('$10');
  await counter.confirm('Confirm 3 cards for $30.00');

  await ok(otherTill.redeem(card(13), 100));
  await counter.voidIt('Payment declined', 'Void batch with a manager');
  await counter.sees('Void 2 cards, $20.00: Payment declined');
  await counter.approve();
  await expect(counter.slip).toContainText('Approved byDemo Manager');
  await expect(counter.slip).toContainText('Cards voided2 of 3Amount$20.00');
  const cards = await Promise.all([10, 11, 12, 13].map((index) => otherTill.card(card(index))));
  expect(cards.map(({ state }) => state)).toEqual(['inactive', 'inactive', 'inactive', 'active']);
});

test('a spent card still opens on Redeem, and Done ends a bill', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.batch([merchant.card(0), merchant.card(1)], 800));
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.keys('20');
  await counter.confirm(/^Redeem full balance/);
  await counter.done();

  await counter.openCard(merchant.card(0));
  await expect(counter.readout('Amount to redeem')).toHaveText('$0.00');
  await counter.sees('This card has no money left.');
});

test('turning the tablet keeps the amount', async ({ counter, merchant, page }) => {
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan(merchant.card(0));
  await counter.tap('Enter amount');
  await counter.keys('20');
  await page.setViewportSize({ width: 820, height: 1180 });
  await counter.confirm('Confirm 1 card for $20.00');
});

test('the rest of a bill moves to whichever card is scanned last', async ({
  counter,
  merchant,
  otherTill,
}) => {
  const { card } = merchant;
  await ok(otherTill.batch([card(0), card(1), card(2)], 3000));
  await counter.start();
  await counter.openCard(card(0));
  await counter.keys('47');
  await counter.confirm(/^Redeem full balance/);
  await counter.scan(card(1));
  await expect(counter.face).toContainText(card(1).slice(-4));
  await counter.scan(card(2));
  await expect(counter.face).toContainText(card(2).slice(-4));
  await counter.confirm('Confirm redeeming $17.00');

  expect((await otherTill.card(card(1))).balance).toBe(3000);
  expect((await otherTill.card(card(2))).balance).toBe(1300);
});

test("the next guest finds Home's tiles at their top, on a screen where they scroll", async ({
  counter,
  merchant,
  page,
}) => {
  await page.setViewportSize({ width: 375, height: 667 });
  await counter.start();
  await counter.button('Shift').scrollIntoViewIfNeeded();
  await expect(counter.button('Sell')).not.toBeInViewport();
  await counter.openCard(merchant.card(0));
  await counter.tap('Back');
  await expect(counter.button('Sell')).toBeInViewport();
});
