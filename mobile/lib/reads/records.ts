import type { BatchReply, BatchVoid, HistoryRow, TransactionType } from '@giftcards/rules';
import { calls, type Booked } from '../api/calls';
import { useIsDrawn } from '../theme/useIsDrawn';
import {
  fetchOrThrow,
  pagedQuery,
  STORED,
  UNSTORED,
  usePages,
  useRead,
  type PagedQuery,
  type PagedRead,
  type Read,
} from './read';

export function historyQuery(
  shiftId: string,
  type: TransactionType | null,
): PagedQuery<HistoryRow> {
  return pagedQuery(['history', shiftId, type], async (cursor) => {
    const page = await fetchOrThrow(calls.transactions(shiftId, type, cursor));
    return { rows: page.transactions, nextCursor: page.nextCursor };
  });
}

/** Offline, a filter picks from the whole list's rows: its own copy may be older, or missing. */
export function useHistory(shiftId: string, type: TransactionType | null): PagedRead<HistoryRow> {
  const everything = usePages(historyQuery(shiftId, null));
  const filtered = usePages(historyQuery(shiftId, type));
  if (type === null || !filtered.unreachable) return filtered;
  return { ...everything, data: everything.data?.filter((row) => row.type === type) };
}

/** The server shows another store's transaction only to whoever has its `reference`. */
export function useTransaction(id: string, reference?: string): Read<HistoryRow> {
  async function queryFn(): Promise<HistoryRow> {
    const found = reference ? await fetchReferenced(reference) : [];
    return found.find((row) => row.id === id) ?? fetchOrThrow(calls.transaction(id));
  }
  return useRead({ ...UNSTORED, queryKey: ['transaction', id], queryFn });
}

async function fetchReferenced(reference: string): Promise<HistoryRow[]> {
  return (await fetchOrThrow(calls.referenced(reference))).transactions;
}

export function useReferenced(reference: string): Read<HistoryRow[]> {
  const queryFn = (): Promise<HistoryRow[]> => fetchReferenced(reference);
  return useRead({ ...UNSTORED, queryKey: ['referenced', reference], queryFn });
}

export function useBatch(id: string): Read<BatchReply> {
  const queryFn = (): Promise<BatchReply> => fetchOrThrow(calls.batch(id));
  return useRead({ ...STORED, queryKey: ['batch', id], queryFn });
}

/** Never from a saved copy, since a void is confirmed on its figures. */
export function useBatchToVoid(id: string): Read<BatchReply> {
  const queryFn = (): Promise<BatchReply> => fetchOrThrow(calls.batch(id));
  return useRead({ ...UNSTORED, queryKey: ['batchToVoid', id], queryFn });
}

/** `id` is that of any void that the batch's void booked. */
export function useBatchVoid(id: string): Read<BatchVoid> {
  const queryFn = (): Promise<BatchVoid> => fetchOrThrow(calls.batchVoid(id));
  return useRead({ ...STORED, queryKey: ['batchVoid', id], queryFn });
}

async function fetchAgain(written: Booked): Promise<Booked> {
  if (written.kind === 'transaction')
    return {
      ...written,
      transaction: await fetchOrThrow(calls.transaction(written.transaction.id)),
    };
  return written.kind === 'batch'
    ? { ...written, batch: await fetchOrThrow(calls.batch(written.batch.id)) }
    : written;
}

/** What a change came to, as it stands now: it may since have been voided from another tablet. */
export function useStandingOf(name: string, written: Booked): Read<Booked> {
  const queryFn = (): Promise<Booked> => fetchAgain(written);
  return useRead({
    ...UNSTORED,
    queryKey: ['written', name],
    queryFn,
    initialData: written,
    enabled: useIsDrawn(),
  });
}
