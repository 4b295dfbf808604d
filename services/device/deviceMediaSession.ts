import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';
import {
  PlaybackNotificationManager,
  RecordingNotificationManager,
  type PlaybackControlName,
  type PlaybackNotificationInfo,
} from 'react-native-audio-api';

import { i18nInstance } from '@/i18n';
import type { MediaSession, MediaSessionEvents, NowPlaying } from '@/types/adapters';
import { formatClockTime } from '@/utils/clockTime';
import { createCommandQueue } from '@/utils/commandQueue';

import { guardHandler } from './errorReporting';

const PLAYBACK_CONTROLS: PlaybackControlName[] = ['play', 'pause'];
const TRACK_CONTROLS: PlaybackControlName[] = [
  'nextTrack',
  'previousTrack',
  'skipForward',
  'skipBackward',
  'seekTo',
];

function getStatusText({ isPlaying, stopAt, is24HourClock }: NowPlaying): string {
  if (!isPlaying) return i18nInstance.t('notification.playback.paused');
  if (stopAt === null) return i18nInstance.t('notification.playback.noTimer');
  return i18nInstance.t('notification.playback.stopsAt', { time: formatClockTime(stopAt, is24HourClock) });
}

function getNotificationInfo(nowPlaying: NowPlaying): PlaybackNotificationInfo {
  const colour = i18nInstance.t(`common.colours.${nowPlaying.colour}`);
  return {
    title: i18nInstance.t('notification.playback.title', { colour }),
    artist: getStatusText(nowPlaying),
    // Only Android receives `state`; iOS receives `speed`.
    state: nowPlaying.isPlaying ? 'playing' : 'paused',
    speed: nowPlaying.isPlaying ? 1 : 0,
  };
}

/** iOS starts with the playback and track controls enabled. Android starts with none, after each `hide`. */
async function configureControls(): Promise<void> {
  if (Platform.OS === 'ios') {
    for (const control of TRACK_CONTROLS) await PlaybackNotificationManager.enableControl(control, false);
  } else {
    for (const control of PLAYBACK_CONTROLS) await PlaybackNotificationManager.enableControl(control, true);
  }
}

export function createDeviceMediaSession(): MediaSession {
  const emitter = createNanoEvents<MediaSessionEvents>();
  const enqueue = createCommandQueue();
  let isShown = false;

  const createEventForwarder = (name: keyof MediaSessionEvents): ((event: unknown) => void) =>
    guardHandler(() => emitter.emit(name));
  PlaybackNotificationManager.addEventListener('playbackNotificationPlay', createEventForwarder('play'));
  PlaybackNotificationManager.addEventListener('playbackNotificationPause', createEventForwarder('stop'));
  PlaybackNotificationManager.addEventListener('playbackNotificationStop', createEventForwarder('stop'));
  PlaybackNotificationManager.addEventListener(
    'playbackNotificationDismissed',
    createEventForwarder('dismissed'),
  );
  RecordingNotificationManager.addEventListener(
    'recordingNotificationPause',
    createEventForwarder('stopListening'),
  );

  async function show(nowPlaying: NowPlaying): Promise<void> {
    await PlaybackNotificationManager.show(getNotificationInfo(nowPlaying));
    if (isShown) return;
    isShown = true;
    await configureControls();
  }

  async function hide(): Promise<void> {
    // iOS rejects `hide` for a notification that was never shown.
    if (!isShown) return;
    await PlaybackNotificationManager.hide();
    isShown = false;
  }

  return {
    on: (name, listener) => emitter.on(name, listener),
    show: (nowPlaying) => enqueue(() => show(nowPlaying)),
    hide: () => enqueue(hide),
  };
}
