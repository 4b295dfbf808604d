import { createRoomSound } from '@/dev/rooms';
import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { BLOCK_SAMPLE_COUNT, BLOCK_SECONDS, SAMPLE_RATE_HZ } from '@/types/audioFormat';

import { createNativeBuffer } from './nativeContext';
import type { PhoneState } from './phoneState';

/** The room repeats 30 s of snoring and 30 s of quiet. It holds no echo of the noise, as with headphones. */
const HALF_CYCLE_BLOCK_COUNT = 30 / BLOCK_SECONDS;
const ROOM_BLOCKS = (['quiet', 'snoring'] as const).flatMap((kind) => {
  const synthesiseSamples = createRoomSound(kind, createSeededRandom(1));
  return Array.from({ length: HALF_CYCLE_BLOCK_COUNT }, () => synthesiseSamples(BLOCK_SAMPLE_COUNT));
});

/** An AudioRecorder host object. It has no `enableFileOutput`, so a call to that fails the test. */
export function createNativeRecorder(phone: PhoneState) {
  let state: 'idle' | 'recording' | 'paused' = 'idle';
  let listenerId: string | null = null;
  let blockIndex = 0;
  let lastChunk = new Float32Array(0);

  const isStartRefused = () =>
    phone.microphonePermission !== 'granted' ||
    phone.isMicrophoneBusy ||
    (phone.isIos && (phone.ios.category !== 'playAndRecord' || phone.isInterrupted));
  const isSilencedByAndroid = () =>
    !phone.isIos && phone.isLocked && !phone.serviceTypes.includes('microphone');

  return {
    async start() {
      if (state !== 'idle') return { status: 'error', message: 'Recorder is already recording' };
      // NativeAudioRecorder.m stops the shared engine first, and restarts it only on success.
      phone.ios.isEngineRunning = !isStartRefused();
      if (isStartRefused()) return { status: 'error', message: 'Failed to start native recorder' };
      state = 'recording';
      return { status: 'success' };
    },
    async stop() {
      if (state === 'idle') return { status: 'error', message: 'Recorder is not in recording state.' };
      state = 'idle';
      // The callback object unregisters its handler when the stop destroys it.
      phone.events.removeAudioEventListener('audioReady', listenerId);
      return { status: 'success' };
    },
    pause() {
      state = 'paused';
    },
    setOnAudioReady({ sampleRate, bufferLength, channelCount, callbackId }) {
      expect([sampleRate, bufferLength, channelCount]).toEqual([SAMPLE_RATE_HZ, BLOCK_SAMPLE_COUNT, 1]);
      listenerId = callbackId;
      return { status: 'success' };
    },
    clearOnAudioReady() {
      if (phone.isIos && state !== 'idle') phone.violations.add('clearOnAudioReady raced with the capture');
      listenerId = null;
    },
    setOnError: jest.fn(),
    clearOnError: jest.fn(),

    getState: () => state,
    getLastChunk: () => lastChunk,
    captureBlock() {
      if (state !== 'recording' || listenerId === null) return;
      if (phone.isIos && !phone.ios.isEngineRunning) return;
      lastChunk = ROOM_BLOCKS[blockIndex++ % ROOM_BLOCKS.length].slice();
      if (isSilencedByAndroid()) lastChunk.fill(0);
      phone.events.dispatch(
        'audioReady',
        { buffer: createNativeBuffer(lastChunk, SAMPLE_RATE_HZ) },
        listenerId,
      );
    },
  };
}
