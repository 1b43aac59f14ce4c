// A tablet is updated later than its server, which by then has codes, types and fields of its own.
import type { Page } from '@playwright/test';
import { ok } from '../api/test/support/tablet';
import { changesSeen, expect, test } from './support/fixtures';

const UNKNOWN = { code: 'card_under_review', message: 'This card is under review.', appeal: true };

/** The server's redemptions reach the tablet as a type that it has never heard of. */
async function renameRedemptions(page: Page) {
  await page.route(/\/(cards|transactions|shifts)\b/, async (route) => {
    if (route.request().isNavigationRequest()) return route.fallback();
    const response = await route.fetch();
    const body = (await response.text())
      .replaceAll('"redeem"', '"dormancyFee"')
      .replaceAll('"cardLast4"', '"newField":[1],"cardLast4"');
    await route.fulfill({ response, body });
  });
}

test('a refusal with an unknown code is shown as written, and leaves nothing in doubt', async ({
  counter,
  merchant,
  server,
}) => {
  await counter.start();
  server.fault(
    { method: 'POST', path: '/transactions' },
    { kind: 'answer', status: 409, body: UNKNOWN },
  );
  await counter.tap('Sell');
  await counter.openCard(merchant.card(0));
  await counter.keys('25');
  await counter.tap(/^Confirm/);
  await counter.sees(UNKNOWN.message);
  await counter.confirm();
  const sent = changesSeen(server).map(({ path }) => path);
  expect(sent).toEqual(['/shifts/open', '/transactions', '/transactions']);
});

test('a write that a busy server turns away is sent again until it lands', async ({
  counter,
  merchant,
  server,
}) => {
  await counter.start();
  const body = { code: 'unavailable', message: 'The server has too much to do.' };
  server.fault(
    { method: 'POST', path: '/transactions', times: 2 },
    { kind: 'answer', status: 503, body },
  );
  await counter.transact('Sell', merchant.card(0), '25');
  expect(await (await counter.sameTill()).history()).toHaveLength(1);
});

test('an unknown type is listed plainly on the card, in History and in the report', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  const till = await counter.sameTill();
  await ok(till.sell(merchant.card(0), 2500));
  await ok(till.void(await ok(till.redeem(merchant.card(0), 300))));
  await ok(till.redeem(merchant.card(0), 400));
  await renameRedemptions(page);

  await counter.tap('Redeem');
  await counter.openCard(merchant.card(0));
  await expect(counter.face).toContainText('$21.00');
  const rows = [
    /^Dormancy fee.*−\$4\.00/,
    /^Void of dormancy fee.*\+\$3\.00/,
    /^Dormancy fee/,
    /^Gift card sale/,
  ];
  await expect(counter.rows).toHaveText(rows);

  await counter.visit();
  await counter.tap('History');
  await expect(counter.rows).toHaveText(rows);
  await counter.press(counter.rows.first());
  await expect(counter.slip).toContainText(/Dormancy fee.*Amount\$4\.00/);
  await counter.sees('This transaction cannot be voided here.');

  await counter.visit();
  await counter.tap('Shift Report');
  await expect(counter.slip).toContainText(
    /Dormancy fee \(2\)\$7\.00.*Void of dormancy fee \(1\)−\$3\.00/,
  );
});
