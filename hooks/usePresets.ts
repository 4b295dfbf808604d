import { useStore } from 'zustand';

import type { PresetsState } from '@/stores/presetsStore';

import { useAppServices } from './appServices';

export type { SavePresetError } from '@/stores/presetsStore';

export function usePresets<Selection>(select: (state: PresetsState) => Selection): Selection {
  return useStore(useAppServices().stores.presets, select);
}
