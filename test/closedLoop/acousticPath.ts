import { createSeededRandom } from '@/dev/standIns/seededRandom';
import { getBiquadCoefficients } from '@/dsp/biquad';
import { convertDbToAmplitude } from '@/dsp/decibels';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';

/** The level of the noise at the sleeper's ear, relative to the output. */
export const EAR_GAIN_DB = -35;

/** `directGainDb` is the direct sound at the microphone, relative to the level at the ear. */
export const ROUTES = {
  headphones: { directGainDb: -Infinity, reverberationGainDb: -Infinity, cutoffHz: 20, delaySeconds: 0.02 },
  bluetooth: { directGainDb: 3, reverberationGainDb: -2, cutoffHz: 70, delaySeconds: 0.27 },
  phone: { directGainDb: 20, reverberationGainDb: -2, cutoffHz: 400, delaySeconds: 0.09 },
};

const REFLECTION_COUNT = 12;

/** The second harmonic of a sine at -30 dBFS is 1.6 % of it. */
const QUADRATIC_COEFFICIENT = 1;

function createHighPass(frequency) {
  const { b0, b1, b2, a1, a2 } = getBiquadCoefficients({ type: 'highpass', frequency, Q: -3 });
  let [first, second] = [0, 0];
  return (input) => {
    const output = b0 * input + first;
    first = b1 * input - a1 * output + second;
    second = b2 * input - a2 * output;
    return output;
  };
}

/** Returns reflections of equal power and alternating sign, from 20 to 170 ms after the direct sound. */
function createReflections({ reverberationGainDb, delaySeconds }) {
  const getRandom = createSeededRandom(7);
  const gain = convertDbToAmplitude(reverberationGainDb) / Math.sqrt(REFLECTION_COUNT);
  return Array.from({ length: REFLECTION_COUNT }, (_, index) => ({
    delaySeconds: delaySeconds + 0.02 + 0.15 * getRandom(),
    gain: index % 2 === 0 ? gain : -gain,
  }));
}

/** Returns a function that turns each block of output into its echo at the microphone. */
export function createAcousticPath(route: (typeof ROUTES)['phone']) {
  const filters = [createHighPass(route.cutoffHz), createHighPass(route.cutoffHz)];
  const directPath = { delaySeconds: route.delaySeconds, gain: convertDbToAmplitude(route.directGainDb) };
  const paths = [directPath, ...createReflections(route)].filter(({ gain }) => gain !== 0);
  const earGain = convertDbToAmplitude(EAR_GAIN_DB);
  const lastSecond = new Float32Array(SAMPLE_RATE_HZ);

  return (samples: Float32Array) => {
    const blockStartIndex = lastSecond.length - samples.length;
    lastSecond.copyWithin(0, samples.length);
    lastSecond.set(
      samples.map((sample) => earGain * filters[1](filters[0](sample + QUADRATIC_COEFFICIENT * sample ** 2))),
      blockStartIndex,
    );
    const echo = new Float32Array(samples.length);
    for (const { delaySeconds, gain } of paths) {
      const startIndex = blockStartIndex - Math.round(delaySeconds * SAMPLE_RATE_HZ);
      for (let index = 0; index < echo.length; index++) echo[index] += gain * lastSecond[startIndex + index];
    }
    return echo;
  };
}

/** Returns a block processor that reduces the level above `thresholdDb` by `ratio`, and recovers slowly. */
export function createCompressor({ thresholdDb, ratio, releaseSeconds }) {
  const thresholdPower = convertDbToAmplitude(thresholdDb) ** 2;
  let power = 0;
  let gain = 1;
  return (samples: Float32Array) =>
    samples.map((sample) => {
      power += (sample ** 2 - power) / (0.05 * SAMPLE_RATE_HZ);
      const targetGain = power > thresholdPower ? (thresholdPower / power) ** ((1 - 1 / ratio) / 2) : 1;
      gain += (targetGain - gain) / ((targetGain < gain ? 0.05 : releaseSeconds) * SAMPLE_RATE_HZ);
      return gain * sample;
    });
}
