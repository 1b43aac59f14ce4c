import { ok } from '../api/test/support/tablet';
import { expect, test } from './support/fixtures';

const SMALL_LANDSCAPE = { width: 960, height: 600 };
const SMALL_PORTRAIT = { width: 600, height: 960 };
const upTo = (count: number) => [...Array(count).keys()];
const ending = (number: string) => number.slice(-4);

test('History filters by type, pages through a long shift and keeps its place', async ({
  counter,
  merchant,
  page,
}) => {
  await page.setViewportSize(SMALL_PORTRAIT);
  await counter.start();
  const till = await counter.sameTill();
  await ok(till.visit(merchant.card(0, 'loyalty'), 1000));
  await Promise.all(upTo(130).map((index) => ok(till.sell(merchant.card(index), 500))));
  await counter.tap('History');
  await expect(counter.rows.first()).toContainText(`Gift card sale`);
  await expect(counter.rows.first()).toContainText(till.identity.user.displayName);
  const visit = counter.rows.filter({ hasText: 'Visit' });
  await expect(async () => {
    await page.getByTestId('history-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(visit).toBeInViewport({ timeout: 500 });
  }).toPass({ timeout: 30_000 });

  await counter.press(visit);
  await expect(counter.slip).toContainText('Spent$10.00');
  await expect(visit).toBeHidden();
  await counter.tap('Back');
  await expect(visit).toBeVisible();
  await expect(visit).toBeInViewport();

  await counter.tap('Visits');
  await expect(counter.rows).toHaveText([/Visit.*\+10 points/]);
  await counter.tap('Voids');
  await counter.sees('None of this type');
});

test('a void and its original name each other, and the deadline names its day', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  const sale = await ok((await counter.sameTill()).sell(merchant.card(0), 2500));
  await counter.tap('History');
  await counter.press(counter.rows);
  await counter.tap('Void');
  await counter.sees(/^Can be voided until \w{3} \d+, \d+:\d\d/);
  await counter.tap('Wrong card');
  await counter.tap('Confirm void');
  await expect(counter.slip).toContainText(`Undoes${sale.reference}`);
  await expect(counter.text(/shift on Till/)).toBeHidden();
  await counter.done();
  await counter.tap('History');
  await counter.press(counter.rows.filter({ hasText: 'Voided' }));
  await expect(counter.slip).toContainText('Voided byDemo ClerkReasonWrong card');
});

test("a void on another tablet's shift says whose register to correct", async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(0), 2500));
  await counter.start('manager1');
  await counter.openCard(merchant.card(0));
  await counter.press(counter.rows);
  await counter.voidIt();
  await counter.sees(/off the register of Demo Manager's shift on Till \d, opened \w{3} \d+/);
  await expect(counter.slip).toContainText("RegisterDemo Manager's shift on Till");
});

