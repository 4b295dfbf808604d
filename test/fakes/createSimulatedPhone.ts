import { createAppServices } from '@/bootstrap/createAppServices';
import { createSimulatedAdapters } from '@/dev/standIns/simulatedAdapters';
import { createSimulatedAudioSession } from '@/dev/standIns/simulatedAudioSession';
import { createAudioEngine } from '@/services/audio/audioEngine';
import { flushPromises } from '@/test/support/flushPromises';
import { BLOCK_SECONDS } from '@/types/audioFormat';

import { createFakeOutputContext } from './fakeOutputContext';

/** Enough for the microphone to count as alive, and too little for the room analysis to run. */
const SHORT_CHUNK = Float32Array.of(0.001, -0.001, 0.001);

/** Launches the real services, engine and graph on simulated adapters, with a clock that the test drives. */
export async function createSimulatedPhone({ platform = 'ios', settings = {} } = {}) {
  const contexts: ReturnType<typeof createFakeOutputContext>[] = [];
  const faults = { isOutputRefused: false, microphoneChunk: SHORT_CHUNK };
  const adapters = {
    ...createSimulatedAdapters({
      createOutputContext() {
        contexts.push(createFakeOutputContext({ isResumeRejected: faults.isOutputRefused }));
        return contexts.at(-1);
      },
    }),
    audioSession: createSimulatedAudioSession(platform === 'android'),
  };
  const services = createAppServices(adapters, createAudioEngine(adapters));
  await services.ready;
  adapters.microphonePermission.setGranted(true);
  services.stores.settings.getState().updateSettings({ micExplained: true, ...settings });

  async function advanceSeconds(durationSeconds) {
    await flushPromises();
    for (let blockIndex = 0; blockIndex < durationSeconds / BLOCK_SECONDS; blockIndex++) {
      adapters.clock.advance(BLOCK_SECONDS * 1000);
      contexts.at(-1)?.renderBlock();
      adapters.microphone.deliverSamples(faults.microphoneChunk);
      await flushPromises();
    }
  }

  return {
    ...services,
    adapters,
    faults,
    contexts,
    advanceSeconds,
    getSession: () => services.stores.session.getState(),
    getNotices: () => services.stores.notices.getState().notices,
    getOutputGain: () => contexts.reduce((sum, context) => sum + context.getOutputGain(), 0),
    /** Presses Play and waits out the fade-in. */
    async startPlayback() {
      services.playback.play();
      await advanceSeconds(3);
    },
    setLocked(isLocked) {
      adapters.clock.setTimersFrozen(isLocked && platform === 'android');
      adapters.system.setStatus({ isForeground: !isLocked });
    },
    /** Returns the names of the system resources that the app holds. */
    getHeldResources: () =>
      Object.entries({
        context: contexts.some((context) => !context.isClosed()),
        audioSession: adapters.audioSession.isActive(),
        microphone: adapters.microphone.getCaptureState() !== 'stopped',
        mediaSession: adapters.mediaSession.getNowPlaying() !== null,
      })
        .filter(([, isHeld]) => isHeld)
        .map(([name]) => name),
  };
}
