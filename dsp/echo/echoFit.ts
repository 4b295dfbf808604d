import { ANALYSED_BIN_COUNT } from '@/dsp/analysis/analysisFormat';
import type { BlockSpectrum } from '@/dsp/analysis/blockSpectrum';

/**
 * The second reference is the first, 3 ms later. A mix of the two follows the group delay of the speaker and
 * of the lift filters, and the earliest reflections.
 */
export const SECOND_TAP_DELAY = 48;

/** These neighbouring bins (47 Hz) share the two coefficients of the fit. */
const GROUP_BIN_COUNT = 6;

/** The fit also absorbs 2 of about 11 degrees of freedom of any other sound. This restores that share. */
const RESIDUAL_CORRECTION = 1.22;

export interface EchoFitInput {
  microphone: BlockSpectrum;
  firstTap: BlockSpectrum;
  secondTap: BlockSpectrum;
}

/**
 * Returns the share of Y that the least-squares fit Y = g A + h B leaves, over one group of bins.
 * With <P, Q> = sum(P conj(Q)), and C = B - A <B, A> / <A, A> as the part of B that is orthogonal to A:
 *
 *     share = 1 - (|<Y, A>|^2 / <A, A> + |<Y, C>|^2 / <C, C>) / <Y, Y>
 */
function getResidualShare({ microphone, firstTap, secondTap }: EchoFitInput, startBin: number): number {
  let yy = 0;
  let aa = 0;
  let bb = 0;
  let yaReal = 0;
  let yaImaginary = 0;
  let ybReal = 0;
  let ybImaginary = 0;
  let abReal = 0;
  let abImaginary = 0;
  const endIndex = 2 * (startBin + GROUP_BIN_COUNT);
  for (let segmentIndex = 0; segmentIndex < microphone.length; segmentIndex++) {
    const y = microphone[segmentIndex];
    const a = firstTap[segmentIndex];
    const b = secondTap[segmentIndex];
    for (let index = 2 * startBin; index < endIndex; index += 2) {
      const yReal = y[index];
      const yImaginary = y[index + 1];
      const aReal = a[index];
      const aImaginary = a[index + 1];
      const bReal = b[index];
      const bImaginary = b[index + 1];
      yy += yReal * yReal + yImaginary * yImaginary;
      aa += aReal * aReal + aImaginary * aImaginary;
      bb += bReal * bReal + bImaginary * bImaginary;
      yaReal += yReal * aReal + yImaginary * aImaginary;
      yaImaginary += yImaginary * aReal - yReal * aImaginary;
      ybReal += yReal * bReal + yImaginary * bImaginary;
      ybImaginary += yImaginary * bReal - yReal * bImaginary;
      abReal += aReal * bReal + aImaginary * bImaginary;
      abImaginary += aImaginary * bReal - aReal * bImaginary;
    }
  }
  const cc = bb - (abReal * abReal + abImaginary * abImaginary) / aa;
  const ycReal = ybReal - (yaReal * abReal - yaImaginary * abImaginary) / aa;
  const ycImaginary = ybImaginary - (yaReal * abImaginary + yaImaginary * abReal) / aa;
  const firstEcho = (yaReal * yaReal + yaImaginary * yaImaginary) / aa;
  const secondEcho = (ycReal * ycReal + ycImaginary * ycImaginary) / cc;
  return 1 - (firstEcho + secondEcho) / yy;
}

/**
 * Reduces the microphone's `binPowers`, in place, to what the references do not explain. The fit is made afresh
 * in each block and never stored, so it needs no step size, double-talk detector or drift estimate.
 */
export function removeEcho(input: EchoFitInput, binPowers: Float64Array): void {
  for (let startBin = 0; startBin < ANALYSED_BIN_COUNT; startBin += GROUP_BIN_COUNT) {
    const scale = RESIDUAL_CORRECTION * getResidualShare(input, startBin);
    for (let bin = startBin; bin < startBin + GROUP_BIN_COUNT; bin++) binPowers[bin] *= scale;
  }
}
