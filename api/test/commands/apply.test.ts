import { stepCardNumber } from '@giftcards/rules';
import { describe, expect, test } from 'vitest';
import { uniqueMerchant, type TestProgram } from '../support/merchants';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { DATABASES, useServedLedger } from './bothDatabases';

describe.each(DATABASES)('giftcards apply, beside a server on %s', (kind) => {
  const { apply, newMerchant, url } = useServedLedger(kind);
  const signIn = async (login: object) => (await new Tablet(url()).signIn(login)).code;

  test('creates a merchant, prints a generated password once, and then changes nothing', async () => {
    const { program, code, card, login } = uniqueMerchant();
    delete program.staff[0]!.password;
    const first = await apply(program);
    expect(first.out).toContain(`Added merchant ${code}\nAdded store downtown`);
    expect(first.out).toContain(`Added 1,000 cards of kind "both", ${card(0)} to ${card(999)}`);
    expect(first.out).not.toContain(login('manager1').password);
    const password = /^ {2}clerk1 +(\S+)$/m.exec(first.out)![1];

    program.staff[0]!.password = 'only-for-a-new-user';
    expect(await apply(program)).toMatchObject({
      status: 0,
      out: `${code} already matches the file. Nothing was changed.\n`,
    });
    const tablet = await tabletOnShift(url(), { ...login('clerk1'), password });
    expect((await ok(tablet.sell(card(999), 2500))).balanceAfter).toBe(2500);
    expect((await tablet.card(card(0, 'loyalty'))).state).toBe('active');
  });

  test('says what it changed, and the server sees it at once', async () => {
    const { program, code, card, tablet, phone } = await newMerchant();
    await ok(tablet.sell(card(0), 2500));
    program.merchant.minLoad = 1000;
    program.stores[1]!.name = 'Harbour';
    program.staff[0]!.stores = ['HARBOR'];
    program.rewards[0]!.pointCost = 60;
    program.cardRanges[0]!.count = 1010;
    program.cardRanges[1]!.kind = 'loyalty';
    program.guests[0]!.cardNumbers[1] = card(0);
    const gift = (step: number) => stepCardNumber(program.cardRanges[1]!.first, step);

    expect((await apply(program)).out.trim().split('\n')).toEqual([
      `Changed merchant ${code}: minLoad 500 → 1000`,
      'Changed store harbor: name "Harbor" → "Harbour"',
      'Changed user clerk1: stores → HARBOR',
      'Changed reward coffee: pointCost 50 → 60',
      `Added 10 cards of kind "both", ${card(1000)} to ${card(1009)}`,
      `Changed the cards from ${gift(0)}: kind "gift" → "loyalty"`,
      'Linked 1 guest card',
      'Unlinked 1 guest card',
    ]);
    expect((await tablet.sell(card(1009), 999)).code).toBe('amount_out_of_range');
    expect(await tablet.card(gift(499))).toMatchObject({ kind: 'loyalty', state: 'active' });
    const { accounts } = await ok(tablet.get(`/accounts?phone=${phone.slice(2)}`));
    expect(accounts).toMatchObject([
      { cards: [{ number: card(0), balance: 2500 }, { kind: 'loyalty' }] },
    ]);
  });

  test('deletes nothing, enables nobody by omission, and lists enabled staff left out', async () => {
    const { program, card, tablet, login } = await newMerchant();
    program.staff[0]!.disabled = true;
    program.staff[2]!.disabled = true;
    await apply(program);

    const { out } = await apply({
      merchant: program.merchant,
      staff: [{ ...program.staff[0], disabled: undefined }],
    });
    expect(out).toContain('Nothing was changed');
    expect(out).toContain('still able to sign in: manager1, manager2\n');
    expect(await signIn(login('clerk1'))).toBe('account_disabled');
    await ok(tablet.sell(card(5), 2500));
    expect((await tablet.program()).rewards).toHaveLength(1);
  });

  test('refuses what clashes with the database, names the place, and changes nothing', async () => {
    const { program, card, tablet, prefix } = await newMerchant();
    const other = await newMerchant();
    await ok(tablet.sell(card(3), 2500));
    const cases: [(draft: TestProgram) => unknown, string][] = [
      [
        (draft) => (draft.staff[1]!.stores = ['uptown']),
        'staff[1].stores[0] names an unknown store, "uptown"',
      ],
      [
        (draft) => (draft.stores[1]!.timezone = 'US/Pacific-New'),
        'stores[1].timezone is not a time zone that the database knows',
      ],
      [(draft) => (draft.merchant.currency = 'CAD'), 'merchant.currency cannot change from USD'],
      [
        (draft) => (draft.cardRanges[0]!.kind = 'gift'),
        'cardRanges[0].kind cannot change from "both"',
      ],
      [
        (draft) => (draft.cardRanges[0]!.count = 999),
        'cardRanges[0].count is below the 1000 already issued',
      ],
      [
        (draft) => (draft.cardRanges[0]!.first = card(999)),
        `cardRanges[0] overlaps M${prefix}'s range`,
      ],
      [
        (draft) => draft.guests[0]!.cardNumbers.push(other.card(0)),
        'guests[0].cardNumbers[2] is in none of',
      ],
      [
        (draft) => {
          draft.merchant.cardPrefixes.push(other.prefix);
          draft.cardRanges.push({ first: other.card(0), count: 5, kind: 'gift' });
        },
        `cardRanges[3] overlaps ${other.code}'s range`,
      ],
      [
        (draft) => {
          draft.merchant.cardPrefixes = [`${prefix}0`];
          draft.cardRanges.length = 1;
        },
        'merchant.cardPrefixes no longer covers the issued cards',
      ],
    ];
    for (const [edit, message] of cases) {
      const draft = structuredClone(program);
      draft.merchant.name = 'Must not be kept';
      draft.staff.push({ ...draft.staff[0]!, userCode: 'unborn', password: undefined });
      edit(draft);
      const { status, out, err } = await apply(draft);
      expect({ status, out }).toEqual({ status: 1, out: '' });
      expect(err).toMatch(/^program\.json:\d+:\d+: /);
      expect(err).toContain(message);
    }
    expect((await apply(program)).out).toContain('already matches the file');
  }, 180_000);

  test('a card moves to the guest who lists it, however far apart the two are', async () => {
    const { program, card, tablet } = await newMerchant();
    const guest = (nth: number, ...cards: number[]) => ({
      phone: String(3_032_000_000 + nth),
      cardNumbers: cards.map((each) => card(each)),
    });
    program.guests = Array.from({ length: 1500 }, (_, nth) => guest(nth));
    Object.assign(program.guests, { 0: guest(0, 0, 4), 1: guest(1, 2), 1499: guest(1499, 1) });
    expect((await apply(program)).out).toBe('Added 1,500 guests\nLinked 4 guest cards\n');
    Object.assign(program.guests, { 0: guest(0, 1, 2), 1: guest(1), 1499: guest(1499, 0) });
    expect((await apply(program)).out).toBe('Linked 3 guest cards\nUnlinked 1 guest card\n');
    const { accounts } = await ok(tablet.get(`/accounts?phone=${guest(0).phone}`));
    expect(accounts).toMatchObject([{ cards: [{ number: card(1) }, { number: card(2) }] }]);

    program.guests[1499] = guest(1499, 1000);
    expect((await apply(program)).err).toContain('guests[1499].cardNumbers[0] is in none of');
  });

  test('lets the currency change while no card has been used', async () => {
    const { program, tablet } = await newMerchant();
    await apply({ merchant: { ...program.merchant, currency: 'cad' } });
    expect((await tablet.program()).currency).toBe('CAD');
  });
});
