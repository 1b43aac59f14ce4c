/** Cards from an earlier processor, the operator's entries, and a store's day. */
export const BOOKS_SCHEMA = `
alter type operation_type add value 'opening';
alter type operation_type add value 'adjust';

-- The zone is head office's, which dates whatever happens at no store.
alter table merchants add earlier_formats jsonb not null default '[]', add timezone text;
update merchants set timezone = (
  select mode() within group (order by timezone collate "C") from stores
  where merchant_id = merchants.id);

-- As its import file gave it. Only such a card can be outside every range.
alter table cards add imported_state text;

-- These two keys took half of an import's time. An entry is written only by the statement that writes
-- its card, so it is enough that no card is ever removed; "verify" checks both references.
alter table cards drop constraint cards_merchant_id_fkey;
alter table entries drop constraint entries_merchant_id_card_number_fkey;
create trigger never_removed before update of merchant_id, number or delete or truncate on cards
  for each statement execute function refuse_change();

-- An import writes a million entries that are on no shift.
drop index entries_by_shift;
create index entries_by_shift on entries (merchant_id, shift_id, type, seq)
  include (voids_type, amount) where shift_id is not null;

alter table shifts add note text;
create index shifts_by_day on shifts
  (merchant_id, store_id, coalesce(closed_at, 'infinity'), opened_at);
`;
