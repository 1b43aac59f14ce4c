import { expectAccessible } from './support/accessibility';
import { test } from './support/fixtures';
import { SCREEN_SIZES, tour } from './support/tour';

for (const viewport of SCREEN_SIZES) {
  const size = `${viewport.width}×${viewport.height}`;
  test(`every screen meets WCAG AA and fits at ${size}`, async ({ counter, server, page }) => {
    test.setTimeout(600_000);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await tour(counter, server, (screen) => expectAccessible(page, screen));
  });
}
