import { z } from 'zod';
import {
  byCardOperation,
  CARD_OPERATIONS,
  COUNTER_TYPES,
  OPERATION_TYPES,
} from '../operations/table';
import { REFUSAL_STATUS } from '../refusals';
import { cardKindSchema, cardStateSchema, entryMethodSchema, roleSchema } from './fields';

const id = z.string();
const time = z.iso.datetime();
const cents = z.int();

/** A reply from a newer server can hold a value that this release does not list. */
function openEnum(known: string[]): z.ZodType<string> {
  return z.enum(known).or(z.string());
}

/** A field that results and saved reads from version 1.0.0 lack. */
export function added<Schema extends z.ZodType>(
  schema: Schema,
  description: string,
): z.ZodOptional<Schema> {
  return schema.optional().describe(description);
}

export const transactionTypeSchema = z.enum(COUNTER_TYPES);
const refusalCodeSchema = openEnum(Object.keys(REFUSAL_STATUS));

export const refusalSchema = z.object({ code: refusalCodeSchema, message: z.string() });

export const merchantSchema = z.object({
  id,
  code: z.string(),
  name: z.string(),
  status: z.enum(['active', 'suspended']),
  currency: z.string(),
  minLoad: cents,
  maxLoad: cents,
  maxBalance: cents,
  voidWindowMinutes: z.int(),
  pointsPerDollar: z.number(),
  earlierFormats: added(
    z.array(z.object({ prefix: z.string(), digits: z.int() })),
    'The cards of an earlier processor, which may have no check digit.',
  ),
  receiptFooter: added(z.string().nullable(), 'Printed at the foot of receipts.'),
});

export const storeSchema = z.object({
  id,
  merchantId: id,
  code: z.string(),
  name: z.string(),
  timezone: z.string(),
  active: z.boolean(),
  address: added(z.string().nullable(), 'Printed on receipts.'),
  cashOutLimit: added(cents, 'The largest balance that a clerk may cash out unapproved.'),
});

export const staffUserSchema = z.object({
  id,
  merchantId: id,
  userCode: z.string(),
  displayName: z.string(),
  role: roleSchema,
  storeIds: z.array(id),
  disabled: z.boolean(),
});

export const rewardSchema = z.object({
  id,
  merchantId: id,
  name: z.string(),
  pointCost: z.int(),
  active: z.boolean(),
});

export const productSchema = z.object({ id, merchantId: id, sku: z.string(), name: z.string() });

export const programSchema = merchantSchema.extend({
  cardPrefixes: z.array(z.string()),
  idleLockMinutes: added(
    z.int(),
    'A tablet locks after so long without a touch or scan. 0: never.',
  ),
  clerkDailyLimit: added(cents.nullable(), 'What a clerk may put on cards in 24 hours unapproved.'),
  approvalWithoutCardAbove: added(
    cents.nullable(),
    'The most that a clerk may take, unapproved, from a card that was not scanned.',
  ),
  rewards: z.array(rewardSchema),
  products: z.array(productSchema),
});

const otherShift = added(
  z.object({ userName: z.string(), openedAt: time, tabletName: z.string().optional() }).nullable(),
  "For a void booked on another tablet's shift: who opened that shift, when, and on which tablet.",
);

const approvedByName = added(z.string().nullable(), 'The manager who approved it, if one did.');
const entry = added(
  openEnum(entryMethodSchema.options).nullable(),
  'How the card was entered, if the tablet said.',
);

export const transactionSchema = z.object({
  id,
  reference: z.string().describe('A short form of the id, for receipts.'),
  merchantId: id,
  storeId: id,
  shiftId: id,
  userId: id,
  userName: z.string(),
  approvedByName,
  deviceId: z.string(),
  type: openEnum(OPERATION_TYPES),
  cardLast4: z.string(),
  entry,
  amount: cents,
  amountDue: cents.nullable().describe('The whole bill, when a redeem named it.'),
  balanceDelta: added(cents, 'The signed change to the balance.'),
  pointsDelta: z.int(),
  balanceAfter: cents,
  pointsAfter: z.int(),
  batchId: id.nullable(),
  voidsTxnId: id.nullable(),
  voidsType: openEnum(CARD_OPERATIONS).nullable(),
  fromEarlierShift: z.boolean().describe('A void whose original is on a closed shift.'),
  voidsReference: added(z.string().nullable(), 'The reference of what a void undoes.'),
  otherShift,
  voidedBy: id.nullable(),
  voided: added(
    z
      .object({
        reference: z.string(),
        userName: z.string(),
        approvedByName,
        reason: z.string(),
        createdAt: time,
      })
      .nullable(),
    'The void that `voidedBy` names.',
  ),
  refundsTxnId: added(id.nullable(), 'The redeem that a refund gives back.'),
  refundsReference: added(z.string().nullable(), "That redeem's reference."),
  replacedByLast4: added(z.string(), "On the old card's side of a replacement: the new card."),
  replacesLast4: added(z.string(), "On the new card's side of a replacement: the old card."),
  reason: z.string().nullable(),
  rewardId: added(id.nullable(), 'The reward that was given, or given back.'),
  rewardName: z.string().nullable(),
  items: z.array(z.object({ productId: id, name: z.string(), qty: z.int() })),
  createdAt: time,
  clientRef: z.string(),
});

