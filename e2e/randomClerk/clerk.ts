import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import fc from 'fast-check';
import type { StandIn } from '../../api/test/standIn';
import { ok, type Tablet } from '../../api/test/support/tablet';
import type { Counter } from '../support/counter';
import { Books } from './books';
import { look, watchTaps, type Control, type Screen } from './screen';

const CARD_COUNT = 8;
const DESKS = /^(Juniper Grill|Sell Card|Add Value|Redeem|Loyalty|Receipt)$/;
/** These lead away from the counter, or need hardware. */
const AVOIDED =
  /Switch user|PIN|Demo Manager|Settings|Print|Reprint|Camera|Paste|Change store|Shift|Close shift/;
const FOREIGN = ['441943854983', '4111111111111111', ';4111111111111111=4912101?', '%E?;E?'];
const PATIENCE = { timeout: 20_000, intervals: [50, 100, 250] };

/** A hurried clerk on an unlucky network, who does the same for the same seed. */
export class RandomClerk {
  readonly books = new Books();
  readonly log: string[] = [];
  private readonly dice: Iterator<number>;
  private screen!: Screen;
  private shiftId = '';
  private deviceId = '';
  private lastTap = { x: 0, y: 0 };
  /** No amount has been entered since the last guest left. */
  private isNewGuest = true;

  constructor(
    seed: number,
    private readonly counter: Counter,
    private readonly server: StandIn,
    private readonly otherTill: Tablet,
  ) {
    const rolls = fc.noBias(fc.nat(999_999));
    this.dice = fc.sample(rolls, { seed, numRuns: 20_000 }).values();
  }

  private get page() {
    return this.counter.page;
  }

  private roll = (sides: number): number => this.dice.next().value % sides;
  private pick = <One>(options: One[]) => options[this.roll(options.length)]!;
  private anyCard = () => this.counter.merchant.card(this.roll(CARD_COUNT));

  async start() {
    await watchTaps(this.page, (tap) => this.books.tapped(tap));
    for (const [index, cents] of [800, 1250, 5000, 600, 20_000].entries())
      await ok(this.otherTill.sell(this.counter.merchant.card(index), cents));
    const { merchant } = this.counter;
    merchant.program.merchant.clerkDailyLimit = 4000;
    await this.server.apply(merchant.program);
    await this.counter.start('clerk1');
    await this.counter.switchTo('manager1');
    await this.counter.isHome();
    this.deviceId = await this.counter.deviceId();
    await this.findShift();
    this.screen = await look(this.page);
  }

  private async findShift() {
    this.shiftId = (await this.counter.sameTill()).shiftId;
  }

  async step() {
    const { card, amount, sheet, title } = this.screen;
    const wantsCard = !card && !sheet && title !== 'Receipt';
    const moves: [number, () => Promise<void>][] = [
      [
        DESKS.test(title) || title === 'Bulk Sell' ? 0 : 40,
        () => this.tap(this.controls().find(({ name }) => name === 'Back')),
      ],
      [16, () => this.tap(this.pick(this.controls()))],
      [8, () => this.tap(this.pick(this.controls()), true)],
      [18, () => this.tap(this.mainControl(), this.roll(3) === 0)],
      [amount ? 14 : 0, () => this.enterAmount()],
      [amount ? 4 : 0, () => this.shelfCode()],
      [wantsCard ? 22 : 8, () => this.scanCard(false)],
      [5, () => this.scanCard(true)],
      [3, () => this.scanForeign()],
      [2, () => this.traverse()],
      [1, () => this.reload()],
      [3, async () => this.spoilNextChange()],
      [3, () => this.actElsewhere()],
      [2, () => this.switchUser()],
      [
        this.screen.controls.some(({ name }) => name === 'Demo Manager') ? 150 : 0,
        () => this.approve(),
      ],
    ];
    await this.pick(moves.flatMap(([weight, move]) => Array(weight).fill(move)))();
    await this.check();
  }

  private controls = () => this.screen.controls.filter(({ name }) => !AVOIDED.test(name));

  private mainControl() {
    const leading = this.controls().filter(
      ({ name, commits }) =>
        commits || /^(Enter amount|Void|Wrong card|Full|Open shift)/.test(name),
    );
    // Done would end most bills before their second card.
    const keepsBill = leading.filter(({ name }) => !this.screen.bill || name !== 'Done');
    return this.pick([keepsBill, leading, this.controls()].find((some) => some.length > 0) ?? []);
  }

