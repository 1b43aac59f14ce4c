/** Nothing is booked that the clerk did not mean: keys, stalled scans and double taps. */
import { stepCardNumber } from '@giftcards/rules';
import { ok, type Tablet } from '../api/test/support/tablet';
import type { Counter } from './support/counter';
import { changesSeen, expect, test } from './support/fixtures';

const SILENCE = 600;

/** Two cards of $50, the first of them open on Redeem. */
async function withCardOpen(counter: Counter, otherTill: Tablet, user = 'clerk1') {
  const cards = [0, 1].map((index) => counter.merchant.card(index)) as [string, string];
  await ok(otherTill.batch(cards, 5000));
  await counter.start(user);
  await counter.openCard(cards[0]);
  return cards;
}

test('no key that a reader can send confirms, voids or closes', async ({
  counter,
  otherTill,
  server,
  page,
}) => {
  await withCardOpen(counter, otherTill, 'manager1');
  async function pressEverything(button: RegExp | string) {
    const before = changesSeen(server).length;
    for (const key of ['Enter', 'Space', 'NumpadEnter']) {
      await page.waitForTimeout(SILENCE);
      await counter.button(button).last().focus();
      await page.keyboard.press(key);
    }
    await counter.sees('Tap to confirm');
    expect(changesSeen(server)).toHaveLength(before);
  }

  const before = changesSeen(server).length;
  for (const [code, delay] of [
    ['0042', 40],
    ['4011', 40],
    ['42', 200],
  ] as const) {
    await counter.scan(code, { delay });
    await counter.sees(/Tap to confirm|The scan was ignored/);
    await counter.tap('Back');
    await counter.openCard(counter.merchant.card(0));
  }
  expect(changesSeen(server)).toHaveLength(before);
  await counter.keys('42');
  await pressEverything(/^Confirm/);
  await counter.confirm();
  await counter.tap('Void');
  await counter.tap('Wrong amount');
  await pressEverything(/^Confirm void/);
  await page.keyboard.press('Control+Enter');
  await counter.sees('Void of redemption');
  await counter.done();
  await counter.tap('Shift Report');
  await counter.tap('Close shift');
  await expect(counter.button('Close and print')).toBeEnabled();
  await pressEverything('Close and print');
});

test('Confirm tapped while another card is half scanned charges neither, and the next tap charges that card', async ({
  counter,
  otherTill,
  server,
  page,
}) => {
  await page.clock.install();
  const [first, second] = await withCardOpen(counter, otherTill);
  await counter.keys('25');
  const before = changesSeen(server).length;
  await counter.withClockStopped(async () => {
    await counter.type(second.slice(0, 12));
    await page.clock.runFor(1500);
    await counter.tap(/^Confirm/);
    await page.clock.runFor(1000);
    await counter.scan(second.slice(12));
  });
  await expect(counter.face).toContainText(second.slice(-4));
  await page.waitForTimeout(SILENCE);
  expect(changesSeen(server)).toHaveLength(before);

  await counter.confirm(`Confirm redeeming $25.00 from card ${second.slice(-4)}`);
  expect((await otherTill.card(first)).balance).toBe(5000);
  expect((await otherTill.card(second)).balance).toBe(2500);
});

test('another card keeps the action and the amount, also one that the action does not fit', async ({
  counter,
  merchant,
  otherTill,
}) => {
  const [first, second] = await withCardOpen(counter, otherTill);
  await counter.keys('20');
  await counter.scan(merchant.card(2));
  await counter.sees('This card has not been sold yet.');
  await counter.tap('Another card');
  await counter.sees('To redeem $20.00.');
  await counter.openCard(second);
  await counter.confirm(`Confirm redeeming $20.00 from card ${second.slice(-4)}`);
  expect((await otherTill.card(first)).balance).toBe(5000);
});

test('a look at a recent transaction keeps the action, the amount and the visit', async ({
  counter,
  otherTill,
}) => {
  const [number] = await withCardOpen(counter, otherTill);
  await counter.tab('Add Value');
  await counter.keys('15');
  await counter.press(counter.rows.first());
  await counter.isOn('Transaction');
  await counter.tap('Back');
  await expect(counter.readout('Amount to add')).toHaveText('$15.00');

  await ok(otherTill.visit(number, 1000));
  await counter.scan(number);
  await counter.tab('Loyalty');
  await counter.tap('Record visit');
  await counter.keys('42');
  await counter.tap(/^Products/);
  await counter.tap('Add one Latte, 12 oz');
  await counter.tap('Done');
  await counter.press(counter.rows.first());
  await counter.isOn('Transaction');
  await counter.tap('Back');
  await counter.confirm('Confirm visit of $42.00');
  await expect(counter.slip).toContainText('Latte, 12 oz× 1');
});

