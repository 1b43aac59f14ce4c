/** Refunds, cash-outs, replacements, phone links made at the counter, and what receipts carry. */
export const AFTER_SALE_SCHEMA = `
alter type operation_type add value 'refund';
alter type operation_type add value 'cashOut';
alter type operation_type add value 'replace';

alter table merchants add receipt_footer text;
alter table stores add address text,
  add cash_out_limit bigint not null default 0 check (cash_out_limit >= 0);

-- A pinned link, or lack of one, was decided outside the program file, and "apply" leaves it be.
alter table cards add replaced_by text collate "C", add link_pinned boolean not null default false,
  add constraint replaced_card_is_spent check (replaced_by is null or frozen and balance + points = 0);

alter table entries add refunds_txn_id uuid;
create index refunds_by_original on entries (merchant_id, refunds_txn_id)
  where refunds_txn_id is not null;

-- Only ids of version 1.0.0 enter it: a newer one is found by the time that its reference repeats.
create index entries_by_early_reference on entries (merchant_id, right(id::text, 8))
  where substr(id::text, 5, 2) <> substr(id::text, 29, 2);
`;
