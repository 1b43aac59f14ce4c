/** What an administrator sets up. */
export const PROGRAM_SCHEMA = `
create type merchant_status as enum ('active', 'suspended');
create type staff_role as enum ('clerk', 'manager');
create type card_kind as enum ('gift', 'loyalty', 'both');
create type card_state as enum ('inactive', 'active');

create table merchants (
  id uuid primary key default gen_random_uuid(),
  code text not null,
  code_key text not null unique,
  name text not null,
  status merchant_status not null default 'active',
  currency text not null,
  min_load bigint not null,
  max_load bigint not null,
  max_balance bigint not null,
  void_window_minutes integer not null check (void_window_minutes >= 0),
  points_per_dollar numeric(9, 4) not null check (points_per_dollar >= 0),
  card_prefixes text[] not null,
  constraint limits_agree check (0 < min_load and min_load <= max_load and min_load <= max_balance)
);

create table stores (
  merchant_id uuid not null references merchants,
  id uuid not null default gen_random_uuid(),
  code text not null,
  name text not null,
  timezone text not null,
  active boolean not null default true,
  primary key (merchant_id, id),
  unique (merchant_id, code)
);

create table staff (
  merchant_id uuid not null references merchants,
  id uuid not null default gen_random_uuid(),
  user_code text not null,
  code_key text not null,
  display_name text not null,
  role staff_role not null,
  disabled boolean not null default false,
  password_hash text not null,
  primary key (merchant_id, id),
  unique (merchant_id, code_key)
);

create table staff_stores (
  merchant_id uuid not null,
  user_id uuid not null,
  store_id uuid not null,
  primary key (merchant_id, user_id, store_id),
  foreign key (merchant_id, user_id) references staff,
  foreign key (merchant_id, store_id) references stores
);

create table rewards (
  merchant_id uuid not null references merchants,
  id uuid not null default gen_random_uuid(),
  code text not null,
  name text not null,
  point_cost bigint not null check (point_cost >= 0),
  active boolean not null default true,
  primary key (merchant_id, id),
  unique (merchant_id, code)
);

create table products (
  merchant_id uuid not null references merchants,
  id uuid not null default gen_random_uuid(),
  sku text not null,
  name text not null,
  primary key (merchant_id, id),
  unique (merchant_id, sku)
);

create table guest_accounts (
  merchant_id uuid not null references merchants,
  id uuid not null default gen_random_uuid(),
  phone text collate "C" not null,
  created_at timestamptz not null default now(),
  primary key (merchant_id, id),
  unique (merchant_id, phone)
);

create table card_ranges (
  merchant_id uuid not null references merchants,
  first_number text collate "C" not null,
  last_number text collate "C" not null,
  card_count integer not null check (card_count > 0),
  kind card_kind not null,
  primary key (merchant_id, first_number)
);

-- Spare room on each page lets a balance change in place, with no index write.
create table cards (
  merchant_id uuid not null references merchants,
  number text collate "C" not null unique,
  kind card_kind not null,
  state card_state not null default 'inactive',
  frozen boolean not null default false,
  balance bigint not null default 0 constraint balance_not_negative check (balance >= 0),
  points bigint not null default 0 constraint points_not_negative check (points >= 0),
  revision bigint not null default 0,
  account_id uuid,
  activated_at timestamptz,
  primary key (merchant_id, number),
  foreign key (merchant_id, account_id) references guest_accounts,
  constraint inactive_card_is_empty check (state = 'active' or balance + points = 0)
) with (fillfactor = 90);

create index cards_by_account on cards (merchant_id, account_id) where account_id is not null;
`;
