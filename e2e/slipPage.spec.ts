import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { expect, test } from '@playwright/test';
import fc from 'fast-check';

// The app's package is CommonJS.
const require = createRequire(import.meta.url);
const { slipHtml } = require('../mobile/lib/print/slipHtml.ts');
const { pageFor } = require('../mobile/lib/print/slipPage.ts');

// Machines differ in what stands in for Helvetica. The app's own typeface is about as wide.
const HELVETICA = Object.entries({ 400: '400Regular', 700: '700Bold' }).map(([weight, name]) => {
  const file = require.resolve(`@expo-google-fonts/ibm-plex-sans/${name}/IBMPlexSans_${name}.ttf`);
  return { weight, source: `url(data:font/ttf;base64,${readFileSync(file, 'base64')})` };
});

const words = (most: number) =>
  fc
    .array(
      fc.constantFrom(
        ...['Sale', 'of', 'Card', 'redemptions', '(12)', '•••• 0018', 'Juniper', '&', 'WWW'],
        ...['Wolfeschlegelsteinhausenbergerdorff', 'MAMMOTH', 'Montgomery-Williams', '山田商店'],
      ),
      { minLength: 1, maxLength: most },
    )
    .map((list) => list.join(' '));
const line = fc.record({
  label: words(4),
  value: fc.oneof(fc.constantFrom('$25.00', '−$1,250,000.00'), words(2), words(10)),
  strong: fc.boolean(),
  flagged: fc.boolean(),
});
const section = fc.record(
  { title: words(5), lines: fc.array(line, { maxLength: 4 }), text: words(20) },
  { requiredKeys: ['lines'] },
);
const slips = fc.record({
  heading: words(6),
  subheading: words(6),
  title: words(3),
  marks: fc.subarray(['Reprint', 'Voided', '12 of 500 cards voided']),
  sections: fc.array(section, { minLength: 1, maxLength: 2 }),
});

// Android prints a CSS pixel as 0.75 pt. WebKit lays a page out 1.25 times its width in points.
for (const [engine, pointsPerPixel] of Object.entries({ Android: 0.75, iOS: 0.8 })) {
  test(`a slip with long names fits its page at the scale of ${engine}`, async ({ page }) => {
    const margins = (8 / 25.4) * 96;
    const spare: number[] = [];
    await page.setContent('<!doctype html>');
    await page.setViewportSize({ width: Math.floor(227 / pointsPerPixel - margins), height: 100 });
    await page.evaluate(async (faces) => {
      for (const { weight, source } of faces)
        document.fonts.add(await new FontFace('Helvetica', source, { weight }).load());
    }, HELVETICA);
    for (const slip of fc.sample(slips, { seed: 1, numRuns: 100 })) {
      const drawn = await page.evaluate((html) => {
        document.documentElement.innerHTML = html;
        return document.body.getBoundingClientRect().bottom;
      }, slipHtml(slip));
      const [needed, { height }] = [(drawn + margins) * pointsPerPixel, pageFor(slip)];
      // A very long slip is printed in sheet-sized pages on purpose.
      if (height !== 792) expect(height, JSON.stringify(slip)).toBeGreaterThanOrEqual(needed);
      spare.push(height / needed);
    }
    expect(spare.sort((a, b) => a - b)[50]).toBeLessThan(1.4);
  });
}
