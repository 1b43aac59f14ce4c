import { AxeBuilder } from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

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

export async function expectAccessible(page: Page, screen: string) {
  const { violations } = await new AxeBuilder({ page })
    .setLegacyMode()
    .options({ iframes: false })
    .withTags(WCAG_AA)
    .analyze();
  const faults = violations.map(({ id, nodes }) => `${id}: ${nodes[0]!.html}`);
  expect.soft(faults, screen).toEqual([]);
  expect.soft(await page.evaluate(awkwardControls), screen).toEqual([]);
}
