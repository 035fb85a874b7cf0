import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // The phone app's own tests run in jest-expo, and `*.spec.ts` files in Playwright.
    include: ['{packages,apps/server,apps/console,tests,scripts}/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
