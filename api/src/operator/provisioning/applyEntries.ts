import { foldCode, groupThousands } from '@giftcards/rules';
import type { Updateable } from 'kysely';
import type { Database } from '../../database/connection';
import type { Tables } from '../../database/tables';

/** One run of `apply`, inside its transaction. */
export interface Applying {
  database: Database;
  merchantId: string;
  /** A sentence for each thing changed. */
  changes: string[];
  onProgress: (note: string) => void;
}

const BATCH_SIZE = 1000;

type Columns = Record<string, unknown>;

const CODED_TABLES = {
  stores: { noun: 'store', codeColumn: 'code' },
  staff: { noun: 'user', codeColumn: 'user_code' },
  rewards: { noun: 'reward', codeColumn: 'code' },
  products: { noun: 'product', codeColumn: 'sku' },
};

/** Statements of bounded size bound the memory, and let sales in between those outside a transaction. */
export function* inBatches<Item>(items: Item[]): Generator<Item[]> {
  for (let at = 0; at < items.length; at += BATCH_SIZE) yield items.slice(at, at + BATCH_SIZE);
}

export function counted(count: number, noun: string): string {
  return `${groupThousands(String(count))} ${noun}${count === 1 ? '' : 's'}`;
}

/** How `wanted` differs from `stored`, in the file's own field names; empty if it does not. */
export function differences(stored: Columns, wanted: Columns): string {
  return Object.entries(wanted)
    .filter(([, value]) => value !== undefined)
    .flatMap(([column, value]) => {
      const [before, after] = [stored[column], value].map((each) => JSON.stringify(each));
      const field = column.replace(/_(.)/g, (_, letter: string) => letter.toUpperCase());
      return before === after ? [] : [`${field} ${before} → ${after}`];
    })
    .join(', ');
}

/**
 * Adds the entries that are new and updates those that differ, matching by code. Returns the id of
 * every row that the merchant now has in the table, by folded code. An undefined column is left be.
 */
export async function applyEntries<Table extends keyof typeof CODED_TABLES>(
  { database, merchantId, changes }: Applying,
  table: Table,
  entries: Updateable<Tables[Table]>[],
): Promise<Map<string, string>> {
  const { noun, codeColumn } = CODED_TABLES[table];
  const rows = database.withTables<{ rows: Columns }>();
  const target = table as 'rows';
  const keyOf = (row: Columns): string => foldCode(String(row[codeColumn]));
  const found = await rows
    .selectFrom(target)
    .selectAll()
    .where('merchant_id', '=', merchantId)
    .execute();
  const stored = new Map(found.map((row) => [keyOf(row), row]));

  const additions: Columns[] = [];
  for (const entry of entries as Columns[]) {
    const row = stored.get(keyOf(entry));
    if (!row) {
      const added = { ...entry, merchant_id: merchantId, id: crypto.randomUUID() };
      additions.push(added);
      stored.set(keyOf(entry), added);
      changes.push(`Added ${noun} ${entry[codeColumn]}`);
      continue;
    }
    const changed = differences(row, entry);
    if (!changed) continue;
    await rows
      .updateTable(target)
      .set(entry)
      .where('merchant_id', '=', merchantId)
      .where('id', '=', row.id)
      .execute();
    changes.push(`Changed ${noun} ${entry[codeColumn]}: ${changed}`);
  }
  for (const batch of inBatches(additions)) await rows.insertInto(target).values(batch).execute();
  return new Map([...stored].map(([key, row]) => [key, String(row.id)]));
}
