import type { Counter } from './counter';

type Stop = (name: string, sign: string | RegExp) => Promise<void>;

/** From Home and back, booking nothing. The card has paid at another store. */
export async function tourAfterSale(counter: Counter, stop: Stop, number: string, unsold: string) {
  await counter.openCard(number);
  await counter.tap('More');
  await stop('more', 'Pay the whole balance');
  await counter.tap(/^Cash out/);
  await stop('cash-out', 'Cash to pay out');
  await counter.tap('Close');
  await counter.errand('Link a phone');
  await counter.keys('2025550177');
  await stop('link-phone', 'will find this card');
  await counter.tap('Close');
  await counter.errand('Replace card');
  await stop('replace-search', 'Present the new card');
  await counter.scan(unsold);
  await counter.tap('Lost');
  await stop('replace', 'frozen for good');
  await counter.tap('Close');
  await counter.errand('Card history');
  await stop('card-history', /^Balance \$/);
  await counter.press(counter.rows.filter({ hasText: /^Redemption.*Harbor.*Balance/ }));
  await stop('card-history-detail', 'refundable');
  await counter.tap(/^Refund \$/);
  await counter.tap('Returned');
  await counter.keys('6');
  await stop('refund', 'It goes back on');
  await counter.tap('Back');

  await counter.tap('History');
  await counter.tap('Find a receipt');
  await counter.field('Reference').fill('7F3A');
  await counter.tap('Find');
  await stop('find-receipt', 'A reference has 8');
  await counter.field('Reference').fill('7F3A09CE');
  await counter.tap('Find');
  await stop('find-receipt-none', 'No receipt has this');
  await counter.tap('Back');
}
