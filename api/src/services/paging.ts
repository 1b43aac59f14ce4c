import { invalidField, Refused } from './refused';

export const ROWS_PER_PAGE = 50;

/** Cuts a read of `ROWS_PER_PAGE + 1` rows to a page. A cursor is the id of a page's last row. */
export function toPage<Row extends { id: string }>(
  rows: Row[],
): { page: Row[]; nextCursor: string | null } {
  const page = rows.slice(0, ROWS_PER_PAGE);
  return { page, nextCursor: rows.length > ROWS_PER_PAGE ? (page.at(-1)?.id ?? null) : null };
}

export function unknownCursor(): Refused {
  return new Refused(invalidField('cursor', 'must be the nextCursor of an earlier page'));
}
