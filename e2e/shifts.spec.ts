import { ok } from '../api/test/support/tablet';
import { expect, HOUR, test } from './support/fixtures';

test('a sale on a shift closed from elsewhere is refused and explained', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await counter.start();
  await counter.transact('Sell', merchant.card(0), '90');
  await counter.done();
  await counter.openCard(merchant.card(1));
  await counter.keys('20');
  await ok(otherTill.close((await counter.sameTill()).shiftId, { posGiftSales: 9000 }));
  await counter.tap(/^Confirm/);

  await counter.sees("This tablet's shift was closed from another tablet");
  await counter.tap('View report');
  await expect(counter.slip).toContainText('Net sales and loads$90.00');
  expect((await otherTill.card(merchant.card(1))).state).toBe('inactive');
});

test("times show in the store's zone, and a shift open over a day says so", async ({
  counter,
  server,
}) => {
  server.setClock('2027-03-10T03:30:00Z');
  await counter.start('manager1', 'Harbor');
  await counter.sees(/Opened Mar 9, 7:30\sPM by Demo Manager/);

  server.advanceClock(25 * HOUR);
  await counter.switchTo('manager1');
  await counter.sees('This shift has been open for over 24 hours');
});

test('opposite differences do not look balanced, and a POS total can be negative', async ({
  counter,
  merchant,
}) => {
  await counter.start('manager1');
  const till = await counter.sameTill();
  await ok(till.sell(merchant.card(0), 1000));
  await ok(till.redeem(merchant.card(0), 500));
  await counter.tap('Shift Report');
  await counter.keys('10');
  await counter.tap('Change the sign of POS gift sales');
  await counter.tap('POS gift redemptions');
  await counter.keys('25');
  await counter.sees('Not balanced');
  await counter.tap('Close shift');
  await counter.tap('Close without printing');

  await expect(counter.slip).toContainText(
    'Sales variance−$20.00POS gift redemptions$25.00Redemptions variance+$20.00Variance$0.00',
  );
  expect(counter.printed).toEqual([]);
});

test('a close that another manager beat says whose figures stand, and prints nothing', async ({
  counter,
  server,
  otherTill,
}) => {
  await counter.start('manager1');
  await counter.tap('Shift Report');
  await counter.tap('Close shift');
  const { shiftId } = await counter.sameTill();
  const slow = server.fault({ path: /close$/ }, { kind: 'hold' });
  await counter.tap('Close and print');
  await slow.struck;
  await ok(otherTill.close(shiftId, { posGiftSales: 100 }));
  await slow.release();

  await counter.sees('Someone else closed it first');
  await counter.tap('History');
  await counter.tap('Back');
  await expect(counter.slip).toContainText('Variance+$1.00');
  expect(counter.printed).toEqual([]);
});

test('Close shift first learns what happened since the report was opened', async ({
  counter,
  merchant,
  otherTill,
  page,
}) => {
  await counter.start('manager1');
  await counter.visit(`/report?shiftId=${otherTill.shiftId}`);
  await counter.sees('Balanced with the register');
  await ok(otherTill.sell(merchant.card(0), 4000));
  await counter.keys('0');
  await counter.tap('Close shift');
  await expect(page.getByRole('dialog')).toContainText('Variance −$40.00');
  await expect(counter.button('Close and print')).toBeEnabled();

  await counter.tap('Cancel');
  await ok(otherTill.close(otherTill.shiftId, { posGiftSales: 4000 }));
  await counter.tap('Close shift');
  await counter.sees('Someone else closed it first');
});

test('among many stores, the one whose shifts are listed is in view', async ({
  counter,
  merchant,
  server,
}) => {
  const { program } = merchant;
  const manager = program.staff.find(({ userCode }) => userCode === 'manager1')!;
  for (let gate = 1; gate <= 12; gate++) {
    program.stores.push({ ...program.stores[0]!, code: `airport${gate}`, name: `Airport ${gate}` });
    manager.stores.push(`airport${gate}`);
  }
  await server.apply(program);
  await counter.start('manager1');
  await counter.tap('Shift');
  await counter.tap('Store shifts');
  await expect(counter.button('Downtown')).toBeInViewport();
});
