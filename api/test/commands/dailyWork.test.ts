import { readCardInput } from '@giftcards/rules';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { buildServer } from '../../src/server';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { DATABASES, useServedLedger } from './bothDatabases';

describe.each(DATABASES)(
  "the operator's commands, beside a server on %s",
  { timeout: 120_000 },
  (kind) => {
    const { giftcards, withInput, apply, newMerchant, directly, url } = useServedLedger(kind);
    const signIn = async (login: object) => (await new Tablet(url()).signIn(login)).code;

    test('every command says which database it acts on', async () => {
      const { program, code, card } = await newMerchant();
      const named =
        kind === 'embedded'
          ? /^Using the data folder \/.+\/giftcards-data\.\n$/
          : /^Using the PostgreSQL database "postgres" at 127\.0\.0\.1:\d+\.\n$/;
      const results = await Promise.all([
        apply(program),
        giftcards('password', code, 'clerk1'),
        giftcards('unfreeze', card(0)),
        giftcards('cards', card(999)),
        giftcards('report', code, '--from', '2027-03-01', '--to', '2027-03-01'),
        giftcards('verify'),
      ]);
      for (const result of results) {
        expect(result).toMatchObject({ status: 0, using: expect.stringMatching(named) });
      }
    });

    test('password ends sessions on their next request, and only the new one signs in', async () => {
      const { code, tablet, login } = await newMerchant();
      const { out } = await giftcards('password', code.toLowerCase(), 'Manager1');
      const password = /only now: (\S+)/.exec(out)![1];
      expect((await tablet.get('/stores')).code).toBe('session_ended');
      expect(await signIn(login('manager1'))).toBe('invalid_credentials');
      expect(await signIn({ ...login('manager1'), password })).toBe('ok');

      const chosen = await withInput(
        ' chosen pässword \r\n',
        'password',
        code,
        'clerk1',
        '--stdin',
      );
      expect(chosen.out).not.toContain('chosen');
      expect(await signIn({ ...login('clerk1'), password: ' chosen pässword ' })).toBe('ok');
      expect(await withInput('short\n', 'password', code, 'clerk1', '--stdin')).toMatchObject({
        status: 1,
        err: 'The password must be at least 8 characters.\n',
      });
      expect(await giftcards('password', code, 'nobody')).toMatchObject({
        status: 1,
        err: `${code} has no user "nobody".\n`,
      });
    });

    test('freeze stops a card, and unfreeze restores its earlier state', async () => {
      const { code, card, tablet } = await newMerchant();
      await ok(tablet.sell(card(0), 2500));
      const frozen = await giftcards('freeze', ...card(0).match(/.{4}/g)!);
      expect(frozen.out).toBe(
        `${code} card •••• ${card(0).slice(-4)} is now frozen, with $25.00 and 0 points.\n`,
      );
      await giftcards('freeze', card(1));
      expect((await giftcards('freeze', card(0))).out).toContain('was already frozen');
      expect((await tablet.redeem(card(0), 100)).code).toBe('card_frozen');
      expect((await tablet.sell(card(1), 2500)).code).toBe('card_frozen');

      for (const number of [card(0), card(1)]) await giftcards('unfreeze', number);
      expect(await tablet.card(card(0))).toMatchObject({ state: 'active', balance: 2500 });
      expect(await tablet.card(card(1))).toMatchObject({ state: 'inactive' });
      expect(await giftcards('freeze', card(1000))).toMatchObject({
        status: 1,
        err: expect.stringContaining('No merchant has'),
      });
      expect(await giftcards('freeze', '6035710000000019')).toMatchObject({
        status: 1,
        err: 'The card number has a wrong check digit.\n',
      });
    });

    test('cards writes a range whose every barcode and track reads back', async () => {
      const { card, prefix } = await newMerchant();
      for (const [range, count] of [
        ['both', 1000],
        ['gift', 500],
      ] as const) {
        const [header, ...rows] = (await giftcards('cards', card(0, range))).out.trim().split('\n');
        expect(header).toBe('number,barcode,track2');
        expect(rows).toHaveLength(count);
        for (const [index, row] of rows.entries()) {
          const [number, barcode, track] = row.split(',') as [string, string, string];
          expect(number).toBe(card(index, range));
          expect(track).toMatch(/^;[\d=]{1,37}\?$/);
          for (const text of [barcode, track])
            expect(readCardInput(text, [prefix])).toEqual({ number });
        }
      }
      expect((await giftcards('cards', card(990), '--count', '2')).out.match(/^\d+/gm)).toEqual([
        card(990),
        card(991),
      ]);
      expect(await giftcards('cards', card(990), '--count', '11')).toMatchObject({
        status: 1,
        out: '',
      });
    });

    test("report goes by each store's own day, and no cell is a formula or a card", async () => {
      const { program, code, card, login } = await newMerchant();
      program.stores[0]!.name = '=HYPERLINK("x"), Downtown';
      await apply(program);
      await directly(async (database) => {
        let now = '2027-03-01T00:00:00Z';
        const app = buildServer({ database, clock: () => new Date(now) });
        const address = await app.listen({ host: '127.0.0.1', port: 0 });
        const at = (time: string, store: string) => (
          (now = time),
          tabletOnShift(address, login('manager1'), store)
        );
        await ok((await at('2027-03-09T05:59:59Z', 'downtown')).sell(card(0), 10_000));
        // 1:30 on the 10th in Chicago, and 23:30 on the 9th in Los Angeles.
        await ok((await at('2027-03-10T07:30:00Z', 'downtown')).redeem(card(0), 1999));
        const harbor = await at('2027-03-10T07:30:00Z', 'harbor');
        await ok(harbor.sell(card(1), 2500));
        await ok(harbor.void(await ok(harbor.load(card(1), 1500))));
        await ok(harbor.visit(card(1), 4270));
        await ok((await at('2027-03-11T06:00:00Z', 'downtown')).sell(card(2), 700));
        await app.close();
      });

      const { out } = await giftcards('report', code, '--from', '2027-03-09', '--to', '2027-03-10');
      expect(out).toMatch(/^\ufeffrow,date,/);
      expect(out.trim().split('\n').slice(1)).toEqual([
        'opening,2027-03-09,,,,USD,,,,,,,,,,,,100.00,,,,,,,,,,',
        'day,2027-03-09,harbor,Harbor,America/Los_Angeles,USD,1,25.00,1,15.00,0,0.00,1,0.00,15.00,0.00,25.00,,0,0.00,0,0.00,0.00,0.00,0,0.00,0,0.00',
        'day,2027-03-10,downtown,"\'=HYPERLINK(""x""), Downtown",America/Chicago,USD,0,0.00,0,0.00,1,19.99,0,0.00,0.00,0.00,-19.99,,0,0.00,0,0.00,0.00,0.00,0,0.00,0,0.00',
        'closing,2027-03-10,,,,USD,,,,,,,,,,,,105.01,,,,,,,,,,',
      ]);
      expect(
        (await giftcards('report', code, '--from', '2027-02-30', '--to', '2027-03-01')).status,
      ).toBe(2);
      expect(
        (await giftcards('report', code, '--from', '2027-03-02', '--to', '2027-03-01')).status,
      ).toBe(2);
    });

    test('verify passes a real day, then names each tampered figure', async () => {
      const { code, card, tablet } = await newMerchant();
      await ok(tablet.sell(card(0), 2500));
      await ok(tablet.void(await ok(tablet.redeem(card(0), 700))));
      await ok(tablet.void(await ok(tablet.sell(card(1), 900))));
      await ok(tablet.batch([card(1), card(2)], 1000));
      await ok(tablet.visit(card(0, 'loyalty'), 6390));
      await ok(
        tablet.void(
          await ok(tablet.reward(card(0, 'loyalty'), (await tablet.program()).rewards[0]!.id)),
        ),
      );
      const load = await ok(tablet.load(card(2), 500));
      await ok(tablet.close(tablet.shiftId, { posGiftSales: 4500, posGiftRedeems: 0 }));
      expect(await giftcards('verify')).toMatchObject({
        status: 0,
        out: expect.stringContaining('Everything agrees'),
      });

      await directly((database) =>
        sql
          .raw(
            `
        update cards set balance = balance + 1 where number = '${card(0)}';
        update cards set points = 0 where number = '${card(0, 'loyalty')}';
        update cards set state = 'active' where number = '${card(7)}';
        alter table entries disable trigger append_only;
        update entries set amount = 600 where id = '${load.id}';
        alter table entries enable trigger append_only`,
          )
          .execute(database),
      );
      const { status, out, err } = await giftcards('verify');
      const masked = (number: string) => `${code} card •••• ${number.slice(-4)}:`;
      expect(status).toBe(1);
      expect(out.trim().split('\n').sort()).toEqual(
        [
          `${masked(card(0))} balance in cents is 2501; the ledger says 2500`,
          `${masked(card(0, 'loyalty'))} points is 0; the ledger says 63`,
          `${masked(card(7))} state is active; the ledger says inactive`,
          `${masked(card(2))} balance in cents is 1500; the ledger says 1600`,
          `${masked(card(2))} transaction ${load.id}: the balance after it is 1500; the ledger says 1600`,
          `${masked(card(2))} transaction ${load.id}: the change in cents is 500; its amount says 600`,
          `${code} shift ${tablet.shiftId}: its lines by person differ from the ledger`,
          `${code} shift ${tablet.shiftId}: load amount is 500; the ledger says 600`,
          `${code} shift ${tablet.shiftId}: variance is -500; the ledger says -600`,
        ].sort(),
      );
      expect(err).toContain('Found 9 differences');
      expect((await giftcards('verify', '--full-numbers')).out).toContain(`card ${card(7)}: state`);
    });
  },
);
