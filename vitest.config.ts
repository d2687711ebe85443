import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    setupFiles: ['test/support/seedProperties.ts'],
    include: ['{core,frontend,backend}/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
  },
});
