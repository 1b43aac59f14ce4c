import type { Shift, StoreDayReply } from '@giftcards/rules';
import { hashKey } from '@tanstack/react-query';
import { calls } from '../api/calls';
import { isOnline } from '../api/connection';
import { noteRead } from '../api/freshness';
import { fetchOrThrow, pagedQuery, STORED, usePages, useRead } from './read';
import type { PagedRead, Read } from './read';
import { readClient } from './readClient';
import { historyQuery } from './records';

interface Query<Data> {
  queryKey: string[];
  queryFn: () => Promise<Data>;
}

/** As the server has it now, for printing or closing; null if it does not answer. */
async function readAfresh<Data>(options: Query<Data>): Promise<Data | null> {
  if (!isOnline()) return null;
  await readClient.cancelQueries(options);
  return readClient.fetchQuery({ ...options, networkMode: 'always' }).catch(() => null);
}

function shiftQuery(id: string): Query<Shift> {
  return { ...STORED, queryKey: ['shift', id], queryFn: () => fetchOrThrow(calls.shift(id)) };
}

export function useShiftById(id: string): Read<Shift> {
  return useRead(shiftQuery(id));
}

export const readShiftAfresh = (id: string): Promise<Shift | null> => readAfresh(shiftQuery(id));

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

function dayQuery(storeId: string, date: string): Query<StoreDayReply> {
  const queryFn = (): Promise<StoreDayReply> => fetchOrThrow(calls.storeDay(storeId, date));
  return { ...STORED, queryKey: ['day', storeId, date], queryFn };
}

export function useStoreDay(storeId: string, date: string): Read<StoreDayReply> {
  return useRead(dayQuery(storeId, date));
}

export function readDayAfresh(storeId: string, date: string): Promise<StoreDayReply | null> {
  return readAfresh(dayQuery(storeId, date));
}
