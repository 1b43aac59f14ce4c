import { expect, test } from 'vitest';
import { createSignInQueue } from '../src/services/auth/signInQueue';

test('past 250 waiting, a sign-in is told to retry; the line then clears, failures and all', async () => {
  const queue = createSignInQueue();
  let fail = () => {};
  const blocked = new Promise((_resolve, reject) => (fail = () => reject(new Error('Wrong'))));
  const admitted = Promise.allSettled(Array.from({ length: 252 }, () => queue(() => blocked)));
  await expect(queue(async () => 'in')).rejects.toMatchObject({
    status: 429,
    retryAfterSeconds: 5,
  });
  fail();
  await admitted;
  expect(await queue(async () => 'in')).toBe('in');
});
