import { getBandPosition } from '@/dsp/bands';

const REGION_LIMITS_HZ = [
  { region: 'bass', from: 40, to: 200 },
  { region: 'lowMids', from: 200, to: 600 },
  { region: 'mids', from: 600, to: 2000 },
  { region: 'highs', from: 2000, to: 16_000 },
] as const;

export type LiftRegion = (typeof REGION_LIMITS_HZ)[number]['region'];

/** Returns the region with the largest sum of squared lifts, which is steadier than the region of the peak band. */
export function findLiftRegion(gainDb: Float64Array): LiftRegion {
  const sums = REGION_LIMITS_HZ.map(({ from, to }) =>
    gainDb
      .subarray(Math.round(getBandPosition(from)), Math.round(getBandPosition(to)))
      .reduce((sum, liftDb) => sum + liftDb ** 2, 0),
  );
  return REGION_LIMITS_HZ[sums.indexOf(Math.max(...sums))].region;
}
