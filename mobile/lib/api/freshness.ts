import { create } from 'zustand';
import { backoff } from './backoff';
import type { Failure } from './http';

/** What a screen shows was asked of the server at most this long ago, or is marked stale. */
const FRESH_MS = 10_000;
/** Leaves a slow link time to answer twice. */
const REREAD_MS = 6000;
const LONGEST_WAIT_MS = 30_000;

export interface Standing {
  fresh: boolean;
  /** How the last attempt failed, if it did, and how many in a row have. */
  failure: Failure | null;
  failures: number;
}

const UNREAD: Standing = { fresh: false, failure: null, failures: 0 };

// Ages are kept by timers, not by dates, so that setting the tablet's clock makes nothing fresh.
const useStandings = create(() => new Map<string, Standing>());
const lapses = new Map<string, ReturnType<typeof setTimeout>>();

const standingOf = (key: string): Standing => useStandings.getState().get(key) ?? UNREAD;

export function useStanding(key: string): Standing {
  return useStandings((all) => all.get(key) ?? UNREAD);
}

function update(key: string, change: Partial<Standing>): void {
  const next = { ...standingOf(key), ...change };
  useStandings.setState((all) => new Map(all).set(key, next), true);
}

/** `askedAt` is by `performance.now()`. */
export function noteRead(key: string, askedAt = performance.now()): void {
  const left = FRESH_MS - (performance.now() - askedAt);
  clearTimeout(lapses.get(key));
  lapses.set(
    key,
    setTimeout(() => update(key, { fresh: false }), left),
  );
  const { fresh, failure } = standingOf(key);
  if (!fresh || failure) update(key, { ...UNREAD, fresh: true });
}

export function noteFailure(key: string, failure: Failure): void {
  update(key, { failure, failures: standingOf(key).failures + 1 });
}

export function nextReadIn(key: string): number {
  return backoff(standingOf(key).failures, REREAD_MS, LONGEST_WAIT_MS);
}

/** Forgets what is known of these reads, or of all: none is fresh until it is read again. */
export function distrust(keys: string[] = [...useStandings.getState().keys()]): void {
  const kept = new Map(useStandings.getState());
  for (const key of keys) {
    clearTimeout(lapses.get(key));
    lapses.delete(key);
    kept.delete(key);
  }
  useStandings.setState(kept, true);
}
