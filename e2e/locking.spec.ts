/** A shared till that knows who is at it. */
import { ok, Tablet } from '../api/test/support/tablet';
import { Counter } from './support/counter';
import { expect, MINUTE, test } from './support/fixtures';

const PIN = '482913';

const codeWith = async (counter: Counter, token: string) =>
  (await Object.assign(new Tablet(counter.url), { token }).get('/stores')).code;

test('a name and six digits bring a person back, and each sale names who made it', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.start();
  await counter.setPin(PIN);
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.done();
  const token = await counter.token();
  await counter.tap('Switch user');
  await counter.isLocked();
  await expect.poll(() => codeWith(counter, token)).toBe('session_locked');
  await expect.poll(counter.storage).not.toContain('cardLast4');
  await counter.enterLogin('manager1');
  await counter.transact('Sell', merchant.card(1), '30');
  await counter.done();

  await counter.tap('Switch user');
  await page.reload();
  await expect(counter.button(/^Demo/)).toHaveText(['Demo Clerk', 'Demo Manager']);
  await counter.unlock('Demo Clerk', PIN);
  await counter.transact('Add Value', merchant.card(1), '5');
  await expect(counter.slip).toContainText('ClerkDemo Clerk');
  expect(await counter.token()).toBe(token);
  await counter.done();
  await counter.tap('Shift Report');
  await expect(counter.slip).toContainText('TabletTill');
  await expect(counter.slip).toContainText('Demo ClerkSold and loaded (2)$30.00');
  await expect(counter.slip).toContainText('Demo ManagerSold and loaded (1)$30.00');
});

test('a scan spends no attempt, and five wrong PINs leave the password', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  const attempts = () => server.requests.filter(({ path }) => path === '/auth/unlock').length;
  await counter.start();
  await counter.setPin(PIN);
  await counter.tap('Switch user');
  await counter.tap('Demo Clerk');
  const number = merchant.card(0);
  await counter.scan(number, { delay: 100 });
  await counter.type(number.slice(0, 6), 100);
  await page.waitForTimeout(1000);
  await counter.scan(number.slice(6));
  await counter.sees('That scan was not taken');
  await expect(page.getByRole('status', { name: '0 of 6 digits entered' })).toBeVisible();
  expect(attempts()).toBe(0);

  for (let wrong = 1; wrong <= 5; wrong++) {
    await counter.keys('902817');
    await expect.poll(attempts).toBe(wrong);
    await expect(counter.button('Unlock')).toHaveAttribute('aria-busy', 'false');
  }
  await counter.sees(/turned off/);
  await counter.tab('Password');
  await counter.field('Password').focus();
  await counter.scan(number);
  await counter.sees('That was a card');
  expect(attempts()).toBe(5);
  await page.waitForTimeout(600);
  await counter.field('Password').fill(merchant.password);
  await counter.tap('Unlock');
  await counter.isHome();
});

test('a PIN typed on a keyboard is sent by Enter', async ({ counter, page }) => {
  await counter.start();
  await counter.setPin(PIN);
  await counter.tap('Switch user');
  await counter.tap('Demo Clerk');
  await counter.type(PIN, 150);
  await expect(counter.button('Unlock')).toBeEnabled();
  await page.keyboard.press('Enter');
  await counter.isHome();
});

test('an idle tablet locks, and its owner alone finds the work as it was left', async ({
  counter,
  merchant,
  page,
}) => {
  await page.clock.install();
  await counter.start();
  await counter.tap('Sell');
  await counter.openCard(merchant.card(0));
  await page.clock.fastForward(14 * MINUTE);
  await counter.keys('35');
  await page.clock.fastForward(14 * MINUTE);
  await counter.isOn('Sell Card');
  await page.clock.fastForward(2 * MINUTE);
  await counter.isLocked();
  await expect(page.locator('body')).not.toContainText(merchant.card(0).slice(-4));

  await counter.enterLogin('clerk2');
  await counter.isHome();
  await counter.tap('Switch user');
  await counter.unlock('Demo Clerk');
  await counter.isOn('Sell Card');
  await counter.confirm('Confirm sale of $35.00');
});

