import { shallow } from 'zustand/vanilla/shallow';

import type { AppStores } from '@/stores/appStores';
import type { Adapters, NowPlaying } from '@/types/adapters';
import { isSessionActive, isSessionEnded } from '@/utils/sessionState';

import type { AppServices } from './appServices';

/** Keeps the lock-screen controls synchronised with the session, and executes their commands. */
export function connectLockScreen(
  { playback, adaptive }: Pick<AppServices, 'playback' | 'adaptive'>,
  { session, settings, system }: AppStores,
  { mediaSession, reportError }: Pick<Adapters, 'mediaSession' | 'reportError'>,
): void {
  let shownNowPlaying: NowPlaying | null = null;
  /** After a stop from the lock screen the controls stay, so that Play is offered. */
  let isPlayOffered = false;

  function getNowPlaying(): NowPlaying | null {
    const { state, stopAt } = session.getState();
    if (isSessionEnded(state) && !isPlayOffered) return null;
    return {
      isPlaying: state === 'starting' || state === 'playing',
      colour: settings.getState().settings.colour,
      stopAt: isSessionActive(state) ? stopAt : null,
      is24HourClock: system.getState().is24HourClock,
    };
  }

  function updateControls(): void {
    if (isSessionActive(session.getState().state)) isPlayOffered = false;
    const nowPlaying = getNowPlaying();
    if (shallow(nowPlaying, shownNowPlaying)) return;
    shownNowPlaying = nowPlaying;
    (nowPlaying === null ? mediaSession.hide() : mediaSession.show(nowPlaying)).catch(reportError);
  }

  session.subscribe(updateControls);
  settings.subscribe(updateControls);
  system.subscribe(({ isForeground }) => {
    // The controls hold Android's foreground service, and Android 12 and older cannot dismiss them.
    if (isForeground) isPlayOffered = false;
    updateControls();
  });

  // iOS keeps delivering commands after the controls are hidden, such as Play from reconnected earbuds.
  mediaSession.on('play', () => {
    if (shownNowPlaying !== null) playback.play();
  });
  mediaSession.on('stopListening', () => adaptive.setAdaptiveOn(false));
  mediaSession.on('stop', () => {
    isPlayOffered = shownNowPlaying !== null;
    playback.stop();
  });
  mediaSession.on('dismissed', () => {
    isPlayOffered = false;
    playback.stop();
    updateControls();
  });
}
