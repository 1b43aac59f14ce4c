import type { IdentityReply, Shift } from '@giftcards/rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { calls } from '../api/calls';
import { noteFailure, noteRead } from '../api/freshness';
import type { Send } from '../api/http';
import { serverNow } from '../api/serverClock';
import { useSession, type Till } from './till';

/** The name under which the till's freshness is kept. */
export const TILL_READ = 'till';

/** Null unless the server answered everything. Sign-in already knows `identity`. */
export async function fetchTill(send: Send, known?: IdentityReply): Promise<Till | null> {
  const askedAt = performance.now();
  const [identity, program, current] = await Promise.all([
    known ? ({ kind: 'ok', value: known } as const) : send(calls.identity()),
    send(calls.program()),
    send(calls.currentShift()),
  ]);
  const elsewhere = current.kind === 'refused' && current.status === 403;
  if (identity.kind !== 'ok' || program.kind !== 'ok' || (current.kind !== 'ok' && !elsewhere)) {
    noteFailure(TILL_READ, { kind: 'unknown' });
    return null;
  }
  noteRead(TILL_READ, askedAt);
  return {
    identity: identity.value,
    program: program.value,
    shift: current.kind === 'ok' ? current.value.shift : null,
    shiftElsewhere: elsewhere ? current.refusal.message : null,
    checkedAt: serverNow(),
  };
}

/** Counts what has been learnt, so that a slow refresh never undoes newer news. */
let revision = 0;

export async function refreshTill(send: Send): Promise<void> {
  const startedAt = ++revision;
  const { token } = useSession.getState();
  const till = await fetchTill(send);
  const state = useSession.getState();
  if (!till || startedAt !== revision || state.token !== token) return;
  const vanished = till.shiftElsewhere === null ? state.till?.shift?.id : undefined;
  const closedElsewhereId = till.shift ? null : (vanished ?? state.closedElsewhereId);
  useSession.setState({ till: replaceEqualDeep(state.till, till), closedElsewhereId });
}

/** Takes in a shift that was just opened or closed from this tablet. */
export function noteShift(shift: Shift): void {
  revision++;
  useSession.setState(({ till }) => {
    const open = shift.state === 'open';
    if (!till || (!open && till.shift && till.shift.id !== shift.id)) return {};
    return { till: { ...till, shift: open ? shift : null }, closedElsewhereId: null };
  });
}
