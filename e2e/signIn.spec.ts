import { ok, Tablet } from '../api/test/support/tablet';
import type { Counter } from './support/counter';
import { expect, HOUR, MINUTE, test } from './support/fixtures';

async function statusWith(counter: Counter, token: string) {
  return (await Object.assign(new Tablet(counter.url), { token }).get('/stores')).status;
}

test('codes forgive case and spaces, Enter moves on, and the password can be shown', async ({
  counter,
  merchant,
  page,
}) => {
  await counter.visit();
  await counter.tap('Sign in');
  await counter.sees('Enter the merchant code.');
  await expect(counter.field('Merchant code')).toBeFocused();
  await counter.scan(` ${merchant.code.toLowerCase()} `);
  await counter.scan('CLERK1 ');
  await page.keyboard.type(`${merchant.password} `);
  await expect(counter.field('Password')).toHaveAttribute('type', 'password');
  await counter.tap('Show password');
  await expect(counter.field('Password')).not.toHaveAttribute('type', 'password');
  await counter.field('Password').press('Enter');
  await counter.sees('Invalid credentials');

  await counter.field('Password').fill(merchant.password);
  await counter.field('Password').press('Enter');
  await counter.isOn('Select store');
});

test('each refusal shows word for word, and an unreachable server says so', async ({
  counter,
  merchant,
  server,
}) => {
  const shows = (text: string) => expect(counter.page.getByRole('alert')).toHaveText(text);
  merchant.program.staff[0]!.disabled = true;
  await server.apply(merchant.program);
  await counter.signIn('nobody');
  await shows('Invalid credentials');
  await counter.enterLogin('clerk1');
  await shows('Account disabled');

  merchant.program.merchant.status = 'suspended';
  await server.apply(merchant.program);
  await counter.enterLogin('manager1');
  await shows('Program not active');

  server.setReachable(false);
  await counter.tap('Sign in');
  await counter.sees("Can't reach the server");
});

test('a throttled user sees a countdown, and the next user is not held up', async ({
  counter,
  merchant,
  server,
}) => {
  const guesser = new Tablet(server.url);
  for (let guess = 0; guess < 5; guess++)
    await guesser.signIn({ ...merchant.login('clerk1'), password: 'wrong' });
  await counter.signIn('clerk1');
  await counter.sees(/Too many attempts. Try again in 0:[0-3]\d/);
  await expect(counter.button('Sign in')).toBeDisabled();
  const first = await counter.page.getByRole('alert').textContent();
  await expect(counter.page.getByRole('alert')).not.toHaveText(first!);

  await counter.enterLogin('clerk2');
  await counter.isOn('Select store');
});

test('the fifth wrong password says that a wait has begun', async ({
  counter,
  merchant,
  server,
}) => {
  await counter.visit();
  await counter.sees('Ask the program administrator');
  await counter.field('Merchant code').fill(merchant.code);
  for (let guess = 1; guess <= 5; guess++) {
    await counter.enterLogin('clerk1', 'wrong');
    await expect
      .poll(
        () =>
          server.requests.filter(({ path, status }) => path.endsWith('sign-in') && status).length,
      )
      .toBe(guess);
  }
  await counter.sees(/Try again in 0:\d\d/);
});

test('Store Select follows a new assignment', async ({ counter, merchant, server }) => {
  await counter.signIn();
  await counter.isOn('Select store');
  merchant.program.staff[0]!.stores.push('harbor');
  await server.apply(merchant.program);
  await counter.tap(/^Harbor/);
  await counter.sees('start selling at Harbor');
});

test('the button stays in reach above an on-screen keyboard', async ({ counter, page }) => {
  await page.setViewportSize({ width: 1180, height: 400 });
  await counter.signIn();
  await counter.isOn('Select store');
});

test('a card swiped at Sign-in is not kept or sent', async ({ counter, merchant, server }) => {
  await counter.visit();
  await counter.field('Merchant code').fill(merchant.code);
  await counter.field('User ID').fill('clerk1');
  await counter.field('Password').focus();
  await counter.scan(';4111111111111111=4912101889298?');
  await counter.sees('That was a card');
  await expect(counter.field('Password')).toHaveValue('');
  expect(server.requests.filter(({ method }) => method === 'POST')).toEqual([]);
});

test('the session survives a restart, offline too, with no flash of Sign-in', async ({
  counter,
  server,
  page,
}) => {
  await counter.start();
  await expect.poll(counter.storage).toContain('openedAt');
  await page.addInitScript(`new MutationObserver(() => {
    if (document.querySelector('input')) window.sawSignIn = true;
  }).observe(document, { childList: true, subtree: true });`);

  for (const reachable of [true, false]) {
    server.setReachable(reachable);
    await page.reload();
    await counter.isHome();
    expect(await page.evaluate('window.sawSignIn')).toBeUndefined();
  }
  await counter.sees('Offline');
  expect(await page.evaluate(() => JSON.stringify({ ...localStorage }))).not.toContain(
    await counter.token(),
  );
});

