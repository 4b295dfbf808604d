const STEP_DB = 1.5;
const MIN_LEVEL_DB = -60;

/** The gain is `volume ** 2`, so a level change of d dB scales the volume by 10 ** (d / 40). */
const STEP_RATIO = 10 ** (STEP_DB / 40);
const MIN_AUDIBLE_VOLUME = 10 ** (MIN_LEVEL_DB / 40);

/** Returns `volume` raised by 1.5 dB, at most 1. From silence it returns the lowest step, -60 dB. */
export function getIncreasedVolume(volume: number): number {
  return volume === 0 ? MIN_AUDIBLE_VOLUME : Math.min(1, volume * STEP_RATIO);
}

/** Returns `volume` lowered by 1.5 dB, or 0 (silence) if that is more than half a step below -60 dB. */
export function getDecreasedVolume(volume: number): number {
  const decreasedVolume = volume / STEP_RATIO;
  return decreasedVolume < MIN_AUDIBLE_VOLUME / Math.sqrt(STEP_RATIO) ? 0 : decreasedVolume;
}
