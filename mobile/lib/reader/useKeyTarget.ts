import { useEffect, useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { keyStream } from './keyStream';
import type { KeyTarget } from './keyTarget';

const ANSWER_SHOWN_MS = 5000;

/** Gives the keyboard and any reader to `target` while mounted. */
export function useKeyTarget(target: KeyTarget): void {
  const latest = useRef(target);
  useLayoutEffect(() => {
    latest.current = target;
  });
  useLayoutEffect(() => keyStream.claim(latest), []);
}

export function useKeysAre(what: 'covered' | 'doubted'): boolean {
  return useStore(keyStream.state, (state) => state[what]);
}

/** For a few seconds after such keys found no taker, a number that differs each time; else null. */
export function useUntaken(keys: 'scans' | 'enters'): number | null {
  const [count, setCount] = useState<number | null>(null);
  useEffect(
    () =>
      keyStream.untaken.subscribe(
        (now, before) => now[keys] !== before[keys] && setCount(now[keys]),
      ),
    [keys],
  );
  useEffect(() => {
    if (count === null) return undefined;
    const timer = setTimeout(() => setCount(null), ANSWER_SHOWN_MS);
    return () => clearTimeout(timer);
  }, [count]);
  return count;
}
