import { expect } from '@playwright/test';
import type { StandIn } from '../../api/test/standIn';
import { ok, tabletOnShift } from '../../api/test/support/tablet';
import { tourAfterSale } from './afterSaleTour';
import type { Counter } from './counter';

const PIN = '482913';

export const SCREEN_SIZES = [
  { width: 1180, height: 820 },
  { width: 820, height: 1180 },
  { width: 960, height: 600 },
  { width: 600, height: 960 },
  { width: 390, height: 844 },
];

/** A day at the counter that stops at every screen and its errors. */
export async function tour(
  counter: Counter,
  server: StandIn,
  look: (name: string) => Promise<void>,
) {
  const { merchant, page } = counter;
  const { card } = merchant;
  merchant.program.rewards.push({
    code: 'dessert',
    name: 'Dessert of the day',
    pointCost: 120,
    active: true,
  });
  merchant.program.products.push({ sku: 'SCONE', name: 'Blueberry scone' });
  await server.apply(merchant.program);

  const otherTill = await tabletOnShift(server.url, merchant.login('manager1'), 'harbor');
  await ok(otherTill.sell(card(30), 4000));
  await ok(otherTill.post('/auth/pin', { password: merchant.password, pin: PIN }));

  async function stop(name: string, sign: string | RegExp) {
    await counter.sees(sign);
    // A sheet is judged once it has faded in. Spinners never finish.
    await page.waitForFunction(() =>
      document
        .getAnimations()
        .every(
          ({ effect, playState }) =>
            playState === 'finished' || effect!.getTiming().iterations === Infinity,
        ),
    );
    await look(name);
  }

  await counter.visit();
  await stop('sign-in', 'Merchant code');
  await counter.field('Merchant code').fill(merchant.code);
  await counter.enterLogin('clerk1', 'not-the-password');
  await stop('sign-in-refused', 'Invalid credentials');
  await counter.enterLogin('clerk1');
  await stop('stores', 'Select store');
  await counter.tap(/^Downtown/);
  await stop('shift-none', 'No shift is open');
  await counter.tap('Open shift');
  await stop('home', 'Shift Report');
  await counter.tap('History');
  await stop('history-empty', 'No transactions yet');
  await counter.tap('Back');
  await counter.isHome();
  await counter.scan(card(0).replace(/.$/, (digit) => String((Number(digit) + 1) % 10)));
  await stop('card-mistake', 'has a mistake');

  await counter.openCard(card(0));
  await counter.keys('2');
  await stop('sell-refused', 'Enter an amount from');
  await counter.tap('$50');
  await stop('sell', 'The card will hold');
  await counter.confirm();
  await stop('receipt', 'Ring up');
  await counter.done();
  await counter.transact('Add Value', card(0), '15');
  await counter.tap('Void');
  await counter.tap('Wrong amount');
  await stop('void', 'Void this transaction?');
  await counter.tap('Confirm void');
  await stop('receipt-void', 'Void of added value');
  await counter.done();

  await counter.openCard(card(0));
  await counter.keys('12.4');
  await stop('balance', 'new balance');
  await counter.tab('Loyalty');
  await counter.tap('Record visit');
  await counter.keys('63.9');
  await counter.tap(/^Products/);
  await counter.tap('Add one Latte, 12 oz');
  await stop('products', 'Blueberry scone');
  await counter.tap('Done');
  await stop('visit', 'Earns 63 points');
  await counter.confirm();
  await stop('receipt-visit', 'Nothing to ring up');
  await counter.tap('New transaction');
  await stop('card-entry', "Present the guest's card");
  await counter.tab('Phone lookup');
  await counter.keys('2025550');
  await stop('phone', 'Phone number');
  await counter.keys('143');
  await stop('phone-matches', 'Cards for');
  await counter.openCard(card(0));
  await page.getByRole('radio', { name: /Free coffee/ }).click();
  await stop('loyalty', '57 points short');
  await counter.tap('Back');

  await counter.tap('Redeem');
  await counter.isOn('Redeem');
  await counter.openCard(card(0));
  await counter.keys('62');
  await stop('redeem-short', 'remaining to collect');
  await counter.confirm(/^Redeem full balance/);
  await stop('receipt-remainder', 'Pay the rest');
  await counter.tap('Back');
  await stop('home-bill', 'Shift Report');
  await counter.openCard(card(30));
  await stop('bill', 'All that is left');
  await counter.scan('441943854983');
  await stop('scan-ignored', 'The scan was ignored');
  await counter.done();
  await server.freeze(card(1));
  await counter.openCard(card(1));
  await stop('card-frozen', 'Card frozen');
  await counter.tap('Another card');

  await ok(otherTill.redeem(card(30), 1800));
  await tourAfterSale(counter, stop, card(30), card(31));

  await counter.tap('Bulk Sell');
  await stop('bulk-empty', 'No cards yet');
  await counter.tab('First and last');
  await counter.scan(card(0));
  await counter.scan(card(9));
  await stop('bulk-cards', '2 cannot be sold');
  await counter.tap('Remove card 9');
  await counter.tap('Back');
  await stop('bulk-leaving', 'Discard these cards?');
  await counter.tap('Keep them');
  await counter.tap('Undo');
  await counter.tap('Enter amount');
  await counter.tap('$25');
  await stop('bulk-amount', '8 cards × $25.00');
  await counter.confirm();
  await stop('receipt-bulk', 'Not sold (2)');
  await counter.done();

  await counter.openCard(card(20));
  await counter.tap('$25');
  const held = server.fault(
    { path: '/transactions', method: 'POST', times: Infinity },
    { kind: 'dropReply' },
  );
  await counter.tap(/^Confirm/);
  await stop('checking', 'Checking status…');
  await held.release();
  await counter.done();

  await counter.tap('History');
  await stop('history', 'Gift card sale');
  await counter.press(counter.rows.filter({ hasText: 'Redemption' }));
  await stop('history-detail', 'Card balance');
  await counter.visit();
  await counter.isHome();
  await page.context().setOffline(true);
  await counter.scan(card(20));
  await stop('offline', 'Connection required');
  await page.context().setOffline(false);
  await expect(counter.text('Offline')).toBeHidden();
  await counter.tap('Another card');

  await counter.tap('Settings');
  await counter.sees('Device ID');
  await expect(counter.text('Checking…')).toBeHidden();
  await stop('settings', 'Device ID');
  await counter.tap('Reader test');
  await counter.isOn('Reader test');
  await counter.scan(`;${card(3)}=4912101?`);
  await stop('reader-test', 'Read as card');
  await counter.visit('/shift');
  await stop('shift-open', 'Net redemptions');
  await counter.visit('/report');
  await expect(counter.slip).toContainText('Voided loads (1)−$15.00');
  await counter.keys('270');
  await counter.tap('POS gift redemptions');
  await counter.keys('50');
  await stop('report', 'Variance −$5.00');
  await counter.tap(/^Close shift/);
  await counter.field('Note on the variance (optional)').fill('A $5 load was rung up as food');
  await stop('report-closing', 'Close this shift?');
  await counter.tap('Close and print');
  await stop('approval', 'Ask a manager');
  await counter.tap('Demo Manager');
  await counter.keys('902817');
  await stop('approval-refused', /PIN.*\./);
  await counter.keys(PIN);
  await stop('report-closed', 'Shift closed');
  await counter.tap('Done');
  await counter.switchTo('manager1');
  await counter.tap('Store shifts');
  await stop('shifts', 'this tablet');
  await counter.tap("Today's totals");
  await stop('day', 'rung up as food');
  await counter.visit('/tablets');
  await stop('tablets', 'Demo Clerk (locked)');
  await counter.tap('Rename');
  await stop('tablet-name', 'Shifts and reports use this name.');
  await counter.visit('/settings');
  await counter.tap('Change password');
  await stop('password', 'Current password');
  await counter.tap('Cancel');
  await counter.tap('Change PIN');
  await counter.keys('123456');
  await stop('pin-refused', /run|easy|guess/i);
  await counter.visit();
  await counter.tap('Switch user');
  await stop('locked', 'Who is at the till?');
  await counter.tap('Demo Manager');
  await counter.keys('48');
  await stop('unlock', 'Enter your PIN.');
}
