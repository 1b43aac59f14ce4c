import { useRef, useState } from 'react';
import { SILENCE_MS } from './bursts';
import { keyStream } from './keyStream';

/** Keys this soon after an unfinished scan are its tail. */
const STALL_MS = 1000;

export interface ScanProofText {
  value: string;
  onChangeText: (text: string) => void;
  /** Whether a scan was just dropped, so that its Enter is ignored too. */
  isScanning: () => boolean;
  /** True from a dropped scan until the next typing. */
  droppedScan: boolean;
}

/** What was added to `before` to make `after`. */
function insertion(before: string, after: string): string {
  let start = 0;
  while (start < before.length && before[start] === after[start]) start++;
  return after.slice(start, Math.max(start, after.length - (before.length - start)));
}

/** State for a text field that takes back any run of keys which `isScan` says came from a reader. */
export function useScanProofText(initial: string, isScan: (run: string) => boolean): ScanProofText {
  const [{ value, droppedScan }, setState] = useState({ value: initial, droppedScan: false });
  const run = useRef({ before: initial, lastKeyAt: -Infinity, scanning: false });
  const inRun = (): boolean =>
    Date.now() - run.current.lastKeyAt < (run.current.scanning ? STALL_MS : SILENCE_MS);

  function onChangeText(text: string): void {
    const { before, scanning } = inRun() ? run.current : { before: value, scanning: false };
    const dropped = scanning || isScan(insertion(before, text));
    if (dropped) keyStream.noteScanElsewhere();
    run.current = { before, lastKeyAt: Date.now(), scanning: dropped };
    setState({ value: dropped ? before : text, droppedScan: dropped });
  }

  return { value, droppedScan, onChangeText, isScanning: () => inRun() && run.current.scanning };
}
