// Draws the app's icons and splash mark into mobile/assets and mobile/public. Run with `npm run icons`.
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';

const BRIGHT = '#EB592E';
const DEEP = '#B03B1A';
const FOLDER = 'mobile/assets/icons';

/** A card tied with a ribbon, centred on a 1024 square. The ribbon is cut out of the card. */
function mark(colour: string, scale: number): string {
  return `
    <mask id="ribbon">
      <rect x="182" y="292" width="660" height="440" rx="64" fill="white"/>
      <g fill="none" stroke="black" stroke-width="34" stroke-linecap="round" stroke-linejoin="round">
        <path d="M402 280V744M170 512H854"/>
        <path d="M402 512C380 430 340 384 298 392C252 402 250 474 318 500Q356 512 402 512Z"/>
        <path d="M402 512C424 430 464 384 506 392C552 402 554 474 486 500Q448 512 402 512Z"/>
        <path d="M402 512Q372 590 308 626M402 512Q432 590 496 626"/>
      </g>
    </mask>
    <g transform="translate(512 512) scale(${scale}) translate(-512 -512)">
      <rect width="1024" height="1024" fill="${colour}" mask="url(#ribbon)"/>
    </g>`;
}

function ground(radius: number): string {
  return `
    <linearGradient id="warm" x2="1" y2="1">
      <stop stop-color="${BRIGHT}" offset="0.25"/><stop stop-color="${DEEP}" offset="1"/>
    </linearGradient>
    <rect width="1024" height="1024" rx="${radius}" fill="url(#warm)"/>`;
}

function picture(content: string): sharp.Sharp {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024">${content}</svg>`;
  return sharp(Buffer.from(svg));
}

const pictures = {
  // The App Store refuses an icon with an alpha channel.
  app: picture(ground(0) + mark('white', 1)).removeAlpha(),
  // Android crops to a circle of 61% of the side, at worst.
  'android-foreground': picture(mark('white', 0.72)),
  splash: picture(mark(BRIGHT, 1.2)),
  favicon: picture(ground(224) + mark('white', 1.25)).resize(96),
};

// For the web build on a home screen. The card stays inside the circle that Android may crop to.
for (const side of [180, 192, 512]) {
  await picture(ground(0) + mark('white', 1))
    .resize(side)
    .png({ compressionLevel: 9, palette: true })
    .toFile(`mobile/public/icon-${side}.png`);
}

mkdirSync(FOLDER, { recursive: true });
for (const [name, image] of Object.entries(pictures)) {
  await image.png({ compressionLevel: 9 }).toFile(`${FOLDER}/${name}.png`);
}
