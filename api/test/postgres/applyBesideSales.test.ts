// Each test stops `apply` at a lock, and lets the counter work meanwhile.
import { sql, type RawBuilder } from 'kysely';
import { expect, test, vi } from 'vitest';
import { applyProgram } from '../../src/operator/provisioning/applyProgram';
import { replacePassword } from '../../src/operator/provisioning/replacePassword';
import { ok, Tablet } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();
const { card } = world;

async function untilWaiting(count: number) {
  const waiting = sql`select from pg_stat_activity
    where datname = current_database() and wait_event_type = 'Lock'`;
  await vi.waitFor(
    async () => expect((await waiting.execute(world.server.database)).rows).toHaveLength(count),
    3000,
  );
}

/** Applies the program, held up by `obstacle` until `meanwhile` is done. Gives what it would say. */
async function applyPast(obstacle: RawBuilder<unknown>, meanwhile: () => Promise<unknown>) {
  const { database } = world.server;
  const { outcome } = await database.transaction().execute(async (holder) => {
    await sql`savepoint obstacle`.execute(holder);
    await obstacle.execute(holder);
    const outcome = applyProgram(database, world.merchant.program).then(
      ({ changes }) => changes.join('\n'),
      (error: Error) => error.message,
    );
    await untilWaiting(1);
    await meanwhile();
    await sql`rollback to obstacle`.execute(holder);
    return { outcome };
  });
  return outcome;
}

/** Grows the last range, and stops the issue at its new card. */
function applyWhileIssuing(meanwhile: () => Promise<unknown>) {
  const next = card(world.merchant.program.cardRanges[2]!.count++, 'loyalty');
  const rival = sql`insert into cards (merchant_id, number, kind)
    select merchant_id, ${next}, kind from cards where number = ${card(0, 'loyalty')}`;
  return applyPast(rival, meanwhile);
}

const lockOf = (number: string) =>
  sql`select from cards where number = ${number} for no key update`;

test('a password replaced meanwhile stays, and no hash is printed', async () => {
  const { program, code, login } = world.merchant;
  const password = 'replaced-meanwhile';
  program.staff[0]!.displayName = 'Renamed';
  program.staff.push({ ...program.staff[0]!, userCode: 'clerk3' });
  const said = await applyWhileIssuing(() =>
    replacePassword(
      { database: world.server.database, onProgress: () => {} },
      { merchantCode: code, userCode: 'clerk1', password },
    ),
  );
  expect(said).toMatch(/^Changed user clerk1: displayName "[\w ]+" → "Renamed"$/m);
  await ok(new Tablet(world.server.url).signIn({ ...login('clerk1'), password }));
});

test('sign-ins and sales go on while cards are issued, and a sale stops a change of kind', async () => {
  const { program } = world.merchant;
  program.staff[0]!.displayName = 'Renamed';
  const sold = card(0);
  program.cardRanges[0]!.kind = 'gift';
  const said = await applyWhileIssuing(async () => {
    await ok((await world.onShift('clerk1')).sell(sold, 2500));
  });
  expect(said).toContain('cannot change from "both"');
  expect(await (await world.onShift()).card(sold)).toMatchObject({
    kind: 'both',
    balance: 2500,
  });
});

test('a batch over a guest card and a card that changes kind does not deadlock', async () => {
  const { program } = world.merchant;
  const till = await world.onShift('manager1');
  program.guests[0]!.cardNumbers.push(card(0));
  const [firstGift, laterGift] = [card(0, 'gift'), card(9, 'gift')];
  program.cardRanges[1]!.kind = 'both';
  let batch!: ReturnType<Tablet['batch']>;
  const said = await applyPast(lockOf(laterGift), async () => {
    batch = till.batch([card(0), firstGift], 1000);
    await untilWaiting(2);
  });
  expect(said).toContain('kind "gift" → "both"\nLinked 1 guest card');
  expect((await ok(batch)).cardCount).toBe(2);
});

test('a sale while cards are issued stops a change of currency', async () => {
  const till = await world.onShift();
  world.merchant.program.merchant.currency = 'CAD';
  const said = await applyWhileIssuing(() => ok(till.sell(card(0), 2500)));
  expect(said).toContain('cannot change from USD');
  expect((await till.program()).currency).toBe('USD');
});

test('after the last check of the currency, sales and new shifts wait for the commit', async () => {
  const { program } = world.merchant;
  const [till, idle] = [await world.onShift(), await world.signedIn('clerk2')];
  program.merchant.currency = 'CAD';
  program.guests[0]!.cardNumbers.push(card(9));
  const writes: Promise<{ code: string }>[] = [];
  const said = await applyPast(lockOf(card(9)), async () => {
    writes.push(till.sell(card(0), 2500), idle.open());
    await untilWaiting(3);
  });
  expect(said).toContain('currency "USD" → "CAD"');
  expect(await Promise.all(writes)).toMatchObject([{ code: 'ok' }, { code: 'ok' }]);
});
