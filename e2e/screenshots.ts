// `npm run docs:screenshots` remakes the staff guide's pictures.
// With a folder and a size, such as `-- shots 390x844`, it pictures every screen there;
// `cramped` after those adds safe areas, a banner and 130% text.
import { chromium } from '@playwright/test';
import { startStandIn } from '../api/test/standIn';
import { launchOptions, WEB_ROOT } from './support/browser';
import { Counter } from './support/counter';
import { cramp } from './support/cramped';
import { tour } from './support/tour';

const IN_THE_DOCS = [
  'home',
  'sell',
  'receipt',
  'redeem-short',
  'bill',
  'void',
  'bulk-amount',
  'loyalty',
  'checking',
  'report',
  'locked',
  'approval',
];

const [folder, size = '1180x820', cramped] = process.argv.slice(2);
const [width = 0, height = 0] = size.split('x').map(Number);

const server = await startStandIn({ program: null, webRoot: WEB_ROOT });
const browser = await chromium.launch(launchOptions);
try {
  const page = await browser.newPage({ viewport: { width, height }, reducedMotion: 'reduce' });
  if (cramped) await cramp(page);
  page.on('pageerror', console.error);
  const merchant = await server.addMerchant({ code: 'JUNIPER' });
  const counter = new Counter(page, server.url, merchant);
  await counter.attachPrinter();
  let count = 0;
  await tour(counter, server, async (name) => {
    const numbered = `${String(++count).padStart(2, '0')}-${name}`;
    await page.evaluate(() => document.fonts.ready);
    if (folder) await page.screenshot({ path: `${folder}/${numbered}.png` });
    else if (IN_THE_DOCS.includes(name))
      await page.screenshot({ path: `docs/pictures/${name}.png` });
  }).catch(async (error) => {
    if (folder) await page.screenshot({ path: `${folder}/stuck.png` });
    throw error;
  });
} finally {
  await browser.close();
  await server.close();
}
