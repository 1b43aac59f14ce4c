import { useEffect, useRef, useState } from 'react';
import { CardWatch, GONE_AFTER_MS, type Sighting } from './cardWatch';
import { giveCue } from './cues';
import type { SeenCode } from './feed';

/** How long a card that was taken has the viewfinder to itself. */
const TAKEN_FOR_MS = 1200;

interface Options {
  prefixes: readonly string[];
  continuous: boolean;
  onCard: (number: string) => void;
}

interface Watching {
  /** What to tell the clerk about the view. */
  sighting: Sighting | null;
  start: () => void;
  see: (codes: SeenCode[]) => void;
  take: (number: string) => void;
}

function sameSighting(one: Sighting | null, other: Sighting): boolean {
  return JSON.stringify(one) === JSON.stringify(other);
}

/** Hands on each card once, with its sound and buzz. */
export function useCardWatch({ prefixes, continuous, onCard }: Options): Watching {
  const [watch] = useState(() => new CardWatch(continuous));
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

  function show(next: Sighting, duration: number): void {
    clearTimeout(shown.current?.timer);
    if (!sameSighting(shown.current?.sighting ?? null, next)) setSighting(next);
    const timer = setTimeout(() => {
      shown.current = null;
      setSighting(null);
    }, duration);
    shown.current = { sighting: next, timer };
  }

  function take(number: string): void {
    show({ kind: 'taken', number }, TAKEN_FOR_MS);
    giveCue('read');
    onCard(number);
  }

  function see(codes: SeenCode[]): void {
    const current = shown.current?.sighting;
    const justTaken = current?.kind === 'taken';
    if (justTaken && !continuous) return watch.keepSight(codes, prefixes);
    for (const next of watch.see(codes, prefixes)) {
      if (next.kind === 'taken') take(next.number);
      else if (!justTaken) {
        if (next.kind !== 'lingering' && next.kind !== current?.kind) giveCue('refused');
        show(next, GONE_AFTER_MS);
      }
    }
  }

  return { sighting, start: () => watch.start(), see, take };
}
