import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, expect, test } from 'vitest';
import { readProgramSource, withProgramSource } from '../src/operator/provisioning/programFile';

const EXAMPLE = readFileSync(
  new URL('../../examples/juniper.json', import.meta.url),
  'utf8',
).replace('Juniper Grill', 'Café Juniper');
const folder = mkdtempSync(join(tmpdir(), 'giftcards-program-'));
afterAll(() => rmSync(folder, { recursive: true }));

const withGuests = (guests: unknown) => JSON.stringify({ ...JSON.parse(EXAMPLE), guests });

async function read(content: string | Buffer) {
  writeFileSync(join(folder, 'p.json'), content);
  return withProgramSource(await readProgramSource(join(folder, 'p.json')), (program) => program);
}

test.each([
  ['Windows line ends and a byte order mark', `\ufeff${EXAMPLE.replaceAll('\n', '\r\n')}`],
  ["PowerShell's UTF-16", Buffer.from(`\ufeff${EXAMPLE}`, 'utf16le')],
  [
    'comments and a trailing comma',
    `// Signed in March\n${EXAMPLE.replace('["603571"]', '["603571",]')}`,
  ],
  ['a card number in groups', EXAMPLE.replace('6035710000000018', '6035 7100 0000 0018')],
  ['a punctuated phone', EXAMPLE.replace('+12025550143', '(202) 555-0143')],
  [
    'stray spaces and a small currency',
    EXAMPLE.replace('"JUNIPER"', '" JUNIPER "').replace('USD', 'usd'),
  ],
])('a file with %s reads the same', async (_, content) => {
  expect(await read(content)).toEqual(await read(EXAMPLE));
});

test.each(['HUF', 'IDR', 'COP'])(
  '%s has two decimals in ISO 4217, however it is shown',
  async (currency) => {
    expect((await read(EXAMPLE.replace('USD', currency))).merchant.currency).toBe(currency);
  },
);

test.each([
  [
    '6035710000000018',
    '6035710000000019',
    'cardRanges[0].first has a wrong check digit: its last digit should be 8',
  ],
  ['"6035711000000000018"', '6035711000000000018', 'cardRanges[1].first must be digits in quotes'],
  ['6035710000000018', '6035728409221365', 'cardRanges[0] runs from 6035728409221365'],
  ['6035710000000018', '6035719999999999', 'cardRanges[0] runs from 6035719999999999 to 603572'],
  [
    '"first": "6035712000000014"',
    '"first": "6035710000020008"',
    'cardRanges[2] overlaps cardRanges[0]',
  ],
  [
    '"count": 2000',
    '"count": 5000001',
    'cardRanges[0].count must be a whole number from 1 to 5000000',
  ],
  ['"loyalty"', '"points"', 'cardRanges[2].kind must be one of gift, loyalty, both'],
  ['America/Chicago', 'America/Chicgo', 'stores[0].timezone is not a known time zone'],
  ['America/Chicago', 'EST', 'stores[0].timezone is not a known time zone'],
  [
    '"timezone": "America/Chicago"',
    '"timeZone": "America/Chicago"',
    'stores[0].timezone is missing',
  ],
  ['"disabled"', '"disable"', 'staff[0].disable is not a known field'],
  ['"code": "harbor"', '"code": "Downtown"', 'stores[1].code is already in stores[0]'],
  ['"manager1"', '"Clerk 1"', 'staff[1].userCode is already in staff[0]'],
  [
    '"role": "clerk"',
    '"role": "clerk", "password": "1234"',
    'staff[0].password must be at least 8 characters',
  ],
  ['"USD"', '"JPY"', 'merchant.currency must be a currency with two decimals'],
  ['"USD"', '"KWD"', 'merchant.currency must be a currency with two decimals'],
  ['"USD"', '"UDS"', 'merchant.currency must be a currency with two decimals'],
  ['"minLoad": 500', '"minLoad": 50001', 'merchant.minLoad is above maxLoad'],
  ['"maxLoad": 50000', '"maxLoad": 100001', 'merchant.maxLoad is above maxBalance'],
  ['"minLoad": 500', '"minLoad": 5.5', 'merchant.minLoad must be a whole number of cents'],
  ['"minLoad": 500', '"minLoad": 500, "minLoad": 5', 'merchant.minLoad is given twice'],
  [
    '"pointsPerDollar": 1',
    '"pointsPerDollar": 0.33333',
    'merchant.pointsPerDollar must be a number',
  ],
  ['+12025550143', '+442079460958', 'guests[0].phone must be ten North American digits'],
  ['"6035712000000022"', '"6035712000000014"', 'guests[0].cardNumbers[1] is already in guests[0]'],
  ['"minLoad": 500', '"minLoad": $5', 'this is not valid JSON'],
])('%s written as %s is refused on its line', async (right, wrong, message) => {
  const line = EXAMPLE.slice(0, EXAMPLE.indexOf(right)).split('\n').length;
  const refusal = await read(EXAMPLE.replace(right, wrong)).catch((error) => error.message);
  expect(refusal.replace(/:\d+: /g, ': ')).toContain(`p.json:${line}: ${message}`);
});

test.each([
  ['in an old Windows code page', Buffer.from(EXAMPLE, 'latin1'), 'p.json:4:17: this is not UTF-8'],
  ['that is empty', '', 'p.json:1:1: this is not valid JSON'],
  ['that holds a list', '[]', 'the file must be an object'],
  ['nested without end', '['.repeat(100_000), 'p.json:1:8: this is nested too deeply'],
  [
    'with its guests in an object',
    withGuests({ ...Array(50_000).fill([]) }),
    'guests has too many fields',
  ],
  [
    'with a million wrong guests',
    withGuests(Array(1e6).fill(0)),
    /guests\[19\] must be an object in \{ \}\n…and more/,
  ],
  ['with more values than a program has', withGuests(Array(2e6).fill(0)), 'too many values'],
  [
    'with too many cards for a guest',
    withGuests([{ phone: '2025550143', cardNumbers: Array(101).fill('') }]),
    'guests[0].cardNumbers must have at most 100 entries',
  ],
  ['of spaces', ' '.repeat(1e6), 'p.json:1:1: this is too long'],
  ['of escapes', JSON.stringify('\t'.repeat(1e6)), 'p.json:1:1: this is too long'],
  ['with two programs', EXAMPLE + EXAMPLE, 'end of file expected'],
])('a file %s is refused with the cause', async (_, content, message) => {
  await expect(read(content)).rejects.toThrow(message);
});
