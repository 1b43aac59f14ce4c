import NetInfo from '@react-native-community/netinfo';
import { AppState } from 'react-native';
import { calls } from '@/lib/api/calls';
import { callServer, isOnline, watchConnection } from '@/lib/api/connection';
import { REQUEST_TIMEOUT_MS } from '@/lib/api/http';

const reply = (json) => ({ status: 200, headers: new Map(), json });

beforeEach(() => {
  jest.useFakeTimers();
  globalThis.fetch = jest.fn();
});

test('a call ends on time although its body ignores the abort', async () => {
  fetch.mockResolvedValue(reply(() => new Promise(() => {})));
  const ended = jest.fn();
  void callServer(calls.health()).then(ended);
  await jest.advanceTimersByTimeAsync(REQUEST_TIMEOUT_MS);
  expect(ended).toHaveBeenCalledWith({ kind: 'unknown' });
});

test('a tablet that slept through the network’s return is online once the server answers', async () => {
  fetch.mockRejectedValueOnce(new Error('No route')).mockResolvedValue(reply(async () => ({})));
  const stop = watchConnection();
  NetInfo.addEventListener.mock.lastCall[0]({ isConnected: false });
  await jest.advanceTimersByTimeAsync(60_000);
  expect(fetch).not.toHaveBeenCalled();

  AppState.addEventListener.mock.lastCall[1]('active');
  await jest.advanceTimersByTimeAsync(0);
  expect(isOnline()).toBe(false);
  await jest.advanceTimersByTimeAsync(2000);
  expect(isOnline()).toBe(true);
  stop();
});
