import { act, fireEvent, render, screen } from '@testing-library/react-native';
import * as Print from 'expo-print';
import { Modal, Platform } from 'react-native';
import { PrintButton } from '@/components/receipt/PrintButton';
import { usePreferences } from '@/lib/storage/preferences';
import '@/lib/i18n';

jest.mock('expo-print', () => ({
  printAsync: jest.fn(),
  printToFileAsync: jest.fn(async () => ({ uri: 'file:///slip.pdf' })),
  selectPrinterAsync: jest.fn(),
}));
jest.mock(
  'react-native-safe-area-context',
  () => require('react-native-safe-area-context/jest/mock').default,
);

const SLIP = {
  identity: 'sale-1',
  heading: 'Juniper Grill',
  subheading: 'Downtown',
  title: 'Sale',
  marks: [],
  sections: [],
};
const GONE = { name: 'Old printer', url: 'ipp://old.local/ipp' };
const REPLACEMENT = { name: 'New printer', url: 'ipp://new.local/ipp' };

const button = (name) => screen.queryByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));

async function failToPrint() {
  Print.printAsync.mockRejectedValueOnce(new Error('Provided printer is not available.'));
  render(<PrintButton slip={SLIP} />);
  await press('Print');
}

beforeEach(() => {
  Print.printAsync.mockReset();
  usePreferences.setState({ printer: Platform.OS === 'ios' ? GONE : null, printed: [] });
});

test('a print that starts by itself cannot be started again meanwhile', async () => {
  Print.printAsync.mockReturnValue(new Promise(() => {}));
  render(<PrintButton atOnce slip={SLIP} />);
  await act(async () => {});
  expect(Print.printAsync).toHaveBeenCalledTimes(1);
  expect(button('Print')).toBeDisabled();
});

test('a slip that cannot be read afresh is not printed, and a retry reads it again', async () => {
  const read = jest.fn().mockRejectedValueOnce(new Error('Offline')).mockResolvedValueOnce(SLIP);
  render(<PrintButton slip={read} />);
  await press('Print');
  expect(screen.getByText(/latest figures could not be read/)).toBeTruthy();
  expect(Print.printAsync).not.toHaveBeenCalled();
  await press('Retry printing');
  expect(Print.printAsync).toHaveBeenCalledTimes(1);
});

if (Platform.OS === 'ios') {
  test('a failed print puts no Modal in the way of the printer picker', async () => {
    await failToPrint();
    expect(button('Retry printing')).toBeEnabled();
    expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
  });

  test('a printer that is gone can be replaced without leaving the receipt', async () => {
    await failToPrint();
    Print.selectPrinterAsync
      .mockRejectedValueOnce(new Error('Cancelled'))
      .mockResolvedValueOnce(REPLACEMENT);
    await press('Pair a printer');
    expect(usePreferences.getState().printer).toEqual(GONE);
    await press('Pair a printer');
    expect(Print.printAsync.mock.calls.map(([job]) => job.printerUrl)).toEqual([
      GONE.url,
      REPLACEMENT.url,
    ]);
    expect(button('Reprint')).toBeEnabled();
  });
} else {
  test('the dialog gets a file of the width of the roll', async () => {
    render(<PrintButton slip={SLIP} />);
    await press('Print');
    expect(Print.printToFileAsync.mock.lastCall).toMatchObject([{ width: 227 }]);
    expect(Print.printAsync.mock.calls).toEqual([[{ uri: 'file:///slip.pdf' }]]);
  });

  test('a print that was cancelled in the dialog does not make the next one a copy', async () => {
    const isMarked = () => Print.printToFileAsync.mock.lastCall[0].html.includes('Reprint');
    render(<PrintButton slip={SLIP} />);
    await press('Print');
    await press('Reprint');
    await press('No, print the original');
    expect([Print.printAsync.mock.calls.length, isMarked()]).toEqual([2, false]);
    await press('Reprint');
    await press('Yes, print a copy');
    expect(isMarked()).toBe(true);
  });

  test('a failed print offers no pairing, and Back skips it', async () => {
    await failToPrint();
    expect(button('Pair a printer')).toBeNull();
    fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
    expect(button('Retry printing')).toBeNull();
  });
}
