import { expect, test } from 'vitest';
import { dailyLimitObstacle, pinObstacle, withoutCardObstacle } from '../src';

test.each([
  ...['482913', '246810', '000417', '123457', '112358'].map((pin) => [pin, null]),
  ...['000000', '121212', '907907'].map((pin) => [pin, 'repeats']),
  ...['123456', '654321', '567890', '890123', '210987'].map((pin) => [pin, 'counts']),
  ...['', '48291', '4829130', '48291x', '４８２９１３'].map((pin) => [pin, '6 digits']),
])('the PIN "%s": %s', (pin, obstacle) => {
  expect(pinObstacle(pin!)).toEqual(obstacle && expect.stringContaining(obstacle));
});

test('a limit is passed only above it, even when it is 0, and an unset one never', () => {
  const limits = { currency: 'USD', clerkDailyLimit: 0, approvalWithoutCardAbove: 0 };
  expect(dailyLimitObstacle(limits, 0)).toBeNull();
  expect(dailyLimitObstacle(limits, 1)?.code).toBe('approval_required');
  expect(withoutCardObstacle(limits, { type: 'redeem', amount: 1 })?.message).toMatch('$0.00');
  expect(withoutCardObstacle(limits, { type: 'visit', amount: 1 })).toBeNull();
  expect(dailyLimitObstacle({ currency: 'USD' }, 1)).toBeNull();
  expect(withoutCardObstacle({ currency: 'USD' }, { type: 'redeem', amount: 1 })).toBeNull();
});
