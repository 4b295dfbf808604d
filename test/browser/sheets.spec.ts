import { createSamplePreset } from '@/dev/preview/automation/samplePresets';

import { expect, test } from './previewTest';

test('a downward swipe closes the explanation sheet and leaves Adaptive off', async ({ page, preview }) => {
  await preview.launch();
  await preview.pressControl('Adaptive Masking', 'switch');

  await preview.beginDrag(preview.getText('Let Evenhush listen to the room'), 0, 420);
  await page.mouse.up();

  await expect(preview.getControl('button', 'Continue')).toBeHidden();
  await expect(preview.getControl('switch', 'Adaptive Masking')).not.toBeChecked();
});

test('a sheet opens again after a tap on its backdrop closed it', async ({ preview }) => {
  await preview.launch();
  await preview.pressControl('Menu');
  await preview.getControl('button', 'Presets').hover();
  await preview.getControl('button', 'Close').click({ position: { x: 100, y: 200 } });
  await expect(preview.getControl('button', 'Presets')).toBeHidden();

  await preview.pressControl('Menu');
  await preview.pressControl('Presets');

  await expect(preview.getText('No presets yet.')).toBeVisible();
});

test('a closing sheet ignores the second tap of a double tap', async ({ preview }) => {
  await preview.launch({ route: '/presets', presets: [createSamplePreset('Rain')] });
  await preview.pressControl('Options for Rain');

  await preview.getControl('button', 'Update with current sound').dblclick();

  // A second update would leave another change to undo.
  await preview.pressControl('Undo');
  await expect(preview.getControl('button', 'Undo')).toBeHidden();
});

test('the name prompt takes the focus and saves on Enter', async ({ page, preview }) => {
  await preview.launch({ route: '/presets' });
  await preview.pressControl('Save as preset');
  await expect(preview.getControl('textbox', 'Preset name')).toBeFocused();

  await page.keyboard.type('Rainy');
  await page.keyboard.press('Enter');

  await expect(preview.getControl('textbox', 'Preset name')).toBeHidden();
  await expect(preview.getControl('button', /^Rainy,/)).toBeVisible();
});

test('the name prompt and its error fit above the keyboard of the smallest phone', async ({ preview }) => {
  await preview.launch({ route: '/presets', conditions: { phoneSize: 'small', isKeyboardShown: true } });
  await preview.pressControl('Save as preset');

  await preview.submitPresetName('');

  await expect(preview.getText('Type a name for this preset.')).toBeInViewport({ ratio: 1 });
  await expect(preview.getControl('textbox', 'Preset name')).toBeInViewport({ ratio: 1 });
  await expect(preview.getControl('button', 'Save')).toBeInViewport({ ratio: 1 });
});
