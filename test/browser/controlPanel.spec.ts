import { expect, test } from './previewTest';

test.describe('while playing with Adaptive on and a 15 min timer', () => {
  test.beforeEach(async ({ preview }) => {
    await preview.launch({ settings: { adaptiveOn: true, micExplained: true, timerMinutes: 15 } });
    await preview.startPlayback();
  });

  test('a call pauses playback until it ends', async ({ page, preview }) => {
    await page.getByLabel('Phone call').check();
    await expect(preview.getText('Paused for a call')).toBeVisible();

    await page.getByLabel('Phone call').uncheck();

    await expect(preview.getText('Minutes left')).toBeVisible();
    await expect(preview.getText('Paused for a call')).toBeHidden();
  });

  test('advancing the clock ends the timer', async ({ page, preview }) => {
    await page.getByRole('button', { name: '+1 h' }).click();

    await expect(preview.getText('the timer ended')).toBeVisible();
  });

  test('a lost microphone shows its banner', async ({ page, preview }) => {
    await page.getByLabel('Microphone lost').check();

    await expect(preview.getText('The microphone is not available')).toBeVisible();
  });

  test('a stalled output ends in a stop with its reason', async ({ page, preview }) => {
    await page.getByLabel('Stalls').check();

    await expect(preview.getText('the sound could not continue')).toBeVisible();
  });

  test('the lock screen stops playback and releases the microphone', async ({ page }) => {
    const lockScreen = page.getByRole('region', { name: 'Lock screen' });
    await page.getByLabel('Screen locked').check();
    await expect(page.getByLabel('Microphone in use')).toBeVisible();

    await lockScreen.getByRole('button', { name: 'Stop', exact: true }).click();

    await expect(page.getByLabel('Microphone in use')).toBeHidden();
  });
});

test("the app's window has the size of the selected phone", async ({ page, preview }) => {
  await preview.launch();

  await page.getByLabel('320 × 568').check();

  await expect
    .poll(() => page.evaluate(() => [frames[0].innerWidth, frames[0].innerHeight]))
    .toEqual([320, 568]);
});
