import { expect, test } from 'vitest';
import { replacePassword } from '../../src/operator/provisioning/replacePassword';
import { ENDPOINTS } from '../../src/routes';
import { PASSWORD, PIN } from '../support/merchants';
import { ok, Tablet } from '../support/tablet';
import { HOUR, times, useWorld } from '../support/world';

const world = useWorld();
const WRONG_PIN = { pin: '905172' };
const NEW_PASSWORD = 'plum harbor lantern';

async function lockedWithPin() {
  const till = await world.onShift();
  await ok(till.setPin(PIN));
  await ok(till.lock());
  return till;
}

test('a locked token serves only to lock, unlock or sign out, and then works again', async () => {
  const till = await lockedWithPin();
  const colleague = await world.handOver(till, 'clerk2');
  const open = ['/health', '/auth/sign-in', '/auth/lock', '/auth/unlock', '/auth/sign-out'];
  for (const { method, path } of ENDPOINTS.filter((route) => !open.includes(route.path))) {
    const answer = await till.call(method, path.replace(/:\w+/, 'x'));
    expect([path, answer.status, answer.code]).toEqual([path, 401, 'session_locked']);
  }
  await ok(till.lock());
  await ok(colleague.sell(world.card(0), 500));

  const { token, ...identity } = till.identity;
  expect(await ok(till.unlock({ pin: PIN }))).toEqual({ ...identity, hasPin: true });
  expect(await ok(till.sell(world.card(1), 500))).toMatchObject({ userName: 'Demo Clerk' });
  await ok(till.lock());
  await ok(till.post('/auth/sign-out'));
  expect([till.token, (await till.unlock({ pin: PIN })).code]).toEqual([token, 'session_ended']);
  expect(await world.events('pin_set', 'locked', 'unlocked')).toMatchObject(
    ['pin_set', 'locked', 'unlocked', 'locked'].map((kind) => ({
      kind,
      userId: identity.user.id,
      deviceId: till.deviceId,
    })),
  );
});

test('a PIN starts no session, and lengthens none', async () => {
  const till = await lockedWithPin();
  const login = { ...world.merchant.login('clerk1'), password: PIN, pin: PIN };
  expect((await new Tablet(world.server.url).signIn(login)).code).toBe('invalid_credentials');
  world.server.advanceClock(11 * HOUR);
  await ok(till.unlock({ pin: PIN }));
  world.server.advanceClock(HOUR);
  expect((await till.unlock({ pin: PIN })).code).toBe('session_ended');
});

test('five wrong PINs in a row turn it off, until the password is given', async () => {
  const till = await lockedWithPin();
  for (let n = 0; n < 4; n++) await till.unlock(WRONG_PIN);
  await ok(till.unlock({ pin: PIN }));
  await ok(till.lock());

  const messages = [];
  for (const secret of [...times(5, () => WRONG_PIN), { pin: PIN }]) {
    const { code, message } = await till.unlock(secret);
    expect(code).toBe('invalid_credentials');
    messages.push(message);
  }
  expect(messages.slice(2)).toEqual([
    'Wrong PIN. 2 tries left.',
    'Wrong PIN. 1 try left.',
    ...times(2, () => 'This PIN is turned off after 5 wrong tries. Use the password.'),
  ]);
  expect((await till.get('/stores')).code).toBe('session_locked');
  expect(await world.events('wrong_pin')).toHaveLength(10);
  expect(await world.events('pin_turned_off')).toHaveLength(1);
  expect((await ok(till.unlock({ password: PASSWORD }))).hasPin).toBe(true);
  await ok(till.unlock({ pin: PIN }));
});

test('a scan, no secret or both secrets spend no try', async () => {
  const till = await lockedWithPin();
  for (const secret of [{ pin: world.card(0) }, {}, { ...WRONG_PIN, password: PASSWORD }]) {
    expect((await till.unlock(secret)).code).toBe('invalid_request');
  }
  expect((await till.unlock(WRONG_PIN)).message).toBe('Wrong PIN. 4 tries left.');
});

test("wrong passwords in a session share that tablet's wait with sign-in, which a PIN skips", async () => {
  const till = await world.signedIn('clerk1');
  await ok(till.setPin(PIN));
  const password = 'not-the-password';
  const answers = [
    await till.setPin('739184', password),
    await till.post('/auth/password', { password, newPassword: NEW_PASSWORD }),
    await till.signIn({ ...world.merchant.login('clerk1'), password }),
    await till.unlock({ password }),
    await till.unlock({ password }),
    await till.unlock({ password: PASSWORD }),
  ];
  expect(answers.map(({ status }) => status)).toEqual([401, 401, 401, 401, 401, 429]);
  expect(answers[4]!.message).toBe('Wrong password. Too many wrong passwords. Try again in 30 s.');
  await ok(till.unlock({ pin: PIN }));
});

test('a run or a repeat is no PIN', async () => {
  const till = await world.signedIn('clerk1');
  for (const pin of ['123456', '111111', '12345'])
    expect((await till.setPin(pin)).status).toBe(400);
  expect((await ok(till.get('/auth/session'))).hasPin).toBe(false);
  expect((await till.unlock({ pin: '123456' })).message).toBe('No PIN is set. Use the password.');
});

test("a user's own new password ends their other sessions, and keeps this one and the PIN", async () => {
  const [till, other] = [await world.signedIn('clerk1'), await lockedWithPin()];
  const change = (newPassword: string) =>
    till.post('/auth/password', { password: PASSWORD, newPassword });
  const weak = ['short', 'Password1', 'iloveyou', 'zzzzzzzzzzzzz', 'Clerk-2027!', PASSWORD];
  for (const password of weak) expect((await change(password)).status, password).toBe(400);

  await ok(change(NEW_PASSWORD));
  expect((await ok(till.get('/auth/session'))).hasPin).toBe(true);
  expect((await other.unlock({ pin: PIN })).code).toBe('session_ended');
  const login = world.merchant.login('clerk1');
  expect((await other.signIn(login)).code).toBe('invalid_credentials');
  await ok(other.signIn({ ...login, password: NEW_PASSWORD }));
  expect(await world.events('password_changed')).toHaveLength(1);
});

test("the operator's reset clears the PIN, and what the operator changes is recorded once", async () => {
  const till = await lockedWithPin();
  const { server, merchant } = world;
  const login = { ...merchant.login('clerk1'), password: NEW_PASSWORD };
  await replacePassword({ database: server.database, onProgress: () => {} }, login);
  expect((await ok(till.signIn(login))).hasPin).toBe(false);
  for (const act of [server.freeze, server.freeze, server.unfreeze]) await act(world.card(0));
  for (let n = 0; n < 2; n++) await world.change(({ merchant }) => (merchant.idleLockMinutes = 0));

  const kinds = ['program_applied', 'password_reset', 'card_frozen', 'card_unfrozen'] as const;
  const events = await world.events(...kinds);
  const details = { cardLast4: world.card(0).slice(-4) };
  expect(events).toMatchObject([
    { kind: 'program_applied', userId: null, deviceId: null },
    { kind: 'password_reset', userId: till.identity.user.id, deviceId: null },
    { kind: 'card_frozen', details },
    { kind: 'card_unfrozen', details },
    { details: { changes: [`Changed merchant ${merchant.code}: idleLockMinutes 15 → 0`] } },
  ]);
  expect(JSON.stringify(events.map((event) => event.details))).not.toMatch(/\d{10}/);
});