test('a batch of 500 is one row, and its void says what it takes and keeps every place', async ({
  counter,
  merchant,
  page,
}) => {
  const cards = upTo(501).map((index) => merchant.card(index));
  await page.setViewportSize(SMALL_LANDSCAPE);
  await counter.start('manager1');
  const till = await counter.sameTill();
  await ok(till.sell(cards[1]!, 500));
  const batch = await ok(till.batch(cards.slice(0, 500), 50_000));
  await counter.tap('History');
  await expect(counter.rows).toHaveText([/Bulk sale499 cards.*\+\$249,500\.00/, /Gift card sale/]);
  await counter.press(counter.rows.first());
  await expect(counter.slip).toContainText(
    `Cards ending${ending(cards[0]!)}, ${ending(cards[2]!)},`,
  );
  await expect(counter.button('Void batch')).toBeInViewport({ ratio: 1 });
  await counter.tap('Void batch');
  await expect(counter.text('499 cards, $249,500.00')).toBeInViewport({ ratio: 1 });
  await counter.tap('Cancel');

  await counter.tab('Cards');
  await page.setViewportSize(SMALL_PORTRAIT);
  await counter.tap(/^#3\s/);
  await counter.voidIt();
  await counter.done();
  await ok(till.redeem(cards[6]!, 100));
  await counter.openCard(cards[9]!);
  await counter.press(counter.rows);
  await counter.tap('Whole batch');
  await counter.tap('Void batch');
  await counter.sees('497 cards, $248,500.00');
  await counter.sees('1 card has been used or frozen since, and stays sold.');
  await counter.tap('Payment declined');
  await counter.tap('Confirm void');
  await counter.sees('1 card was not voided.');
  const undone = new RegExp(
    `497 of 498.*Not voided \\(1\\)#7\\s+•••• ${ending(cards[6]!)}.*Undoes${batch.reference}.*Already void${ending(cards[2]!)}$`,
  );
  await expect(counter.slip).toContainText(undone);

  await counter.done();
  await counter.tap('History');
  await expect(counter.rows).toHaveText([
    /Void of bulk sale497 cards.*−\$248,500\.00/,
    /Redemption/,
    /Void of sale/,
    /Bulk sale498 voided/,
    /Gift card sale/,
  ]);
  await counter.press(counter.rows.first());
  await expect(counter.slip).toContainText(undone);
  await counter.tap('Reprint');
  await expect.poll(() => counter.printed[0]).toMatch(/Void of bulk sale.*Reprint/);
});

test('Void and its refusal stay in view beside a long slip', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  merchant.program.products.push(...upTo(30).map((n) => ({ sku: `S${n}`, name: `Scone ${n}` })));
  await server.apply(merchant.program);
  await counter.start();
  const till = await counter.sameTill();
  const { products, rewards } = await till.program();
  const items = products.map(({ id }) => ({ productId: id, qty: 1 }));
  await ok(till.visit(merchant.card(0, 'loyalty'), 5000, { items }));
  await ok(till.reward(merchant.card(0, 'loyalty'), rewards[0]!.id));
  await counter.tap('History');
  await counter.press(counter.rows.last());
  for (const size of [SMALL_LANDSCAPE, SMALL_PORTRAIT]) {
    await page.setViewportSize(size);
    await expect(counter.text('Void the later rewards first.')).toBeInViewport({ ratio: 1 });
    await expect(counter.button('Void')).toBeInViewport({ ratio: 1 });
  }
});

test('offline, a filter and All agree about a voided load', async ({
  counter,
  merchant,
  otherTill,
  server,
}) => {
  await ok(otherTill.sell(merchant.card(0), 2500));
  await counter.start();
  await ok((await counter.sameTill()).load(merchant.card(0), 1500));
  await counter.tap('History');
  await counter.tap('Loads');
  await counter.press(counter.rows);
  await counter.voidIt();
  await counter.done();
  await counter.tap('History');
  await expect(counter.rows).toHaveCount(2);
  server.setReachable(false);
  await counter.tap('Loads');
  await counter.sees(/Stale/);
  await expect(counter.rows).toHaveText([/Value added.*Voided/]);
});

test("a loyalty card lists spend, products and rewards, another store's too", async ({
  counter,
  merchant,
  otherTill,
}) => {
  const member = merchant.card(0, 'loyalty');
  const { products, rewards } = await otherTill.program();
  await ok(otherTill.close());
  await ok(otherTill.open('harbor'));
  await ok(otherTill.visit(member, 6270, { items: [{ productId: products[0]!.id, qty: 2 }] }));
  await counter.start();
  await ok((await counter.sameTill()).reward(member, rewards[0]!.id));
  await counter.openCard(member);
  await expect(counter.rows).toHaveText([
    /Reward · Free coffee.*Downtown.*−50 points/,
    /Visit · \$62\.702\s×\sLatte, 12 oz.*Harbor.*\+62 points/,
  ]);
  await expect(counter.button(/^Visit · /)).toHaveCount(0);
  await expect(counter.button(/^Reward · /)).toHaveCount(1);
});

