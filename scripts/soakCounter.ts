/** 10,000 steps of the random clerk in Chromium: 80 seeds of 125. */
import { findOrInstallChromium } from './chromium';
import { mustSucceed } from './steps';

await mustSucceed('npx playwright test -c e2e randomClerk --workers=4', {
  env: { RANDOM_CLERK_RUNS: '80', CHROMIUM_PATH: await findOrInstallChromium() },
  live: true,
});
