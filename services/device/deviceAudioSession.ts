import { setAudioModeAsync } from 'expo-audio';
import { createNanoEvents } from 'nanoevents';
import { Platform } from 'react-native';
import { AudioManager } from 'react-native-audio-api';

import type { AudioSession, AudioSessionEvents } from '@/types/adapters';

import { guardHandler, reportError } from './errorReporting';
import { readExternalOutputNames } from './externalOutputs';
import { activateSessionCategory } from './sessionCategory';

interface ActiveSession {
  subscriptions: { remove(): void }[];
  externalOutputNames: string[];
  /** From the start of an interruption until the next successful `activate`. */
  isInterrupted: boolean;
  hasFocus: boolean;
}

async function activateCategory(isMicrophoneRequired: boolean): Promise<void> {
  if (!isMicrophoneRequired) return activateSessionCategory('playback');
  try {
    await activateSessionCategory('playAndRecord');
  } catch (error) {
    // iOS can refuse a recording category in the background, and the noise must play regardless.
    reportError(error);
    await activateSessionCategory('playback');
  }
}

export function createDeviceAudioSession(): AudioSession {
  const emitter = createNanoEvents<AudioSessionEvents>();
  let session: ActiveSession | null = null;
  // On Android the call configures only expo-audio's own players, and switches the speakerphone on.
  let isAudioModePending = Platform.OS === 'ios';

  /** Runs once, because a later call would replace the category that react-native-audio-api has set. */
  async function setBackgroundAudioMode(): Promise<void> {
    if (!isAudioModePending) return;
    await setAudioModeAsync({
      playsInSilentMode: true,
      shouldPlayInBackground: true,
      interruptionMode: 'doNotMix',
    });
    isAudioModePending = false;
  }

  /** Stores the present outputs, and returns them with the previous ones; `null` if inactive. */
  async function updateOutputNames(): Promise<{ previous: string[]; current: string[] } | null> {
    const sessionAtRead = session;
    if (sessionAtRead === null) return null;
    const current = await readExternalOutputNames();
    if (session !== sessionAtRead) return null;
    const previous = sessionAtRead.externalOutputNames;
    sessionAtRead.externalOutputNames = current;
    return { previous, current };
  }

  function handleInterruption({ type, shouldResume }: { type: string; shouldResume: boolean }): void {
    if (session === null) return;
    if (type === 'ended') {
      session.hasFocus = shouldResume;
      emitter.emit('interruptionEnded', shouldResume);
    } else {
      session.hasFocus = false;
      session.isInterrupted = true;
      emitter.emit('interruptionBegan');
    }
  }

  /** A change of category or configuration can also move the sound to the phone's speaker. */
  async function checkChangedRoute(): Promise<void> {
    const names = await updateOutputNames();
    if (names === null) return;
    const isMovedToSpeaker = names.previous.length > 0 && names.current.length === 0;
    emitter.emit(isMovedToSpeaker ? 'routeLost' : 'outputPathChanged');
  }

  /** Only iOS emits this event. */
  function handleRouteChange({ reason }: { reason: string }): void {
    if (reason === 'OldDeviceUnavailable') emitter.emit('routeLost');
    // A call has its own route, so the outputs from before it are kept for `refreshRoute`.
    else if (!session?.isInterrupted) checkChangedRoute().catch(reportError);
  }

  async function openSession(): Promise<ActiveSession> {
    const externalOutputNames = await readExternalOutputNames();
    AudioManager.observeVolumeChanges(true);
    const subscriptions = [
      AudioManager.addSystemEventListener('interruption', guardHandler(handleInterruption)),
      AudioManager.addSystemEventListener('routeChange', guardHandler(handleRouteChange)),
      AudioManager.addSystemEventListener(
        'volumeChange',
        guardHandler(() => emitter.emit('outputPathChanged')),
      ),
    ];
    return { subscriptions, externalOutputNames, isInterrupted: false, hasFocus: false };
  }

  return {
    isRoutePollingRequired: Platform.OS === 'android',
    on: (name, listener) => emitter.on(name, listener),
    async activate({ isMicrophoneRequired }) {
      // A focus that is lost during this call must not be taken back from its new holder.
      const hadFocus = session?.hasFocus ?? false;
      await setBackgroundAudioMode();
      await activateCategory(isMicrophoneRequired);
      session ??= await openSession();
      if (!hadFocus) {
        session.hasFocus = true;
        // On Android this also requests the audio focus.
        AudioManager.observeAudioInterruptions(true);
      }
      session.isInterrupted = !session.hasFocus;
    },
    async deactivate() {
      if (session === null) return;
      for (const subscription of session.subscriptions) subscription.remove();
      session = null;
      AudioManager.observeVolumeChanges(false);
      AudioManager.observeAudioInterruptions(false);
      await AudioManager.setAudioSessionActivity(false);
    },
    async refreshRoute() {
      const names = await updateOutputNames();
      if (names === null) return;
      if (names.previous.some((name) => !names.current.includes(name))) emitter.emit('routeLost');
      else if (names.current.length !== names.previous.length) emitter.emit('outputPathChanged');
    },
  };
}
