import type { IdentityReply, Shift } from '@giftcards/rules';
import { replaceEqualDeep } from '@tanstack/react-query';
import { calls } from '../api/calls';
import { noteFailure, noteRead } from '../api/freshness';
import type { Send } from '../api/http';
import { serverNow } from '../api/serverClock';
import { notePerson } from './people';
import { useSession, type Workplace } from './workplace';

/** The name under which the workplace's freshness is kept. */
export const WORKPLACE_READ = 'workplace';

/** Null unless the server answered everything. Sign-in already knows `identity`. */
export async function fetchWorkplace(send: Send, known?: IdentityReply): Promise<Workplace | null> {
  const askedAt = performance.now();
  const [identity, program, current] = await Promise.all([
    known ? ({ kind: 'ok', value: known } as const) : send(calls.identity()),
    send(calls.program()),
    send(calls.currentShift()),
  ]);
  const elsewhere = current.kind === 'refused' && current.status === 403;
  if (identity.kind !== 'ok' || program.kind !== 'ok' || (current.kind !== 'ok' && !elsewhere)) {
    noteFailure(WORKPLACE_READ, { kind: 'unknown' });
    return null;
  }
  noteRead(WORKPLACE_READ, askedAt);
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

export async function refreshWorkplace(send: Send): Promise<void> {
  const startedAt = ++revision;
  const { token } = useSession.getState();
  const workplace = await fetchWorkplace(send);
  const state = useSession.getState();
  if (!workplace || startedAt !== revision || state.token !== token) return;
  const vanished = workplace.shiftElsewhere === null ? state.workplace?.shift?.id : undefined;
  const closedElsewhereId = workplace.shift ? null : (vanished ?? state.closedElsewhereId);
  if (token !== null) notePerson(token, workplace.identity);
  useSession.setState({
    workplace: replaceEqualDeep(state.workplace, workplace),
    closedElsewhereId,
  });
}

/** Takes in a shift that was just opened or closed from this tablet. */
export function noteShift(shift: Shift): void {
  revision++;
  useSession.setState(({ workplace }) => {
    const open = shift.state === 'open';
    if (!workplace || (!open && workplace.shift && workplace.shift.id !== shift.id)) return {};
    return { workplace: { ...workplace, shift: open ? shift : null }, closedElsewhereId: null };
  });
}
