import type { Preset } from '@/types/settings';

export type PresetAction = 'rename' | 'update' | 'delete';

export type PresetActionHandler = (action: PresetAction, preset: Preset) => void;

/** Returns the actions of a row's menu and of its screen reader rotor. The current preset needs no update. */
export function getAvailableActions(isCurrent: boolean): PresetAction[] {
  return isCurrent ? ['rename', 'delete'] : ['rename', 'update', 'delete'];
}
