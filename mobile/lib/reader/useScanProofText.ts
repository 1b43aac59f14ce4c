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

/** Keys with no pause between them, or the pieces of a scan. */
interface Run {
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
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  const end = Math.max(start, after.length - (before.length - start));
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
    judge({ ...start, after, lastKeyAt: now, keyed: run !== null, ended: false }, false);
  }

  function onEnter(): 'typed' | 'scanned' {
    const run = runInHand();
    if (run) judge({ ...run, ended: true }, true);
    return run && latest.current?.scanning ? 'scanned' : 'typed';
  }

  return { value, droppedScan, onChangeText, onEnter };
}
