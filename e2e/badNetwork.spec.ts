import type { Fault, StandIn } from '../api/test/standIn';
import { ok, type Tablet } from '../api/test/support/tablet';
import { Counter } from './support/counter';
import { changesSeen, expect, HOUR, test } from './support/fixtures';

const BOOKING = { method: 'POST', path: '/transactions' } as const;
const ALWAYS = { ...BOOKING, times: Infinity };
const CAME_TO_NOTHING = 'It did not go through, and nothing was changed.';

/** A card of $50.00, with a redemption of $12.00 one tap away. */
async function readyToRedeem(counter: Counter, otherTill: Tablet) {
  const number = counter.merchant.card(0);
  await ok(otherTill.sell(number, 5000));
  await counter.start();
  await counter.openCard(number);
  await counter.keys('12');
  return async () => (await otherTill.card(number)).balance;
}

const redemptionsSent = (server: StandIn) =>
  changesSeen(server)
    .map(({ body }) => body as { type?: string; clientRef: string })
    .filter(({ type }) => type === 'redeem');

const FAULTS: Record<string, Fault> = {
  'a lost request': { kind: 'dropRequest' },
  'a lost reply': { kind: 'dropReply' },
  'a reply that comes late': { kind: 'hold', afterCommit: true },
  "a proxy's 500 after the commit": {
    kind: 'answer',
    status: 500,
    body: { message: 'Oops' },
    afterCommit: true,
  },
  "a proxy's HTML page": {
    kind: 'answer',
    status: 200,
    body: '<h1>Guest Wi-Fi</h1>',
    afterCommit: true,
  },
  "a proxy's own 404": { kind: 'answer', status: 404, body: '<h1>Not found</h1>' },
};

for (const [name, fault] of Object.entries(FAULTS)) {
  test(`${name} shows "Checking status…" and then one receipt`, async ({
    counter,
    server,
    otherTill,
  }) => {
    const balance = await readyToRedeem(counter, otherTill);
    const armed = server.fault(ALWAYS, fault);
    await counter.tap(/^Confirm/);
    await expect(counter.page.getByRole('alertdialog')).toContainText('Do not repeat it');
    await armed.release();

    await expect(counter.slip).toContainText('Card balance$38.00');
    expect(await balance()).toBe(3800);
    expect(new Set(redemptionsSent(server).map(({ clientRef }) => clientRef)).size).toBe(1);
  });
}

test('after a lost reply and a restart, the receipt is shown and nothing is sent again', async ({
  counter,
  server,
  otherTill,
  page,
}) => {
  const balance = await readyToRedeem(counter, otherTill);
  const { struck } = server.fault(BOOKING, { kind: 'hold', afterCommit: true });
  await counter.tap(/^Confirm/);
  await struck;
  await page.reload();

  await counter.sees('This earlier transaction went through');
  await expect(counter.slip).toContainText('Card balance$38.00');
  expect(await balance()).toBe(3800);
  expect(redemptionsSent(server)).toHaveLength(1);
  await counter.done();
  await expect.poll(counter.storage).not.toContain('unsettled');
});

test('a request that a restart gave up on can never land late', async ({
  counter,
  server,
  otherTill,
  page,
}) => {
  const balance = await readyToRedeem(counter, otherTill);
  const late = server.fault(BOOKING, { kind: 'hold' });
  await counter.tap(/^Confirm/);
  await late.struck;
  await page.reload();
  await counter.sees(CAME_TO_NOTHING);

  await late.release();
  expect(await balance()).toBe(5000);
});

test('a closed tab leaves its doubt for the next user of that merchant only', async ({
  counter,
  merchant,
  server,
  otherTill,
  context,
}) => {
  await readyToRedeem(counter, otherTill);
  const { struck } = server.fault(BOOKING, { kind: 'hold', afterCommit: true });
  await counter.tap(/^Confirm/);
  await struck;
  await counter.page.close();

  const stranger = new Counter(await context.newPage(), server.url, await server.addMerchant());
  await stranger.start();
  expect(changesSeen(server).filter(({ path }) => path.endsWith('/settle'))).toEqual([]);
  await stranger.tap('Switch user');
  await stranger.field('Merchant code').fill(merchant.code);
  await stranger.enterLogin('clerk2');
  await expect(stranger.slip).toContainText('Card balance$38.00');
});

