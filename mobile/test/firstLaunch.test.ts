import AsyncStorage from '@react-native-async-storage/async-storage';
import { showTime } from '@/lib/display';
import { restoreSession } from '@/lib/session/session';
import { useSession } from '@/lib/session/workplace';
import { deviceId } from '@/lib/storage/device';

const WORKPLACE = { identity: { user: { id: 'ann', displayName: 'Ann' } } };
const launch = () => restoreSession(async () => WORKPLACE);

beforeEach(async () => {
  require('expo-secure-store');
  await AsyncStorage.clear();
  globalThis.keychain.clear();
  for (const key of ['device.id', 'device.salt', 'session.token'])
    globalThis.keychain.set(key, `old ${key}`);
});

test('a reinstall keeps nothing that the keychain outlived, and then keeps its own ID', async () => {
  globalThis.keychain.set('session.people', 'bo').set('session.person.bo', '{"token":"old"}');
  await launch();
  expect(useSession.getState().token).toBeNull();
  expect([...globalThis.keychain.keys()].sort()).toEqual(['device.id', 'device.salt']);
  expect([...globalThis.keychain.values()].join()).not.toContain('old');
  const minted = deviceId();
  await launch();
  expect(deviceId()).toBe(minted);
});

test('an upgrade from 1.0.0 keeps the tablet and its session', async () => {
  await AsyncStorage.setItem('preferences', '{"state":{"merchantCode":"JUNIPER"},"version":1}');
  await launch();
  expect([deviceId(), useSession.getState().token]).toEqual(['old device.id', 'old session.token']);
});

test("a store's zone that the tablet does not know gives the tablet's own, by name", () => {
  const time = Date.UTC(2027, 0, 10, 12);
  const own = new Date(time).toLocaleTimeString('en-US', { timeStyle: 'long' });
  expect(showTime(time, 'time', 'America/Not_Yet_Named')).toBe(own.replace(/:00(?=\s)/, ''));
});
