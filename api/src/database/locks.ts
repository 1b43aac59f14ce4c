import { sql } from 'kysely';
import type { Database } from './connection';
import { SEEN_CARD, type SeenCard } from './ledgerRows';

/** Locks those of the shifts that are open, against a close, and returns their ids. */
export async function holdOpenShifts(
  transaction: Database,
  merchantId: string,
  shiftIds: string[],
): Promise<string[]> {
  const held = await transaction
    .selectFrom('shifts')
    .select('id')
    .where('merchant_id', '=', merchantId)
    .where('id', 'in', shiftIds)
    .where('state', '=', 'open')
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  return held.map((shift) => shift.id);
}

/** The merchant's cards among `numbers`. Locks are taken in number order, so none can cross. */
export async function seeCards(
  database: Database,
  merchantId: string,
  numbers: string[],
  { lock }: { lock: boolean },
): Promise<Map<string, SeenCard>> {
  const { rows } = await sql<{ number: string; card: SeenCard }>`
    select c.number, ${sql.raw(SEEN_CARD)} as card from cards c
    where c.merchant_id = ${merchantId} and c.number = any(${numbers}::text[])
    ${sql.raw(lock ? 'order by c.number for no key update' : '')}`.execute(database);
  return new Map(rows.map(({ number, card }) => [number, card]));
}
