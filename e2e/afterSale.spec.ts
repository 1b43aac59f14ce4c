/** What guests ask for after the sale: history, refund, cash-out, replacement, phone and points. */
import { ok, tabletOnShift } from '../api/test/support/tablet';
import { changesSeen, expect, test } from './support/fixtures';

const POST = { method: 'POST' };

test("a receipt from another store is found and refunded in part, on a manager's word", async ({
  counter,
  merchant,
  server,
}) => {
  const harbor = await tabletOnShift(server.url, merchant.login('manager2'));
  await ok(harbor.sell(merchant.card(0), 5000));
  const redeem = await ok(harbor.redeem(merchant.card(0), 1800));
  await counter.start();
  async function openReceipt() {
    await counter.tap('History');
    await counter.tap('Find a receipt');
    await counter.field('Reference').fill(redeem.reference.toLowerCase());
    await counter.tap('Find');
    await counter.press(counter.rows.filter({ hasText: 'Harbor' }));
  }

  await openReceipt();
  await expect(counter.slip).toContainText('Harbor');
  await counter.tap('Refund $18.00 refundable');
  await counter.type('19', 150);
  await counter.tap('Returned');
  await expect(counter.button('Returned')).toHaveAttribute('aria-pressed', 'true');
  await expect(counter.readout('Amount to refund')).toHaveText('$19.00');
  await expect(counter.button('Confirm')).toBeDisabled();
  await counter.tap('All $18.00');
  await counter.keys('6');
  await counter.tap(`Confirm refund of $6.00 on card ${redeem.cardLast4}`);
  await counter.approve();
  await counter.sees('Enter on the register as a refund to a gift card');
  await expect(counter.slip).toContainText(/Card balance\$38\.00ReasonReturned.*Approved by/);
  await expect(counter.slip).toContainText(`Refund of${redeem.reference}`);
  await expect(counter.button('New transaction')).toBeHidden();
  await counter.done();

  await openReceipt();
  await expect(counter.button('Refund $12.00 refundable')).toBeEnabled();
  await counter.tap('Refunds');
  await expect(counter.rows).toHaveText([/^Refund.*\+\$6\.00/]);
  await counter.visit('/report');
  await expect(counter.slip).toContainText(/Refunds \(1\)\$6\.00.*Net redemptions−\$6\.00/);
  await expect(counter.slip).toContainText(/Demo Clerk.*Refunds \(1\)\$6\.00/);
  await expect(counter.slip).not.toContainText(/Cash-outs|Replacements/);
});

test("a cash-out pays the balance on screen, once, and is not offered to the next guest's card", async ({
  counter,
  merchant,
  server,
  otherTill,
  page,
}) => {
  const [first, second] = [merchant.card(0), merchant.card(1)];
  Object.assign(merchant.program.stores[0]!, { cashOutLimit: 999, address: '12 <Main> St' });
  merchant.program.merchant.receiptFooter = 'Cards never expire.';
  await server.apply(merchant.program);
  await ok(otherTill.batch([first, second], 500));
  await counter.start();
  await counter.openCard(second);
  await counter.errand('Cash out');
  await counter.scan(first);
  await expect(counter.readout('Amount to redeem')).toBeVisible();

  await counter.errand('Cash out');
  await page.context().setOffline(true);
  await counter.sees('Connection required');
  await expect(counter.button('Confirm')).toBeDisabled();
  await page.context().setOffline(false);
  await ok(otherTill.redeem(first, 50));
  server.fault({ ...POST, path: '/transactions' }, { kind: 'dropReply' });
  await expect(counter.button(/^Confirm cash-out of \$4\.50/)).toBeEnabled({ timeout: 20_000 });
  await counter.confirm();
  await counter.sees('give the guest this in cash');
  await counter.tap('Print');
  await expect
    .poll(() => counter.printed.join())
    .toMatch(/12 &lt;Main&gt; St.*Cards never expire/s);
  expect(await (await counter.sameTill()).history()).toMatchObject([
    { type: 'cashOut', amount: 450 },
  ]);
  await counter.voidIt();
  await counter.sees('Take the cash back');
});

