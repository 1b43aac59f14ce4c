import { foldCode, type SignInRequest } from '@giftcards/rules';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { Failure } from '../api/http';
import { reportProblem } from '../crash';
import { i18n } from '../i18n';
import { signIn } from './session';

interface Setback {
  message: string;
  /** Whose attempt it was: one person's wait does not hold up the next. */
  login: string;
  retryAt: number | null;
}

export interface SignInAttempt {
  /** Resolves to whether the person is now signed in. */
  submit: () => Promise<boolean>;
  busy: boolean;
  throttled: boolean;
  problem: string | null;
  failure: object | null;
}

function showWait(seconds: number): string {
  return `${Math.floor(seconds / 60)}:${String(seconds % 60).padStart(2, '0')}`;
}

/** A proxy in front of the server may answer for it, with no message of its own. */
function explain(failure: Failure): string {
  if (failure.kind === 'refused') return failure.refusal.message;
  const { status } = failure;
  if (status === undefined) return i18n.t('signIn.unreachable');
  return status === 429 ? i18n.t('signIn.busy') : i18n.t('signIn.serverFailed', { status });
}

export function useSignInAttempt(credentials: Omit<SignInRequest, 'deviceId'>): SignInAttempt {
  const { t } = useTranslation();
  const [busy, setBusy] = useState(false);
  const inHand = useRef(false);
  const [failure, setFailure] = useState<Setback | null>(null);
  const [now, setNow] = useState(0);
  const login = `${foldCode(credentials.merchantCode)} ${foldCode(credentials.userCode)}`;

  const retryAt = failure?.retryAt ?? null;
  useEffect(() => {
    if (retryAt === null) return undefined;
    const tick = (): void => (Date.now() >= retryAt ? setFailure(null) : setNow(Date.now()));
    const timer = setInterval(tick, 500);
    return () => clearInterval(timer);
  }, [retryAt]);

  const own = failure?.login === login ? failure : null;
  const wait = own?.retryAt ? showWait(Math.ceil((own.retryAt - now) / 1000)) : null;

  async function submit(): Promise<boolean> {
    if (inHand.current || wait !== null) return false;
    inHand.current = true;
    setBusy(true);
    const answer = await signIn(credentials).catch((error: unknown) => void reportProblem(error));
    inHand.current = false;
    setBusy(false);
    if (answer?.kind === 'ok') return true;
    const answeredAt = Date.now();
    setNow(answeredAt);
    setFailure({
      login,
      message: answer ? explain(answer) : t('signIn.storageFailed'),
      retryAt: answer?.retryAfterSeconds ? answeredAt + answer.retryAfterSeconds * 1000 : null,
    });
    return false;
  }

  const problem = wait === null ? (own?.message ?? null) : t('signIn.throttled', { wait });
  return { submit, busy, throttled: wait !== null, problem, failure };
}
