import { shallow } from 'zustand/vanilla/shallow';

import type { PresetSettings } from '@/types/settings';

/** Limits saving only. Loading and undo exceed it rather than discard a preset. */
export const MAX_PRESET_COUNT = 500;

/** Returns only the fields that a preset stores, from a `Settings` or a `Preset`. */
export function pickPresetSettings(source: PresetSettings): PresetSettings {
  const { colour, tone, volume, adaptiveOn, adaptiveMode, response, maxLiftDb } = source;
  return { colour, tone, volume, adaptiveOn, adaptiveMode, response, maxLiftDb };
}

export function hasSamePresetSettings(first: PresetSettings, second: PresetSettings): boolean {
  return shallow(pickPresetSettings(first), pickPresetSettings(second));
}
