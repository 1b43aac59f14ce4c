import { sql, type RawBuilder } from 'kysely';
import { datedEntries, type Period } from '../period';

/**
 * A query of which store holds each card's money, and since which day, over a span of the card's
 * revisions. A card can be sold again after a void, and a replacement takes over from its old card,
 * unless that was never sold, as a loyalty card is not.
 */
function sellingStores(period: Period): RawBuilder<unknown> {
  return sql`(
    with recursive spans as materialized (
      select card_number, type, store, local::date as since, revision as first,
        lead(revision) over (partition by card_number order by revision) as next
      from ${datedEntries(period)} e where type in ('sell', 'opening') or type = 'replace' and line = 2
    ), heirs as materialized (
      select old.number as old_number, spans.* from spans
      join cards old on old.merchant_id = ${period.merchant.id} and old.replaced_by = card_number
      where type = 'replace'
    ), held as (
      select card_number, first, next, store, since from spans where type <> 'replace'
      union all
      select card_number, first, next, store, since from heirs
      where not exists (select from spans where spans.card_number = old_number)
      union all
      select heirs.card_number, heirs.first, heirs.next, held.store, held.since
      from held join heirs on old_number = held.card_number and held.next is null
    )
    select * from held)`;
}

/** Joins `held`, the span in which the card and revision of the row called `e` fall. */
export function withSellingStore(period: Period): RawBuilder<unknown> {
  return sql`left join ${sellingStores(period)} held on held.card_number = e.card_number
    and e.revision >= held.first and (e.revision < held.next) is not false`;
}
