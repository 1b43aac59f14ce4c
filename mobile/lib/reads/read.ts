import type { Refusal } from '@giftcards/rules';
import { hashKey, useInfiniteQuery, type UseQueryResult } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useOnline } from '../api/connection';
import type { Call } from '../api/http';
import { serverClockLead } from '../api/serverClock';
import { sendAsUser } from '../session/session';
import { firstPages, readClient } from './readCache';

class ReadFailure extends Error {
  constructor(readonly refusal: Refusal | null) {
    super(refusal?.code ?? 'unreachable');
  }
}

/** A read as a screen sees it. With no `data` and no `refusal`, it is loading or offline. */
export interface Read<Data> {
  data: Data | undefined;
  /** When `data` was read, if it comes from the cache because the server is out of reach. */
  staleSince: number | null;
  refusal: Refusal | null;
  unreachable: boolean;
  retry: () => void;
}

export interface PagedRead<Row> extends Read<Row[]> {
  loadMore: () => void;
}

/** A read this recent is as good as a new one. */
export const JUST_READ_MS = 500;

export const STORED = { meta: { stored: true } };
export const UNSTORED = { gcTime: 0 };

export async function fetchOrThrow<Value>(call: Call<Value>): Promise<Value> {
  const answer = await sendAsUser(call);
  if (answer.kind === 'ok') return answer.value;
  throw new ReadFailure(answer.kind === 'refused' ? answer.refusal : null);
}

type QueryFacts<Data> = Pick<
  UseQueryResult<Data>,
  'data' | 'error' | 'dataUpdatedAt' | 'isFetchedAfterMount'
> & { refetch: () => Promise<unknown> };

/** With `freshOnly`, an older copy shows only once the server has proved out of reach. */
export function useRead<Data>(query: QueryFacts<Data>, { freshOnly = false } = {}): Read<Data> {
  const online = useOnline();
  const refusal = query.error instanceof ReadFailure ? query.error.refusal : null;
  const unreachable = !online || (query.error !== null && !refusal);
  const [wasUnreachable, setWasUnreachable] = useState(false);
  if (unreachable && !wasUnreachable) setWasUnreachable(true);
  const [staleAtFirst] = useState(() => Date.now() - query.dataUpdatedAt > JUST_READ_MS);
  const old = staleAtFirst && !query.isFetchedAfterMount;
  const withheld = refusal !== null || (freshOnly && old && !wasUnreachable);
  const data = withheld ? undefined : query.data;
  const readAt = query.dataUpdatedAt + serverClockLead();
  return {
    data,
    refusal,
    unreachable,
    staleSince: (unreachable || (old && wasUnreachable)) && data !== undefined ? readAt : null,
    retry: () => void query.refetch(),
  };
}

interface Page<Row> {
  rows: Row[];
  nextCursor: string | null;
}

export interface PagedQuery<Row> {
  queryKey: readonly unknown[];
  queryFn: (context: { pageParam: string | null }) => Promise<Page<Row>>;
  initialPageParam: string | null;
  getNextPageParam: (page: Page<Row>) => string | null;
}

export function pagedQuery<Row>(
  queryKey: readonly unknown[],
  fetchPage: (cursor: string | null) => Promise<Page<Row>>,
): PagedQuery<Row> {
  return {
    ...STORED,
    queryKey,
    queryFn: ({ pageParam }) => fetchPage(pageParam),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
  };
}

export function usePages<Row>(options: PagedQuery<Row>): PagedRead<Row> {
  const query = useInfiniteQuery(options);
  const pages = query.data?.pages;
  // Otherwise the next visit would read again every page that this one scrolled through.
  const hash = hashKey(options.queryKey);
  useEffect(
    () => () => {
      const left = readClient.getQueryCache().get(hash);
      left?.setState({ data: firstPages(left.state.data) });
    },
    [hash],
  );
  const data = useMemo(() => pages?.flatMap((page) => page.rows), [pages]);
  const { error, dataUpdatedAt, isFetchedAfterMount, refetch } = query;
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetching) void query.fetchNextPage();
  };
  return {
    ...useRead({ data, error, dataUpdatedAt, isFetchedAfterMount, refetch }),
    loadMore,
  };
}
