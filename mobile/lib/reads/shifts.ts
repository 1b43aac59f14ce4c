import type { Shift } from '@giftcards/rules';
import { hashKey } from '@tanstack/react-query';
import { calls } from '../api/calls';
import { isOnline } from '../api/connection';
import { noteRead } from '../api/freshness';
import { fetchOrThrow, pagedQuery, STORED, usePages, useRead } from './read';
import type { PagedRead, Read } from './read';
import { readClient } from './readClient';
import { historyQuery } from './records';

function shiftQuery(id: string): { queryKey: string[]; queryFn: () => Promise<Shift> } {
  return { ...STORED, queryKey: ['shift', id], queryFn: () => fetchOrThrow(calls.shift(id)) };
}

export function useShiftById(id: string): Read<Shift> {
  return useRead(shiftQuery(id));
}

/** The shift as the server has it now, for printing or closing; null if it does not answer. */
export async function readShiftAfresh(id: string): Promise<Shift | null> {
  if (!isOnline()) return null;
  const options = shiftQuery(id);
  await readClient.cancelQueries(options);
  return readClient.fetchQuery({ ...options, networkMode: 'always' }).catch(() => null);
}

/** Reads a shift's report and latest history ahead, so that they are there when offline. */
export function readShiftAhead(shiftId: string): void {
  void readClient.prefetchQuery(shiftQuery(shiftId));
  void readClient.prefetchInfiniteQuery({ ...historyQuery(shiftId, null), pages: 1 });
}

/** Takes in a shift that the server has just returned for a change. */
export function rememberShift(shift: Shift): void {
  const { queryKey } = shiftQuery(shift.id);
  void readClient.cancelQueries({ queryKey });
  readClient.setQueryData(queryKey, shift);
  noteRead(hashKey(queryKey));
}

export function useShiftList(storeId: string): PagedRead<Shift> {
  return usePages(
    pagedQuery(['shifts', storeId], async (cursor) => {
      const page = await fetchOrThrow(calls.shifts(storeId, cursor));
      return { rows: page.shifts, nextCursor: page.nextCursor };
    }),
  );
}
