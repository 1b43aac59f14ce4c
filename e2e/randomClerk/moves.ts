// What the clerk does with their hands.
import { setTimeout as sleep } from 'node:timers/promises';
import { expect } from '@playwright/test';
import { PATIENCE, settled } from './checks';
import type { Run } from './run';
import { look, type Control, type Screen } from './screen';

/** These lead away from the counter, or need hardware. */
const AVOIDED =
  /Switch user|PIN|Demo Manager|Settings|Print|Reprint|Camera|Paste|Change store|Shift|Close shift/;
const FOREIGN = ['441943854983', '4111111111111111', ';4111111111111111=4912101?', '%E?;E?'];
const ERRANDS: Run['errand'][] = [
  [/^More$/, /^Cash out/, /^Confirm/],
  [/^More$/, /^Replace card/, 'scan', /^Lost/, /^Confirm/],
  [
    /^More$/,
    /^Card history/,
    /^Redemption.*Balance/,
    /^Refund \$/,
    /^Returned/,
    /^All \$/,
    /^Confirm/,
  ],
];

export const controls = (run: Run) => run.screen.controls.filter(({ name }) => !AVOIDED.test(name));

export function mainControl(run: Run) {
  const leading = controls(run).filter(
    ({ name, commits }) =>
      commits || /^(Enter amount|Void|Wrong card|Full|Open shift|Earn)/.test(name),
  );
  // Done would end most bills before their second card.
  const keepsBill = leading.filter(({ name }) => !run.screen.bill || name !== 'Done');
  return run.pick([keepsBill, leading, controls(run)].find((some) => some.length > 0) ?? []);
}

export async function tap(run: Run, control: Control | undefined, twice = false) {
  if (!control) return;
  const { name, x, y } = control;
  run.log.push(`${twice ? 'double ' : ''}tap ${name}`);
  if (Math.hypot(x - run.lastTap.x, y - run.lastTap.y) < 48) await sleep(420);
  run.lastTap = control;
  const onBulk = run.screen.title === 'Bulk Sell';
  if (/^[\d$]|Decimal|Full|^All .|Earn/.test(name) || onBulk) run.isNewGuest = false;
  await run.page.evaluate('window.meant = true');
  await run.counter.touch(x, y, twice ? [0, 60 + run.roll(200)] : [0]);
}

export async function enterAmount(run: Run) {
  const digits = String(5 + run.roll(60));
  if (run.roll(4) > 0) {
    for (const digit of digits)
      await tap(
        run,
        controls(run).find(({ name }) => name === digit),
      );
    return;
  }
  run.log.push(`type ${digits} and Enter`);
  run.isNewGuest = false;
  await run.counter.scan(digits, { delay: 90 });
}

/** It may pass for typing, but nothing may be booked by it. */
export async function shelfCode(run: Run) {
  const code = run.pick(['0042', '4011', '12']);
  run.log.push(`a reader sends ${code} and Enter`);
  run.isNewGuest = false;
  await run.counter.scan(code, { delay: 40 });
}

const BETWEEN_SWIPES_MS = 600;

async function deliver(run: Run, text: string, stalls: boolean) {
  const cut = stalls ? run.pick([2, text.length - 1, 1 + run.roll(text.length - 1)]) : 0;
  const stallMs = 500 + run.roll(1000);
  run.log.push(`scan ${text.slice(0, cut)}${stalls ? ` (${stallMs} ms) ` : ''}${text.slice(cut)}`);
  // A track that follows another at once is of the same swipe: no hand is that quick.
  if (text.startsWith(';')) await sleep(BETWEEN_SWIPES_MS);
  if (stalls) {
    await run.counter.type(text.slice(0, cut));
    await sleep(stallMs);
  }
  await run.counter.scan(text.slice(cut), { end: run.pick(['Enter', 'Enter', 'Tab']) });
}

/** Sends a scan, and sees that it was answered and that it left any amount alone. */
async function scanAnd(
  run: Run,
  text: string,
  stalls: boolean,
  isAnswered: (screen: Screen) => boolean,
) {
  const before = await settled(run);
  await deliver(run, text, stalls);
  await expect(async () => {
    const after = await look(run.page);
    const saidSo = /scan was not taken/.test(after.alerts) || after.title === 'Shift';
    expect(saidSo || isAnswered(after), `an answer in ${JSON.stringify(after)}`).toBe(true);
    // What is left of a bill stands in for an amount, and another tablet can change it.
    // So does a full balance, which is fitted to each card in turn.
    const fitsBalance = before.tookBalance || after.tookBalance;
    if (before.amount && after.amount && before.bill === after.bill && !fitsBalance)
      expect(after.amount, 'the amount after a scan').toBe(before.amount);
  }).toPass(PATIENCE);
}

export function scanCard(run: Run, stalls: boolean, number = run.anyCard()) {
  const last4 = number.slice(-4);
  const text = run.pick([number, number, `;${number}=4912101?`]);
  return scanAnd(run, text, stalls, ({ title, card, newCard, rows, alerts }) => {
    if (title === 'Bulk Sell')
      return rows.includes(last4) || /already in|comes before/.test(alerts);
    return title === 'Receipt' ? alerts.includes(`${last4}`) : (newCard ?? card) === last4;
  });
}

export function scanForeign(run: Run) {
  return scanAnd(run, run.pick(FOREIGN), run.roll(2) === 0, ({ alerts }) =>
    /not a card number|not in this program|could not be read/.test(alerts),
  );
}

export async function traverse(run: Run) {
  const way = run.pick(['back', 'back', 'forward']);
  run.log.push(`the browser's ${way}`);
  // The navigation API lists only the app's own entries, so this never leaves it.
  await run.page.evaluate(
    `navigation.${way === 'back' ? 'canGoBack' : 'canGoForward'} && history.${way}()`,
  );
  await sleep(100);
}

export async function approve(run: Run) {
  run.log.push('a manager approves');
  await run.counter.tap('Demo Manager');
  await run.counter.field('Password').fill(run.counter.merchant.password);
  await run.page.evaluate('window.meant = true');
  await run.counter.tap(/^Approve/);
}

/** One step of an errand, so that anything can come between two of them. */
export async function runErrand(run: Run) {
  const [next, ...rest] = run.errand.length > 0 ? run.errand : run.pick(ERRANDS);
  run.errand = rest;
  if (next === 'scan') return scanCard(run, false, run.newCard());
  const control = (await settled(run)).controls.find(({ name }) => next!.test(name));
  if (!control) run.errand = [];
  await tap(run, control);
}
