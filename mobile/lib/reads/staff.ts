import type { ApproversReply, TabletsReply } from '@giftcards/rules';
import { calls } from '../api/calls';
import { fetchOrThrow, UNSTORED, useRead, type Read } from './read';

export function useApprovers(storeId: string): Read<ApproversReply> {
  const queryFn = (): Promise<ApproversReply> => fetchOrThrow(calls.approvers(storeId));
  return useRead({ ...UNSTORED, queryKey: ['approvers', storeId], queryFn });
}

export function useTablets(storeId: string): Read<TabletsReply> {
  const queryFn = (): Promise<TabletsReply> => fetchOrThrow(calls.tablets(storeId));
  return useRead({ ...UNSTORED, queryKey: ['tablets', storeId], queryFn });
}
