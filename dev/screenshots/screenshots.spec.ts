import { readFileSync } from 'node:fs';
import path from 'node:path';

import { test } from '@playwright/test';

import { SPLASH_OPTIONS } from '../../app.config';
import { createPreviewDriver } from '../preview/automation/previewDriver';
import { PHONE_MODELS, PHONE_SIZES } from '../preview/phone/phoneModels';
import { ABOUT_STATES, PRESET_STATES } from './libraryStates';
import { OTHER_STATES } from './otherStates';
import { PLAYER_STATES } from './playerStates';
import { ADAPTIVE_STATES, SOUND_SHAPE_STATES, SOUND_STATES, TIMER_STATES } from './settingStates';

const PROJECT_DIRECTORY = path.resolve(__dirname, '../..');
const OUTPUT_DIRECTORY = path.join(PROJECT_DIRECTORY, 'screenshots');
const LAUNCH_TIME = Date.parse('2027-01-12T23:18:00Z');

/** Longer than the app's longest transition. Reanimated's animations are not visible to Playwright. */
const TRANSITION_MS = 800;

const SCREEN_STATES = {
  ...PLAYER_STATES,
  ...SOUND_STATES,
  ...ADAPTIVE_STATES,
  ...TIMER_STATES,
  ...SOUND_SHAPE_STATES,
  ...PRESET_STATES,
  ...ABOUT_STATES,
  ...OTHER_STATES,
};

for (const phoneSize of PHONE_SIZES) {
  const { width, height } = PHONE_MODELS[phoneSize];
  const sizeName = `${width}x${height}`;

  // The system draws the splash screen, so this composes it from the same options.
  test(`${sizeName}/other-splash`, async ({ page }) => {
    const { image, imageWidth, backgroundColor } = SPLASH_OPTIONS;
    const imageData = readFileSync(path.join(PROJECT_DIRECTORY, image), 'base64');
    await page.setViewportSize({ width, height });
    await page.setContent(
      `<body style="margin: 0; height: 100vh; display: grid; place-items: center; background: ${backgroundColor}">
        <img width="${imageWidth}" src="data:image/png;base64,${imageData}">
      </body>`,
    );
    await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, sizeName, 'other-splash.png') });
  });

  for (const [stateName, state] of Object.entries(SCREEN_STATES)) {
    test(`${sizeName}/${stateName}`, async ({ page }) => {
      const driver = createPreviewDriver(page);
      const conditions = { ...state.conditions, phoneSize, clockOffsetMs: LAUNCH_TIME - Date.now() };
      await driver.launch({ ...state, conditions });
      if (state.isPlaying) await driver.startPlayback();
      await state.prepare?.(driver);
      await page.waitForTimeout(TRANSITION_MS);

      await page.getByTestId('phone-screen').screenshot({
        path: path.join(OUTPUT_DIRECTORY, sizeName, `${stateName}.png`),
        style: '.phone-screen { border-radius: 0 !important; }',
      });
    });
  }
}
