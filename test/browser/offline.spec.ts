import type { Request } from '@playwright/test';

import type { PreviewDriver } from '@/dev/preview/automation/previewDriver';

import { expect, test } from './previewTest';

/** The page, its code and its assets, which on a phone are files inside the installed app. */
const BUNDLE_PATH_PATTERN = /^\/($|_expo\/static\/|assets\/)/;

function isBundleFile(request: Request, baseUrl?: string) {
  const { origin, pathname, search } = new URL(request.url());
  const isStaticFile = request.method() === 'GET' && search === '' && BUNDLE_PATH_PATTERN.test(pathname);
  return origin === baseUrl && isStaticFile;
}

async function exerciseSoundAndTimer({ pressControl, submitPresetName, getText }: PreviewDriver) {
  await pressControl('Louder');
  await pressControl(/tone 50/);
  for (const name of ['White', 'Warm Pink', 'Brown', 'Deep Brown', 'Fan']) await pressControl(name, 'radio');
  await pressControl('Tone', 'slider');
  await pressControl('Save as preset');
  await submitPresetName('Rainy');
  await pressControl('Back');
  await pressControl('No timer');
  await pressControl('15 minutes', 'radio');
  await pressControl('Add 15 minutes');
  await pressControl('Back');
  await expect(getText('Minutes left')).toBeVisible();
}

async function exerciseAdaptiveMasking({ pressControl, getText }: PreviewDriver) {
  await pressControl(/^Adaptive settings/);
  await pressControl('Adaptive Masking', 'switch');
  await pressControl('Continue');
  await pressControl('Fast', 'radio');
  await pressControl('All sound', 'radio');
  await pressControl('Back');
  await pressControl(/^Sound Shape\./);
  await expect(getText(/^Lifting the/)).toBeVisible();
  await pressControl('Room sound', 'checkbox');
  await pressControl('Back');
}

async function exercisePresets({ pressControl, submitPresetName }: PreviewDriver) {
  await pressControl('Menu');
  await pressControl('Presets');
  await pressControl('Options for Rainy');
  await pressControl('Rename');
  await submitPresetName('Rain');
  await pressControl('Options for Rain');
  await pressControl('Delete');
  await pressControl('Undo');
  await pressControl(/^Rain,/);
  await pressControl('Back');
}

async function exerciseNightAndAbout({ pressControl }: PreviewDriver) {
  await pressControl('Night screen');
  await pressControl('Leave night screen');
  await pressControl('Menu');
  await pressControl('About & Privacy');
  await pressControl('Open-source licences');
  await pressControl('Back');
  await pressControl('Reset all settings');
  await pressControl('Reset');
  await pressControl('Back');
}

test('acceptance check 11: every feature works with zero network requests', async ({
  page,
  preview,
  baseURL,
}) => {
  const requestedUrls: string[] = [];
  await page.routeWebSocket(/./, (socket) => void requestedUrls.push(socket.url()));
  await page.route(/./, (route) => {
    if (isBundleFile(route.request(), baseURL)) return route.continue();
    requestedUrls.push(route.request().url());
    return route.abort('internetdisconnected');
  });

  await preview.launch();
  await preview.startPlayback();
  await exerciseSoundAndTimer(preview);
  await exerciseAdaptiveMasking(preview);
  await exercisePresets(preview);
  await exerciseNightAndAbout(preview);
  await preview.pressControl('Stop');

  await expect(preview.getControl('button', 'Play')).toBeVisible();
  expect(requestedUrls).toEqual([]);
});
