import { type CouplingEstimate, getRoomPower, type MeasuredWindow } from './couplingEstimator';
import { DETECTION_MARGINS, STEADY_MARGINS } from './detectionMargins';
import { MICROPHONE_FLOOR_POWERS } from './noiseLevel';

/** Returns, per band, the measured power over the power expected if nothing in the room has changed. */
function getExcessRatios(window: MeasuredWindow, estimate: CouplingEstimate): number[] {
  const { powers, output, unmodelledPowers } = window;
  const { apparentGains, couplingGains, baselinePowers } = estimate;
  return powers.map((power, bandIndex) => {
    const outputPower = output.maxPowers[bandIndex];
    const modelledPower =
      couplingGains[bandIndex] * outputPower + baselinePowers[bandIndex] + unmodelledPowers[bandIndex];
    return power / Math.max(modelledPower, apparentGains[bandIndex] * outputPower);
  });
}

/**
 * Hysteresis along the frequency axis: a run of bands above the steady margin is detected as a whole if one of
 * them is above the detection margin. That finds the full width of a sound and adds no false alarms.
 */
function detectBands(excessRatios: number[], entryCount: number): boolean[] {
  // A short history gives a less precise expectation, so the margin starts higher.
  const exponent = 1 + 0.5 / entryCount;
  const isDetected = excessRatios.map(() => false);
  let runStartIndex = 0;
  let isRunDetected = false;
  excessRatios.forEach((ratio, bandIndex) => {
    if (ratio <= STEADY_MARGINS[bandIndex]) {
      runStartIndex = bandIndex + 1;
      isRunDetected = false;
    } else if (isRunDetected) {
      isDetected[bandIndex] = true;
    } else if (ratio > DETECTION_MARGINS[bandIndex] ** exponent) {
      isRunDetected = true;
      isDetected.fill(true, runStartIndex, bandIndex + 1);
    }
  });
  return isDetected;
}

/**
 * Returns the power of the room sound. What remains after subtracting our own noise is mostly estimation
 * variance, so a band reports its baseline unless a change is detected in it.
 */
export function getRoomPowers(window: MeasuredWindow, estimate: CouplingEstimate): number[] {
  const { couplingGains, baselinePowers, entryCount } = estimate;
  return detectBands(getExcessRatios(window, estimate), entryCount).map((isDetected, bandIndex) => {
    const roomPower = isDetected ? getRoomPower(window, bandIndex, couplingGains[bandIndex]) : 0;
    return roomPower > MICROPHONE_FLOOR_POWERS[bandIndex] ? roomPower : baselinePowers[bandIndex];
  });
}
