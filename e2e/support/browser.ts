import { fileURLToPath } from 'node:url';

/** `npm test` finds Chromium and sets its path; without one, Playwright uses its own download. */
export const launchOptions = {
  executablePath: process.env.CHROMIUM_PATH || undefined,
  args: ['--disable-quic', '--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1'],
};

export const WEB_ROOT =
  process.env.WEB_ROOT ?? fileURLToPath(new URL('../../dist/web', import.meta.url));
