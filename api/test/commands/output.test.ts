import { existsSync } from 'node:fs';
import { beforeAll, describe, expect, test } from 'vitest';
import { uniqueMerchant } from '../support/merchants';
import { useCommandLine } from './commandLine';

const { run, save, shell, startServer } = useCommandLine();
const { program, code, card } = uniqueMerchant();

beforeAll(async () => {
  await startServer(['serve']);
  await run(['apply', save(program)]);
});

describe.each([
  ['cards', card(0)],
  ['report', `${code} --from 2027-03-01 --to 2027-03-31`],
  ['password', `${code} clerk1`],
])('giftcards %s', (command, args) => {
  test('ends quietly when its reader has gone', () => {
    const { status, stderr } = shell(`giftcards ${command} ${args} | true`);
    expect(stderr).not.toContain('EPIPE');
    expect(status).toBe(0);
  });

  test.runIf(existsSync('/dev/full'))('fails in one line when the disk is full', () => {
    const { status, stderr } = shell(`giftcards ${command} ${args} > /dev/full`);
    expect(stderr.replace(/.*…\n|Using .*\n/g, '')).toBe(
      'ENOSPC: no space left on device, write\n',
    );
    expect(status).toBe(1);
  });
});

test('apply adds no user whose password it could not show', async () => {
  program.staff.push({ ...program.staff[0]!, userCode: 'unseen', password: undefined });
  expect(shell(`giftcards apply ${save(program)} | true`).status).toBe(1);
  expect((await run(['apply', save(program)])).out).toContain('Added user unseen');
});
