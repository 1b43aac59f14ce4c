import type { CardStanding, Facts, Original, Subjects } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Actor } from '../actor';
import { ofShiftsTablet } from '../auth/tabletNames';
import { asId } from '../ids';
import { voidOf } from './entries';

export interface StoredCard extends CardStanding {
  number: string;
  /** How many entries it has. */
  revision: number;
  /** PostgreSQL's `xmin`, which any change to the row changes. */
  version: string;
  linkPinned: boolean;
}

/** A part of one merchant's ledger. */
export interface LedgerView {
  cards: Map<string, StoredCard>;
  originals: Map<string, Original>;
}

/** SQL for the state that the rules and the tablet see, from `cards c`. */
export const CARD_STATE = `case when c.frozen then 'frozen' else c.state::text end`;

const CARD = `c.number, c.kind, ${CARD_STATE} as state, c.balance, c.points, c.revision,
  c.account_id as "accountId", c.link_pinned as "linkPinned",
  right(c.replaced_by, 4) as "replacedByLast4", c.state = 'inactive' as unsold,
  c.xmin::text as version`;

type CardRow = StoredCard & { merchant: string };

type Listing<Found> = (database: Database, wanted: object[]) => Promise<Found[]>;

/** Its rows come as one JSON value, which is cheaper to send and to parse than their columns. */
function listing<Found>(query: string): Listing<Found> {
  const select = statement<{ wanted: string }, { found: Found[] | null }>(
    `select json_agg(found) as found from (${query}) found`,
  );
  return async (database, wanted) => {
    const [row] = await select(database, { wanted: JSON.stringify(wanted) });
    return row?.found ?? [];
  };
}

// Each `limit` holds the planner to one lookup a key, however small the table is today.
const readCards = listing<CardRow>(`
  select merchant, card.* from json_to_recordset($wanted) as wanted (merchant uuid, key text),
  lateral (select ${CARD} from cards c where merchant_id = merchant and number = key limit 1) card`);

const LATER_ENTRIES = `entries later where later.merchant_id = merchant
  and later.card_number = e.card_number and later.revision > e.revision`;

// A row for the original's card, and one for each card that took the place of the last.
const readOriginals = listing<CardRow & { original: Original }>(`
  select merchant, card.*, json_build_object(
    'id', e.id, 'type', e.type, 'cardNumber', e.card_number, 'amount', e.amount,
    'balanceDelta', e.balance_delta, 'pointsDelta', e.points_delta, 'details', e.details,
    'storeId', e.store_id, 'shiftId', e.shift_id, 'createdAt', e.created_at,
    'voidedBy', ${voidOf('e')},
    'refunded', (select coalesce(sum(amount), 0) from entries refund
      where merchant_id = merchant and refunds_txn_id = e.id and ${voidOf('refund')} is null),
    'openShift', (
      select json_strip_nulls(json_build_object('userName', user_name, 'tabletName', ${ofShiftsTablet('name')},
        'openedAt', to_char(opened_at at time zone 'UTC', 'YYYY-MM-DD"T"HH24:MI:SS.MS"Z"')))
      from shifts where merchant_id = merchant and id = e.shift_id and state <> 'closed'),
    'laterActivityStands', exists (
      select from ${LATER_ENTRIES} and later.type <> 'void' and ${voidOf('later')} is null),
    'adjustedSince', exists (select from ${LATER_ENTRIES} and later.type = 'adjust')
  ) as original
  from json_to_recordset($wanted) as wanted (merchant uuid, key uuid),
  lateral (select * from entries where merchant_id = merchant and id = key limit 1) e,
  lateral (
    with recursive chain as (
      (select xmin, * from cards where merchant_id = merchant and number = e.card_number limit 1)
      union all select next.* from chain, lateral (
        select xmin, * from cards where merchant_id = merchant and number = chain.replaced_by limit 1
      ) next
    ) select ${CARD} from chain c
  ) card`);

const emptyView = (): LedgerView => ({ cards: new Map(), originals: new Map() });

/** Reads only what is named, and gives each merchant a view of its own. */
export async function readViews(
  database: Database,
  named: { merchantId: string; subjects: Subjects }[],
): Promise<(merchantId: string) => LedgerView> {
  const views = new Map<string, LedgerView>();
  function viewOf(merchantId: string): LedgerView {
    const view = views.get(merchantId) ?? emptyView();
    views.set(merchantId, view);
    return view;
  }
  async function read<Found>(
    select: Listing<Found>,
    keysIn: (subjects: Subjects) => string[],
  ): Promise<Found[]> {
    const wanted = named.flatMap(({ merchantId: merchant, subjects }) =>
      keysIn(subjects).map((key) => ({ merchant, key })),
    );
    return wanted.length > 0 ? select(database, wanted) : [];
  }

  const cards = await read(readCards, ({ cardNumbers }) => cardNumbers);
  const originals = await read(readOriginals, ({ originalIds }) => originalIds.filter(asId));
  // Of a card that is read twice the older reading is kept, so a change in between stops the write.
  for (const card of [...originals, ...cards]) viewOf(card.merchant).cards.set(card.number, card);
  for (const { merchant, original, number, replacedByLast4 } of originals) {
    if (replacedByLast4) continue;
    viewOf(merchant).originals.set(original.id, { ...original, currentCardNumber: number });
  }
  return viewOf;
}

export async function readView(
  database: Database,
  merchantId: string,
  subjects: Subjects,
): Promise<LedgerView> {
  return (await readViews(database, [{ merchantId, subjects }]))(merchantId);
}

export function factsFor({ terms, role, shift }: Actor, view: LedgerView, now: Date): Facts {
  return { terms, role, shift, now, cards: view.cards, originals: view.originals };
}
