import { ok } from '../api/test/support/tablet';
import { expect, test } from './support/fixtures';

test("a manager notes a variance, and prints the store's day for a chosen date", async ({
  counter,
  merchant,
  server,
  page,
}) => {
  // Evening at the store, and already the next day in UTC and on the tablet.
  server.setClock('2031-05-06T01:00Z');
  await counter.start('manager1');
  await ok((await counter.sameTill()).sell(merchant.card(0), 2500));
  await counter.tap('Shift Report');
  await expect(counter.slip).toContainText('$25.00');
  await counter.keys('20');
  await counter.tap(/^Close shift/);
  await counter.field('Note on the variance (optional)').fill('<b>Rung as food</b>');
  await counter.tap('Cancel');
  await counter.tap(/^Close shift/);
  await counter.tap('Close without printing');
  await expect(counter.slip).toContainText('Note: <b>Rung as food</b>');
  await counter.tap('Done');

  await counter.tap('Store shifts');
  await counter.sees('Sales $25.00 · Redemptions $0.00');
  await counter.field('Go to a date').pressSequentially('05042031');
  await counter.sees('No shift on this day');
  await counter.tap('The day after');
  await expect(counter.slip).toContainText('Monday, May 5, 2031');
  await expect(counter.button('The day after')).toBeDisabled();
  await counter.tap('Print');
  await expect.poll(() => counter.printed).toHaveLength(1);
  expect(counter.printed[0]).toMatch(
    /Net.*\$25\.00.*Variance.*−\$5\.00.*&lt;b&gt;Rung as food.*Second Clerk/s,
  );
  await page.getByRole('button', { name: /Variance −\$5\.00/ }).click();
  await counter.isOn('Shift Report');
});
