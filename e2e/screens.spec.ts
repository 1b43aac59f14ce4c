import { AxeBuilder } from '@axe-core/playwright';
import { expect, test } from './support/fixtures';
import { SCREEN_SIZES, tour } from './support/tour';

const WCAG_AA = ['wcag2a', 'wcag2aa', 'wcag21a', 'wcag21aa', 'wcag22aa'];

/** Controls that are too small for a thumb, or that reach past the side of the screen. */
function awkwardControls() {
  return [...document.querySelectorAll('button, [role=button], [role=tab], [role=radio], input')]
    .filter((control) => {
      const { width, height, right } = control.getBoundingClientRect();
      const scrollsSideways = control.closest('[role=group]');
      return (
        width > 0 && (width < 47.5 || height < 47.5 || (right > innerWidth && !scrollsSideways))
      );
    })
    .map((control) => control.ariaLabel ?? control.textContent);
}

for (const viewport of SCREEN_SIZES) {
  const size = `${viewport.width}×${viewport.height}`;
  test(`every screen meets WCAG AA and fits at ${size}`, async ({ counter, server, page }) => {
    test.setTimeout(600_000);
    await page.setViewportSize(viewport);
    await page.emulateMedia({ reducedMotion: 'reduce' });
    await tour(counter, server, async (screen) => {
      const { violations } = await new AxeBuilder({ page })
        .setLegacyMode()
        .options({ iframes: false })
        .withTags(WCAG_AA)
        .analyze();
      const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0]!.html}`);
      expect.soft(faults, screen).toEqual([]);
      expect.soft(await page.evaluate(awkwardControls), screen).toEqual([]);
    });
  });
}
