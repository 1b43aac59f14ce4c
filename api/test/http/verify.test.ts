import { sql } from 'kysely';
import { beforeAll, describe, expect, inject, test } from 'vitest';
import { checkLedger } from '../../src/operator/verify/verifyLedger';
import { ok, tabletOnShift } from '../support/tablet';
import { tradeADay } from '../support/tradingDay';
import { useWorld } from '../support/world';

const SEED = Number(process.env.FAULT_SEED ?? 1);
const world = useWorld();
let card: (index: number) => string;

/** What `verify` says after the statements, made behind the triggers' backs and then undone. */
async function afterPlanting(statements: string) {
  const database = await world.server.database.startTransaction().execute();
  try {
    await sql`set local session_replication_role = replica`.execute(database);
    // A fault that a constraint stops is no fault.
    const refused = await sql
      .raw(statements)
      .execute(database)
      .then(
        () => false,
        (error) => (/^23/.test(error.code) ? true : Promise.reject(error)),
      );
    if (refused) return null;
    return (await checkLedger({ database, onProgress: () => {} })).differences.join('\n');
  } finally {
    await database.rollback().execute();
  }
}

beforeAll(async () => {
  const merchant = await world.server.addMerchant();
  card = merchant.card;
  const till = await tabletOnShift(world.server.url, merchant.login('manager1'));
  await ok(till.sell(card(20), 5000));
  const [small, large] = [
    await ok(till.redeem(card(20), 100)),
    await ok(till.redeem(card(20), 900)),
  ];
  await ok(till.replace(card(20), card(21)));
  await ok(till.refund(small, 100));
  await ok(till.refund(large, 900));
  await ok(till.cashOut(card(21), 5000));
  await tradeADay(world.server.url, merchant);
});

const newest = '(select id from entries order by seq desc limit 1)';

/** A second sale of card 1, voided although the card has been loaded since; the sums all agree. */
const impossibleVoid = () => `
  create temporary table forged as select * from entries
    where card_number = '${card(1)}' and batch_id is not null;
  update forged set voids_txn_id = id, id = gen_random_uuid(), client_ref = gen_random_uuid(),
    type = 'void', voids_type = 'sell', reason = 'Forged', batch_id = null, line = 1, revision = 5,
    balance_delta = -1000, balance_after = 1500;
  insert into entries select * from forged`;

const refunding = (redeem: string) => `update entries set refunds_txn_id =
  (select id from entries where type = 'redeem' and ${redeem}) where type = 'refund' and amount = 100`;

test('a real day has no difference', async () => {
  expect(await afterPlanting('select')).toBe('');
});

test.each<[string, () => string, RegExp]>([
  [
    'an unsold card deleted',
    () => `delete from cards where number = '${card(500)}'`,
    /card •••• \d{4}: it is missing from its range/,
  ],
  [
    'a used card deleted',
    () => `delete from cards where number = '${card(0)}'`,
    /it is missing from cards, yet named in entries/,
  ],
  [
    'a card added',
    () =>
      `insert into cards (merchant_id, number, kind) select id, '4111111111111111', 'gift' from merchants limit 1`,
    /the count of cards is 1601/,
  ],
  [
    'a shift deleted',
    () => `delete from shifts where state = 'closed'`,
    /shift \S+: it is missing/,
  ],
  [
    'a stored result deleted',
    () => `delete from stored_results where entry_id is not null`,
    /its stored result is missing/,
  ],
  [
    'the newest entry deleted',
    () => `delete from entries where id = ${newest}`,
    /do not add up to its stored result/,
  ],
  [
    'two entries that cancel deleted',
    () => `delete from entries where card_number = '${card(0)}' and revision in (2, 3)`,
    /its place on the card is 4; the one before says 2/,
  ],
  [
    'a batch edited',
    () => `update batches set amount_each = 1`,
    /batch \S+: a sale of it has another amount/,
  ],
  [
    'an impossible void',
    impossibleVoid,
    /void \S+: it undoes a sale that later transactions stand on/,
  ],
  [
    'a redeem refunded twice',
    () => refunding(`card_number = '${card(20)}' and amount = 900`),
    /refund \S+: its redeem is refunded by more than it took/,
  ],
  [
    "a refund of another card's voided redeem",
    () => refunding(`card_number = '${card(0)}'`),
    /both voided and refunded[^]*on neither its redeem's card/,
  ],
  [
    'a replacement pointed at another card',
    () => `update cards set replaced_by = '${card(22)}' where replaced_by is not null`,
    /replacement \S+: its old card does not name its new one/,
  ],
  [
    'the append-only trigger dropped',
    () => 'drop trigger append_only on entries',
    /guard: CREATE TRIGGER append_only .* ON entries/,
  ],
  [
    'triggers turned off',
    () => 'alter table batches disable trigger all',
    /guard: FOREIGN KEY .* on batches[^]*append_only/,
  ],
  [
    'a trigger emptied',
    () =>
      'create or replace function refuse_change() returns trigger language plpgsql as $$ begin return null; end $$',
    /guard: FUNCTION refuse_change/,
  ],
  [
    'a check dropped',
    () => 'alter table cards drop constraint balance_not_negative',
    /guard: CHECK \(\(balance >= 0\)\) on cards/,
  ],
  [
    'a unique index dropped',
    () => 'drop index one_void_per_transaction',
    /guard: CREATE UNIQUE INDEX one_void_per_transaction/,
  ],
])('verify names %s', async (_, statements, named) => {
  expect(await afterPlanting(statements())).toMatch(named);
});

