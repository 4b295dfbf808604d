import type { BandValues } from '@/dsp/analysis/bandValues';

/** Raises each value so that it is at most `getMaxFallDb(index)` below the raised value before it. */
export function limitFall(liftsDb: BandValues, getMaxFallDb: (index: number) => number): number[] {
  let limitDb = 0;
  return liftsDb.map((liftDb, index) => {
    limitDb = Math.max(liftDb, limitDb - getMaxFallDb(index));
    return limitDb;
  });
}
