import { randomInt } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { stepCardNumber } from '@giftcards/rules';
import type { ProgramDraft } from '../../src/operator/provisioning/programFileSchema';

/** Every user of every test program has this password. */
export const PASSWORD = 'till-test-password';
/** One that a user may choose. No test user has a PIN at first. */
export const PIN = '482913';

export type TestProgram = Required<ProgramDraft>;

/** Merchant JUNIPER: `clerk1` at Downtown, and `manager1` at Downtown and Harbor. */
export function sampleProgram(): TestProgram {
  const text = readFileSync(new URL('sampleProgram.json', import.meta.url), 'utf8');
  const program: TestProgram = JSON.parse(text);
  return { ...program, staff: program.staff.map((user) => ({ ...user, password: PASSWORD })) };
}

let nextPrefix = randomInt(700_000, 900_000);

/**
 * The sample program under its own code and card prefix, with two more users: `clerk2` at Downtown
 * and `manager2` at Harbor. Change `program` and apply it again to change the merchant.
 */
export function uniqueMerchant(terms: Partial<TestProgram['merchant']> = {}) {
  const sample = sampleProgram();
  const prefix = String(nextPrefix++);
  const own = (number: string) => stepCardNumber(prefix + number.slice(prefix.length), 0);
  const code = terms.code ?? `M${prefix}`;
  const user = (
    userCode: string,
    displayName: string,
    role: 'clerk' | 'manager',
    store: string,
  ) => ({ userCode, displayName, role, stores: [store], disabled: false, password: PASSWORD });

  const program: TestProgram = {
    ...sample,
    merchant: { ...sample.merchant, code, cardPrefixes: [prefix], ...terms },
    staff: [
      ...sample.staff,
      user('clerk2', 'Second Clerk', 'clerk', 'downtown'),
      user('manager2', 'Harbor Manager', 'manager', 'harbor'),
    ],
    cardRanges: sample.cardRanges.map((range) => ({
      ...range,
      first: own(range.first),
      count: Math.min(range.count, 1000),
    })),
    guests: sample.guests.map((guest) => ({ ...guest, cardNumbers: guest.cardNumbers.map(own) })),
  };

  return {
    code,
    prefix,
    program,
    password: PASSWORD,
    /** Its account holds loyalty cards 0 and 1. */
    phone: sample.guests[0]!.phone,
    /** Counting from 0: 1,000 `both` cards, 500 `gift` cards of 19 digits, 100 `loyalty` cards. */
    card: (index: number, kind: 'both' | 'gift' | 'loyalty' = 'both') =>
      stepCardNumber(program.cardRanges.find((range) => range.kind === kind)!.first, index),
    login: (userCode: string) => ({ merchantCode: code, userCode, password: PASSWORD }),
  };
}

export type TestMerchant = ReturnType<typeof uniqueMerchant>;
