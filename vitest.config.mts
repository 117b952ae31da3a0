import { defaultExclude, defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['**/*.test.ts'],
    exclude: [...defaultExclude, 'test/native/**'],
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
