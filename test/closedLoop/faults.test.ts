import { convertDbToAmplitude } from '@/dsp/decibels';

import { createCompressor } from './acousticPath';
import { runScenario } from './runScenario';

/** All sound mode on the phone's speaker: the least tolerant of errors, and the only mode that probes. */
const SENSITIVE_SCENARIO = { route: 'phone', settings: { adaptiveMode: 'all', response: 'fast' } } as const;
const FAULT_SECONDS = 14;

function removeSamples(samples: Float32Array, startIndex, sampleCount) {
  return [samples.subarray(0, startIndex), samples.subarray(startIndex + sampleCount)];
}

it.each([
  ['a dropped chunk', 0, 12_000],
  ['a slip of one sample', 5000, 1],
  ['a slip of 10 ms', 9000, 480],
])('does not lift after %s, and cancels the echo again', async (_, startIndex, sampleCount) => {
  const recording = await runScenario({
    ...SENSITIVE_SCENARIO,
    durationSeconds: 21,
    createChunks: (samples, endSeconds) =>
      endSeconds === FAULT_SECONDS ? removeSamples(samples, startIndex, sampleCount) : [samples],
  });

  expect(recording.getPeakLiftDb()).toBeLessThan(1);
  expect(recording.getFrames(18).every((frame) => frame.isCancellingEcho)).toBe(true);
});

it('drops the late frames after a stalled JavaScript thread, and keeps its lock', async () => {
  const queuedChunks: Float32Array[] = [];

  const recording = await runScenario({
    ...SENSITIVE_SCENARIO,
    durationSeconds: 20,
    createChunks(samples, endSeconds) {
      queuedChunks.push(samples);
      const isStalled = endSeconds > FAULT_SECONDS && endSeconds < FAULT_SECONDS + 1.75;
      return isStalled ? [] : queuedChunks.splice(0);
    },
  });

  // Of the seven queued blocks, only the last two are at most 250 ms late.
  expect(recording.getFrames(FAULT_SECONDS + 0.1, FAULT_SECONDS + 1.9)).toHaveLength(2);
  expect(recording.getFrames(FAULT_SECONDS).every((frame) => frame.isCancellingEcho)).toBe(true);
  expect(recording.getPeakLiftDb()).toBe(0);
});

it('neither lifts nor probes again when the speaker becomes 10 dB louder with no event', async () => {
  const recording = await runScenario({
    ...SENSITIVE_SCENARIO,
    // The next probe would be allowed 60 s after the first.
    durationSeconds: 75,
    processOutput: (samples, endSeconds) =>
      endSeconds > FAULT_SECONDS ? samples.map((sample) => sample * convertDbToAmplitude(10)) : samples,
  });

  expect(recording.getPeakLiftDb()).toBeLessThan(1);
  expect(recording.getProbeCount()).toBe(1);
});

describe('with a loud voice for 8 s', () => {
  const sound = { kind: 'voices', startSeconds: FAULT_SECONDS, endSeconds: 22, levelDb: 14 } as const;

  it.each([
    [
      'microphone gain control',
      () => {
        const controlGain = createCompressor({ thresholdDb: -52, ratio: Infinity, releaseSeconds: 2 });
        return { createChunks: (samples) => [controlGain(samples)] };
      },
    ],
    [
      'a compressing speaker',
      () => ({ processOutput: createCompressor({ thresholdDb: -30, ratio: 4, releaseSeconds: 0.3 }) }),
    ],
  ])('%s causes no lasting lift and no second probe', async (_, createFault) => {
    const recording = await runScenario({
      ...SENSITIVE_SCENARIO,
      ...createFault(),
      sound,
      durationSeconds: 75,
    });

    expect(recording.getPeakLiftDb(16, 22)).toBeGreaterThan(9);
    expect(recording.getPeakLiftDb(36)).toBeLessThan(1);
    expect(recording.getProbeCount()).toBe(1);
  });
});
