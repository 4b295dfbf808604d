import path from 'node:path';

import type { PlaywrightTestConfig } from '@playwright/test';

import { findChromium } from '@/dev/findChromium';

const REPOSITORY_ROOT = path.resolve(__dirname, '../../..');

/** A cold export takes minutes on a small machine. */
const EXPORT_TIMEOUT_MS = 900_000;

/** Exports the preview once and serves it, with `index.html` for every route of the app. */
function createWebServer(name: string, port: number): PlaywrightTestConfig['webServer'] {
  const exportDirectory = `dist/${name}`;
  return {
    command: [
      `npx expo export --platform web --no-minify --output-dir ${exportDirectory}`,
      `npx esbuild --serve=127.0.0.1:${port} --servedir=${exportDirectory} --serve-fallback=${exportDirectory}/index.html --log-level=warning`,
    ].join(' && '),
    cwd: path.join(REPOSITORY_ROOT, 'dev'),
    env: { EXPO_NO_TELEMETRY: '1', EXPO_OFFLINE: '1' },
    url: `http://127.0.0.1:${port}`,
    timeout: EXPORT_TIMEOUT_MS,
  };
}

/** Returns what the browser tests and the screenshots share. `PREVIEW_URL` selects a running server instead. */
export function createPlaywrightConfig(name: string, port: number): PlaywrightTestConfig {
  const runningServerUrl = process.env.PREVIEW_URL;
  return {
    outputDir: path.join(REPOSITORY_ROOT, 'test-results', name),
    reporter: 'list',
    // Audio renders in real time, so parallel pages on a small machine would starve each other.
    workers: 1,
    timeout: 180_000,
    expect: { timeout: 45_000 },
    webServer: runningServerUrl ? undefined : createWebServer(name, port),
    use: {
      baseURL: runningServerUrl ?? `http://127.0.0.1:${port}`,
      actionTimeout: 45_000,
      viewport: { width: 1280, height: 1000 },
      timezoneId: 'UTC',
      launchOptions: {
        executablePath: findChromium(),
        args: ['--disable-quic'],
      },
    },
  };
}
