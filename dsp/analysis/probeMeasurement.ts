import { type BandValues, getBandMeans, getBandMinima } from './bandValues';
import { DETECTION_MARGINS } from './detectionMargins';

/** The windows measured at one level of the probe. */
export interface ProbeWindows {
  powers: BandValues[];
  outputPowers: BandValues[];
}

/**
 * Returns the coupling as the slope of measured power over output power, which steady room sound does not
 * affect. Each level counts by its quietest window. A band that was louder at the low level held changing
 * sound, and gets `Infinity`: no bound.
 */
export function getProbedCoupling(low: ProbeWindows, high: ProbeWindows): number[] {
  const lowPowers = getBandMinima(low.powers);
  const lowOutputPowers = getBandMeans(low.outputPowers);
  const highOutputPowers = getBandMeans(high.outputPowers);
  return getBandMinima(high.powers).map((highPower, bandIndex) => {
    const outputStep = highOutputPowers[bandIndex] - lowOutputPowers[bandIndex];
    if (outputStep <= 0 || lowPowers[bandIndex] > highPower * DETECTION_MARGINS[bandIndex]) return Infinity;
    return Math.max(0, highPower - lowPowers[bandIndex]) / outputStep;
  });
}
