import { expect, test } from './previewTest';
import { getBarLengths } from './soundShapeReadings';

const FAST_ADAPTIVE_SETTINGS = { adaptiveOn: true, micExplained: true, response: 'fast' } as const;

const getLiftedBarCount = async (preview) => (await getBarLengths(preview, 'change')).length;

test('the change overlay rises over a snore, after the explanation sheet', async ({ page, preview }) => {
  await preview.launch({ conditions: { room: 'quiet' } });
  await preview.startPlayback();
  await preview.pressControl('Adaptive Masking', 'switch');
  await preview.pressControl('Continue');
  await expect(preview.getText(/· listening/)).toBeVisible();
  expect(await getLiftedBarCount(preview)).toBe(0);

  await page.getByRole('radio', { name: 'Snoring' }).check();

  await expect.poll(() => getLiftedBarCount(preview)).toBeGreaterThan(20);
  await expect(preview.getText(/lifting [3-6] dB/)).toBeVisible();
});

test('the change overlay falls back when the room is quiet again', async ({ page, preview }) => {
  await preview.launch({ settings: FAST_ADAPTIVE_SETTINGS });
  await preview.startPlayback();
  await expect.poll(() => getLiftedBarCount(preview)).toBeGreaterThan(20);

  await page.getByRole('radio', { name: 'Quiet' }).check();

  await expect.poll(() => getLiftedBarCount(preview)).toBe(0);
});
