import AsyncStorage from '@react-native-async-storage/async-storage';
import { router } from 'expo-router';
import type { Booking, Change } from '../api/calls';
import { isOnline } from '../api/connection';
import { reportProblem } from '../crash';
import { i18n } from '../i18n';
import { readAgain, rememberShift } from '../reads/queries';
import { readClient } from '../reads/readCache';
import { sendAsUser } from '../session/session';
import { useSession } from '../session/till';
import { noteShift, refreshTill } from '../session/tillSync';
import { mintUuid } from '../storage/device';
import { openJournal } from './journal';
import { AT_REST, useWrites, type Receipt } from './writeState';
import { createWriter, type Outcome, type Writer } from './writer';

/** Long enough for the receipt to be drawn first. */
const REREAD_DELAY_MS = 400;

let writer: Writer | null = null;
let receipts = 0;

function show(booking: Booking, earlier: boolean): void {
  if (booking.kind === 'shift') {
    const { shift } = booking;
    noteShift(shift);
    rememberShift(shift);
    // A close is made from its report, which stays on screen unless the app has restarted.
    if (shift.state === 'open') router.dismissTo('/');
    else if (earlier) router.push({ pathname: '/report', params: { shiftId: shift.id } });
    acknowledge();
  } else {
    useWrites.setState({ receipt: { serial: ++receipts, booking, earlier } });
    router.navigate('/receipt');
  }
}

function cardEndingsOf(booking: Booking): string[] {
  if (booking.kind === 'shift') return [];
  if (booking.kind === 'transaction') return [booking.transaction.cardLast4];
  const { results } = booking.kind === 'batch' ? booking.batch : booking.batchVoid;
  return results.map((result) => result.cardLast4);
}

/** How a change ended, for the screen that asked for it. */
export type Ending = { made: true } | { made: false; reason: string | null };

const NO_WORD: Ending = { made: false, reason: null };

function present(outcome: Outcome | null, awaited: boolean): Ending {
  if (!outcome || outcome.kind === 'interrupted') return NO_WORD;
  const earlier = outcome.earlier || !awaited || useWrites.getState().inBackground;
  useWrites.setState({ inBackground: false });
  if (outcome.kind === 'booked') {
    setTimeout(() => readAgain(cardEndingsOf(outcome.booking)), REREAD_DELAY_MS);
    show(outcome.booking, earlier);
    return { made: true };
  }
  // A refusal means that something changed elsewhere: a balance, a limit, the shift.
  void readClient.invalidateQueries();
  void refreshTill(sendAsUser);
  const reason = outcome.kind === 'refused' ? outcome.refusal.message : null;
  if (earlier) {
    useWrites.setState({ news: [i18n.t('writes.earlierCameToNothing'), reason].join(' ').trim() });
    return NO_WORD;
  }
  acknowledge();
  return { made: false, reason: reason ?? i18n.t('writes.cancelled') };
}

/** Says that the clerk has seen the last outcome, so that a restart need not show it again. */
function acknowledge(): void {
  writer?.acknowledge().catch(reportProblem);
}

/** Called as a receipt leaves the screen, unless a newer one has taken its place. */
export function putAwayReceipt(receipt: Receipt): void {
  if (useWrites.getState().receipt !== receipt) return;
  useWrites.setState({ receipt: null });
  acknowledge();
}

export function dismissNews(): void {
  useWrites.setState({ news: null });
  acknowledge();
}

/** Makes a change and leads to its receipt. `isAwaited` says whether its screen is still there. */
export async function makeChange(
  change: Change<Booking>,
  isAwaited: () => boolean,
): Promise<Ending> {
  const active = writer;
  if (!active) return NO_WORD;
  if (!isOnline()) return { made: false, reason: i18n.t('writes.offline') };
  useWrites.setState({ news: null });
  let outcome;
  try {
    outcome = await active.submit(change);
  } catch (error) {
    reportProblem(error);
    return { made: false, reason: i18n.t('writes.storageFailed') };
  }
  // If the session is over, the next one finds the request in the journal and tells its outcome.
  return writer === active && useSession.getState().till ? present(outcome, isAwaited()) : NO_WORD;
}

/** Starts a session's writer, which first settles whatever an earlier one left in doubt. */
export function startWriter(merchantId: string): () => void {
  const session = new AbortController();
  const { signal } = session;
  const started = createWriter({
    send: sendAsUser,
    journal: openJournal(AsyncStorage, merchantId),
    mintRef: mintUuid,
    onPhase: (phase) => !signal.aborted && useWrites.setState({ phase }),
    signal,
  });
  writer = started;
  started.recover().then((outcome) => !signal.aborted && present(outcome, false), reportProblem);
  return () => {
    session.abort();
    writer = null;
    useWrites.setState(AT_REST);
  };
}
