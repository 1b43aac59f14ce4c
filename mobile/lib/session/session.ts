import type { IdentityReply, SignInRequest, UnlockRequest } from '@giftcards/rules';
import { calls } from '../api/calls';
import { callServer } from '../api/connection';
import type { Answer, Call, Failure } from '../api/http';
import { noteActivity, restoreActivity } from '../platform/activity';
import { otherTabs } from '../platform/otherTabs';
import { deviceId, forgetDevice, loadDevice } from '../storage/device';
import { onNewInstall } from '../storage/install';
import { usePreferences } from '../storage/preferences';
import { vaults } from '../storage/vault';
import { amendPerson, dropPeople, forgetStoredPeople, loadPeople, notePerson } from './people';
import { usePeople, type Person } from './people';
import { useSession, type Workplace } from './workplace';
import { fetchWorkplace } from './workplaceSync';

/** The token of the one session that is unlocked. */
const TOKEN_ENTRY = 'session.token';

function saysEnded(answer: Answer<unknown>): answer is Extract<Failure, { kind: 'refused' }> {
  return answer.kind === 'refused' && answer.refusal.code === 'session_ended';
}

/** Calls as whoever is at the tablet. A session that is over or locked leaves the shift open. */
export async function sendAsUser<Value>(call: Call<Value>): Promise<Answer<Value>> {
  const { token } = useSession.getState();
  if (token === null) return { kind: 'unknown' };
  const answer = await callServer(call, token);
  if (answer.kind !== 'refused' || answer.status !== 401 || useSession.getState().token !== token)
    return answer;
  const { code, message } = answer.refusal;
  if (code === 'session_locked') await stepAside();
  else if (code !== 'invalid_credentials') await forgetSession(message);
  return answer;
}

function revoke(token: string | null): void {
  if (token !== null) void callServer(calls.signOut(), token);
}

function leave(endedBecause: string | null): Promise<void> {
  useSession.setState({ token: null, workplace: null, closedElsewhereId: null, endedBecause });
  return vaults.session.remove(TOKEN_ENTRY);
}

export function forgetSession(endedBecause: string | null): Promise<void> {
  const { token } = useSession.getState();
  dropPeople((person) => person.token === token);
  return leave(endedBecause);
}

/** Forgets the session at once, whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  revoke(useSession.getState().token);
  await forgetSession(null);
}

/** Locks here, with no word to the server. */
async function stepAside(): Promise<void> {
  const { token } = useSession.getState();
  if (token === null) return;
  amendPerson(token, { lockedOnServer: true });
  await leave(null);
}

let delivering: Promise<unknown> = Promise.resolve();

/** Tells the server of each lock that it has not heard of. */
export function deliverLocks(): Promise<unknown> {
  async function deliver({ token, lockedOnServer }: Person): Promise<void> {
    if (lockedOnServer || token === useSession.getState().token) return;
    const answer = await callServer(calls.lock(), token);
    if (answer.kind === 'ok') amendPerson(token, { lockedOnServer: true });
    else if (saysEnded(answer)) dropPeople((person) => person.token === token);
  }
  return (delivering = delivering.then(() => Promise.all(usePeople.getState().map(deliver))));
}

/** Locks at once, here; and on the server as soon as it can be reached. */
export async function lock(): Promise<void> {
  await Promise.all([leave(null), deliverLocks()]);
}

/** Someone is at work in another tab. If it is this same person, a lock on the server would stop them. */
export async function yieldTo(userId: string): Promise<void> {
  const own = useSession.getState().workplace?.identity.user.id;
  if (own !== undefined) await (own === userId ? stepAside() : lock());
}

async function begin(token: string, identity: IdentityReply): Promise<Answer<Workplace>> {
  const workplace = await fetchWorkplace((call) => callServer(call, token), identity);
  if (!workplace) return { kind: 'unknown' };
  await vaults.session.write(TOKEN_ENTRY, token);
  usePreferences.setState({
    merchantCode: identity.merchant.code,
    ...(workplace.shift && { storeId: workplace.shift.storeId }),
  });
  noteActivity();
  notePerson(token, identity);
  useSession.setState({ token, workplace, endedBecause: null });
  otherTabs.announce(identity.user.id);
  return { kind: 'ok', value: workplace };
}

/** A tablet serves one merchant at a time, so signing in ends any other merchant's sessions. */
export async function signIn(
  credentials: Omit<SignInRequest, 'deviceId'>,
): Promise<Answer<Workplace>> {
  const answer = await callServer(calls.signIn({ ...credentials, deviceId: deviceId() }));
  if (answer.kind !== 'ok') return answer;
  const { token, ...identity } = answer.value;
  const begun = await begin(token, identity);
  const isStranger = ({ merchantId }: Person): boolean => merchantId !== identity.merchant.id;
  if (begun.kind === 'ok') {
    for (const stranger of usePeople.getState().filter(isStranger)) revoke(stranger.token);
    dropPeople(isStranger);
  } else revoke(token);
  return begun;
}

export function unlock({ token }: Person, secret: UnlockRequest): Promise<Answer<Workplace>> {
  async function attempt(): Promise<Answer<Workplace>> {
    // Whatever the answer, the server may have unlocked it; if nobody gets in, it is locked again.
    amendPerson(token, { lockedOnServer: false });
    const answer = await callServer(calls.unlock(secret), token);
    if (answer.kind === 'ok') return begin(token, answer.value);
    if (saysEnded(answer)) {
      dropPeople((person) => person.token === token);
      useSession.setState({ endedBecause: answer.refusal.message });
    }
    return answer;
  }
  // A lock that is still on its way must not land after this.
  const unlocking = delivering.then(attempt);
  delivering = unlocking.catch(() => null);
  return unlocking;
}

/** Picks up where the last run stopped, from storage alone where it can. */
export async function restoreSession(
  savedWorkplace: (token: string) => Promise<Workplace | null>,
): Promise<void> {
  await onNewInstall(() =>
    Promise.all([vaults.session.remove(TOKEN_ENTRY), forgetStoredPeople(), forgetDevice()]),
  );
  const [token] = await Promise.all([
    vaults.session.read(TOKEN_ENTRY),
    loadDevice(),
    loadPeople(),
    restoreActivity(),
    usePreferences.persist.rehydrate(),
  ]);
  useSession.setState({ token });
  // The cache is only a copy: if it cannot be read, the server has the original.
  const cached = token === null ? null : await savedWorkplace(token).catch(() => null);
  const workplace = cached ?? (await fetchWorkplace(sendAsUser));
  if (token !== null && workplace) notePerson(token, workplace.identity);
  else await leave(useSession.getState().endedBecause);
  useSession.setState({ workplace, restored: true });
}