test("a lost card is found by phone and replaced, and each card's history names the other", async ({
  counter,
  merchant,
  otherTill,
}) => {
  const [old, fresh, used] = [merchant.card(0), merchant.card(1), merchant.card(2)];
  await ok(otherTill.batch([old, used], 2700));
  await ok(otherTill.visit(old, 3500));
  await ok(otherTill.link(old, '2025550177'));
  await counter.start();
  await counter.tab('Phone lookup');
  await counter.keys('2025550177');
  await counter.tap(new RegExp(old.slice(-4)));
  await counter.errand('Replace card');
  await counter.scan(used);
  await counter.sees('This card is already in use');
  await counter.tap('Lost');
  await counter.scan(fresh);
  await counter.tap(`Confirm replacing card ${old.slice(-4)} with card ${fresh.slice(-4)}`);
  await counter.approve();
  await expect(counter.slip).toContainText('Balance moved$27.00Points moved35 points');
  await counter.scan(fresh);
  await counter.sees('is on this receipt');
  await counter.done();

  await counter.openCard(old);
  await counter.sees(`This card was replaced by the card ending ${fresh.slice(-4)}.`);
  await counter.errand('Card history');
  const rows = counter.page.getByTestId('history-list').getByTestId('transaction-row');
  await expect(rows).toHaveText([
    new RegExp(`Replaced by •••• ${fresh.slice(-4)}.*Balance \\$0.00`),
    /^Visit.*Downtown · Demo Manager.*Balance 35 points/,
    /^Gift card sale.*Balance \$27\.00/,
  ]);
  await counter.scan(fresh);
  await expect(counter.rows).toHaveText([new RegExp(`Replaces •••• ${old.slice(-4)}`)]);
  await counter.errand('Card history');
  await ok(otherTill.redeem(fresh, 700));
  await counter.tap('Print balance');
  await expect.poll(() => counter.printed.join()).toMatch(/Card balance.*\$20\.00.*35 points/s);
  const kept = (await counter.storage()) + counter.page.url();
  for (const number of [old, fresh, '2025550177']) expect(kept).not.toContain(number);
});

test('a phone is linked by a tap, never by Enter, and a restart tells of a link in doubt', async ({
  counter,
  merchant,
  server,
  otherTill,
}) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 2500));
  await counter.start();
  await counter.openCard(number);
  await counter.errand('Link a phone');
  await counter.scan('2025550177', { delay: 120 });
  await counter.sees('Tap to confirm');
  expect(changesSeen(server).filter(({ path }) => path.endsWith('/phone'))).toEqual([]);
  await counter.tap(/^Confirm phone ending 0177/);
  await counter.sees('is linked to (•••) •••-0177');

  await counter.errand('Change phone');
  await counter.keys('2');
  await expect(counter.button('Remove the phone number')).toBeDisabled();
  await counter.tap('Clear');
  await counter.tap('Remove the phone number');
  await counter.sees("changing or removing a card's phone number");
  const lost = server.fault(
    { ...POST, path: /phone$|settle$/, times: Infinity },
    { kind: 'dropReply' },
  );
  await counter.approve();
  await expect.poll(async () => (await otherTill.card(number)).accountId).toBeNull();
  await counter.page.reload();
  await lost.release();
  await counter.sees('has no phone number now');
});

test("a redeem's receipt records the visit for the whole bill in two taps, and only once", async ({
  counter,
  merchant,
  otherTill,
}) => {
  const [first, second] = [merchant.card(0), merchant.card(1)];
  await ok(otherTill.batch([first, second], 2500));
  await counter.start();
  await counter.openCard(first);
  await counter.keys('42.5');
  await counter.confirm(/^Redeem full balance/);
  await counter.tap('Earn points');
  await counter.confirm(`Confirm visit of $42.50 on card ${first.slice(-4)}`);
  await expect(counter.slip).toContainText(/^Visit(?!.*Typed).*\+42 points/);
  await counter.scan(second);
  await counter.confirm('Confirm redeeming $17.50');
  await expect(counter.button('Earn points')).toBeHidden();
});

test('a bill earns once whatever its visit came to, and Done on that visit ends it', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(
    otherTill.batch(
      [0, 1, 2, 3].map((n) => merchant.card(n)),
      2500,
    ),
  );
  await counter.start();
  async function payPartAndEarn(number: string) {
    await counter.openCard(number);
    await counter.keys('40');
    await counter.confirm(/^Redeem full balance/);
    await counter.tap('Earn points');
    await counter.keys('36');
    await counter.confirm('Confirm visit of $36.00');
  }
  await payPartAndEarn(merchant.card(0));
  await counter.tap('Pay the rest with another card');
  await counter.openCard(merchant.card(1));
  await counter.confirm('Confirm redeeming $15.00');
  await expect(counter.button('Earn points')).toBeHidden();
  await counter.done();

  await payPartAndEarn(merchant.card(2));
  await counter.done();
  await expect(counter.bill).toBeHidden();
});

test("a refund of a bill's payment is owed again", async ({ counter, merchant, otherTill }) => {
  await ok(otherTill.sell(merchant.card(0), 2500));
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.keys('30');
  await counter.confirm(/^Redeem full balance/);
  const [payment] = await (await counter.sameTill()).history();
  const refund = { type: 'refund', refundsTxnId: payment!.id, amount: 2000, reason: 'Error' };
  const refunded = await ok(otherTill.book(refund));
  await expect(counter.bill).toContainText('$25.00 remaining to collect');
  await ok(otherTill.void(refunded));
  await expect(counter.bill).toContainText('$5.00 remaining to collect');
});

test("an opening balance, which is of no store, is timed by this store's clock", async ({
  counter,
  merchant,
  server,
}) => {
  await server.importCards(merchant.code, `number,balance\n${merchant.card(0)},25.00`);
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.errand('Card history');
  const [time] = /\d+:\d\d\s[AP]M/.exec(await counter.rows.innerText())!;
  await counter.press(counter.rows);
  await expect(counter.slip).toContainText(new RegExp(time.replace(/\s/, '\\s')));
});
