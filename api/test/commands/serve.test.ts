import { randomUUID } from 'node:crypto';
import { once } from 'node:events';
import { existsSync, readFileSync, statSync } from 'node:fs';
import { request } from 'node:http';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import { sql } from 'kysely';
import { describe, expect, onTestFinished, test, vi } from 'vitest';
import { uniqueMerchant } from '../support/merchants';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { findPostgres, startTemporaryPostgres } from '../temporaryPostgres';
import { DATABASES, useServedLedger } from './bothDatabases';
import { PATIENCE, useCommandLine } from './commandLine';

describe.each(DATABASES)('giftcards serve on %s', (kind) => {
  const ledger = useServedLedger(kind);

  test('binds to loopback, with no built-in login', async () => {
    expect(ledger.url()).toMatch(/^http:\/\/127\.0\.0\.1:/);
    const login = { merchantCode: 'JUNIPER', userCode: 'clerk1', password: 'demo-clerk' };
    expect((await new Tablet(ledger.url()).signIn(login)).code).toBe('invalid_credentials');
  });

  test('finishes the request in hand on SIGTERM, and keeps it', async () => {
    const { card, tablet } = await ledger.newMerchant();
    const sale = request(`${tablet.url}/transactions`, {
      method: 'POST',
      headers: {
        authorization: `Bearer ${tablet.token}`,
        'content-type': 'application/json',
        expect: '100-continue',
      },
    });
    await once(sale, 'continue');
    const restarted = ledger.directly(async () => {});
    await vi.waitFor(() => expect(tablet.get('/health')).rejects.toThrow(), PATIENCE);

    sale.end(
      JSON.stringify({
        clientRef: randomUUID(),
        shiftId: tablet.shiftId,
        type: 'sell',
        cardNumber: card(0),
        amount: 2500,
      }),
    );
    const [reply] = await once(sale, 'response');
    expect(await json(reply)).toMatchObject({ balanceAfter: 2500 });
    await restarted;
    tablet.url = ledger.url();
    expect((await tablet.card(card(0))).balance).toBe(2500);
  });

  test('will not start on a database that a newer release has migrated', async () => {
    const fromTheFuture = sql`insert into kysely_migration values ('9999-later', '2999-01-01')`;
    await expect(ledger.directly((database) => fromTheFuture.execute(database))).rejects.toThrow(
      'A newer release has upgraded this database',
    );
  });
});

describe('the embedded database under the command line', { timeout: 120_000 }, () => {
  const { cwd, run, launch, save, startServer } = useCommandLine();

  test('a mistyped folder or a bad file is an error, and creates nothing', async () => {
    expect(await run(['verify', '--data', 'typo'])).toMatchObject({
      status: 1,
      err: expect.stringContaining('There is no database in'),
    });
    expect((await run(['apply', save({ merchant: {} }), '--data', 'typo'])).status).toBe(1);
    expect((await run(['apply', 'absent.json', '--data', 'typo'])).err).toMatch(
      /^ENOENT.*absent\.json'\n$/,
    );
    expect(existsSync(join(cwd, 'typo'))).toBe(false);
  });

  test.each([
    ['mysql://127.0.0.1/cards', 'must start with postgres://'],
    ['postgres://user:se#cr/et@127.0.0.1/cards', 'Percent-encode'],
    ['postgres://user:100%easy@127.0.0.1/cards', 'Percent-encode'],
  ])('DATABASE_URL=%s is refused without being repeated', async (url, message) => {
    const { status, err } = await run(['verify'], { DATABASE_URL: url });
    expect(status).toBe(1);
    expect(err).toContain(message);
    expect(err).not.toContain('127.0.0.1');
  });

  test.runIf(findPostgres())('a DATABASE_URL without its password ends the command', async () => {
    const cluster = await startTemporaryPostgres({ authentication_timeout: '10min' });
    onTestFinished(cluster.close);
    const url = new URL(cluster.url);
    url.password = '';
    expect(await run(['verify'], { DATABASE_URL: url.href, PGPASSWORD: '' })).toMatchObject({
      status: 1,
      err: 'PostgreSQL asks for a password, and DATABASE_URL has none.\n',
    });
  });

  test('help exits 0 and a mistake in usage exits 2', async () => {
    expect(await run(['report', '--help'])).toMatchObject({
      status: 0,
      out: expect.stringContaining('--data'),
    });
    for (const args of [[], ['frieze'], ['apply'], ['serve', '--port', '80x']]) {
      expect((await run(args)).status).toBe(2);
    }
  });

  test('commands started together take turns', async () => {
    const files = [1, 2].map((nth) => save(uniqueMerchant().program, `${nth}.json`));
    const results = await Promise.all(files.map((file) => run(['apply', file, '--data', 'turns'])));
    expect(results).toMatchObject([{ status: 0 }, { status: 0 }]);
    expect((await run(['--data', 'turns', 'verify'])).out).toContain('Checked 3,200 cards');
  });

  test('one server has the folder, and obeys only those who can read it', async () => {
    const server = await startServer(['serve', '--data', 'held']);
    expect(await run(['serve', '--data', 'held', '--port', '0'])).toMatchObject({
      status: 1,
      err: expect.stringContaining('Another giftcards process'),
    });
    expect(
      (await run(['serve', '--data', 'held2', '--port', new URL(server.url).port])).err,
    ).toContain('is in use');

    const relayFile = join(cwd, 'held/server.json');
    expect(statSync(relayFile).mode & 0o077).toBe(0);
    const { port, secret } = JSON.parse(readFileSync(relayFile, 'utf8'));
    for (const authorization of ['', '0'.repeat(secret.length)]) {
      const call = { method: 'POST', headers: { authorization }, body: '{"name":"verifyLedger"}' };
      expect((await fetch(`http://127.0.0.1:${port}`, call)).status).toBe(401);
    }
    expect((await server.stop()).status).toBe(0);
    expect(existsSync(relayFile)).toBe(false);
  });

  test('an apply that is interrupted has already shown the passwords of the users that it adds', async () => {
    const { program, login } = uniqueMerchant();
    delete program.staff[0]!.password;
    program.cardRanges[0]!.count = 75_000;
    const server = await startServer(['serve', '--data', 'interrupted']);
    const applying = launch(['apply', save(program), '--data', 'interrupted']);
    await vi.waitFor(() => expect(applying.seen.err).toContain('Issuing cards'), PATIENCE);
    const { out } = await applying.stop('SIGINT');
    const password = /^ {2}clerk1 +(\S+)$/m.exec(out)![1];
    expect(out).not.toContain('Added');
    await ok(new Tablet(server.url).signIn({ ...login('clerk1'), password }));
    await server.stop();
  });

  test('a server killed in the middle of an apply loses no sale, half-applies nothing and blocks nobody', async () => {
    const { program, card, login } = uniqueMerchant();
    const server = await startServer(['serve']);
    await run(['apply', save(program)]);
    await ok((await tabletOnShift(server.url, login('clerk1'))).sell(card(0), 2500));

    program.cardRanges[0]!.count = 2_000_000;
    const applying = launch(['apply', save(program)]);
    await vi.waitFor(() => expect(applying.seen.err).toContain('Issuing cards'), PATIENCE);
    await server.stop('SIGKILL');
    expect(await applying.ended).toMatchObject({
      status: 1,
      err: expect.stringContaining('The server stopped'),
    });
    expect((await run(['verify'])).out).toBe(
      'Checked 1,600 cards, 1 transaction and 1 shift. Everything agrees with the ledger.\n',
    );
  });
});
