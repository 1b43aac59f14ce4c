import type { CardKind, CardOperation, CardResult, Merchant, Role } from '@giftcards/rules';
import type { Transaction, TransactionType } from '@giftcards/rules';
import type { ColumnType, Generated, Selectable } from 'kysely';
import type { StoredTallies } from './tallies';

/** Written as JSON text, read back parsed. */
type Json<Value, Written = string> = ColumnType<Value, Written, Written>;

interface OfMerchant {
  merchant_id: string;
}

interface Identified extends OfMerchant {
  id: Generated<string>;
}

interface MerchantsTable {
  id: Generated<string>;
  code: string;
  /** `foldCode(code)` */
  code_key: string;
  name: string;
  status: Generated<Merchant['status']>;
  currency: string;
  min_load: number;
  max_load: number;
  max_balance: number;
  void_window_minutes: number;
  points_per_dollar: number;
  card_prefixes: string[];
}

interface StoresTable extends Identified {
  code: string;
  name: string;
  timezone: string;
  active: Generated<boolean>;
}

/** Changing `password_hash` or setting `disabled` ends the user's sessions, by a trigger. */
interface StaffTable extends Identified {
  user_code: string;
  /** `foldCode(user_code)` */
  code_key: string;
  display_name: string;
  role: Role;
  disabled: Generated<boolean>;
  password_hash: string;
}

interface StaffStoresTable extends OfMerchant {
  user_id: string;
  store_id: string;
}

interface RewardsTable extends Identified {
  code: string;
  name: string;
  point_cost: number;
  active: Generated<boolean>;
}

interface ProductsTable extends Identified {
  sku: string;
  name: string;
  active: Generated<boolean>;
}

interface GuestAccountsTable extends Identified {
  /** E.164 */
  phone: string;
  created_at: Generated<Date>;
}

interface CardRangesTable extends OfMerchant {
  first_number: string;
  last_number: string;
  card_count: number;
  kind: CardKind;
}

interface CardsTable extends OfMerchant {
  number: string;
  kind: CardKind;
  /** Loyalty-only cards are issued active. */
  state: Generated<'inactive' | 'active'>;
  /** Apart from `state`, so that unfreezing restores it. */
  frozen: Generated<boolean>;
  balance: Generated<number>;
  points: Generated<number>;
  /** Rises with every ledger row of the card. */
  revision: Generated<number>;
  account_id: string | null;
  activated_at: Date | null;
}

interface ShiftsTable extends Identified {
  seq: Generated<number>;
  store_id: string;
  user_id: string;
  user_name: string;
  device_id: string;
  state: Generated<'open' | 'closed'>;
  opened_at: Date;
  closed_at: Date | null;
  closed_by: string | null;
  closed_by_name: string | null;
  pos_gift_sales: number | null;
  pos_gift_redeems: number | null;
  variance: number | null;
  /** Running totals, moved in the same commit as each ledger row. */
  tallies: Json<StoredTallies, string | undefined>;
}

interface BatchesTable extends OfMerchant {
  id: string;
  store_id: string;
  shift_id: string;
  user_id: string;
  user_name: string;
  amount_each: number;
  card_count: number;
  state: 'done' | 'partial';
  results: Json<CardResult[]>;
  created_at: Date;
}

/** Append-only. An original is voided when a row names it in `voids_txn_id`. */
interface TransactionsTable extends OfMerchant {
  id: string;
  /** Booking order: exact for one card, and for one shift. */
  seq: Generated<number>;
  store_id: string;
  shift_id: string;
  user_id: string;
  user_name: string;
  device_id: string;
  client_ref: string;
  created_at: Date;
  type: TransactionType;
  card_number: string;
  amount: number;
  amount_due: number | null;
  points_delta: Generated<number>;
  balance_after: number;
  points_after: number;
  batch_id: string | null;
  voids_txn_id: string | null;
  voids_type: CardOperation | null;
  from_earlier_shift: Generated<boolean>;
  reason: string | null;
  reward_id: string | null;
  reward_name: string | null;
  items: Json<Transaction['items'] | null, string | null>;
}

interface FirstResultsTable extends OfMerchant {
  client_ref: string;
  status: number;
  body: Json<unknown, string | null>;
  transaction_id: string | null;
  created_at: Date;
}

export type SessionEnd = 'signed_out' | 'replaced' | 'password_changed' | 'account_disabled';

interface SessionsTable extends OfMerchant {
  token_hash: string;
  user_id: string;
  device_id: string;
  created_at: Date;
  expires_at: Date;
  ended_because: SessionEnd | null;
}

interface KnownTabletsTable extends OfMerchant {
  user_id: string;
  device_id: string;
  signed_in_at: Date;
}

interface SignInThrottlesTable {
  codes_hash: string;
  /** Empty for the one count shared by every tablet where the user has not signed in. */
  known_device_id: string;
  user_id: string | null;
  failures: number;
  blocked_until: Date | null;
  updated_at: Date;
}

export type SignInOutcome =
  | 'signed_in'
  | 'signed_out'
  | 'invalid_credentials'
  | 'account_disabled'
  | 'program_not_active'
  | 'too_many_attempts';

interface SignInEventsTable {
  seq: Generated<number>;
  occurred_at: Date;
  outcome: SignInOutcome;
  merchant_id: string | null;
  user_id: string | null;
  unmatched_codes_hash: string | null;
  device_id: string;
}

export interface Tables {
  merchants: MerchantsTable;
  stores: StoresTable;
  staff: StaffTable;
  staff_stores: StaffStoresTable;
  rewards: RewardsTable;
  products: ProductsTable;
  guest_accounts: GuestAccountsTable;
  card_ranges: CardRangesTable;
  cards: CardsTable;
  shifts: ShiftsTable;
  batches: BatchesTable;
  transactions: TransactionsTable;
  first_results: FirstResultsTable;
  sessions: SessionsTable;
  known_tablets: KnownTabletsTable;
  sign_in_throttles: SignInThrottlesTable;
  sign_in_events: SignInEventsTable;
  hash_keys: { purpose: string; secret: string };
}

export type Row<Table extends keyof Tables> = Selectable<Tables[Table]>;
