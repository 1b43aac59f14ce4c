/** Locks and PINs, clerk limits, named tablets, the count of lookups, and one record of events. */
export const STAFF_SCHEMA = `
alter table merchants
  add idle_lock_minutes integer not null default 15 check (idle_lock_minutes >= 0),
  add lookup_limit integer not null default 300 check (lookup_limit > 0),
  add clerk_daily_limit bigint check (clerk_daily_limit >= 0),
  add approval_without_card_above bigint check (approval_without_card_above >= 0);

alter table staff add pin_hash text, add wrong_pins integer not null default 0;

alter table sessions add locked boolean not null default false, add seen_at timestamptz;
create index sessions_by_tablet on sessions (merchant_id, device_id);

-- A tablet is of the store where it last opened a shift.
create table tablets (
  merchant_id uuid not null references merchants,
  id uuid not null default gen_random_uuid(),
  device_id text collate "C" not null,
  name text not null,
  store_id uuid,
  last_seen_at timestamptz not null,
  primary key (merchant_id, id),
  unique (merchant_id, device_id),
  foreign key (merchant_id, store_id) references stores
);
create index tablets_by_store on tablets (merchant_id, store_id);

with uses as (
  select merchant_id, device_id, store_id, opened_at as used_at from shifts
  union all select merchant_id, device_id, null, created_at from sessions
), known as (
  select merchant_id, device_id, min(used_at) as first_used, max(used_at) as last_used,
    (array_agg(store_id order by store_id is null, used_at desc))[1] as store_id
  from uses group by 1, 2
)
-- Nothing here is random, so that every copy of one ledger upgrades alike.
insert into tablets (merchant_id, id, device_id, name, store_id, last_seen_at)
select merchant_id,
  encode(substr(sha256(convert_to(merchant_id || device_id, 'UTF8')), 1, 16), 'hex')::uuid, device_id,
  'Till ' || row_number() over (partition by merchant_id, store_id order by first_used, device_id)
    + case when store_id is null then count(store_id) over (partition by merchant_id) else 0 end,
  store_id, last_used
from known;

create type entry_method as enum ('camera', 'reader', 'typed', 'phone');
alter table entries add entry_method entry_method;
alter table batches add entry_method entry_method, add approved_by uuid, add approved_by_name text;

-- These are set by the close.
alter table shifts add tablet_name text, add person_tallies jsonb,
  add approved_by uuid, add approved_by_name text, disable trigger closed_is_final;
update shifts set tablet_name = tablets.name, person_tallies = (
  select coalesce(jsonb_agg(tally order by type, "userId", "userName"), '[]') from (
    select type, user_id as "userId", user_name as "userName", null as "approverId",
      null as "approverName", count(*), sum(amount) as amount,
      count(*) filter (where line = 1) as operations
    from entries where merchant_id = shifts.merchant_id and shift_id = shifts.id group by 1, 2, 3
  ) tally)
from tablets
where state = 'closed'
  and (tablets.merchant_id, tablets.device_id) = (shifts.merchant_id, shifts.device_id);
alter table shifts enable trigger closed_is_final;
create index shifts_by_tablet on shifts (merchant_id, device_id, coalesce(closed_at, 'infinity'));

create table lookups (
  merchant_id uuid not null,
  user_id uuid not null,
  fingerprint integer not null,
  looked_at timestamptz not null,
  primary key (merchant_id, user_id, fingerprint)
);

-- "held" is never less than the user's rows in lookups, so most lookups need not count those.
create table lookup_counts (
  merchant_id uuid not null,
  user_id uuid not null,
  held integer not null,
  passed_at timestamptz,
  primary key (merchant_id, user_id)
);

alter table sign_in_events rename to events;
alter table events rename outcome to kind;
alter table events alter device_id drop not null, add details jsonb;
alter index sign_in_events_pkey rename to events_pkey;
alter index sign_in_events_by_time rename to events_by_time;
alter sequence sign_in_events_seq_seq rename to events_seq_seq;

-- A new password keeps the user's usual tills, where a stranger's guesses cannot lock them out. It
-- keeps only three, since whoever had the old one could have made any number of tablets known.
create or replace function end_sessions_of_user() returns trigger language plpgsql as $$
begin
  update sessions
    set ended_because = case when new.disabled then 'account_disabled' else 'password_changed' end
    where merchant_id = new.merchant_id and user_id = new.id and ended_because is null;
  delete from sign_in_throttles where user_id = new.id;
  delete from known_tablets where merchant_id = new.merchant_id and user_id = new.id
    and device_id not in (
      select device_id from known_tablets known
      where merchant_id = new.merchant_id and user_id = new.id and not new.disabled
      order by (select count(*) from shifts
        where merchant_id = new.merchant_id and device_id = known.device_id) desc, signed_in_at
      limit 3);
  return null;
end $$;
`;
