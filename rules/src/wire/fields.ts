import { z } from 'zod';
import { MAX_EARLIER_DIGITS, MIN_EARLIER_DIGITS } from '../cardNumbering';
import { MAX_AMOUNT } from '../money';
import { PIN_LENGTH } from '../pin';

export const MAX_CODE_LENGTH = 64;
export const MIN_PASSWORD_LENGTH = 8;
export const MAX_PASSWORD_LENGTH = 128;
export const MAX_TABLET_NAME_LENGTH = 30;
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
    new RegExp(`^\\d{${MIN_EARLIER_DIGITS},${MAX_EARLIER_DIGITS}}$`),
    `must be ${MIN_EARLIER_DIGITS} to ${MAX_EARLIER_DIGITS} digits`,
  );
export const passwordField = z
  .string('must be text')
  .min(1, 'must not be blank')
  .max(MAX_PASSWORD_LENGTH, `must be at most ${MAX_PASSWORD_LENGTH} characters`);
export const newPasswordField = passwordField.min(
  MIN_PASSWORD_LENGTH,
  `must be at least ${MIN_PASSWORD_LENGTH} characters`,
);
export const pinField = z
  .string('must be text')
  .regex(new RegExp(`^\\d{${PIN_LENGTH}}$`), `must be ${PIN_LENGTH} digits`);
export const reasonField = textField(MAX_REASON_LENGTH);
const NOT_A_DATE = { error: 'must be a date written as YYYY-MM-DD', abort: true };
export const dateField = z.iso.date(NOT_A_DATE).regex(/^2/, NOT_A_DATE);
export const amountField = wholeNumber(0, MAX_AMOUNT, ' of cents');
export const visitItemsField = z
  .array(z.object({ productId: idField, qty: wholeNumber(1, MAX_ITEM_QUANTITY) }), 'must be a list')
  .max(MAX_VISIT_ITEMS, `must hold at most ${MAX_VISIT_ITEMS} products`);

/** A figure that was on the screen when the user confirmed. */
export function asShown(figure: z.ZodInt): z.ZodOptional<z.ZodNullable<z.ZodInt>> {
  return figure
    .nullish()
    .describe('As the user saw it. If it has changed, the answer is `figures_changed`.');
}

export const roleSchema = z.enum(['clerk', 'manager']);
export const cardKindSchema = z.enum(['gift', 'loyalty', 'both']);
export const cardStateSchema = z.enum(['inactive', 'active', 'frozen']);
export const entryMethodSchema = z.enum(
  ['camera', 'reader', 'typed', 'phone'],
  'must be camera, reader, typed or phone',
);

export type EntryMethod = z.infer<typeof entryMethodSchema>;
export type Role = z.infer<typeof roleSchema>;
export type CardKind = z.infer<typeof cardKindSchema>;
export type CardState = z.infer<typeof cardStateSchema>;