  private async tap(control: Control | undefined, twice = false) {
    if (!control) return;
    const { name, x, y } = control;
    this.log.push(`${twice ? 'double ' : ''}tap ${name}`);
    if (Math.hypot(x - this.lastTap.x, y - this.lastTap.y) < 48) await sleep(420);
    this.lastTap = control;
    const onBulk = this.screen.title === 'Bulk Sell';
    if (/^[\d$]|Decimal|Full|All that/.test(name) || onBulk) this.isNewGuest = false;
    await this.page.evaluate('window.meant = true');
    await this.counter.touch(x, y, twice ? [0, 60 + this.roll(200)] : [0]);
  }

  private async enterAmount() {
    const digits = String(5 + this.roll(60));
    if (this.roll(4) > 0) {
      for (const digit of digits)
        await this.tap(this.controls().find(({ name }) => name === digit));
      return;
    }
    this.log.push(`type ${digits} and Enter`);
    this.isNewGuest = false;
    await this.counter.scan(digits, { delay: 90 });
  }

  /** It may pass for typing, but nothing may be booked by it. */
  private async shelfCode() {
    const code = this.pick(['0042', '4011', '12']);
    this.log.push(`a reader sends ${code} and Enter`);
    this.isNewGuest = false;
    await this.counter.scan(code, { delay: 40 });
  }

  private async deliver(text: string, stalls: boolean) {
    const cut = stalls ? this.pick([2, text.length - 1, 1 + this.roll(text.length - 1)]) : 0;
    const stallMs = 500 + this.roll(1000);
    this.log.push(
      `scan ${text.slice(0, cut)}${stalls ? ` (${stallMs} ms) ` : ''}${text.slice(cut)}`,
    );
    if (stalls) {
      await this.counter.type(text.slice(0, cut));
      await sleep(stallMs);
    }
    await this.counter.scan(text.slice(cut), { end: this.pick(['Enter', 'Enter', 'Tab']) });
  }

  /** Sends a scan, and sees that it was answered and that it left any amount alone. */
  private async scanAnd(text: string, stalls: boolean, isAnswered: (screen: Screen) => boolean) {
    const before = await this.settled();
    await this.deliver(text, stalls);
    await expect(async () => {
      const after = await look(this.page);
      const saidSo = /scan was not taken/.test(after.alerts) || after.title === 'Shift';
      expect(saidSo || isAnswered(after), `an answer in ${JSON.stringify(after)}`).toBe(true);
      // What is left of a bill stands in for an amount, and another tablet can change it.
      // So does a full balance, which is fitted to each card in turn.
      const fitsBalance = before.tookBalance || after.tookBalance;
      if (before.amount && after.amount && before.bill === after.bill && !fitsBalance)
        expect(after.amount, 'the amount after a scan').toBe(before.amount);
    }).toPass(PATIENCE);
  }

  private scanCard(stalls: boolean) {
    const number = this.anyCard();
    const last4 = number.slice(-4);
    const text = this.pick([number, number, `;${number}=4912101?`]);
    return this.scanAnd(text, stalls, ({ title, card, rows, alerts }) => {
      if (title === 'Bulk Sell')
        return rows.includes(last4) || /already in|comes before/.test(alerts);
      return title === 'Receipt' ? alerts.includes(`${last4}`) : card === last4;
    });
  }

  private scanForeign() {
    return this.scanAnd(this.pick(FOREIGN), this.roll(2) === 0, ({ alerts }) =>
      /not a card number|not in this program|could not be read/.test(alerts),
    );
  }

  private async traverse() {
    const way = this.pick(['back', 'back', 'forward']);
    this.log.push(`the browser's ${way}`);
    // The navigation API lists only the app's own entries, so this never leaves it.
    await this.page.evaluate(
      `navigation.${way === 'back' ? 'canGoBack' : 'canGoForward'} && history.${way}()`,
    );
    await sleep(100);
  }

  private async reload() {
    this.log.push('reload');
    await this.page.reload();
    await this.page.getByRole('heading', { level: 1 }).waitFor();
    this.isNewGuest = true;
  }

