import { setTimeout as sleep } from 'node:timers/promises';
import { expect, type CDPSession, type Locator, type Page } from '@playwright/test';
import type { TestMerchant } from '../../api/test/standIn';
import { ok, Tablet } from '../../api/test/support/tablet';
import { pressKeys } from './keyboard';

const DOUBLE_TAP_MS = 420;

/** The app in a page, worked as staff work it. */
export class Counter {
  /** The HTML of everything sent to the printer. */
  printed: string[] = [];
  private input?: CDPSession;

  constructor(
    readonly page: Page,
    readonly url: string,
    readonly merchant: TestMerchant,
  ) {}

  /** Stands in for the print dialog, which a headless browser lacks. */
  async attachPrinter() {
    await this.page.exposeFunction('sendToPrinter', (html: string) => this.printed.push(html));
    await this.page.addInitScript(`
      addEventListener('click', (event) => (window.lastTap = event), true);
      window.print = () => {
        if (top.printerFails) throw new Error('No printer');
        top.sendToPrinter('<!doctype html>' + document.documentElement.outerHTML);
      };`);
  }

  button = (name: string | RegExp) => this.page.getByRole('button', { name, exact: true });
  tap = (name: string | RegExp) => this.press(this.button(name).last());
  tab = (name: string) => this.press(this.page.getByRole('tab', { name, exact: true }));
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

  get bill() {
    return this.page.getByRole('region', { name: 'Bill' });
  }

  /** A tap that is meant: where the last one fell, it comes too late to be half of a double tap. */
  async press(control: Locator) {
    const isWhereLast = await control.evaluate((element) => {
      element.scrollIntoView({ block: 'nearest' });
      const { x, y, width, height } = element.getBoundingClientRect();
      const last = (window as { lastTap?: MouseEvent }).lastTap;
      return last && Math.hypot(x + width / 2 - last.x, y + height / 2 - last.y) < 48;
    });
    if (isWhereLast) await sleep(DOUBLE_TAP_MS);
    await control.click();
  }

  /** Taps one place at these times, in ms. They are given, so that a busy machine cannot stretch them. */
  async touch(x: number, y: number, times: number[]) {
    const input = (this.input ??= await this.page.context().newCDPSession(this.page));
    const start = Date.now();
    for (const time of times) {
      await sleep(Math.max(0, start + time - Date.now()));
      const timestamp = (start + time) / 1000;
      await input.send('Input.dispatchTouchEvent', {
        type: 'touchStart',
        touchPoints: [{ x, y }],
        timestamp,
      });
      await input.send('Input.dispatchTouchEvent', {
        type: 'touchEnd',
        touchPoints: [],
        timestamp,
      });
    }
  }

  /** Two taps in one place, whatever is there by the second. */
  async doubleTap(control: Locator, gapMs = 120) {
    await sleep(DOUBLE_TAP_MS);
    const { x, y, width, height } = (await control.boundingBox())!;
    await this.touch(x + width / 2, y + height / 2, [0, gapMs]);
  }

  /** Presses our own keypad. */
  async keys(text: string) {
    const [first, ...rest] = [...text].map((key) => (key === '.' ? 'Decimal point' : key));
    await this.tap(first!);
    for (const key of rest) await this.button(key).last().click();
  }

  /** Hardware keys, `delay` ms apart. */
  async type(text: string, delay = 0) {
    await pressKeys(
      (this.input ??= await this.page.context().newCDPSession(this.page)),
      text,
      delay,
    );
  }

  /** The page's time passes only by `clock.runFor` meanwhile. Its clock must have been installed. */
  async withClockStopped(steps: () => Promise<void>) {
    const { clock } = this.page;
    const time = await this.page.evaluate(() => Date.now());
    await clock.setFixedTime(time);
    await clock.pauseAt(time);
    await steps();
    await clock.setSystemTime(Date.now());
    await clock.resume();
  }

  /** What a reader does: keys, then a terminator. */
  async scan(text: string, { delay = 0, end = 'Enter' } = {}) {
    await this.type(text + ({ Enter: '\n', Tab: '\t' }[end] ?? ''), delay);
  }

  async openCard(number: string) {
    await expect(this.page.getByRole('tab', { name: 'Number' })).toBeVisible();
    await this.scan(number);
    await expect(this.face).toContainText(number.slice(-4));
  }

  /** `name` may leave out the card, which the button names last. */
  async confirm(name: string | RegExp = 'Confirm') {
    await this.press(this.page.getByRole('button', { name, disabled: false }).last());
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

  /** From Home or Settings, for whoever is signed in. */
  async setPin(pin: string) {
    await this.tap('Set a PIN');
    await this.keys(pin);
    await this.sees('Enter the PIN again');
    await this.keys(pin);
    await this.field('Password').fill(this.merchant.password);
    await this.tap('Save PIN');
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  async unlock(name: string, pin?: string) {
    await this.tap(name);
    if (pin) return this.keys(pin);
    await this.field('Password').fill(this.merchant.password);
    await this.tap('Unlock');
  }

  async approve(pin?: string) {
    await this.tap('Demo Manager');
    if (pin) return this.keys(pin);
    await this.field('Password').fill(this.merchant.password);
    await this.tap(/^Approve/);
  }

  isLocked = () => this.isOn('Who is at the till?');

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

  async voidIt(reason = 'Wrong amount', button: string | RegExp = 'Void') {
    await this.tap(button);
    await this.tap(reason);
    await this.tap('Confirm void');
  }

  /** From an open card, through More. */
  async errand(name: string) {
    await this.tap('More');
    await this.tap(new RegExp(`^${name}`));
    await expect(this.page.getByRole('dialog')).toBeHidden();
  }

  token = () => this.page.evaluate(() => sessionStorage.getItem('session.token')!);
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
  storage = async () =>
    (await this.page.evaluate(() => JSON.stringify([{ ...localStorage }, { ...sessionStorage }]))) +
    JSON.stringify(
      (await this.page.context().storageState({ indexedDB: true })).origins.map((origin) => ({
        ...origin,
        localStorage: [],
      })),
    );
}