export const cardSchema = z.object({
  number: z.string(),
  merchantId: id,
  kind: cardKindSchema,
  state: cardStateSchema,
  balance: cents,
  points: z.int(),
  accountId: id.nullable(),
  activatedAt: time.nullable(),
  replacedByLast4: added(
    z.string().nullable(),
    'The card that replaced it. It is frozen for good.',
  ),
  phoneLast4: added(z.string().nullable(), 'The phone number that it is linked to.'),
});

export const guestAccountSchema = z.object({
  id,
  phoneLast4: z.string(),
  cards: z.array(cardSchema),
});

export const tallySchema = z.object({ count: z.int(), amount: cents });
// A result that was stored before a type existed has no tally for it.
const tallies = byCardOperation(() => tallySchema.default({ count: 0, amount: 0 }));

// Loose, so that a newer server's types keep their lines.
export const shiftTotalsSchema = z.looseObject({
  ...tallies,
  void: z.looseObject({ count: z.int(), ...tallies }),
  netSales: cents,
  netRedeems: cents,
  liabilityChange: cents,
});

export const personTotalsSchema = z.object({
  userName: z.string(),
  sales: tallySchema.describe('Sells and loads as booked, before voids.'),
  redemptions: tallySchema.describe('Redeems as booked, before voids.'),
  cashOuts: added(tallySchema, 'Likewise, if there were any.'),
  refunds: added(tallySchema, 'Likewise, if there were any.'),
  voids: z.int().describe('How many voids they booked.'),
  approvals: z.int().describe("How many of the shift's transactions and batches they approved."),
});

export const shiftSchema = z.object({
  id,
  storeId: id,
  userId: id,
  userName: z.string().describe('Who opened it.'),
  deviceId: z.string(),
  tabletId: added(id, 'As `/tablets` lists it.'),
  tabletName: added(z.string(), 'A closed shift keeps the name that it closed under.'),
  openedAt: time,
  closedAt: time.nullable(),
  closedByName: z.string().nullable(),
  approvedByName: added(z.string().nullable(), 'The manager who approved its close, if one did.'),
  state: z.enum(['open', 'closed']),
  posGiftSales: cents.nullable(),
  posGiftRedeems: cents.nullable(),
  variance: cents.nullable(),
  note: added(z.string().nullable(), 'What its closer said of the variance.'),
  totals: shiftTotalsSchema,
  byUser: added(z.array(personTotalsSchema), 'A line for each person, by name.'),
});

/** One card's fate in a batch, a preview or a batch's void. */
export const cardResultSchema = z.object({
  cardLast4: z.string(),
  ok: z.boolean(),
  code: refusalCodeSchema.optional(),
  message: z.string().optional(),
});

export const batchPreviewSchema = z.object({
  cardCount: z.int(),
  total: cents,
  results: z.array(cardResultSchema),
});

export const batchSchema = batchPreviewSchema.extend({
  id,
  reference: z.string(),
  storeId: id,
  shiftId: id,
  userName: z.string(),
  approvedByName,
  entry,
  amountEach: cents,
  state: z.enum(['pending', 'done', 'partial']),
  voidedCount: z.int().describe('How many of the sold cards have been voided since.'),
  createdAt: time,
});

/** `cardCount` and `total` count the cards that were voided. */
export const batchVoidSchema = batchPreviewSchema.extend({
  results: z.array(
    cardResultSchema.extend({ position: added(z.int(), "The card's place in the batch, from 1.") }),
  ),
  batchId: id,
  reference: z.string().describe("The batch's reference."),
  fromEarlierShift: added(z.boolean(), 'The batch is on a closed shift.'),
  otherShift,
  storeId: id,
  userName: z.string(),
  approvedByName,
  reason: z.string(),
  createdAt: time,
});

export type TransactionType = z.infer<typeof transactionTypeSchema>;
export type ShownRefusal = z.infer<typeof refusalSchema>;
export type Merchant = z.infer<typeof merchantSchema>;
export type Store = z.infer<typeof storeSchema>;
export type StaffUser = z.infer<typeof staffUserSchema>;
export type Reward = z.infer<typeof rewardSchema>;
export type Product = z.infer<typeof productSchema>;
export type Program = z.infer<typeof programSchema>;
export type Transaction = z.infer<typeof transactionSchema>;
export type Card = z.infer<typeof cardSchema>;
export type GuestAccount = z.infer<typeof guestAccountSchema>;
export type Tally = z.infer<typeof tallySchema>;
export type ShiftTotals = z.infer<typeof shiftTotalsSchema>;
export type PersonTotals = z.infer<typeof personTotalsSchema>;
export type Shift = z.infer<typeof shiftSchema>;
export type CardResult = z.infer<typeof cardResultSchema>;
export type BatchPreview = z.infer<typeof batchPreviewSchema>;
export type Batch = z.infer<typeof batchSchema>;
export type BatchVoid = z.infer<typeof batchVoidSchema>;
