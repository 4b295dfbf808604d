import { AppState, Platform } from 'react-native';
import { RecordingNotificationManager } from 'react-native-audio-api';

import { i18nInstance } from '@/i18n';

/** Gives Android's foreground service the microphone type, without which a locked phone records silence. */
export async function showListeningNotification(): Promise<void> {
  if (Platform.OS !== 'android') return;
  // The library requests the type only when the notification first appears, and Android can refuse a
  // request from the background. Hiding it first repeats the request.
  if (AppState.currentState === 'active') await RecordingNotificationManager.hide();
  await RecordingNotificationManager.show({
    title: i18nInstance.t('notification.listening.title'),
    contentText: i18nInstance.t('notification.listening.text'),
    // The Pause action cannot be removed, so it serves as the stop control.
    pauseActionTitle: i18nInstance.t('notification.listening.stop'),
  });
}

export function hideListeningNotification(): Promise<void> {
  return RecordingNotificationManager.hide();
}
