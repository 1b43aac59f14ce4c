import { randomUUID } from 'node:crypto';
import { expect, test, vi } from 'vitest';
import { REFUSALS_AT_ONCE } from '../../src/services/ledger/refusalLimit';
import { ok } from '../support/tablet';
import { countCodes, times, useWorld } from '../support/world';

const world = useWorld();

test('a flood of refusals and cancellations is turned away, and stops no sale or repeat', async () => {
  const [till, colleague] = [await world.onShift('clerk1'), await world.onShift('clerk2')];
  const clock = vi.spyOn(performance, 'now').mockReturnValue(Math.ceil(performance.now()));
  const settle = () => till.post(`/requests/${randomUUID()}/settle`, {});
  const first = { clientRef: randomUUID() };
  expect((await till.redeem(world.card(0), 100, first)).code).toBe('card_not_active');
  for (let sent = 1; sent < REFUSALS_AT_ONCE; sent += 37) {
    expect(countCodes(await Promise.all(times(37, settle)))).toEqual({ ok: 37 });
  }

  const again = await world.handOver(till, 'clerk1');
  Object.assign(till, { token: again.token });
  const late = { clientRef: randomUUID() };
  expect(await settle()).toMatchObject({ status: 429, code: 'too_many_attempts' });
  expect((await till.redeem(world.card(0), 100, late)).status).toBe(429);
  expect((await colleague.redeem(world.card(0), 100)).code).toBe('card_not_active');
  await ok(till.sell(world.card(0), 2500));
  expect((await till.redeem(world.card(0), 100, first)).code).toBe('card_not_active');
  await ok(till.redeem(world.card(0), 100, late));

  clock.mockReturnValue(performance.now() + 1000);
  await ok(settle());
  clock.mockRestore();
});
