import { z } from 'zod';
import { roleSchema } from './fields';
import {
  added,
  batchSchema,
  cardSchema,
  guestAccountSchema,
  merchantSchema,
  personTotalsSchema,
  refusalSchema,
  shiftSchema,
  shiftTotalsSchema,
  staffUserSchema,
  storeSchema,
  transactionSchema,
} from './objects';

/** Who is signed in. `stores` includes inactive ones, where a manager can still close shifts. */
export const identityReply = z.object({
  expiresAt: z.iso.datetime(),
  role: roleSchema,
  user: staffUserSchema,
  merchant: merchantSchema,
  stores: z.array(storeSchema),
  hasPin: added(z.boolean(), 'False also while the PIN is turned off.'),
  tablet: added(z.object({ id: z.string(), name: z.string() }), "The session's tablet."),
});

export const signInReply = identityReply.extend({ token: z.string() });
export const storesReply = z.object({ stores: z.array(storeSchema) });
export const currentShiftReply = z.object({ shift: shiftSchema.nullable() });

export const emptyReply = z.object({});

const approverSchema = z.object({
  userCode: z.string(),
  displayName: z.string(),
  hasPin: z.boolean(),
});
export const approversReply = z.object({ approvers: z.array(approverSchema) });

export const tabletSchema = z.object({
  id: z.string(),
  name: z.string(),
  lastSeenAt: z.iso.datetime().describe('To within a minute.'),
  signedIn: z.array(z.object({ userName: z.string(), locked: z.boolean() })),
});
export const tabletsReply = z.object({ tablets: z.array(tabletSchema) });

export const storeDayReply = z.object({
  storeId: z.string(),
  date: z.iso.date(),
  totals: shiftTotalsSchema,
  byUser: z.array(personTotalsSchema),
  shifts: z.array(shiftSchema).describe('Each that was open on the day, whole, oldest first.'),
});

export const shiftPageReply = z.object({
  shifts: z.array(shiftSchema),
  nextCursor: z.string().nullable(),
});

const activitySchema = transactionSchema.extend({
  storeName: added(z.string(), "The store's name now."),
  storeTimezone: added(z.string(), "The store's time zone."),
});

export const cardReply = cardSchema.extend({
  recent: z.array(activitySchema).describe('The latest transactions, newest first.'),
  recentVisits: z.array(activitySchema).describe('The latest visits, newest first.'),
  recentLoyalty: added(
    z.array(activitySchema),
    'The latest visits, rewards and voids of them, newest first.',
  ),
});

export const activityPageReply = z.object({
  transactions: z.array(activitySchema),
  nextCursor: z.string().nullable(),
});

export const accountsReply = z.object({ accounts: z.array(guestAccountSchema) });

export const transactionReply = transactionSchema.extend({
  voidRefusal: refusalSchema
    .nullable()
    .describe(
      "What a void on this tablet would be told now, with a manager's rights; null if it would pass. A clerk needs an approval for another shift's transaction.",
    ),
  refundable: added(z.int(), 'For a redeem that stands: how much of it is not yet refunded.'),
  refundRefusal: added(
    refusalSchema.nullable(),
    'For a redeem that stands: why none of it could be refunded now, or null.',
  ),
  refundCardLast4: added(z.string(), 'For a redeem that stands: the card that a refund goes to.'),
});

// A row that was found by its reference has the fields of the two above.
const historyRowSchema = activitySchema.extend({
  ...transactionReply.pick({ voidRefusal: true }).partial().shape,
  ...transactionReply.pick({ refundable: true, refundRefusal: true, refundCardLast4: true }).shape,
  wholeBatch: z
    .object({ id: z.string(), cardCount: z.int(), total: z.int(), voidedCount: z.int() })
    .optional()
    .describe(
      'With `batches=folded`: the row is the first card of this batch, or of a void of it, and stands for `cardCount` cards, of which `voidedCount` have been voided since.',
    ),
});

export const transactionPageReply = z.object({
  transactions: z.array(historyRowSchema),
  nextCursor: z.string().nullable(),
});

export const batchReply = batchSchema.extend({
  sales: added(
    z.array(z.object({ id: z.string(), position: z.int(), voided: z.boolean() })),
    "Each sold card's transaction, with its place in `results`, from 1.",
  ),
  voidable: added(
    z.object({ cardCount: z.int(), total: z.int() }),
    'What a void would take back now. Only the cards are judged, not the user, shift or window.',
  ),
});

export const settleReply = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('done'), status: z.int(), body: z.unknown() }),
  z.object({ outcome: z.literal('cancelled') }),
]);

export type IdentityReply = z.infer<typeof identityReply>;
export type SignInReply = z.infer<typeof signInReply>;
export type Approver = z.infer<typeof approverSchema>;
export type ApproversReply = z.infer<typeof approversReply>;
export type Tablet = z.infer<typeof tabletSchema>;
export type TabletsReply = z.infer<typeof tabletsReply>;
export type StoreDayReply = z.infer<typeof storeDayReply>;
export type ShiftPageReply = z.infer<typeof shiftPageReply>;
export type Activity = z.infer<typeof activitySchema>;
export type ActivityPageReply = z.infer<typeof activityPageReply>;
export type HistoryRow = z.infer<typeof historyRowSchema>;
export type BatchReply = z.infer<typeof batchReply>;
export type CardReply = z.infer<typeof cardReply>;
export type TransactionReply = z.infer<typeof transactionReply>;
export type TransactionPageReply = z.infer<typeof transactionPageReply>;
export type SettleReply = z.infer<typeof settleReply>;
