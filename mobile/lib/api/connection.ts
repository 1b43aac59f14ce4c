import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { create } from 'zustand';
import { SERVER_ADDRESS } from './address';
import { calls } from './calls';
import { exchange, type Answer, type Call } from './http';
import { noteServerTime } from './serverClock';

const PROBE_EVERY_MS = 2000;

const useLink = create(() => ({ networkUp: true, serverAnswers: true }));
type Link = ReturnType<typeof useLink.getState>;

/** Wi-Fi that is up while the server is out of reach is offline too. */
const isUp = (link: Link): boolean => link.networkUp && link.serverAnswers;

export const isOnline = (): boolean => isUp(useLink.getState());
export const useOnline = (): boolean => useLink(isUp);

export function onOnlineChange(listener: (online: boolean) => void): () => void {
  return useLink.subscribe((now, before) => isUp(now) !== isUp(before) && listener(isUp(now)));
}

/** Calls the server, and learns from the answer whether it can be reached. */
export async function callServer<Value>(call: Call<Value>, token?: string): Promise<Answer<Value>> {
  const endpoint = { address: SERVER_ADDRESS, token, onServerTime: noteServerTime };
  const answer = await exchange(endpoint, call);
  useLink.setState({ serverAnswers: answer.kind !== 'unknown' });
  return answer;
}

export function watchConnection(): () => void {
  // Left to itself, netinfo polls a third party's address. The probe below does its job.
  NetInfo.configure({
    reachabilityUrl: `${SERVER_ADDRESS}/health`,
    reachabilityShouldRun: () => false,
  });
  const probe = (): void => {
    const { networkUp, serverAnswers } = useLink.getState();
    if (networkUp && !serverAnswers) void callServer(calls.health());
  };
  const stopListening = NetInfo.addEventListener(({ isConnected }) => {
    useLink.setState({ networkUp: isConnected !== false });
    probe();
  });
  // iOS does not tell a sleeping app that the network is back, so the server is asked instead.
  const waking = AppState.addEventListener('change', (state) => {
    if (state !== 'active' || useLink.getState().networkUp) return;
    useLink.setState({ networkUp: true, serverAnswers: false });
    probe();
  });
  const timer = setInterval(probe, PROBE_EVERY_MS);
  return () => {
    stopListening();
    waking.remove();
    clearInterval(timer);
  };
}