test('a 401 in the middle does not end the doubt: the next sign-in does', async ({
  counter,
  server,
  otherTill,
}) => {
  const balance = await readyToRedeem(counter, otherTill);
  const lost = server.fault(ALWAYS, { kind: 'dropReply' });
  await counter.tap(/^Confirm/);
  await counter.sees('Checking status…');
  const ended = { code: 'session_ended', message: 'Your session has ended.' };
  server.fault(BOOKING, { kind: 'answer', status: 401, body: ended });
  await lost.release();
  await counter.isSignedOut();
  await counter.sees('A change was under way');

  await counter.enterLogin('clerk1');
  await expect(counter.slip).toContainText('Card balance$38.00');
  expect(await balance()).toBe(3800);
});

test('after 30 seconds offline only settle is sent, and no other change can start', async ({
  counter,
  server,
  otherTill,
  page,
}) => {
  await page.clock.install();
  const balance = await readyToRedeem(counter, otherTill);
  const lost = server.fault(ALWAYS, { kind: 'dropRequest' });
  await counter.tap(/^Confirm/);
  await lost.struck;
  server.setReachable(false);
  await counter.sees('Checking status…');
  await page.clock.fastForward(31_000);
  await counter.tap('Keep checking in the background');
  await counter.tap('Back');
  await counter.isHome();
  await counter.sees('Do not repeat it');

  // The server is back but for settle, so only the doubt can be what holds the next change.
  const unsettled = server.fault({ path: /settle$/, times: Infinity }, { kind: 'dropRequest' });
  const before = changesSeen(server).length;
  server.setReachable(true);
  await expect(counter.text('Offline')).toBeHidden();
  await counter.openCard(counter.merchant.card(0));
  await counter.keys('5');
  await expect(counter.readout('Amount to redeem')).toHaveText('$5.00');
  await expect(counter.button('Confirm')).toBeDisabled();

  await lost.release();
  await unsettled.release();
  await counter.sees(CAME_TO_NOTHING);
  const sent = changesSeen(server).slice(before);
  expect(new Set(sent.map(({ path }) => path.split('/').pop()))).toEqual(new Set(['settle']));
  expect(await balance()).toBe(5000);
});

test('opening and closing a shift survive lost replies', async ({ counter, server, page }) => {
  server.fault({ path: '/shifts/open' }, { kind: 'dropReply' });
  await counter.start('manager1');
  await counter.tap('Shift Report');
  await counter.tap('Close shift');
  const { struck } = server.fault({ path: /close$/ }, { kind: 'hold', afterCommit: true });
  await counter.tap('Close without printing');
  await struck;
  await page.reload();

  await counter.sees('Shift closed');
  await counter.tap('Done');
  await expect(counter.text('closed from another tablet')).toBeHidden();
  await counter.tap('Store shifts');
  await expect(counter.button(/this tablet/)).toHaveCount(1);
});

