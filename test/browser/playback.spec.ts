import { convertPowerToDb } from '@/dsp/decibels';

import { createOutputMeter, WINDOW_SECONDS } from './outputMeter';
import { expect, test } from './previewTest';
import { getBarLengths } from './soundShapeReadings';

const FADE_IN_SECONDS = 2;

const getMedian = (values: number[]) => values.toSorted((a, b) => a - b)[values.length >> 1];

test('acceptance check 2: selecting Brown crossfades the output within 0.3 s', async ({ page, preview }) => {
  const meter = await createOutputMeter(page);
  await preview.launch({ route: '/sound', conditions: { room: 'quiet' } });
  await preview.startPlayback();
  await meter.recordTreblePowers(FADE_IN_SECONDS + 0.5);
  const pinkPower = getMedian(await meter.recordTreblePowers(1));

  const changePowers = await meter.recordTreblePowers(1, () => preview.pressControl('Brown', 'radio'));

  const brownPower = getMedian(await meter.recordTreblePowers(1));
  expect(convertPowerToDb(pinkPower / brownPower)).toBeGreaterThan(6);
  // An equal-power fade of 0.3 s spends 0.13 s between 70 % and 10 % of the power difference; a cut, one window.
  const mixedWindowCount = changePowers
    .map((power) => (power - brownPower) / (pinkPower - brownPower))
    .filter((pinkShare) => pinkShare > 0.1 && pinkShare < 0.7).length;
  expect(mixedWindowCount * WINDOW_SECONDS).toBeGreaterThan(0.06);
  expect(mixedWindowCount * WINDOW_SECONDS).toBeLessThan(0.3);
});

test('acceptance check 2: selecting Brown tilts the noise bars toward the low end', async ({ preview }) => {
  const getBassToTrebleRatio = async () => {
    const lengths = await getBarLengths(preview, 'noise');
    return lengths[15] / lengths[80];
  };
  await preview.launch();
  await preview.startPlayback();
  const pinkRatio = await getBassToTrebleRatio();

  await preview.pressControl(/tone 50/);
  await preview.pressControl('Brown', 'radio');
  await preview.pressControl('Back');

  await expect.poll(getBassToTrebleRatio).toBeGreaterThan(1.5 * pinkRatio);
});

test('Stop closes the audio context', async ({ page, preview }) => {
  const meter = await createOutputMeter(page);
  await preview.launch();
  await preview.startPlayback();
  await meter.recordTreblePowers(0.5);

  await preview.pressControl('Stop');

  await expect.poll(meter.getContextStates).toEqual(['closed']);
});

test('settings survive a reload', async ({ page, preview }) => {
  await preview.launch({ route: '/sound' });
  await preview.pressControl('Deep Brown', 'radio');
  await page.waitForFunction(() => Object.values(localStorage).join().includes('deepBrown'));

  await page.reload();

  await expect(preview.getControl('radio', 'Deep Brown')).toBeChecked();
});