test('every product can be browsed to, or found without its accents', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  merchant.program.products.push(
    { sku: 'CB', name: 'Crème brûlée' },
    ...upTo(40).map((n) => ({ sku: `T${n}`, name: `Tea ${n + 10}` })),
  );
  await server.apply(merchant.program);
  await page.setViewportSize(SMALL_LANDSCAPE);
  await counter.start();
  await counter.openCard(merchant.card(0, 'loyalty'));
  await counter.tap('Record visit');
  await counter.keys('9');
  await counter.tap(/^Products/);
  await expect(counter.button('Done')).toBeInViewport({ ratio: 1 });
  await expect(async () => {
    await page.getByTestId('product-list').evaluate((list) => (list.scrollTop = list.scrollHeight));
    await expect(counter.button('Add one Tea 49')).toBeInViewport({ timeout: 500 });
  }).toPass();
  await counter.tap('Add one Tea 49');
  await counter.field('Find a product').fill('brulee, creme');
  await counter.tap('Add one Crème brûlée');
  await counter.tap('Done');
  await counter.confirm();
  await expect(counter.slip).toContainText('Crème brûlée× 1Tea 49× 1');
});

test('a typed order number stays in a void reason, and a scan does not', async ({
  counter,
  merchant,
  page,
}) => {
  const EAN_8 = '96385074';
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.tap('Void');
  const reason = counter.field('Or type a reason');
  await reason.focus();
  await counter.type('Order 48213377', 120);
  for (const delay of [5, 140]) {
    await page.waitForTimeout(1100);
    await counter.scan(EAN_8, { delay });
    await expect(reason).toHaveValue('Order 48213377');
  }
  await counter.tap('Confirm void');
  await expect(counter.slip).toContainText('ReasonOrder 48213377');
});

test('records as version 1.0.0 stored them still show', async ({ counter, merchant, page }) => {
  const LATER_FIELDS =
    /^(voided|voidsReference|otherShift|storeName|recentLoyalty|sales|voidable|position)$/;
  await counter.start('manager1');
  const till = await counter.sameTill();
  await ok(till.batch([merchant.card(0), merchant.card(1)], 2000));
  await ok(till.void(await ok(till.visit(merchant.card(0, 'loyalty'), 900))));
  await ok(till.redeem(merchant.card(1), 100));
  let stripping = true;
  await page.route(/\/(transactions|cards|batches)\b/, async (route) => {
    if (!stripping && route.request().method() === 'GET') return route.continue();
    const response = await route.fetch();
    const json = JSON.parse(await response.text(), (key, value) =>
      LATER_FIELDS.test(key) ? undefined : value,
    );
    await route.fulfill({ response, json });
  });

  await counter.openCard(merchant.card(0, 'loyalty'));
  await expect(counter.rows).toHaveText([/Visit · \$9\.00Voided/]);
  await counter.tap('Back');
  await counter.tap('History');
  for (const title of ['Void of visit', 'Visit', 'Bulk sale']) {
    await counter.tap(new RegExp(`^${title}(?!s)`));
    await expect(counter.slip.getByRole('heading')).toHaveText(title);
    await expect(counter.slip).not.toContainText(/undefined|Undoes|Voided by/);
  }
  stripping = false;
  await counter.voidIt('Payment declined', 'Void batch');
  await expect(counter.slip).toContainText(`Not voided (1)•••• ${ending(merchant.card(1))}`);
});

test("a batch's void is not confirmed on figures that can no longer be read", async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start('manager1');
  await ok((await counter.sameTill()).batch([merchant.card(0), merchant.card(1)], 2000));
  await counter.tap('History');
  await counter.press(counter.rows);
  await counter.tap('Void batch');
  await counter.tap('Payment declined');
  await expect(counter.button('Confirm void')).toBeEnabled();
  await page.route(/\/batches\//, (route) => route.fulfill({ status: 502 }));
  await expect(counter.button('Confirm void')).toBeDisabled();
  await expect(page.getByRole('dialog')).toContainText('Stale');
  await counter.tap('Cancel');
  await counter.sees('Stale');
});

test('the chosen filter stays in view when the tablet turns', async ({ counter, page }) => {
  await counter.start();
  await counter.tap('History');
  await counter.tap('Voids');
  await page.setViewportSize({ width: 820, height: 1180 });
  await expect(counter.button('Voids')).toBeInViewport({ ratio: 1 });
});
