import { test as base, expect } from '@playwright/test';
import { startStandIn, type StandIn, type TestMerchant } from '../../api/test/standIn';
import { tabletOnShift, type Tablet } from '../../api/test/support/tablet';
import { WEB_ROOT } from './browser';
import { Counter } from './counter';

interface Fixtures {
  /** Each test has a merchant of its own. */
  merchant: TestMerchant;
  /** The app, not yet opened. */
  counter: Counter;
  /** A manager on another tablet of the same store, over HTTP. */
  otherTill: Tablet;
}

export const test = base.extend<Fixtures, { server: StandIn }>({
  server: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
    async ({}, use) => {
      const server = await startStandIn({ program: null, webRoot: WEB_ROOT });
      await use(server);
      await server.close();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  async merchant({ server }, use) {
    server.reset();
    await use(await server.addMerchant());
  },
  async counter({ page, server, merchant }, use) {
    const crashes: string[] = [];
    page.on('pageerror', (error) => crashes.push(error.message));
    const counter = new Counter(page, server.url, merchant);
    await counter.attachPrinter();
    await use(counter);
    expect(crashes).toEqual([]);
  },
  async otherTill({ server, merchant }, use) {
    await use(await tabletOnShift(server.url, merchant.login('manager1'), 'downtown'));
  },
});

export { expect };

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;

/** The changes that reached the server: every POST but sign-in, sign-out and previews. */
export function changesSeen(server: StandIn) {
  return server.requests.filter(
    ({ method, path }) => method === 'POST' && !/auth|preview/.test(path),
  );
}
