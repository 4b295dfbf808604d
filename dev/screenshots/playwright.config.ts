import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from '../preview/automation/playwrightConfig';

export default defineConfig(createPlaywrightConfig('screenshots', 8092), {
  fullyParallel: true,
  workers: '50%',
  use: { deviceScaleFactor: 2 },
});
