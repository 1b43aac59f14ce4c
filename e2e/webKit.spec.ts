import { setTimeout as sleep } from 'node:timers/promises';
import { By, Key, type WebDriver } from 'selenium-webdriver';
import { changesSeen, expect, test } from './support/fixtures';
import { hasWebKit, WEBKIT_IS_MISSING, withWebKit } from './support/webKit';

const DOUBLE_TAP_MS = 420;

function staffAt(browser: WebDriver) {
  const shown = () => browser.executeScript<string>('return document.body.innerText');
  const sees = (text: string) => expect.poll(shown).toContain(text);

  async function find(path: string) {
    const found = By.xpath(`(${path})[last()]`);
    await expect.poll(() => browser.findElements(found), path).not.toHaveLength(0);
    return browser.findElement(found);
  }
  const control = (name: string) =>
    find(`//*[self::button or @role="radio"][not(@aria-disabled="true")]
      [starts-with(@aria-label, "${name}") or starts-with(., "${name}")]`);

  async function tap(name: string) {
    await control(name);
    await sleep(DOUBLE_TAP_MS);
    await (await control(name)).click();
  }
  const fill = async (label: string, text: string) =>
    (await find(`//input[@aria-label="${label}"]`)).sendKeys(text);
  const type = (...keys: string[]) =>
    browser
      .actions()
      .sendKeys(...keys)
      .perform();
  return { sees, tap, fill, type };
}

test("an iPad's browser engine sells, redeems, voids, restarts and closes", async ({
  server,
  merchant,
}, testInfo) => {
  test.skip(!hasWebKit(), WEBKIT_IS_MISSING);
  const card = merchant.card(0);
  await withWebKit(testInfo.outputPath(), async (browser) => {
    const { sees, tap, fill, type } = staffAt(browser);
    await browser.get(`${server.url}/app`);
    await fill('Merchant code', merchant.code);
    await fill('User ID', 'manager1');
    await fill('Password', merchant.password);
    await tap('Sign in');
    await tap('Downtown');
    await tap('Open shift');
    await sees('Shift Report');

    await type(card, Key.ENTER);
    await tap('$50');
    await tap('Confirm sale of $50.00');
    await tap('Done');
    await sees('Shift Report');

    await type(`;${card}=4912101?`, Key.ENTER);
    await sees('$50.00');
    await tap('Full balance');
    const unanswered = server.fault(
      { method: 'POST', path: '/transactions' },
      { kind: 'hold', afterCommit: true },
    );
    await tap('Confirm');
    await unanswered.struck;

    // From here on, the app's files can come only from the service worker.
    const isCopied = 'return navigator.serviceWorker.controller !== null';
    await expect.poll(() => browser.executeScript(isCopied)).toBe(true);
    server.fault({ path: /^\/app/, times: Infinity }, { kind: 'dropRequest' });
    await browser.navigate().refresh();
    await sees('This earlier transaction went through');
    await tap('Void');
    await tap('Wrong amount');
    await tap('Confirm void');
    await tap('Done');

    await tap('Shift Report');
    await sees('Voided redemptions (1)');
    await tap('4');
    await tap('5');
    await sees('Variance −$5.00');
    await tap('Close shift');
    await tap('Close without');
    await sees('Shift closed');
  });
  const booked = changesSeen(server).filter(({ path }) => path === '/transactions');
  expect(booked.map(({ body }) => body)).toMatchObject([
    { type: 'sell', amount: 5000 },
    { type: 'redeem', amount: 5000 },
    { type: 'void' },
  ]);
});
