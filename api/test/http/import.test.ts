import { stepCardNumber } from '@giftcards/rules';
import { expect, test } from 'vitest';
import { tasksOn, type RunTask } from '../../src/operator/relay/tasks';
import { booksOf } from '../support/books';
import { ok } from '../support/tablet';
import { times, useWorld } from '../support/world';

const world = useWorld();
const books = () => booksOf(world.server, world.merchant.code);
/** With the program's prefix, and in no range. */
const old = (index: number) => stepCardNumber(`${world.merchant.prefix}7700000000`, index);
const file = (...rows: string[]) => ['number,balance,points,phone,state', ...rows].join('\n');
const refusal = (work: Promise<unknown>) => work.then(String, (error: Error) => error.message);

test('cards arrive with their money, points, phone and state, and a repeat changes nothing', async () => {
  const csv = file(
    `${old(0)},25.00,0,,active`,
    `${old(1)},8.45,120,312-555-0166,active`,
    `${old(2)},0.00,0,,inactive`,
    `${old(3)},4000.00,0,,Expired`,
    `${world.card(0)},1.00,0,,`,
    `${world.card(1)},0,0,,NOT_ACTIVE`,
    `${world.card(5, 'loyalty')},0,7,,active`,
  );
  const tablet = await world.onShift();
  expect(await books().import(csv, { dryRun: true })).toContain('This would import 7 cards');
  expect(await refusal(books().import(csv, { total: 403_446 }))).toContain('$0.01 less');
  expect((await tablet.get(`/cards/${old(0)}`)).code).toBe('card_not_in_program');

  expect((await books().import(csv, { total: 403_445 })).split('\n').slice(1)).toEqual([
    '  active:   4 cards, $34.45, 127 points (read from "active", blank)',
    '  frozen:   1 card, $4,000.00, 0 points (read from "Expired")',
    '  inactive: 2 cards, $0.00, 0 points (read from "NOT_ACTIVE", "inactive")',
    '  total:    7 cards, $4,034.45, 127 points',
    'With a phone number: 1 card.',
    "Above the program's $1,000.00 limit: 1 card. If the amounts are cents, add --cents.",
    `Imported 7 cards with $4,034.45 into ${world.merchant.code}.`,
  ]);
  const { recent, ...card } = await tablet.card(old(1));
  expect(card).toMatchObject({ state: 'active', balance: 845, points: 120 });
  expect(recent).toMatchObject([{ type: 'opening', amount: 845, pointsDelta: 120 }]);
  expect((await tablet.void(recent[0]!)).code).toBe('void_not_allowed');
  expect(await ok(tablet.get('/accounts?phone=3125550166'))).toMatchObject({
    accounts: [{ cards: [{ number: old(1) }] }],
  });
  expect((await tablet.redeem(old(3), 100)).code).toBe('card_frozen');
  await ok(tablet.redeem(old(0), 2500));
  for (const stock of [old(2), world.card(1)]) await ok(tablet.sell(stock, 1000));
  expect((await tablet.shift()).totals).toMatchObject({ netSales: 2000, liabilityChange: -500 });
  await world.server.unfreeze(old(3));

  const before = await books().csv('balances');
  expect(await books().import(csv)).toContain('Every card was imported before');
  expect(await books().csv('balances')).toBe(before);
  expect(await books().import(`${csv}\n${old(4)},5.00,0,,`)).toContain(
    'Imported 1 card with $5.00',
  );
  expect((await world.events('cards_imported')).map((event) => event.details)).toEqual([
    { cards: 7, amount: 403_445, points: 127 },
    { cards: 1, amount: 500, points: 0 },
  ]);
  expect(await books().differences()).toEqual([]);
});

test("the ledger's objections are listed with the file's own, and nothing lands", async () => {
  const other = await world.server.addMerchant();
  await world.change((program) => program.merchant.cardPrefixes.push(other.prefix));
  const tablet = await world.onShift();
  for (const index of [0, 1]) await ok(tablet.sell(world.card(index), 1000));
  await books().import(file(`${old(0)},25.00,0,,`));
  const cards = [world.card(0), world.card(1), other.card(0), old(0), world.card(0, 'gift')];
  const figures = ['10.00,0,,', '0,0,,inactive', '5,0,,', '26.00,0,,', '5,5,,'];
  const rows = cards.map((card, at) => `${card},${figures[at]}`);
  const message = await refusal(
    books().import(file(`${old(1)},5,0,,`, ...rows, `${old(2)},-1,0,,`)),
  );
  expect(message.replace(/•••• \d{4}/g, '#').split('\n')).toEqual([
    'Line 3, card #: this card has already been used here.',
    'Line 4, card #: this card has already been used here.',
    "Line 5, card #: it is another merchant's card.",
    'Line 6, card #: it was imported before as active, with $25.00 and 0 points; correct it with adjust or freeze.',
    'Line 7, card #: this is a gift card; it does not earn points.',
    'Line 8, card #: the balance "-1" is negative.',
    'Found 6 bad lines. Nothing was changed.',
  ]);
  expect((await tablet.get(`/cards/${old(1)}`)).code).toBe('card_not_in_program');
});

test('a file takes no card from the phone number that it is under', async () => {
  const linked = world.card(0, 'loyalty');
  expect(await refusal(books().import(file(`${linked},0,5,312-555-0199,`)))).toContain(
    'it is under another phone number here',
  );
  await books().import(file(`${linked},0,5,${world.merchant.phone},`));
});

