import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { SWING_MS, SWINGS } from '@/lib/theme/motion';

/** The browser animates this itself, which keeps Reanimated out of the web's bundle. */
export function Wobble({ cause, children }: { cause: unknown; children: ReactNode }): ReactElement {
  const box = useRef<HTMLDivElement>(null);
  useEffect(() => {
    if (!cause || matchMedia('(prefers-reduced-motion: reduce)').matches) return;
    box.current?.animate(
      { translate: [0, ...SWINGS].map((to) => `${to}px`) },
      SWING_MS * SWINGS.length,
    );
  }, [cause]);
  return (
    <div ref={box} className="flex flex-col">
      {children}
    </div>
  );
}
