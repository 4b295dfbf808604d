import { type BandValues } from './bandValues';
import { type CouplingEstimate, subtractEcho } from './couplingEstimator';
import { DETECTION_MARGINS } from './detectionMargins';

interface RoomDetectionInput {
  /** The measured power of the 1 s window. */
  powers: BandValues;
  /** The upper bound of the output power in that window. */
  outputPowers: BandValues;
  distortionPowers: BandValues;
  estimate: CouplingEstimate;
}

/**
 * Returns the power of the room sound. What remains after subtracting our own noise is mostly estimation
 * variance, so a band reports its baseline unless it exceeds the expected power by the detection margin.
 */
export function getRoomPowers(input: RoomDetectionInput): number[] {
  const { powers, outputPowers, distortionPowers, estimate } = input;
  const { apparentGains, couplingGains, baselinePowers } = estimate;
  return powers.map((measuredPower, bandIndex) => {
    const outputPower = outputPowers[bandIndex];
    const distortionPower = distortionPowers[bandIndex];
    const expectedPower = Math.max(
      apparentGains[bandIndex] * outputPower,
      couplingGains[bandIndex] * outputPower + baselinePowers[bandIndex] + distortionPower,
    );
    const roomPower = subtractEcho(measuredPower - distortionPower, outputPower, couplingGains[bandIndex]);
    const isDetected = measuredPower > expectedPower * DETECTION_MARGINS[bandIndex];
    return isDetected ? roomPower : baselinePowers[bandIndex];
  });
}
