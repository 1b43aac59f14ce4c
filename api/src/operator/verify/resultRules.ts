// What tablets were told is stored apart from what was booked, so each vouches for the other.
import { agrees, brokenRules, isoTime, wrongIf, type Rule } from './findings';

const TOLD = 'its stored result';

/** The stored bodies that have `field`, and so are of one kind. */
function bodiesWith(field: string): string {
  return `(
    select merchant_id, client_ref, body::jsonb from stored_results
    where status = 200 and body is not null and body -> '${field}' is not null
  )`;
}

/** For a row and its stored body, where both exist: each field is the row's column. */
function asTold(row: string, columns: Record<string, string>): Rule[] {
  return Object.entries(columns).map(([field, column]) => {
    const [isWrong, fault] = agrees(field, `(${column})::text`, `body ->> '${field}'`, TOLD);
    return [`${row}.id is not null and body is not null and ${isWrong}`, fault];
  });
}

export const REQUESTS = brokenRules(
  ['merchant_id', 'e.card', `'request ' || client_ref`],
  `stored_results r full join (
    select merchant_id, client_ref, count(*), sum(amount), max(line) as lines,
      min(card_number) as card, min(created_at) as first_time, max(created_at) as last_time,
      min(id::text) filter (where line = 1) as first_id
    from entries group by 1, 2
  ) e using (merchant_id, client_ref)`,
  [
    wrongIf('status is null', 'its stored result is missing'),
    wrongIf(`status <> 200 and e.count > 0`, 'it was refused, yet is in the ledger'),
    wrongIf(
      `num_nonnulls(body, entry_id) <> 1 and status is not null`,
      'its stored result is empty',
    ),
    wrongIf(`(status = 200) = (body -> 'code' is not null)`, 'its stored status is wrong'),
    wrongIf('e.count <> e.lines', 'one of its transactions is missing'),
    wrongIf(
      'entry_id is not null and (entry_id::text, r.created_at) is distinct from (first_id, first_time)',
      'the transaction that its stored result names is missing or changed',
    ),
    wrongIf(
      `status = 200 and body is not null and (coalesce(e.count, 0)::text, coalesce(e.sum, 0)::text)
        <> (coalesce(body ->> 'cardCount', '0'), coalesce(body ->> 'total', '0'))`,
      'its transactions do not add up to its stored result',
    ),
    wrongIf(
      `e.count > 0 and body ->> 'createdAt' <> any(array[${isoTime('first_time')}, ${isoTime('last_time')}])`,
      'its transactions have another time than its stored result',
    ),
  ],
);

export const BATCHES = brokenRules(
  [
    'coalesce(b.merchant_id, r.merchant_id)',
    'null',
    `'batch ' || coalesce(b.id::text, body ->> 'id')`,
  ],
  `batches b full join ${bodiesWith('amountEach')} r
    on r.merchant_id = b.merchant_id and body ->> 'id' = b.id::text
  left join lateral (
    select count(*), string_agg(right(card_number, 4), ' ' order by line) as cards,
      bool_or((amount, shift_id, user_id, user_name, client_ref) is distinct from
        (b.amount_each, b.shift_id, b.user_id, b.user_name, coalesce(r.client_ref, client_ref))) as differs
    from entries where merchant_id = b.merchant_id and batch_id = b.id
  ) e on true`,
  [
    wrongIf('b.id is null', 'it is missing'),
    wrongIf('body is null', 'its stored result is missing'),
    agrees('the count of cards', 'coalesce(b.card_count, 0)', 'e.count'),
    wrongIf('e.differs', 'a sale of it has another amount, shift, clerk or request'),
    wrongIf(
      `e.cards is distinct from (select string_agg(sent ->> 'cardLast4', ' ')
        from jsonb_path_query(b.results::jsonb, '$[*] ? (@.ok == true)') sent)`,
      'it lists other cards than it sold',
    ),
    wrongIf(`b.results::jsonb <> body -> 'results'`, `it lists other cards than ${TOLD}`),
    ...asTold('b', {
      amountEach: 'amount_each',
      state: 'state',
      storeId: 'store_id',
      shiftId: 'shift_id',
      createdAt: isoTime('created_at'),
    }),
  ],
);

/** Each shift beside the last that a tablet was told of it: its close, or else its opening. */
export const SHIFTS = brokenRules(
  ['coalesce(s.merchant_id, r.merchant_id)', 'null', `'shift ' || coalesce(s.id::text, r.id)`],
  `shifts s full join (
    select merchant_id, body ->> 'id' as id, count(*) as results,
      (array_agg(body order by body ->> 'state'))[1] as body
    from ${bodiesWith('openedAt')} told group by 1, 2
  ) r on r.merchant_id = s.merchant_id and r.id = s.id::text`,
  [
    wrongIf('s.id is null', 'it is missing'),
    wrongIf(
      `coalesce(results, 0) <> case s.state when 'open' then 1 when 'closed' then 2 end`,
      'the stored results of its opening and close do not match its state',
    ),
    wrongIf(
      `s.state = 'closed' and body ->> 'tabletName' <> coalesce(tablet_name, '')`,
      `it names another tablet than ${TOLD}`,
    ),
    ...asTold('s', {
      storeId: 'store_id',
      userId: 'user_id',
      userName: 'user_name',
      deviceId: 'device_id',
      openedAt: isoTime('opened_at'),
      closedAt: isoTime('closed_at'),
      closedByName: 'closed_by_name',
      approvedByName: 'approved_by_name',
      posGiftSales: 'pos_gift_sales',
      posGiftRedeems: 'pos_gift_redeems',
    }),
  ],
);
