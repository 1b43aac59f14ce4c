import { sql } from 'kysely';
import { openDatabase, type DatabaseLocation } from '../../src/operator/openDatabase';
import type { TestMerchant } from './merchants';
import { ok, tabletOnShift } from './tablet';

export const AWKWARD = String.raw`O'Neil \N \. "é🎁" $$ :x; --`;

/** Leaves one of everything in the ledger. Card 0 ends with $25, on a shift that is still open. */
export async function tradeADay(url: string, { card, login }: TestMerchant) {
  const tablet = await tabletOnShift(url, login('manager1'));
  const { products, rewards } = await tablet.program();
  const firstSale = { clientRef: crypto.randomUUID() };
  const sale = await ok(tablet.sell(card(0), 2500, firstSale));
  await ok(tablet.void(await ok(tablet.redeem(card(0), 700)), { reason: AWKWARD }));
  await ok(tablet.visit(card(0), 9270, { items: [{ productId: products[0]!.id, qty: 2 }] }));
  await ok(tablet.void(await ok(tablet.reward(card(0), rewards[0]!.id))));
  await ok(tablet.void(await ok(tablet.sell(card(1), 900))));
  await ok(tablet.batch([card(0), card(1), card(2)], 1000));
  await tablet.redeem(card(1), 9999);

  const other = await tabletOnShift(url, login('manager2'), 'harbor');
  await ok(other.load(card(1), 1500));
  await ok(other.redeem(card(2), 300, { amountDue: 450 }));
  const batch = await ok(other.batch([card(3), card(4)], 2000));
  const voiding = { clientRef: crypto.randomUUID(), shiftId: other.shiftId, reason: 'Unpaid' };
  await ok(other.post(`/batches/${batch.id}/void`, voiding));
  await ok(other.close(other.shiftId, { posGiftSales: 1400, posGiftRedeems: 300 }));
  await ok(other.post(`/requests/${crypto.randomUUID()}/settle`, {}));
  return { tablet, sale, sellAgain: () => tablet.sell(card(0), 2500, firstSale) };
}

export async function everyRow(location: DatabaseLocation) {
  const { database, close } = await openDatabase(location, () => {});
  const all: Record<string, string[]> = {};
  for (const { name } of await database.introspection.getTables()) {
    const { rows } = await sql`select * from ${sql.table(name)}`.execute(database);
    all[name] = rows.map((row) => JSON.stringify(row)).sort();
  }
  await close();
  return all;
}
