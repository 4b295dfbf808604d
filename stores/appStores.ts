import type { Adapters } from '@/types/adapters';

import { createFrameStore, type FrameStore } from './frameStore';
import { createNoticeStore, type NoticeStore } from './noticeStore';
import { createPresetsStore, type PresetsStore } from './presetsStore';
import { createSessionStore, type SessionStore } from './sessionStore';
import { createSettingsStore, type SettingsStore } from './settingsStore';
import { createSystemStore, type SystemStore } from './systemStore';

export interface AppStores {
  settings: SettingsStore;
  presets: PresetsStore;
  session: SessionStore;
  notices: NoticeStore;
  frame: FrameStore;
  system: SystemStore;
}

export function createAppStores({ clock, system }: Pick<Adapters, 'clock' | 'system'>): AppStores {
  return {
    settings: createSettingsStore(),
    presets: createPresetsStore(clock),
    session: createSessionStore(),
    notices: createNoticeStore(),
    frame: createFrameStore(),
    system: createSystemStore(system),
  };
}
