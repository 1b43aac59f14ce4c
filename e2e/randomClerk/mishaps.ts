// What befalls the tablet: restarts, locks, a bad network and other tablets.
import { expect } from '@playwright/test';
import { ok } from '../../api/test/support/tablet';
import { PATIENCE, settled } from './checks';
import { tap } from './moves';
import type { Run } from './run';
import { look } from './screen';

export async function reload(run: Run) {
  run.log.push('reload');
  await run.page.reload();
  await run.page.getByRole('heading', { level: 1 }).waitFor();
  run.isNewGuest = true;
}

/** The tablet locks wherever it is, as it does for another tab, and someone unlocks it. */
export async function switchUser(run: Run) {
  const { counter, books } = run;
  const before = await settled(run);
  const name = run.pick(['Demo Clerk', 'Demo Clerk', 'Demo Manager']);
  run.log.push(`lock, and ${name} unlocks`);
  await run.page.evaluate("new BroadcastChannel('unlocked').postMessage('someone')");
  await counter.isLocked();
  await counter.unlock(name);
  await expect(run.page.getByRole('banner')).toContainText(name);
  if (name === books.person && !before.sheet) {
    await expect(async () => {
      const { title, card, amount } = await look(run.page);
      expect({ title, card }, 'their work').toEqual({ title: before.title, card: before.card });
      // A refund, like a sheet, is not kept.
      if (!before.bill && !before.refunding) expect(amount, 'their amount').toBe(before.amount);
    }).toPass(PATIENCE);
  }
  books.person = name;
  run.isNewGuest = false;
}

export function spoilNextChange(run: Run) {
  const fault = run.pick([
    { kind: 'dropReply' },
    { kind: 'dropRequest' },
    { kind: 'delay', ms: 900 },
    { kind: 'delay', ms: 900, afterCommit: true },
  ] as const);
  run.log.push(`the next change meets ${JSON.stringify(fault)}`);
  run.server.fault({ method: 'POST', path: /^\/(transactions|batches|cards\/\d+\/phone)$/ }, fault);
}

export async function actElsewhere(run: Run) {
  const { otherTill, server, books } = run;
  // A batch leaves out a card that has become unsellable, which its button cannot foresee.
  if (run.screen.title === 'Bulk Sell') return;
  await settled(run);
  server.clearFaults();
  const card = run.anyCard();
  const payment = books.left > 0 && books.payments[0];
  const [what, act] = run.pick<[string, () => Promise<unknown>]>([
    ['redeems', () => otherTill.redeem(card, 300)],
    ['loads', () => otherTill.load(card, 700)],
    ['loads', () => otherTill.load(card, 1500)],
    ['records a visit on', () => otherTill.visit(card, 6000)],
    ['voids a payment, not', async () => payment && otherTill.void({ id: payment })],
    ['freezes or thaws', () => (run.roll(3) === 0 ? server.freeze(card) : thaw(run, card))],
    ['may close the shift, not', async () => run.roll(4) === 0 && closeShift(run)],
  ]);
  run.log.push(`another tablet ${what} ${card.slice(-4)}`);
  await act();
}

async function closeShift(run: Run) {
  await ok(run.otherTill.close(run.shiftId));
  run.books.shiftClosed();
  await expect(async () => {
    const { controls, sheet } = await look(run.page);
    const wanted = sheet ? /^(Cancel|Done)$/ : /^(Open shift|Back)$/;
    await tap(
      run,
      controls.find(({ name }) => wanted.test(name)),
    );
    await expect(run.counter.button('Shift Report')).toBeVisible({ timeout: 1000 });
    // Home shows until the tablet learns of the close, and there is then no shift to find.
    await run.findShift();
  }).toPass({ timeout: 60_000 });
  run.isNewGuest = true;
}

async function thaw({ otherTill, server }: Run, card: string) {
  if (!(await otherTill.card(card)).replacedByLast4) await server.unfreeze(card);
}
