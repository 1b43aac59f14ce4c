import { COUNTER_KEYS } from '@/lib/counter/store';
import { useKeyTarget } from '@/lib/reader/useKeyTarget';

/** While this is drawn, scans go to the counter, and typing to the part of it that is named. */
export function CounterKeys({ to }: { to: keyof typeof COUNTER_KEYS }): null {
  useKeyTarget(COUNTER_KEYS[to]);
  return null;
}
