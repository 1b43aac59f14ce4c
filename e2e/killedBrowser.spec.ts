import { randomUUID } from 'node:crypto';
import { chromium, type BrowserContext } from '@playwright/test';
import { ok } from '../api/test/support/tablet';
import { launchOptions } from './support/browser';
import { Counter } from './support/counter';
import { expect, test } from './support/fixtures';

/** Ends every process of this browser at once, so that none saves anything on its way out. */
async function kill(context: BrowserContext) {
  const session = await context.browser()!.newBrowserCDPSession();
  const { processInfo } = await session.send('SystemInfo.getProcessInfo');
  const closed = context.waitForEvent('close');
  for (const { id } of processInfo) process.kill(id, 'SIGKILL');
  await closed;
}

test('a browser that dies just after Confirm still shows the receipt', async ({
  merchant,
  server,
  otherTill,
}, testInfo) => {
  async function launch() {
    const context = await chromium.launchPersistentContext(
      testInfo.outputPath('profile'),
      launchOptions,
    );
    return new Counter(await context.newPage(), server.url, merchant);
  }
  await ok(otherTill.sell(merchant.card(0), 5000));
  const first = await launch();
  await first.start();
  await first.openCard(merchant.card(0));
  await first.keys('20');
  const { struck } = server.fault(
    { method: 'POST', path: '/transactions' },
    { kind: 'hold', afterCommit: true },
  );
  await first.tap(/^Confirm/);
  await struck;
  await kill(first.page.context());

  const second = await launch();
  await second.signIn();
  await expect(second.slip).toContainText('Card balance$30.00');
  await second.page.context().close();
});

test('a change that the first release left in doubt is settled', async ({
  counter,
  merchant,
  otherTill,
  page,
}) => {
  const clientRef = randomUUID();
  const sale = await ok(otherTill.sell(merchant.card(0), 5000, { clientRef }));
  await counter.visit();
  await page.evaluate(
    (key) => localStorage.setItem(key, '1'),
    `unsettled:${sale.merchantId}:${clientRef}`,
  );
  await counter.signIn();
  await counter.sees('This earlier transaction went through');
  await counter.tap('Done');
  await expect.poll(counter.storage).not.toContain('unsettled');
});

test('storage that once fails to open is tried again for the next sale', async ({
  counter,
  merchant,
  page,
}) => {
  await page.addInitScript(`
    const open = indexedDB.open.bind(indexedDB);
    window.storageFails = true;
    indexedDB.open = (...args) => {
      if (storageFails) throw new DOMException('Lost the connection', 'UnknownError');
      return open(...args);
    };`);
  await counter.signIn();
  await counter.tap(/^Downtown/);
  await counter.tap('Open shift');
  await counter.sees('could not save its record');
  await page.evaluate('storageFails = false');
  await counter.tap('Open shift');
  await counter.transact('Sell', merchant.card(0), '25');
  await counter.sees('Ring up');
});
