import { checkDigitFor } from '@giftcards/rules';
import AsyncStorage from '@react-native-async-storage/async-storage';
import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { notificationAsync } from 'expo-haptics';
import { openSettings } from 'expo-linking';
import { AppState, Dimensions, Platform, ScrollView } from 'react-native';
import { useCameraAccess, Viewfinder } from '@/components/camera';
import { useFacing } from '@/lib/camera/facing';
import { noteFrameTook } from '@/lib/camera/inView';
import '@/lib/i18n';
import { keyStream } from '@/lib/reader/keyStream';

const mockDevice = { permission: {}, answer: {}, isFocused: true, play: jest.fn() };

// Only the native side is replaced: events pass through expo-camera's own CameraView.
jest.mock('expo-camera/build/ExpoCamera', () => 'NativeCamera');
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: async () => mockDevice.permission,
  requestCameraPermissionsAsync: async () => (mockDevice.permission = mockDevice.answer),
}));
jest.mock('expo-router', () => ({ useIsFocused: () => mockDevice.isFocused }));
jest.mock('expo-linking', () => ({ openSettings: jest.fn() }));
jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  notificationAsync: jest.fn(async () => {}),
}));
jest.mock('expo-audio', () => ({
  setAudioModeAsync: async () => {},
  createAudioPlayer: () => ({ seekTo: async () => {}, play: mockDevice.play }),
}));

const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
const NOT_ASKED = { status: 'undetermined', granted: false, canAskAgain: true };
const DENIED = { status: 'denied', granted: false, canAskAgain: true };
const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const complete = (payload) => payload + checkDigitFor(payload);
const misread = (number) => number.slice(0, -1) + ((Number(number.at(-1)) + 1) % 10);
const FOREIGN = complete('700000000000123');
let issued = 0;
/** The viewfinder remembers cards between mounts, so each test has cards of its own. */
const newCard = () => complete(`603571${String(++issued).padStart(9, '0')}`);

/** iOS reads these with ZXing, which gives the system's name for the type and no position. */
const ZXING_TYPES = { code39: 'org.iso.Code39', codabar: 'Codabar', pdf417: 'org.iso.PDF417' };
let frame = 0;

/** As built in ExpoCameraView.kt, BarcodeScannerUtils.swift and ExpoCameraZXingProvider.swift. */
function scanEvent(text, type) {
  const origin = { x: 40 + (++frame % 7), y: 90 };
  const position = { cornerPoints: [origin], bounds: { origin, size: { width: 300, height: 60 } } };
  if (Platform.OS === 'android') {
    // ML Kit's display value may leave out part of the code.
    return { target: 12, type, data: text.split('?')[0], raw: text, extra: {}, ...position };
  }
  return ZXING_TYPES[type]
    ? { type: ZXING_TYPES[type], data: text }
    : { type, data: text, ...position };
}

const NUMBERING = { cardPrefixes: ['603571'], earlierFormats: [{ prefix: '77', digits: 10 }] };
const onCard = jest.fn();
const onTypeInstead = jest.fn();
const appListeners = new Set<(state) => void>();
const viewfinder = (props = {}) => (
  <Viewfinder numbering={NUMBERING} onCard={onCard} onTypeInstead={onTypeInstead} {...props} />
);
const camera = () => screen.UNSAFE_queryByType('NativeCamera');
const wait = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));
const cardsTaken = () => onCard.mock.calls.flat();

async function open(props = {}) {
  render(viewfinder(props));
  await wait();
  await act(async () => camera()?.props.onCameraReady());
}

/** Holds a code in view, at about 15 frames a second. */
async function show(text, { type = 'code128', frames = 1 } = {}) {
  for (let count = 0; count < frames; count++) {
    await act(async () => camera().props.onBarcodeScanned({ nativeEvent: scanEvent(text, type) }));
    await wait(66);
  }
}

async function press(name) {
  fireEvent.press(screen.getByRole('button', { name }));
  await wait();
}

async function appGoes(state) {
  AppState.currentState = state;
  await act(async () => [...appListeners].forEach((listener) => listener(state)));
  await wait();
}

// One clock for the whole file, since the viewfinder's memory outlives a test.
beforeAll(() => jest.useFakeTimers());

beforeEach(() => {
  jest.clearAllMocks();
  Object.assign(mockDevice, { permission: GRANTED, isFocused: true });
  useFacing.setState({ facing: 'back' });
  AppState.currentState = 'active';
  AppState.addEventListener = (_, listener) => {
    appListeners.add(listener);
    return { remove: () => appListeners.delete(listener) };
  };
});

