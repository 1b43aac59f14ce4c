// The only SQL that writes to the ledger, but for that of opening balances.
import { sql } from 'kysely';
import type { Database } from '../../database/connection';
import { statement } from '../../database/statement';
import type { Row } from '../../database/tables';
import type { Entry } from './entries';

/** A card as a commit leaves it. */
export interface CardUpdate extends Pick<
  Row<'cards'>,
  'merchant_id' | 'number' | 'state' | 'balance' | 'points' | 'revision'
> {
  /** As it was read. */
  version: string;
  /** Set if this commit activates it. */
  activated_at?: Date;
  replaced_by?: string;
  /** Set, with `account_id`, if this commit changes its phone link. */
  link_pinned?: boolean;
  account_id?: string | null;
}

/** All that some operations write. It lands whole or not at all. */
export interface Commit {
  /** They must stay open until it lands. */
  shifts: { merchant_id: string; id: string }[];
  cards: CardUpdate[];
  entries: Entry[];
  results: Row<'stored_results'>[];
}

/** Why a commit did not land. `key` is a `clientRef`, a shift's id or a card's number. */
export interface Obstacle {
  reason: 'answered' | 'closed' | 'held or changed';
  merchant_id: string;
  key: string;
}

type AsJson = Record<keyof Commit, string>;

const SHIFTS = 'json_to_recordset($shifts) as wanted (merchant_id uuid, id uuid)';
const CARDS = `json_to_recordset($cards) as wanted (merchant_id uuid, number text collate "C",
  version xid, state card_state, balance bigint, points bigint, revision bigint,
  activated_at timestamptz, replaced_by text, link_pinned boolean, account_id uuid)`;
// "Not closed" keeps the planner on a shift's key, where "open" tempts it to scan every open shift.
const THE_SHIFT = `shifts where merchant_id = wanted.merchant_id and id = wanted.id
  and state <> 'closed'`;
const THE_CARD = 'cards where merchant_id = wanted.merchant_id and number = wanted.number';

const writeAll = statement<AsJson, Obstacle>(`
  with results as (
    select * from json_populate_recordset(null::stored_results, $results)
  ), locked as materialized (
    select *, (select ctid from ${THE_CARD} and xmin = version for no key update skip locked) as place
    from ${CARDS}
  ), obstacles as materialized (
    select 'answered' as reason, merchant_id, client_ref::text as key from results wanted
    where (select true from stored_results
      where merchant_id = wanted.merchant_id and client_ref = wanted.client_ref)
    union all
    select coalesce((select 'held or changed' from ${THE_SHIFT}), 'closed'), merchant_id, id::text
    from ${SHIFTS} where (select true from ${THE_SHIFT} for share skip locked) is null
    union all
    select 'held or changed', merchant_id, number from locked where place is null
  ), updated as (
    update cards set state = locked.state, balance = locked.balance, points = locked.points,
      revision = locked.revision, activated_at = case locked.state
        when 'active' then coalesce(locked.activated_at, cards.activated_at) end,
      replaced_by = coalesce(locked.replaced_by, cards.replaced_by),
      frozen = frozen or locked.replaced_by is not null,
      link_pinned = coalesce(locked.link_pinned, cards.link_pinned),
      account_id = case when locked.link_pinned is null then cards.account_id else locked.account_id end
    from locked where cards.ctid = locked.place and not exists (select from obstacles)
  ), entered as (
    insert into entries overriding user value
    select * from json_populate_recordset(null::entries, $entries)
    where not exists (select from obstacles)
  ), stored as (
    insert into stored_results select * from results where not exists (select from obstacles)
    order by merchant_id, client_ref
  )
  select * from obstacles`);

const lockShifts = statement<Pick<AsJson, 'shifts'>, object>(`
  select from (select * from ${SHIFTS} order by id) wanted,
  lateral (select from ${THE_SHIFT} for share) held`);

const lockCards = statement<Pick<AsJson, 'cards'>, object>(`
  select from (select * from ${CARDS} order by number) wanted,
  lateral (select from ${THE_CARD} for no key update) held`);

/**
 * Lands the commit if its cards are just as they were read, its shifts are open and its
 * `clientRef`s are new. It waits for no row: one that is held is an obstacle like any other.
 */
export async function write(database: Database, commit: Commit): Promise<Obstacle[]> {
  if (commit.results.length === 0) return [];
  return writeAll(database, {
    shifts: JSON.stringify(commit.shifts),
    cards: JSON.stringify(commit.cards),
    entries: JSON.stringify(commit.entries),
    results: JSON.stringify(commit.results),
  });
}

/** Waits for the commit's rows, in the one order that no lock can cross: shifts, then cards. */
export async function lock(
  transaction: Database,
  { shifts, cards }: Commit,
  waitMs: number,
): Promise<void> {
  await sql`set local lock_timeout = ${sql.lit(Math.ceil(waitMs))}`.execute(transaction);
  await lockShifts(transaction, { shifts: JSON.stringify(shifts) });
  await lockCards(transaction, { cards: JSON.stringify(cards) });
}
