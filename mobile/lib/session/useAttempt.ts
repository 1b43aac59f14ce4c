import { useEffect, useRef, useState } from 'react';
import type { Answer, Failure } from '../api/http';
import { reportProblem } from '../crash';
import { i18n } from '../i18n';
import { UNNOTICED_MS } from '../theme/motion';

const { t } = i18n;

interface Setback {
  message: string;
  subject: string;
  retryAt: number | null;
}

export interface Attempt {
  /** Resolves to whether it succeeded. */
  run: (work: () => Promise<Answer<unknown>>) => Promise<boolean>;
  busy: boolean;
  throttled: boolean;
  problem: string | null;
  /** A new object for each failure, so that a repeated one can shake again. */
  failure: object | null;
}

function showWait(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A proxy in front of the server may answer for it, with no message of its own. */
function explain(failure: Failure): string {
  if (failure.kind === 'refused') return failure.refusal.message;
  const { status } = failure;
  if (status === undefined) return t('signIn.unreachable');
  return status === 429 ? t('signIn.busy') : t('signIn.serverFailed', { status });
}

/**
 * One call at a time, with why it failed and any wait counted down. A failure holds only for its
 * `subject`, so that one person's wait does not hold up the next.
 */
export function useAttempt(subject = ''): Attempt {
  const [busy, setBusy] = useState(false);
  const inHand = useRef(false);
  const [failure, setFailure] = useState<Setback | null>(null);
  const [now, setNow] = useState(0);

  const retryAt = failure?.retryAt ?? null;
  useEffect(() => {
    if (retryAt === null) return undefined;
    const tick = (): void => (Date.now() >= retryAt ? setFailure(null) : setNow(Date.now()));
    const timer = setInterval(tick, 500);
    return () => clearInterval(timer);
  }, [retryAt]);

  const own = failure?.subject === subject ? failure : null;
  const wait = own?.retryAt ? showWait(Math.ceil((own.retryAt - now) / 1000)) : null;

  async function run(work: () => Promise<Answer<unknown>>): Promise<boolean> {
    if (inHand.current || wait !== null) return false;
    inHand.current = true;
    const spinner = setTimeout(() => setBusy(true), UNNOTICED_MS);
    const answer = await work().catch((error: unknown) => void reportProblem(error));
    inHand.current = false;
    clearTimeout(spinner);
    setBusy(false);
    if (answer?.kind === 'ok') return true;
    const answeredAt = Date.now();
    setNow(answeredAt);
    setFailure({
      subject,
      message: answer ? explain(answer) : t('signIn.storageFailed'),
      retryAt: answer?.retryAfterSeconds ? answeredAt + answer.retryAfterSeconds * 1000 : null,
    });
    return false;
  }

  const problem = wait === null ? (own?.message ?? null) : t('signIn.throttled', { wait });
  return { run, busy, throttled: wait !== null, problem, failure };
}
