export const BAND_COUNT = 96;
export const LOWEST_FREQUENCY_HZ = 40;
export const HIGHEST_FREQUENCY_HZ = 16_000;

/** Bands 0 to 82 end below 7.2 kHz, within reach of the 16 kHz analysis. The others have no room level or lift. */
export const ANALYSED_BAND_COUNT = 83;

const FREQUENCY_RATIO = HIGHEST_FREQUENCY_HZ / LOWEST_FREQUENCY_HZ;

/** Returns the frequency at `bandPosition` on the logarithmic axis, where band `i` spans `i` to `i + 1`. */
export function getFrequencyHz(bandPosition: number): number {
  return LOWEST_FREQUENCY_HZ * FREQUENCY_RATIO ** (bandPosition / BAND_COUNT);
}

/** The inverse of `getFrequencyHz`. */
export function getBandPosition(frequencyHz: number): number {
  return (BAND_COUNT * Math.log(frequencyHz / LOWEST_FREQUENCY_HZ)) / Math.log(FREQUENCY_RATIO);
}

export const BAND_EDGES_HZ: readonly number[] = Array.from({ length: BAND_COUNT + 1 }, (_, edgeIndex) =>
  getFrequencyHz(edgeIndex),
);

export const BAND_CENTERS_HZ: readonly number[] = Array.from({ length: BAND_COUNT }, (_, bandIndex) =>
  getFrequencyHz(bandIndex + 0.5),
);
