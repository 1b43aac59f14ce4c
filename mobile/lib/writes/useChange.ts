import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking, Change } from '../api/calls';
import { useOnline } from '../api/connection';
import { UNNOTICED_MS } from '../theme/motion';
import { makeChange } from './counterWriter';
import { isInDoubt, useWrites } from './writeState';

export interface ChangeControl {
  submit: (change: Change<Booking>) => Promise<void>;
  busy: boolean;
  /** Why no change can be made at the moment. */
  blocked: string | null;
  /** Why the last one was not made. */
  refusal: string | null;
  clearRefusal: () => void;
}

/** A screen's handle on the write path. It makes at most one change. */
export function useChange(): ChangeControl {
  const { t } = useTranslation();
  const online = useOnline();
  const [busy, setBusy] = useState(false);
  const inHand = useRef(false);
  const waiting = useWrites((writes) =>
    inHand.current ? isInDoubt(writes) : writes.phase !== 'idle',
  );
  const [refusal, setRefusal] = useState<string | null>(null);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function submit(change: Change<Booking>): Promise<void> {
    if (inHand.current) return;
    inHand.current = true;
    const spinner = setTimeout(() => setBusy(true), UNNOTICED_MS);
    setRefusal(null);
    const ending = await makeChange(change, () => mounted.current);
    clearTimeout(spinner);
    // The screen lingers for a moment after a booking, and a late second tap must not repeat it.
    if (ending.made) return;
    inHand.current = false;
    setBusy(false);
    setRefusal(ending.reason);
  }

  return {
    submit,
    busy,
    blocked: !online ? t('writes.offline') : waiting ? t('writes.checking') : null,
    refusal,
    clearRefusal: () => setRefusal(null),
  };
}