test('a card whose sale was voided is not shown offline with its money', async ({
  counter,
  page,
}) => {
  const number = counter.merchant.card(0);
  await counter.start();
  await counter.transact('Sell', number, '25');
  await expect.poll(counter.storage).toMatch(/balance\\":2500/);
  await counter.voidIt();
  await counter.sees('off the register');
  await counter.done();
  await expect.poll(counter.storage).not.toMatch(/balance\\":2500/);
  await page.context().setOffline(true);
  await counter.openCard(number);
  await expect(counter.face).toContainText('Inactive');
});

test('with the server out of reach, saved reads show as stale, also after a restart', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  const number = merchant.card(0);
  await counter.start();
  await counter.transact('Sell', number, '25');
  await counter.done();
  await expect.poll(counter.storage).toMatch(/balance\\":2500/);
  await expect.poll(counter.storage).toMatch(/netSales\\":2500/);
  server.setReachable(false);
  await page.reload();
  await counter.sees('Offline');

  await counter.openCard(number);
  await expect(counter.face).toContainText('$25.00');
  await counter.sees(/^Stale: saved \w{3} \d+, \d+:\d\d/);
  await counter.keys('5');
  await expect(counter.button('Confirm')).toBeDisabled();
  await counter.tap('Back');
  await counter.scan(merchant.card(1));
  await counter.sees("Can't reach the server");
  await counter.tap('Back');
  await counter.tap('Shift Report');
  await expect(counter.slip).toContainText('Net sales and loads$25.00');
  await counter.sees('Stale');
  await counter.tap('History');
  await counter.tap('Sales');
  await counter.press(counter.rows);
  await expect(counter.button('Void')).toBeDisabled();

  const before = changesSeen(server).length;
  server.setReachable(true);
  await expect(counter.text(/Offline|Stale/)).toBeHidden();
  await expect(counter.button('Void')).toBeEnabled();
  expect(changesSeen(server)).toHaveLength(before);
});

test("a day's work leaves no card or phone number in storage or the address bar", async ({
  counter,
  merchant,
  server,
  page,
  context,
}) => {
  const addresses: string[] = [];
  page.on('framenavigated', (frame) => addresses.push(frame.url()));
  await counter.start('manager1');
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.tap('Void');
  await counter.field('Or type a reason').fill('Call 202-555-0143');
  await counter.tap('Confirm void');
  await counter.sees('Void of sale');
  await counter.done();
  await counter.tab('Phone lookup');
  await counter.keys('2025550143');
  await counter.tap(/^•••• /);
  await counter.tap('Back');
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan([1, 2, 3].map((index) => merchant.card(index)).join('\n'));
  await counter.tap('Enter amount');
  await counter.tap('$10');
  await counter.confirm();
  await counter.done();
  server.advanceClock(HOUR);
  await counter.openCard(merchant.card(2));
  await counter.keys('1');
  server.fault(ALWAYS, { kind: 'dropReply' });
  await counter.tap(/^Confirm/);
  await expect.poll(counter.storage).toMatch(/balance\\":1000/);

  const kept = [
    await counter.storage(),
    JSON.stringify(await context.storageState({ indexedDB: true })),
    ...addresses,
  ].join();
  expect(kept).toContain('unsettled');
  expect(kept).not.toMatch(new RegExp(`${merchant.prefix}\\d{10}|555.?0143`));
});

test('a render error offers a way back', async ({ counter, page }) => {
  await counter.start();
  await page.evaluate(`{
    const format = Object.getOwnPropertyDescriptor(Intl.DateTimeFormat.prototype, 'format');
    window.mend = () => Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', format);
    Object.defineProperty(Intl.DateTimeFormat.prototype, 'format', { get: () => null });
  }`);
  await counter.tap('History');
  await counter.sees('Something went wrong');
  await page.evaluate('void mend()');
  await counter.tap('Start again');
  await counter.sees('Demo Clerk');
});

test('a slow change holds the screen, and its receipt says so if the clerk has left', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await counter.start();
  await counter.tap('Sell');
  await counter.isOn('Sell Card');
  await counter.openCard(merchant.card(0));
  await counter.tap('$25');
  const back = (await counter.button('Back').boundingBox())!;
  const slow = server.fault(ALWAYS, { kind: 'hold' });
  await counter.tap(/^Confirm/);
  await slow.struck;
  await page.touchscreen.tap(back.x + 20, back.y + 20);
  await counter.scan(merchant.card(1));
  await expect(counter.face).toContainText(merchant.card(0).slice(-4));

  await page.goBack();
  await counter.isHome();
  await slow.release();
  await counter.sees('This earlier transaction went through');
});
