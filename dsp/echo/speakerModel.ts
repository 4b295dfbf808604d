import { type BandValues, getBandMinima, sumRange } from '@/dsp/analysis/bandValues';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';
import { getBandPosition } from '@/dsp/bands';
import { convertDbToPower } from '@/dsp/decibels';

/** The most distortion assumed without lift, relative to the echo. */
const MAX_DISTORTION_RATIO = convertDbToPower(-26);

const MIDRANGE_START_INDEX = Math.round(getBandPosition(450));
const MIDRANGE_END_INDEX = Math.round(getBandPosition(2000));

/** A bass band is playable if its gain has this share of the weakest midrange gain. */
const MIN_BASS_RATIO = 0.1;

/** What the echo shows about the speaker. Until the first `update` it is linear and plays every band. */
export interface SpeakerModel {
  /** Takes the apparent gains of the microphone before and after echo cancellation. */
  update(totalGains: BandValues, residualGains: BandValues): void;
  /** Returns the distortion that lift adds, which the canceller cannot remove. */
  getDistortionPowers(output: OutputLevels): BandValues;
  /** Returns the lowest band that the speaker can play. Lift below it would add only distortion. */
  getFirstPlayableBandIndex(): number;
}

export function createSpeakerModel(): SpeakerModel {
  let lowestTotalGains: BandValues | null = null;
  let distortionGains: BandValues | null = null;
  let firstPlayableBandIndex = 0;

  return {
    update(totalGains, residualGains) {
      // Without lift, the distortion was no more than the whole residual.
      distortionGains = totalGains.map((gain, bandIndex) =>
        Math.min(MAX_DISTORTION_RATIO * gain, residualGains[bandIndex]),
      );
      lowestTotalGains = getBandMinima([totalGains, lowestTotalGains ?? totalGains]);
      const midrangeGain = Math.min(...lowestTotalGains.slice(MIDRANGE_START_INDEX, MIDRANGE_END_INDEX));
      firstPlayableBandIndex = lowestTotalGains.findIndex((gain) => gain >= MIN_BASS_RATIO * midrangeGain);
    },
    // Second-order distortion grows with the square of the total power, and spreads to unlifted bands.
    getDistortionPowers({ unliftedPowers, maxPowers }) {
      const growth = Math.max(0, (sumRange(maxPowers) / sumRange(unliftedPowers)) ** 2 - 1);
      return unliftedPowers.map((power, bandIndex) => growth * power * (distortionGains?.[bandIndex] ?? 0));
    },
    getFirstPlayableBandIndex: () => firstPlayableBandIndex,
  };
}
