import type { SettingsState } from '@/stores/settingsStore';

import { useAppServices } from './appServices';

export function useUpdateSettings(): SettingsState['updateSettings'] {
  return useAppServices().stores.settings.getState().updateSettings;
}
