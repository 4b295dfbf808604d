import * as fc from 'fast-check';

import { createSimulatedPhone } from '@/test/fakes/createSimulatedPhone';

const SEQUENCE_COUNT = 1000;

const updateSettings = (patch) => (phone) => phone.stores.settings.getState().updateSettings(patch);
const pressControl = (control) => (phone) => phone.adapters.mediaSession.pressControl(control);
const endInterruption = (shouldResume) => (phone) =>
  phone.adapters.audioSession.endInterruption(shouldResume);

/** Moves the wall clock to `remainingMs` before `stopAt`, which is quicker than rendering up to it. */
const skipToStopAt = (remainingMs) => (phone) => {
  const { stopAt } = phone.getSession();
  if (stopAt === null) return;
  phone.adapters.clock.setTimersFrozen(true);
  phone.adapters.clock.advance(Math.max(0, stopAt - remainingMs - phone.clock.getTime()));
  phone.setLocked(!phone.adapters.system.getStatus().isForeground);
};

const ACTIONS = {
  play: (phone) => phone.playback.play(),
  stop: (phone) => phone.playback.stop(),
  setTimer: (phone) => phone.playback.setTimer({ timerMinutes: 5, timerClockTime: null }),
  clearTimer: (phone) => phone.playback.setTimer({ timerMinutes: null, timerClockTime: null }),
  extendTimer: (phone) => phone.playback.extendTimer(),
  skipIntoTimerFade: skipToStopAt(30_000),
  skipToLastSecond: skipToStopAt(1000),
  selectBrown: updateSettings({ colour: 'brown' }),
  raiseVolume: updateSettings({ volume: 0.9 }),
  resetSettings: (phone) => phone.stores.settings.getState().resetSettings(),
  enableAdaptive: (phone) => [phone.adaptive.setAdaptiveOn(true), phone.adaptive.confirmExplanation()],
  disableAdaptive: (phone) => phone.adaptive.setAdaptiveOn(false),
  lock: (phone) => phone.setLocked(true),
  unlock: (phone) => phone.setLocked(false),
  pressLockScreenPlay: pressControl('play'),
  pressLockScreenStop: pressControl('stop'),
  dismissControls: pressControl('dismissed'),
  beginInterruption: (phone) => phone.adapters.audioSession.beginInterruption(),
  endInterruption: endInterruption(true),
  endInterruptionWithoutResume: endInterruption(false),
  endInterruptionWithoutEvent: endInterruption(null),
  disconnectHeadphones: (phone) => phone.adapters.audioSession.disconnectHeadphones(),
  loseMicrophone: (phone) => phone.adapters.microphone.setAvailable(false),
  revokePermission: (phone) => phone.adapters.microphonePermission.setGranted(false),
  toggleOutputFault: (phone) => (phone.faults.isOutputRefused = !phone.faults.isOutputRefused),
  /** Unlocks too: a locked Android phone with adaptive off has no clock with which to notice a stall. */
  async stallOutput(phone) {
    phone.setLocked(false);
    phone.contexts.at(-1)?.stall();
    await phone.advanceSeconds(3.25);
  },
};

/** The actions that change the session state are drawn as often as all the others together. */
const FREQUENT_ACTIONS = [
  'play',
  'play',
  'stop',
  'beginInterruption',
  'endInterruption',
  'disconnectHeadphones',
];

const stepArbitrary = fc.record({
  action: fc.oneof(fc.constantFrom(...FREQUENT_ACTIONS), fc.constantFrom(...Object.keys(ACTIONS))),
  // A few microtasks put the next action in the middle of the engine's asynchronous work.
  delay: fc.oneof(
    fc.record({ microtaskCount: fc.nat(15) }),
    fc.record({ seconds: fc.constantFrom(0.25, 0.5, 1, 2.5) }),
  ),
});

const sequenceArbitrary = fc.record({
  platform: fc.constantFrom('ios', 'android'),
  settings: fc.record({ adaptiveOn: fc.boolean(), timerMinutes: fc.constantFrom(null, 5) }),
  steps: fc.array(stepArbitrary, { minLength: 10, maxLength: 30, size: 'max' }),
});

function expectStateToMatchOutput(phone) {
  const { state } = phone.getSession();
  const renderingContexts = phone.contexts.filter((context) => context.isRendering());
  // Only the retries of a refused output may keep the session in `starting`.
  if (state === 'starting') expect(phone.adapters.clock.getTimerCount()).toBeGreaterThan(0);
  expect(renderingContexts).toHaveLength(state === 'playing' || state === 'fadingOut' ? 1 : 0);
  expect(phone.adapters.mediaSession.getNowPlaying()?.isPlaying ?? false).toBe(
    ['starting', 'playing'].includes(state),
  );
}

function expectSilenceAfterStopAt(phone) {
  const { stopAt } = phone.getSession();
  const hasExpired = stopAt !== null && phone.clock.getTime() >= stopAt;
  expect(hasExpired && phone.contexts.some((context) => context.isRendering())).toBe(false);
}

function expectMicrophoneOnlyWhileListening(phone) {
  if (phone.adapters.microphone.getCaptureState() !== 'capturing') return;
  const { state } = phone.getSession();
  const isListening = state === 'playing' && phone.stores.settings.getState().settings.adaptiveOn;
  expect(isListening || state === 'fadingOut').toBe(true);
}

function expectReleaseAfterStop(phone, hasUsedLockScreenStop) {
  if (!['idle', 'stopped'].includes(phone.getSession().state)) return;
  const allowedResources = hasUsedLockScreenStop ? ['mediaSession'] : [];
  expect(phone.getHeldResources().filter((name) => !allowedResources.includes(name))).toEqual([]);
}

async function runSequence({ platform, settings, steps }) {
  const phone = await createSimulatedPhone({ platform, settings });
  const finalStep = { action: 'stop', delay: { seconds: 2.5 } };
  let hasUsedLockScreenStop = false;
  let isRouteLost = false;

  for (const { action, delay } of [...steps, finalStep]) {
    hasUsedLockScreenStop ||= action === 'pressLockScreenStop';
    if (action === 'disconnectHeadphones') isRouteLost = phone.adapters.audioSession.isActive();
    const areControlsShown = phone.adapters.mediaSession.getNowPlaying() !== null;
    if (action === 'play' || (action === 'pressLockScreenPlay' && areControlsShown)) isRouteLost = false;
    const result = ACTIONS[action](phone);
    if (action === 'stallOutput') await result;

    if ('microtaskCount' in delay) {
      for (let index = 0; index < delay.microtaskCount; index++) await Promise.resolve();
      continue;
    }
    await phone.advanceSeconds(delay.seconds);
    expectStateToMatchOutput(phone);
    expectSilenceAfterStopAt(phone);
    expectMicrophoneOnlyWhileListening(phone);
    expectReleaseAfterStop(phone, hasUsedLockScreenStop);
    if (isRouteLost) expect(phone.getOutputGain()).toBe(0);
  }

  expect(['idle', 'stopped']).toContain(phone.getSession().state);
  // Only the faults that the sequence injected may be reported.
  expect(phone.adapters.reportedErrors.filter((error) => !/^(Simulated|Fake) /.test(error.message))).toEqual(
    [],
  );
}

it(`keeps the playback invariants through ${SEQUENCE_COUNT} random sequences of commands and system events`, () =>
  fc.assert(fc.asyncProperty(sequenceArbitrary, runSequence), { seed: 20270110, numRuns: SEQUENCE_COUNT }));
