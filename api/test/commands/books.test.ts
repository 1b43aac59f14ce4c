import { stepCardNumber } from '@giftcards/rules';
import { describe, expect, test } from 'vitest';
import { records } from '../support/books';
import { ok } from '../support/tablet';
import { useServedLedger } from './bothDatabases';

describe('the books, through the server that holds a data folder', () => {
  const { giftcards, withFile, apply, newMerchant } = useServedLedger('embedded');

  test('an old card is imported, redeemed, adjusted, exported and restored', async () => {
    const { code, prefix, program, tablet } = await newMerchant();
    const number = `${prefix}12345`;
    program.merchant.earlierFormats = [{ prefix, digits: 11 }];
    await apply(program);
    const csv = `Karte;Rest;Status\n${number};2500;LIVE\n${stepCardNumber(`${prefix}7700000000`, 0)};1;LIVE`;
    const flags = '--number-column 1 --balance-column rest --cents --state live=active'.split(' ');
    const importing = (total: string) => withFile(csv, 'import', code, ...flags, '--total', total);
    expect(await importing('25.00')).toMatchObject({
      status: 1,
      err: expect.stringContaining('$0.01 more'),
    });
    expect((await importing('$25.01')).out).toContain(`Imported 2 cards with $25.01 into ${code}.`);
    await ok(tablet.redeem(number, 500));

    const adjust = (...args: string[]) => giftcards('adjust', number, '--reason', 'Spill', ...args);
    expect((await adjust('--amount=-12.50', '--points', '5')).out).toContain(
      '•••• 2345 is adjusted by −$12.50 and +5 points, and now has $7.50 and 5 points.',
    );
    expect(await adjust('--amount', '-8')).toMatchObject({
      status: 1,
      err: 'This card has only $7.50. Nothing was changed.\n',
    });
    expect((await adjust('--amount', '1.005')).status).toBe(2);

    const { out } = await giftcards('export', code, 'balances', '--full-numbers');
    expect(records(out)[0]).toMatchObject({ number: `'${number}`, balance: '7.50', points: '5' });

    await giftcards('backup', 'books.sql');
    expect((await giftcards('restore', 'books.sql', '--data', 'other')).out).toContain(
      'Everything agrees',
    );
  });

  test('apply --dry-run says what apply then does, and shows no password', async () => {
    const { program, login, tablet } = await newMerchant();
    program.staff.push({ userCode: 'new', displayName: 'New', role: 'clerk', stores: ['harbor'] });
    program.cardRanges[0]!.count += 5;
    program.merchant.maxLoad = 600;
    const dry = await withFile(JSON.stringify(program), 'apply', '--dry-run');
    const [heading, ...changes] = dry.out.trim().split('\n');
    expect(heading).toContain('Nothing was changed');
    expect(changes).toHaveLength(3);
    expect((await ok(tablet.signIn(login('manager1')))).merchant.maxLoad).toBe(50_000);
    expect((await apply(program)).out.trim().split('\n').slice(-3)).toEqual(changes);
  });
});
