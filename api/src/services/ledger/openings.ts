// Opening balances, set-wise. Through `post`, which adds a card and then changes it, a million take
// too long. An opening is always a card's first entry, so there is nothing to add it to.
import { setImmediate } from 'node:timers/promises';
import type { CardKind, CardState } from '@giftcards/rules';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Actor } from '../actor';
import { timeOrderedId } from '../ids';

/** One that `judgeOpening` has allowed, on a card of this kind. Unsold stock gets no entry. */
export interface OpeningCard {
  number: string;
  balance: number;
  points: number;
  state: CardState;
  phone: string | null;
  kind: CardKind;
  /** A range, or an earlier file, has already made its row. */
  exists: boolean;
}

/** Each of the cards' fields is one list, which PostgreSQL reads far faster than JSON. */
type Lists = Record<
  'numbers' | 'balances' | 'points' | 'states' | 'phones' | 'kinds' | 'exist' | 'ids',
  string
>;

/** One operation, ready to be written. */
export interface OpeningCommit extends Lists {
  merchantId: string;
  userName: string;
  clientRef: string;
  now: Date;
  existing: number;
}

const list = (name: keyof Lists, type: string): string =>
  `string_to_array($${name}, ',', '')::${type}[]`;

const addGuests = statement<OpeningCommit, never>(`
  insert into guest_accounts (merchant_id, phone)
  select $merchantId, phone from unnest(${list('phones', 'text')}) phone where phone is not null
  on conflict do nothing`);

const STATE = `case when listed.activated_at is null then 'inactive' else 'active' end::card_state`;

const writeAll = statement<OpeningCommit, { filled: number }>(`
  with listed as (
    select *, given = 'frozen' as frozen, (id is not null)::int as revision,
      case when id is not null or kind = 'loyalty' then $now::timestamptz end as activated_at,
      case when phone is not null then
        (select id from guest_accounts where merchant_id = $merchantId and phone = card.phone)
      end as account_id
    from unnest(${list('numbers', 'text')}, ${list('balances', 'bigint')}, ${list('points', 'bigint')},
      ${list('states', 'text')}, ${list('phones', 'text')}, ${list('kinds', 'card_kind')},
      ${list('exist', 'boolean')}, ${list('ids', 'uuid')})
      card (number, balance, points, given, phone, kind, exists, id)
  ), added as (
    insert into cards (merchant_id, number, kind, state, frozen, balance, points, revision,
      activated_at, imported_state, account_id, link_pinned)
    select $merchantId, number, kind, ${STATE}, frozen, balance, points, revision,
      activated_at, given, account_id, account_id is not null
    from listed where not listed.exists
  ), filled as (
    update cards c set state = ${STATE}, frozen = c.frozen or listed.frozen,
      balance = listed.balance, points = listed.points, revision = c.revision + listed.revision,
      activated_at = coalesce(c.activated_at, listed.activated_at), imported_state = given,
      account_id = coalesce(listed.account_id, c.account_id),
      link_pinned = c.link_pinned or listed.account_id is not null
    from listed, lateral (select ctid from cards where number = listed.number limit 1) found
    where listed.exists and c.ctid = found.ctid and c.merchant_id = $merchantId and c.kind = listed.kind
      and (c.revision = 0 or c.state = 'inactive' and given = 'inactive')
    returning true
  ), entered as (
    insert into entries (merchant_id, id, client_ref, line, type, created_at, card_number, revision,
      amount, balance_delta, points_delta, balance_after, points_after, user_name)
    select $merchantId, id, $clientRef, row_number() over (), 'opening', $now, number, 1,
      balance, balance, points, balance, points, $userName
    from listed where id is not null
  ), stored as (
    insert into stored_results (merchant_id, client_ref, status, body, created_at)
    select $merchantId, $clientRef, 200,
      json_build_object('cardCount', count(id), 'total', sum(balance)), $now from listed
  )
  select count(*) as filled from filled`);

export function draftOpenings(
  { merchantId, userName }: Actor,
  cards: OpeningCard[],
  now: Date,
): OpeningCommit {
  const listOf = (field: (card: OpeningCard) => unknown): string => cards.map(field).join();
  const idTime = new Date();
  return {
    merchantId,
    userName,
    clientRef: crypto.randomUUID(),
    now,
    existing: cards.filter((card) => card.exists).length,
    numbers: listOf((card) => card.number),
    balances: listOf((card) => card.balance),
    points: listOf((card) => card.points),
    states: listOf((card) => card.state),
    // A guest's phone must not find what a later buyer puts on unsold stock.
    phones: listOf((card) => (card.state === 'inactive' ? null : card.phone)),
    kinds: listOf((card) => card.kind),
    exist: listOf((card) => card.exists),
    ids: listOf((card) => (card.state === 'inactive' ? null : timeOrderedId(idTime))),
  };
}

/** Thrown when a card is no longer as it was judged. The transaction must then be given up. */
export class OpeningOutdated extends Error {}

const UNIQUE_VIOLATION = '23505';

/** It waits for any card that is held. `meanwhile` runs while the database works. */
export async function writeOpenings<Next>(
  transaction: Database,
  commit: OpeningCommit,
  meanwhile: () => Next,
): Promise<Next> {
  await addGuests(transaction, commit);
  const [[written], next] = await Promise.all([
    writeAll(transaction, commit).catch((error) => {
      throw error.code === UNIQUE_VIOLATION ? new OpeningOutdated() : error;
    }),
    setImmediate().then(meanwhile),
  ]);
  if (written?.filled !== commit.existing) throw new OpeningOutdated();
  return next;
}
