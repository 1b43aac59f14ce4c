import { randomUUID } from 'node:crypto';
import { beforeEach, describe, expect, test, vi } from 'vitest';
import { passwordMatches } from '../../src/services/auth/passwords';
import { ok, Tablet } from '../support/tablet';
import { countCodes, HOUR, times, useWorld } from '../support/world';

// An earlier file may have loaded the server with the plain module.
vi.hoisted(() => vi.resetModules());
vi.mock('../../src/services/auth/passwords', { spy: true });

const world = useWorld();
const checks = vi.mocked(passwordMatches);
beforeEach(() => void checks.mockReset());

const attempt = (fields: object = {}, deviceId?: string) =>
  new Tablet(world.server.url, deviceId).signIn({ ...world.merchant.login('clerk1'), ...fields });
const WRONG = { password: 'not-the-password' };

test('signing in gives the role, the stores and a 12-hour session', async () => {
  const till = await world.signedIn('manager1');
  const { token, ...identity } = till.identity;
  expect(identity).toMatchObject({
    role: 'manager',
    user: { userCode: 'manager1', storeIds: identity.stores.map((store) => store.id) },
    merchant: { code: world.merchant.code, minLoad: 500, pointsPerDollar: 1 },
    stores: [{ name: 'Downtown' }, { name: 'Harbor' }],
  });
  expect((Date.parse(identity.expiresAt) - Date.now()) / HOUR).toBeCloseTo(12, 1);
  expect(Buffer.from(token.split('.')[1]!, 'base64url')).toHaveLength(32);
  expect(await ok(till.get('/auth/session'))).toEqual(identity);
  expect(await ok(till.get('/stores'))).toEqual({ stores: identity.stores });
});

test('codes forgive case and spaces; the password forgives nothing', async () => {
  const { code, password } = world.merchant;
  await ok(attempt({ merchantCode: ` ${code.toLowerCase()} `, userCode: 'CLERK 1' }));
  for (const near of [`${password} `, password.toUpperCase(), `${password}\0`]) {
    expect((await attempt({ password: near })).code).toBe('invalid_credentials');
  }
});

test('an unknown merchant, an unknown user and a wrong password look alike', async () => {
  for (const fields of [{ merchantCode: 'nobody' }, { userCode: 'nobody' }, WRONG]) {
    checks.mockClear();
    const { status, body } = await attempt(fields);
    expect([status, body]).toEqual([
      401,
      { code: 'invalid_credentials', message: 'Invalid credentials' },
    ]);
    expect(checks).toHaveBeenCalledOnce();
  }
});

test('"Account disabled" and "Program not active" come only after the right password', async () => {
  await world.change(({ staff }) => (staff[0]!.disabled = true));
  expect((await attempt(WRONG)).code).toBe('invalid_credentials');
  expect(await attempt()).toMatchObject({ status: 403, message: 'Account disabled' });
  await world.change(({ merchant }) => (merchant.status = 'suspended'));
  expect((await attempt({ userCode: 'clerk2', ...WRONG })).code).toBe('invalid_credentials');
  expect(await attempt({ userCode: 'clerk2' })).toMatchObject({
    status: 403,
    message: 'Program not active',
  });
});

test.each(['merchantCode', 'userCode', 'password', 'deviceId'])(
  'an oversized %s is refused before any hashing',
  async (field) => {
    const { message } = await attempt({ [field]: 'x'.repeat(5000) });
    expect(message).toMatch(`${field} must be at most`);
    expect(checks).not.toHaveBeenCalled();
  },
);

test('a burst of sign-ins is checked two at a time, while sales go through', async () => {
  const till = await world.onShift();
  let finishChecks = () => {};
  const checked = new Promise<boolean>((resolve) => (finishChecks = () => resolve(true)));
  checks.mockClear().mockReturnValue(checked);
  const burst = Promise.all(times(30, () => attempt()));
  await vi.waitFor(() => expect(checks).toHaveBeenCalledTimes(2), 30_000);
  await ok(till.sell(world.card(0), 500));
  expect(checks).toHaveBeenCalledTimes(2);
  finishChecks();
  expect(countCodes(await burst)).toEqual({ ok: 30 });
});

