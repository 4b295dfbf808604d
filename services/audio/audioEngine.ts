import { createNanoEvents } from 'nanoevents';

import type { Adapters } from '@/types/adapters';
import type { AudioEngine, AudioEngineEvents } from '@/types/audioEngine';
import type { NoiseOutput } from '@/types/noiseOutput';
import type { PresetSettings, SoundSettings } from '@/types/settings';
import { createCommandQueue } from '@/utils/commandQueue';
import { createRequestTracker } from '@/utils/requestTracker';

import { createRoomListener, type RoomListener } from './listening/roomListener';
import { createMicrophoneCapture } from './microphoneCapture';
import { createPlaybackRun, type PlaybackRun } from './playbackRun';

/**
 * Orders the calls to the system. Each request takes effect on `run` at once, and queues its asynchronous
 * part, so that no two system calls overlap.
 */
export function createAudioEngine(adapters: Adapters): AudioEngine {
  const { audioSession, reportError } = adapters;
  const emitter = createNanoEvents<AudioEngineEvents>();
  const enqueue = createCommandQueue();
  const { beginRequest } = createRequestTracker();
  /** The settings to play. `null` once a stop was requested; kept through an interruption or a stall. */
  let settings: PresetSettings | null = null;
  let run: PlaybackRun | null = null;
  let roomListener: RoomListener | null = null;

  const capture = createMicrophoneCapture({
    ...adapters,
    onSamples(samples) {
      roomListener?.processSamples(samples);
      run?.checkForStall();
    },
    onStateChange(micState) {
      updateRoomListener();
      emitter.emit('micState', micState);
    },
    onRetryDue: queueCaptureUpdate,
  });

  /** Keeps a room listener for exactly as long as the noise plays and the microphone delivers. */
  function updateRoomListener(): void {
    if (run === null || capture.getState() !== 'granted') {
      roomListener?.dispose();
      roomListener = null;
    } else if (roomListener === null && settings !== null) {
      const onFrame: AudioEngineEvents['frame'] = (frame) => emitter.emit('frame', frame);
      roomListener = createRoomListener({ output: run.output, settings, onFrame });
    }
  }

  /** Opens, retries or closes the microphone to match the settings. */
  async function updateCapture(): Promise<void> {
    if (settings === null) return;
    if (!settings.adaptiveOn) return capture.close('stop');
    if (run === null || capture.getState() === 'granted') return;
    await capture.open();
    // On iOS a failed recorder start leaves the output stopped.
    if (capture.getState() === 'unavailable') await run?.context.resume();
  }

  function queueCaptureUpdate(): void {
    enqueue(updateCapture).catch(reportError);
  }

  async function openRun(isLatest: () => boolean): Promise<void> {
    // Headphones that disconnected during an interruption emit `routeLost` here, which supersedes this request.
    await audioSession.refreshRoute();
    if (!isLatest() || settings === null) return;
    await audioSession.activate({ isMicrophoneRequired: settings.adaptiveOn });
    // On iOS, starting the recorder after the output leaves a gap in the sound.
    if (isLatest() && settings.adaptiveOn) await capture.open();
    if (!isLatest()) return;

    const context = adapters.createOutputContext();
    try {
      await context.resume();
      if (!isLatest()) return;
      run = createPlaybackRun({
        ...adapters,
        context,
        sound: settings,
        onTick: handleTick,
        onStall: handleStall,
      });
      updateRoomListener();
      run.output.start();
    } finally {
      if (run === null) await context.close();
    }
  }

  /** Each step runs even if an earlier one fails, so that one error cannot leave the microphone open. */
  function closeRun(...releaseSteps: (() => Promise<void>)[]): Promise<void> {
    const closingRun = run;
    run = null;
    updateRoomListener();
    closingRun?.mute();
    return enqueue(async () => {
      await closingRun?.context.close().catch(reportError);
      for (const releaseStep of releaseSteps) await releaseStep().catch(reportError);
    });
  }

  /** Closes the output, but keeps the audio session and the right to reopen the microphone. */
  const suspendRun = (): Promise<void> => closeRun(() => capture.close('suspend'));

  function stopImmediately(): Promise<void> {
    beginRequest();
    settings = null;
    return closeRun(
      () => capture.close('stop'),
      () => audioSession.deactivate(),
    );
  }

  function handleOutputLoss(event: 'interrupted' | 'stalled'): void {
    if (settings === null) {
      void stopImmediately();
      return;
    }
    beginRequest();
    void suspendRun();
    emitter.emit(event);
  }

  function handleStall(): void {
    handleOutputLoss('stalled');
  }

  function handleTick(): void {
    if (audioSession.isRoutePollingRequired) audioSession.refreshRoute().catch(reportError);
    capture.handleTick();
    emitter.emit('tick');
  }

  function changeSound(patch: Partial<SoundSettings>, applyChange: (output: NoiseOutput) => void): void {
    if (settings !== null) settings = { ...settings, ...patch };
    if (run !== null) applyChange(run.output);
    roomListener?.handleSoundChange();
  }

  audioSession.on('interruptionBegan', () => handleOutputLoss('interrupted'));
  audioSession.on('interruptionEnded', (shouldResume) => emitter.emit('resumed', shouldResume));
  audioSession.on('outputPathChanged', () => roomListener?.handlePathChange());
  audioSession.on('routeLost', () => {
    void stopImmediately();
    emitter.emit('routeLost');
  });
  // Both systems can withhold the microphone from an app in the background.
  adapters.system.on('statusChanged', ({ isForeground }) => {
    if (isForeground && capture.getState() === 'unavailable') queueCaptureUpdate();
  });

  return {
    on: (name, listener) => emitter.on(name, listener),
    async start(startSettings) {
      const isLatest = beginRequest();
      settings = startSettings;
      if (run !== null) {
        run.fadeIn();
        updateRoomListener();
        queueCaptureUpdate();
        return;
      }
      try {
        await enqueue(() => openRun(isLatest));
      } catch (error) {
        if (isLatest()) await suspendRun();
        throw error;
      }
    },
    async stop() {
      const isLatest = beginRequest();
      settings = null;
      if (run !== null) await run.fadeOut();
      if (isLatest()) await stopImmediately();
    },
    stopImmediately,
    setColour: (colour) => changeSound({ colour }, (output) => output.setColour(colour)),
    setTone: (tone) => changeSound({ tone }, (output) => output.setTone(tone)),
    setVolume: (volume, transition) =>
      changeSound({ volume }, (output) => output.setVolume(volume, transition)),
    setAdaptiveSettings(adaptiveSettings) {
      roomListener?.setSettings(adaptiveSettings);
      if (settings === null) return;
      const hasToggled = adaptiveSettings.adaptiveOn !== settings.adaptiveOn;
      settings = { ...settings, ...adaptiveSettings };
      if (hasToggled) queueCaptureUpdate();
    },
    setLift: (liftDb) => run?.output.setLift(liftDb),
    setTimerFade: (remainingSeconds) => run?.output.setTimerFade(remainingSeconds),
  };
}
