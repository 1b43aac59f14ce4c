// What the database refuses by itself, whichever program writes to it.
import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { ok } from '../support/tablet';
import { useWorld } from '../support/world';

const world = useWorld();

/** SQL that inserts a copy of a row, with some columns replaced. */
const copy = (table: string, where: string, changes = '{}') => `
  insert into ${table} select (json_populate_record(t, '${changes}')).* from ${table} t
  where ${where}`;
const NEW_ID = '{"id": "00000000-0000-0000-0000-000000000001"}';

test.each([
  [
    'a negative balance',
    'update cards set balance = -1 where OURS and revision > 0',
    'balance_not_negative',
  ],
  [
    'negative points',
    'update cards set points = -1 where OURS and balance > 0',
    'points_not_negative',
  ],
  [
    'money on an inactive card',
    "update cards set balance = 1 where OURS and state = 'inactive'",
    'inactive_card_is_empty',
  ],
  [
    "another merchant's card number",
    'insert into cards (merchant_id, number, kind) select m.id, number, kind from merchants m, cards where OURS and m.id <> merchant_id',
    'cards_number_key',
  ],
  [
    'a second open shift',
    copy('shifts', "OURS and state = 'open'", NEW_ID),
    'one_open_shift_per_tablet',
  ],
  [
    'a second void',
    copy('entries', "OURS and type = 'void'", NEW_ID.replace('}', ', "revision": 9}')),
    'one_void_per_transaction',
  ],
  [
    'two entries on one state of a card',
    copy('entries', "OURS and type = 'sell'", NEW_ID),
    'one_entry_per_revision',
  ],
  [
    "a clerk's entry outside any shift",
    copy('entries', "OURS and type = 'sell'", NEW_ID.replace('}', ', "shift_id": null}')),
    'counter_entry_has_its_place',
  ],
  ['a repeated clientRef', copy('stored_results', 'OURS'), 'one_result_per_client_ref'],
  ['a change to the ledger', 'update entries set amount = 1 where OURS', 'never change'],
  ['a deletion from the ledger', 'delete from entries where OURS', 'never change'],
  ['emptying the ledger', 'truncate entries', 'never change'],
  ['forgetting a stored result', 'delete from stored_results where OURS', 'never change'],
  [
    'a change to a closed report',
    "update shifts set variance = 5 where OURS and state = 'closed'",
    'never change',
  ],
  ['deleting a card that has been used', 'delete from cards where OURS', 'foreign key'],
])('%s is impossible', async (_name, statement, refusal) => {
  const till = await world.onShift('manager1');
  await ok(till.close());
  await ok(till.open());
  await ok(till.sell(world.card(0), 1000));
  await ok(till.void(await ok(till.redeem(world.card(0), 100))));
  const text = statement.replace('OURS', `merchant_id = '${till.identity.merchant.id}'`);
  await expect(sql.raw(text).execute(world.server.database)).rejects.toThrow(refusal);
});

test("every key of a merchant's data is led by the merchant", async () => {
  const { rows } = await sql<{ name: string }>`
    select c.relname as name from pg_index i
    join pg_class c on c.oid = i.indrelid and c.relnamespace = 'public'::regnamespace
    join pg_attribute a on a.attrelid = c.oid and a.attnum = i.indkey[0]
    where i.indisprimary and a.attname <> 'merchant_id' and c.relname not like 'kysely%'
    order by 1`.execute(world.server.database);
  expect(rows.map((row) => row.name)).toEqual([
    'events',
    'hash_keys',
    'merchants',
    'sign_in_throttles',
  ]);
});
