import { randomUUID } from 'node:crypto';
import type { BatchVoid, TransactionReply } from '@giftcards/rules';
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { verifyLedger } from '../../src/operator/verify/verifyLedger';
import { PASSWORD, PIN } from '../support/merchants';
import { ok } from '../support/tablet';
import { MINUTE, useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const approval = { userCode: 'manager1', pin: PIN };
const wrong = { approval: { ...approval, pin: '905172' } };
const BOTH = { userName: 'Demo Clerk', approvedByName: 'Demo Manager' };

/** A clerk's till, and two sales on the shift of a manager who has a PIN. */
async function setScene() {
  const [till, manager] = [await world.onShift(), await world.onShift('manager1', 'downtown')];
  await ok(manager.setPin(PIN));
  const sale = await ok(manager.sell(card(0), 1000));
  return { till, manager, sale, second: await ok(manager.sell(card(1), 2000)) };
}

test('an approval serves one write, which names both people, and the clerk stays a clerk', async () => {
  const { till, manager, sale, second } = await setScene();
  const read = () => ok(till.get<TransactionReply>(`/transactions/${sale.id}`));
  expect((await read()).voidRefusal).toBeNull();
  expect((await till.void(sale)).code).toBe('void_not_allowed');
  const undoing = await ok(till.void(sale, { approval }));
  expect(undoing).toMatchObject({ ...BOTH, otherShift: { tabletName: 'Till 2' } });
  expect(await read()).toMatchObject({ voided: BOTH, voidRefusal: { code: 'already_voided' } });
  expect((await manager.history())[0]).toEqual(undoing);

  expect((await till.void(second)).code).toBe('void_not_allowed');
  expect(await ok(till.sell(card(2), 500))).toMatchObject({ ...BOTH, approvedByName: null });
  const { clientRef } = undoing;
  expect(await world.events('approved')).toMatchObject([
    {
      userId: till.identity.user.id,
      details: { approvedBy: manager.identity.user.id, action: 'void', amount: 1000, clientRef },
    },
  ]);
});

test("only a manager of the shift's store can approve, and is listed", async () => {
  const { till, sale } = await setScene();
  const listed = async () => (await ok(till.get(`/approvers?storeId=${sale.storeId}`))).approvers;
  expect(await listed()).toEqual([
    { userCode: 'manager1', displayName: 'Demo Manager', hasPin: true },
  ]);
  await world.change(({ staff }) => (staff[1]!.disabled = true));
  expect(await listed()).toEqual([]);
  for (const userCode of ['clerk1', 'clerk2', 'manager2', 'manager1', 'nobody']) {
    const fields = { approval: { userCode, password: PASSWORD } };
    for (const answer of [await till.void(sale, fields), await till.close(undefined, fields)]) {
      expect([answer.status, answer.code]).toEqual([403, 'approval_refused']);
    }
  }
  expect(await world.events('approval_refused')).toHaveLength(10);
  for (const odd of [{}, true, { userCode: 'manager1' }]) {
    expect((await till.close(undefined, { approval: odd })).code).toBe('invalid_request');
  }
  expect((await till.close(undefined, { approval: null })).code).toBe('forbidden');
});

test('a refused approval is no result, and a repeat of an approved write checks no secret', async () => {
  const { till, sale } = await setScene();
  const clientRef = randomUUID();
  expect((await till.void(sale, { clientRef, ...wrong })).code).toBe('approval_refused');
  const first = await ok(till.void(sale, { clientRef, approval }));
  expect(await ok(till.void(sale, { clientRef, ...wrong }))).toEqual(first);
  expect(await ok(till.void(sale, { clientRef }))).toEqual(first);
  expect(await world.events('wrong_pin', 'approved')).toHaveLength(2);
});

test('wrong PINs count across approvals and unlocks, and the password still approves', async () => {
  const { till, manager, sale, second } = await setScene();
  for (let n = 0; n < 3; n++) await till.void(sale, wrong);
  for (let n = 0; n < 2; n++) await manager.unlock(wrong.approval);
  expect((await till.void(sale, { approval })).message).toMatch('turned off');
  expect((await ok(manager.get('/auth/session'))).hasPin).toBe(false);
  await ok(till.void(sale, { approval: { userCode: ' MANAGER1', password: PASSWORD } }));
  await ok(till.void(second, { approval }));
});

test("guesses at a manager's password wait as they do at sign-in", async () => {
  const { till, sale } = await setScene();
  const give = (password: string) =>
    till.void(sale, { approval: { userCode: 'manager1', password } });
  for (let n = 0; n < 4; n++) await give('a guess');
  const fifth = await give('a guess');
  expect([fifth.code, fifth.headers.get('retry-after')]).toEqual(['approval_refused', '30']);
  expect((await give(PASSWORD)).code).toBe('too_many_attempts');
});

test('every other rule still binds an approved write', async () => {
  const { till, manager, sale, second } = await setScene();
  await ok(manager.redeem(card(0), 100));
  expect((await till.void(sale, { approval })).code).toBe('void_blocked_by_later_activity');
  expect((await till.sell(card(2), 50_001, { approval })).code).toBe('amount_out_of_range');
  expect((await till.close(manager.shiftId, { approval })).code).toBe('pos_total_required');
  world.server.advanceClock(31 * MINUTE);
  expect((await till.void(second, { approval })).code).toBe('void_window_passed');
  expect(await world.events('approved')).toEqual([]);
});

test("a batch's void and the close are approved in place, and the report has a line a person", async () => {
  const { till, manager } = await setScene();
  const colleague = await world.handOver(till, 'clerk2');
  const batch = await ok(till.batch([card(2), card(3)], 1000, { entry: 'reader' }));
  expect(batch).toMatchObject({ entry: 'reader', approvedByName: null });
  await ok(colleague.load(card(0), 700));
  await ok(colleague.redeem(card(0), 300, { entry: 'phone' }));
  await ok(colleague.visit(card(0), 900));
  expect((await till.voidBatch(batch)).code).toBe('forbidden');
  expect(await ok(till.voidBatch(batch, { approval }))).toMatchObject({ ...BOTH, cardCount: 2 });
  const history = await till.history();
  expect(await ok(till.get<BatchVoid>(`/batch-voids/${history[0]!.id}`))).toMatchObject(BOTH);
  const entries = history.map(({ entry }) => entry);
  expect(entries).toEqual([null, null, null, 'phone', null, 'reader', 'reader']);

  const none = { count: 0, amount: 0 };
  const idle = { sales: none, redemptions: none, voids: 0, approvals: 0 };
  const byUser = [
    { ...idle, userName: 'Demo Clerk', sales: { count: 2, amount: 2000 }, voids: 2 },
    { ...idle, userName: 'Demo Manager', approvals: 1 },
    {
      ...idle,
      userName: 'Second Clerk',
      sales: { count: 1, amount: 700 },
      redemptions: { count: 1, amount: 300 },
    },
  ];
  expect((await till.shift()).byUser).toEqual(byUser);
  const figures = { clientRef: randomUUID(), posGiftSales: 700, posGiftRedeems: 300 };
  const closed = await ok(till.close(undefined, { ...figures, approval }));
  expect(closed).toMatchObject({ closedByName: 'Demo Clerk', ...BOTH, byUser });
  expect(await ok(till.close(undefined, { ...figures, ...wrong }))).toEqual(closed);
  expect(await manager.shift(till.shiftId)).toEqual(closed);
  const { database } = world.server;
  expect((await verifyLedger({ database, onProgress: () => {} })).differences).toEqual([]);
});

test('no PIN or password of an approval is logged or stored', async () => {
  const { till, sale, second } = await setScene();
  await till.void(sale, wrong);
  await ok(till.void(sale, { approval }));
  await ok(till.void(second, { approval: { userCode: 'manager1', password: PASSWORD } }));
  const texts = [...world.logLines];
  for (const table of ['entries', 'stored_results', 'events', 'staff', 'sessions']) {
    const { rows } = await sql`select * from ${sql.table(table)}`.execute(world.server.database);
    texts.push(JSON.stringify(rows));
  }
  expect(texts.join()).not.toMatch(new RegExp(`\\b(${PIN}|${wrong.approval.pin}|${PASSWORD})\\b`));
});
