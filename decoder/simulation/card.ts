import sharp from 'sharp';
import { groupCardDigits } from '@giftcards/rules';
import { drawSymbol, type Symbology } from './symbols';

/** An ID-1 card, at 16 pixels a millimetre. */
export const CARD = { width: 1370, height: 864 };

export interface CardArt {
  text: string;
  symbology: Symbology;
  /** Of the width that suits the symbology. */
  size?: number;
  lightOnDark?: boolean;
  upcBeside?: boolean;
}

const BOXES: Partial<Record<Symbology, [width: number, height: number]>> = {
  Code128: [880, 170],
  Code39: [1100, 170],
  PDF417: [620, 170],
  QRCode: [260, 260],
  DataMatrix: [200, 200],
  Aztec: [220, 220],
};

async function symbolAt(
  text: string,
  symbology: Symbology,
  [x, y, width, height]: [number, number, number, number],
): Promise<string> {
  const { columns, rows, path } = await drawSymbol(text, symbology);
  const tall = width === height ? (width * rows) / columns : height;
  return `<path d="${path}" transform="translate(${x} ${y}) scale(${width / columns} ${tall / rows})"/>`;
}

/** The back of a gift card, as one byte of brightness a pixel. */
export async function drawCard(art: CardArt): Promise<Uint8Array> {
  const [width = 0, height = 0] = (BOXES[art.symbology] ?? [960, 170]).map(
    (side) => side * (art.size ?? 1),
  );
  const [ground, ink] = art.lightOnDark ? ['#22252b', '#eee'] : ['#e8e6e0', '#1c1c1c'];
  const terms = [0, 1, 2, 3].map(
    (line) =>
      `<text x="70" y="${350 + 36 * line}" font-size="27">Keep this card safe. It has no cash value (${line + 1}).</text>`,
  );
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${CARD.width}" height="${CARD.height}" font-family="sans-serif">
    <rect width="100%" height="100%" fill="${ground}"/>
    <rect y="60" width="100%" height="170" fill="#1a1410"/>
    <g fill="${ink}">
      <text x="70" y="300" font-size="54" font-weight="bold">Gift Card</text>${terms.join('')}
      ${await symbolAt(art.text, art.symbology, [(CARD.width - width) / 2, 770 - height, width, height])}
      ${art.upcBeside ? await symbolAt('03600029145', 'UPCA', [880, 280, 420, 170]) : ''}
      <text x="50%" y="835" font-size="44" text-anchor="middle">${groupCardDigits(art.text.replace(/\D/g, ''))}</text>
    </g></svg>`;
  return sharp(Buffer.from(svg)).removeAlpha().greyscale().raw().toBuffer();
}
