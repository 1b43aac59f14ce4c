import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { existsSync } from 'node:fs';
import { delimiter, join } from 'node:path';
import { expect } from '@playwright/test';
import { Builder, type WebDriver } from 'selenium-webdriver';
import { freePort } from '../../api/test/temporaryPostgres';

export const WEBKIT_IS_MISSING =
  'WebKitWebDriver and Xvfb were not found (Debian: webkit2gtk-driver, xvfb).';

export function hasWebKit(): boolean {
  const folders = (process.env.PATH ?? '').split(delimiter);
  const found = ['WebKitWebDriver', 'Xvfb'].every((name) =>
    folders.some((folder) => existsSync(join(folder, name))),
  );
  if (!found && process.env.CI === 'true')
    throw new Error(`${WEBKIT_IS_MISSING} CI must have them.`);
  return found;
}

/** Lends `use` a WebKit window, on a screen of its own, that keeps its files in `home`. */
export async function withWebKit(home: string, use: (browser: WebDriver) => Promise<void>) {
  const screen = spawn('Xvfb', ['-displayfd', '1', '-screen', '0', '1280x960x24'], {
    stdio: ['ignore', 'pipe', 'ignore'],
  });
  const [display] = await once(screen.stdout, 'data');
  const port = await freePort();
  const driver = spawn('WebKitWebDriver', [`--port=${port}`], {
    stdio: 'ignore',
    env: {
      PATH: process.env.PATH,
      HOME: home,
      LANG: 'en_US.UTF-8',
      DISPLAY: `:${String(display).trim()}`,
      // Xvfb has no graphics card to composite with.
      WEBKIT_DISABLE_COMPOSITING_MODE: '1',
    },
  });
  try {
    const address = `http://127.0.0.1:${port}`;
    await expect(() => fetch(`${address}/status`)).toPass({ timeout: 30_000 });
    const browser = await new Builder()
      .usingServer(address)
      .withCapabilities({ browserName: 'MiniBrowser' })
      .build();
    await browser.manage().window().setRect({ width: 1180, height: 900 });
    await use(browser).finally(() => browser.quit());
  } finally {
    driver.kill();
    screen.kill();
  }
}
