import { expect, test } from './support/fixtures';

const SILENCE = 600;

test('typing is grouped, checked before any request, and can be pasted', async ({
  counter,
  merchant,
  server,
  page,
  context,
}) => {
  const number = merchant.card(0);
  await counter.start();
  await counter.keys(number.slice(0, -1) + ((Number(number.at(-1)) + 1) % 10));
  await expect(counter.readout('Card number')).toHaveText(/^\d{4} \d{4} \d{4} \d{4}$/);
  await counter.tap('Find card');
  await counter.sees('That number has a mistake in it');
  expect(server.requests.some(({ path }) => path.startsWith('/cards/'))).toBe(false);
  await counter.tap('Erase');
  await counter.keys(number.at(-1)!);
  await counter.tap('Find card');
  await counter.tap('Another card');

  await context.grantPermissions(['clipboard-read', 'clipboard-write']);
  await page.evaluate(
    (text) => navigator.clipboard.writeText(text),
    ` ${number.replace(/.{4}/g, '$&-').slice(0, -1)} `,
  );
  await counter.tap('Paste');
  await counter.tap('Another card');
  await page.keyboard.press('ControlOrMeta+v');
  await expect(counter.face).toContainText(number.slice(-4));
});

test('a mistyped number stays to be mended, and shows no more of another card than its slip', async ({
  counter,
  merchant,
  page,
}) => {
  const number = merchant.card(0);
  const slip = String((Number(number[4]) + 1) % 10);
  await counter.start();
  await counter.scan(number.slice(0, 4) + slip + number.slice(5), { delay: 90 });
  await counter.sees('That number has a mistake in it');
  await expect(counter.readout('Card number')).toHaveText(
    `${number.slice(0, 4)} ${slip}••• •••• ••••`,
  );
  for (let erased = 0; erased < 12; erased++) await page.keyboard.press('Backspace');
  await counter.scan(number.slice(4), { delay: 90 });
  await expect(counter.face).toContainText(number.slice(-4));
});

test('from a keyboard, a phone number is sent only on Enter or a tap', async ({
  counter,
  server,
  page,
}) => {
  await counter.start();
  await counter.tab('Phone lookup');
  await counter.type('2025550143', 90);
  await page.waitForTimeout(SILENCE);
  expect(server.requests.some(({ path }) => path === '/accounts')).toBe(false);
  await counter.tap('Find cards');
  await counter.tap(/^•••• /);
  await counter.tap('Another card');
  await counter.sees('Cards for (•••) •••-0143');
});

test('a person on a real keyboard types an amount, mends it, and confirms with ⌘+Enter', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.tap('1');
  await counter.type('2.56', 200);
  await page.keyboard.press('Backspace');
  await page.keyboard.press('Enter');
  await counter.sees('Tap to confirm');
  await page.keyboard.press('Meta+Enter');
  await expect(counter.slip).toContainText('Amount$12.50');
});

test('Tab moves from one POS total to the next, and both outlast a look at History', async ({
  counter,
}) => {
  await counter.start('manager1');
  await counter.tap('Shift Report');
  await counter.sees('From the register');
  await counter.scan('95', { delay: 60, end: 'Tab' });
  await counter.scan('20', { delay: 60 });
  await counter.tap('History');
  await counter.tap('Back');
  await expect(counter.readout('POS gift sales')).toHaveText('$95.00');
  await expect(counter.readout('POS gift redemptions')).toHaveText('$20.00');
});

test('a tap straight after typing counts after it', async ({ counter, merchant }) => {
  await counter.start();
  for (const [typed, tapped, amount] of [
    ['2', '5', '$25.00'],
    ['255', 'Erase', '$25.00'],
    ['7', '$50', '$50.00'],
  ] as const) {
    await counter.openCard(merchant.card(0));
    await counter.type(typed);
    await counter.tap(tapped);
    await expect(counter.readout('Amount to sell')).toHaveText(amount);
    await counter.tap('Back');
  }
});

test.describe('with an earlier format', () => {
  test.use({
    async merchant({ server }, use) {
      server.reset();
      await use(await server.addMerchant({ earlierFormats: [{ prefix: '77', digits: 10 }] }));
    },
  });

  test('an imported card is typed twice or scanned once, and pays', async ({
    counter,
    merchant,
    server,
  }) => {
    await server.importCards(merchant.code, 'number,balance\n7700001234,40.00\n');
    await counter.start();
    await counter.keys('7700001234');
    await counter.sees('Enter the number once more');
    expect(server.requests.some(({ path }) => path.startsWith('/cards/'))).toBe(false);
    await counter.keys('7700001234');
    await expect(counter.face).toContainText('$40.00');

    await counter.tap('Another card');
    await counter.tab('Phone lookup');
    await counter.openCard('7700001234');
    await counter.keys('15');
    await counter.confirm('Confirm redeeming $15.00 from card 1234');
    expect(await counter.storage()).not.toContain('7700001234');
  });
});
