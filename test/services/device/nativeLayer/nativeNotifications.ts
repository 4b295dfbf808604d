import type { PhoneState } from './phoneState';

const IOS_DEFAULT_CONTROLS = [
  'play',
  'pause',
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];
const SERVICE_TYPES = { playback: 'mediaPlayback', recording: 'microphone' };

/** The notification methods of the native module, after NotificationRegistry.kt and NotificationRegistry.mm. */
export function createNativeNotifications(phone: PhoneState) {
  const shownByType = new Map<string, Record<string, unknown>>();
  const typesByKey = new Map<string, string>();
  const controls = new Set(phone.isIos ? IOS_DEFAULT_CONTROLS : []);

  /** Android refuses to start the service, or to add the microphone type, from the background. */
  function startForegroundService() {
    if (phone.isIos || phone.isLocked) return;
    phone.serviceTypes = [...shownByType.keys()].map((type) => SERVICE_TYPES[type]).sort();
  }

  return {
    async showNotification(type, key, { control, enabled, ...info }) {
      const wasShown = shownByType.has(type);
      typesByKey.set(key, type);
      shownByType.set(type, { ...shownByType.get(type), ...info });
      if (enabled === true) controls.add(control);
      if (enabled === false) controls.delete(control);
      if (!wasShown) startForegroundService();
      return { success: true };
    },
    async hideNotification(key) {
      const type = typesByKey.get(key);
      if (type === undefined) {
        return phone.isIos ? { success: false, error: 'Failed to hide notification' } : { success: true };
      }
      shownByType.delete(type);
      if (type === 'playback' && !phone.isIos) controls.clear();
      if (shownByType.size === 0) phone.serviceTypes = [];
      return { success: true };
    },

    getNotification: (type: keyof typeof SERVICE_TYPES) => shownByType.get(type) ?? null,
    getControls: () => (shownByType.has('playback') ? [...controls] : []),
  };
}
