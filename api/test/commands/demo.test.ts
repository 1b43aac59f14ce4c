import { describe, expect, test } from 'vitest';
import { LOOPBACK_PINS } from '../../src/operator/demo/demoProgram';
import { ok, Tablet, tabletOnShift } from '../support/tablet';
import { useCommandLine } from './commandLine';

function printedLogin(out: string, userCode: string) {
  const [, merchantCode, password] = new RegExp(`(\\S+) +${userCode} +(\\S+)`).exec(out)!;
  return { merchantCode, userCode, password };
}

const printedPin = (out: string, userCode: string) => ({
  pin: new RegExp(`${userCode} +\\S+ +(\\S+)`).exec(out)![1]!,
});

const printedCard = (out: string, now: string) =>
  /\d+/.exec(out.split('\n').find((line) => line.endsWith(now))!)![0];

describe('giftcards demo', { timeout: 120_000 }, () => {
  const { run, startServer } = useCommandLine();

  test('prints logins and cards that work, ignores DATABASE_URL, and keeps its data', async () => {
    const first = await startServer(['demo'], { DATABASE_URL: 'not even an address' });
    const { out } = first.seen;
    const tablet = await tabletOnShift(first.url, printedLogin(out, 'clerk1'));
    await ok(new Tablet(first.url).signIn(printedLogin(out, 'manager1')));
    await ok(tablet.sell(printedCard(out, 'not sold yet'), 2500));
    await ok(tablet.redeem(printedCard(out, '$50.00, 42 points'), 1000));
    expect((await tablet.card(printedCard(out, ' frozen'))).state).toBe('frozen');
    const phone = encodeURIComponent(/Phone lookup +(.+)/.exec(out)![1]!);
    expect((await ok(tablet.get(`/accounts?phone=${phone}`))).accounts).toMatchObject([
      { cards: [{}, {}] },
    ]);
    expect((await tablet.shift()).tabletName).toBe('Till 1');
    await ok(tablet.unlock(printedPin(out, 'clerk1')));
    const approval = { userCode: 'manager1', ...printedPin(out, 'manager1') };
    await ok(tablet.close(undefined, { posGiftSales: 2500, posGiftRedeems: 1000, approval }));
    await ok(tablet.setPin('482913', 'demo-clerk'));
    expect((await first.stop('SIGINT')).status).toBe(0);

    const second = await startServer(['demo']);
    expect(printedPin(second.seen.out, 'clerk1').pin).toBe('(changed)');
    expect(second.seen.out).toContain('$40.00, 42 points');
    expect(printedCard(second.seen.out, 'not sold yet')).not.toBe(printedCard(out, 'not sold yet'));
    expect((await run(['verify', '--data', 'giftcards-data/demo'])).out).toContain(
      '10 transactions and 2 shifts. Everything agrees',
    );
    expect((await run(['verify'])).err).toContain('There is no database');
  });

  test('--lan has its own data and generated passwords, the same at each start', async () => {
    const first = await startServer(['demo', '--lan']);
    const login = printedLogin(first.seen.out, 'clerk1');
    expect(first.seen.out).toContain('demo-lan');
    expect((await new Tablet(first.url).signIn({ ...login, password: 'demo-clerk' })).code).toBe(
      'invalid_credentials',
    );
    await first.stop();

    const second = await startServer(['demo', '--lan']);
    expect(printedLogin(second.seen.out, 'clerk1')).toEqual(login);
    const tablet = new Tablet(second.url);
    await ok(tablet.signIn(login));
    await ok(tablet.unlock(printedPin(first.seen.out, 'clerk1')));
    expect(printedPin(second.seen.out, 'clerk1').pin).not.toBe(LOOPBACK_PINS.clerk1);
  });
});
