import { useShallow } from 'zustand/react/shallow';

import type { TimerSettings } from '@/types/settings';

import { useSettings } from './appServices';

export function useTimerSettings(): TimerSettings {
  return useSettings(useShallow(({ timerMinutes, timerClockTime }) => ({ timerMinutes, timerClockTime })));
}
