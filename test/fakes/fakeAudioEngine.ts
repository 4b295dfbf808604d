import { createNanoEvents } from 'nanoevents';

import { BAND_COUNT } from '@/dsp/bands';
import type { AnalysisFrame } from '@/types/analysisFrame';
import type { AudioEngine, AudioEngineEvents } from '@/types/audioEngine';

const fillBands = (levelDb) => new Float64Array(BAND_COUNT).fill(levelDb);

/** Returns the frame of a silent room, with `overrides` applied. */
export function createAnalysisFrame(overrides: Partial<AnalysisFrame> = {}): AnalysisFrame {
  return {
    t: 0,
    roomBandsDb: fillBands(-120),
    noiseBandsDb: fillBands(-60),
    gainDb: fillBands(0),
    baselineDb: fillBands(-120),
    isBandLiftable: new Array(BAND_COUNT).fill(false),
    estimatorState: 'ready',
    isCancellingEcho: false,
    distortionShare: 0,
    ...overrides,
  };
}

/** Records each command in a Jest mock. `start` and `stop` succeed at once; a test scripts events with `emit`. */
export function createFakeAudioEngine() {
  const emitter = createNanoEvents<AudioEngineEvents>();
  const engine = {
    on: (name, listener) => emitter.on(name, listener),
    start: jest.fn(async () => {}),
    stop: jest.fn(async () => {}),
    stopImmediately: jest.fn(async () => {}),
    setColour: jest.fn(),
    setTone: jest.fn(),
    setVolume: jest.fn(),
    setAdaptiveSettings: jest.fn(),
    setLift: jest.fn(),
    setTimerFade: jest.fn(),
  } satisfies AudioEngine;
  return { ...engine, emit: emitter.emit.bind(emitter) };
}
