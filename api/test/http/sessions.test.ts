import { expect, test } from 'vitest';
import { hashPassword } from '../../src/services/auth/passwords';
import { pruneSignInData } from '../../src/services/auth/pruning';
import { ok, Tablet } from '../support/tablet';
import { HOUR, MINUTE, useWorld } from '../support/world';

const world = useWorld();

/** Both a read and a write are tried. */
async function expectEnded(till: Tablet, message: string) {
  for (const answer of [await till.get('/stores'), await till.sell(world.card(0), 500)]) {
    expect([answer.status, answer.body]).toEqual([401, { code: 'session_ended', message }]);
  }
}

test('a session ends at 12 hours', async () => {
  const till = await world.onShift();
  world.server.advanceClock(12 * HOUR - MINUTE);
  await ok(till.get('/stores'));
  world.server.advanceClock(MINUTE);
  await expectEnded(till, 'Your session expired after 12 hours. Sign in again.');
});

test('signing out ends that session and no other', async () => {
  const [till, other] = [await world.onShift(), await world.onShift()];
  await ok(till.post('/auth/sign-out'));
  await expectEnded(till, 'You signed out. Sign in to continue.');
  await ok(other.get('/stores'));
});

test("signing in ends the same user's older session on that tablet only", async () => {
  const [till, other] = [await world.onShift(), await world.onShift()];
  await world.handOver(till, 'clerk2');
  await ok(till.get('/stores'));
  await world.handOver(till, 'clerk1');
  await expectEnded(till, 'You signed in again on this tablet, which ended this session.');
  await ok(other.get('/stores'));
});

test('disabling a user ends their sessions for good', async () => {
  const till = await world.onShift();
  await world.change(({ staff }) => (staff[0]!.disabled = true));
  await expectEnded(till, 'Account disabled');
  await world.change(({ staff }) => (staff[0]!.disabled = false));
  await expectEnded(till, 'Account disabled');
  await ok((await world.handOver(till, 'clerk1')).sell(world.card(0), 500));
});

test('suspending a merchant stops every session', async () => {
  const till = await world.onShift();
  await world.change(({ merchant }) => (merchant.status = 'suspended'));
  await expectEnded(till, 'Program not active');
});

test('a new password ends the sessions and lifts a wait', async () => {
  const till = await world.onShift();
  const login = { ...world.merchant.login('clerk1'), password: 'a-new-password' };
  for (let n = 0; n < 5; n++) await till.signIn(login);
  await world.server.database
    .updateTable('staff')
    .set({ password_hash: await hashPassword(login.password) })
    .where('id', '=', till.identity.user.id)
    .execute();
  await expectEnded(till, 'Your password was changed. Sign in with the new one.');
  await ok(till.signIn(login));
});

test('a changed role or store list bites on the next request', async () => {
  const till = await world.onShift('manager1', 'downtown');
  await world.change(({ staff }) => (staff[1]!.role = 'clerk'));
  expect((await till.close()).code).toBe('forbidden');
  await world.change(({ staff }) => (staff[1]!.stores = ['harbor']));
  expect((await till.sell(world.card(0), 500)).code).toBe('forbidden');
  expect((await till.get(`/transactions?shiftId=${till.shiftId}`)).code).toBe('forbidden');
  expect(await ok(till.get('/auth/session'))).toMatchObject({
    role: 'clerk',
    stores: [{ code: 'harbor' }],
  });
});

test('a token that is altered, or moved to another merchant, is refused', async () => {
  const till = await world.onShift();
  const stranger = new Tablet(world.server.url);
  const { merchant } = await ok(
    stranger.signIn((await world.server.addMerchant()).login('clerk1')),
  );
  const [owner, secret] = till.token.split('.');
  for (const token of ['', `${owner}.`, `${till.token}x`, secret!, `${merchant.id}.${secret}`]) {
    await expectEnded(Object.assign(till, { token }), 'Sign in to continue.');
  }
});

test('old counts, sessions and records are pruned, and live ones are not', async () => {
  const { database, now, advanceClock } = world.server;
  const till = await world.signedIn('clerk1');
  await till.signIn({ ...world.merchant.login('nobody') });
  const tables = ['sign_in_throttles', 'sessions', 'known_tablets', 'events'] as const;
  async function tablesWithRowsAfter(days: number) {
    advanceClock(days * 24 * HOUR);
    await pruneSignInData({ database, clock: now });
    const rows = await Promise.all(
      tables.map((name) => database.selectFrom(name).selectAll().execute()),
    );
    return tables.filter((_name, index) => rows[index]!.length > 0);
  }
  expect(await tablesWithRowsAfter(0)).toEqual(tables);
  await ok(till.get('/stores'));
  expect(await tablesWithRowsAfter(2)).toEqual(tables.slice(1));
  expect(await tablesWithRowsAfter(7)).toEqual(tables.slice(2));
  expect(await tablesWithRowsAfter(180)).toEqual(tables.slice(3));
  expect(await tablesWithRowsAfter(220)).toEqual([]);
});
