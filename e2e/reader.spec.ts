import { ok } from '../api/test/support/tablet';
import { changesSeen, expect, test } from './support/fixtures';

const UPC = '441943854983';
const BANK_CARD = '4111111111111111';
const SILENCE = 600;

const swipe = (number: string) => `%B${number}^GIFT CARD/^4912101?;${number}=4912101?`;

test('a scan opens the card whatever has the focus, and whatever ends it', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  const focusings = [
    () => counter.tap('7'),
    () => counter.tab('Phone lookup'),
    () => counter.tab('Camera'),
    () => counter.button('Sell').focus(),
    () => page.mouse.click(600, 5),
  ];
  for (const [index, focus] of focusings.entries()) {
    const number = merchant.card(index);
    await focus();
    await counter.scan(index % 2 ? swipe(number) : number, {
      end: ['Enter', 'Tab', ''][index % 3],
    });
    await expect(counter.face).toContainText(number.slice(-4));
    await counter.isOn('Juniper Grill');
    await counter.tap('Another card');
  }
});

test('a bank card is never sent, shown or stored', async ({ counter, server, page }) => {
  await page.clock.install();
  await counter.start();
  const presentings = [
    () => counter.scan(swipe(BANK_CARD)),
    () => counter.scan(BANK_CARD),
    () => counter.keys(BANK_CARD),
  ];
  for (const present of presentings) {
    await present();
    await counter.sees('Card not in this program');
    expect(await page.content()).not.toMatch(/4111 ?1111|GIFT CARD\//);
  }
  await counter.tab('Phone lookup');
  await counter.withClockStopped(async () => {
    for (const digit of BANK_CARD.slice(0, 10)) {
      await counter.type(digit);
      await page.clock.runFor(500);
    }
    await expect(counter.readout('Phone number')).toHaveText('411 ••• ••••');
    await counter.scan(BANK_CARD.slice(10));
  });
  await counter.sees('Card not in this program');
  expect(JSON.stringify(server.requests) + (await counter.storage())).not.toContain('41111111');
});

test('a scan never becomes an amount or a POS total', async ({ counter, merchant, server }) => {
  await counter.start('manager1');
  await counter.openCard(merchant.card(0));
  await counter.keys('25');
  const before = changesSeen(server).length;
  await counter.scan(merchant.card(1));
  await counter.scan(UPC, { delay: 90 });
  await counter.sees('The scan was ignored');
  await expect(counter.readout('Amount to sell')).toHaveText('$25.00');
  await expect(counter.face).toContainText(merchant.card(1).slice(-4));

  await counter.tap('Back');
  await counter.tap('Shift Report');
  await counter.keys('95');
  await counter.scan(UPC, { delay: 90 });
  await counter.sees('That scan was not taken');
  await expect(counter.readout('POS gift sales')).toHaveText('$95.00');
  expect(changesSeen(server)).toHaveLength(before);
});

test("a reader's Enter presses nothing, on this screen or the next", async ({
  counter,
  merchant,
  server,
  page,
  otherTill,
}) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 5000));
  await counter.start('manager1');
  async function swipeAt(button: string | RegExp) {
    const before = changesSeen(server).length;
    await counter.button(button).last().focus();
    await counter.scan(`${swipe(number)}\n`);
    await page.waitForTimeout(SILENCE);
    expect(changesSeen(server)).toHaveLength(before);
  }

  await swipeAt('Redeem');
  await counter.keys('5');
  await swipeAt(/^Confirm/);
  await counter.confirm();
  await swipeAt('Void');
  await expect(counter.text('Void this transaction?')).toBeHidden();
  await counter.tap('Void');
  await counter.tap('Wrong amount');
  await swipeAt('Confirm void');
  await counter.tap('Cancel');
  await counter.done();
  await counter.tap('Shift Report');
  await counter.tap('POS gift redemptions');
  await counter.keys('5');
  await swipeAt('Close shift');
  await counter.tap('Close shift');
  await swipeAt('Close and print');
  await counter.sees('Close this shift?');
});

test('a scan never becomes a void reason', async ({ counter, merchant, page }) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.tap('Void');
  const reason = counter.field('Or type a reason');
  await reason.fill('Rang up twice');
  for (const [text, delay] of [
    [swipe(BANK_CARD), 0],
    [UPC, 140],
    [merchant.card(1), 5],
  ] as const) {
    await page.waitForTimeout(SILENCE);
    await counter.scan(text, { delay });
    await expect(reason).toHaveValue('Rang up twice');
  }
  await counter.tap('Confirm void');
  await expect(counter.slip).toContainText('ReasonRang up twice');
});

test("on a receipt, the next guest's card opens and the same card does not", async ({
  counter,
  merchant,
}) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.scan(merchant.card(0));
  await counter.sees('is on this receipt');
  await counter.isOn('Receipt');
  await counter.scan(merchant.card(1));
  await expect(counter.face).toContainText(merchant.card(1).slice(-4));
});

test('50 scans back to back are 50 cards, in order, and a repeat counts once', async ({
  counter,
  merchant,
  server,
}) => {
  const numbers = [...Array(50).keys()].map((index) => merchant.card((index * 37) % 50));
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan([...numbers, numbers[3]].join('\n'));
  await counter.sees('That card is already in the list.');
  await counter.tap('Enter amount');
  await counter.tap('$10');
  await counter.confirm('Confirm 50 cards for $500.00');
  expect(changesSeen(server).at(-1)!.body).toMatchObject({ cardNumbers: numbers });
});

test('the reader test shows a scan masked, and how it was understood', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  await counter.visit('/reader-test');
  await counter.isOn('Reader test');
  await counter.scan(`;${merchant.card(0)}=49?`, { end: 'Tab' });
  await counter.sees(';••••••••••••••••=••?');
  await counter.sees(`Read as card •••• ${merchant.card(0).slice(-4)}`);
  await counter.sees(/^Tab$/);
  await counter.sees('Set its terminator (suffix) to Enter');

  await counter.scan(swipe(BANK_CARD));
  await counter.sees('Card not in this program');
  await expect(page.getByRole('main')).not.toContainText(/1111|GIFT/);
});

test('a failed scan in Bulk Sell is not hidden by the next good one', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan(`${merchant.card(0)}\n%E?;E?\n${merchant.card(2)}`);
  await counter.sees('2 cards');
  await counter.sees('1 scan was not read');
  await counter.sees('At #2.');
});
