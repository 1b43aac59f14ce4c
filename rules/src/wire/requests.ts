import { z } from 'zod';
import { MAX_BATCH_CARDS } from '../cardRange';
import { MAX_POS_TOTAL } from '../money';
import { OPERATION_TYPES, OPERATIONS, type OperationRequest } from '../operations/table';
import { amountField, asShown, cardNumberField, clientRefField, idField } from './fields';
import { MAX_CODE_LENGTH, passwordField, reasonField, textField, wholeNumber } from './fields';
import { transactionTypeSchema } from './objects';

const shiftFigure = wholeNumber(-MAX_POS_TOTAL, MAX_POS_TOTAL, ' of cents');
const cursor = textField(200).optional();
const onShift = { clientRef: clientRefField, shiftId: idField };

export const signInRequest = z.object({
  merchantCode: textField(MAX_CODE_LENGTH),
  userCode: textField(MAX_CODE_LENGTH),
  password: passwordField,
  deviceId: textField(128),
});

export const openShiftRequest = z.object({ clientRef: clientRefField, storeId: idField });

export const closeShiftRequest = z.object({
  clientRef: clientRefField,
  posGiftSales: shiftFigure.nullish(),
  posGiftRedeems: shiftFigure.nullish(),
  netSales: asShown(shiftFigure),
  netRedeems: asShown(shiftFigure),
});

export type TransactionRequest = OperationRequest & { clientRef: string; shiftId: string };

const counterTypes = OPERATION_TYPES.filter((type) => OPERATIONS[type].postedBy !== 'operator');
const counterRequests = counterTypes.map((type): z.ZodObject =>
  z.object({ ...onShift, type: z.literal(type), ...OPERATIONS[type].fields }),
);

export const transactionRequest = z.discriminatedUnion(
  'type',
  counterRequests as [z.ZodObject],
  `must be one of ${counterTypes.join(', ')}`,
) as z.ZodType as z.ZodType<TransactionRequest>;

export const batchPreviewRequest = z.object({
  cardNumbers: z
    .array(cardNumberField, 'must be a list')
    .min(1, 'must hold at least one card')
    .refine(
      (numbers) => new Set(numbers).size <= MAX_BATCH_CARDS,
      `must hold at most ${MAX_BATCH_CARDS} cards`,
    )
    .describe(`At most ${MAX_BATCH_CARDS} cards. A repeated number counts once.`),
  amountEach: amountField,
});

export const batchRequest = batchPreviewRequest.extend(onShift);
export const batchVoidRequest = z.object({ ...onShift, reason: reasonField });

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
export type TransactionPageQuery = z.infer<typeof transactionPageQuery>;
export type BatchPreviewRequest = z.infer<typeof batchPreviewRequest>;
export type BatchRequest = z.infer<typeof batchRequest>;
export type BatchVoidRequest = z.infer<typeof batchVoidRequest>;
