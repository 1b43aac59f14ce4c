import type { Slip } from './slip';
import { slipHtml } from './slipHtml';

export const canPairPrinter = false;
export const asksIfPrinted = false;

export function pairPrinter(): Promise<void> {
  return Promise.reject(new Error("A browser's own dialog chooses the printer"));
}

let frame: HTMLIFrameElement | undefined;

/** On the web expo-print ignores its HTML and prints the screen, so a frame holds the slip. */
export async function printSlip(slip: Slip): Promise<void> {
  frame?.remove();
  const page = (frame = document.createElement('iframe'));
  page.title = slip.title;
  page.ariaHidden = 'true';
  page.tabIndex = -1;
  page.style.cssText = 'position:fixed;width:0;height:0;border:0';
  page.srcdoc = slipHtml(slip);
  await new Promise((resolve) => {
    page.onload = resolve;
    document.body.append(page);
  });
  if (!page.contentWindow) throw new Error('The print frame is gone');
  page.contentWindow.print();
  // The reader's keys must come back to the app.
  window.focus();
}
