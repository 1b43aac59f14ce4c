// A balance file against the ledger. Its statements are short, so sales go on between them.
import {
  judgeOpening,
  showMoney,
  showPoints,
  type CardKind,
  type CardState,
} from '@giftcards/rules';
import { sql } from 'kysely';
import type { Row } from '../../database/tables';
import { merchantByCode, type TaskContext } from '../taskContext';
import type { ImportTerms } from './cells';
import { badCard, pack, unpack, type BadLine, type Opening, type OpeningBatch } from './openings';

export function termsOf(merchant: Row<'merchants'>): ImportTerms {
  return {
    merchantId: merchant.id,
    merchantCode: merchant.code,
    currency: merchant.currency,
    maxBalance: merchant.max_balance,
    cardPrefixes: merchant.card_prefixes,
    earlierFormats: merchant.earlier_formats,
  };
}

export async function importTerms(
  { database }: TaskContext,
  { merchantCode }: { merchantCode: string },
): Promise<ImportTerms> {
  return termsOf(await merchantByCode(database, merchantCode));
}

interface KnownCard {
  number: string;
  merchantId: string;
  kind: CardKind;
  state: CardState;
  revision: number;
  importedState: CardState | null;
  phone: string | null;
  /** Its opening entry's figures, or 0. */
  balance: number;
  points: number;
}

/** Null if the row is to be booked; otherwise "imported before", or a cause for refusing it. */
function fateOf(
  row: Opening,
  known: KnownCard | undefined,
  { merchantId, currency }: ImportTerms,
): 'imported before' | { cause: string } | null {
  if (known && known.merchantId !== merchantId) return { cause: "it is another merchant's card" };
  if (known?.importedState) {
    const { importedState: state, balance, points } = known;
    const isSame = state === row.state && balance === row.balance && points === row.points;
    if (isSame) return 'imported before';
    // Stock that the old processor has sold since an earlier file can still come in.
    if (state !== 'inactive') {
      const before = `${state}, with ${showMoney(balance, currency)} and ${showPoints(points)}`;
      return { cause: `it was imported before as ${before}; correct it with adjust or freeze` };
    }
  }
  if (row.state === 'inactive' && known?.state === 'inactive') return null;
  if (row.phone && known?.phone && row.phone !== known.phone) {
    return { cause: 'it is under another phone number here' };
  }
  const card = known ?? { kind: row.kind, state: 'inactive', balance: 0, points: 0 };
  const verdict = judgeOpening({ cardNumber: '', amount: row.balance, points: row.points }, card);
  if (verdict.ok) return null;
  const { message } = verdict.refusal;
  return { cause: message.toLowerCase().replace('. ', '; ').replace(/\.$/, '') };
}

export interface CheckedBatch {
  bad: BadLine[];
  /** What is to be booked, with what the ledger knows of each card; null if it knows none. */
  rest: OpeningBatch | null;
  before: { cards: number; balance: number };
}

export async function checkOpenings(
  { database }: TaskContext,
  { terms, batch }: { terms: ImportTerms; batch: OpeningBatch },
): Promise<CheckedBatch> {
  const rows = unpack(batch);
  const { rows: found } = await sql<KnownCard>`
    select c.number, c.merchant_id as "merchantId", kind, state, revision,
      imported_state as "importedState", coalesce(amount, 0) as balance,
      coalesce(points_delta, 0) as points,
      (select phone from guest_accounts where merchant_id = c.merchant_id and id = account_id)
    from string_to_table(${rows.map((row) => row.number).join()}, ',') listed,
    lateral (select * from cards where number = listed limit 1) c
    left join lateral (
      select amount, points_delta from entries
      where c.revision > 0 and merchant_id = c.merchant_id and card_number = c.number
        and revision = 1 and type = 'opening' limit 1
    ) opening on true
    where (select true from cards
      where number between ${rows[0]?.number} and ${rows.at(-1)?.number} order by number limit 1)`.execute(
    database,
  );
  const known = new Map(found.map((card) => [card.number, card]));
  const checked: CheckedBatch = { bad: [], rest: null, before: { cards: 0, balance: 0 } };
  const rest = rows.filter((row) => {
    const fate = fateOf(row, known.get(row.number), terms);
    if (fate === 'imported before') {
      checked.before.cards++;
      checked.before.balance += row.balance;
    } else if (fate) {
      checked.bad.push(badCard(row, fate.cause));
    }
    return fate === null;
  });
  if (known.size === 0) return checked;
  const asKnown = (row: Opening): Opening => {
    const card = known.get(row.number);
    return card ? { ...row, kind: card.kind, exists: true } : row;
  };
  return { ...checked, rest: rest.map(asKnown).map(pack).join() };
}