test('being offline puts off the idle lock, and a lock made offline reaches the server later', async ({
  counter,
  server,
  page,
}) => {
  await page.clock.install();
  await counter.start();
  const token = await counter.token();
  server.setReachable(false);
  await counter.sees('Offline');
  await page.clock.fastForward(20 * MINUTE);
  await counter.tap('Switch user');
  await counter.sees('Nobody can unlock the tablet');
  await counter.tap('Lock anyway');
  await counter.isLocked();
  await page.reload();
  await counter.isLocked();

  server.setReachable(true);
  await expect.poll(() => codeWith(counter, token), { timeout: 40_000 }).toBe('session_locked');
});

test("signing in on another tab locks the manager's", async ({ counter, context, merchant }) => {
  await counter.start('manager1');
  await counter.tap('Shift Report');
  const token = await counter.token();
  const other = new Counter(await context.newPage(), counter.url, merchant);
  await other.signIn('clerk1');
  await other.isHome();
  await counter.isLocked();
  await expect.poll(() => codeWith(counter, token)).toBe('session_locked');

  await counter.unlock('Demo Manager');
  await counter.isOn('Shift Report');
  await other.isLocked();
});

test('a PIN must be hard to guess and given twice, and a password is changed with the old one', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  await counter.tap('Settings');
  await counter.tap('Set a PIN');
  await counter.keys('111111');
  await expect(counter.page.getByRole('alert')).toBeVisible();
  await counter.keys(PIN);
  await counter.keys('482914');
  await counter.sees('Those two differ');
  await counter.tap('Cancel');

  async function change(current: string, chosen: string) {
    await counter.field('Current password').fill(current);
    await counter.field('New password').fill(chosen);
    await counter.field('New password again').fill(chosen);
    await counter.tap('Save password');
  }
  await counter.tap('Change password');
  await change(merchant.password, 'password1234');
  await counter.sees(/common/);
  await change('not-my-password', 'a quiet harbour morning');
  await expect(counter.text(/common/)).toBeHidden();
  await change(merchant.password, 'a quiet harbour morning');
  await counter.sees('Your password is changed.');
  const login = { ...merchant.login('clerk1'), password: 'a quiet harbour morning' };
  await ok(new Tablet(counter.url).signIn(login));
});

test('a manager names a tablet, and signs a lost one out', async ({
  counter,
  browser,
  merchant,
  server,
}) => {
  const lost = new Counter(await browser.newPage(), server.url, merchant);
  await lost.start();
  await counter.start('manager1');
  await counter.tap('Settings');
  await counter.tap('Store tablets');
  const row = counter.page.getByRole('group').filter({ hasText: 'Demo Clerk' });
  await expect(row).toContainText(/Till 1.*Last seen/);
  await counter.press(row.getByRole('button', { name: 'Rename' }));
  await counter.field('Name').fill('Patio');
  await counter.tap('Save name');
  await expect(row).toContainText('Patio');
  await counter.press(row.getByRole('button', { name: 'Sign out' }));
  await counter.tap('Sign out Patio');
  await counter.sees('Nobody is signed in');
  await lost.isOn('Gift Cards');

  await counter.visit('/shifts');
  await counter.sees('Patio · Demo Clerk');
  await lost.page.close();
});

test('a lock that was put off while offline comes with the connection', async ({
  counter,
  server,
  page,
}) => {
  await page.clock.install();
  await counter.start();
  server.setReachable(false);
  await counter.sees('Offline');
  await page.clock.fastForward(20 * MINUTE);
  await counter.keys('1');
  server.setReachable(true);
  await counter.isLocked();
});

test('a password left on the sign-in screen is forgotten, and a swipe into one spends no attempt', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await page.clock.install();
  await counter.visit();
  const password = counter.field('Password');
  await password.fill(merchant.password);
  await page.clock.fastForward(2 * MINUTE);
  await expect(password).toHaveValue('');

  await counter.field('Merchant code').fill(merchant.code);
  await counter.field('User ID').fill('clerk1');
  await password.focus();
  for (const keys of [`till;${merchant.card(0)}=49?`, merchant.card(0), '441943854983']) {
    await counter.scan(keys, { delay: 90 });
    await expect(password).toHaveValue('');
    await page.waitForTimeout(600);
  }
  expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});
