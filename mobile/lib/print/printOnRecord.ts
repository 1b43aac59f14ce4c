import { i18n } from '../i18n';
import { fingerprint } from '../storage/device';
import { usePreferences } from '../storage/preferences';
import { printSlip } from './printer';
import type { Slip } from './slip';

/** Only the latest receipt comes back after a restart; History marks every copy. */
const REMEMBERED_PRINTS = 20;

function isAmong(printed: string[], slip: Slip | null): boolean {
  return slip?.identity !== undefined && printed.includes(fingerprint(slip.identity));
}

export function useWasPrinted(slip: Slip | null): boolean {
  return usePreferences(({ printed }) => isAmong(printed, slip));
}

/** For a slip that was sent to the printer and never came out. */
export function forgetPrint({ identity = '' }: Slip): void {
  const lost = fingerprint(identity);
  usePreferences.setState(({ printed }) => ({ printed: printed.filter((one) => one !== lost) }));
}

/** Prints and remembers it. A slip that has been printed, or is known to be a copy, is marked. */
export async function printOnRecord(slip: Slip, knownCopy: boolean): Promise<void> {
  const isCopy = knownCopy || isAmong(usePreferences.getState().printed, slip);
  await printSlip(isCopy ? { ...slip, marks: [i18n.t('slip.markReprint'), ...slip.marks] } : slip);
  if (isCopy || slip.identity === undefined) return;
  const latest = fingerprint(slip.identity);
  usePreferences.setState(({ printed }) => ({
    printed: [latest, ...printed].slice(0, REMEMBERED_PRINTS),
  }));
}
