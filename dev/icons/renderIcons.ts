// Draws the app icons and the splash image into assets/. Run with `npx tsx dev/icons/renderIcons.ts`.

import { chromium } from '@playwright/test';
import path from 'node:path';

import { findChromium } from '@/dev/findChromium';

import { drawIcon, ICON_SIZE, type IconStyle } from './iconArtwork';

const OUTPUT_DIRECTORY = path.join(__dirname, '../../assets');

/** An Android launcher may mask everything outside a circle of 66 dp on the 108 dp layer. */
const ANDROID_SAFE_SCALE = 66 / 108;

const ICON_STYLES: Record<string, IconStyle> = {
  'icon.png': { scale: 0.92, hasBackground: true, isMonochrome: false },
  'adaptive-icon.png': { scale: ANDROID_SAFE_SCALE, hasBackground: false, isMonochrome: false },
  'monochrome-icon.png': { scale: ANDROID_SAFE_SCALE, hasBackground: false, isMonochrome: true },
  'splash-icon.png': { scale: 0.94, hasBackground: false, isMonochrome: false },
};

async function renderIcons(): Promise<void> {
  const browser = await chromium.launch({ executablePath: findChromium() });
  try {
    const page = await browser.newPage({ viewport: { width: ICON_SIZE, height: ICON_SIZE } });
    for (const [fileName, style] of Object.entries(ICON_STYLES)) {
      await page.setContent(`<body style="margin: 0">${drawIcon(style)}</body>`);
      await page.screenshot({
        path: path.join(OUTPUT_DIRECTORY, fileName),
        omitBackground: !style.hasBackground,
      });
    }
  } finally {
    await browser.close();
  }
}

void renderIcons();
