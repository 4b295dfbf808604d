import { Platform } from 'react-native';
import { AudioRecorder } from 'react-native-audio-api';

import type { Microphone } from '@/types/adapters';
import { BLOCK_SAMPLE_COUNT, SAMPLE_RATE_HZ } from '@/types/audioFormat';

import { guardHandler, reportError } from './errorReporting';
import { hideListeningNotification, showListeningNotification } from './listeningNotification';
import { activateSessionCategory } from './sessionCategory';

type SampleListener = (samples: Float32Array) => void;

const CHUNK_FORMAT = { sampleRate: SAMPLE_RATE_HZ, bufferLength: BLOCK_SAMPLE_COUNT, channelCount: 1 };

/** The recorder writes no file, because nothing calls its `enableFileOutput`. */
export function createDeviceMicrophone(): Microphone {
  const recorder = new AudioRecorder();
  let sampleListener: SampleListener | null = null;

  function deliverChunk(samples: Float32Array): void {
    sampleListener?.(samples);
    // The chunk would otherwise stay in memory until the next garbage collection.
    samples.fill(0);
  }

  async function startCapture(onSamples: SampleListener): Promise<void> {
    sampleListener = onSamples;
    // The native recorder drops both handlers when it stops.
    recorder.onError(({ message }) => reportError(new Error(`AudioRecorder failed: ${message}`)));
    recorder.onAudioReady(
      CHUNK_FORMAT,
      guardHandler(({ buffer }) => deliverChunk(buffer.getChannelData(0))),
    );
    const result = await recorder.start();
    if (result.status === 'error') throw new Error(`AudioRecorder.start failed: ${result.message}`);
  }

  /** Never uses the recorder's `pause`, which on iOS pauses the output too. */
  async function stopCapture(): Promise<void> {
    sampleListener = null;
    if (AudioRecorder.isRecordingOngoing()) {
      const result = await recorder.stop();
      if (result.status === 'error') reportError(new Error(`AudioRecorder.stop failed: ${result.message}`));
    }
    // Only after the stop: while iOS captures, clearing the handler races with its audio thread.
    recorder.clearOnAudioReady();
    recorder.clearOnError();
  }

  async function stop(): Promise<void> {
    await stopCapture();
    await hideListeningNotification();
  }

  async function start(onSamples: SampleListener): Promise<void> {
    await stopCapture();
    try {
      await activateSessionCategory('playAndRecord');
      await showListeningNotification();
      await startCapture(onSamples);
    } catch (error) {
      // The notification stays, because a retry in the background could not regain the service type.
      await stopCapture();
      await activateSessionCategory('playback');
      throw error;
    }
  }

  return { isStartGapless: Platform.OS === 'android', start, suspend: stopCapture, stop };
}
