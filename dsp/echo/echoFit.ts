import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';

import type { CrossSpectrum } from './crossSpectrum';

/** Neighbouring bins share one transfer coefficient. */
const GROUP_BIN_COUNT = 3;

/** The fit also removes a share of any other sound, 1 in about 5.5 degrees of freedom. This restores it. */
const RESIDUAL_CORRECTION = 1.22;

export interface EchoFitInput {
  microphonePowers: readonly number[];
  referencePowers: readonly number[];
  cross: CrossSpectrum;
}

/**
 * Writes to `residualPowers` the microphone power that no linear filter of the reference explains:
 *
 *     residual = correction * (sum |Y|^2 - |sum Y conj(X)|^2 / sum |X|^2)
 *
 * The least-squares fit is made afresh in each block and never stored, so a change of filter, volume or clock
 * needs no tracking.
 */
export function computeResidualPowers(input: EchoFitInput, residualPowers: number[]): void {
  const { microphonePowers, referencePowers } = input;
  const { real, imaginary } = input.cross;
  for (let startBin = 0; startBin < ANALYSED_BIN_COUNT; startBin += GROUP_BIN_COUNT) {
    const endBin = startBin + GROUP_BIN_COUNT;
    let microphonePower = 0;
    let referencePower = 0;
    let crossReal = 0;
    let crossImaginary = 0;
    for (let bin = startBin; bin < endBin; bin++) {
      microphonePower += microphonePowers[bin];
      referencePower += referencePowers[bin];
      crossReal += real[bin];
      crossImaginary += imaginary[bin];
    }
    const echoPower = (crossReal * crossReal + crossImaginary * crossImaginary) / referencePower;
    const binPower = (RESIDUAL_CORRECTION * (microphonePower - echoPower)) / GROUP_BIN_COUNT;
    for (let bin = startBin; bin < endBin; bin++) residualPowers[bin] = binPower;
  }
}
