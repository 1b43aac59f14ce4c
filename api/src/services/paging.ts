import { invalidField, Refused } from './refused';

export const PAGE_SIZE = 50;

/** Cuts a read of `PAGE_SIZE + 1` rows to a page. A cursor is the id of a page's last row. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
): { page: Row[]; nextCursor: string | null } {
  const page = rows.slice(0, PAGE_SIZE);
  return { page, nextCursor: rows.length > PAGE_SIZE ? (page.at(-1)?.id ?? null) : null };
}

export function unknownCursor(): Refused {
  return new Refused(invalidField('cursor', 'must be the nextCursor of an earlier page'));
}
