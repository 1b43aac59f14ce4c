import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();
const { card } = world;
const PHONE = '2025550143';
const STRAY = 'password-in-the-wrong-field';

/** Every route that meets a secret, used rightly and wrongly. */
async function workADay() {
  const till = await world.onShift('manager1', 'downtown');
  await till.signIn({ ...world.merchant.login(card(0)), merchantCode: STRAY });
  await till.signIn(world.merchant.login(STRAY));
  const sale = await ok(till.sell(card(0), 1000));
  await till.sell(card(0), 1000);
  const reason = `Swiped ;${card(0)}=2912? for (202) 555-0143`;
  const reversal = await ok(till.void(sale, { reason }));
  await ok(till.voidBatch(await ok(till.batch([card(1), card(5000)], 1000)), { reason }));
  await till.card(card(0));
  await ok(till.get(`/accounts?phone=${PHONE}`));
  const echoes = [];
  for (const path of [`/${STRAY}/${card(0)}?token=${till.token}`, `/cards/${card(0)}%`]) {
    echoes.push(await (await fetch(till.url + path)).text());
  }
  const secrets = [world.merchant.password, STRAY, till.token.split('.')[1]!];
  return { reversal, echoes, secrets, numbers: [card(0), card(1), card(5000), PHONE] };
}

async function dump(table: string) {
  const all = sql`select to_json(t)::text as row from ${sql.table(table)} t`;
  return JSON.stringify((await all.execute(world.server.database)).rows);
}

test('the log and the refusals hold no password, token, card or phone number', async () => {
  const { echoes, secrets, numbers } = await workADay();
  const routes = world.logLines.map((line) => JSON.parse(line).route);
  expect(routes).toEqual(expect.arrayContaining(['GET /cards/:number', 'GET (unknown route)']));
  const text = [...world.logLines, ...echoes].join('');
  for (const secret of [...secrets, ...numbers]) expect(text).not.toContain(secret);
});

test('a database error that quotes a card is logged without it, and told to no tablet', async () => {
  const till = await world.onShift();
  await sql
    .raw(
      `create function fail() returns trigger language plpgsql as $$
        begin raise exception 'Broke on %', new.number using detail = new::text; end $$;
      create trigger fail before update on cards for each row execute function fail()`,
    )
    .execute(world.server.database);
  const answer = await till.sell(card(0), 1000);
  await sql`drop function fail cascade`.execute(world.server.database);
  expect([answer.status, answer.message]).toEqual([500, 'The server met an unexpected error.']);
  expect(JSON.parse(world.logLines.at(-1)!).err.message).toBe(`Broke on ••••${card(0).slice(-4)}`);
  expect(world.logLines.join('')).not.toContain(card(0));
});

test('reasons, first results and sign-in records store none of them either', async () => {
  const { reversal, secrets, numbers } = await workADay();
  expect(reversal.reason).toMatch(/^Swiped ;••••\d{4}=2912\? for \(••••0143$/);
  for (const table of [
    'stored_results',
    'batches',
    'sessions',
    'events',
    'lookups',
    'sign_in_throttles',
    'staff',
  ]) {
    const text = await dump(table);
    for (const secret of [...secrets, ...numbers]) expect(text).not.toContain(secret);
  }
  expect(await dump('staff')).toContain('$argon2id$v=19$m=19456,t=2,p=1$');
});

test("every reply is uncached, carries the security headers and has the server's time", async () => {
  world.server.setClock('2031-05-06T07:08:00Z');
  for (const path of ['/health', '/stores', '/nowhere', '/cards/%']) {
    const headers = Object.fromEntries((await fetch(world.server.url + path)).headers);
    expect(headers).toMatchObject({
      date: expect.stringContaining('06 May 2031 07:08'),
      'cache-control': 'no-store',
      'content-type': 'application/json; charset=utf-8',
      'x-content-type-options': 'nosniff',
      'cross-origin-resource-policy': 'same-origin',
      'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    });
  }
});
