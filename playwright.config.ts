import { defineConfig } from '@playwright/test';

import { createPlaywrightConfig } from './dev/preview/automation/playwrightConfig';

export default defineConfig(createPlaywrightConfig('browser', 8091), { testDir: 'test/browser' });
