import { AppState } from 'react-native';

import { BLOCK_SECONDS } from '@/types/audioFormat';

import type { NativeLayer } from './installNativeLayer';

const CONTROL_EVENTS = { play: 'playbackNotificationPlay', pause: 'playbackNotificationPause' };

/** What time, the user and the operating system do to the phone. Each action waits for the app's reaction. */
export function createPhoneActions(layer: NativeLayer) {
  const { phone, clock, contexts, recorder, notifications } = layer;
  const { dispatch, deliverEvents } = phone.events;

  function renderBlock() {
    for (const context of contexts) context.renderBlock();
    recorder.captureBlock();
    if (!phone.isIos && phone.isLocked && phone.serviceTypes.length === 0) {
      const isPlaying = contexts.some((context) => context.getOutputGain() > 0);
      if (isPlaying) phone.violations.add('A locked Android phone plays with no foreground service');
    }
  }

  function dispatchInterruption(type, shouldResume) {
    if (phone.isObservingInterruptions) dispatch('interruption', { type, shouldResume });
  }

  /** Android has no route event, and iOS suspends an interrupted app, which then misses it. */
  async function changeRoute(externalOutputs, reason) {
    phone.externalOutputs = externalOutputs;
    if (phone.isIos && !(phone.isInterrupted && phone.isLocked)) dispatch('routeChange', { reason });
    await deliverEvents();
  }

  return {
    async advanceSeconds(durationSeconds) {
      await deliverEvents();
      for (let blockIndex = 0; blockIndex < durationSeconds / BLOCK_SECONDS; blockIndex++) {
        clock.advance(BLOCK_SECONDS * 1000);
        renderBlock();
        await deliverEvents();
      }
    },
    /** The audio thread renders on while the JavaScript thread is busy; its timers and events arrive late. */
    async blockJavaScript(durationSeconds) {
      for (let blockIndex = 0; blockIndex < durationSeconds / BLOCK_SECONDS; blockIndex++) renderBlock();
      clock.setTimersFrozen(true);
      clock.advance(durationSeconds * 1000);
      clock.setTimersFrozen(phone.isLocked && !phone.isIos);
      clock.advance(0);
      await deliverEvents();
    },
    async setLocked(isLocked) {
      phone.isLocked = isLocked;
      clock.setTimersFrozen(isLocked && !phone.isIos);
      AppState.currentState = isLocked ? 'background' : 'active';
      for (const listener of [...layer.appStateListeners]) listener(AppState.currentState);
      await deliverEvents();
    },
    async pressControl(control: keyof typeof CONTROL_EVENTS) {
      expect(notifications.getControls()).toContain(control);
      dispatch(CONTROL_EVENTS[control]);
      await deliverEvents();
    },
    /** iOS stops the output itself. Android leaves that to the app. */
    async beginInterruption() {
      phone.isInterrupted = true;
      Object.assign(phone.ios, { isEngineRunning: false, isSessionActive: false });
      dispatchInterruption('began', false);
      await deliverEvents();
    },
    /** `null` ends the interruption with no event, as iOS sometimes does. */
    async endInterruption(shouldResume: boolean | null = true) {
      phone.isInterrupted = false;
      if (shouldResume !== null) dispatchInterruption('ended', shouldResume);
      await deliverEvents();
    },
    changeRoute,
    connectOutput: (output) => changeRoute([...phone.externalOutputs, output], 'NewDeviceAvailable'),
    disconnectOutput: (output) =>
      changeRoute(
        phone.externalOutputs.filter((connectedOutput) => connectedOutput !== output),
        'OldDeviceUnavailable',
      ),
  };
}
