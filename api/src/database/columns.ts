// Written by `npm run db:types`, from the migrations.
import type { EventKind } from './eventKinds';
import type {
  CardOperation,
  CardResult,
  EarlierFormat,
  EntryDetails,
  PersonTallyRow,
  Role,
  TallyRow,
} from '@giftcards/rules';
import type { ColumnType } from 'kysely';

export type BatchState = 'done' | 'partial';

export type CardKind = 'both' | 'gift' | 'loyalty';

export type CardState = 'active' | 'inactive';

export type EntryMethod = 'camera' | 'phone' | 'reader' | 'typed';

export type Generated<T> =
  T extends ColumnType<infer S, infer I, infer U>
    ? ColumnType<S, I | undefined, U>
    : ColumnType<T, T | undefined, T>;

export type MerchantStatus = 'active' | 'suspended';

export type OperationType =
  | 'adjust'
  | 'cashOut'
  | 'load'
  | 'opening'
  | 'redeem'
  | 'refund'
  | 'replace'
  | 'rewardRedeem'
  | 'sell'
  | 'visit'
  | 'void';

export type ShiftState = 'closed' | 'open';

export interface Batches {
  amount_each: number;
  approved_by: string | null;
  approved_by_name: string | null;
  card_count: number;
  created_at: Date;
  entry_method: EntryMethod | null;
  id: string;
  merchant_id: string;
  results: ColumnType<CardResult[], string, string>;
  shift_id: string;
  state: BatchState;
  store_id: string;
  user_id: string;
  user_name: string;
}

export interface CardRanges {
  card_count: number;
  first_number: string;
  kind: CardKind;
  last_number: string;
  merchant_id: string;
}

export interface Cards {
  account_id: string | null;
  activated_at: Date | null;
  balance: Generated<number>;
  frozen: Generated<boolean>;
  imported_state: 'inactive' | 'active' | 'frozen' | null;
  kind: CardKind;
  link_pinned: Generated<boolean>;
  merchant_id: string;
  number: string;
  points: Generated<number>;
  replaced_by: string | null;
  revision: Generated<number>;
  state: Generated<CardState>;
}

export interface Entries {
  amount: number;
  approved_by: string | null;
  approved_by_name: string | null;
  balance_after: number;
  balance_delta: number;
  batch_id: string | null;
  card_number: string;
  client_ref: string;
  created_at: Date;
  details: ColumnType<EntryDetails | null, string | null | undefined, string | null>;
  device_id: string | null;
  entry_method: EntryMethod | null;
  id: string;
  line: number;
  merchant_id: string;
  points_after: number;
  points_delta: number;
  reason: string | null;
  refunds_txn_id: string | null;
  revision: number;
  seq: Generated<number>;
  shift_id: string | null;
  store_id: string | null;
  type: OperationType;
  user_id: string | null;
  user_name: string;
  voids_txn_id: string | null;
  voids_type: CardOperation | null;
}

export interface Events {
  details: ColumnType<object | null, string | null | undefined, string | null>;
  device_id: string | null;
  kind: EventKind;
  merchant_id: string | null;
  occurred_at: Date;
  seq: Generated<number>;
  unmatched_codes_hash: string | null;
  user_id: string | null;
}

export interface GuestAccounts {
  created_at: Generated<Date>;
  id: Generated<string>;
  merchant_id: string;
  phone: string;
}

export interface HashKeys {
  purpose: string;
  secret: string;
}

export interface KnownTablets {
  device_id: string;
  merchant_id: string;
  signed_in_at: Date;
  user_id: string;
}

export interface LookupCounts {
  held: number;
  merchant_id: string;
  passed_at: Date | null;
  user_id: string;
}

export interface Lookups {
  fingerprint: number;
  looked_at: Date;
  merchant_id: string;
  user_id: string;
}

export interface Merchants {
  approval_without_card_above: number | null;
  card_prefixes: string[];
  clerk_daily_limit: number | null;
  code: string;
  code_key: string;
  currency: string;
  earlier_formats: ColumnType<EarlierFormat[], string | undefined, string>;
  id: Generated<string>;
  idle_lock_minutes: Generated<number>;
  lookup_limit: Generated<number>;
  max_balance: number;
  max_load: number;
  min_load: number;
  name: string;
  points_per_dollar: number;
  receipt_footer: string | null;
  status: Generated<MerchantStatus>;
  timezone: string | null;
  void_window_minutes: number;
}

export interface Products {
  active: Generated<boolean>;
  id: Generated<string>;
  merchant_id: string;
  name: string;
  sku: string;
}

export interface Rewards {
  active: Generated<boolean>;
  code: string;
  id: Generated<string>;
  merchant_id: string;
  name: string;
  point_cost: number;
}

export interface Sessions {
  created_at: Date;
  device_id: string;
  ended_because:
    | 'signed_out'
    | 'replaced'
    | 'password_changed'
    | 'account_disabled'
    | 'tablet_signed_out'
    | null;
  expires_at: Date;
  locked: Generated<boolean>;
  merchant_id: string;
  seen_at: Date | null;
  token_hash: string;
  user_id: string;
}

export interface Shifts {
  approved_by: string | null;
  approved_by_name: string | null;
  closed_at: Date | null;
  closed_by: string | null;
  closed_by_name: string | null;
  device_id: string;
  id: Generated<string>;
  merchant_id: string;
  note: string | null;
  opened_at: Date;
  person_tallies: ColumnType<PersonTallyRow[] | null, string | null | undefined, string | null>;
  pos_gift_redeems: number | null;
  pos_gift_sales: number | null;
  seq: Generated<number>;
  state: Generated<ShiftState>;
  store_id: string;
  tablet_name: string | null;
  tallies: ColumnType<TallyRow[] | null, string | null | undefined, string | null>;
  user_id: string;
  user_name: string;
  variance: number | null;
}

export interface SignInThrottles {
  blocked_until: Date | null;
  codes_hash: string;
  failures: number;
  known_device_id: string;
  updated_at: Date;
  user_id: string | null;
}

export interface Staff {
  code_key: string;
  disabled: Generated<boolean>;
  display_name: string;
  id: Generated<string>;
  merchant_id: string;
  password_hash: string;
  pin_hash: string | null;
  role: Role;
  user_code: string;
  wrong_pins: Generated<number>;
}

export interface StaffStores {
  merchant_id: string;
  store_id: string;
  user_id: string;
}

export interface StoredResults {
  body: ColumnType<object | null, string | null | undefined, string | null>;
  client_ref: string;
  created_at: Date;
  entry_id: string | null;
  merchant_id: string;
  status: number;
}

export interface Stores {
  active: Generated<boolean>;
  address: string | null;
  cash_out_limit: Generated<number>;
  code: string;
  id: Generated<string>;
  merchant_id: string;
  name: string;
  timezone: string;
}

export interface Tablets {
  device_id: string;
  id: Generated<string>;
  last_seen_at: Date;
  merchant_id: string;
  name: string;
  store_id: string | null;
}

export interface DB {
  batches: Batches;
  card_ranges: CardRanges;
  cards: Cards;
  entries: Entries;
  events: Events;
  guest_accounts: GuestAccounts;
  hash_keys: HashKeys;
  known_tablets: KnownTablets;
  lookup_counts: LookupCounts;
  lookups: Lookups;
  merchants: Merchants;
  products: Products;
  rewards: Rewards;
  sessions: Sessions;
  shifts: Shifts;
  sign_in_throttles: SignInThrottles;
  staff: Staff;
  staff_stores: StaffStores;
  stored_results: StoredResults;
  stores: Stores;
  tablets: Tablets;
}
