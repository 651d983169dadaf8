import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['test/**/*.test.ts'],
    testTimeout: 60_000,
    hookTimeout: 120_000,
    // Kysely imports the TypeScript migrations, so Vitest must transform it too.
    server: { deps: { inline: ['kysely'] } },
  },
});
