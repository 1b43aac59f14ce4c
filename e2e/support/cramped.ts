import type { Page } from '@playwright/test';

/** A tablet caps the two largest sizes at 120%. */
const LARGER_TEXT = [
  ['small', 15, 20, 1.3],
  ['body', 17, 24, 1.3],
  ['lead', 20, 28, 1.3],
  ['title', 26, 34, 1.3],
  ['figure', 40, 48, 1.2],
  ['hero', 52, 60, 1.2],
] as const;

/** Leaves the app as little room as it must cope with: safe areas, 130% text, and a banner on every page. */
export async function cramp(page: Page) {
  const session = await page.context().newCDPSession(page);
  await session.send('Emulation.setSafeAreaInsetsOverride', { insets: { top: 24, bottom: 20 } });
  const css = LARGER_TEXT.map(
    ([name, size, line, scale]) =>
      `.text-${name} { font-size: ${size * scale}px !important; line-height: ${line * scale}px !important }`,
  );
  await page.addInitScript((text) => {
    const sheet = new CSSStyleSheet();
    sheet.replaceSync(text);
    document.adoptedStyleSheets.push(sheet);
  }, css.join('\n'));
  // A shift that seems two days old raises a banner, and stops nothing.
  await page.route(/\/shifts\/(current|open)$/, async (route) => {
    const response = await route.fetch().catch(() => null);
    if (!response) return route.abort();
    const longAgo = new Date(Date.now() - 48 * 3_600_000).toISOString();
    const body = (await response.text()).replace(/(?<="openedAt":")[^"]+/, longAgo);
    await route.fulfill({ response, body });
  });
}
