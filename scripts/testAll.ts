import { availableParallelism } from 'node:os';
import { findPostgres, sayPostgresIsMissing } from '../api/test/temporaryPostgres';
import { hasWebKit, WEBKIT_IS_MISSING } from '../e2e/support/webKit';
import { build } from './build';
import { findOrInstallChromium } from './chromium';
import { announce, EXPO_ENV, runStep } from './steps';

// No test may ever find a live ledger.
delete process.env.DATABASE_URL;
delete process.env.GIFTCARDS_DATA;
const env = { ...EXPO_ENV, CHROMIUM_PATH: await findOrInstallChromium() };
const hasPostgres = findPostgres() !== null;
const runsWebKit = hasWebKit();
const summary: string[] = [];

/** Its output comes in one piece when it ends, since others run beside it. */
async function suite(name: string, line: string): Promise<void> {
  announce(name);
  const start = Date.now();
  const { passed, output } = await runStep(line, { env });
  const seconds = Math.round((Date.now() - start) / 1000);
  summary.push(`${passed ? 'passed' : 'FAILED'}  ${name} (${seconds} s)`);
  console.log(`${output}\n${summary.at(-1)}\n`);
  if (!passed) process.exitCode = 1;
}

const half = Math.ceil(availableParallelism() / 2);

await Promise.all([
  suite('Rules', 'npx vitest run --root rules').then(() =>
    suite('API and commands', `npx vitest run --root api --maxWorkers=${half}`),
  ),
  build().then(() =>
    suite('Tablet bundles, native projects and the package', 'npx vitest run --root scripts'),
  ),
  suite('App on the iOS and Android presets', 'npm test -w mobile'),
]);
// Alone, because the app tells a reader from a person, and a tap from a double tap, by time.
await suite('App in the browser', 'npx playwright test -c e2e');

console.log(summary.join('\n'));
if (!hasPostgres) sayPostgresIsMissing();
if (!runsWebKit) console.warn(`${WEBKIT_IS_MISSING}\nThe test in WebKit was left out.`);
