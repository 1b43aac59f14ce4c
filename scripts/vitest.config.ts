import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: { maxWorkers: 2, testTimeout: 300_000, hookTimeout: 600_000 },
});
