import {
  cardKindSchema,
  cardNumberField,
  checkDigitFor,
  groupThousands,
  MAX_AMOUNT,
  MAX_CARD_DIGITS,
  MAX_CODE_LENGTH,
  MAX_EARLIER_DIGITS,
  MAX_POINT_RATE,
  MAX_POS_TOTAL,
  merchantSchema,
  MIN_CARD_DIGITS,
  MIN_EARLIER_DIGITS,
  MOST_CARDS_A_PHONE,
  newPasswordField,
  overlapsBankCards,
  passesLuhn,
  POINT_RATE_DECIMALS,
  readPhone,
  roleSchema,
  textField,
  wholeNumber,
} from '@giftcards/rules';
import { z } from 'zod';
import { MAX_PROBLEMS_SHOWN } from '../operatorError';

export const MAX_RANGE_CARDS = 5_000_000;
const MAX_ENTRIES = 10_000;
const MAX_PRODUCTS = 100_000;
export const MAX_GUEST_CARDS = MOST_CARDS_A_PHONE.manager;
const MAX_RANGES = 1000;
const MAX_NAME_LENGTH = 100;
const MAX_RECEIPT_TEXT = 300;
const MAX_POINT_COST = 1_000_000_000;
const MINUTES_IN_A_YEAR = 525_600;
const MAX_IDLE_MINUTES = 720;
const MAX_LOOKUP_LIMIT = 1_000_000_000;

// ISO 4217's exceptions. `Intl` knows only how amounts are displayed: it gives HUF no decimals.
const WITHOUT_TWO_DECIMALS =
  /^(BHD|BIF|CLF|CLP|DJF|GNF|IQD|ISK|JOD|JPY|KMF|KRW|KWD|LYD|OMR|PYG|RWF|TND|UGX|UY[IW]|VND|VUV|X[AOP]F)$/;

function isTwoDecimalCurrency(currency: string): boolean {
  return (
    Intl.supportedValuesOf('currency').includes(currency) && !WITHOUT_TWO_DECIMALS.test(currency)
  );
}

/** A formatter is slow to make and large, and stores share a few zones. */
const knownZones = new Set(['utc']);

/** Abbreviations such as "EST" are left out: they ignore summer time, or name several zones. */
function isTimeZone(timeZone: string): boolean {
  if (knownZones.has(timeZone.toLowerCase())) return true;
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    if (timeZone.includes('/')) knownZones.add(timeZone.toLowerCase());
    return timeZone.includes('/');
  } catch {
    return false;
  }
}

function oneOf<Options extends z.core.util.EnumLike>(
  choices: z.ZodEnum<Options>,
): z.ZodEnum<Options> {
  return z.enum(choices.enum, `must be one of ${choices.options.join(', ')}`);
}

function entry<Shape extends z.ZodRawShape>(shape: Shape): z.ZodObject<Shape, z.core.$strict> {
  return z.strictObject(shape, {
    error: (issue) =>
      issue.code === 'unrecognized_keys'
        ? `is not a known field; the fields here are ${Object.keys(shape).join(', ')}`
        : 'must be an object in { }',
  });
}

/** Options leave zod's garbage in long-lived memory, so only an entry that is wrong gets them. */
export function parseEntry<Item extends z.ZodType>(
  item: Item,
  value: unknown,
): z.ZodSafeParseResult<z.output<Item>> {
  const result = item.safeParse(value);
  return result.success ? result : item.safeParse(value, { reportInput: true });
}

/** Unlike `z.array`, it stops at a screenful of problems: a million would not fit in memory. */
function listOf<Item extends z.ZodType>(
  item: Item,
  most = Infinity,
): z.ZodType<z.output<Item>[], z.input<Item>[]> {
  const tooLong = `must have at most ${groupThousands(String(most))} entries in one file`;
  return z
    .custom<z.input<Item>[]>(Array.isArray, { error: 'must be a list in [ ]', abort: true })
    .refine((list) => list.length <= most, { error: tooLong, abort: true })
    .transform((list, { issues }) =>
      list.map((value, at) => {
        if (issues.length > MAX_PROBLEMS_SHOWN) return z.NEVER;
        const { data, error } = parseEntry(item, value);
        for (const issue of error?.issues ?? []) {
          issues.push({ ...issue, path: [at, ...issue.path] } as z.core.$ZodRawIssue);
        }
        return data as z.output<Item>;
      }),
    );
}

const code = textField(MAX_CODE_LENGTH).trim();
const name = textField(MAX_NAME_LENGTH).overwrite((text) =>
  text.normalize().replace(/\s+/g, ' ').trim(),
);
/** Lines for a receipt. Null removes them. */
const receiptText = z
  .string('must be text')
  .overwrite((text) => text.normalize().replace(/\r\n/g, '\n').trim())
  .min(1, 'must not be blank; null removes it')
  .max(MAX_RECEIPT_TEXT, `must be at most ${MAX_RECEIPT_TEXT} characters`)
  .refine((text) => !/(?!\n)[\p{Cc}\p{Cs}]/u.test(text), 'must not contain control characters')
  .nullish();
