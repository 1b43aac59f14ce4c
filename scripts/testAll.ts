import { findPostgres, sayPostgresIsMissing } from '../api/test/temporaryPostgres';
import { hasWebKit, WEBKIT_IS_MISSING } from '../e2e/support/webKit';
import { findOrInstallChromium } from './chromium';
import { announce, EXPO_ENV, succeeds } from './steps';

const SUITES = {
  Rules: 'npx vitest run --root rules',
  'API and commands': 'npx vitest run --root api',
  'App on the iOS and Android presets': 'npm test -w mobile',
  'App in Chromium': 'npx playwright test -c e2e',
  'Tablet bundles, native projects and the package': 'npx vitest run --root scripts',
};

// No test may ever find a live ledger.
delete process.env.DATABASE_URL;
delete process.env.GIFTCARDS_DATA;
const env = { ...EXPO_ENV, CHROMIUM_PATH: findOrInstallChromium() };
const hasPostgres = findPostgres() !== null;
const runsWebKit = hasWebKit();

const results = Object.entries(SUITES).map(([name, line]) => {
  announce(name);
  const start = Date.now();
  const passed = succeeds(line, { env });
  return { name, passed, seconds: Math.round((Date.now() - start) / 1000) };
});

console.log();
for (const { name, passed, seconds } of results) {
  console.log(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
}
if (!hasPostgres) sayPostgresIsMissing();
if (!runsWebKit) console.warn(`${WEBKIT_IS_MISSING}\nThe test in WebKit was left out.`);
process.exitCode = results.every((result) => result.passed) ? 0 : 1;
