import { defineConfig } from 'vitest/config';

/** Tests of code that runs on the phone. */
const ON_THE_PHONE = ['{core,frontend}/src/**/*.test.ts', 'test/{hermes,sync}/**/*.test.ts'];

export default defineConfig({
  test: {
    testTimeout: 30_000,
    hookTimeout: 60_000,
    setupFiles: ['test/support/seedProperties.ts'],
    projects: [
      {
        extends: true,
        test: {
          name: 'phone',
          include: ON_THE_PHONE,
          setupFiles: ['test/hermes/likeHermes.ts'],
        },
      },
      {
        extends: true,
        test: {
          name: 'node',
          include: ['backend/src/**/*.test.ts', '{dev,test}/**/*.test.ts'],
          exclude: ON_THE_PHONE,
        },
      },
    ],
  },
});
