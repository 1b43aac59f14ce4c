import { decodeFrame, loadZxing } from '@giftcards/decoder';
import { expect, test } from '@playwright/test';
import { readCardInput } from '@giftcards/rules';
import { FRAME, type Shot } from '../decoder/simulation/camera';
import type { CardArt } from '../decoder/simulation/card';
import { SYMBOLOGIES, zxingBinary } from '../decoder/simulation/symbols';
import { pictureOf } from './support/fakeCamera';

const PREFIXES = ['603571'];
const SHORT = '6035719203016218';
const NUMBER = '6035719626661960215';

test.beforeAll(() => loadZxing({ wasmBinary: zxingBinary('reader') }));

async function cardsIn(levels: Uint8Array) {
  const data = new Uint8ClampedArray(Uint32Array.from(levels, (level) => level * 0x010101).buffer);
  const codes = await decodeFrame({ ...FRAME, data }, { cardPrefixes: PREFIXES }, 'thorough');
  return codes.flatMap(({ text }) => {
    const reading = readCardInput(text, PREFIXES);
    return 'number' in reading ? [reading.number] : [];
  });
}

// Without noise, which is random, each frame is the same in every run.
const still = (text: string, scene: Partial<CardArt & Shot>) =>
  pictureOf(text, { noise: 0, ...scene });

for (const [condition, scene] of Object.entries<Partial<CardArt & Shot>>({
  'light on dark and upside down': { lightOnDark: true, degrees: 170, cardWidth: 750 },
  'mirrored, dim and seen from the side': { mirrored: true, exposure: 0.3, lean: [0.3, 0.1] },
  'under glare, beside a UPC': { glare: 0.7, upcBeside: true },
  'out of focus': { defocus: 2.5 },
})) {
  test(`the web decoder reads every symbology ${condition}`, async () => {
    for (const symbology of SYMBOLOGIES) {
      const cards = await cardsIn(await still(NUMBER, { symbology, ...scene }));
      expect.soft(cards, symbology).toEqual([NUMBER]);
    }
  });
}

test('a code so near that it fills the frame is read', async () => {
  for (const [symbology, cardWidth] of [
    ['Code128', 1850],
    ['ITF', 1600],
    ['DataMatrix', 4000],
  ] as const) {
    const offset: Shot['offset'] = [0, -0.178 * cardWidth];
    const cards = await cardsIn(await still(SHORT, { symbology, cardWidth, offset, degrees: 0 }));
    expect.soft(cards, symbology).toEqual([SHORT]);
  }
});

test('an ITF card half out of the frame is not read as a shorter card', async () => {
  // Its first 16 digits pass the check digit too.
  const number = '603571370199956159';
  for (let offset = 396; offset <= 420; offset += 3) {
    const scene: Partial<CardArt & Shot> = { symbology: 'ITF', degrees: 0, offset: [offset, 0] };
    expect(await cardsIn(await still(number, scene))).toEqual([]);
  }
});

test('two cards side by side are both reported, so that the clerk is asked for one', async () => {
  const left = await still(NUMBER, { cardWidth: 560, offset: [-320, 0] });
  const right = await still(SHORT, { cardWidth: 560, offset: [320, 0] });
  const both = left.map((level, at) => (at % FRAME.width < FRAME.width / 2 ? level : right[at]));
  expect((await cardsIn(both)).sort()).toEqual([SHORT, NUMBER]);
});
