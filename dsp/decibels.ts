/** The level that stands for zero power, so that levels stay finite. */
export const SILENCE_DB = -200;

const SILENCE_POWER = 10 ** (SILENCE_DB / 10);

export function convertPowerToDb(power: number): number {
  return power > SILENCE_POWER ? 10 * Math.log10(power) : SILENCE_DB;
}

export function convertDbToPower(levelDb: number): number {
  return 10 ** (levelDb / 10);
}

export function convertAmplitudeToDb(amplitude: number): number {
  return convertPowerToDb(amplitude ** 2);
}

export function convertDbToAmplitude(levelDb: number): number {
  return 10 ** (levelDb / 20);
}
