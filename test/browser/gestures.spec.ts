import { getBounds } from '@/dev/preview/automation/previewDriver';
import { createSamplePreset } from '@/dev/preview/automation/samplePresets';

import { expect, test } from './previewTest';

const getValue = async (slider) => Number(await slider.getAttribute('aria-valuenow'));

async function tapTrackEnd(slider) {
  const { width, height } = await getBounds(slider);
  await slider.click({ position: { x: width - 2, y: height / 2 } });
}

test.describe('sliders', () => {
  test('a tap on the volume track does not jump', async ({ preview }) => {
    await preview.launch();
    const slider = preview.getControl('slider', 'Volume');

    await tapTrackEnd(slider);

    // The next step shows where the tap left the volume: 1.5 dB below 50 % is 46 %.
    await preview.pressControl('Quieter');
    await expect(slider).toHaveAttribute('aria-valuenow', '46');
  });

  test('a tap on the tone track moves the thumb there', async ({ preview }) => {
    await preview.launch({ route: '/sound' });
    const slider = preview.getControl('slider', 'Tone');

    await tapTrackEnd(slider);

    await expect(slider).toHaveAttribute('aria-valuenow', '100');
  });

  test('the volume follows a drag before it ends', async ({ preview }) => {
    await preview.launch();
    const slider = preview.getControl('slider', 'Volume');

    await preview.beginDrag(slider, (await getBounds(slider)).width / 4, 0);

    await expect.poll(() => getValue(slider)).toBeGreaterThan(68);
    expect(await getValue(slider)).toBeLessThan(82);
  });

  test('a drag past the start of the track sets max lift to 0', async ({ preview }) => {
    await preview.launch({ route: '/adaptive' });
    const slider = preview.getControl('slider', 'Max lift');

    await preview.beginDrag(slider, -180, 0);

    await expect(slider).toHaveAttribute('aria-valuenow', '0');
  });
});

test.describe('a preset row', () => {
  const getRow = (preview) => preview.getControl('button', /^Rain,/);

  test.beforeEach(({ preview }) =>
    preview.launch({ route: '/presets', presets: [createSamplePreset('Rain')] }),
  );

  test('is deleted by a swipe, and restored by Undo', async ({ page, preview }) => {
    await preview.beginDrag(getRow(preview), -160, 0);
    await page.mouse.up();
    await expect(getRow(preview)).toBeHidden();

    await preview.pressControl('Undo');

    await expect(getRow(preview)).toBeVisible();
  });

  test('slides back after a short swipe', async ({ page, preview }) => {
    const getRowX = async () => (await getBounds(getRow(preview))).x;
    const restingX = await getRowX();
    await preview.beginDrag(getRow(preview), -50, 0);
    await expect.poll(getRowX).toBeLessThan(restingX);

    await page.mouse.up();

    await expect.poll(getRowX).toBe(restingX);
  });

  test('opens the rename prompt on a long press', async ({ page, preview }) => {
    await getRow(preview).hover();

    await page.mouse.down();

    await expect(preview.getControl('textbox', 'Preset name')).toHaveValue('Rain');
  });
});

test('holding the button of the night screen stops playback', async ({ page, preview }) => {
  await preview.launch();
  await preview.startPlayback();
  await preview.pressControl('Night screen');
  await preview.getControl('button', /stop/i).hover();

  await page.mouse.down();

  await expect(preview.getText('Hold to play')).toBeVisible();
});
