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

-- An import writes a million entries that are on no shift.
drop index entries_by_shift;
create index entries_by_shift on entries (merchant_id, shift_id, type, seq)
  include (voids_type, amount) where shift_id is not null;

alter table shifts add note text;
create index shifts_by_day on shifts
  (merchant_id, store_id, coalesce(closed_at, 'infinity'), opened_at);
`;
