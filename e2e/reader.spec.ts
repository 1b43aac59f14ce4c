import { ok } from '../api/test/support/tablet';
import { passesLuhn, stepCardNumber } from '../rules/src';
import { changesSeen, expect, test } from './support/fixtures';

const UPC = '441943854983';
const BANK_CARD = '4111111111111111';
const SILENCE = 600;

const swipe = (number: string) => `%B${number}^GIFT CARD/^4912101?;${number}=4912101?`;

test('one swipe opens the same card at any speed and with any terminator', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  const trials = [
    [0, 'Enter'],
    [5, 'Tab'],
    [30, ''],
    [140, 'Enter'],
  ] as const;
  for (const [index, [delay, end]] of trials.entries()) {
    const number = merchant.card(index, 'gift');
    await counter.scan(delay > 100 ? `;${number}=49?` : swipe(number), { delay, end });
    await expect(counter.face).toContainText(number.slice(-4));
    await counter.tap('Another card');
  }
});

test('tracks with Enter between them are one swipe', async ({ counter, merchant }) => {
  await counter.start();
  await counter.scan(`%E?\n;${merchant.card(0)}=4912101?`);
  await expect(counter.face).toContainText(merchant.card(0).slice(-4));
  await expect(counter.page.getByRole('alert')).toHaveCount(0);
});

test('a scan opens the card whatever has the focus', async ({ counter, merchant, page }) => {
  await counter.start();
  const focusings = [
    () => counter.tap('7'),
    () => counter.tab('Phone lookup'),
    () => counter.tab('Camera'),
    () => counter.button('Sell').focus(),
    () => page.mouse.click(600, 5),
  ];
  for (const [index, focus] of focusings.entries()) {
    await focus();
    await counter.openCard(merchant.card(index));
    await counter.isOn('Juniper Grill');
    await counter.tap('Another card');
  }
});

test('19 digits are not cut short where the first 16 check', async ({
  counter,
  merchant,
  server,
}) => {
  const short = merchant.card(7);
  const long = stepCardNumber(`${short}000`, 0);
  expect(passesLuhn(long.slice(0, 16))).toBe(true);
  await counter.start();
  await counter.scan(long, { delay: 140, end: '' });
  await counter.tap('Another card');
  await counter.keys(long);
  await counter.sees('Card not in this program');

  const lookups = server.requests.filter(({ path }) => path.startsWith('/cards/'));
  expect(new Set(lookups.map(({ path }) => path))).toEqual(new Set([`/cards/${long}`]));
});

test('a bank card is never sent, shown or stored', async ({ counter, server, page }) => {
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
  expect(JSON.stringify(server.requests) + (await counter.storage())).not.toContain('41111111');
});

for (const delay of [0, 140]) {
  test(`a scan at ${delay} ms a key never becomes an amount or a POS total`, async ({
    counter,
    merchant,
    server,
    page,
  }) => {
    await counter.start('manager1');
    await counter.openCard(merchant.card(0));
    await counter.keys('25');
    const before = changesSeen(server).length;
    async function scanBoth() {
      await counter.scan(merchant.card(1), { delay });
      await counter.scan(UPC, { delay, end: '' });
      await page.waitForTimeout(SILENCE);
      await counter.sees(/The scan was ignored|That scan was not taken/);
    }

    await scanBoth();
    await expect(counter.readout('Amount to sell')).toHaveText('$25.00');
    await expect(counter.face).toContainText(merchant.card(1).slice(-4));
    await counter.tap('Back');
    await counter.tap('Shift Report');
    await counter.keys('95');
    await scanBoth();
    await expect(counter.readout('POS gift sales')).toHaveText('$95.00');
    expect(changesSeen(server)).toHaveLength(before);
  });
}

test('Confirm tapped in the middle of a scan books nothing', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  const before = changesSeen(server).length;
  const { x, y } = (await counter.button('Confirm').boundingBox())!;
  await page.keyboard.type(UPC.slice(0, 2));
  await page.waitForTimeout(100);
  await page.mouse.click(x + 40, y + 20);
  await counter.scan(UPC.slice(2));
  await counter.sees('That is not a card number');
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

  await counter.scan(swipe(BANK_CARD));
  await counter.sees('Card not in this program');
  await expect(page.getByRole('main')).not.toContainText(/1111|GIFT/);
});

test('short codes and the tail of a stalled scan move no money', async ({
  counter,
  merchant,
  server,
  otherTill,
  page,
}) => {
  await ok(otherTill.sell(merchant.card(0), 20_000));
  await counter.start();
  await counter.openCard(merchant.card(0));
  const before = changesSeen(server).length;
  await counter.scan('4011', { end: 'Tab' });
  await counter.scan(UPC.slice(0, 10), { end: '' });
  await page.waitForTimeout(500);
  await counter.scan(UPC.slice(10), { delay: 100 });
  await page.waitForTimeout(SILENCE);

  await expect(counter.readout('Amount to redeem')).toHaveText('$0.00');
  expect(changesSeen(server)).toHaveLength(before);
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

test('a scan with no terminator joins the batch when Enter amount follows it', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan(merchant.card(0));
  await counter.scan(merchant.card(1), { end: '' });
  await counter.tap('Enter amount');
  await counter.tap('$10');
  await expect(counter.button(/^Confirm/)).toContainText('Confirm 2 cards for $20.00');
});