test('a password that is reset while it is being checked starts no session', async () => {
  const { user } = (await world.signedIn('clerk1')).identity;
  checks.mockImplementationOnce(async () => {
    const staff = world.server.database.updateTable('staff');
    await staff.set({ password_hash: 'another' }).where('id', '=', user.id).execute();
    return true;
  });
  expect((await attempt()).code).toBe('invalid_credentials');
});

describe('throttling', () => {
  const waitOf = async (answer: ReturnType<typeof attempt>) =>
    Number((await answer).headers.get('retry-after'));

  test.each(['clerk1', 'nobody'])(
    'five wrong passwords for %s start a wait that doubles from 30 s to 15 minutes',
    async (userCode) => {
      for (let n = 0; n < 4; n++) await attempt({ userCode, ...WRONG });
      for (const seconds of [30, 60, 120, 240, 480, 900, 900]) {
        const respelled = { userCode: ` ${userCode.toUpperCase()}`, ...WRONG };
        const beginning = await attempt(respelled);
        expect(beginning.code).toBe('invalid_credentials');
        expect(beginning.message).toMatch(/^Invalid credentials\. Too many .* Try again in \d/);
        expect(beginning.headers.get('retry-after')).toBe(String(seconds));
        const wait = await waitOf(attempt({ userCode }));
        expect(wait).toBeLessThanOrEqual(seconds);
        expect(wait).toBeGreaterThan(seconds - 10);
        world.server.advanceClock(seconds * 1000);
      }
    },
  );

  test('the right password waits too, then gets in and clears the count', async () => {
    for (let n = 0; n < 5; n++) await attempt(WRONG);
    expect(await attempt()).toMatchObject({ status: 429, code: 'too_many_attempts' });
    await ok(attempt({ userCode: 'clerk2' }));
    world.server.advanceClock(30_000);
    await ok(attempt());
    for (let n = 0; n < 4; n++) await attempt(WRONG);
    await ok(attempt());
  });

  test('of forty parallel guesses, five are answered', async () => {
    const guesses = times(40, (n) => attempt({ password: `guess-${n}` }));
    expect(countCodes(await Promise.all(guesses))).toEqual({
      invalid_credentials: 5,
      too_many_attempts: 35,
    });
  });

  test('a right guess that is overtaken by five wrong ones is not answered', async () => {
    checks.mockImplementationOnce(async () => {
      for (let n = 0; n < 5; n++) await attempt(WRONG);
      return true;
    });
    expect((await attempt()).code).toBe('too_many_attempts');
  });

  test("a stranger cannot lock a clerk out of the clerk's own till", async () => {
    const { deviceId } = await world.signedIn('clerk1');
    for (let n = 0; n < 5; n++) await attempt(WRONG);
    await ok(attempt({}, deviceId));
    expect((await attempt()).status).toBe(429);
    for (let n = 0; n < 5; n++) await attempt(WRONG, deviceId);
    expect((await attempt({}, deviceId)).status).toBe(429);
  });
});

test('sign-ins, failures and sign-outs are recorded, unmatched codes only as a hash', async () => {
  const till = new Tablet(world.server.url, randomUUID());
  const login = world.merchant.login('clerk1');
  await till.signIn({ ...login, ...WRONG });
  await till.signIn({ ...login, userCode: 'typed-my-password-here' });
  const { user } = await ok(till.signIn(login));
  await ok(till.post('/auth/sign-out'));
  const events = await world.server.database
    .selectFrom('events')
    .select(['kind as outcome', 'user_id', 'unmatched_codes_hash as hash'])
    .where('device_id', '=', till.deviceId)
    .orderBy('seq')
    .execute();
  expect(events).toEqual([
    { outcome: 'invalid_credentials', user_id: user.id, hash: null },
    { outcome: 'invalid_credentials', user_id: null, hash: expect.stringMatching(/^[\w-]{43}$/) },
    { outcome: 'signed_in', user_id: user.id, hash: null },
    { outcome: 'signed_out', user_id: user.id, hash: null },
  ]);
});
