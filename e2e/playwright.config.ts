import { defineConfig } from '@playwright/test';

import { BASE_CONFIG } from './support/base-config';

const PROVIDER_FAULT_TESTS = 'provider-faults.test.ts';

export default defineConfig(BASE_CONFIG, {
  testDir: 'tests',
  outputDir: '../test-results/e2e',
  globalSetup: './support/start-dev-server.ts',
  projects: [
    // The provider's scenario is global to the relay, so no test may run beside these.
    { name: 'provider-faults', testMatch: PROVIDER_FAULT_TESTS, fullyParallel: false },
    { name: 'app', testIgnore: PROVIDER_FAULT_TESTS, dependencies: ['provider-faults'] },
  ],
});
