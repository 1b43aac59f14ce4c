import type { TabletsReply } from '@giftcards/rules';
import { expect, test, vi } from 'vitest';
import { PASSWORD } from '../support/merchants';
import { ok, type Tablet } from '../support/tablet';
import { HOUR, MINUTE, useWorld } from '../support/world';

const world = useWorld();
const idOf = (till: Tablet) => till.identity.tablet!.id;
const listed = async (manager: Tablet, store: string) =>
  (await ok(manager.get<TabletsReply>(`/tablets?storeId=${manager.storeId(store)}`))).tablets;

test("tablets are numbered within their store, and one that moves takes no other's name", async () => {
  const tills = [await world.onShift(), await world.signedIn('clerk2')];
  const [harbor, mover] = [await world.onShift('manager2'), await world.onShift('manager2')];
  const names = [...tills, harbor, mover].map((till) => till.identity.tablet!.name);
  expect(names).toEqual(['Till 1', 'Till 2', 'Till 1', 'Till 2']);
  await ok(mover.close());
  const manager = await world.handOver(mover, 'manager1');
  expect(await ok(manager.open('downtown'))).toMatchObject({
    tabletId: idOf(mover),
    tabletName: 'Till 3',
  });
  const ids = async (store: string) => (await listed(manager, store)).map(({ id }) => id);
  expect(await ids('downtown')).toEqual([...tills, mover].map(idOf));
  expect(await ids('harbor')).toEqual([idOf(harbor)]);
});

test('a new name shows on the open shift, and changes no closed report', async () => {
  const [till, other] = [await world.onShift('manager1', 'downtown'), await world.onShift()];
  const rename = (name: string) => till.post(`/tablets/${idOf(till)}/name`, { name });
  const closed = await ok(till.close());
  await ok(till.open('downtown'));
  for (const name of [' ', 'x'.repeat(31), 'till  2'])
    expect((await rename(name)).status).toBe(400);
  expect((await ok(rename(world.card(0)))).name).toBe(`••••${world.card(0).slice(-4)}`);
  expect((await ok(rename(' Front  bar '))).name).toBe('Front bar');
  expect((await other.shift(till.shiftId)).tabletName).toBe('Front bar');
  expect((await ok(till.get('/auth/session'))).tablet).toEqual({
    id: idOf(till),
    name: 'Front bar',
  });
  expect(await till.shift(closed.id)).toEqual({ ...closed, tabletName: 'Till 1' });
  expect((await till.close(closed.id)).message).toBe('The shift on Till 1 is already closed.');
});

test('a manager sees who is signed in, and when the tablet was last seen', async () => {
  const till = await world.onShift();
  await ok((await world.handOver(till, 'manager1')).post('/auth/sign-out'));
  await world.handOver(till, 'clerk2');
  await ok(till.lock());
  world.server.advanceClock(11 * HOUR);
  const manager = await world.signedIn('manager1');
  const seen = async () => {
    const { lastSeenAt, signedIn } = (await listed(manager, 'downtown'))[0]!;
    const ago = world.server.now().getTime() - Date.parse(lastSeenAt);
    return { hoursAgo: Math.round(ago / HOUR), signedIn };
  };
  expect(await seen()).toEqual({
    hoursAgo: 11,
    signedIn: [
      { userName: 'Demo Clerk', locked: true },
      { userName: 'Second Clerk', locked: false },
    ],
  });
  await till.get('/stores');
  await vi.waitFor(async () => expect((await seen()).hoursAgo).toBe(0), 30_000);
  world.server.advanceClock(HOUR + MINUTE);
  expect(await seen()).toEqual({ hoursAgo: 1, signedIn: [] });
  await world.handOver(till, 'clerk1');
  expect((await seen()).hoursAgo).toBe(0);
});

test('signing a lost tablet out ends its sessions, locked ones too, and no others', async () => {
  const [lost, other] = [await world.onShift(), await world.onShift()];
  const locked = await world.handOver(lost, 'manager1');
  await ok(locked.lock());
  const manager = await world.signedIn('manager1');
  await ok(manager.post(`/tablets/${idOf(lost)}/sign-out`));
  await ok(manager.close(lost.shiftId));
  for (const answer of [await lost.open(), await locked.unlock({ password: PASSWORD })]) {
    expect(answer.body).toEqual({
      code: 'session_ended',
      message: 'A manager signed this tablet out. Sign in to continue.',
    });
  }
  await ok(other.sell(world.card(0), 500));
  expect(await world.events('tablet_signed_out')).toMatchObject([
    { userId: manager.identity.user.id, details: { tabletId: idOf(lost), tabletName: 'Till 1' } },
  ]);
  expect(idOf(await world.handOver(lost, 'clerk1'))).toBe(idOf(lost));
});
