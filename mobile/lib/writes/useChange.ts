import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Booking, Change } from '../api/calls';
import { useOnline } from '../api/connection';
import { isInDoubt, makeChange, useWrites } from './counterWriter';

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
  const inDoubt = useWrites(isInDoubt);
  const [busy, setBusy] = useState(false);
  const inHand = useRef(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function submit(change: Change<Booking>): Promise<void> {
    if (inHand.current) return;
    inHand.current = true;
    setBusy(true);
    setRefusal(null);
    const ending = await makeChange(change);
    // The screen lingers for a moment after a booking, and a late second tap must not repeat it.
    if (ending.made) return;
    inHand.current = false;
    setBusy(false);
    if (mounted.current) setRefusal(ending.reason);
    else if (ending.reason !== null) useWrites.setState({ news: ending.reason });
  }

  return {
    submit,
    busy,
    blocked: !online ? t('writes.offline') : inDoubt ? t('writes.checking') : null,
    refusal,
    clearRefusal: () => setRefusal(null),
  };
}
