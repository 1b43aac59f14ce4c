import type { Page } from '@playwright/test';

export interface Control {
  name: string;
  commits: boolean;
  x: number;
  y: number;
}

/** What a clerk can see at one moment. */
export interface Screen {
  title: string;
  sheet: boolean;
  /** A change is on its way, or a card is being read. */
  waiting: boolean;
  card: string | null;
  /** The card that is to replace it. */
  newCard: string | null;
  refunding: boolean;
  amount: string | null;
  bill: string | null;
  tookBalance: boolean;
  rows: string;
  alerts: string;
  controls: Control[];
  outOfView: string[];
}

export function look(page: Page): Promise<Screen> {
  return page.evaluate(`(() => {
    const all = (selector, within = document) => [...within.querySelectorAll(selector)];
    const front = all('[role=dialog]').at(-1) ?? document;
    const centre = (element) => {
      const { x, y, width, height } = element.getBoundingClientRect();
      return { x: x + width / 2, y: y + height / 2 };
    };
    const isReachable = (element) => element.contains(document.elementFromPoint(centre(element).x, centre(element).y));
    const controls = all('button:not(:disabled), [role=tab], [role=radio]:not([aria-disabled=true])', front);
    return {
      title: all('h1')[0]?.textContent ?? '',
      sheet: front !== document,
      waiting: all('[data-testid=write-cover], [role=progressbar]').length > 0,
      card: all('[aria-label^="Card ending"][role=region]')[0]?.ariaLabel.slice(-4) ?? null,
      newCard: all('[aria-label^="Card ending"][role=region]')[1]?.ariaLabel.slice(-4) ?? null,
      refunding: all('[aria-label^="Amount to refund"]').length > 0,
      amount: all('[role=status][aria-label^=Amount]')[0]?.textContent ?? null,
      bill: all('[aria-label=Bill]')[0]?.textContent ?? null,
      tookBalance: all('[aria-pressed=true]').some((chip) => chip.textContent.startsWith('Full')),
      rows: all('[data-testid=bulk-row]').map((row) => row.textContent).join(),
      alerts: all('[role=alert], [role=status]').map((alert) => alert.textContent).join(' | '),
      controls: controls.filter(isReachable).map((control) => ({
        name: control.ariaLabel ?? control.textContent,
        commits: control.hasAttribute('data-commits'),
        ...centre(control),
      })),
      outOfView: (${OUT_OF_VIEW})(),
    };
  })()`);
}

/** In the page: the main button and the refusals that are cut off, by an edge or by a pane. */
export const OUT_OF_VIEW = `() => {
  const front = [...document.querySelectorAll('[role=dialog]')].at(-1) ?? document;
  const inset = (side) => {
    const probe = document.body.appendChild(document.createElement('div'));
    probe.style.cssText = 'position:fixed;height:env(safe-area-inset-' + side + ')';
    const { height } = probe.getBoundingClientRect();
    probe.remove();
    return height;
  };
  const safe = { top: inset('top'), bottom: innerHeight - inset('bottom') };
  const isCutOff = (element) => {
    const { top, bottom, height } = element.getBoundingClientRect();
    const frames = [safe];
    for (let above = element.parentElement; above; above = above.parentElement)
      if (getComputedStyle(above).overflowY !== 'visible') frames.push(above.getBoundingClientRect());
    return height > 0 && frames.some((frame) => top < frame.top - 1 || bottom > frame.bottom + 1);
  };
  return [...front.querySelectorAll('[data-testid=main-button], [role=alert]')]
    .filter(isCutOff)
    .map((element) => element.ariaLabel ?? element.textContent);
}`;

export interface MeantTap {
  /** What the button said as the finger came down, and the screen around it. */
  says: string;
  amount: string | null;
  sheet: string | null;
}

/** Reports the one click that follows each `window.meant = true`: never the second of a double tap. */
export async function watchTaps(page: Page, onTap: (tap: MeantTap) => void) {
  await page.exposeFunction('onMeantTap', onTap);
  await page.addInitScript(`addEventListener('click', ({ target }) => {
    const button = window.meant && target.closest('[data-commits]');
    window.meant = false;
    if (button) onMeantTap({
      says: button.ariaLabel,
      amount: document.querySelector('[role=status][aria-label^=Amount]')?.textContent ?? null,
      sheet: button.closest('[role=dialog]')?.textContent ?? null,
    });
  }, true)`);
}
