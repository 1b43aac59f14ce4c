import type { ShownRefusal } from '@giftcards/rules';
import { hashKey, useInfiniteQuery, useQuery, type UseQueryOptions } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { useOnline } from '../api/connection';
import { useStanding } from '../api/freshness';
import type { Call } from '../api/http';
import { serverClockLead } from '../api/serverClock';
import { sendAsUser } from '../session/session';
import { ReadFailure, readClient } from './readClient';
import { firstPages } from './savedReads';

/** A read as a screen sees it. With no `data`, no `refusal` and not `unreachable`, it is loading. */
export interface Read<Data> {
  data: Data | undefined;
  /** When `data` was read, if that is too long ago or the server is out of reach. */
  staleSince: number | null;
  refusal: ShownRefusal | null;
  /** The tablet is offline, or this route is failing. */
  unreachable: boolean;
  retry: () => void;
}

export interface PagedRead<Row> extends Read<Row[]> {
  loadMore: () => void;
}

export const STORED = { meta: { stored: true } };
export const UNSTORED = { gcTime: 0 };

export async function fetchOrThrow<Value>(call: Call<Value>): Promise<Value> {
  const answer = await sendAsUser(call);
  if (answer.kind === 'ok') return answer.value;
  throw new ReadFailure(answer);
}

interface Copy<Data> {
  data: Data | undefined;
  dataUpdatedAt: number;
  isPlaceholderData?: boolean;
  refetch: () => Promise<unknown>;
}

/** An old copy waits for the server's answer. It shows, marked, only if none comes or it showed before. */
function useJudged<Data>(key: string, copy: Copy<Data>): Read<Data> {
  const online = useOnline();
  const { fresh, failure } = useStanding(key);
  const refusal = failure?.kind === 'refused' ? failure.refusal : null;
  const unreachable = !online || failure?.kind === 'unknown';
  const current = online && (fresh || copy.isPlaceholderData === true);
  const [shownKey, setShownKey] = useState<string | null>(null);
  const shown = refusal === null && (current || unreachable || shownKey === key);
  if (shown && copy.data !== undefined && shownKey !== key) setShownKey(key);
  const data = shown ? copy.data : undefined;
  return {
    data,
    refusal,
    unreachable,
    staleSince: data === undefined || current ? null : copy.dataUpdatedAt + serverClockLead(),
    retry: () => void copy.refetch(),
  };
}

export function useRead<Data>(options: UseQueryOptions<Data>): Read<Data> {
  const { data, dataUpdatedAt, isPlaceholderData, refetch } = useQuery(options);
  return useJudged(hashKey(options.queryKey), { data, dataUpdatedAt, isPlaceholderData, refetch });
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
  const key = hashKey(options.queryKey);
  useEffect(
    () => () => {
      const left = readClient.getQueryCache().get(key);
      left?.setState({ data: firstPages(left.state.data) });
    },
    [key],
  );
  const data = useMemo(() => pages?.flatMap((page) => page.rows), [pages]);
  const { dataUpdatedAt, refetch } = query;
  const loadMore = (): void => {
    if (query.hasNextPage && !query.isFetchingNextPage) void query.fetchNextPage();
  };
  return { ...useJudged(key, { data, dataUpdatedAt, refetch }), loadMore };
}
