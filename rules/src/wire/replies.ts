import { z } from 'zod';
import {
  cardSchema,
  guestAccountSchema,
  merchantSchema,
  refusalSchema,
  roleSchema,
  shiftSchema,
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
});

export const signInReply = identityReply.extend({ token: z.string() });
export const storesReply = z.object({ stores: z.array(storeSchema) });
export const currentShiftReply = z.object({ shift: shiftSchema.nullable() });

export const shiftPageReply = z.object({
  shifts: z.array(shiftSchema),
  nextCursor: z.string().nullable(),
});

export const cardReply = cardSchema.extend({
  recent: z.array(transactionSchema).describe('The latest transactions, newest first.'),
  recentVisits: z.array(transactionSchema).describe('The latest visits, newest first.'),
});

export const accountsReply = z.object({ accounts: z.array(guestAccountSchema) });

export const transactionReply = transactionSchema.extend({
  voidRefusal: refusalSchema
    .nullable()
    .describe('What a void by this user on this tablet would be told now; null if it would pass.'),
});

export const transactionPageReply = z.object({
  transactions: z.array(transactionSchema),
  nextCursor: z.string().nullable(),
});

export const settleReply = z.discriminatedUnion('outcome', [
  z.object({ outcome: z.literal('done'), status: z.int(), body: z.unknown() }),
  z.object({ outcome: z.literal('cancelled') }),
]);

export type IdentityReply = z.infer<typeof identityReply>;
export type SignInReply = z.infer<typeof signInReply>;
export type ShiftPageReply = z.infer<typeof shiftPageReply>;
export type CardReply = z.infer<typeof cardReply>;
export type TransactionReply = z.infer<typeof transactionReply>;
export type TransactionPageReply = z.infer<typeof transactionPageReply>;
export type SettleReply = z.infer<typeof settleReply>;
