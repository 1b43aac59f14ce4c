import { useDeferredValue } from 'react';

/** False while a component is first drawn, and true from then on: for work that can wait a frame. */
export function useIsDrawn(): boolean {
  return useDeferredValue(true, false);
}
