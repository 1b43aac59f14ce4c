import { expect, type Page } from '@playwright/test';
import type { TestMerchant } from '../../api/test/standIn';
import { ok, Tablet } from '../../api/test/support/tablet';

/** The app in a page, worked as staff work it. */
export class Counter {
  /** The HTML of everything sent to the printer. */
  printed: string[] = [];

  constructor(
    readonly page: Page,
    readonly url: string,
    readonly merchant: TestMerchant,
  ) {}

  /** Stands in for the print dialog, which a headless browser lacks. */
  async attachPrinter() {
    await this.page.exposeFunction('sendToPrinter', (html: string) => this.printed.push(html));
    await this.page.addInitScript(`
      window.print = () => {
        if (top.printerFails) throw new Error('No printer');
        top.sendToPrinter('<!doctype html>' + document.documentElement.outerHTML);
      };`);
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  tap = (name: string | RegExp) => this.button(name).last().click();
  tab = (name: string) => this.page.getByRole('tab', { name, exact: true }).click();
  text = (text: string | RegExp) => this.page.getByText(text).first();
  sees = (text: string | RegExp) => expect(this.text(text)).toBeVisible();
  field = (label: string) => this.page.getByLabel(label, { exact: true });
  readout = (label: string) => this.page.getByRole('status', { name: new RegExp(`^${label}:`) });
  isOn = (title: string) => expect(this.page.getByRole('heading', { level: 1 })).toHaveText(title);
  isHome = () => expect(this.button('Shift Report')).toBeVisible();
  isSignedOut = () => expect(this.field('Merchant code')).toBeVisible();
  visit = (path = '') => this.page.goto(`${this.url}/app${path}`);

  get face() {
    return this.page.getByRole('region', { name: /^Card ending/ });
  }
  get slip() {
    return this.page.getByRole('article');
  }
  get rows() {
    return this.page.getByTestId('transaction-row');
  }

  /** Presses our own keypad. */
  async keys(text: string) {
    for (const key of text) await this.tap(key === '.' ? 'Decimal point' : key);
  }

  /** What a reader does: keys, then a terminator. */
  async scan(text: string, { delay = 0, end = 'Enter' } = {}) {
    await this.page.keyboard.type(text, { delay });
    if (end) await this.page.keyboard.press(end);
  }

  async openCard(number: string) {
    await expect(this.page.getByRole('tab', { name: 'Number' })).toBeVisible();
    await this.scan(number);
    await expect(this.face).toContainText(number.slice(-4));
  }

  async confirm(name: string | RegExp = /^Confirm/) {
    await this.tap(name);
    await this.isOn('Receipt');
  }

  async enterLogin(userCode: string, password = this.merchant.password) {
    await this.field('User ID').fill(userCode);
    await this.field('Password').fill(password);
    await this.tap('Sign in');
  }

  async signIn(userCode = 'clerk1') {
    await this.visit();
    await this.field('Merchant code').fill(this.merchant.code);
    await this.enterLogin(userCode);
  }

  /** From a new tablet to Home. */
  async start(userCode = 'clerk1', store = 'Downtown') {
    await this.signIn(userCode);
    await this.tap(new RegExp(`^${store}`));
    await this.tap('Open shift');
    await this.isHome();
  }

  async switchTo(userCode: string) {
    await this.tap('Switch user');
    await this.enterLogin(userCode);
  }

  /** From Home to the receipt of a sale, a load or a redemption. */
  async transact(tile: 'Sell' | 'Add Value' | 'Redeem', number: string, amount: string) {
    await this.tap(tile);
    await this.isOn(tile === 'Sell' ? 'Sell Card' : tile);
    await this.openCard(number);
    await this.keys(amount);
    await this.confirm();
  }

  async done() {
    await this.tap('Done');
    await this.isHome();
  }

  async voidIt(reason = 'Wrong amount', button = 'Void') {
    await this.tap(button);
    await this.tap(reason);
    await this.tap('Confirm void');
  }

  deviceId = () => this.page.evaluate(() => localStorage.getItem('device.id')!);

  /** This tablet's shift, reached over HTTP as another of its users. */
  async sameTill(userCode = 'clerk2') {
    const tablet = new Tablet(this.url, await this.deviceId());
    await ok(tablet.signIn(this.merchant.login(userCode)));
    const { shift } = await ok(tablet.get<{ shift: { id: string } }>('/shifts/current'));
    tablet.shiftId = shift.id;
    return tablet;
  }

  /** Everything that the app has stored, as one text. */
  storage = () =>
    this.page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]));
}
