import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './e2e/support/createPlaywrightConfig';

export default defineConfig(createPlaywrightConfig('e2e', ['--no-demo']), {
  testDir: 'e2e',
});
