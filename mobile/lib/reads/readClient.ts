import { QueryClient, type Query } from '@tanstack/react-query';
import { distrust, nextReadIn, noteFailure, noteRead } from '../api/freshness';
import type { Failure } from '../api/http';

export class ReadFailure extends Error {
  constructor(readonly failure: Failure) {
    super(failure.kind);
  }
}

/** Reads last as long as their session, which clears them. */
const KEEP_MS = Infinity;

/**
 * Reads only: a mutation would be paused offline and replayed, which is a queue. Whatever is on
 * screen is read again every few seconds.
 */
export const readClient = new QueryClient({
  defaultOptions: {
    queries: {
      retry: false,
      gcTime: KEEP_MS,
      refetchInterval: (query) => nextReadIn(query.queryHash),
      // TanStack would judge a copy's age by the tablet's date, which can be put back.
      refetchOnMount: 'always',
      refetchOnReconnect: 'always',
      refetchOnWindowFocus: false,
    },
    hydrate: { queries: { gcTime: KEEP_MS } },
  },
});

const askedAt = new WeakMap<object, number>();

readClient.getQueryCache().subscribe((event) => {
  const { query } = event;
  if (event.type === 'removed') distrust([query.queryHash]);
  if (event.type !== 'updated') return;
  const { action } = event;
  if (action.type === 'fetch' || action.type === 'continue') askedAt.set(query, performance.now());
  if (action.type === 'error' && action.error instanceof ReadFailure)
    noteFailure(query.queryHash, action.error.failure);
  // Neither a further page nor a copy that the tablet has mended itself makes the rest newer.
  if (action.type === 'success' && !action.manual && !query.state.fetchMeta?.fetchMore)
    noteRead(query.queryHash, askedAt.get(query));
});

/** Something has changed: what is on screen is read again, and the rest before it is next shown. */
export function rereadAll(): void {
  const unseen = readClient.getQueryCache().findAll({ type: 'inactive' });
  distrust(unseen.map((query: Query) => query.queryHash));
  void readClient.invalidateQueries();
}
