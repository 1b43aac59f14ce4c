import { useEffect, useRef, useState } from 'react';
import { CardWatch, TAKEN_FOR_MS, type Sighting, type WatchTerms } from './cardWatch';
import { giveCue } from './cues';
import type { SeenCode } from '@giftcards/decoder';
import { GONE_AFTER_MS } from './inView';

interface Watching {
  /** What to tell the clerk about the view. */
  sighting: Sighting | null;
  start: () => void;
  see: (codes: SeenCode[]) => void;
  takeAgain: (number: string) => void;
}

/** Hands on each card once, with its sound and buzz. */
export function useCardWatch(terms: WatchTerms, onCard: (number: string) => void): Watching {
  const [watch] = useState(() => new CardWatch());
  const [sighting, setSighting] = useState<Sighting | null>(null);
  // Camera events can outrun rendering, so they go by this and not by the state.
  const shown = useRef<{ sighting: Sighting; timer: ReturnType<typeof setTimeout> }>(null);

  useEffect(
    () => () => {
      watch.stop();
      clearTimeout(shown.current?.timer);
    },
    [watch],
  );

  function clear(): void {
    shown.current = null;
    setSighting(null);
  }

  function report(next: Sighting): void {
    const current = shown.current?.sighting;
    const isTaken = next.kind === 'taken';
    if (next.kind === 'lingering' && current?.kind === 'taken') return;

    clearTimeout(shown.current?.timer);
    const timer = setTimeout(clear, isTaken ? TAKEN_FOR_MS : GONE_AFTER_MS);
    shown.current = { sighting: next, timer };
    if (!isTaken && JSON.stringify(next) === JSON.stringify(current)) return;

    setSighting(next);
    if (isTaken) onCard(next.number);
    if (next.kind !== 'lingering') giveCue(isTaken ? 'read' : 'refused');
  }

  return {
    sighting,
    start: () => watch.start(),
    see: (codes) => watch.see(codes, terms).forEach(report),
    takeAgain: (number) => report(watch.take(number)),
  };
}
