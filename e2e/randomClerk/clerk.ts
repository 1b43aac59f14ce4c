import { ok } from '../../api/test/support/tablet';
import { check, DESKS } from './checks';
import { actElsewhere, reload, spoilNextChange, switchUser } from './mishaps';
import { approve, controls, enterAmount, mainControl, runErrand, scanCard } from './moves';
import { scanForeign, shelfCode, tap, traverse } from './moves';
import type { Run } from './run';
import { look, watchTaps } from './screen';

export async function start(run: Run) {
  const { counter, server, otherTill, page } = run;
  const { merchant } = counter;
  await watchTaps(page, (made) => run.books.tapped(made));
  for (const [index, cents] of [900, 1350, 5100, 700, 20_100].entries()) {
    await ok(otherTill.sell(merchant.card(index), cents));
    await ok(otherTill.redeem(merchant.card(index), 100));
  }
  merchant.program.merchant.clerkDailyLimit = 4000;
  merchant.program.stores[0]!.cashOutLimit = 999;
  await server.apply(merchant.program);
  await counter.start('clerk1');
  await counter.switchTo('manager1');
  await counter.isHome();
  run.deviceId = await counter.deviceId();
  await run.findShift();
  run.screen = await look(page);
}

/** One move of a hurried clerk on an unlucky network, by its weight, and then every check. */
export async function step(run: Run) {
  const { card, amount, sheet, title } = run.screen;
  const wantsCard = !card && !sheet && title !== 'Receipt';
  const isAway = !DESKS.test(title) && title !== 'Bulk Sell';
  const isAsked = run.screen.controls.some(({ name }) => name === 'Demo Manager');
  const moves: [number, (run: Run) => unknown][] = [
    [
      isAway ? 40 : 0,
      () =>
        tap(
          run,
          controls(run).find(({ name }) => name === 'Back'),
        ),
    ],
    [16, () => tap(run, run.pick(controls(run)))],
    [8, () => tap(run, run.pick(controls(run)), true)],
    [18, () => tap(run, mainControl(run), run.roll(3) === 0)],
    [amount ? 14 : 0, enterAmount],
    [amount ? 4 : 0, shelfCode],
    [run.errand.length > 0 ? 600 : card && !sheet ? 10 : 0, runErrand],
    [wantsCard ? 22 : 8, () => scanCard(run, false)],
    [5, () => scanCard(run, true)],
    [3, scanForeign],
    [2, traverse],
    [1, reload],
    [3, spoilNextChange],
    [3, actElsewhere],
    [2, switchUser],
    [isAsked ? 150 : 0, approve],
  ];
  await run.pick(moves.flatMap(([weight, move]) => Array(weight).fill(move)))(run);
  await check(run);
}
