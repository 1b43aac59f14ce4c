import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteResult, Change } from '../api/calls';
import { useOnline } from '../api/connection';
import { UNNOTICED_MS } from '../theme/motion';
import { makeChange } from './counterWriter';
import { isInDoubt, useWrites } from './writeState';

export interface ChangeControl {
  /** Resolves to why the change was not made, which is then `refusal` too. */
  submit: (change: Change<WriteResult>) => Promise<string | null>;
  busy: boolean;
  /** Why no change can be made at the moment. */
  blocked: string | null;
  /** Why the last one was not made. */
  refusal: string | null;
}

/** A screen's handle on the write path. */
export function useChange(): ChangeControl {
  const { t } = useTranslation();
  const online = useOnline();
  const inDoubt = useWrites(isInDoubt);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const mounted = useRef(false);
  useEffect(() => {
    mounted.current = true;
    return () => void (mounted.current = false);
  }, []);

  async function submit(change: Change<WriteResult>): Promise<string | null> {
    const spinner = setTimeout(() => setBusy(true), UNNOTICED_MS);
    setRefusal(null);
    const reason = await makeChange(change, () => mounted.current);
    clearTimeout(spinner);
    setBusy(false);
    setRefusal(reason);
    return reason;
  }

  const blocked = !online ? t('writes.offline') : inDoubt ? t('writes.checking') : null;
  return { submit, busy, blocked, refusal };
}
