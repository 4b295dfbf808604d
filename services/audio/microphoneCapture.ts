import type { Adapters } from '@/types/adapters';
import { BLOCK_SECONDS } from '@/types/audioFormat';
import type { MicState } from '@/types/session';

/** Neither system reliably reports a lost microphone: its chunks stop, or hold only zeros. */
const SIGNAL_TIMEOUT_SECONDS = 2;
const RETRY_INTERVAL_SECONDS = 30;

export interface MicrophoneCapture {
  getState(): MicState;
  /** Reads the permission and starts the recorder. A refusal or failure shows in the state. */
  open(): Promise<void>;
  /** `suspend` keeps the right to reopen the microphone in the background. */
  close(method: 'suspend' | 'stop'): Promise<void>;
  /** Detects a lost microphone, on the playback clock. */
  handleTick(): void;
}

interface MicrophoneCaptureOptions extends Pick<
  Adapters,
  'microphone' | 'microphonePermission' | 'reportError'
> {
  /** Receives only chunks that hold a signal. */
  onSamples: (samples: Float32Array) => void;
  onStateChange: (state: MicState) => void;
  /** Called periodically while the microphone is unavailable and `open` would not disturb the output. */
  onRetryDue: () => void;
}

export function createMicrophoneCapture(options: MicrophoneCaptureOptions): MicrophoneCapture {
  const { microphone, microphonePermission, reportError, onSamples, onStateChange, onRetryDue } = options;
  let state: MicState = 'off';
  let isRecorderOpen = false;
  let secondsWithoutSignal = 0;

  function setState(nextState: MicState): void {
    if (nextState === state) return;
    state = nextState;
    onStateChange(state);
  }

  function handleChunk(samples: Float32Array): void {
    if (!isRecorderOpen || samples.every((sample) => sample === 0)) return;
    secondsWithoutSignal = 0;
    setState('granted');
    onSamples(samples);
  }

  async function startRecorder(): Promise<MicState> {
    if (isRecorderOpen) {
      isRecorderOpen = false;
      await microphone.suspend();
    }
    if (!(await microphonePermission.isGranted())) return 'denied';
    await microphone.start(handleChunk);
    isRecorderOpen = true;
    secondsWithoutSignal = 0;
    // A retry succeeds only when a signal arrives, so that the banner does not disappear and return.
    return state === 'unavailable' ? 'unavailable' : 'granted';
  }

  return {
    getState: () => state,
    async open() {
      try {
        setState(await startRecorder());
      } catch (error) {
        reportError(error);
        setState('unavailable');
      }
    },
    async close(method) {
      isRecorderOpen = false;
      setState('off');
      await microphone[method]();
    },
    handleTick() {
      if (state === 'off') return;
      secondsWithoutSignal += BLOCK_SECONDS;
      if (state === 'granted' && secondsWithoutSignal > SIGNAL_TIMEOUT_SECONDS) setState('unavailable');
      if (
        state === 'unavailable' &&
        microphone.isStartGapless &&
        secondsWithoutSignal >= RETRY_INTERVAL_SECONDS
      ) {
        secondsWithoutSignal = 0;
        onRetryDue();
      }
    },
  };
}
