import { ok } from '../api/test/support/tablet';
import { changesSeen, expect, MINUTE, test } from './support/fixtures';

test('1. Sell a card', async ({ counter, merchant, otherTill }) => {
  const number = merchant.card(0);
  await counter.start();
  await counter.transact('Sell', number, '25');

  await expect(counter.slip).toContainText(
    `Card•••• ${number.slice(-4)}Amount$25.00Card balance$25.00`,
  );
  await expect(counter.page.locator('body')).not.toContainText(number.slice(0, -4));
  expect(await otherTill.card(number)).toMatchObject({ state: 'active', balance: 2500 });
});

test('2. Sell below the minimum', async ({ counter, merchant }) => {
  await counter.start();
  await counter.tap('Sell');
  await counter.isOn('Sell Card');
  await counter.openCard(merchant.card(0));
  await counter.keys('2');

  await counter.sees('Enter an amount from $5.00 to $500.00.');
  await expect(counter.button('Confirm')).toBeDisabled();
});

test('3. Add value', async ({ counter, merchant, otherTill }) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 1000));
  await counter.start();
  await counter.tap('Add Value');
  await counter.isOn('Add Value');
  await counter.openCard(number);
  await counter.keys('15');
  await counter.sees('Balance $10.00 → new balance $25.00');
  await counter.confirm();
  await counter.done();
  await counter.tap('History');

  await expect(counter.rows).toHaveText([/Value added.*\+\$15\.00/]);
  expect((await otherTill.card(number)).balance).toBe(2500);
});

test('4. Redeem more than the balance', async ({ counter, merchant, otherTill }) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 800));
  await counter.start();
  await counter.tap('Redeem');
  await counter.isOn('Redeem');
  await counter.openCard(number);
  await counter.keys('20');

  await counter.sees('$12.00 remaining to collect');
  await counter.confirm('Redeem full balance of $8.00');
  await expect(counter.slip).toContainText(
    'Amount$8.00Card balance$0.00Remaining to collect$12.00',
  );
  expect(await otherTill.card(number)).toMatchObject({ state: 'active', balance: 0 });
});

test('5. Void within the window', async ({ counter, merchant, server, otherTill }) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 1000));
  await counter.start();
  await counter.transact('Add Value', number, '25');
  await counter.done();
  server.advanceClock(5 * MINUTE);
  await counter.switchTo('manager1');
  await counter.tap('History');
  await counter.press(counter.rows);
  await counter.voidIt('Wrong card');

  await counter.isOn('Receipt');
  await expect(counter.slip).toContainText('Card balance$10.00ReasonWrong card');
  await counter.done();
  await counter.tap('History');
  await expect(counter.rows).toHaveText([/Void of added value.*−\$25\.00/, /Value added.*Voided/]);
  expect((await otherTill.card(number)).balance).toBe(1000);
});

test('6. Void after a later redeem', async ({ counter, merchant, otherTill }) => {
  const number = merchant.card(0);
  const explanation =
    'This card has been used since it was sold. Void the later transactions first.';
  await counter.start();
  await counter.transact('Sell', number, '25');
  await ok(otherTill.redeem(number, 2000));
  await counter.voidIt();
  await counter.sees(explanation);

  await counter.done();
  await counter.tap('History');
  await counter.press(counter.rows);
  await counter.sees(explanation);
  await expect(counter.button('Void')).toBeDisabled();
  expect(await otherTill.card(number)).toMatchObject({ state: 'active', balance: 500 });
});

test('7. Bulk sell with failures', async ({ counter, merchant, server, otherTill }) => {
  const { card } = merchant;
  await ok(otherTill.batch([card(2), card(6)], 1000));
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.tab('First and last');
  await counter.scan(card(0));
  await counter.scan(card(9));
  await counter.sees('2 cannot be sold');
  await counter.tap('Enter amount');
  await counter.keys('20');
  await counter.confirm('Confirm 8 cards for $160.00');

  await expect(counter.slip).toContainText(
    'PartialCards sold8 of 10On each card$20.00Total to collect$160.00',
  );
  for (const index of [2, 6]) {
    await expect(counter.slip).toContainText(
      `#${index + 1} •••• ${card(index).slice(-4)}This card is already active.`,
    );
  }
  expect(changesSeen(server).at(-1)!.body).toHaveProperty('cardNumbers.length', 10);
  const cards = await Promise.all(
    [...Array(11).keys()].map((index) => otherTill.card(card(index))),
  );
  expect(cards.map(({ balance }) => balance / 100)).toEqual([
    20, 20, 10, 20, 20, 20, 10, 20, 20, 20, 0,
  ]);
});

