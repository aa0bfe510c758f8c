import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    // Vitest's default leaves one of two cores idle.
    maxWorkers: '100%',
    projects: [
      {
        test: {
          name: 'native-config',
          include: ['apps/mobile/test/native/*.test.ts'],
          testTimeout: 60_000,
        },
      },
      {
        test: {
          name: 'relay',
          include: ['{apps,dev}/relay/**/*.test.ts'],
          globalSetup: 'apps/relay/test/global-setup.ts',
          // No test mocks a module, so a worker loads the relay once for all its files.
          isolate: false,
          testTimeout: 60_000,
          hookTimeout: 60_000,
        },
      },
      { test: { name: 'shared', include: ['packages/shared/**/*.test.ts'] } },
    ],
  },
});
