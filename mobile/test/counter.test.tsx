import AsyncStorage from '@react-native-async-storage/async-storage';
import DateTimePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import NetInfo from '@react-native-community/netinfo';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import * as KeepAwake from 'expo-keep-awake';
import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { keys, launchApp, scan, sees, seesField, startServer, tap } from './support/tabletApp';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///slip.pdf' })),
  selectPrinterAsync: jest.fn(),
}));
jest.mock('expo-keep-awake', () => ({
  activateKeepAwakeAsync: jest.fn(async () => {}),
  deactivateKeepAwake: jest.fn(async () => {}),
}));
jest.mock('expo-audio', () => ({}));
jest.mock('expo-camera/build/ExpoCameraManager', () => ({
  getCameraPermissionsAsync: async () => ({ status: 'undetermined', canAskAgain: true }),
}));

const CARD = '6035710000000018';
const PIN = '482913';
const PRINTER = { name: 'Counter printer', url: 'ipp://printer.local/ipp' };

const drawPage = Platform.select({ ios: Print.printAsync, android: Print.printToFileAsync });

let stopServer;
beforeAll(async () => void (stopServer = await startServer()));
afterAll(() => {
  stopServer();
  // Each read has a timer that would outlive the test.
  require('@/lib/api/freshness').distrust();
});

async function signIn(userCode) {
  fireEvent.changeText(await seesField('User ID'), userCode);
  fireEvent.changeText(await seesField('Password'), 'till-test-password');
  await tap('Sign in');
}

async function confirm(label, registerStep) {
  await tap(label);
  await sees(registerStep);
}

const setNetwork = (isConnected) =>
  act(async () => NetInfo.addEventListener.mock.lastCall[0]({ isConnected }));

test('a shift from sign-in to cash-up', async () => {
  launchApp();
  fireEvent.changeText(await seesField('Merchant code'), 'juniper');
  await signIn('clerk1');
  await tap(/^Downtown/);
  await tap('Open shift');
  await sees('Shift Report');

  await scan(`;${CARD}=4912101?`);
  await tap('$25');
  await scan('441943854983');
  await sees('The scan was ignored.');
  await confirm('Confirm sale of $25.00 on card 0018', /as a gift card sale/);

  // iOS asks for a printer first, and tells of a cancel; Android's own dialog does both.
  Print.selectPrinterAsync.mockRejectedValueOnce(new Error('Cancelled')).mockResolvedValue(PRINTER);
  await tap('Print');
  if (Platform.OS === 'ios') await tap('Retry printing');
  await sees('Reprint');
  expect(drawPage.mock.calls).toEqual([
    [
      {
        html: expect.stringContaining('•••• 0018'),
        width: 227,
        height: expect.any(Number),
        printerUrl: Platform.select({ ios: PRINTER.url }),
      },
    ],
  ]);
  expect(KeepAwake.activateKeepAwakeAsync).toHaveBeenCalledTimes(1);
  expect(KeepAwake.deactivateKeepAwake).not.toHaveBeenCalled();
  await tap('Done');

  await tap('Add Value');
  await tap('Camera', 'tab');
  await sees('Scan cards with the camera');
  await tap('Type the number');
  await keys(CARD);
  await tap('Find card');
  await sees('Amount to add');
  await keys('15');
  await setNetwork(false);
  await sees('Connection required to change balances');
  expect(screen.getByRole('button', { name: 'Confirm' })).toBeDisabled();
  await setNetwork(true);
  await confirm('Confirm adding $15.00 on card 0018', /as a gift card sale/);
  await tap('Void');
  await tap('Wrong amount');
  await confirm('Confirm void', /off the register/);
  await tap('Done');

  await sees('Shift Report');
  await scan(CARD);
  await sees('Amount to redeem');
  await keys('30');
  await confirm('Redeem full balance of $25.00 from card 0018', '$5.00 remaining to collect');
  await tap('Done');
  await sees('Shift Report');
  await scan(CARD);
  await tap('More');
  await tap(/^Link a phone/);
  await keys('2025550177');
  await confirm('Confirm phone ending 0177 on card 0018', /is linked to/);
  await tap('More');
  await tap(/^Card history/);
  await sees('Balance $0.00');
  await tap('Redemption');
  await tap('Refund $25.00 refundable');
  await sees('Amount to refund');
  await tap('Back');
  await tap('History');
  await sees('Voided');
  await tap('Back');

  await tap('Shift Report');
  await keys('20');
  await tap('POS gift redemptions');
  await keys('25');
  await tap('Close shift with a manager');
  await tap('Close and print');
  await sees('Close the shift: Variance −$5.00');
  await tap('Demo Manager');
  fireEvent.changeText(await seesField('Password'), 'till-test-password');
  await tap('Approve as Demo Manager');
  await sees('Shift closed');
  await sees('Reprint');
  expect(drawPage.mock.lastCall[0].html).toContain('<span>Variance</span> <span>−$5.00</span>');

  expect(KeepAwake.deactivateKeepAwake).toHaveBeenCalledTimes(1);

  const stored = JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));
  expect(stored).toContain('Juniper Grill');
  expect(stored).not.toContain(CARD);
  expect(stored).not.toContain(globalThis.keychain.get('session.token'));

  await tap('Done');
  await tap('Settings');
  await tap('Set a PIN');
  await keys(PIN + PIN);
  fireEvent.changeText(await seesField('Password'), 'till-test-password');
  await tap('Save PIN');
  await sees('Your PIN is set.');
  await tap('Back');
  await tap('Switch user');
  await tap('Demo Clerk');
  expect(globalThis.keychain.has('session.token')).toBe(false);
  await scan(CARD);
  await sees('That scan was not taken');
  await keys(PIN);
  await sees('No shift is open on this tablet');

  await tap('Settings');
  await tap('Sign out');
  await signIn('manager1');
  await tap('Store shifts');
  if (Platform.OS === 'android') await tap('Go to a date');
  await sees("Today's totals");
  const { value: today, onValueChange } =
    DateTimePickerAndroid.open.mock.lastCall?.[0] ?? screen.UNSAFE_getByType(DateTimePicker).props;
  await act(async () => onValueChange({}, today));
  await sees('Shifts (1)');
  await tap('Back');
  await tap('Back');

  await tap('Settings');
  await tap('Sign out');
  await seesField('User ID');
  await waitFor(() =>
    expect([...globalThis.keychain.keys()].sort()).toEqual(['device.id', 'device.salt']),
  );
}, 600_000);
