import type { SignInRequest } from '@giftcards/rules';
import { calls } from '../api/calls';
import { callServer } from '../api/connection';
import type { Answer, Call } from '../api/http';
import { deviceId, loadDevice } from '../storage/device';
import { usePreferences } from '../storage/preferences';
import { vaults } from '../storage/vault';
import { useSession, type Till } from './till';
import { fetchTill } from './tillSync';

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
  useSession.setState({ token: null, till: null, closedElsewhereId: null, endedBecause });
  await vaults.session.remove(TOKEN_ENTRY);
}

/** Forgets the session at once, whether or not the server hears of it. */
export async function signOut(): Promise<void> {
  revoke(useSession.getState().token);
  await forgetSession(null);
}

/** Signs in, taking over from whoever is signed in already. */
export async function signIn(credentials: Omit<SignInRequest, 'deviceId'>): Promise<Answer<Till>> {
  const answer = await callServer(calls.signIn({ ...credentials, deviceId: deviceId() }));
  if (answer.kind !== 'ok') return answer;
  const { token, ...identity } = answer.value;
  const till = await fetchTill((call) => callServer(call, token), identity);
  if (!till) {
    revoke(token);
    return { kind: 'unknown' };
  }

  await vaults.session.write(TOKEN_ENTRY, token);
  const previous = useSession.getState().token;
  usePreferences.setState({
    merchantCode: identity.merchant.code,
    ...(till.shift && { storeId: till.shift.storeId }),
  });
  useSession.setState({ token, till, endedBecause: null });
  revoke(previous);
  return { kind: 'ok', value: till };
}

/** Picks up where the last run stopped, from storage alone where it can. */
export async function restoreSession(
  savedTill: (token: string) => Promise<Till | null>,
): Promise<void> {
  const [token] = await Promise.all([
    vaults.session.read(TOKEN_ENTRY),
    loadDevice(),
    usePreferences.persist.rehydrate(),
  ]);
  useSession.setState({ token });
  // The cache is only a copy: if it cannot be read, the server has the original.
  const cached = token === null ? null : await savedTill(token).catch(() => null);
  const till = cached ?? (await fetchTill(sendAsUser));
  if (!till) await forgetSession(useSession.getState().endedBecause);
  useSession.setState({ till, restored: true });
}
