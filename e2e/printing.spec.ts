import { ok } from '../api/test/support/tablet';
import { changesSeen, expect, test } from './support/fixtures';

const words = (html = '') =>
  html
    .replace(/<style>.*<\/style>/s, '')
    .replace(/<[^>]+>/g, ' ')
    .replace(/\s+/g, ' ');

test('a receipt prints what the screen shows, and a second copy is marked', async ({
  counter,
  merchant,
}) => {
  const number = merchant.card(0);
  await counter.start();
  await counter.transact('Sell', number, '25');
  await counter.tap('Print');
  await counter.tap('Reprint');

  await expect.poll(() => counter.printed).toHaveLength(2);
  const [first, second] = counter.printed.map(words);
  expect(first).toMatch(
    /Juniper Grill Downtown Gift card sale Card •••• \d{4} Amount \$25.00 Card balance \$25.00 Time .+M Clerk Demo Clerk Reference \w{8}/,
  );
  expect(counter.printed[0]).not.toContain(number);
  expect(second).toContain('Gift card sale Reprint');
});

test("a reprint shows the balance after that transaction, not today's", async ({
  counter,
  merchant,
}) => {
  await counter.start();
  const till = await counter.sameTill();
  await ok(till.sell(merchant.card(0), 5000));
  await ok(till.redeem(merchant.card(0), 1100));
  await ok(till.redeem(merchant.card(0), 900));
  await counter.tap('History');
  await counter.press(counter.rows.filter({ hasText: '−$11.00' }));
  await counter.tap('Reprint');
  await expect
    .poll(() => words(counter.printed[0]))
    .toMatch(/Reprint.*Amount \$11.00 Card balance \$39.00/);
});

test("a void's receipt is marked, shows the restored balance and escapes its reason", async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(0), 4500));
  await counter.start();
  await counter.transact('Redeem', merchant.card(0), '13');
  await counter.tap('Void');
  await counter.field('Or type a reason').fill('<img src=x> & "co"');
  await counter.tap('Confirm void');
  await expect(counter.slip).toContainText('Void of redemption');
  await counter.tap('Print');

  await expect.poll(() => words(counter.printed[0])).toMatch(/Void Card .* Card balance \$45.00/);
  expect(counter.printed[0]).toContain('&lt;img src=x&gt; &amp; "co"');
});

test('a failed print offers a retry or a skip, and repeats no transaction', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  const before = changesSeen(server).length;
  await page.evaluate('window.printerFails = true');
  await counter.tap('Print');
  await counter.tap('Skip printing');
  await counter.tap('Print');
  await counter.sees('Nothing was printed');
  await page.evaluate('window.printerFails = false');
  await counter.tap('Retry printing');

  await expect.poll(() => counter.printed).toHaveLength(1);
  expect(changesSeen(server)).toHaveLength(before);
});

test('a batch is reprinted from History, and a closed report from the list of shifts', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.batch([merchant.card(0), merchant.card(1)], 2000));
  await ok(otherTill.close(undefined, { posGiftSales: 4000 }));
  await counter.start('manager1');
  await counter.visit('/shifts');
  await counter.tap(/another tablet/);
  await counter.tap('Reprint');
  await expect
    .poll(() => words(counter.printed[0]))
    .toMatch(/Shift report Reprint.*Sales \(2\) \$40.00/);

  await counter.tap('History');
  await counter.press(counter.rows.first());
  await counter.tap('Reprint');
  await expect.poll(() => words(counter.printed[1])).toMatch(/Bulk sale Reprint Cards sold 2 of 2/);
});

test('Settings names the tablet and prints a test', async ({ counter }) => {
  await counter.start();
  await counter.tap('Settings');
  await counter.sees(await counter.deviceId());
  await counter.sees(/^\d+\.\d+\.\d+$/);
  // Which of the two depends on whether the test machine has a camera.
  await counter.sees(/^(Not asked yet|None found)$/);
  await counter.tap('Test print');
  await expect.poll(() => words(counter.printed[0])).toContain('The printer works');
  await counter.tap('Test print');
  await expect.poll(() => counter.printed[1]).toBe(counter.printed[0]);
});

test('a voided batch reprints as voided, and cannot be voided again', async ({
  counter,
  merchant,
}) => {
  await counter.start('manager1');
  await ok((await counter.sameTill()).batch([merchant.card(0), merchant.card(1)], 2000));
  await counter.tap('History');
  await counter.press(counter.rows.first());
  await counter.voidIt('Payment declined', 'Void batch');
  await counter.done();
  await counter.tap('History');
  await counter.press(counter.rows.last());

  await expect(counter.button('Void batch')).toBeDisabled();
  await counter.tap('Reprint');
  await expect.poll(() => words(counter.printed[0])).toContain('Reprint 2 of 2 voided');
});

test("a receipt's second print is marked also after a reload", async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.tap('Print');
  await expect(counter.button('Reprint')).toBeVisible();
  await page.reload();
  await counter.tap('Reprint');
  await expect.poll(() => words(counter.printed[1])).toContain('Gift card sale Reprint');
});

test('a report is a reprint only while it says the same, and its figures never break', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  const till = await counter.sameTill();
  async function printed() {
    const count = counter.printed.length;
    await counter.tap(/^(Print|Reprint)$/);
    await expect.poll(() => counter.printed).toHaveLength(count + 1);
    return counter.printed[count]!;
  }
  await counter.tap('Shift Report');
  expect(await printed()).not.toContain('Reprint');
  expect(await printed()).toContain('Reprint');
  await ok(till.void(await ok(till.sell(merchant.card(0), 500))));
  await ok(
    till.batch(
      [...Array(30).keys()].map((n) => merchant.card(n)),
      50_000,
    ),
  );
  const changed = await printed();
  expect(changed).toContain('−$5.00');
  expect(changed).not.toContain('Reprint');

  // 48 mm, less the page's margins.
  await page.setViewportSize({ width: 151, height: 900 });
  await page.goto('about:blank');
  await page.setContent(changed);
  const broken = await page.getByText('$').evaluateAll((figures) =>
    figures.flatMap((figure) => {
      const { height, right } = figure.getBoundingClientRect();
      const range = document.createRange();
      range.selectNodeContents(figure);
      return range.getClientRects().length > 1 || right > innerWidth || height === 0
        ? figure.textContent
        : [];
    }),
  );
  expect(broken).toEqual([]);
});
