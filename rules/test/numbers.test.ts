import { expect, test } from 'vitest';
import {
  expandCardRange,
  foldCode,
  groupCardDigits,
  maskCard,
  maskPhone,
  passesLuhn,
  readPhone,
  scrubNumbers,
  scrubProse,
  stepCardNumber,
} from '../src';

const FIRST = '6035710000000018';

test('a range steps the number and recomputes its check digit', () => {
  expect(expandCardRange(FIRST, '6035710000000034')).toEqual({
    numbers: [FIRST, '6035710000000026', '6035710000000034'],
  });
  const long = stepCardNumber('6035711000000000018', 499);
  expect(long).toMatch(/^603571100000000500\d$/);
  expect(passesLuhn(long)).toBe(true);
});

test('a range can be one card', () => {
  expect(expandCardRange(FIRST, FIRST)).toEqual({ numbers: [FIRST] });
});

test('a number is shown in fours, or by its last four', () => {
  expect(groupCardDigits(FIRST)).toBe('6035 7100 0000 0018');
  expect([maskCard('0018'), maskPhone('0143')]).toEqual(['•••• 0018', '(•••) •••-0143']);
});

test('a range is refused when reversed, mixed or over 500', () => {
  expect(expandCardRange(FIRST, stepCardNumber(FIRST, 499))).toHaveProperty('numbers.length', 500);
  expect(expandCardRange(FIRST, stepCardNumber(FIRST, 500))).toEqual({ problem: 'too_many' });
  expect(expandCardRange(stepCardNumber(FIRST, 1), FIRST)).toEqual({ problem: 'reversed' });
  expect(expandCardRange(FIRST, '6035711000000000018')).toEqual({ problem: 'mixed_length' });
});

test.each([
  '2025550143',
  '(202) 555-0143',
  '1-202-555-0143',
  '+1 202.555.0143',
  '202\u2013555\u20130143',
  '２０２５５５０１４３',
])('"%s" is one phone number', (text) => {
  expect(readPhone(text)).toBe('+12025550143');
});

test.each(['555-0143', '+44 20 7946 0958', '+2025550143', '22025550143', '202555O143', ''])(
  '"%s" is no phone number',
  (text) => {
    expect(readPhone(text)).toBeNull();
  },
);

test.each([
  [`GET /cards/${FIRST} failed`, 'GET /cards/••••0018 failed'],
  ['6035 7100 0000 0018', '••••0018'],
  ['phone=%2B1%20202%20555%200143', /^phone=.{0,3}••••0143$/],
  ['call (202) 555-0143', 'call (••••0143'],
  ['ticket 48213, $25.00', 'ticket 48213, $25.00'],
])('scrubbing "%s"', (text, scrubbed) => {
  expect(scrubNumbers(text)).toMatch(scrubbed);
});

test('codes forgive case and spaces', () => {
  expect(foldCode(' Clerk\u00a01 ')).toBe('clerk1');
});

test.each([
  '202/555/0143',
  '202–555–0143',
  '202.555.0143',
  '２０２５５５0143',
  '6035/7100/0000/0143',
  '6035,7100,0000,0143',
  '6035_7100_0000_0143',
  '6,035,710,000,000,143',
  '6035 7100 0000; 0143',
  '6035 --- 7100 --- 0000 --- 0143',
  '6035x7100x0000x0143',
  '٦٠٣٥*٧١٠٠*٠٠٠٠*0143',
  '7700 0001 43',
  '0080 0000 0000 0000 0000 0143',
  '202,555,0143',
  '202_555_0143',
])('a reason does not keep "%s"', (number) => {
  expect(scrubProse(`Call ${number} today`)).toBe('Call ••••0143 today');
});

test.each([
  'Duplicate of 2027-01-06 10:30 sale',
  'Keyed 250.00 (25.00) 2 times',
  'On 1/6/2027 1030 hours',
  'Tickets 48213, 48214 of table 12',
  'Keyed 1,250.00, not 1,205.00',
])('the reason "%s" is kept as written', (reason) => {
  expect(scrubProse(reason)).toBe(reason);
});
