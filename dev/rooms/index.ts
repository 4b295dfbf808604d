import { convertDbToAmplitude } from '@/dsp/decibels';

import { createHum } from './hum';
import { createWhiteNoise, type RandomSource, type SampleSource } from './signalSources';
import { createSnoring } from './snoring';
import { createTraffic } from './traffic';
import { createVoices } from './voices';

export const ROOM_KINDS = ['quiet', 'snoring', 'traffic', 'voices', 'hum'] as const;
export type RoomKind = (typeof ROOM_KINDS)[number];

/** The RMS level in dBFS of every room but `quiet`, over a minute with its pauses, within 1.5 dB. */
export const ROOM_LEVEL_DB = -35;

/** The RMS level in dBFS of the white noise floor under every room, which is all that `quiet` contains. */
export const NOISE_FLOOR_DB = -85;

/** Uniform noise from -1 to 1 has an RMS of 1 / sqrt(3). */
const NOISE_FLOOR_GAIN = convertDbToAmplitude(NOISE_FLOOR_DB) * Math.sqrt(3);

/** `sourceLevelDb` is the source's own RMS level, measured over ten minutes. */
const ROOMS: Record<
  RoomKind,
  { createSource(getRandom: RandomSource): SampleSource; sourceLevelDb: number }
> = {
  quiet: { createSource: () => () => 0, sourceLevelDb: 0 },
  snoring: { createSource: createSnoring, sourceLevelDb: -21.9 },
  traffic: { createSource: createTraffic, sourceLevelDb: -20.9 },
  voices: { createSource: createVoices, sourceLevelDb: -19.9 },
  hum: { createSource: createHum, sourceLevelDb: -16.2 },
};

/**
 * Returns a function that synthesises the next `sampleCount` mono samples of a room at SAMPLE_RATE_HZ. The
 * sound starts at once, and does not depend on how the calls divide it.
 */
export function createRoomSound(
  kind: RoomKind,
  getRandom: RandomSource,
): (sampleCount: number) => Float32Array<ArrayBuffer> {
  const { createSource, sourceLevelDb } = ROOMS[kind];
  const sourceGain = convertDbToAmplitude(ROOM_LEVEL_DB - sourceLevelDb);
  const getSourceSample = createSource(getRandom);
  const getFloorSample = createWhiteNoise(getRandom);
  return (sampleCount) => {
    const samples = new Float32Array(sampleCount);
    for (let index = 0; index < sampleCount; index++) {
      samples[index] = sourceGain * getSourceSample() + NOISE_FLOOR_GAIN * getFloorSample();
    }
    return samples;
  };
}
