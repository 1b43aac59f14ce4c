import type {
  Batch,
  BatchPreview,
  BatchPreviewRequest,
  CardReply,
  GuestAccount,
  Shift,
  Store,
  Transaction,
  TransactionReply,
  TransactionType,
} from '@giftcards/rules';
import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';
import { calls } from '../api/calls';
import { useSession } from '../session/till';
import { fingerprint } from '../storage/device';
import {
  fetchOrThrow,
  JUST_READ_MS,
  pagedQuery,
  STORED,
  UNSTORED,
  usePages,
  useRead,
  type PagedQuery,
  type PagedRead,
  type Read,
} from './read';
import { readClient } from './readCache';

/** A card with no full number in it, which is all that the cache may hold. */
export type SeenCard = Omit<CardReply, 'number'> & { last4: string };

function shiftQuery(id: string): { queryKey: string[]; queryFn: () => Promise<Shift> } {
  return { ...STORED, queryKey: ['shift', id], queryFn: () => fetchOrThrow(calls.shift(id)) };
}

function historyQuery(shiftId: string, type: TransactionType | null): PagedQuery<Transaction> {
  return pagedQuery(['history', shiftId, type], async (cursor) => {
    const page = await fetchOrThrow(calls.transactions(shiftId, type, cursor));
    return { rows: page.transactions, nextCursor: page.nextCursor };
  });
}

export function rereadShift(shiftId: string): Promise<void> {
  return readClient.prefetchQuery(shiftQuery(shiftId));
}

/** Reads a shift's report and latest history ahead, so that they are there when offline. */
export function readShiftAhead(shiftId: string): void {
  void rereadShift(shiftId);
  void readClient.prefetchInfiniteQuery({ ...historyQuery(shiftId, null), pages: 1 });
}

export function rememberShift(shift: Shift): void {
  const { queryKey } = shiftQuery(shift.id);
  void readClient.cancelQueries({ queryKey });
  readClient.setQueryData(queryKey, shift);
}

/** Brings the saved copies of the shift, and of any cards with these endings, up to date. */
export function readAgain(cardEndings: string[]): void {
  const shift = useSession.getState().till?.shift;
  if (shift) readShiftAhead(shift.id);
  void readClient.refetchQueries({
    queryKey: ['card'],
    // A copy from before a restart has no number to ask with.
    predicate: ({ options, state }) =>
      options.queryFn !== undefined &&
      cardEndings.includes((state.data as SeenCard | undefined)?.last4 ?? ''),
  });
}

function cardQuery(number: string): { queryKey: string[]; queryFn: () => Promise<SeenCard> } {
  async function queryFn(): Promise<SeenCard> {
    const { number: full, ...card } = await fetchOrThrow(calls.card(number));
    return { ...card, last4: full.slice(-4) };
  }
  return { ...STORED, queryKey: ['card', fingerprint(number)], queryFn };
}

export function readCardAhead(number: string): Promise<void> {
  return readClient.prefetchQuery(cardQuery(number));
}

/** Takes over from `readCardAhead`, and does not ask again for what that has just learnt. */
export function useCard(number: string): Read<SeenCard> {
  const options = useMemo(() => cardQuery(number), [number]);
  return useRead(useQuery({ ...options, staleTime: JUST_READ_MS, retryOnMount: false }), {
    freshOnly: true,
  });
}

export function useAccounts(phone: string): Read<GuestAccount[]> {
  const queryFn = async (): Promise<GuestAccount[]> =>
    (await fetchOrThrow(calls.accounts(phone))).accounts;
  return useRead(useQuery({ ...UNSTORED, queryKey: ['accounts', phone], queryFn }));
}

export function useBatchPreview(request: BatchPreviewRequest): Read<BatchPreview> {
  const queryFn = (): Promise<BatchPreview> => fetchOrThrow(calls.batchPreview(request));
  const enabled = request.cardNumbers.length > 0;
  return useRead(useQuery({ ...UNSTORED, queryKey: ['preview', request], queryFn, enabled }));
}

export function useBatch(id: string): Read<Batch> {
  const queryFn = (): Promise<Batch> => fetchOrThrow(calls.batch(id));
  return useRead(useQuery({ ...STORED, queryKey: ['batch', id], queryFn }));
}

export function useStores(known: Store[]): Read<Store[]> {
  const queryFn = async (): Promise<Store[]> => (await fetchOrThrow(calls.stores())).stores;
  return useRead(useQuery({ ...UNSTORED, queryKey: ['stores'], queryFn, initialData: known }));
}

export function useShiftById(id: string): Read<Shift> {
  return useRead(useQuery(shiftQuery(id)), { freshOnly: true });
}

export function useShiftList(storeId: string): PagedRead<Shift> {
  return usePages(
    pagedQuery(['shifts', storeId], async (cursor) => {
      const page = await fetchOrThrow(calls.shifts(storeId, cursor));
      return { rows: page.shifts, nextCursor: page.nextCursor };
    }),
  );
}

export function useTransaction(id: string): Read<TransactionReply> {
  const queryFn = (): Promise<TransactionReply> => fetchOrThrow(calls.transaction(id));
  return useRead(useQuery({ ...UNSTORED, queryKey: ['transaction', id], queryFn }));
}

export function useHistory(shiftId: string, type: TransactionType | null): PagedRead<Transaction> {
  return usePages(historyQuery(shiftId, type));
}
