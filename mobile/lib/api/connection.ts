import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { SERVER_ADDRESS } from './address';
import { backoff } from './backoff';
import { calls } from './calls';
import { exchange, type Answer, type Call } from './http';
import { noteServerTime } from './serverClock';

const FIRST_PROBE_WAIT_MS = 1000;
const LONGEST_PROBE_WAIT_MS = 8000;

const useLink = create(() => ({ networkUp: true, serverAnswers: true }));
type Link = ReturnType<typeof useLink.getState>;

/** Wi-Fi that is up while the server is out of reach is offline too. */
const isUp = (link: Link): boolean => link.networkUp && link.serverAnswers;

export const isOnline = (): boolean => isUp(useLink.getState());
export const useOnline = (): boolean => useLink(isUp);

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return useLink.subscribe((now, before) => isUp(now) !== isUp(before) && listener(isUp(now)));
}

let watching = false;
let probing = false;
let nextProbe: ReturnType<typeof setTimeout> | undefined;

/** Only the health route says that the server is out of reach: any other may be failing alone. */
async function probe(failures = 0): Promise<void> {
  if (!watching || probing || !useLink.getState().networkUp) return;
  probing = true;
  clearTimeout(nextProbe);
  const answer = await exchange({ address: SERVER_ADDRESS }, calls.health());
  probing = false;
  useLink.setState({ serverAnswers: answer.kind === 'ok' });
  if (answer.kind === 'ok') return;
  const wait = backoff(failures, FIRST_PROBE_WAIT_MS, LONGEST_PROBE_WAIT_MS);
  nextProbe = setTimeout(() => void probe(failures + 1), wait);
}

/** Calls the server, and learns from the answer whether it can be reached. */
export async function callServer<Value>(call: Call<Value>, token?: string): Promise<Answer<Value>> {
  const endpoint = { address: SERVER_ADDRESS, token, onServerTime: noteServerTime };
  const answer = await exchange(endpoint, call);
  if (answer.kind !== 'unknown') {
    clearTimeout(nextProbe);
    useLink.setState({ serverAnswers: true });
  } else if (useLink.getState().serverAnswers) {
    void probe();
  }
  return answer;
}

export function watchConnection(): () => void {
  watching = true;
  // Left to itself, netinfo polls a third party's address. The probe does its job.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityShouldRun: () => false,
  });
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    useLink.setState({ networkUp: isConnected !== false });
    if (!useLink.getState().serverAnswers) void probe();
  });
  // iOS does not tell a sleeping app that the network is back, so the server is asked instead.
  const waking = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || isOnline()) return;
    useLink.setState({ networkUp: true, serverAnswers: false });
    void probe();
  });
  return () => {
    watching = false;
    stopListening();
    waking.remove();
    clearTimeout(nextProbe);
  };
}
