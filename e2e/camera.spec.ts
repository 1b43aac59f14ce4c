import type { Page } from '@playwright/test';
import { checkDigitFor } from '@giftcards/rules';
import { SYMBOLOGIES } from '../decoder/simulation/symbols';
import { expectAccessible } from './support/accessibility';
import { launchOptions } from './support/browser';
import type { Counter } from './support/counter';
import { FakeCamera, watchDevices } from './support/fakeCamera';
import { expect, test as base } from './support/fixtures';
import { SCREEN_SIZES } from './support/tour';

type Devices = Awaited<ReturnType<typeof watchDevices>>;

const launchWith = (args: string[]) => ({
  ...launchOptions,
  args: [...launchOptions.args, ...args],
});

const test = base.extend<{ devices: Devices }, { camera: FakeCamera }>({
  camera: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from the pattern.
    async ({}, use) => {
      const camera = new FakeCamera();
      await use(camera);
      camera.remove();
    },
    { scope: 'worker' },
  ],
  launchOptions: [({ camera }, use) => use(launchWith(camera.args)), { scope: 'worker' }],
  permissions: ['camera'],
  devices: [
    async ({ page, camera }, use) => {
      camera.showNothing();
      await use(await watchDevices(page));
    },
    { auto: true },
  ],
});

const testWithoutCamera = base.extend({
  launchOptions: [
    launchWith(['--use-fake-device-for-media-stream=device-count=0']),
    { scope: 'worker' },
  ],
});

const AIM = 'Hold the barcode in the frame';
const FOREIGN = `700000000000123${checkDigitFor('700000000000123')}`;

async function startScanning(counter: Counter) {
  await counter.start();
  await counter.tab('Camera');
  await counter.sees(AIM);
}

async function typesInstead(counter: Counter) {
  await counter.tap('Type the number');
  await counter.keys(counter.merchant.card(0));
  await counter.tap('Find card');
  await expect(counter.face).toContainText(counter.merchant.card(0).slice(-4));
}

function setVisibility(page: Page, state: 'hidden' | 'visible') {
  return page.evaluate((value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  }, state);
}

test('a card shown to the camera is sold, with nothing fetched from elsewhere', async ({
  counter,
  camera,
  devices,
  page,
  server,
}) => {
  const number = counter.merchant.card(0);
  const requests: string[] = [];
  page.context().on('request', (request) => requests.push(request.url()));
  await counter.start();
  expect(requests.join()).not.toMatch(/worker|wasm/);

  await counter.tab('Camera');
  await counter.sees(AIM);
  await expect(page.locator('video')).toHaveJSProperty('videoWidth', 1280);
  await camera.show(number, { upcBeside: true });
  await expect(counter.face).toContainText(number.slice(-4));
  await counter.tap('$25');
  expect(requests.filter((url) => url.includes(`/cards/${number}`))).toHaveLength(1);
  await counter.confirm();
  await expect(counter.slip).toContainText('$25.00');

  expect(await devices.sounds()).toEqual(['read']);
  expect(await devices.camerasOn()).toBe(0);
  expect(requests.filter((url) => !url.startsWith(server.url))).toEqual([]);
  expect(await counter.storage()).not.toContain(number);
});

test('a card left in view stays shut until it is asked for or shown anew', async ({
  counter,
  camera,
  devices,
}) => {
  const number = counter.merchant.card(0);
  const again = `Use •••• ${number.slice(-4)} again`;
  await startScanning(counter);
  await camera.show(number);
  await counter.tap('$25');
  await counter.confirm();
  await counter.done();
  await counter.sees(again);
  await devices.looksAWhile();
  await expect(counter.face).toBeHidden();

  await counter.tap(again);
  await expect(counter.face).toContainText('$25.00');
  await counter.tap('Another card');
  await counter.sees(again);

  camera.showNothing();
  await devices.looksAWhile();
  await counter.sees(AIM);
  await camera.show(number);
  await expect(counter.face).toContainText('$25.00');
});

test('Bulk Sell takes one tilted card of each symbology, once each, and none behind a question', async ({
  counter,
  camera,
  devices,
}) => {
  await counter.start();
  await counter.tap('Bulk Sell');
  await counter.isOn('Bulk Sell');
  await counter.tab('Camera');
  for (const [at, symbology] of SYMBOLOGIES.entries()) {
    const number = counter.merchant.card(at);
    await camera.show(number, { symbology, cardWidth: 680, degrees: 25 + 40 * at });
    await expect(counter.button(`Remove card ${at + 1}`)).toBeVisible();
  }
  await counter.tap('Start over');
  await counter.sees('Discard these cards?');
  await expect.poll(devices.camerasOn).toBe(0);
  await counter.tap('Keep them');
  await counter.tap('Enter amount');
  await counter.tap('$25');
  await counter.sees('8 cards × $25.00');
  expect(await devices.sounds()).toEqual(SYMBOLOGIES.map(() => 'read'));
});

