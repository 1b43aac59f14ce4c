// Every report dates a thing in the same way, so that they all agree.
import { sql, type RawBuilder } from 'kysely';
import type { Row } from '../../database/tables';

/** Whose books, and which days, both included. An end that is left out is open. */
export interface Period {
  merchant: Row<'merchants'>;
  from?: string;
  to?: string;
}

export function headOfficeZone({ merchant }: Period): string {
  return merchant.timezone ?? 'UTC';
}

export function isWithin({ from = '-infinity', to = 'infinity' }: Period): RawBuilder<boolean> {
  return sql`local::date between ${from}::date and ${to}::date`;
}

/** The merchant's entries, each with its `store`, `store_name`, `timezone` and `local` time. */
export function datedEntries(period: Period): RawBuilder<unknown> {
  const zone = sql`coalesce(s.timezone, ${headOfficeZone(period)})`;
  return sql`(
    select e.*, s.code as store, s.name as store_name, ${zone} as timezone,
      e.created_at at time zone ${zone} as local
    from entries e left join stores s on s.merchant_id = e.merchant_id and s.id = e.store_id
    where e.merchant_id = ${period.merchant.id})`;
}

export const DATE_AND_TIME = sql`
  to_char(local, 'YYYY-MM-DD') as date, to_char(local, 'HH24:MI:SS') as time`;
