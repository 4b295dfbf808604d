import type { FrameLocator, Locator, Page } from '@playwright/test';

import { DOCUMENT_KEY } from '@/services/storage/documentFile';
import { DEFAULT_SETTINGS } from '@/stores/settingsStore';
import type { Preset, Settings } from '@/types/settings';

import { formatConditionsQuery, type Conditions } from '../phone/conditions';

type ControlRole = 'button' | 'checkbox' | 'dialog' | 'heading' | 'radio' | 'slider' | 'switch' | 'textbox';
type Name = string | RegExp;

export interface LaunchOptions {
  route?: string;
  conditions?: Partial<Conditions>;
  /** Stored over the defaults before the launch. */
  settings?: Partial<Settings>;
  presets?: Preset[];
}

/** Operates the app in the preview's iframe. Locators match only the visible screen of the stack. */
export interface PreviewDriver {
  page: Page;
  app: FrameLocator;
  launch(options?: LaunchOptions): Promise<void>;
  setConditions(patch: Partial<Conditions>): Promise<void>;
  advanceClock(durationMs: number): Promise<void>;
  getControl(role: ControlRole, name: Name): Locator;
  getText(text: Name): Locator;
  pressControl(name: Name, role?: ControlRole): Promise<void>;
  /** Presses Play and waits until the output has started. */
  startPlayback(): Promise<void>;
  /** Types `name` into the open name prompt and presses Save. */
  submitPresetName(name: string): Promise<void>;
  /** Presses the centre of `target` and moves by the given pixels. `page.mouse.up()` ends the drag. */
  beginDrag(target: Locator, offsetX: number, offsetY: number): Promise<void>;
}

/** Returns the position and size of `target` in the top window. */
export async function getBounds(target: Locator): Promise<Record<'x' | 'y' | 'width' | 'height', number>> {
  const bounds = await target.boundingBox();
  if (bounds === null) throw new Error(`Expected ${target} to be visible`);
  return bounds;
}

export function createPreviewDriver(page: Page): PreviewDriver {
  const app = page.frameLocator('iframe');
  const getControl: PreviewDriver['getControl'] = (role, name) => app.getByRole(role, { name, exact: true });
  const pressControl: PreviewDriver['pressControl'] = (name, role = 'button') =>
    getControl(role, name).click();

  return {
    page,
    app,
    getControl,
    pressControl,
    getText: (text) => app.getByText(text).filter({ visible: true }),
    async launch({ route = '/', conditions = {}, settings, presets } = {}) {
      if (settings || presets) {
        const text = JSON.stringify({
          settings: { ...DEFAULT_SETTINGS, ...settings },
          presets: presets ?? [],
        });
        await page.addInitScript(
          (item) => localStorage.getItem(item.key) ?? localStorage.setItem(item.key, item.text),
          { key: DOCUMENT_KEY, text },
        );
      }
      await page.goto(route + formatConditionsQuery(conditions));
      await app.getByRole('button').first().waitFor();
    },
    setConditions: (patch) =>
      page.evaluate((state) => window.previewPhone?.conditions.setState(state), patch),
    advanceClock: (durationMs) =>
      page.evaluate((stepMs) => window.previewPhone?.advanceClock(stepMs), durationMs),
    async startPlayback() {
      await pressControl('Play');
      await app.locator('[aria-label="Stop"]:not([aria-busy="true"]):visible').waitFor();
    },
    async submitPresetName(name) {
      await getControl('textbox', 'Preset name').fill(name);
      await pressControl('Save');
    },
    async beginDrag(target, offsetX, offsetY) {
      await target.hover();
      const { x, y, width, height } = await getBounds(target);
      await page.mouse.down();
      await page.mouse.move(x + width / 2 + offsetX, y + height / 2 + offsetY, { steps: 20 });
    },
  };
}