test('another program’s card is named, never sent, and the camera keeps looking', async ({
  counter,
  camera,
  devices,
  server,
}) => {
  await startScanning(counter);
  await camera.show(FOREIGN);
  await counter.sees('Card not in this program');
  await camera.show(counter.merchant.card(0));
  await expect(counter.face).toBeVisible();
  await expect
    .poll(async () => new Set(await devices.sounds()))
    .toEqual(new Set(['refused', 'read']));
  expect(JSON.stringify(server.requests)).not.toContain(FOREIGN);
});

test('a card that cannot pay says how to get the camera back', async ({ counter, camera }) => {
  await startScanning(counter);
  await counter.tap('Redeem');
  await counter.isOn('Redeem');
  await camera.show(counter.merchant.card(0));
  await counter.sees('Tap Another card');
  await counter.tap('Another card');
  await camera.show(counter.merchant.card(1));
  await expect(counter.face).toContainText(counter.merchant.card(1).slice(-4));
});

test('the camera is let go on another tab, another screen and in the background, and says when it is unplugged', async ({
  counter,
  devices,
  page,
}) => {
  const camerasOn = expect.poll(devices.camerasOn);
  await startScanning(counter);
  await camerasOn.toBe(1);
  await setVisibility(page, 'hidden');
  await camerasOn.toBe(0);
  await setVisibility(page, 'visible');
  await camerasOn.toBe(1);

  await counter.tap('History');
  await camerasOn.toBe(0);
  await counter.tap('Back');
  await counter.tap('Redeem');
  await counter.isOn('Redeem');
  await counter.sees(AIM);
  await camerasOn.toBe(1);
  await page.evaluate(`tracks.at(-1).dispatchEvent(new Event('ended'))`);
  await counter.sees('The camera is not available');
  await counter.tap('Try again');
  await counter.sees(AIM);
  await counter.tab('Number');
  await camerasOn.toBe(0);
});

test('a camera that is left while it is still starting is let go too', async ({
  counter,
  devices,
  page,
}) => {
  await counter.start();
  await page.evaluate(
    'void (cameraReady = new Promise((resolve) => (window.startCamera = resolve)))',
  );
  await counter.tab('Camera');
  await expect.poll(devices.camerasOn).toBe(1);
  await counter.tab('Number');
  await page.evaluate('startCamera()');
  await expect.poll(devices.camerasOn).toBe(0);
});

for (const [part, address] of Object.entries({ worker: /worker-/, WebAssembly: /\.wasm/ })) {
  test(`a decoder whose ${part} fails to load says so, and loads on a second try`, async ({
    counter,
    camera,
    context,
    devices,
  }) => {
    await context.route(address, (route) => route.abort());
    await counter.start();
    await counter.tab('Camera');
    await counter.sees('The scanner did not load');
    await expect(counter.button('Type the number')).toBeVisible();
    await expect.poll(devices.camerasOn).toBe(0);

    await context.unroute(address);
    await camera.show(counter.merchant.card(0));
    await counter.tap('Try again');
    await expect(counter.face).toBeVisible();
  });
}

test.describe('without permission', () => {
  test.use({ permissions: [] });

  test('a refusal leaves typing at hand', async ({ counter }) => {
    await counter.start();
    await counter.tab('Camera');
    await counter.sees('Camera access is off');
    await typesInstead(counter);
  });

  test('the browser is not asked until the clerk agrees', async ({ counter, context, devices }) => {
    await context.clearPermissions();
    await counter.start();
    await counter.tab('Camera');
    await counter.sees('Scan cards with the camera');
    await expect(counter.button('Allow camera')).toBeVisible();
    expect(await devices.camerasOn()).toBe(0);
  });

  test('the camera’s screens meet WCAG AA at every size, and allowing it needs no reload', async ({
    counter,
    camera,
    context,
    page,
  }) => {
    async function check(screen: string, sign: string) {
      for (const size of SCREEN_SIZES) {
        await page.setViewportSize(size);
        await counter.sees(sign);
        await expectAccessible(page, `${screen} at ${size.width}`);
      }
    }
    await counter.start();
    await counter.tab('Camera');
    await check('blocked', 'Camera access is off');
    await context.grantPermissions(['camera']);
    await check('looking', AIM);
    await camera.show(FOREIGN);
    await check('foreign', 'Card not in this program');
  });
});

testWithoutCamera('a device with no camera says so, with typing at hand', async ({ counter }) => {
  await counter.start();
  await counter.tab('Camera');
  await counter.sees('No camera found');
  await typesInstead(counter);
});
