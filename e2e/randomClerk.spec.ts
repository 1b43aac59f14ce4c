import { RandomClerk } from './randomClerk/clerk';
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
    const clerk = new RandomClerk(seed, counter, server, otherTill);
    await clerk.start();
    try {
      // A run that has booked nothing has shown nothing, so it goes on.
      const stepsWanted = () => (clerk.books.rowCount > 0 ? STEPS : 3 * STEPS);
      for (let step = 0; step < stepsWanted(); step++) await clerk.step();
    } catch (error) {
      console.log(`Seed ${seed} ended with:\n  ${clerk.log.slice(-15).join('\n  ')}`);
      throw error;
    }
    expect(clerk.books.rowCount).toBeGreaterThan(0);
  });
}
