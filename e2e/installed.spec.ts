import { appendFileSync, cpSync } from 'node:fs';
import { join } from 'node:path';
import { chromium, type Page } from '@playwright/test';
import { startStandIn } from '../api/test/standIn';
import { ok, tabletOnShift } from '../api/test/support/tablet';
import { buildServiceWorker } from '../scripts/buildServiceWorker';
import { launchOptions, WEB_ROOT } from './support/browser';
import { Counter } from './support/counter';
import { expect, MINUTE, test } from './support/fixtures';

test.use({ serviceWorkers: 'allow' });

const isCopied = (page: Page) =>
  expect.poll(() => page.evaluate(() => navigator.serviceWorker.controller !== null)).toBe(true);

test('from the home screen, it opens with no server to what it last read', async ({
  merchant,
  server,
  otherTill,
}, testInfo) => {
  async function launch() {
    const context = await chromium.launchPersistentContext(testInfo.outputPath('profile'), {
      ...launchOptions,
      args: [...launchOptions.args, `--app=${server.url}/app`],
      ignoreDefaultArgs: ['about:blank'],
    });
    const page = context.pages()[0] ?? (await context.waitForEvent('page'));
    return new Counter(page, server.url, merchant);
  }
  await ok(otherTill.sell(merchant.card(0), 5000));
  const first = await launch();
  await first.start();
  await first.openCard(merchant.card(0));
  await isCopied(first.page);
  const tools = await first.page.context().newCDPSession(first.page);
  expect((await tools.send('Page.getInstallabilityErrors')).installabilityErrors).toEqual([]);
  const copied = await first.page.evaluate(async () => {
    const stores = await Promise.all((await caches.keys()).map((name) => caches.open(name)));
    const requests = await Promise.all(stores.map((store) => store.keys()));
    return requests.flat().map(({ url }) => new URL(url).pathname);
  });
  expect(copied).toContain('/app/index.html');
  expect(copied.filter((path) => !path.startsWith('/app/'))).toEqual([]);
  await expect.poll(first.storage).toContain('5000');
  await first.page.context().close();

  server.fault({ path: /./, times: Infinity }, { kind: 'dropRequest' });
  const second = await launch();
  await second.isHome();
  await second.openCard(merchant.card(0));
  await expect(second.face).toContainText('$50.00');
  await second.sees(/^Stale/);
  await second.sees('Connection required to change balances');
  await second.visit('/history');
  await second.isOn('History');
  await second.page.context().close();
});

test('a new release waits for the guest, the bill, the stack and the doubt', async ({
  page,
}, testInfo) => {
  const webRoot = testInfo.outputPath('web');
  cpSync(WEB_ROOT, webRoot, { recursive: true, filter: (path) => !/\.(br|gz)$/.test(path) });
  const server = await startStandIn({ program: null, webRoot });
  const merchant = await server.addMerchant({ idleLockMinutes: 15 });
  const counter = new Counter(page, server.url, merchant);
  const till = await tabletOnShift(server.url, merchant.login('manager1'), 'downtown');
  await ok(till.sell(merchant.card(0), 1000));
  await page.clock.install();
  await counter.start();
  await isCopied(page);
  await counter.openCard(merchant.card(0));

  appendFileSync(join(webRoot, 'index.html'), '<meta name="next-release">');
  await buildServiceWorker(webRoot);
  const isWaiting = () =>
    page.evaluate(async () => (await navigator.serviceWorker.ready).waiting?.state === 'installed');
  await page.clock.fastForward(10 * MINUTE);
  await expect.poll(isWaiting).toBe(true);
  async function staysThroughALull() {
    await page.clock.fastForward(MINUTE);
    await page.waitForTimeout(300);
    expect(await isWaiting()).toBe(true);
  }
  await staysThroughALull();

  await counter.tap('Another card');
  await counter.tap('Redeem');
  await counter.isOn('Redeem');
  await counter.openCard(merchant.card(0));
  await counter.keys('25');
  await counter.confirm(/^Redeem full balance/);
  await counter.tap('Back');
  await expect(counter.bill).toBeVisible();
  await staysThroughALull();
  await counter.done();

  await counter.openCard(merchant.card(1));
  await counter.tap('$25');
  const lost = server.fault(
    { path: /transactions|settle/, method: 'POST', times: Infinity },
    { kind: 'dropReply' },
  );
  await counter.tap(/^Confirm/);
  await counter.sees('Checking status…');
  await staysThroughALull();
  await lost.release();
  await counter.done();

  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan(merchant.card(2));
  await counter.sees(merchant.card(2).slice(-4));
  await page.clock.fastForward(16 * MINUTE);
  await counter.isLocked();
  await staysThroughALull();
  await counter.unlock('Demo Clerk');
  await counter.isOn('Bulk Sell');
  await counter.tap('Back');
  await counter.tap('Discard');
  await counter.isHome();

  await page.clock.fastForward(MINUTE);
  await expect(page.locator('meta[name=next-release]')).toBeAttached();
  await counter.isHome();
  await server.close();
});

test('the screen stays awake in a shift, and again after the browser took that away', async ({
  counter,
  page,
}) => {
  await page.addInitScript(`
    window.locks = [];
    navigator.wakeLock.request = async () => {
      const lock = { released: false, release: async () => void (lock.released = true) };
      locks.push(lock);
      return lock;
    };`);
  const held = () => page.evaluate('locks.filter((lock) => !lock.released).length');
  await counter.start('manager1');
  await expect.poll(held).toBe(1);
  await page.evaluate(`locks[0].release(); document.dispatchEvent(new Event('visibilitychange'))`);
  await expect.poll(held).toBe(1);
  await counter.tap('Switch user');
  await counter.isLocked();
  expect(await held()).toBe(1);
  await counter.unlock('Demo Manager');
  await counter.tap('Shift Report');
  await counter.tap(/^Close shift/);
  await counter.tap('Close without printing');
  await expect.poll(held).toBe(0);
});
