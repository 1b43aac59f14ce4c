import type {
  Activity,
  BatchPreview,
  BatchPreviewRequest,
  CardReply,
  GuestAccount,
  Transaction,
} from '@giftcards/rules';
import { movesPoints, voidingOf } from '@giftcards/rules';
import { hashKey, keepPreviousData } from '@tanstack/react-query';
import { useMemo } from 'react';
import { calls, type Booked } from '../api/calls';
import { distrust } from '../api/freshness';
import { fingerprint } from '../storage/device';
import { fetchOrThrow, pagedQuery, STORED, UNSTORED, usePages, useRead } from './read';
import type { PagedRead, Read } from './read';
import { readClient } from './readClient';

/** A card with no full number in it, which is all that the cache may hold. */
export type MaskedCard = Omit<CardReply, 'number'> & { last4: string };

const cardKey = (number: string): string[] => ['card', fingerprint(number)];

export async function fetchCard(number: string): Promise<MaskedCard> {
  const { number: full, ...card } = await fetchOrThrow(calls.card(number));
  return { ...card, last4: full.slice(-4) };
}

function cardQuery(number: string): { queryKey: string[]; queryFn: () => Promise<MaskedCard> } {
  return { ...STORED, queryKey: cardKey(number), queryFn: () => fetchCard(number) };
}

/** A card that is presented is asked for at once, and no earlier copy stands in for it. */
export function readCardAfresh(number: string): void {
  const options = cardQuery(number);
  const saved = readClient.getQueryCache().find(options);
  if (!saved?.isActive()) distrust([hashKey(options.queryKey)]);
  void readClient.prefetchQuery({ ...options, staleTime: 0 });
}

export function useCard(number: string): Read<MaskedCard> {
  return useRead(useMemo(() => cardQuery(number), [number]));
}

export function useCardHistory(number: string): PagedRead<Activity> {
  return usePages(
    pagedQuery(['cardHistory', fingerprint(number)], async (cursor) => {
      const page = await fetchOrThrow(calls.cardTransactions(number, cursor));
      return { rows: page.transactions, nextCursor: page.nextCursor };
    }),
  );
}

export function useAccounts(phone: string): Read<GuestAccount[]> {
  const queryFn = async (): Promise<GuestAccount[]> =>
    (await fetchOrThrow(calls.accounts(phone))).accounts;
  return useRead({ ...UNSTORED, queryKey: ['accounts', phone], queryFn });
}

export interface PreviewOfCards extends BatchPreview {
  cardNumbers: string[];
}

/** While a changed list is being checked, this is still the answer for the list before it. */
export function useBatchPreview(request: BatchPreviewRequest): Read<PreviewOfCards> {
  const { cardNumbers } = request;
  return useRead<PreviewOfCards>({
    ...UNSTORED,
    queryKey: ['preview', request],
    queryFn: async () => ({ ...(await fetchOrThrow(calls.batchPreview(request))), cardNumbers }),
    enabled: cardNumbers.length > 0,
    placeholderData: keepPreviousData,
  });
}

function afterTransaction(card: MaskedCard, made: Transaction): MaskedCard {
  const marked = (rows: Transaction[]): Transaction[] =>
    rows.map((row) => (row.id === made.voidsTxnId ? { ...row, voidedBy: made.id } : row));
  const withMade = (rows: Transaction[]): Transaction[] => [
    made,
    ...marked(rows.filter((row) => row.id !== made.id)),
  ];
  const loyalty = card.recentLoyalty ?? card.recentVisits;
  return {
    ...card,
    state: voidingOf(made.voidsType ?? '') === 'deactivate' ? 'inactive' : 'active',
    balance: made.balanceAfter,
    points: made.pointsAfter,
    recent: withMade(card.recent),
    recentLoyalty: movesPoints(made) ? withMade(loyalty) : loyalty,
  };
}

function endingsOf(written: Booked): string[] {
  if (written.kind === 'transaction') {
    const { cardLast4, replacedByLast4 } = written.transaction;
    return replacedByLast4 ? [cardLast4, replacedByLast4] : [cardLast4];
  }
  const { results } = written.kind === 'batch' ? written.batch : written.batchVoid;
  return results.flatMap(({ ok, cardLast4 }) => (ok ? cardLast4 : []));
}

/**
 * Keeps saved cards true to this tablet's own change, in case the network goes next. A copy that
 * may be of a changed card, and cannot be told to be, is dropped.
 */
export function mendSavedCards(written: Booked, cardNumber: string | null): void {
  const endings = new Set(endingsOf(written));
  const made = written.kind === 'transaction' ? written.transaction : null;
  const ownKey = cardNumber && hashKey(cardKey(cardNumber));
  for (const query of readClient.getQueryCache().findAll({ queryKey: ['card'] })) {
    const card = query.state.data as MaskedCard | undefined;
    if (!card || !endings.has(card.last4)) continue;
    const isSame = made?.voidsTxnId
      ? card.recent.some((row) => row.id === made.voidsTxnId)
      : query.queryHash === ownKey;
    void query.cancel({ revert: true });
    if (made && isSame && !made.replacedByLast4)
      readClient.setQueryData(query.queryKey, afterTransaction(card, made));
    else readClient.removeQueries({ queryKey: query.queryKey, type: 'inactive' });
  }
}
