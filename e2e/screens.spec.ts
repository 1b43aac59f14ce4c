import { OUT_OF_VIEW } from './randomClerk/screen';
import { expectAccessible } from './support/accessibility';
import { cramp } from './support/cramped';
import { expect, test } from './support/fixtures';
import { SCREEN_SIZES, tour } from './support/tour';

for (const viewport of SCREEN_SIZES) {
  const size = `${viewport.width}×${viewport.height}`;
  const isSmallest = Math.min(viewport.width, viewport.height) === 600;
  const conditions = isSmallest ? ', with safe areas, a banner and 130% text' : '';
  test(`every screen meets WCAG AA and keeps its main button in view at ${size}${conditions}`, async ({
    counter,
    server,
    page,
  }) => {
    test.setTimeout(600_000);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    if (isSmallest) await cramp(page);
    await tour(counter, server, async (screen) => {
      await expectAccessible(page, screen);
      expect.soft(await page.evaluate(`(${OUT_OF_VIEW})()`), screen).toEqual([]);
    });
  });
}
