/** Returns `volume` as an integer from 0 to 100, which is 0 only in silence. */
export function getVolumePercent(volume: number): number {
  return volume === 0 ? 0 : Math.max(1, Math.round(volume * 100));
}
