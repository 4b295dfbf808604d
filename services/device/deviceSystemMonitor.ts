import { getCalendars } from 'expo-localization';
import { createNanoEvents } from 'nanoevents';
import { AppState } from 'react-native';

import type { SystemMonitor, SystemStatus } from '@/types/adapters';

function readStatus(appState: string): SystemStatus {
  return {
    isForeground: appState === 'active',
    is24HourClock: getCalendars()[0].uses24hourClock === true,
  };
}

/** The 24-hour switch is in the system's settings, so reading it on each app state change is enough. */
export function createDeviceSystemMonitor(): SystemMonitor {
  const emitter = createNanoEvents<{ statusChanged(status: SystemStatus): void }>();
  AppState.addEventListener('change', (appState) => emitter.emit('statusChanged', readStatus(appState)));

  return {
    on: (name, listener) => emitter.on(name, listener),
    getStatus: () => readStatus(AppState.currentState),
  };
}