/** Rows, and columns of rows, that nothing else in the database bears witness to. */
const UNWITNESSED: Record<string, string> = {
  'cards.frozen': 'true',
  'cards.link_pinned': 'true',
  'cards.activated_at': 'true',
  'shifts.seq': 'true',
  'entries.id': "type = 'replace' and line = 2",
  'entries.seq': 'true',
  'entries.user_name': 'true',
  'entries.reason': 'true',
  'entries.details': 'true',
  'entries.amount': "coalesce(voids_type, type) = 'visit'",
  'entries.device_id': "type = 'void'",
  'stored_results.created_at': 'entry_id is null',
  'stored_results.client_ref': "status <> 200 or body -> 'openedAt' is not null",
  'stored_results.merchant_id': 'status <> 200',
  'stored_results.status': 'status <> 200',
  stored_results: 'status <> 200',
};

const EDITS: Record<string, (column: string, type: string) => string> = {
  N: (column) => `${column} + 1`,
  S: (column) => `${column} || '0'`,
  B: (column) => `not ${column}`,
  D: (column) => `${column} + interval '1 second'`,
  E: (column, type) =>
    `(select other from unnest(enum_range(null::${type})) other where other <> ${column} order by random() limit 1)`,
  U: (_, type) => (type === 'uuid' ? 'gen_random_uuid()' : "'[]'"),
};

// The checks are the same SQL on both databases, and the embedded one would take minutes over this.
describe
  .runIf(inject('clusterUrl'))
  .each(['card_ranges', 'cards', 'entries', 'batches', 'shifts', 'stored_results'])(
  'a random row of %s',
  (table) => {
    test(
      'cannot be deleted, or changed in any column, unnoticed',
      { timeout: 240_000 },
      async () => {
        const { rows: columns } = await sql<{ name: string; type: string; category: string }>`
        select attname as name, typname as type, typcategory as category
        from pg_attribute join pg_type t on t.oid = atttypid
        where attrelid = ${table}::regclass and attnum > 0 and not attisdropped`.execute(
          world.server.database,
        );
        const faults = [
          { name: table, statement: `delete from ${table}`, among: 'true' },
          ...columns.map(({ name, type, category }) => ({
            name: `${table}.${name}`,
            statement: `update ${table} set ${name} = ${EDITS[category]!(name, type)}`,
            among: `${name} is not null`,
          })),
        ];
        const missed = [];
        for (const [at, { name, statement, among }] of faults.entries()) {
          const rows = `from ${table} where ${among} and not (${UNWITNESSED[name] ?? 'false'})`;
          if ((await sql.raw(`select ${rows}`).execute(world.server.database)).rows.length === 0)
            continue;
          const seed = (SEED + at) / 1e6;
          const planting = `select setseed(${seed}); ${statement} where ctid = (select ctid ${rows} order by random() limit 1)`;
          if ((await afterPlanting(planting)) === '') missed.push(planting);
        }
        expect(missed).toEqual([]);
      },
    );
  },
);
