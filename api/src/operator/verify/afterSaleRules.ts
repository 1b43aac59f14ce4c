// Refunds and replacements against what they refer to. Types are compared as text, as in ledgerRules.
import { agrees, brokenRules, wrongIf } from './findings';

const isVoided = (entry: string): string =>
  `exists (select from entries where merchant_id = ${entry}.merchant_id and voids_txn_id = ${entry}.id)`;

export const REFUNDS = brokenRules(
  ['r.merchant_id', 'r.card_number', `'refund ' || r.id`],
  `(
    select *, sum(amount) filter (where not ${isVoided('e')})
      over (partition by merchant_id, refunds_txn_id) as standing
    from entries e where type::text = 'refund' or refunds_txn_id is not null
  ) r left join entries o on o.merchant_id = r.merchant_id and o.id = r.refunds_txn_id`,
  [
    wrongIf(
      `(r.type::text, o.type::text) is distinct from ('refund', 'redeem')`,
      'it does not give back a redeem',
    ),
    wrongIf('r.standing > o.amount', 'its redeem is refunded by more than it took'),
    wrongIf(`r.standing > 0 and ${isVoided('o')}`, 'its redeem is both voided and refunded'),
    wrongIf(
      `r.card_number not in (
        with recursive chain (number) as (
          select o.card_number union select replaced_by from cards join chain using (number)
        ) select number from chain where number is not null)`,
      "it is on neither its redeem's card nor one that replaced it",
    ),
  ],
);

const side = (line: number): string =>
  `(select * from entries where type::text = 'replace' and line = ${line})`;

export const REPLACEMENTS = brokenRules(
  ['coalesce(c.merchant_id, fresh.merchant_id)', 'c.number', `'replacement ' || client_ref`],
  `${side(1)} old full join ${side(2)} fresh using (merchant_id, client_ref)
  left join cards c on c.number = old.card_number`,
  [
    wrongIf(
      'c.replaced_by is distinct from fresh.card_number or c.number is null',
      'its old card does not name its new one',
    ),
    agrees('the amount', 'fresh.amount', 'old.amount', 'the old card'),
    agrees('the time', 'fresh.created_at', 'old.created_at', 'the old card'),
    agrees('the points', 'fresh.points_delta', '-old.points_delta', 'the old card'),
    wrongIf('old.balance_after + old.points_after > 0', 'it left something on the old card'),
    wrongIf('c.revision > old.revision', 'the old card was used after it'),
    wrongIf('not c.frozen or c.account_id is not null', 'the old card is not frozen and unlinked'),
  ],
);
