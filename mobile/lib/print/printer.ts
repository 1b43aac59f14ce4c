import * as Print from 'expo-print';
import { Platform } from 'react-native';
import { usePreferences } from '../storage/preferences';
import type { Slip } from './slip';
import { slipHtml } from './slipHtml';

/** Sizes are in points. A roll has no length of its own, so a page is as long as its slip. */
const ROLL = { width: 227, header: 150, line: 20, lettersPerLine: 36, longest: 2000 };

/** Only iOS remembers a printer for an app. Elsewhere the system's dialog chooses. */
export const canPairPrinter: boolean = Platform.OS === 'ios';

/** Rejects if the person cancels. */
export async function pairPrinter(): Promise<void> {
  const { name, url } = await Print.selectPrinterAsync();
  usePreferences.setState({ printer: { name, url } });
}

/** Rejects on no printer, a cancel or a failure, as far as the platform tells. */
export async function printSlip(slip: Slip): Promise<void> {
  if (canPairPrinter && !usePreferences.getState().printer) await pairPrinter();
  const rows = slip.sections.reduce(
    (count, { lines, text = '' }) =>
      count + lines.length + Math.ceil(text.length / ROLL.lettersPerLine) + 1,
    0,
  );
  await Print.printAsync({
    html: slipHtml(slip),
    printerUrl: usePreferences.getState().printer?.url,
    width: ROLL.width,
    height: Math.min(ROLL.longest, ROLL.header + rows * ROLL.line),
  });
}
