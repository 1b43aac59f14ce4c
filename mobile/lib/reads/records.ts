import type { Batch, Transaction, TransactionReply, TransactionType } from '@giftcards/rules';
import { calls } from '../api/calls';
import { fetchOrThrow, pagedQuery, STORED, UNSTORED, usePages, useRead } from './read';
import type { PagedQuery, PagedRead, Read } from './read';

export function historyQuery(
  shiftId: string,
  type: TransactionType | null,
): PagedQuery<Transaction> {
  return pagedQuery(['history', shiftId, type], async (cursor) => {
    const page = await fetchOrThrow(calls.transactions(shiftId, type, cursor));
    return { rows: page.transactions, nextCursor: page.nextCursor };
  });
}

export function useHistory(shiftId: string, type: TransactionType | null): PagedRead<Transaction> {
  return usePages(historyQuery(shiftId, type));
}

export function useTransaction(id: string): Read<TransactionReply> {
  const queryFn = (): Promise<TransactionReply> => fetchOrThrow(calls.transaction(id));
  return useRead({ ...UNSTORED, queryKey: ['transaction', id], queryFn });
}

export function useBatch(id: string): Read<Batch> {
  const queryFn = (): Promise<Batch> => fetchOrThrow(calls.batch(id));
  return useRead({ ...STORED, queryKey: ['batch', id], queryFn });
}
