// The one description of the noise filters. The audio graph and the displayed spectrum both derive from it.
import { BUTTERWORTH_Q_DB } from '@/dsp/biquad';
import { SAMPLE_RATE_HZ } from '@/types/audioFormat';
import type { BiquadOptions } from '@/types/audioOutput';
import { MAX_TONE, type NoiseColour } from '@/types/settings';

/** The arrays have equal lengths, because node-web-audio-api 1.0.9 misreads unequal ones. */
export interface IirCoefficients {
  feedforward: number[];
  feedback: number[];
}

export interface ColourDescription {
  /** Sets the spectral slope. White has none. */
  slopeFilter?: IirCoefficients;
  biquads: BiquadOptions[];
  /** The amplitude is multiplied by `1 + wobbleDepth * sin(2 pi WOBBLE_FREQUENCY_HZ t)`. */
  wobbleDepth: number;
}

export const WOBBLE_FREQUENCY_HZ = 0.3;

/** Returns the coefficients of the product of (1 - root z^-1) over `roots`. */
function expandRoots(roots: number[]): number[] {
  return roots.reduce(
    (product, root) => [...product, 0].map((term, index) => term - root * (product[index - 1] ?? 0)),
    [1],
  );
}

// Three interleaved real poles and zeros approximate -3 dB per octave. With more poles in one node, the
// float32 arithmetic of react-native-audio-api 0.13.6 diverges.
const PINK_SLOPE: IirCoefficients = {
  feedforward: expandRoots([0.98444, 0.83392, 0.07568]),
  feedback: expandRoots([0.99573, 0.94791, 0.53568]),
};

// An integrator with a leak of 0.02 per sample is a one-pole low-pass at this frequency.
const BROWN_CORNER_HZ = 150;
const BROWN_POLE = Math.exp((-2 * Math.PI * BROWN_CORNER_HZ) / SAMPLE_RATE_HZ);
const BROWN_SLOPE: IirCoefficients = { feedforward: [1 - BROWN_POLE, 0], feedback: [1, -BROWN_POLE] };

export const COLOUR_DESCRIPTIONS: Record<NoiseColour, ColourDescription> = {
  white: { biquads: [], wobbleDepth: 0 },
  pink: { slopeFilter: PINK_SLOPE, biquads: [], wobbleDepth: 0 },
  warmPink: {
    slopeFilter: PINK_SLOPE,
    biquads: [{ type: 'highshelf', frequency: 4000, gain: -3 }],
    wobbleDepth: 0,
  },
  brown: { slopeFilter: BROWN_SLOPE, biquads: [], wobbleDepth: 0 },
  deepBrown: {
    slopeFilter: BROWN_SLOPE,
    biquads: [{ type: 'lowpass', frequency: 250, Q: BUTTERWORTH_Q_DB }],
    wobbleDepth: 0,
  },
  fan: {
    slopeFilter: BROWN_SLOPE,
    biquads: [{ type: 'peaking', frequency: 120, Q: 5, gain: 9 }],
    wobbleDepth: 0.1,
  },
};

/** Follows every colour. It removes DC and inaudible bass, which would only use up headroom. */
export const SUBSONIC_FILTER: BiquadOptions = { type: 'highpass', frequency: 20, Q: BUTTERWORTH_Q_DB };

const TILT_PIVOT_HZ = 1000;
const AIRIEST_TILT_DB = 4;
const DARKEST_TILT_DB = -9;
// Each shelf is centred halfway, in octaves, between the pivot and its plateau at 125 Hz or 8 kHz.
const SHELF_FREQUENCY_RATIO = 2 ** 1.5;

/** The inverse of the high shelf's gain in `getTiltFilters`. */
export function convertTiltToTone(tiltDb: number): number {
  return (MAX_TONE * (tiltDb - AIRIEST_TILT_DB)) / (DARKEST_TILT_DB - AIRIEST_TILT_DB);
}

/** Returns the low and the high shelf that tilt the spectrum about 1 kHz. Their gains are linear in `tone`. */
export function getTiltFilters(tone: number): (BiquadOptions & { gain: number })[] {
  const tiltDb = AIRIEST_TILT_DB + ((DARKEST_TILT_DB - AIRIEST_TILT_DB) * tone) / MAX_TONE;
  return [
    { type: 'lowshelf', frequency: TILT_PIVOT_HZ / SHELF_FREQUENCY_RATIO, gain: -tiltDb },
    { type: 'highshelf', frequency: TILT_PIVOT_HZ * SHELF_FREQUENCY_RATIO, gain: tiltDb },
  ];
}
