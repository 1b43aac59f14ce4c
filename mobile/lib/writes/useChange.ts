import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import type { WriteResult, Change } from '../api/calls';
import { useOnline } from '../api/connection';
import { UNNOTICED_MS } from '../theme/motion';
import { askManager, useApproval, withdrawQuestion } from './approval';
import { makeChange, type NotMade } from './counterWriter';
import { isInDoubt, useWrites } from './writeState';

/** What a manager is told, should the change need one. */
export interface Purpose {
  what: string;
  /** Why one is needed, where the tablet knows it without asking the server. */
  needsManager?: string | null;
}

export interface ChangeControl {
  /** Resolves to why the change was not made, which is then `refusal` too. */
  submit: (change: Change<WriteResult>, purpose: Purpose) => Promise<string | null>;
  busy: boolean;
  /** Why no change can be made at the moment. */
  blocked: string | null;
  /** Why the last one was not made. */
  refusal: string | null;
}

const ASK_AGAIN = ['approval_refused', 'too_many_attempts'];

/** Makes the change, with a manager's approval if it takes one. That approval serves for nothing else. */
async function makeWithApproval(
  change: Change<WriteResult>,
  { what, needsManager }: Purpose,
  isAwaited: () => boolean,
): Promise<NotMade | null> {
  const alone = needsManager ? null : await makeChange(change, isAwaited);
  const why = needsManager ?? (alone?.code === 'approval_required' ? alone.message : null);
  if (why === null) return alone;
  let problem: NotMade | null = null;
  do {
    const approval = await askManager({ what, why, problem });
    problem =
      approval && (await makeChange({ ...change, body: { ...change.body, approval } }, isAwaited));
  } while (ASK_AGAIN.includes(problem?.code ?? ''));
  withdrawQuestion();
  return problem;
}

/** A screen's handle on the write path. */
export function useChange(): ChangeControl {
  const { t } = useTranslation();
  const online = useOnline();
  const inDoubt = useWrites(isInDoubt);
  const isAsking = useApproval(({ asked }) => asked !== null);
  const [busy, setBusy] = useState(false);
  const [refusal, setRefusal] = useState<string | null>(null);
  const screen = useRef({ mounted: false, submitting: false });
  useEffect(() => {
    const own = screen.current;
    own.mounted = true;
    return () => {
      own.mounted = false;
      if (own.submitting) withdrawQuestion();
    };
  }, []);

  async function submit(change: Change<WriteResult>, purpose: Purpose): Promise<string | null> {
    if (screen.current.submitting) return null;
    screen.current.submitting = true;
    const spinner = setTimeout(() => setBusy(true), UNNOTICED_MS);
    setRefusal(null);
    const notMade = await makeWithApproval(change, purpose, () => screen.current.mounted);
    screen.current.submitting = false;
    clearTimeout(spinner);
    setBusy(false);
    setRefusal(notMade?.message ?? null);
    return notMade?.message ?? null;
  }

  const blocked = !online ? t('writes.offline') : inDoubt ? t('writes.checking') : null;
  return { submit, busy: busy && !isAsking, blocked, refusal };
}
