import { useLayoutEffect, useRef, useState } from 'react';
import { useStore } from 'zustand';
import { keyStream, type KeyTarget } from './keyStream';

/**
 * Gives the keyboard and any reader to `handlers` while mounted and `enabled`.
 * Returns the burst so far as `preview` shows it, so that a person's typing appears at once.
 */
export function useKeyTarget(
  handlers: KeyTarget,
  { enabled = true, preview }: { enabled?: boolean; preview?: (text: string) => string } = {},
): string {
  const latest = useRef(handlers);
  useLayoutEffect(() => {
    latest.current = handlers;
  });
  const [target] = useState<KeyTarget>(() => ({
    onBurst: (burst) => latest.current.onBurst?.(burst),
    onErase: () => latest.current.onErase?.(),
    onEnter: () => latest.current.onEnter?.(),
  }));
  useLayoutEffect(() => (enabled ? keyStream.claim(target) : undefined), [enabled, target]);
  return useStore(keyStream.pending, (pending) =>
    preview && pending.target === target ? preview(pending.text) : '',
  );
}