test('8. Phone lookup', async ({ counter, merchant }) => {
  const endings = [0, 1].map((index) => merchant.card(index, 'loyalty').slice(-4));
  await counter.start();
  await counter.tab('Phone lookup');
  await counter.keys('2025550143');

  await counter.sees('Cards for (•••) •••-0143');
  await expect(counter.button(/^•••• /)).toHaveText(
    endings.map((last4) => new RegExp(`^•••• ${last4}`)),
  );
  await counter.tap(new RegExp(`^•••• ${endings[1]}`));
  await expect(counter.face).toContainText(endings[1]!);
});

test('9. Record a visit', async ({ counter, merchant, otherTill }) => {
  const number = merchant.card(0, 'loyalty');
  await counter.start();
  await counter.tap('Loyalty');
  await counter.isOn('Loyalty');
  await counter.openCard(number);
  await counter.tap('Record visit');
  await counter.keys('42.70');
  await counter.tap(/^Products/);
  await counter.tap('Add one Latte, 12 oz');
  await counter.tap('Add one Latte, 12 oz');
  await counter.tap('Done');
  await counter.confirm();

  await expect(counter.slip).toContainText('Spent$42.70Points+42 points');
  await expect(counter.slip).toContainText('Latte, 12 oz× 2');
  expect((await otherTill.card(number)).points).toBe(42);
});

test('10. Redeem a reward', async ({ counter, merchant, otherTill, page }) => {
  const number = merchant.card(0, 'loyalty');
  const reward = page.getByRole('radio', { name: /Free coffee/ });
  await ok(otherTill.visit(number, 4000));
  await counter.start();
  await counter.tap('Loyalty');
  await counter.isOn('Loyalty');
  await counter.openCard(number);

  await expect(reward).toBeDisabled();
  await expect(reward).toContainText('10 points short');
  await expect(counter.button('Redeem reward')).toBeDisabled();

  await ok(otherTill.visit(number, 1500));
  await counter.tap('Another card');
  await counter.openCard(number);
  await reward.click();
  await counter.confirm('Redeem reward');
  await expect(counter.slip).toContainText('Points−50 pointsPoints balance5 points');
});

test('11. Offline change', async ({ counter, merchant, server, otherTill, context }) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 1000));
  await counter.start();
  await counter.tap('Add Value');
  await counter.isOn('Add Value');
  await counter.openCard(number);
  await counter.keys('15');
  const before = changesSeen(server).length;
  await context.setOffline(true);

  await expect(
    counter.page.getByText('Connection required to change balances', { exact: true }),
  ).toBeVisible();
  await expect(counter.button('Confirm')).toBeDisabled();

  await context.setOffline(false);
  await expect(counter.button(/^Confirm adding \$15.00 on card \d{4}$/)).toBeEnabled();
  expect(changesSeen(server)).toHaveLength(before);
});

test('12. Reconcile a shift', async ({ counter, merchant }) => {
  await counter.start('manager1');
  await counter.transact('Sell', merchant.card(0), '60');
  await counter.done();
  await counter.transact('Add Value', merchant.card(0), '40');
  await counter.done();
  await counter.tap('Shift Report');
  await counter.sees('Enter the POS total for gift sales.');
  await expect(counter.button('Close shift')).toBeDisabled();
  await counter.keys('95');
  await counter.tap('Close shift');
  await counter.tap('Close and print');

  await counter.sees('Shift closed');
  await expect(counter.slip).toContainText('Variance−$5.00');
  await expect.poll(() => counter.printed).toHaveLength(1);
  expect(counter.printed[0]).toContain(
    '<p class="line flagged figure"><span>Variance</span> <span>−$5.00</span>',
  );
  expect(counter.printed[0]).not.toContain('Reprint');
});
