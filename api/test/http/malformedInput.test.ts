import { randomUUID } from 'node:crypto';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ok, type Tablet } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();

async function sendRaw(till: Tablet, path: string, body?: BodyInit, type = 'application/json') {
  const headers = { authorization: `Bearer ${till.token}`, 'content-type': type };
  const response = await fetch(till.url + path, { method: body ? 'POST' : 'GET', headers, body });
  return [response.status, ((await response.json()) as { message?: string }).message];
}

test.each([
  ['{"type": ', 400, 'The body is not valid JSON.'],
  ['{"__proto__": {"type": "sell"}}', 400, 'The body is not valid JSON.'],
  ['null', 400, 'The body must be a JSON object.'],
  ['[]', 400, 'The body must be a JSON object.'],
  [
    '{}',
    400,
    'type must be one of sell, load, redeem, visit, rewardRedeem, refund, cashOut, replace, void.',
  ],
  [Buffer.from('{"reason":"caf\xe9"}', 'latin1'), 400, 'The body must be UTF-8.'],
  ['['.repeat(50_000) + ']'.repeat(50_000), 400, 'The body must be a JSON object.'],
  [`"${'x'.repeat(200_000)}"`, 413, 'The body must be at most 128 KB.'],
])('bad body %#', async (body, status, message) => {
  const till = await world.signedIn('clerk1');
  expect(await sendRaw(till, '/transactions', body)).toEqual([status, message]);
});

test('a body that is not sent as JSON is told so', async () => {
  const till = await world.signedIn('clerk1');
  for (const type of ['text/plain', 'application/x-www-form-urlencoded', 'nonsense']) {
    expect(await sendRaw(till, '/transactions', '{}', type)).toEqual([
      400,
      'Content-Type must be application/json.',
    ]);
  }
});

test('a write with nothing to say needs no body', async () => {
  const till = await world.signedIn('clerk1');
  await ok(till.call('POST', `/requests/${randomUUID()}/settle`));
});

test.each([
  ['amount', 12.5],
  ['amount', -1],
  ['amount', '500'],
  ['amount', 1e21],
  ['amount', 2 ** 53],
  ['amount', null],
  ['cardNumber', 6035710000000018],
  ['cardNumber', '6035 7100 0000 0018'],
  ['cardNumber', '603571000000001\0'],
  ['shiftId', 'a\0b'],
  ['shiftId', { $ne: null }],
  ['clientRef', 'not-a-uuid'],
  ['items', 'latte'],
])('a bad %s (%j) is named', async (field, value) => {
  const till = await world.onShift();
  const answer = await till.visit(world.card(0, 'loyalty'), 500, { [field]: value });
  expect([answer.status, answer.message?.split(' ')[0]]).toEqual([400, field]);
});

test.each([
  ['/cards/123', 400, 'number must be 10 to 24 digits.'],
  ['/cards/%E0%A4%A', 400, 'The URL is not validly encoded.'],
  [`/cards/${'6'.repeat(200)}`, 400, 'The URL has a part that is too long.'],
  ['/shifts/a%00b', 400, 'id must not contain control characters.'],
  ['/shifts/%27;--', 404, 'This shift was not found.'],
  ['/transactions', 400, 'shiftId or reference must be given.'],
  ['/transactions?shiftId=a&shiftId=b', 400, 'shiftId must be text.'],
  ['/accounts?phone=%00', 400, 'phone must not contain control characters.'],
  ['/nowhere', 404, 'There is no such route.'],
])('GET %s', async (path, status, message) => {
  expect(await sendRaw(await world.signedIn('clerk1'), path)).toEqual([status, message]);
});

test('no value in any field of any write is a server error', async () => {
  const till = await world.onShift('manager1', 'downtown');
  const cardNumber = world.card(0);
  const sale = await ok(till.sell(cardNumber, 50_000));
  const batch = await ok(till.batch([world.card(1)], 500));
  const { rewards, products } = await till.program();
  const reason = 'Entered in error';
  const writes: [string, Record<string, unknown>][] = [
    ['/auth/sign-in', { ...world.merchant.login('clerk2'), deviceId: 'spare' }],
    ['/shifts/open', { storeId: sale.storeId }],
    [`/shifts/${(await world.onShift()).shiftId}/close`, { posGiftSales: 0, posGiftRedeems: 0 }],
    ['/transactions', { type: 'redeem', cardNumber, amount: 1, amountDue: 2 }],
    [
      '/transactions',
      { type: 'visit', cardNumber, amount: 1, items: [{ productId: products[0]!.id, qty: 1 }] },
    ],
    ['/transactions', { type: 'rewardRedeem', cardNumber, rewardId: rewards[0]!.id }],
    ['/transactions', { type: 'void', voidsTxnId: sale.id, reason }],
    ['/batches', { cardNumbers: [world.card(2)], amountEach: 500 }],
    [`/batches/${batch.id}/void`, { reason }],
  ];
  const fields = writes.flatMap(([path, body]) =>
    ['clientRef', 'shiftId', ...Object.keys(body)].map((field) => ({ path, body, field })),
  );
  const awkward = fc.constantFrom(
    '\0',
    '\ud800',
    'a\\u0000',
    '"\'\\',
    '😀'.repeat(30),
    2 ** 31,
    -0,
  );
  const value = fc.oneof(awkward, fc.array(awkward), fc.jsonValue({ stringUnit: 'binary' }));
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...fields), value, async ({ path, body, field }, odd) => {
      expect((await till.write(path, { ...body, [field]: odd })).status).toBeLessThan(500);
    }),
    { seed: 5, numRuns: 500 },
  );
});
