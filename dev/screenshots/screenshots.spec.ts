import path from 'node:path';

import { test } from '@playwright/test';

import { createPreviewDriver } from '../preview/automation/previewDriver';
import { PHONE_MODELS, PHONE_SIZES } from '../preview/phone/phoneModels';
import { ABOUT_STATES, PRESET_STATES } from './libraryStates';
import { OTHER_STATES } from './otherStates';
import { PLAYER_STATES } from './playerStates';
import { ADAPTIVE_STATES, SOUND_SHAPE_STATES, SOUND_STATES, TIMER_STATES } from './settingStates';

const OUTPUT_DIRECTORY = path.resolve(__dirname, '../../screenshots');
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
  const sizeName = `${PHONE_MODELS[phoneSize].width}x${PHONE_MODELS[phoneSize].height}`;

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
