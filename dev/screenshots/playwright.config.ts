import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from '../../e2e/support/createPlaywrightConfig';

export default defineConfig(createPlaywrightConfig('screenshots', []), {
  testDir: 'scenes',
  testMatch: '*.scene.ts',
  use: { deviceScaleFactor: 2 },
});