test('the camera is off under a sheet', async () => {
  await open();
  let release;
  act(() => void (release = keyStream.claim({ current: { covers: true } })));
  expect(camera()).toBeNull();
  await act(async () => release());
  expect(camera()).not.toBeNull();
});

test('an iPad that shares its screen says why the picture may be black', async () => {
  const whole = Dimensions.get('screen');
  const resize = (width) =>
    act(() => Dimensions.set({ screen: whole, window: { ...whole, width } }));
  const notices = () => screen.queryAllByText('The camera needs the whole screen').length;
  await open();
  resize(whole.width / 2);
  expect(notices()).toBe(Platform.OS === 'ios' ? 1 : 0);
  resize(whole.width);
  expect(notices()).toBe(0);
});

describe('reading', () => {
  test('a card has not left the view because one frame took seconds', async () => {
    const number = newCard();
    await open({ continuous: true });
    await show(number);
    await wait(5000);
    noteFrameTook(5000);
    await show(number);
    expect(cardsTaken()).toEqual([number]);
  });

  test('a card in an earlier format is read twice, even from a code that checks itself', async () => {
    await open();
    await show('7700000001');
    expect(cardsTaken()).toEqual([]);
    await show('7700000001');
    expect(cardsTaken()).toEqual(['7700000001']);
  });

  test('the camera looks for card symbologies only, with its focus free', async () => {
    await open();
    expect([...camera().props.barcodeScannerSettings.barcodeTypes].sort().join()).toBe(
      'aztec,codabar,code128,code39,datamatrix,itf14,pdf417,qr',
    );
    expect(camera().props).toMatchObject({ barcodeScannerEnabled: true, autoFocus: 'off' });
  });

  test.each([
    ['code128', (number) => number],
    ['qr', (number) => `https://cards.example.com/balance?card=${number}`],
    ['pdf417', (number) => number],
    ['datamatrix', (number) => number],
    ['aztec', (number) => number],
  ])('%s is taken from its first frame', async (type, encode) => {
    const number = newCard();
    await open();
    await show(encode(number), { type });
    expect(cardsTaken()).toEqual([number]);
    expect(screen.getByText(`Read •••• ${number.slice(-4)}`)).toBeTruthy();
  });

  test.each([
    ['itf14', (number) => number],
    ['code39', (number) => number],
    ['codabar', (number) => `A${number}B`],
  ])('%s has no checksum, so a stray reading is not taken', async (type, encode) => {
    const [stray, number] = [newCard(), newCard()];
    await open();
    await show(encode(stray), { type });
    await show(encode(number), { type, frames: 10 });
    expect(cardsTaken()).toEqual([number]);
  });

  test('an ITF card that slides out of view is not taken for a shorter one', async () => {
    const fragment = newCard();
    const number = complete(`${fragment}5`);
    await open({ continuous: true });
    await show(number, { type: 'itf14', frames: 3 });
    await show(fragment, { type: 'itf14', frames: 60 });
    expect(cardsTaken()).toEqual([number]);
  });

  test('readings of its start do not vouch for a longer ITF number that was read once', async () => {
    const fragment = newCard();
    await open();
    await show(complete(`${fragment}5`), { type: 'itf14', frames: 1 });
    await show(fragment, { type: 'itf14', frames: 3 });
    expect(cardsTaken()).toEqual([]);
  });

  test.each([false, true])(
    'one barcode that fires many times is one card and one cue (continuous: %s)',
    async (continuous) => {
      const number = newCard();
      await open({ continuous });
      await show(number, { frames: 90 });
      expect(cardsTaken()).toEqual([number]);
      expect(notificationAsync.mock.calls).toEqual([['success']]);
      expect(mockDevice.play).toHaveBeenCalledTimes(1);
    },
  );

  test('the same misread twice is ignored, and the camera stays open', async () => {
    const number = newCard();
    await open();
    await show(misread(number), { frames: 2 });
    await show(number.slice(4), { type: 'itf14', frames: 2 });
    expect(screen.getByText('Hold the barcode in the frame')).toBeTruthy();
    await show(number);
    expect(cardsTaken()).toEqual([number]);
    expect(notificationAsync.mock.calls).toEqual([['success']]);
  });

  test('another program’s card is one error, without its number, until it goes', async () => {
    await open();
    await show(FOREIGN, { frames: 60 });
    expect(screen.getByText('Card not in this program')).toBeTruthy();
    expect(screen.queryByText(/\d{4}/)).toBeNull();
    expect(notificationAsync.mock.calls).toEqual([['error']]);
    await wait(2500);
    expect(screen.queryByText('Card not in this program')).toBeNull();
    expect(cardsTaken()).toEqual([]);
  });

  test('a second card in view does not replace the one just taken', async () => {
    const [first, second] = [newCard(), newCard()];
    await open();
    await show(first);
    await show(second, { frames: 5 });
    expect(cardsTaken()).toEqual([first]);
  });

  test('continuous mode takes 50 cards in order, though the last is still in view', async () => {
    const numbers = Array.from({ length: 50 }, newCard);
    await open({ continuous: true });
    for (const [at, number] of numbers.entries()) {
      await show(number, { frames: 2 });
      await show(numbers[at - 1] ?? number);
    }
    expect(cardsTaken()).toEqual(numbers);
  });

  test('a card is read although the tablet cannot buzz', async () => {
    const number = newCard();
    notificationAsync.mockRejectedValueOnce(new Error('No motor'));
    await open();
    await show(number);
    expect(cardsTaken()).toEqual([number]);
  });
});

