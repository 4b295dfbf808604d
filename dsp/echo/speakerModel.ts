import { type BandValues, getBandMinima, ZERO_BANDS } from '@/dsp/analysis/bandValues';
import type { MeasuredWindow } from '@/dsp/analysis/couplingEstimator';
import type { OutputLevels } from '@/dsp/analysis/outputHistory';

import {
  BASS_START_INDEX,
  createDistortionModel,
  type DistortionModel,
  type EchoPathGains,
} from './distortionModel';
import { getFitErrorPowers } from './fitError';
import { findFirstPlayableBand } from './speakerRange';

/** What the echo shows about the speaker. Until the first `update` it is linear and plays every band. */
export interface SpeakerModel {
  /** Takes a window of the residual, once a second. */
  update(gains: EchoPathGains, window: MeasuredWindow): void;
  /** Returns an upper bound of the residual that is ours, but not proportional to the output. */
  getUnmodelledPowers(output: OutputLevels): BandValues;
  getFirstPlayableBandIndex(): number;
  /** Returns the share of the residual bass that may be distortion; 0 if the speaker plays no bass. */
  getDistortionShare(): number;
}

export function createSpeakerModel(): SpeakerModel {
  let distortion: DistortionModel | null = null;
  let totalGains = ZERO_BANDS;
  /** Room sound only raises an apparent gain. */
  let lowestTotalGains: BandValues | null = null;
  let firstPlayableBandIndex = 0;

  return {
    update(gains, window) {
      distortion ??= createDistortionModel();
      distortion.update(gains, window);
      totalGains = gains.totalGains;
      lowestTotalGains = getBandMinima([totalGains, lowestTotalGains ?? totalGains]);
      firstPlayableBandIndex = findFirstPlayableBand(lowestTotalGains);
    },
    getUnmodelledPowers(output) {
      if (distortion === null) return ZERO_BANDS;
      const fitErrorPowers = getFitErrorPowers(totalGains, output);
      return distortion.getPowers(output).map((power, bandIndex) => power + fitErrorPowers[bandIndex]);
    },
    getFirstPlayableBandIndex: () => firstPlayableBandIndex,
    getDistortionShare: () =>
      distortion !== null && firstPlayableBandIndex <= BASS_START_INDEX ? distortion.getBassShare() : 0,
  };
}
