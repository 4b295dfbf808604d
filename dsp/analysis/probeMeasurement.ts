import { type BandValues, getBandMeans, getBandMinima } from './bandValues';
import type { MeasuredWindow } from './couplingEstimator';
import { DETECTION_MARGINS } from './detectionMargins';
import type { PowerMeasurement } from './initialRoomSound';

/** Each band counts by its quietest window, which leaves out snores and words. */
function measureLevel(windows: MeasuredWindow[]): PowerMeasurement {
  return {
    powers: getBandMinima(windows.map(({ powers }) => powers)),
    outputPowers: getBandMeans(windows.map(({ output }) => output.maxPowers)),
  };
}

/**
 * Returns the coupling as the slope of measured power over output power, which steady room sound does not
 * affect. A band that was louder at the low level held changing sound, and gets `Infinity`: no bound. A slope
 * that is too low makes the lift chase itself, so a bound in `previousGains` is never lowered.
 */
export function getProbedCoupling(
  lowWindows: MeasuredWindow[],
  highWindows: MeasuredWindow[],
  previousGains: BandValues | null,
): number[] {
  const low = measureLevel(lowWindows);
  const high = measureLevel(highWindows);
  return high.powers.map((highPower, bandIndex) => {
    const lowPower = low.powers[bandIndex];
    const outputStep = high.outputPowers[bandIndex] - low.outputPowers[bandIndex];
    if (outputStep <= 0 || lowPower > highPower * DETECTION_MARGINS[bandIndex]) return Infinity;
    const previousGain = previousGains?.[bandIndex] ?? Infinity;
    const slope = (highPower - lowPower) / outputStep;
    return Math.max(slope, previousGain === Infinity ? 0 : previousGain);
  });
}