test('a card that is sold after the check undoes the batches before it', async () => {
  const tablet = await world.onShift();
  const last = world.card(0, 'gift');
  const earlier = times(2100, (index) =>
    stepCardNumber(`${world.merchant.prefix}0500000000`, index),
  );
  const tasks = tasksOn({ database: world.server.database, onProgress: () => {} });
  const run: RunTask = async (name, input) => {
    if (name === 'bookOpenings') await ok(tablet.sell(last, 1000));
    return tasks(name, input);
  };
  const csv = file(...[...earlier, last].map((card) => `${card},5,0,,`));
  expect(await refusal(books().import(csv, {}, run))).toContain('changed meanwhile');
  expect(await books().export('balances')).toMatchObject([{ balance: '10.00' }]);
});

test('a card in an earlier format is served by every route, and kept out of the log', async () => {
  const { prefix } = world.merchant;
  const [short, long] = [`${prefix}1234`, `${prefix}123456789012345678`];
  const formats = [10, 24].map((digits) => ({ prefix, digits }));
  const csv = file(`${short},20,0,,`, `${long},30,0,,`);
  expect(await refusal(books().import(csv))).toContain('of 10 digits, fits none');
  await world.change((program) => (program.merchant.earlierFormats = formats));
  expect((await world.server.apply(world.merchant.program)).changes).toEqual([]);
  await books().import(csv);

  const tablet = await world.onShift('manager1');
  expect(tablet.identity.merchant.earlierFormats).toEqual(formats);
  expect((await tablet.program()).earlierFormats).toEqual(formats);
  expect((await ok(tablet.redeem(short, 500))).balanceAfter).toBe(1500);
  const swap = { cardNumber: long, newCardNumber: world.card(0), reason: `Worn ${short}` };
  expect((await ok(tablet.book({ type: 'replace', ...swap }))).reason).toBe('Worn ••••1234');
  expect((await tablet.card(world.card(0))).balance).toBe(3000);
  await world.change((program) => program.guests[0]!.cardNumbers.push(short));
  expect((await tablet.card(short)).accountId).not.toBeNull();
  expect(world.logLines.join()).not.toContain(short);
  expect(await books().differences()).toEqual([]);

  expect(await refusal(world.change((program) => program.merchant.earlierFormats!.pop()))).toBe(
    'merchant.earlierFormats no longer covers imported cards, such as •••• 5678',
  );
});

test("a format takes in neither bank cards nor another merchant's range", async () => {
  const other = await world.server.addMerchant();
  const withFormat = (prefix: string) =>
    refusal(world.change(({ merchant }) => (merchant.earlierFormats = [{ prefix, digits: 16 }])));
  expect(await withFormat('41')).toContain("earlierFormats[0] would take in guests' bank cards");
  expect(await withFormat(other.prefix)).toContain(`takes in ${other.code}'s range`);
});

test("a later range goes around its merchant's imported cards, and is refused to another", async () => {
  await books().import(file(`${old(1)},25.00,40,,`));
  const range = { first: old(0), count: 3, kind: 'gift' } as const;
  const other = await world.server.addMerchant();
  other.program.merchant.cardPrefixes.push(world.merchant.prefix);
  other.program.cardRanges.push(range);
  expect(await refusal(world.server.apply(other.program))).toBe(
    `cardRanges[3] overlaps cards that ${world.merchant.code} imported`,
  );

  world.merchant.program.cardRanges.push(range);
  expect((await world.server.apply(world.merchant.program)).changes).toEqual([
    `Added 2 cards of kind "gift", ${old(0)} to ${old(2)}, beside 1 imported card left unchanged`,
  ]);
  const tablet = await world.onShift();
  expect(await tablet.card(old(1))).toMatchObject({ state: 'active', balance: 2500, points: 40 });
  await ok(tablet.sell(old(2), 1000));
  expect(await books().differences()).toEqual([]);
});

test('an adjustment moves money and points either way, on any card that can hold them', async () => {
  const tablet = await world.onShift('manager1');
  const [card, gift, unsold, lost] = [
    world.card(0),
    world.card(0, 'gift'),
    world.card(1),
    world.card(2),
  ];
  const sale = await ok(tablet.sell(card, 5000));
  for (const each of [gift, lost]) await ok(tablet.sell(each, 1000));
  await ok(
    tablet.book({
      type: 'replace',
      cardNumber: lost,
      newCardNumber: world.card(3),
      reason: 'Lost',
    }),
  );
  for (const each of [gift, unsold]) await world.server.freeze(each);

  const { booked } = await books().adjust(card, -1250, 30, `Rung up twice on ${card}`);
  expect(booked).toMatchObject({ type: 'adjust', amount: 1250, balanceDelta: -1250, shiftId: '' });
  expect(booked.reason).toBe(`Rung up twice on ••••${card.slice(-4)}`);
  await books().adjust(card, 0, -10);
  await books().adjust(gift, 250);
  expect(await tablet.card(card)).toMatchObject({ balance: 3750, points: 20 });
  expect(await tablet.card(gift)).toMatchObject({ balance: 1250, state: 'frozen' });
  expect((await tablet.void(booked)).code).toBe('void_not_allowed');
  expect((await tablet.void(sale)).code).toBe('void_blocked_by_later_activity');
  expect((await tablet.book({ type: 'adjust', cardNumber: card, amount: 1 })).status).toBe(400);

  for (const [number, amount, points, cause] of [
    [card, -3751, 0, 'has only $37.50'],
    [card, 100, -21, 'has only 20 points'],
    [gift, 0, 1, 'does not earn points'],
    [unsold, 100, 0, 'has not been sold'],
    [lost, 100, 0, 'was replaced'],
  ] as const) {
    expect(await refusal(books().adjust(number, amount, points))).toContain(cause);
  }
  expect(await world.events('card_adjusted')).toHaveLength(3);
  expect(await books().differences()).toEqual([]);
});