const cents = wholeNumber(1, MAX_AMOUNT, ' of cents');
/** Left out, a switch keeps its stored value, so that no omission enables anyone. */
const flag = z.boolean('must be true or false').optional();
const digits = z.string('must be digits in quotes').overwrite((text) => text.replace(/[\s-]/g, ''));

/** Of any card, so perhaps in an earlier format. */
export const cardNumberText = digits.pipe(cardNumberField);

const firstOfRange = digits
  .regex(new RegExp(`^\\d{${MIN_CARD_DIGITS},${MAX_CARD_DIGITS}}$`), {
    error: `must be ${MIN_CARD_DIGITS} to ${MAX_CARD_DIGITS} digits`,
    abort: true,
  })
  .refine(passesLuhn, {
    error: ({ input }) =>
      `has a wrong check digit: its last digit should be ${checkDigitFor(String(input).slice(0, -1))}`,
  });

const earlierFormat = entry({
  prefix: digits.regex(/^\d{1,15}$/, { error: 'must be 1 to 15 digits', abort: true }),
  digits: wholeNumber(MIN_EARLIER_DIGITS, MAX_EARLIER_DIGITS),
})
  .refine((format) => format.prefix.length < format.digits, 'has a prefix as long as its numbers')
  .refine(
    (format) => !overlapsBankCards(format),
    "would take in guests' bank cards; give at least 6 digits of prefix",
  );

const timezone = code.refine(isTimeZone, 'is not a known time zone, such as America/Chicago');

const rateRule = `must be a number from 0 to ${MAX_POINT_RATE}, with at most ${POINT_RATE_DECIMALS} decimals`;

const merchant = entry({
  code,
  name,
  status: oneOf(merchantSchema.shape.status).optional(),
  currency: code
    .toUpperCase()
    .refine(isTwoDecimalCurrency, 'must be a currency with two decimals, such as USD'),
  minLoad: cents,
  maxLoad: cents,
  maxBalance: cents,
  voidWindowMinutes: wholeNumber(0, MINUTES_IN_A_YEAR, ' of minutes'),
  pointsPerDollar: z
    .number(rateRule)
    .refine(
      (rate) =>
        rate >= 0 && rate <= MAX_POINT_RATE && Number(rate.toFixed(POINT_RATE_DECIMALS)) === rate,
      rateRule,
    ),
  cardPrefixes: listOf(digits.regex(/^\d{4,15}$/, 'must be 4 to 15 digits'), MAX_RANGES).refine(
    (prefixes) => prefixes.length > 0,
    'must hold at least one prefix',
  ),
  earlierFormats: listOf(earlierFormat, MAX_RANGES).optional(),
  timezone: timezone.optional(),
  idleLockMinutes: wholeNumber(0, MAX_IDLE_MINUTES, ' of minutes').optional(),
  lookupLimit: wholeNumber(1, MAX_LOOKUP_LIMIT).optional(),
  clerkDailyLimit: wholeNumber(0, MAX_POS_TOTAL, ' of cents').nullish(),
  approvalWithoutCardAbove: wholeNumber(0, MAX_AMOUNT, ' of cents').nullish(),
  receiptFooter: receiptText,
});

const cashOutLimit = wholeNumber(0, MAX_AMOUNT, ' of cents').optional();
const store = entry({ code, name, timezone, active: flag, address: receiptText, cashOutLimit });

const phone = z
  .string('must be a phone number in quotes')
  .transform(readPhone)
  .pipe(z.string('must be ten North American digits'));

/** Checked apart from the rest, a batch at a time: guests are what makes a file large. */
export const guestSchema = entry({ phone, cardNumbers: listOf(cardNumberText, MAX_GUEST_CARDS) });

export const programFileSchema = entry({
  merchant,
  stores: listOf(store, MAX_ENTRIES).default([]),
  staff: listOf(
    entry({
      userCode: code,
      displayName: name,
      role: oneOf(roleSchema),
      stores: listOf(code),
      disabled: flag,
      password: newPasswordField.optional(),
    }),
    MAX_ENTRIES,
  ).default([]),
  cardRanges: listOf(
    entry({
      first: firstOfRange,
      count: wholeNumber(1, MAX_RANGE_CARDS),
      kind: oneOf(cardKindSchema),
    }),
    MAX_RANGES,
  ).default([]),
  rewards: listOf(
    entry({ code, name, pointCost: wholeNumber(1, MAX_POINT_COST), active: flag }),
    MAX_ENTRIES,
  ).default([]),
  products: listOf(entry({ sku: code, name, active: flag }), MAX_PRODUCTS).default([]),
  guests: listOf(z.custom<z.input<typeof guestSchema>>()).default([]),
});

/** A program file as an operator writes it. */
export type ProgramDraft = z.input<typeof programFileSchema>;
export type ProgramFile = z.output<typeof programFileSchema>;
