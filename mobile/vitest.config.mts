import { defineConfig } from 'vitest/config';

// The parts of the app that need no React Native. The rest runs under jest-expo.
export default defineConfig({
  resolve: { alias: { '@': import.meta.dirname } },
  test: {
    root: import.meta.dirname,
    include: ['test/node/*.test.ts'],
    testTimeout: 600_000,
    hookTimeout: 60_000,
  },
});
