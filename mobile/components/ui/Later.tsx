import type { ReactNode } from 'react';
import { useIsDrawn } from '@/lib/theme/useIsDrawn';

/** Builds its children once the rest of the screen is drawn. Nothing that can be tapped may move for them. */
export function Later({ children }: { children: ReactNode }): ReactNode {
  return useIsDrawn() && children;
}
