import type { WriteResult, Change } from '../api/calls';
import { isOnline } from '../api/connection';
import { reportProblem } from '../crash';
import { i18n } from '../i18n';
import { rereadAll } from '../reads/readClient';
import { sendAsUser } from '../session/session';
import { useSession } from '../session/workplace';
import { refreshWorkplace } from '../session/workplaceSync';
import { mintClientRef } from '../storage/device';
import { durable } from '../storage/durable';
import { openJournal } from './journal';
import { AT_REST, useWrites } from './writeState';
import { createWriter, type Outcome, type Writer } from './writer';

/** `earlier`: it answers a request that the clerk has since moved on from, maybe before a restart. */
type OnBooked = (written: WriteResult, earlier: boolean) => void;

/** Why a change was not made, with the server's code where it was the server that refused. */
export interface NotMade {
  message: string;
  code?: string;
}

let running: { writer: Writer; onBooked: OnBooked } | null = null;

/** Returns why the change was not made, if its screen is still there to say so. */
function present(outcome: Outcome | null, awaited: boolean): NotMade | null {
  if (!outcome || outcome.kind === 'interrupted') return null;
  const earlier = outcome.earlier || !awaited || useWrites.getState().inBackground;
  useWrites.setState({ inBackground: false });
  if (outcome.kind === 'booked') {
    running?.onBooked(outcome.written, earlier);
    return null;
  }
  // A refusal means that something changed elsewhere: a balance, a limit, the shift.
  rereadAll();
  void refreshWorkplace(sendAsUser);
  const refusal = outcome.kind === 'refused' ? outcome.refusal : null;
  if (earlier) {
    useWrites.setState({
      news: [i18n.t('writes.earlierCameToNothing'), refusal?.message].join(' ').trim(),
    });
    return null;
  }
  acknowledge();
  return refusal ?? { message: i18n.t('writes.cancelled') };
}

/** Says that the clerk has seen the last outcome, so that a restart need not show it again. */
export function acknowledge(): void {
  running?.writer.acknowledge().catch(reportProblem);
}

export function dismissNews(): void {
  useWrites.setState({ news: null });
  acknowledge();
}

/** Makes a change, or returns why not. `isAwaited` says whether its screen is still there. */
export async function makeChange(
  change: Change<WriteResult>,
  isAwaited: () => boolean,
): Promise<NotMade | null> {
  const own = running;
  if (!own) return null;
  if (!isOnline()) return { message: i18n.t('writes.offline') };
  useWrites.setState({ news: null });
  let outcome;
  try {
    outcome = await own.writer.submit(change);
  } catch (error) {
    reportProblem(error);
    return { message: i18n.t('writes.storageFailed') };
  }
  // If the session is over, the next one finds the request in the journal and tells its outcome.
  return running === own && useSession.getState().workplace ? present(outcome, isAwaited()) : null;
}

/** Starts a session's writer, which first settles whatever an earlier one left in doubt. */
export function startWriter(merchantId: string, onBooked: OnBooked): () => void {
  const session = new AbortController();
  const { signal } = session;
  const writer = createWriter({
    send: sendAsUser,
    journal: openJournal(durable, merchantId),
    mintRef: mintClientRef,
    onPhase: (phase) => !signal.aborted && useWrites.setState({ phase }),
    signal,
  });
  running = { writer, onBooked };
  writer.recover().then((outcome) => !signal.aborted && present(outcome, false), reportProblem);
  return () => {
    session.abort();
    running = null;
    useWrites.setState(AT_REST);
  };
}
