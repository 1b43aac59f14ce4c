// What a rule is shown, and what it gives back.
import type { CardKind, CardState, Role } from '../wire/fields';

export interface CardStanding {
  kind: CardKind;
  state: CardState;
  balance: number;
  points: number;
  /** The guest account of its phone number. */
  accountId?: string | null;
  /** How many entries it has. Only the server knows. */
  revision?: number;
  replacedByLast4?: string | null;
  /** Inactive, which `state` hides while it is frozen. Only the server knows. */
  unsold?: boolean;
}

export interface ProgramTerms {
  currency: string;
  minLoad: number;
  maxLoad: number;
  maxBalance: number;
  pointsPerDollar: number;
}

/** Who opened a shift, when and where. */
export interface ShiftOpening {
  userName: string;
  openedAt: string;
  tabletName?: string;
}

/** What only some entries have. It is stored as given, and shown in the entry's Transaction. */
export interface EntryDetails {
  amountDue?: number;
  items?: { productId: string; name: string; qty: number }[];
  rewardId?: string;
  rewardName?: string;
  fromEarlierShift?: boolean;
  otherShift?: ShiftOpening;
  replacedByLast4?: string;
  replacesLast4?: string;
}

/** An earlier entry that an operation refers to, with what has happened to it since. */
export interface Original {
  id: string;
  type: string;
  cardNumber: string;
  /** The same card, or the last of those that replaced it. */
  currentCardNumber: string;
  amount: number;
  balanceDelta: number;
  pointsDelta: number;
  details: EntryDetails | null;
  storeId: string | null;
  shiftId: string | null;
  createdAt: string;
  voidedBy: string | null;
  /** The sum of its refunds that are not voided. */
  refunded: number;
  /** Its shift, while that is open. */
  openShift: ShiftOpening | null;
  /** Its card has a later entry that is neither a void nor voided. */
  laterActivityStands: boolean;
  /** The operator has since changed its card. */
  adjustedSince: boolean;
}

/** What the program says of the reward, the products or the store that a request concerns. */
export interface Catalog {
  reward?: { id?: string; name?: string; pointCost: number; active: boolean } | null;
  productNames?: ReadonlyMap<string, string>;
  cashOutLimit?: number;
}

/** The part of the ledger that a request names. An original brings its card, and any that replaced it. */
export interface Subjects {
  cardNumbers: string[];
  originalIds: string[];
}

export interface Facts {
  terms: ProgramTerms & { voidWindowMinutes: number };
  /** The rights that it is judged with: the approver's, if there is one. */
  role: Role | 'operator';
  /** The open shift that it is posted from. The operator has none. */
  shift: { id: string; storeId: string } | null;
  /** By the server's clock. */
  now: Date;
  cards: ReadonlyMap<string, CardStanding>;
  originals: ReadonlyMap<string, Original>;
}

export interface CardEffect {
  stateAfter: 'active' | 'inactive';
  balanceDelta: number;
  pointsDelta: number;
}

/** An entry as a rule asks for it. */
export interface EntryDraft extends CardEffect {
  cardNumber: string;
  /** As the receipt shows it, and so never negative. */
  amount: number;
  details?: EntryDetails;
  reason?: string;
  voids?: Pick<Original, 'id' | 'type'>;
  refundsId?: string;
  /** The card that takes its place. It is then frozen for good. */
  replacedBy?: string;
  /** A new phone link for the card, or null to remove its own. */
  accountId?: string | null;
  /** Another open shift of the same store, to take the entry in place of the poster's. */
  shiftId?: string;
}
