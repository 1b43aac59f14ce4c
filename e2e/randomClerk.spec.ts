import { start, step } from './randomClerk/clerk';
import { Run } from './randomClerk/run';
import { expect, test } from './support/fixtures';
import { SCREEN_SIZES } from './support/tour';

// `npm run soak:counter` asks for more.
const RUNS = Number(process.env.RANDOM_CLERK_RUNS ?? 2);
const FIRST_SEED = Number(process.env.RANDOM_CLERK_SEED ?? 1);
const STEPS = 125;

for (let seed = FIRST_SEED; seed < FIRST_SEED + RUNS; seed++) {
  test(`a hurried clerk books only what was tapped, seed ${seed}`, async ({
    counter,
    server,
    otherTill,
    page,
  }) => {
    test.setTimeout(600_000);
    await page.setViewportSize(SCREEN_SIZES[seed % 4]!);
    const run = new Run(seed, counter, server, otherTill);
    await start(run);
    try {
      // A run that has booked nothing has shown nothing, so it goes on.
      const stepsWanted = () => (run.books.rowCount > 0 ? STEPS : 3 * STEPS);
      for (let taken = 0; taken < stepsWanted(); taken++) await step(run);
    } catch (error) {
      console.log(`Seed ${seed} ended with:\n  ${run.log.slice(-15).join('\n  ')}`);
      throw error;
    }
    expect(run.books.rowCount).toBeGreaterThan(0);
  });
}
