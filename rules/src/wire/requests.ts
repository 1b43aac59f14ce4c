import { z } from 'zod';
import { MAX_CARD_DIGITS, MIN_CARD_DIGITS } from '../cardNumber';
import { MAX_BATCH_CARDS } from '../cardRange';
import { MAX_AMOUNT, MAX_POS_TOTAL } from '../money';
import { transactionTypeSchema } from './objects';

export const MAX_CODE_LENGTH = 64;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_REASON_LENGTH = 200;
const MAX_VISIT_ITEMS = 200;
export const MAX_ITEM_QUANTITY = 999;

// Schemas carry their own messages because the app ships without zod's message catalogue.
export function textField(maxLength: number): z.ZodString {
  return z
    .string('must be text')
    .max(maxLength, { error: `must be at most ${maxLength} characters`, abort: true })
    .refine((text) => !/[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters')
    .regex(/\S/, 'must not be blank');
}

export function wholeNumber(min: number, max: number, unit = ''): z.ZodInt {
  const error = `must be a whole number${unit} from ${min} to ${max}`;
  return z.int(error).min(min, error).max(max, error);
}

/** Merchant codes and user IDs forgive letter case and stray spaces. */
export function foldCode(code: string): string {
  return code.normalize('NFKC').replace(/\s/g, '').toLowerCase();
}

export const idField = textField(64);
export const clientRefField = z.guid('must be a UUID');
export const cardNumberField = z
  .string('must be text')
  .regex(
    new RegExp(`^\\d{${MIN_CARD_DIGITS},${MAX_CARD_DIGITS}}$`),
    `must be ${MIN_CARD_DIGITS} to ${MAX_CARD_DIGITS} digits`,
  );
export const passwordField = z
  .string('must be text')
  .min(1, 'must not be blank')
  .max(MAX_PASSWORD_LENGTH, `must be at most ${MAX_PASSWORD_LENGTH} characters`);
const reasonField = textField(MAX_REASON_LENGTH);

const amount = wholeNumber(0, MAX_AMOUNT, ' of cents');
const shiftFigure = wholeNumber(-MAX_POS_TOTAL, MAX_POS_TOTAL, ' of cents').nullish();
const AS_SHOWN = 'As the user saw it. If it has changed, the answer is `figures_changed`.';
const cursor = textField(200).optional();
const booking = { clientRef: clientRefField, shiftId: idField };
const onCard = { ...booking, cardNumber: cardNumberField };

export const signInRequest = z.object({
  merchantCode: textField(MAX_CODE_LENGTH),
  userCode: textField(MAX_CODE_LENGTH),
  password: passwordField,
  deviceId: textField(128),
});

export const openShiftRequest = z.object({ clientRef: clientRefField, storeId: idField });

export const closeShiftRequest = z.object({
  clientRef: clientRefField,
  posGiftSales: shiftFigure,
  posGiftRedeems: shiftFigure,
  netSales: shiftFigure.describe(AS_SHOWN),
  netRedeems: shiftFigure.describe(AS_SHOWN),
});

const visitItem = z.object({ productId: idField, qty: wholeNumber(1, MAX_ITEM_QUANTITY) });

export const transactionRequest = z.discriminatedUnion(
  'type',
  [
    z.object({ ...onCard, type: z.literal('sell'), amount }),
    z.object({ ...onCard, type: z.literal('load'), amount }),
    z.object({ ...onCard, type: z.literal('redeem'), amount, amountDue: amount.nullish() }),
    z.object({
      ...onCard,
      type: z.literal('visit'),
      amount,
      items: z
        .array(visitItem, 'must be a list')
        .max(MAX_VISIT_ITEMS, `must hold at most ${MAX_VISIT_ITEMS} products`)
        .optional(),
    }),
    z.object({
      ...onCard,
      type: z.literal('rewardRedeem'),
      rewardId: idField,
      pointCost: wholeNumber(0, Number.MAX_SAFE_INTEGER).nullish().describe(AS_SHOWN),
    }),
    z.object({ ...booking, type: z.literal('void'), voidsTxnId: idField, reason: reasonField }),
  ],
  `must be one of ${transactionTypeSchema.options.join(', ')}`,
);

export const batchPreviewRequest = z.object({
  cardNumbers: z
    .array(cardNumberField, 'must be a list')
    .min(1, 'must hold at least one card')
    .refine(
      (numbers) => new Set(numbers).size <= MAX_BATCH_CARDS,
      `must hold at most ${MAX_BATCH_CARDS} cards`,
    )
    .describe(`At most ${MAX_BATCH_CARDS} cards. A repeated number counts once.`),
  amountEach: amount,
});

export const batchRequest = batchPreviewRequest.extend(booking);
export const batchVoidRequest = z.object({ ...booking, reason: reasonField });

export const shiftPageQuery = z.object({ storeId: idField, cursor });
export const accountsQuery = z.object({ phone: textField(40) });
export const transactionPageQuery = z.object({
  shiftId: idField,
  type: transactionTypeSchema.optional(),
  batches: z
    .literal('folded', 'must be folded')
    .optional()
    .describe("Gives a batch, or a batch's void, as one row."),
  cursor,
});

export type SignInRequest = z.infer<typeof signInRequest>;
export type OpenShiftRequest = z.infer<typeof openShiftRequest>;
export type CloseShiftRequest = z.infer<typeof closeShiftRequest>;
export type TransactionRequest = z.infer<typeof transactionRequest>;
export type TransactionPageQuery = z.infer<typeof transactionPageQuery>;
export type BatchPreviewRequest = z.infer<typeof batchPreviewRequest>;
export type BatchRequest = z.infer<typeof batchRequest>;
export type BatchVoidRequest = z.infer<typeof batchVoidRequest>;
