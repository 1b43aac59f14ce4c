import { CARD_NOT_IN_PROGRAM, readPhone } from '@giftcards/rules';
import type { Activity, ActivityPageReply, Card, CardReply, GuestAccount } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Caller } from '../auth/caller';
import { countLookup } from '../auth/lookupLimit';
import type { Context } from '../context';
import { asId } from '../ids';
import { ACTIVITY, toActivity, type PlacedEntry } from '../ledger/activity';
import { CARD_STATE } from '../ledger/facts';
import { ROWS_PER_PAGE, toPage, unknownCursor } from '../paging';
import { invalidField, Refused } from '../refused';

const RECENT_COUNT = 5;

type CardRow = Omit<Card, 'activatedAt'> & { activatedAt: Date | null };

interface CardKey {
  merchantId: string;
  number: string;
}

const CARD_ROW = `c.number, c.merchant_id as "merchantId", c.kind, ${CARD_STATE} as state,
  c.balance, c.points, c.account_id as "accountId", c.activated_at as "activatedAt",
  right(c.replaced_by, 4) as "replacedByLast4", (select right(phone, 4) from guest_accounts
    where merchant_id = c.merchant_id and id = c.account_id) as "phoneLast4"`;

const readCard = statement<CardKey, CardRow>(
  `select ${CARD_ROW} from cards c where c.merchant_id = $merchantId and c.number = $number`,
);

const latest = (list: string, filter: string): string => `(
  select '${list}' as list, ${ACTIVITY} from entries e
  where e.merchant_id = $merchantId and e.card_number = $number ${filter}
  order by e.revision desc limit ${RECENT_COUNT})`;

const MOVES_NO_MONEY = 'e.balance_delta = 0';

const readRecent = statement<CardKey, PlacedEntry & { list: string }>(`
  ${latest('all', '')}
  union all ${latest('visits', `and ${MOVES_NO_MONEY} and e.type = 'visit'`)}
  union all ${latest('loyalty', `and ${MOVES_NO_MONEY}`)}
  order by revision desc`);

const readPage = statement<CardKey & { before: number }, PlacedEntry>(`
  select ${ACTIVITY} from entries e
  where e.merchant_id = $merchantId and e.card_number = $number and e.revision < $before
  order by e.revision desc limit ${ROWS_PER_PAGE + 1}`);

const readPlace = statement<CardKey & { id: string | null }, { revision: number; own: boolean }>(`
  select revision, card_number = $number as own from entries
  where merchant_id = $merchantId and id = $id`);

const readAccountCards = statement<
  { merchantId: string; phone: string },
  { id: string } & (CardRow | { number: null })
>(`
  select a.id, ${CARD_ROW} from guest_accounts a
  left join cards c on c.merchant_id = $merchantId and c.account_id = a.id
  where a.merchant_id = $merchantId and a.phone = $phone
  order by c.number`);

function toCard(row: CardRow): Card {
  const { number, merchantId, kind, state, balance, points } = row;
  const { accountId, phoneLast4, replacedByLast4 } = row;
  const activatedAt = row.activatedAt?.toISOString() ?? null;
  const standing = { kind, state, balance, points, activatedAt, replacedByLast4 };
  return { number, merchantId, ...standing, accountId, phoneLast4 };
}

export async function findCard(database: Database, key: CardKey): Promise<Card> {
  const [card] = await readCard(database, key);
  if (!card) throw new Refused(CARD_NOT_IN_PROGRAM);
  return toCard(card);
}

export async function describeCard(
  context: Context,
  caller: Caller,
  number: string,
): Promise<CardReply> {
  await countLookup(context, caller, number);
  const { database } = context;
  const key = { merchantId: caller.merchantId, number };
  const [card, rows] = await Promise.all([findCard(database, key), readRecent(database, key)]);
  const listed = (list: string): Activity[] =>
    rows.filter((row) => row.list === list).map((row) => toActivity(caller, row));
  return {
    ...card,
    recent: listed('all'),
    recentVisits: listed('visits'),
    recentLoyalty: listed('loyalty'),
  };
}

export async function listCardTransactions(
  context: Context,
  caller: Caller,
  number: string,
  cursor: string | undefined,
): Promise<ActivityPageReply> {
  await countLookup(context, caller, number);
  const { database } = context;
  const key = { merchantId: caller.merchantId, number };
  await findCard(database, key);
  const [last] = cursor ? await readPlace(database, { ...key, id: asId(cursor) }) : [];
  if (cursor && !last?.own) throw unknownCursor();
  const before = last?.revision ?? Number.MAX_SAFE_INTEGER;
  const { page, nextCursor } = toPage(await readPage(database, { ...key, before }));
  return { transactions: page.map((row) => toActivity(caller, row)), nextCursor };
}

export const NOT_A_PHONE = new Refused(invalidField('phone', 'must be ten North American digits'));

/** A merchant has one account for a phone number, with any number of cards. */
export async function findAccounts(
  context: Context,
  caller: Caller,
  typedPhone: string,
): Promise<GuestAccount[]> {
  const phone = readPhone(typedPhone);
  if (!phone) throw NOT_A_PHONE;
  await countLookup(context, caller, phone);
  const rows = await readAccountCards(context.database, { merchantId: caller.merchantId, phone });
  const cards = rows.flatMap((row) => (row.number === null ? [] : toCard(row)));
  return rows[0] ? [{ id: rows[0].id, phoneLast4: phone.slice(-4), cards }] : [];
}
