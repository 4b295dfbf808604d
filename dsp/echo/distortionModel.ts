import { type BandValues, createBandValues, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import type { MeasuredWindow } from '@/dsp/analysis/couplingEstimator';
import { DETECTION_MARGINS } from '@/dsp/analysis/detectionMargins';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';
import { getBandPosition } from '@/dsp/bands';
import { convertDbToPower } from '@/dsp/decibels';
import { sumRange } from '@/dsp/sum';
import { clamp } from '@/utils/clamp';

import { createDistortionSpectrum, getDistortionPeakFactor } from './distortionSpectrum';

/** The worst speaker assumed has this distortion up to the reference output, and more in proportion above it. */
const MAX_DISTORTION_RATIO = convertDbToPower(-22.5);
const REFERENCE_OUTPUT_POWER = convertDbToPower(-31);

/** The part of the distortion that grows with the cube of the output, not the square. */
const THIRD_ORDER_SHARE = 0.08;

/**
 * Under lift, the distortion comes in bursts and compresses the echo. The bound grows by this share for each
 * multiple of the unlifted power that the lift adds, so that a burst cannot renew the lift.
 */
const HEADROOM_PER_LIFT_RATIO = 0.12;

/** A window cannot show that the distortion is below this share of the linear residual. */
const MIN_MEASURABLE_SHARE = 0.2;

/** Each update relaxes the learned bound by this factor, so that one low measurement does not last all night. */
const RELAXATION_FACTOR = 1.005;

/** Snoring and traffic are strongest from 100 to 250 Hz, where the detection margin is also highest. */
export const BASS_START_INDEX = Math.round(getBandPosition(100));
const BASS_END_INDEX = Math.round(getBandPosition(250));

/** The apparent gains of the microphone before and after echo cancellation. */
export interface EchoPathGains {
  totalGains: BandValues;
  residualGains: BandValues;
}

export interface DistortionModel {
  /** Takes a window of the residual, once a second. */
  update(gains: EchoPathGains, window: MeasuredWindow): void;
  /** Returns an upper bound of the distortion, beyond the part that the residual gains already predict. */
  getPowers(output: OutputLevels): BandValues;
  /** Returns the mean share of the unlifted residual in the bass that may be distortion. */
  getBassShare(): number;
}

/**
 * The canceller cannot remove the speaker's distortion, which grows with the square of the output and spreads
 * to bands that are not lifted. Taken for room sound, it would call for yet more lift. The model starts from
 * the worst speaker, and lowers each band's bound when a lifted window turns out to hold less.
 */
export function createDistortionModel(): DistortionModel {
  const getSpectrum = createDistortionSpectrum();
  let distortionRatios: BandValues = createBandValues(() => MAX_DISTORTION_RATIO);
  /** The part of each residual gain that may be distortion. */
  let distortionGains = ZERO_BANDS;
  let bassShare = 0;
  let unlifted: { spectrum: BandValues; totalPower: number; peakFactor: number } | null = null;

  /** Returns the output powers at which a linear path would grow as much as the distortion of `powers` does. */
  function getEquivalentPowers(powers: BandValues, unliftedPowers: BandValues): BandValues {
    if (unlifted === null) return powers;
    const { spectrum, totalPower } = unlifted;
    // Fan's wobble and the path gain have changed the unlifted level since `spectrum` was computed.
    const levelCorrection = (totalPower / sumRange(unliftedPowers)) ** 2;
    const liftRatio = sumRange(powers) / sumRange(unliftedPowers);
    const scale = levelCorrection * (1 + THIRD_ORDER_SHARE * (liftRatio - 1));
    return getSpectrum(powers).map(
      (power, index) => (unliftedPowers[index] * scale * power) / spectrum[index],
    );
  }

  return {
    update({ totalGains, residualGains }, { powers, output: { unliftedPowers, minPowers } }) {
      const totalPower = sumRange(unliftedPowers);
      const spectrum = getSpectrum(unliftedPowers);
      // Third-order distortion takes over at high levels, and raises the envelope to the power of 3, not 2.
      const peakExponent = clamp(1 + Math.log10(totalPower / REFERENCE_OUTPUT_POWER) / 2, 1, 3 / 2);
      const peakFactor = getDistortionPeakFactor(unliftedPowers) ** peakExponent;
      unlifted = { spectrum, totalPower, peakFactor };
      const scale = 1 / Math.min(totalPower, REFERENCE_OUTPUT_POWER);
      const gainsPerRatio = spectrum.map(
        (power, index) => (totalGains[index] * scale * power) / unliftedPowers[index],
      );

      distortionRatios = getEquivalentPowers(minPowers, unliftedPowers).map((equivalentPower, index) => {
        const relaxedRatio = Math.min(MAX_DISTORTION_RATIO, RELAXATION_FACTOR * distortionRatios[index]);
        if (equivalentPower < 2 * minPowers[index]) return relaxedRatio;
        const linearPower = residualGains[index] * minPowers[index];
        const maxMeanPower = powers[index] * Math.sqrt(Math.max(peakFactor, DETECTION_MARGINS[index]));
        const maxDistortionPower = Math.max(maxMeanPower - linearPower, MIN_MEASURABLE_SHARE * linearPower);
        const powerPerRatio = (equivalentPower - minPowers[index]) * gainsPerRatio[index];
        return Math.min(relaxedRatio, maxDistortionPower / powerPerRatio);
      });
      distortionGains = gainsPerRatio.map((gain, index) =>
        Math.min(residualGains[index], gain * distortionRatios[index]),
      );
      const shares = distortionGains.map((gain, index) => gain / residualGains[index]);
      bassShare = sumRange(shares, BASS_START_INDEX, BASS_END_INDEX) / (BASS_END_INDEX - BASS_START_INDEX);
    },
    getBassShare: () => bassShare,
    getPowers({ unliftedPowers, maxPowers }) {
      const peakFactor = unlifted?.peakFactor ?? 1;
      const liftRatio = sumRange(maxPowers) / sumRange(unliftedPowers);
      const headroom = 1 + HEADROOM_PER_LIFT_RATIO * Math.max(0, liftRatio - 1);
      return getEquivalentPowers(maxPowers, unliftedPowers).map((equivalentPower, index) => {
        // The detection margin already covers that much of the fluctuation.
        const peakPower = headroom * equivalentPower * Math.max(1, peakFactor / DETECTION_MARGINS[index]);
        return distortionGains[index] * Math.max(0, peakPower - maxPowers[index]);
      });
    },
  };
}