test("a double tap on a sheet's Done presses no key beneath it", async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  for (const viewport of [
    { width: 820, height: 1180 },
    { width: 600, height: 960 },
  ]) {
    await page.setViewportSize(viewport);
    await counter.openCard(merchant.card(0, 'loyalty'));
    await counter.tap('Record visit');
    await counter.keys('42');
    await counter.tap(/^Products/);
    await counter.doubleTap(counter.button('Add one Latte, 12 oz'));
    await counter.doubleTap(counter.button('Done'), 350);
    await expect(counter.button('Products (2)')).toBeVisible();
    await expect(counter.readout('Amount spent')).toHaveText('$42.00');
    await counter.tap('Back');
  }
});

test('a quick double press of one key is two digits', async ({ counter, merchant }) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.doubleTap(counter.button('1'));
  await expect(counter.readout('Amount to sell')).toHaveText('$11.00');
});

test('on a receipt, every scan is answered', async ({ counter, merchant, server }) => {
  // Swapping two digits of equal weight keeps the check digit, so these cards end alike.
  const twin = ['5060', '6050'].map((middle) =>
    stepCardNumber(`${merchant.prefix}${middle}000000`, 0),
  ) as [string, string];
  merchant.program.cardRanges.push(
    ...twin.map((first) => ({ first, count: 1, kind: 'both' as const })),
  );
  await server.apply(merchant.program);
  expect(twin[0].slice(-4)).toBe(twin[1].slice(-4));
  await counter.start();
  await counter.transact('Sell', twin[0], '25');
  await counter.scan('%E?;E?');
  await counter.sees('That could not be read');
  await counter.scan(twin[1]);
  await expect(counter.readout('Amount to sell')).toHaveText('$0.00');

  await counter.tap('$25');
  const slow = server.fault({ method: 'POST', path: '/transactions' }, { kind: 'hold' });
  await counter.tap(/^Confirm/);
  await slow.struck;
  await counter.scan(twin[0]);
  await counter.sees('That scan was not taken');
  await slow.release();
  await counter.isOn('Receipt');
  await counter.scan(twin[1]);
  await counter.sees('is on this receipt');
  await counter.scan(twin[1]);
  await counter.isOn('Receipt');
});

test("the last guest's card does not come back in a new shift", async ({ counter, otherTill }) => {
  await withCardOpen(counter, otherTill);
  await counter.keys('20');
  await ok(otherTill.close((await counter.sameTill()).shiftId));
  await counter.tap('Open shift');
  await counter.isHome();
  await counter.openCard(counter.merchant.card(1));
  await expect(counter.readout('Amount to redeem')).toHaveText('$0.00');
});

test('an inactive store says so before anything is entered', async ({
  counter,
  merchant,
  server,
}) => {
  // Someone with no active store at all cannot even open a card.
  await counter.start('manager1');
  merchant.program.stores[0]!.active = false;
  await server.apply(merchant.program);
  await counter.sees('Downtown is not active');
  await counter.openCard(merchant.card(0));
  await counter.tap('$25');
  await expect(counter.button('Confirm')).toBeDisabled();
});

test("an amount typed while a card loads is for that card's own action", async ({
  counter,
  merchant,
  otherTill,
  server,
}) => {
  await ok(otherTill.sell(merchant.card(1), 5000));
  await counter.start();
  await counter.openCard(merchant.card(0));
  const slow = server.fault({ path: `/cards/${merchant.card(1)}` }, { kind: 'hold' });
  await counter.scan(merchant.card(1));
  await slow.struck;
  await counter.scan('20', { delay: 120 });
  await slow.release();
  await expect(counter.readout('Amount to redeem')).toHaveText('$20.00');
});

test('a tap on Home in the midst of a scan lapses when the card takes the screen', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  const number = merchant.card(0);
  await counter.type(number.slice(0, 10), 5);
  await counter.button('History').click();
  await counter.scan(number.slice(10), { delay: 5 });
  await counter.tap('$25');
  await counter.confirm();
  await counter.sees('Ring up');
});
