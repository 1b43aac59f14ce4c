/** What a screen shows is at most ten seconds old, or marked; and one failing route is only that. */
import { ok } from '../api/test/support/tablet';
import { expect, HOUR, test } from './support/fixtures';

const TEN_SECONDS = { timeout: 10_000 };
const BAD_GATEWAY = { kind: 'answer', status: 502, body: '<h1>Bad gateway</h1>' } as const;

test('an open card, Shift and History follow what happens elsewhere', async ({
  counter,
  merchant,
  otherTill,
}) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 800));
  await counter.start();
  const till = await counter.sameTill();
  await counter.openCard(number);
  await ok(otherTill.load(number, 5000));
  await expect(counter.face).toContainText('$58.00', TEN_SECONDS);

  await counter.tap('Back');
  await counter.tap('Shift');
  await counter.sees('Net redemptions');
  await ok(till.redeem(number, 300));
  await expect(counter.text(/^\$3\.00$/)).toBeVisible(TEN_SECONDS);

  await counter.tap('Back');
  await counter.tap('History');
  await expect(counter.rows).toHaveCount(1);
  await ok(till.redeem(number, 200));
  await expect(counter.rows).toHaveCount(2, TEN_SECONDS);
});

test('a card is read afresh after the clock is put back', async ({
  counter,
  merchant,
  otherTill,
  page,
}) => {
  const number = merchant.card(0);
  await ok(otherTill.sell(number, 800));
  await page.clock.install({ time: Date.now() + HOUR });
  await counter.start();
  await counter.openCard(number);
  await counter.tap('Back');
  await page.clock.setSystemTime(Date.now());
  await ok(otherTill.load(number, 5000));
  await counter.openCard(number);
  expect(await counter.face.textContent()).toContain('$58.00');
});

test('Print reads the report afresh', async ({ counter, merchant, otherTill }) => {
  await counter.start();
  const till = await counter.sameTill();
  const sale = await ok(till.sell(merchant.card(0), 5000));
  await counter.tap('Shift Report');
  await expect(counter.slip).toContainText('Net sales and loads$50.00');
  await ok(otherTill.void(sale));
  await ok(otherTill.close(till.shiftId));
  await counter.tap('Print');

  await expect.poll(() => counter.printed).toHaveLength(1);
  expect(counter.printed[0]).toMatch(/Net sales and loads<\/span> <span[^>]*>\$0\.00/);
  expect(counter.printed[0]).not.toContain('Shift still open');
});

test('a sale that lands under the closing question has it asked again', async ({
  counter,
  merchant,
  server,
}) => {
  await counter.start('manager1');
  const till = await counter.sameTill();
  await counter.tap('Shift Report');
  await counter.keys('0');
  await counter.tap('Close shift');
  const slow = server.fault({ path: /close$/ }, { kind: 'hold' });
  await counter.tap('Close without printing');
  await slow.struck;
  await ok(till.sell(merchant.card(0), 5000));
  await slow.release();
  await counter.sees('Variance −$50.00');
  await counter.sees(/changed/);

  await counter.tap('Close shift');
  await expect(counter.button('Close and print')).toBeEnabled();
  await ok(till.sell(merchant.card(1), 1000));
  await counter.sees('The totals have just changed');
  await expect(counter.button('Close and print')).toBeDisabled();
  expect((await till.shift()).state).toBe('open');
});

test('a reward whose cost has changed is asked for again', async ({
  counter,
  merchant,
  otherTill,
  server,
  page,
}) => {
  const number = merchant.card(0, 'loyalty');
  const reward = page.getByRole('radio', { name: /Free coffee/ });
  await ok(otherTill.visit(number, 20_000));
  await counter.start();
  await counter.openCard(number);
  await counter.press(reward);
  const slow = server.fault({ method: 'POST', path: '/transactions' }, { kind: 'hold' });
  await counter.tap(/^Redeem reward for 50 points/);
  await slow.struck;
  merchant.program.rewards[0]!.pointCost = 120;
  await server.apply(merchant.program);
  await slow.release();

  await expect(reward).toContainText('120 points');
  await expect(counter.button('Redeem reward')).toBeDisabled();
  expect((await otherTill.card(number)).points).toBe(200);
  await counter.press(reward);
  await counter.confirm('Redeem reward for 120 points');
});

for (const path of [/^\/cards\//, /^\/program$/, /^\/shifts\/current$/]) {
  test(`a 502 from ${path} alone is marked stale, not Offline, and retried slowly`, async ({
    counter,
    merchant,
    server,
  }) => {
    await counter.start();
    await counter.openCard(merchant.card(0));
    await counter.page.evaluate(`new MutationObserver(() => {
      window.wasOffline ||= document.body.textContent.includes('Offline');
    }).observe(document.body, { childList: true, subtree: true })`);
    const failing = server.fault({ path, times: Infinity }, BAD_GATEWAY);
    const before = server.requests.length;
    await counter.sees(/^Stale/);
    expect(server.requests.length - before).toBeLessThan(20);
    expect(await counter.page.evaluate('window.wasOffline')).toBe(false);
    await failing.release();
    await expect(counter.text(/^Stale/)).toBeHidden({ timeout: 30_000 });
  });
}

test("a proxy's 429 or 502 at sign-in is told as that", async ({ counter, server }) => {
  server.fault({ path: '/auth/sign-in' }, { ...BAD_GATEWAY, status: 429 });
  server.fault({ path: '/auth/sign-in' }, BAD_GATEWAY);
  await counter.signIn();
  await counter.sees('Too many attempts');
  await counter.tap('Sign in');
  await counter.sees('The server answered with an error (502)');
});

test("offline, a saved card has this tablet's own sale on it", async ({
  counter,
  merchant,
  server,
}) => {
  await counter.start();
  await counter.openCard(merchant.card(0));
  await counter.tap('$25');
  server.fault({ method: 'GET', path: /./, times: Infinity }, { kind: 'dropRequest' });
  await counter.confirm();
  await counter.sees('Offline');
  await counter.done();
  await counter.openCard(merchant.card(0));
  await expect(counter.face).toContainText('ActiveBalance$25.00');
  await counter.sees(/^Stale/);
});
