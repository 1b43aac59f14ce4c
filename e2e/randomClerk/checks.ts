import { expect } from '@playwright/test';
import type { Run } from './run';
import { look } from './screen';

export const DESKS = /^(Juniper Grill|Sell Card|Add Value|Redeem|Loyalty|Receipt)$/;
export const PATIENCE = { timeout: 20_000, intervals: [50, 100, 250] };

export async function settled(run: Run) {
  await expect.poll(async () => (await look(run.page)).waiting, PATIENCE).toBe(false);
  return look(run.page);
}

export async function check(run: Run) {
  const { books } = run;
  let fault: unknown;
  await expect(async () => {
    const screen = (run.screen = await look(run.page));
    // A row that no tap accounts for is a fault for good, so it is not tried again.
    const history = await run.otherTill.history(run.shiftId);
    fault ??= attempt(() => books.enter(history, run.deviceId));
    if (fault) return;
    expect(screen.outOfView, 'out of view').toEqual([]);
    expect(screen.title, 'a screen').not.toBe('');
    if (screen.waiting || !DESKS.test(screen.title)) return;
    books.checkBill(screen);
    if (screen.title === 'Receipt') run.isNewGuest = true;
    if (screen.title === 'Receipt') expect([screen.card, screen.amount]).toEqual([null, null]);
    if (run.isNewGuest && screen.amount && !screen.bill)
      expect(screen.amount, "the next guest's amount").toBe('$0.00');
  }).toPass(PATIENCE);
  if (fault) throw fault;
  if (run.screen.bill && !run.screen.waiting && !/Done/.test(run.log.at(-1) ?? ''))
    books.billStands();
}

function attempt(check: () => void) {
  try {
    check();
  } catch (error) {
    return error;
  }
}
