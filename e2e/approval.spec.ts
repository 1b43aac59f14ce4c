/** A manager approves one action on the clerk's screen. */
import type { StandIn, TestMerchant } from '../api/test/standIn';
import { ok } from '../api/test/support/tablet';
import { changesSeen, expect, test } from './support/fixtures';

const PIN = '482913';

function withTerms(server: StandIn, { program }: TestMerchant, terms: object) {
  return server.apply({ ...program, merchant: { ...program.merchant, ...terms } });
}

test("an approval voids one transaction of another shift, and the till stays the clerk's", async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.post('/auth/pin', { password: merchant.password, pin: PIN }));
  await ok(otherTill.batch([merchant.card(0), merchant.card(1)], 2500));
  await ok(otherTill.close(undefined, { posGiftSales: 5000 }));
  await counter.start();
  async function askToVoid(number: string) {
    await counter.openCard(number);
    await counter.press(counter.rows);
    await counter.voidIt('Wrong card', 'Void with a manager');
    await counter.sees(`Void Gift card sale · $25.00 · •••• ${number.slice(-4)}: Wrong card`);
  }

  await askToVoid(merchant.card(0));
  await expect(counter.page.getByRole('dialog')).not.toContainText(/Harbor Manager|Second Clerk/);
  await counter.approve('902817');
  await expect(counter.page.getByRole('dialog').getByRole('alert')).toBeVisible();
  await counter.keys(PIN);
  await expect(counter.slip).toContainText('From an earlier shift');
  await expect(counter.slip).toContainText('ClerkDemo ClerkApproved byDemo Manager');
  await counter.done();

  await askToVoid(merchant.card(1));
  await counter.tap('Cancel');
  expect((await otherTill.card(merchant.card(1))).balance).toBe(2500);
  await counter.visit();
  await counter.transact('Sell', merchant.card(2), '10');
  await expect(counter.slip).toContainText('ClerkDemo ClerkReference');
  await counter.done();
  await counter.tap('History');
  await expect(counter.rows.last()).toContainText('Approved by Demo Manager');
  expect(await counter.storage()).not.toContain(PIN);
});

test('past the daily limit a clerk is asked for a manager, with the work kept', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await withTerms(server, merchant, { clerkDailyLimit: 4000 });
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.scan(merchant.card(1));
  await counter.tap('$25');
  await counter.tap(/^Confirm/);
  await counter.sees('Ask a manager');
  await counter.tap('Cancel');
  await counter.tap(/^Confirm sale of \$25.00/);
  await counter.tap('Demo Manager');
  await expect(page.getByRole('dialog')).toContainText(
    `$25.00 on card ${merchant.card(1).slice(-4)}`,
  );

  const before = changesSeen(server).length;
  await counter.field('Password').fill(merchant.password);
  await page.keyboard.press('Enter');
  await page.waitForTimeout(600);
  expect(changesSeen(server)).toHaveLength(before);
  server.fault({ method: 'POST', path: '/transactions' }, { kind: 'dropReply' });
  await counter.tap(/^Approve/);
  await expect(counter.slip).toContainText('Approved byDemo Manager');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a large redemption needs a manager only when no reader read the card', async ({
  counter,
  merchant,
  otherTill,
  server,
}) => {
  const number = merchant.card(0);
  await withTerms(server, merchant, { approvalWithoutCardAbove: 2000 });
  await ok(otherTill.sell(number, 10_000));
  await counter.start();
  await counter.transact('Redeem', number, '30');
  await expect(counter.slip).not.toContainText(/Entered|Approved/);
  await counter.done();

  await counter.keys(number);
  await counter.tap('Find card');
  await expect(counter.face).toBeVisible();
  await counter.keys('30');
  await counter.tap(/^Confirm/);
  await counter.approve();
  await expect(counter.slip).toContainText('EnteredTyped');
  await counter.done();
  await counter.tap('History');
  await expect(counter.rows.first()).toContainText('Typed · Approved by Demo Manager');
});

test('a clerk closes the shift with an approval that names the variance', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '100');
  await counter.done();
  await counter.tap('Shift Report');
  await counter.keys('95');
  await counter.tap('Close shift with a manager');
  await counter.tap('Close and print');
  await counter.sees('Close the shift: Variance −$5.00');
  await counter.approve();

  await counter.sees('Shift closed');
  await expect(counter.slip).toContainText('Approved byDemo Manager');
  await expect.poll(() => counter.printed).toHaveLength(1);
  await expect(counter.page.getByRole('banner')).toContainText('Demo Clerk');
});

test('a wrong PIN on a bad connection is sent once', async ({
  counter,
  merchant,
  otherTill,
  server,
}) => {
  await ok(otherTill.post('/auth/pin', { password: merchant.password, pin: PIN }));
  await withTerms(server, merchant, { clerkDailyLimit: 1000 });
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.tap('$25');
  await counter.tap(/^Confirm/);
  await counter.sees('Ask a manager');
  server.fault({ method: 'POST', path: '/transactions', times: Infinity }, { kind: 'dropReply' });
  await counter.approve('902817');
  await counter.sees('That did not go through');
  expect(changesSeen(server).filter(({ body }) => 'approval' in (body as object))).toHaveLength(1);
});
