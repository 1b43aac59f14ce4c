// What `post` promises to any kind of operation, shown with one that moves money between cards.
import { randomUUID } from 'node:crypto';
import type { CardReply, Transaction } from '@giftcards/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import type { Actor } from '../../src/services/actor';
import type { Operation } from '../../src/services/ledger/operation';
import { MOST_UNANSWERED } from '../../src/services/ledger/post';
import { Busy } from '../../src/services/refused';
import { ledgerOn } from '../support/ledger';
import { ok, tabletOnShift, type Tablet } from '../support/tablet';
import { times, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

/** Adds each signed amount to its card, with no rule in the way. */
function changing(changes: [string, number][], fields: Partial<Operation<Transaction>> = {}) {
  const entries = changes.map(([cardNumber, balanceDelta]) => ({
    cardNumber,
    amount: Math.abs(balanceDelta),
    balanceDelta,
    pointsDelta: 0,
    stateAfter: 'active' as const,
  }));
  return {
    type: 'load',
    clientRef: randomUUID(),
    subjects: { cardNumbers: changes.map(([number]) => number), originalIds: [] },
    judge: () => ({ entries }),
    ...fields,
  } satisfies Operation<Transaction>;
}

async function setUp() {
  const till = await world.onShift();
  await ok(till.batch([card(0), card(1), card(2)], 1000));
  const ledger = ledgerOn(world.server);
  const clerk = await ledger.identifyCaller(till.token);
  const post = (changes: [string, number][], fields = {}) =>
    ledger.post(clerk, changing(changes, { shiftId: till.shiftId, ...fields }));
  return { till, ledger, clerk, post };
}

const balances = (till: Tablet) =>
  Promise.all(times(3, async (n) => (await till.card(card(n))).balance));

const entriesOf = (clientRef: string) =>
  world.server.database
    .selectFrom('entries')
    .selectAll()
    .where('client_ref', '=', clientRef)
    .orderBy('seq')
    .execute();

test('entries on two cards land together, once', async () => {
  const { till, post } = await setUp();
  const clientRef = randomUUID();
  const move = () =>
    post(
      [
        [card(0), -400],
        [card(1), 400],
      ],
      { clientRef },
    );
  const [first, second] = await Promise.all([move(), move()]);
  expect(second).toEqual(first);
  expect(await balances(till)).toEqual([600, 1400, 1000]);
  expect(await entriesOf(clientRef)).toMatchObject([
    { line: 1, revision: 2, amount: 400, balance_delta: -400, balance_after: 600 },
    { line: 2, revision: 2, amount: 400, balance_delta: 400, balance_after: 1400 },
  ]);
});

test('if one entry cannot land none does, and no result is stored', async () => {
  const { till, post } = await setUp();
  const clientRef = randomUUID();
  await expect(
    post(
      [
        [card(1), 1001],
        [card(0), -1001],
      ],
      { clientRef },
    ),
  ).rejects.toThrow('balance_not_negative');
  expect(await balances(till)).toEqual([1000, 1000, 1000]);
  expect(await ok(till.settle(clientRef))).toEqual({ outcome: 'cancelled' });
});

test('what is written alongside lands with the entries, or takes them back', async () => {
  const { till, post } = await setUp();
  const { entries } = changing([[card(0), 5]]).judge();
  const withStatement = (text: string) =>
    post([[card(0), 5]], {
      inTransaction: true,
      judge: () => ({
        entries,
        alongside: (transaction: never) => sql.raw(text).execute(transaction),
      }),
    });
  await expect(withStatement('select 1 / 0')).rejects.toThrow('division by zero');
  await withStatement(`update cards set frozen = true where number = '${card(0)}'`);
  expect(await till.card(card(0))).toMatchObject({ balance: 1005, state: 'frozen' });
});

test('small operations that come together share a commit, and a larger one holds up none of them', async () => {
  const { post } = await setUp();
  const posted = await Promise.all([
    post([[card(0), 1]]),
    post([[card(1), 1]]),
    post([[card(2), 1]], { inTransaction: true }),
    post([
      [card(3), 1],
      [card(4), 1],
    ]),
  ]);
  const { rows } = await sql<{ cards: string[] }>`
    select array_agg(card_number order by card_number) as cards from entries
    where client_ref = any(${posted.map(({ clientRef }) => clientRef)}::uuid[])
    group by xmin::text order by 1`.execute(world.server.database);
  expect(rows.map(({ cards }) => cards)).toEqual([
    [card(0), card(1)],
    [card(2)],
    [card(3), card(4)],
  ]);
});

test('an operation that breaks does not fail those that shared its commit', async () => {
  const { till, post } = await setUp();
  const outside = changing([[card(2), 1]]).judge;
  const outcomes = await Promise.allSettled([
    post([[card(0), -1001]]),
    post([[card(1), 1]], { subjects: { cardNumbers: [card(1)], originalIds: [] } }),
    post([[card(3), 1]], { judge: outside }),
  ]);
  expect(outcomes).toMatchObject([
    { reason: { constraint: 'balance_not_negative' } },
    { value: { balanceAfter: 1001 } },
    { reason: { message: expect.stringContaining('among its subjects') } },
  ]);
  expect(await balances(till)).toEqual([1000, 1001, 1000]);
});

test('the operator posts outside any shift, and a tablet can read the entry', async () => {
  const { till, ledger, clerk } = await setUp();
  const nobody = { userId: null, deviceId: null, shift: null };
  const operator: Actor = { ...clerk, ...nobody, role: 'operator', userName: 'Operator' };
  await world.server.freeze(card(0));
  const seen: string[] = [];
  const add = changing([[card(0), 250]]);
  const judge: Operation<Transaction>['judge'] = ({ cards }) => {
    seen.push(cards.get(card(0))!.state);
    return add.judge();
  };
  const [posted] = await Promise.all(
    times(2, () => ledger.post(operator, { ...add, clientRef: randomUUID(), judge })),
  );
  expect(seen).toEqual(['frozen', 'frozen']);
  expect(posted).toMatchObject({ shiftId: '', storeId: '', userId: '', deviceId: '' });
  const shown: CardReply = await till.card(card(0));
  expect(shown).toMatchObject({ state: 'frozen', balance: 1500 });
  expect(shown.recent[1]).toMatchObject({ id: posted!.id, userName: 'Operator', storeName: '' });
  expect((await till.shift()).totals.load.count).toBe(0);
  expect((await ok(till.get(`/transactions/${posted!.id}`))).voidRefusal).toMatchObject({
    code: 'void_not_allowed',
  });
  await expect(ledger.post(clerk, add)).rejects.toThrow('not open on this tablet');
});

test("an approved operation is judged with a manager's rights, and names both people", async () => {
  const { clerk, post } = await setUp();
  const { id: userId } = (await world.signedIn('manager1')).identity.user;
  const roles: string[] = [];
  const judge: Operation['judge'] = ({ role }) => {
    roles.push(role);
    return changing([[card(0), 1]]).judge();
  };
  await post([[card(0), 1]], { judge });
  const { clientRef } = await post([[card(0), 1]], { judge, approver: { userId, userName: 'Mo' } });
  expect(roles).toEqual(['clerk', 'manager']);
  expect(await entriesOf(clientRef)).toMatchObject([
    { user_id: clerk.userId, approved_by: userId, approved_by_name: 'Mo' },
  ]);
});

test.each([3, MOST_UNANSWERED])(
  'past its bound on %i cards, a merchant is turned away and puts no other back',
  async (cards) => {
    const { till, ledger, post } = await setUp();
    const other = await world.server.addMerchant();
    const theirs = await tabletOnShift(world.server.url, other.login('clerk1'));
    const stranger = await ledger.identifyCaller(theirs.token);
    const order: string[] = [];
    const note = (name: string, posted: Promise<unknown>) =>
      posted.then(
        () => order.push(name),
        (error: unknown) => order.push(error instanceof Busy ? 'busy' : 'failed'),
      );
    const clientRef = randomUUID();
    await Promise.all([
      ...times(MOST_UNANSWERED, (n) => note('landed', post([[card(n % cards), 1]]))),
      note('landed', post([[card(0), 1]], { clientRef })),
      note(
        'other',
        ledger.post(stranger, changing([[other.card(0), 1]], { shiftId: theirs.shiftId })),
      ),
    ]);
    expect(order[0]).toBe('busy');
    expect(order.indexOf('other')).toBeLessThan(MOST_UNANSWERED / 5);
    expect(order.filter((name) => name === 'landed')).toHaveLength(MOST_UNANSWERED);
    await post([[card(0), 1]], { clientRef });
    expect((await till.shift()).totals.load.amount).toBe(MOST_UNANSWERED + 1);
  },
);
