import { randomUUID } from 'node:crypto';
import { expect, test } from 'vitest';
import { buildServer } from '../../src/server';
import { PASSWORD } from '../support/merchants';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();

/** A Downtown shift with a sale, a batch and a voided batch on it. */
async function setScene() {
  const clerk = await world.onShift();
  const number = world.card(0);
  const sale = await ok(clerk.sell(number, 1000));
  const batch = await ok(clerk.batch([world.card(1)], 1000));
  await ok(
    (await world.onShift('manager1', 'downtown')).voidBatch(
      await ok(clerk.batch([world.card(3)], 1000)),
    ),
  );
  const undone = (await clerk.card(world.card(3))).recent[0]!;
  const bulk = { cardNumbers: [world.card(2)], amountEach: 1000 };
  return {
    clerk,
    number,
    sale,
    batch,
    undone,
    bulk,
    shiftId: clerk.shiftId,
    storeId: sale.storeId,
  };
}

type Scene = Awaited<ReturnType<typeof setScene>>;
type Walk = [
  aim: (scene: Scene) => { url?: string; body?: object },
  nobody: number,
  clerk: number,
  otherStoresManager: number,
  otherMerchantsManager: number,
];

const plain = () => ({});

// Everyone signed in has a shift of their own, and aims at the scene's records.
// prettier-ignore
const WALKS: Record<string, Walk> = {
  'GET /health': [plain, 200, 200, 200, 200],
  'POST /auth/sign-in': [() => ({ body: { ...world.merchant.login('clerk2'), deviceId: 'x' } }), 200, 200, 200, 200],
  'GET /auth/session': [plain, 401, 200, 200, 200],
  'POST /auth/sign-out': [plain, 401, 200, 200, 200],
  'POST /auth/lock': [plain, 401, 200, 200, 200],
  'POST /auth/unlock': [() => ({ body: { password: PASSWORD } }), 401, 200, 200, 200],
  'POST /auth/pin': [() => ({ body: { password: PASSWORD, pin: '482913' } }), 401, 200, 200, 200],
  'POST /auth/password': [() => ({ body: { password: PASSWORD, newPassword: 'plum-harbor-lantern' } }), 401, 200, 200, 200],
  'GET /approvers': [({ storeId }) => ({ url: `/approvers?storeId=${storeId}` }), 401, 200, 403, 404],
  'GET /tablets': [({ storeId }) => ({ url: `/tablets?storeId=${storeId}` }), 401, 403, 403, 404],
  'POST /tablets/:id/name': [({ clerk }) => ({ url: `/tablets/${clerk.identity.tablet!.id}/name`, body: { name: 'Bar' } }), 401, 403, 403, 404],
  'POST /tablets/:id/sign-out': [({ clerk }) => ({ url: `/tablets/${clerk.identity.tablet!.id}/sign-out` }), 401, 403, 403, 404],
  'GET /stores': [plain, 401, 200, 200, 200],
  'GET /program': [plain, 401, 200, 200, 200],
  'POST /shifts/open': [({ storeId }) => ({ body: { storeId } }), 401, 409, 403, 404],
  'GET /shifts/current': [plain, 401, 200, 200, 200],
  'GET /shifts': [({ storeId }) => ({ url: `/shifts?storeId=${storeId}` }), 401, 403, 403, 404],
  'GET /stores/:id/days/:date': [({ storeId }) => ({ url: `/stores/${storeId}/days/2027-03-01` }), 401, 403, 403, 404],
  'GET /shifts/:id': [({ shiftId }) => ({ url: `/shifts/${shiftId}` }), 401, 200, 403, 404],
  'POST /shifts/:id/close': [({ shiftId }) => ({ url: `/shifts/${shiftId}/close`, body: { posGiftSales: 0 } }), 401, 403, 403, 404],
  'GET /cards/:number': [({ number }) => ({ url: `/cards/${number}` }), 401, 200, 200, 404],
  'GET /cards/:number/transactions': [({ number }) => ({ url: `/cards/${number}/transactions` }), 401, 200, 200, 404],
  'POST /cards/:number/phone': [({ number }) => ({ url: `/cards/${number}/phone`, body: { phone: '2025550177' } }), 401, 200, 200, 404],
  'GET /accounts': [() => ({ url: '/accounts?phone=2025550143' }), 401, 200, 200, 200],
  'POST /transactions': [({ sale }) => ({ body: { type: 'void', voidsTxnId: sale.id, reason: 'x' } }), 401, 200, 409, 404],
  'GET /transactions': [({ shiftId }) => ({ url: `/transactions?shiftId=${shiftId}` }), 401, 200, 403, 404],
  'GET /transactions/:id': [({ sale }) => ({ url: `/transactions/${sale.id}` }), 401, 200, 403, 404],
  'POST /requests/:clientRef/settle': [({ sale }) => ({ url: `/requests/${sale.clientRef}/settle` }), 401, 200, 200, 200],
  'POST /batches/preview': [({ bulk }) => ({ body: bulk }), 401, 200, 200, 200],
  'POST /batches': [({ bulk, shiftId }) => ({ body: { ...bulk, shiftId } }), 401, 200, 409, 409],
  'GET /batches/:id': [({ batch }) => ({ url: `/batches/${batch.id}` }), 401, 200, 403, 404],
  'GET /batch-voids/:id': [({ undone }) => ({ url: `/batch-voids/${undone.id}` }), 401, 200, 403, 404],
  'POST /batches/:id/void': [({ batch }) => ({ url: `/batches/${batch.id}/void`, body: { reason: 'x' } }), 401, 403, 409, 404],
};

test('the table holds every route that the server has', async () => {
  const app = buildServer({ database: world.server.database });
  await app.ready();
  const parents: string[] = [];
  const mounted = [
    ...app.printRoutes({ commonPrefix: false }).matchAll(/^(.*)── (\S+) \((.*)\)$/gm),
  ];
  const routes = mounted.flatMap(([, indent, part, methods]) => {
    parents.splice((indent!.length - 1) / 4, Infinity, part!);
    const own = methods!.split(', ').filter((method) => method !== 'HEAD');
    return own.map((method) => `${method} ${parents.join('')}`);
  });
  await app.close();
  expect(routes.sort()).toEqual(Object.keys(WALKS).sort());
});

test.each(Object.entries(WALKS))('%s', async (route, [aim, ...expected]) => {
  const [method, path] = route.split(' ') as [string, string];
  const scene = await setScene();
  const outsider = await world.server.addMerchant();
  const people = [
    Object.assign(new Tablet(world.server.url), { shiftId: scene.shiftId }),
    scene.clerk,
    await world.onShift('manager2'),
    await tabletOnShift(world.server.url, outsider.login('manager1')),
  ];

  const answers = [];
  // The clerk goes last, so that the others find the records untouched.
  for (const index of [0, 3, 2, 1]) {
    const who = people[index]!;
    const { url = path, body } = aim(scene);
    const write = { clientRef: randomUUID(), shiftId: who.shiftId, ...body };
    answers[index] = await who.call(method, url, method === 'POST' ? write : undefined);
  }
  expect(answers.map((answer) => answer.status)).toEqual(expected);
  if (route === 'POST /auth/sign-in') return;
  const seenByOutsiders = JSON.stringify([answers[0]!.body, answers[3]!.body]);
  for (const secret of [scene.sale.merchantId, scene.storeId, world.card(0, 'loyalty')]) {
    expect(seenByOutsiders).not.toContain(secret);
  }
});
