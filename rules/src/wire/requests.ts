import { z } from 'zod';
import { MAX_BATCH_CARDS } from '../cardRange';
import { MAX_POS_TOTAL } from '../money';
import { COUNTER_TYPES, OPERATIONS, type OperationRequest } from '../operations/table';
import { amountField, asShown, cardNumberField, clientRefField, idField } from './fields';
import { MAX_CODE_LENGTH, passwordField, reasonField, textField, wholeNumber } from './fields';
import { entryMethodSchema, MAX_TABLET_NAME_LENGTH, newPasswordField, pinField } from './fields';
import type { EntryMethod } from './fields';
import { transactionTypeSchema } from './objects';

const shiftFigure = wholeNumber(-MAX_POS_TOTAL, MAX_POS_TOTAL, ' of cents');
const cursor = textField(200).optional();

const phoneField = textField(40);

const secret = { pin: pinField.optional(), password: passwordField.optional() };
const ONE_SECRET = { path: ['pin'], error: 'or password must be given, and not both' };

function hasOneSecret({ pin, password }: { pin?: string; password?: string }): boolean {
  return (pin === undefined) !== (password === undefined);
}

export const approvalSchema = z
  .object({ userCode: textField(MAX_CODE_LENGTH), ...secret }, 'must be an object')
  .refine(hasOneSecret, ONE_SECRET)
  .describe('A manager of the store, with their PIN or password. It serves this one write.');

const approval = approvalSchema.nullish();
const entry = entryMethodSchema.nullish().describe('How the card was entered.');
const onShift = { clientRef: clientRefField, shiftId: idField, approval };

export const signInRequest = z.object({
  merchantCode: textField(MAX_CODE_LENGTH),
  userCode: textField(MAX_CODE_LENGTH),
  password: passwordField,
  deviceId: textField(128),
});

export const unlockRequest = z.object(secret).refine(hasOneSecret, ONE_SECRET);
export const pinRequest = z.object({ password: passwordField, pin: pinField });
export const passwordRequest = z.object({ password: passwordField, newPassword: newPasswordField });
export const tabletNameRequest = z.object({ name: textField(MAX_TABLET_NAME_LENGTH) });

export const openShiftRequest = z.object({ clientRef: clientRefField, storeId: idField });

export const closeShiftRequest = z.object({
  clientRef: clientRefField,
  posGiftSales: shiftFigure.nullish(),
  posGiftRedeems: shiftFigure.nullish(),
  netSales: asShown(shiftFigure),
  netRedeems: asShown(shiftFigure),
  note: reasonField.nullish(),
  approval,
});

export type TransactionRequest = OperationRequest & {
  clientRef: string;
  shiftId: string;
  approval?: Approval | null;
  entry?: EntryMethod | null;
};

const counterRequests = COUNTER_TYPES.map((type): z.ZodObject => {
  const { fields } = OPERATIONS[type];
  const namesCard = 'cardNumber' in fields;
  return z.object({ ...onShift, type: z.literal(type), ...fields, ...(namesCard && { entry }) });
});

export const transactionRequest = z.discriminatedUnion(
  'type',
  counterRequests as [z.ZodObject],
  `must be one of ${COUNTER_TYPES.join(', ')}`,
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

const cardCount = wholeNumber(0, MAX_BATCH_CARDS)
  .nullish()
  .describe('As the user saw it. If more cards would now pass, the answer is `figures_changed`.');

export const batchRequest = batchPreviewRequest.extend({ ...onShift, entry, cardCount });
export const batchVoidRequest = z.object({ ...onShift, reason: reasonField, cardCount });

export const storeQuery = z.object({ storeId: idField });
export const shiftPageQuery = storeQuery.extend({ cursor });
export const pageQuery = z.object({ cursor });
export const accountsQuery = z.object({ phone: phoneField });
export const phoneLinkRequest = z.object({
  clientRef: clientRefField,
  phone: phoneField.nullable().describe('However punctuated. Null removes the link.'),
  entry,
  approval,
});
export const transactionPageQuery = z.object({
  shiftId: idField.optional(),
  reference: textField(40)
    .optional()
    .describe("In place of the rest: a receipt's reference, from any of the merchant's stores."),
  type: transactionTypeSchema.optional(),
  batches: z
    .literal('folded', 'must be folded')
    .optional()
    .describe("Gives a batch, or a batch's void, as one row."),
  cursor,
});

export type SignInRequest = z.infer<typeof signInRequest>;
export type UnlockRequest = z.infer<typeof unlockRequest>;
export type PinRequest = z.infer<typeof pinRequest>;
export type PasswordRequest = z.infer<typeof passwordRequest>;
export type Approval = z.infer<typeof approvalSchema>;
export type OpenShiftRequest = z.infer<typeof openShiftRequest>;
export type CloseShiftRequest = z.infer<typeof closeShiftRequest>;
export type TransactionPageQuery = z.infer<typeof transactionPageQuery>;
export type PhoneLinkRequest = z.infer<typeof phoneLinkRequest>;
export type BatchPreviewRequest = z.infer<typeof batchPreviewRequest>;
export type BatchRequest = z.infer<typeof batchRequest>;
export type BatchVoidRequest = z.infer<typeof batchVoidRequest>;