  /** The tablet locks wherever it is, as it does for another tab, and someone unlocks it. */
  private async switchUser() {
    const { counter, books } = this;
    const before = await this.settled();
    const name = this.pick(['Demo Clerk', 'Demo Clerk', 'Demo Manager']);
    this.log.push(`lock, and ${name} unlocks`);
    await this.page.evaluate("new BroadcastChannel('unlocked').postMessage('someone')");
    await counter.isLocked();
    await counter.unlock(name);
    await expect(this.page.getByRole('banner')).toContainText(name);
    if (name === books.person && !before.sheet) {
      await expect(async () => {
        const { title, card, amount } = await look(this.page);
        expect({ title, card }, 'their work').toEqual({ title: before.title, card: before.card });
        if (!before.bill) expect(amount, 'their amount').toBe(before.amount);
      }).toPass(PATIENCE);
    }
    books.person = name;
    this.isNewGuest = false;
  }

  private async approve() {
    this.log.push('a manager approves');
    await this.counter.tap('Demo Manager');
    await this.counter.field('Password').fill(this.counter.merchant.password);
    await this.page.evaluate('window.meant = true');
    await this.counter.tap(/^Approve/);
  }

  private spoilNextChange() {
    const fault = this.pick([
      { kind: 'dropReply' },
      { kind: 'dropRequest' },
      { kind: 'delay', ms: 900 },
      { kind: 'delay', ms: 900, afterCommit: true },
    ] as const);
    this.log.push(`the next change meets ${JSON.stringify(fault)}`);
    this.server.fault({ method: 'POST', path: /^\/(transactions|batches)$/ }, fault);
  }

  private async actElsewhere() {
    const { otherTill, server, books } = this;
    // A batch leaves out a card that has become unsellable, which its button cannot foresee.
    if (this.screen.title === 'Bulk Sell') return;
    await this.settled();
    server.clearFaults();
    const card = this.anyCard();
    const payment = books.left > 0 && books.payments[0];
    const [what, act] = this.pick<[string, () => Promise<unknown>]>([
      ['redeems', () => otherTill.redeem(card, 300)],
      ['loads', () => otherTill.load(card, 700)],
      ['loads', () => otherTill.load(card, 1500)],
      ['records a visit on', () => otherTill.visit(card, 6000)],
      ['voids a payment, not', async () => payment && otherTill.void({ id: payment })],
      [
        'freezes or thaws',
        () => (this.roll(3) === 0 ? server.freeze(card) : server.unfreeze(card)),
      ],
      ['may close the shift, not', async () => this.roll(4) === 0 && this.closeShift()],
    ]);
    this.log.push(`another tablet ${what} ${card.slice(-4)}`);
    await act();
  }

  private async closeShift() {
    await ok(this.otherTill.close(this.shiftId));
    this.books.shiftClosed();
    await expect(async () => {
      const { controls, sheet } = await look(this.page);
      const wanted = sheet ? /^(Cancel|Done)$/ : /^(Open shift|Back)$/;
      await this.tap(controls.find(({ name }) => wanted.test(name)));
      await expect(this.counter.button('Shift Report')).toBeVisible({ timeout: 1000 });
      // Home shows until the tablet learns of the close, and there is then no shift to find.
      await this.findShift();
    }).toPass({ timeout: 60_000 });
    this.isNewGuest = true;
  }

  private async settled() {
    await expect.poll(async () => (await look(this.page)).waiting, PATIENCE).toBe(false);
    return look(this.page);
  }

  private async check() {
    const { books } = this;
    await expect(async () => {
      const screen = (this.screen = await look(this.page));
      // A row that no tap accounts for is a fault for good, so it is not tried again.
      const history = await this.otherTill.history(this.shiftId);
      this.fault ??= attempt(() => books.enter(history, this.deviceId));
      if (this.fault) return;
      expect(screen.outOfView, 'out of view').toEqual([]);
      expect(screen.title, 'a screen').not.toBe('');
      if (screen.waiting || !DESKS.test(screen.title)) return;
      books.checkBill(screen);
      if (screen.title === 'Receipt') this.isNewGuest = true;
      if (screen.title === 'Receipt') expect([screen.card, screen.amount]).toEqual([null, null]);
      if (this.isNewGuest && screen.amount && !screen.bill)
        expect(screen.amount, "the next guest's amount").toBe('$0.00');
    }).toPass(PATIENCE);
    if (this.fault) throw this.fault;
    if (this.screen.bill && !this.screen.waiting && !/Done/.test(this.log.at(-1) ?? ''))
      books.billStands();
  }

  private fault: unknown;
}

function attempt(check: () => void) {
  try {
    check();
  } catch (error) {
    return error;
  }
}
