import { mkdtempSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { stepCardNumber } from '@giftcards/rules';
import { afterAll, expect, test } from 'vitest';
import { readBalanceFile, type ReadingOptions } from '../src/operator/import/balanceFile';
import { unpack } from '../src/operator/import/openings';

const folder = mkdtempSync(join(tmpdir(), 'giftcards-balances-'));
afterAll(() => rmSync(folder, { recursive: true }));

const TERMS = {
  merchantId: '',
  merchantCode: 'JUNIPER',
  currency: 'USD',
  maxBalance: 100_000,
  cardPrefixes: ['603571'],
  earlierFormats: [
    { prefix: '0077', digits: 11 },
    { prefix: '7788', digits: 21 },
  ],
};
const [A, B] = ['6035717700000008', '6035717700009116'];

/** Each card as "last4 cents points state phone", or the refusal. */
async function read(content: string | Buffer, options: Partial<ReadingOptions> = {}) {
  const fileName = join(folder, 'cards.csv');
  writeFileSync(fileName, content);
  try {
    const all = { columns: {}, states: [], ...options };
    const { bad, batches } = await readBalanceFile(fileName, TERMS, all, () => {});
    bad.refuseIfAny();
    return batches
      .flatMap(unpack)
      .map((card) => [card.number.slice(-4), card.balance, card.points, card.state, card.phone])
      .map((fields) => fields.join(' ').replace(/( 0 active)? $/, ''))
      .join(', ');
  } catch (error) {
    return (error as Error).message;
  }
}

test.each([
  ['plain', '0008 2500, 9116 845 120 active +13125550166, 8224 0 0 inactive, 7332 4000 0 frozen'],
  ['many-columns', '6440 1250, 5557 10000'],
  ['cents', '4666 1250, 3774 99'],
  ['spreadsheet', '2882 1990, 1990 500'],
  ['refuse-rounded', expect.stringMatching(/^Line 2: a spreadsheet has rounded .* as text/)],
  ['refuse-masked', expect.stringMatching(/^Line 2, card •••• 4821: the number is masked/)],
])('the sample %s.csv', async (name, expected) => {
  const sample = readFileSync(new URL(`fixtures/imports/${name}.csv`, import.meta.url));
  expect(await read(sample)).toEqual(expected);
});

test.each([
  ['25', 2500],
  ['.5', 50],
  ['12,5', 1250],
  ['$ 1,234.50', 123_450],
  ['1.234,50 USD', 123_450],
  ['1\u202f234,50', 123_450],
  ['US$12.5000', 1250],
  ['$ -', 0],
  ['-0.00', 0],
  ['-5.00', 'is negative'],
  ['($5.00)', 'is negative'],
  ['5.00-', 'is negative'],
  ['0.125', 'has a third decimal'],
  ['7.000', 'has a third decimal or marks thousands'],
  ['1,234', 'has a third decimal or marks thousands'],
  ['1,23,4.50', 'is not a number'],
  ['1e3', 'is not a number'],
  ['€5.00', 'is not in USD'],
  ['CA$5.00', 'is not in USD'],
  ['5.00 CR', 'is not in USD'],
  ['100000.00', 'is above $99,999.99'],
  ['', 'the balance is blank'],
])('a balance of "%s"', async (text, expected) => {
  const outcome = await read(`number,balance\n${A},"${text}"`);
  if (typeof expected === 'number') expect(outcome).toBe(`0008 ${expected}`);
  else expect(outcome).toContain(expected);
});

const TWO = '0008 2500, 9116 845';

test.each<[string, string | Buffer, Partial<ReadingOptions>?]>([
  ['other headings', `Amount\tGAN\n25\t${A}\n8.45\t'${B}`],
  ['a balance beside an amount', `Code|Amount|Balance\n${A}|50|25\n${B}|50|8.45`],
  ['no header', `${A},25.00\r${B},8.45\r`],
  [
    'no header, by position',
    `x,${A},2500\ny,${B},845`,
    { columns: { number: '2', balance: '3' }, cents: true },
  ],
  [
    'an unknown header',
    `Karte;Rest\n${A};25\n${B};8,45`,
    { columns: { number: '1', balance: 'rest' } },
  ],
  ['a US state', `number,balance,State\n${A},25,IL\n${B},8.45,IN`, { columns: { state: 'none' } }],
  [
    'words of its own',
    `number,balance,Active\n${A},25,Y\n${B},8.45,y`,
    { states: [['Y', 'active']] },
  ],
  ['UTF-16', Buffer.from(`\ufeffnumber\tbalance\r\n${A}\t25\r\n${B}\t8.45\r\n`, 'utf16le')],
  [
    'pages',
    `Title\n\nnumber,balance\n${A},25\n,\nPage 2 of 2,\nnumber,balance\n${B},8.45\nTotal,33.45`,
  ],
  [
    'a sum of every column',
    `id,number,balance\n1,${A},25\n2,${B},8.45\nGrand total,12071435400009124,33.45`,
  ],
  [
    'a rival, once the column is named',
    `number,Amount,Balance Left\n${A},50,25\n${B},50,8.45`,
    { columns: { balance: 'Balance Left' } },
  ],
  ['a repeated row', `number,balance\n${A},25\n${B},8.45\n${A},25.00`],
])('a file with %s', async (_, content, options) => {
  expect(await read(content, options)).toBe(TWO);
});

const many = (count: number, row: (card: string) => string) =>
  Array.from({ length: count }, (_, at) => row(stepCardNumber(A, at))).join('\n');

test.each([
  [`number,balance\n${A},25\n${A},26`, 'Line 3, card •••• 0008: line 2 has this card too'],
  [`number,balance,note\n${A},1,"a\r\nb"\n,5,`, 'Line 4: there is a balance but no card number'],
  [`number,balance\n6035717700009110,5`, 'rounded the number, turning its end to 0'],
  [`number,balance\n${A}.0,5`, 'is written as an amount'],
  [`number,balance\n6035717700009111,5`, 'the check digit is wrong'],
  [`number,balance\n778812345678901000000,5`, 'every long number ends in zeros'],
  [`number,balance\n771234567,5`, "dropped the number's leading zeros"],
  [`number,balance\n4111111111111111,5`, 'card •••• 1111: the number, of 16 digits, fits none'],
  [`number,balance,note\n${A},5,\n${B},1,234.50,`, 'Line 3, card •••• 9116: it has 4 cells, not 3'],
  [`number,balance,state\n${A},5,active\n${B},8`, 'it ends before its state'],
  [`number,balance,note\n${A},5,"big\n${B},5,box"`, 'runs on over the next cards'],
  [`number,balance\n${A},5\n${B},"5`, 'line 3: a quotation mark is never closed'],
  [`number,balance,currency\n${A},5,CAD`, 'the currency "CAD" is not USD'],
  [`number,Balance (EUR)\n${A},5`, 'The column "Balance (EUR)" is not in USD'],
  [`number,balance_cents\n${A},12.00`, 'is not written in cents'],
  [`number,balance,points\n${A},5,1.5`, 'is not a whole number'],
  [`number,balance,phone\n${A},5,555-0166`, 'not ten North American digits'],
  [`number,balance,phone\n${many(101, (card) => `${card},5,0000000000`)}`, 'is on over 100 cards'],
  [`number,balance,state\n${A},5,${B}`, 'the state "••••9116" is unknown'],
  [`number,balance,state\n${A},5,PENDING`, '"PENDING", yet the card is not empty'],
  [`number,balance,state\n${A},5,Empty`, '"Empty", yet the card is not empty'],
  [
    `number,balance\n${A},5\nTotal,6`,
    'Line 3: it gives a total of $6.00, but the cards add up to $5.00',
  ],
  [`number,balance,Current Balance\n${A},5,6`, 'More than one column could hold the balance'],
  [`number,Initial Balance\n${A},5`, 'No column is known to hold the balance'],
  [`number,Amount,Unredeemed Balance\n${A},100,5`, '3 "Unredeemed Balance" may hold the balance'],
  [`number,Balance,Balance Left\n${A},100,5`, 'may hold the balance'],
  [`number,Amount,Amount Redeemed\n${A},100,5`, 'may change what the balance is'],
  [`number,Account Status,Balance\n${A},STOLEN,5`, 'with --state-column'],
  [`number,Card Currency,Balance\n${A},CAD,5`, 'the currency "CAD" is not USD'],
  [`number,Balance (pts)\n${A},850`, 'No column is known to hold the balance'],
  [`number,Balance (cts)\n${A},8.50`, 'is not a whole number'],
  [`number,balance,note\n${A},5\n${B},1,250.00`, 'Line 3, card •••• 9116: its balance runs on'],
  [`${A},2500`, 'The file has no header'],
  [`number,balance\n`, 'The file lists no cards'],
  [`PK\x03\x04\0`, 'is not text'],
  [`number,balance\n${many(500, (card) => `${card},-1`)}`, 'Found 500 bad lines; the first 200'],
])('refusal %#', async (content, cause) => {
  const outcome = await read(content);
  expect(outcome).toContain(cause);
  expect(outcome.replace(folder, '')).not.toMatch(/\d{10}/);
});
