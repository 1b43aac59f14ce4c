import { useDeferredValue, type ReactNode } from 'react';

/** Builds its children once the rest of the screen is drawn. Nothing that can be tapped may move for them. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useDeferredValue(true, false) && children;
}
