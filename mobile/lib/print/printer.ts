import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { usePreferences } from '../storage/preferences';
import type { Slip } from './slip';
import { slipHtml } from './slipHtml';
import { pageFor } from './slipPage';

/** Only iOS remembers a printer for an app. Elsewhere the system's dialog chooses. */
export const canPairPrinter: boolean = Platform.OS === 'ios';

/** Android answers as soon as its dialog opens, so only the clerk knows of a cancel. */
export const asksIfPrinted: boolean = Platform.OS === 'android';

/** Rejects if the person cancels. */
export async function pairPrinter(): Promise<void> {
  const { name, url } = await Print.selectPrinterAsync();
  usePreferences.setState({ printer: { name, url } });
}

/** Rejects on no printer, a cancel or a failure, as far as the platform tells. */
export async function printSlip(slip: Slip): Promise<void> {
  if (canPairPrinter && !usePreferences.getState().printer) await pairPrinter();
  const page = { html: slipHtml(slip), ...pageFor(slip) };
  // Android lays HTML out again for its dialog's paper, and keeps a size only in a file.
  await Print.printAsync(
    Platform.OS === 'android'
      ? { uri: (await Print.printToFileAsync(page)).uri }
      : { ...page, printerUrl: usePreferences.getState().printer?.url },
  );
}
