import type { SignInRequest } from '@giftcards/rules';
import { calls } from '../api/calls';
import { callServer } from '../api/connection';
import type { Answer, Call } from '../api/http';
import { deviceId, loadDevice } from '../storage/device';
import { usePreferences } from '../storage/preferences';
import { vaults } from '../storage/vault';
import { useSession, type Workplace } from './workplace';
import { fetchWorkplace } from './workplaceSync';

const TOKEN_ENTRY = 'session.token';

/** Calls as whoever is signed in. A 401 ends the session, and leaves the shift open. */
export async function sendAsUser<Value>(call: Call<Value>): Promise<Answer<Value>> {
  const { token } = useSession.getState();
  if (token === null) return { kind: 'unknown' };
  const answer = await callServer(call, token);
  if (answer.kind === 'refused' && answer.status === 401 && useSession.getState().token === token) {
    await forgetSession(answer.refusal.message);
  }
  return answer;
}

function revoke(token: string | null): void {
  if (token !== null) void callServer(calls.signOut(), token);
}

export async function forgetSession(endedBecause: string | null): Promise<void> {
  useSession.setState({ token: null, workplace: null, closedElsewhereId: null, endedBecause });
  await vaults.session.remove(TOKEN_ENTRY);
}

/** Forgets the session at once, whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  revoke(useSession.getState().token);
  await forgetSession(null);
}

/** Signs in, taking over from whoever is signed in already. */
export async function signIn(
  credentials: Omit<SignInRequest, 'deviceId'>,
): Promise<Answer<Workplace>> {
  const answer = await callServer(calls.signIn({ ...credentials, deviceId: deviceId() }));
  if (answer.kind !== 'ok') return answer;
  const { token, ...identity } = answer.value;
  const workplace = await fetchWorkplace((call) => callServer(call, token), identity);
  if (!workplace) {
    revoke(token);
    return { kind: 'unknown' };
  }

  await vaults.session.write(TOKEN_ENTRY, token);
  const previous = useSession.getState().token;
  usePreferences.setState({
    merchantCode: identity.merchant.code,
    ...(workplace.shift && { storeId: workplace.shift.storeId }),
  });
  useSession.setState({ token, workplace, endedBecause: null });
  revoke(previous);
  return { kind: 'ok', value: workplace };
}

/** Picks up where the last run stopped, from storage alone where it can. */
export async function restoreSession(
  savedWorkplace: (token: string) => Promise<Workplace | null>,
): Promise<void> {
  const [token] = await Promise.all([
    vaults.session.read(TOKEN_ENTRY),
    loadDevice(),
    usePreferences.persist.rehydrate(),
  ]);
  useSession.setState({ token });
  // The cache is only a copy: if it cannot be read, the server has the original.
  const cached = token === null ? null : await savedWorkplace(token).catch(() => null);
  const workplace = cached ?? (await fetchWorkplace(sendAsUser));
  if (!workplace) await forgetSession(useSession.getState().endedBecause);
  useSession.setState({ workplace, restored: true });
}
