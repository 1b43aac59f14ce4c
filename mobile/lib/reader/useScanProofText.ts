import { useRef, useState } from 'react';
import { SILENCE_MS } from './bursts';
import { keyStream } from './keyStream';
import type { Delivery } from './typedOrScanned';

/** Keys this soon after an unfinished scan are its tail. */
const STALL_MS = 1000;

/** A field is drawn again after each key, which slows a reader down. */
const FAST_MS_PER_KEY = 70;

export interface ScanProofText {
  value: string;
  onChangeText: (text: string) => void;
  /** For `onSubmitEditing`, where an Enter can show that the keys before it were a scan. */
  onEnter: () => void;
  /** Whether a scan was just dropped, so that its Enter is ignored too. */
  isScanning: () => boolean;
  /** True from a dropped scan until the next typing. */
  droppedScan: boolean;
}

type IsScan = (keys: string, delivery: Delivery) => boolean;

/** Keys with no pause between them. */
interface Run {
  /** The field's text without them. */
  before: string;
  after: string;
  firstKeyAt: number;
  lastKeyAt: number;
  /** More than one change, and so not a paste. */
  keyed: boolean;
  scanning: boolean;
}

/** The field's text with the run's scan taken back; null if the run holds none. */
function withoutScan(run: Run, isScan: IsScan, entered: boolean): string | null {
  const { before, after } = run;
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  const end = Math.max(start, after.length - (before.length - start));
  const keys = after.slice(start, end);
  const fast = run.keyed && run.lastKeyAt - run.firstKeyAt < FAST_MS_PER_KEY * (keys.length - 1);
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
    return run && Date.now() - run.lastKeyAt < (run.scanning ? STALL_MS : SILENCE_MS) ? run : null;
  }

  function judge(run: Run, entered: boolean): void {
    const kept = run.scanning ? run.before : withoutScan(run, isScan, entered);
    latest.current = kept === null ? run : { ...run, before: kept, scanning: true };
    if (kept !== null) keyStream.noteScanElsewhere();
    setState({ value: kept ?? run.after, droppedScan: kept !== null });
  }

  function onChangeText(after: string): void {
    const now = Date.now();
    const run = runInHand();
    const start = run ?? { before: value, firstKeyAt: now, scanning: false };
    judge({ ...start, after, lastKeyAt: now, keyed: run !== null }, false);
  }

  function onEnter(): void {
    const run = runInHand();
    if (run) judge(run, true);
  }

  const isScanning = (): boolean => runInHand()?.scanning ?? false;
  return { value, droppedScan, onChangeText, onEnter, isScanning };
}
