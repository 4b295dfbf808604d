import { sumRange } from '@/dsp/sum';

import { type BandValues, ZERO_BANDS } from './bandValues';
import { subtractEcho } from './couplingEstimator';
import { DETECTION_MARGINS } from './detectionMargins';

/** The first block counts as quiet if its output has at most this share of the settled power. */
const MAX_OUTPUT_RATIO = 0.1;

export interface PowerMeasurement {
  powers: BandValues;
  outputPowers: BandValues;
}

/** One block has twice the deviation of a window, so the margin is squared. */
function isStillPresent(blockPower: number, { powers }: PowerMeasurement, bandIndex: number): boolean {
  return blockPower <= powers[bandIndex] * DETECTION_MARGINS[bandIndex] ** 2;
}

/**
 * The fade-in is a probe that costs nothing: its first block holds the room almost alone. Returns the steady
 * room sound in it, or zeros if the output was already up or the sound has not lasted (the phone was handled).
 */
export function getInitialRoomPowers(first: PowerMeasurement, settled: PowerMeasurement): BandValues {
  const wasQuiet = sumRange(first.outputPowers) <= MAX_OUTPUT_RATIO * sumRange(settled.outputPowers);
  const hasLasted = first.powers.every((power, bandIndex) => isStillPresent(power, settled, bandIndex));
  if (!wasQuiet || !hasLasted) return ZERO_BANDS;
  return first.powers.map((power, bandIndex) =>
    subtractEcho(
      power,
      first.outputPowers[bandIndex],
      settled.powers[bandIndex] / settled.outputPowers[bandIndex],
    ),
  );
}

/** Returns the coupling that `roomPowers` leaves, in the bands that it dominates; elsewhere `Infinity`. */
export function getCouplingWithout(roomPowers: BandValues, measurement: PowerMeasurement): number[] {
  return roomPowers.map((roomPower, bandIndex) => {
    const echoPower = Math.max(0, measurement.powers[bandIndex] - roomPower);
    const isDominant = roomPower > echoPower && isStillPresent(roomPower, measurement, bandIndex);
    return isDominant ? echoPower / measurement.outputPowers[bandIndex] : Infinity;
  });
}
