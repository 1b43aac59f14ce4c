import { ok } from '../api/test/support/tablet';
import type { Counter } from './support/counter';
import { changesSeen, expect, test } from './support/fixtures';

async function withStack(counter: Counter, count: number) {
  const numbers = [...Array(count).keys()].map((index) => counter.merchant.card(index));
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
  await counter.scan(numbers.join('\n'));
  await counter.sees(`${count} cards`);
  return numbers;
}

const rows = (counter: Counter) => counter.page.getByTestId('bulk-row');

test('a double tap removes one card, and Undo puts it back in its place', async ({
  counter,
  server,
}) => {
  const numbers = await withStack(counter, 4);
  await counter.doubleTap(counter.button('Remove card 3'));
  await counter.sees('3 cards');
  await expect(counter.page.getByTestId('removed-row')).toContainText(numbers[2]!.slice(-4));
  await counter.tap('Undo');
  await counter.tap('Enter amount');
  await counter.tap('$10');
  await counter.confirm('Confirm 4 cards');
  expect(changesSeen(server).at(-1)!.body).toMatchObject({ cardNumbers: numbers });
});

test('on a slow link, no row moves between two removals', async ({
  counter,
  merchant,
  otherTill,
  server,
}) => {
  await ok(otherTill.batch([merchant.card(2), merchant.card(3)], 1000));
  const numbers = await withStack(counter, 5);
  await counter.sees('Take out #3, #4');
  await counter.sees('This card is already active.');
  const places = await Promise.all(
    [3, 4].map((place) => counter.button(`Remove card ${place}`).boundingBox()),
  );
  const slow = server.fault({ path: '/batches/preview', times: Infinity }, { kind: 'hold' });
  for (const { x, y } of places.map((box) => box!)) {
    await counter.touch(x + 24, y + 24, [0]);
    await counter.page.waitForTimeout(600);
  }
  await counter.tap('Enter amount');
  await counter.tap('$10');
  await counter.sees('Checking the cards…');
  await slow.release();
  await counter.confirm('Confirm 3 cards');
  expect(changesSeen(server).at(-1)!.body).toMatchObject({
    cardNumbers: [numbers[0], numbers[1], numbers[4]],
  });
});

test('among many cards, the one just scanned is in view, and the refused can be listed alone', async ({
  counter,
  merchant,
  otherTill,
}) => {
  await ok(otherTill.sell(merchant.card(1), 1000));
  await withStack(counter, 30);
  await counter.tap('1 cannot be sold');
  await expect(rows(counter)).toHaveText([/^#2.*already active/]);
  await counter.scan(merchant.card(40));
  await expect(rows(counter).filter({ hasText: merchant.card(40).slice(-4) })).toBeInViewport();
});

test('a card after a range, or at the amount, joins the batch, and the amount stays', async ({
  counter,
  merchant,
}) => {
  const { card } = merchant;
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.tab('First and last');
  for (const index of [0, 4, 20, 30]) await counter.scan(card(index));
  await counter.tap('Enter amount');
  await counter.keys('15');
  await counter.tap('Change cards');
  await counter.tab('First and last');
  await counter.scan(card(40));
  await counter.tap('Enter amount');
  await counter.scan(card(50));
  await counter.confirm('Confirm 9 cards for $135.00');

  await counter.scan(card(50));
  await counter.sees('is on this receipt');
  await counter.scan(card(60));
  await expect(counter.readout('Amount to sell')).toHaveText('$0.00');
});

test("the browser's Back and a reload ask before the cards are lost", async ({ counter, page }) => {
  await withStack(counter, 20);
  await page.goBack();
  await counter.sees('20 cards are listed');
  await counter.tap('Keep them');
  await expect(page).toHaveURL(/bulk-sell$/);

  const asked = page.waitForEvent('dialog');
  await page.evaluate('setTimeout(() => location.reload())');
  const question = await asked;
  expect(question.type()).toBe('beforeunload');
  await question.dismiss();
  await counter.sees('20 cards');

  await counter.tap('Back');
  await counter.tap('Discard');
  await counter.isHome();
  await counter.tap('Bulk Sell');
  await counter.sees('No cards yet');
});

test('a card that was taken out is not sold because it has become sellable', async ({
  counter,
  merchant,
  otherTill,
  server,
}) => {
  const sale = await ok(otherTill.sell(merchant.card(1), 1000));
  await withStack(counter, 3);
  await counter.tap('Enter amount');
  await counter.tap('$100');
  const slow = server.fault({ method: 'POST', path: '/batches' }, { kind: 'hold' });
  await counter.tap(/^Confirm 2 cards/);
  await slow.struck;
  await ok(otherTill.void(sale));
  await slow.release();
  await counter.sees('This would now take 3 cards, not 2.');
  expect((await otherTill.card(merchant.card(0))).state).toBe('inactive');
});

test('a late answer leaves the cards that were scanned since', async ({
  counter,
  merchant,
  server,
  page,
}) => {
  await page.clock.install();
  await withStack(counter, 2);
  await counter.tap('Enter amount');
  await counter.tap('$10');
  const lost = server.fault(
    { path: /^\/batches$|settle$/, times: Infinity },
    { kind: 'dropReply' },
  );
  await counter.tap(/^Confirm 2 cards/);
  await counter.sees('Checking status…');
  await page.clock.fastForward(31_000);
  await counter.tap('Keep checking in the background');
  await counter.scan(merchant.card(5));
  await counter.sees('3 cards');
  await lost.release();
  await counter.sees('This earlier transaction went through');
  await counter.tap('Done');
  await counter.tap('Keep them');
  await expect(rows(counter)).toHaveText([new RegExp(merchant.card(5).slice(-4))]);
});