describe('a card that was just taken', () => {
  async function takeThenComeBack(number) {
    await open();
    await show(number);
    screen.unmount();
    await wait(60_000);
    await open();
  }

  test('stays shut while it lies in view, but can be asked for', async () => {
    const number = newCard();
    await takeThenComeBack(number);
    await wait(1000);
    await show(number, { frames: 90 });
    expect(cardsTaken()).toEqual([number]);
    await press(`Use •••• ${number.slice(-4)} again`);
    expect(cardsTaken()).toEqual([number, number]);
  });

  test('opens again once it has been away', async () => {
    const number = newCard();
    await takeThenComeBack(number);
    await wait(3000);
    await show(number);
    expect(cardsTaken()).toEqual([number, number]);
  });

  test('does not hold up the next guest’s card', async () => {
    const [first, second] = [newCard(), newCard()];
    await takeThenComeBack(first);
    await show(first);
    await show(second);
    expect(cardsTaken()).toEqual([first, second]);
  });
});

describe('the camera', () => {
  test('has a torch at the back, and remembers being turned to the front', async () => {
    await open();
    await press('Turn the light on');
    expect(camera().props).toMatchObject({ facing: 'back', enableTorch: true });
    await press('Use the front camera');
    await act(async () => camera().props.onCameraReady());
    expect(camera().props).toMatchObject({ facing: 'front', enableTorch: false });
    expect(screen.queryByRole('button', { name: /light/ })).toBeNull();
    expect(JSON.parse(await AsyncStorage.getItem('camera')).state).toEqual({ facing: 'front' });
  });

  test('is released in the background and when its screen is left', async () => {
    await open();
    await appGoes('background');
    expect(camera()).toBeNull();
    await appGoes('active');
    expect(camera()).not.toBeNull();
    mockDevice.isFocused = false;
    screen.rerender(viewfinder());
    expect(camera()).toBeNull();
  });

  test('that does not start offers the other side and typing', async () => {
    await open();
    const nativeEvent = { message: 'Camera could not be started' };
    await act(async () => camera().props.onMountError({ nativeEvent }));
    expect(screen.getByText('The camera is not available')).toBeTruthy();
    await press('Type the number');
    expect(onTypeInstead).toHaveBeenCalled();
    await press('Other camera');
    expect(camera().props.facing).toBe('front');
  });
});

describe('permission', () => {
  test('is asked for only when the clerk agrees', async () => {
    Object.assign(mockDevice, { permission: NOT_ASKED, answer: GRANTED });
    await open();
    expect(camera()).toBeNull();
    await press('Allow camera');
    expect(camera()).not.toBeNull();
  });

  test('can be given by one tap while the key catcher has the focus', async () => {
    mockDevice.permission = NOT_ASKED;
    await open();
    expect(screen.UNSAFE_getByType(ScrollView).props.keyboardShouldPersistTaps).toBe('handled');
  });

  test('denied, then blocked, then granted in Settings', async () => {
    Object.assign(mockDevice, { permission: DENIED, answer: BLOCKED });
    await open();
    expect(screen.getByText('Camera access was declined')).toBeTruthy();
    await press('Allow camera');
    expect(screen.getByText('Camera access is off')).toBeTruthy();
    expect(screen.getByRole('button', { name: 'Type the number' })).toBeTruthy();
    await press('Open Settings');
    expect(openSettings).toHaveBeenCalled();

    await appGoes('background');
    mockDevice.permission = GRANTED;
    await appGoes('active');
    expect(camera()).not.toBeNull();
  });

  test('is kept up to date for the Settings screen', async () => {
    const { result } = renderHook(useCameraAccess);
    await wait();
    expect(result.current.status).toBe('granted');
    await appGoes('background');
    mockDevice.permission = BLOCKED;
    await appGoes('active');
    expect(result.current.status).toBe('blocked');
  });
});
