// Cards and entries against each other. Types are compared as text: `restore` verifies in the
// transaction that migrates, where a value just added to an enum cannot be named.
import { OPERATION_TYPES, OPERATIONS, type OperationType } from '@giftcards/rules';
import { agrees, brokenRules, wrongIf } from './findings';

function byType(type: string, value: (row: (typeof OPERATIONS)[OperationType]) => unknown): string {
  const cases = OPERATION_TYPES.map((each) => `when '${each}' then ${value(OPERATIONS[each])}`);
  return `(case ${type}::text ${cases.join(' ')} end)`;
}

/** What an entry's type does, or the opposite of what the type that it voids does. */
function effect(value: Parameters<typeof byType>[1]): string {
  return `(${byType('type', value)} - coalesce(${byType('voids_type', value)}, 0))`;
}

/** A transfer takes from the card of its first line, and gives to that of its second. */
const TRANSFER = byType('type', (row) => (row.transfers ? 'line * 2 - 3' : 0));

const IS_SIGNED = byType('type', (row) => row.signed === true);

const BALANCE_CHANGE = `amount * (${effect((row) => row.balance)} + ${TRANSFER})
  * case when ${IS_SIGNED} and balance_delta < 0 then -1 else 1 end`;
const ACTIVATIONS = effect((row) => Number('needs' in row && row.needs === 'inactive'));

export const CARDS = brokenRules(
  ['c.merchant_id', 'c.number', 'null'],
  `cards c left join (
    select card_number, count(*), sum(${BALANCE_CHANGE}) as balance, sum(points_delta) as points,
      sum(${ACTIVATIONS}) as sales, bool_or(${TRANSFER} = 1) as took_over,
      bool_or(${TRANSFER} = -1) as gave_way, bool_or(type::text = 'opening') as opened
    from entries group by 1
  ) e on e.card_number = c.number`,
  [
    agrees('balance in cents', 'c.balance', 'coalesce(e.balance, 0)'),
    agrees('points', 'c.points', 'coalesce(e.points, 0)'),
    agrees('the count of transactions', 'c.revision', 'coalesce(e.count, 0)'),
    agrees(
      'state',
      'c.state::text',
      `case coalesce(e.sales, 0) + (c.kind = 'loyalty' or e.took_over is true or e.opened is true)::int
        when 0 then 'inactive' when 1 then 'active' else 'sold ' || e.sales || ' times' end`,
    ),
    agrees(
      'having an opening balance',
      `(c.imported_state <> 'inactive') is true`,
      '(e.opened is true)',
    ),
    agrees('being replaced', '(c.replaced_by is not null)', '(e.gave_way is true)'),
  ],
);

export const ENTRIES = brokenRules(
  ['merchant_id', 'card_number', `'transaction ' || id`],
  `(
    select merchant_id, id, card_number, revision, balance_delta, points_delta, balance_after,
      points_after, ${BALANCE_CHANGE} as change,
      ${effect((row) => row.points)} + ${TRANSFER} as points_direction,
      ${IS_SIGNED} as is_signed, type::text, shift_id,
      ${byType('type', (row) => row.postedBy === 'operator')} as is_operators,
      lag(revision, 1, 0) over on_card + 1 as place,
      lag(balance_after, 1, 0) over on_card as balance_before,
      lag(points_after, 1, 0) over on_card as points_before
    from entries window on_card as (partition by merchant_id, card_number order by revision)
  ) e`,
  [
    agrees('its place on the card', 'revision', 'place', 'the one before'),
    agrees('the change in cents', 'balance_delta', 'change', 'its amount'),
    agrees('the balance after it', 'balance_after', 'balance_before + change'),
    agrees('the points after it', 'points_after', 'points_before + points_delta'),
    wrongIf(
      'not is_signed and sign(points_delta) not in (0, points_direction)',
      'its type cannot move points so',
    ),
    wrongIf(`type = 'opening' and revision > 1`, 'it opens a card that was already in use'),
    wrongIf('is_operators and shift_id is not null', "it is the operator's, yet is on a shift"),
  ],
);

export const VOIDS = brokenRules(
  ['v.merchant_id', 'v.card_number', `'void ' || v.id`],
  `(
    select *, count(*) over (partition by merchant_id, voids_txn_id) as voids
    from entries where voids_txn_id is not null
  ) v join entries o on o.merchant_id = v.merchant_id and o.id = v.voids_txn_id`,
  [
    agrees('the type undone', 'v.voids_type', 'o.type', 'its original'),
    agrees('the amount', 'v.amount', 'o.amount', 'its original'),
    agrees('the change in points', 'v.points_delta', '-o.points_delta', 'its original'),
    agrees('the store', 'v.store_id', 'o.store_id', 'its original'),
    wrongIf('v.card_number <> o.card_number', 'its original is on another card'),
    wrongIf('v.revision <= o.revision', 'it comes before its original'),
    wrongIf('v.voids > 1', 'its original is voided more than once'),
    wrongIf(
      byType('o.type', (row) => row.voiding === 'never'),
      'its original cannot be voided',
    ),
    wrongIf(
      `${byType('o.type', (row) => row.voiding === 'deactivate')} and v.balance_after + v.points_after > 0`,
      'it undoes a sale that later transactions stand on',
    ),
  ],
);

export const PLACES = brokenRules(
  ['e.merchant_id', 'e.card_number', `'transaction ' || e.id`],
  'entries e join shifts s on s.merchant_id = e.merchant_id and s.id = e.shift_id',
  [
    agrees('the store', 'e.store_id', 's.store_id', 'its shift'),
    wrongIf('e.device_id <> s.device_id and e.voids_type is null', "its shift is another tablet's"),
  ],
);
