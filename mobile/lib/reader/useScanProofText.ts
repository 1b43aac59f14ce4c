import { useRef, useState } from 'react';
import { SILENCE_MS } from './bursts';
import { keyTime } from './keyClock';
import { keyStream, PIECES_APART_MS } from './keyStream';
import { READER_MS_PER_KEY } from './runs';
import type { Delivery } from './typedOrScanned';

export interface ScanProofText {
  value: string;
  onChangeText: (text: string) => void;
  /** For `onSubmitEditing`, where an Enter can show that the keys before it were a scan. */
  onEnter: () => 'typed' | 'scanned';
  /** True from a dropped scan until the next typing. */
  droppedScan: boolean;
}

type IsScan = (keys: string, delivery: Delivery) => boolean;

/** How many characters at each end of the field were there before. */
interface Untouched {
  head: number;
  tail: number;
}

/** Narrowed at each key, since keys can replace a selection, and can happen to match what they replace. */
function untouched(before: string, after: string, soFar: Untouched): Untouched {
  const most = Math.min(before.length, after.length - 1);
  let [head, tail] = [0, 0];
  while (head < Math.min(most, soFar.head) && before[head] === after[head]) head++;
  while (tail < Math.min(most - head, soFar.tail) && before.at(-1 - tail) === after.at(-1 - tail))
    tail++;
  return { head, tail };
}

/** Keys with no pause between them, or the pieces of a scan. */
interface Run extends Untouched {
  /** The field's text without them. */
  before: string;
  after: string;
  firstKeyAt: number;
  lastKeyAt: number;
  /** More than one change, and so not a paste. */
  keyed: boolean;
  scanning: boolean;
  /** Enter has ended it, so no more of it is coming. */
  ended: boolean;
}

/** The field's text with the run's scan taken back; null if the run holds none. */
function withoutScan(run: Run, isScan: IsScan, entered: boolean): string | null {
  const { before, after } = run;
  const [start, end] = [run.head, after.length - run.tail];
  const keys = after.slice(start, end);
  const fast = run.keyed && run.lastKeyAt - run.firstKeyAt < READER_MS_PER_KEY * (keys.length - 1);
  // Words that a person typed just before the scan are kept.
  const lastWord = keys.slice(keys.lastIndexOf(' ') + 1);
  if (run.keyed && !fast && lastWord !== keys && isScan(lastWord, { fast, entered: false })) {
    return after.slice(0, end - lastWord.length) + after.slice(end);
  }
  return isScan(keys, { fast, entered }) ? before : null;
}

/** State for a text field that takes back any run of keys which `isScan` says came from a reader. */
export function useScanProofText(initial: string, isScan: IsScan): ScanProofText {
  const [{ value, droppedScan }, setState] = useState({ value: initial, droppedScan: false });
  const latest = useRef<Run | null>(null);

  function runInHand(): Run | null {
    const run = latest.current;
    if (!run) return null;
    const mayGoOn =
      !run.ended && (run.scanning || /^\d+$/.test(run.after.slice(run.before.length)));
    return keyTime() - run.lastKeyAt < (mayGoOn ? PIECES_APART_MS : SILENCE_MS) ? run : null;
  }

  function judge(run: Run, entered: boolean): void {
    const kept = run.scanning ? run.before : withoutScan(run, isScan, entered);
    latest.current = kept === null ? run : { ...run, before: kept, scanning: true };
    if (kept !== null) keyStream.noteScanElsewhere();
    setState({ value: kept ?? run.after, droppedScan: kept !== null });
  }

  function onChangeText(after: string): void {
    const now = keyTime();
    const run = runInHand();
    const start = run ?? { before: value, firstKeyAt: now, scanning: false };
    const ends = untouched(start.before, after, run ?? { head: Infinity, tail: Infinity });
    judge({ ...start, ...ends, after, lastKeyAt: now, keyed: run !== null, ended: false }, false);
  }

  function onEnter(): 'typed' | 'scanned' {
    const run = runInHand();
    if (run) judge({ ...run, ended: true }, true);
    return run && latest.current?.scanning ? 'scanned' : 'typed';
  }

  return { value, droppedScan, onChangeText, onEnter };
}