test('deep links are gated by session, store, shift and role', async ({ counter }) => {
  const counterPaths = ['', '/sell', '/add-value', '/redeem', '/bulk-sell', '/loyalty'];
  const staffPaths = [
    '/stores',
    '/receipt',
    '/history',
    '/transaction?id=1',
    '/report',
    '/settings',
    '/reader-test',
  ];
  async function allLeadTo(title: string, paths: string[]) {
    for (const path of paths) {
      await counter.visit(path);
      await counter.isOn(title);
    }
  }

  await allLeadTo('Gift Cards', [
    ...counterPaths,
    ...staffPaths,
    '/shift',
    '/shifts',
    '/tablets',
    '/nowhere',
  ]);
  await counter.signIn();
  await counter.isOn('Select store');
  await allLeadTo('Select store', ['/sell', '/shift', '/history', '/shifts', '/sign-in']);
  await counter.tap(/^Downtown/);
  await counter.isOn('Shift');
  await allLeadTo('Shift', [...counterPaths, '/report', '/shifts']);
  await counter.tap('Open shift');
  await counter.isHome();
  await allLeadTo('Juniper Grill', ['/shifts', '/tablets', '/sign-in', '/receipt', '/nowhere']);
  await allLeadTo('Redeem', ['/redeem']);
  await counter.tap('Back');
  await counter.isHome();
});

test('keys that come with the focus stay in the password', async ({ counter, page }) => {
  await counter.visit();
  await counter.field('Password').evaluate(async (field) => {
    field.focus();
    document.execCommand('insertText', false, 'qu');
    await new Promise((resolve) => setTimeout(resolve));
  });
  await page.keyboard.type('ick');
  await expect(counter.field('Password')).toHaveValue('quick');
});

test('Switch user keeps the merchant code and lands in the open shift', async ({
  counter,
  merchant,
}) => {
  await counter.start();
  const firstToken = await counter.token();
  await counter.tap('Switch user');
  await expect(counter.field('Merchant code')).toHaveValue(merchant.code);
  await counter.field('User ID').focus();
  await counter.scan('clerk2');
  await counter.scan(merchant.password);

  await counter.sees(/Opened .* by Demo Clerk/);
  await counter.transact('Sell', merchant.card(0), '25');
  await expect(counter.slip).toContainText('ClerkSecond Clerk');
  expect(await statusWith(counter, firstToken)).toBe(401);
});

test('the store is remembered, checked against each user, and fixed during a shift', async ({
  counter,
}) => {
  await counter.signIn('manager1');
  await counter.tap(/^Harbor/);
  await counter.switchTo('manager2');
  await counter.sees('start selling at Harbor');
  await counter.switchTo('clerk1');
  await counter.tap(/^Downtown/);
  await counter.tap('Open shift');
  await counter.isHome();

  await counter.switchTo('manager2');
  await counter.sees(/shift.*Downtown/);
  await expect(counter.button(/^Harbor/)).toBeDisabled();
  await counter.switchTo('manager1');
  await counter.isHome();
  await counter.visit('/stores');
  await expect(counter.button(/^Harbor/)).toBeDisabled();
});

test('a manager voids in, and closes, a shift left on another tablet', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(0), 2500));
  await counter.start('manager1');
  await counter.tap('Shift');
  await counter.tap('Store shifts');
  await counter.tap(/another tablet/);
  await counter.tap('History');
  await counter.rows.click();
  await counter.voidIt();
  await counter.done();

  await counter.visit('/shifts');
  await counter.tap(/another tablet/);
  await counter.tap('Close shift');
  await counter.tap('Close without printing');
  await counter.sees('Balanced with the register');
  await counter.done();
  expect(await otherTill.shift()).toMatchObject({ state: 'closed', variance: 0 });
});

for (const online of [true, false]) {
  test(`sign-out ${online ? 'online' : 'offline'} asks first, forgets the session and leaves the shift`, async ({
    counter,
    merchant,
    server,
  }) => {
    await counter.start();
    await counter.transact('Sell', merchant.card(0), '25');
    await counter.done();
    await expect.poll(counter.storage).toContain('cardLast4');
    const [token, deviceId] = [await counter.token(), await counter.deviceId()];
    server.setReachable(online);
    await counter.tap('Settings');
    await counter.tap('Sign out');
    await counter.tap('Sign out anyway');

    await counter.isSignedOut();
    await expect.poll(counter.storage).not.toMatch(/cardLast4|Demo Clerk|session\.token/);
    expect(await counter.deviceId()).toBe(deviceId);
    if (online) await expect.poll(() => statusWith(counter, token)).toBe(401);
    server.setReachable(true);
    await counter.enterLogin('clerk1');
    await counter.isHome();
  });
}

test('the app warns before 12 hours are up, and then returns to Sign-in', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await counter.start();
  server.advanceClock(12 * HOUR - 5 * MINUTE);
  await page.reload();
  await counter.sees(/Your session ends in [456] minutes/);
  await counter.tap('Sign in again');
  await counter.field('Password').fill(merchant.password);
  await counter.tap('Sign in');
  await expect(counter.text('Your session ends')).toBeHidden();

  server.advanceClock(12 * HOUR);
  await counter.tap('History');
  await counter.isSignedOut();
  await counter.sees(/12 hours/);
  await counter.enterLogin('clerk1');
  await counter.isHome();
});

test('a session also ends while offline', async ({ counter, server, page }) => {
  await page.clock.install();
  await counter.start();
  server.setReachable(false);
  await page.clock.fastForward(12 * HOUR + MINUTE);
  await counter.isSignedOut();
  await counter.sees(/12 hours/);
});

test('a disabled user is returned to Sign-in and told why', async ({
  counter,
  merchant,
  server,
}) => {
  await counter.start();
  merchant.program.staff[0]!.disabled = true;
  await server.apply(merchant.program);
  await counter.scan(merchant.card(0));

  await counter.isSignedOut();
  await counter.sees('Account disabled');
  await counter.enterLogin('clerk2');
  await counter.isHome();
});
